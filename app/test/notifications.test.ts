import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {
    appModule,
    appState,
    backgroundFetch,
    config,
    geolocation,
    goBack,
    keychain,
    killApp,
    network,
    notifications,
    openTab,
    pick,
    see,
    seeNo,
    serverForFile,
    START,
    startApp,
    startHeadless,
    tap,
    TOMORROW,
    unreachable,
    visible,
} from './support';
import {rememberCentre} from './support/centre';
import {startOnDetail} from './support/detail';
import {newDistrict} from './support/nearby';

const server = serverForFile();
beforeEach(() => server.setTime(START));

const ON_DETAIL = /12 rue Terme/;

async function withFavourite(overrides = {}) {
    const district = await newDistrict(server);
    const restaurant = await district.manager.createRestaurant({...district.centre, ...overrides});
    await district.diner.ok('PUT', `/favourites/${restaurant.id}`);
    return {...district, restaurant, publish: (menu = {}) => district.manager.publish(restaurant, menu)};
}

async function shown(count: number) {
    await waitFor(() => expect(notifications.shown).toHaveLength(count));
    return notifications.shown.at(-1);
}

const openDetails = () =>
    [...appModule('navigation/NativeScreen').liveScreens.values()].filter(({name}) => name === 'Restaurant/Detail');

async function flip(name: string, value: boolean) {
    const control = await waitFor(() => visible().getByRole('switch', {name}));
    await act(async () => fireEvent(control, 'valueChange', value));
}

test('acceptance check 5: a favourite publishes, one notification comes, and a tap opens Detail', async () => {
    const {visit, publish} = await withFavourite();
    await visit();
    await openTab('myMenus');
    await see(/not posted yet/i);
    await publish();
    const notification = await shown(1);
    expect(notification).toMatchObject({title: 'Le Bouchon des Canuts', android: {smallIcon: 'ic_notification'}});
    await see('Bœuf bourguignon');

    await publish({price: 15});
    await backgroundFetch.wake();
    await notifications.tap(notification);
    await see(ON_DETAIL);

    await startApp(server);
    await publish({date: TOMORROW});
    expect((await shown(2)).id).not.toBe(notification.id);
});

test("a later day's notification opens that day's menu, and today's then opens today's", async () => {
    const {visit, publish} = await withFavourite();
    await visit();
    await publish({date: TOMORROW, courses: [{type: 'main', name: 'Aligot'}]});
    await notifications.tap(await shown(1));
    await see('Aligot');
    await see("See today's menu");

    await publish();
    await notifications.tap(await shown(2));

    await see("Today's menu");
    await see(/^Bœuf bourguignon/);
    await seeNo("See today's menu");
});

test('acceptance check 5 on Android, after Home: a wait that ends empty, a failure and a wake stop nothing', async () => {
    const {publish, diner, centre} = await withFavourite();
    const polls = () => network.requests.filter(request => request === 'GET /me/notifications').length;
    const waitBriefly = (_request, url) =>
        url.searchParams.has('waitSeconds') && url.searchParams.set('waitSeconds', '2');
    network.intercept = waitBriefly;
    await rememberCentre(diner, centre);
    await startApp(server, {as: diner, platform: 'android'});
    await waitFor(() => expect(polls()).toBeGreaterThan(0));
    await appState.toBackground();
    const before = polls();
    await waitFor(() => expect(polls()).toBeGreaterThan(before));
    await publish();
    await shown(1);
    expect(backgroundFetch.scheduled).toEqual([]);

    network.intercept = unreachable;
    await waitFor(() => expect(backgroundFetch.scheduled).toMatchObject([{delay: 10_000}]));
    network.intercept = waitBriefly;
    await backgroundFetch.wake(backgroundFetch.scheduled[0].taskId);
    await publish({date: TOMORROW});
    const notification = await shown(2);
    await backgroundFetch.wake();
    expect(backgroundFetch.finished).toHaveLength(2);

    await notifications.tapInBackground(notification);
    await appState.toForeground();
    await see(ON_DETAIL);
});

test('acceptance check 9 on Android, after Home: the diner hears that the booking was accepted', async () => {
    const {restaurant, diner, manager} = await withFavourite();
    await startOnDetail(server, diner, restaurant, {platform: 'android'});
    await tap('Request booking');
    await tap('Tomorrow');
    await tap('12:30');
    await tap('Send request');
    await see('Pending');
    await appState.toBackground();
    const [{id}] = (await diner.ok('GET', '/me/bookings')).items;
    await manager.ok('PATCH', `/bookings/${id}`, {status: 'accepted'});
    expect((await shown(1)).body).toMatch(/^Booking accepted/);
    await appState.toForeground();
    await see('Accepted');
});

test('acceptance check 6: nothing comes for a menu published in quiet hours', async () => {
    const {visit, publish, diner} = await withFavourite();
    await visit();
    await openTab('profile');
    await tap(/^Notifications/);
    await tap(/^Quiet hours/);
    await pick('From', '11:00');
    await pick('Until', '11:00');
    await tap('Save');
    await see('Choose a time other than the start.');
    await pick('Until', '12:00');
    await tap('Save');
    await see('11:00 to 12:00, Paris time');

    await server.setTime('2027-03-09T10:30:00Z');
    await publish();
    // The next one shows that the first was dropped, not slow.
    await server.setTime('2027-03-09T11:00:00Z');
    await publish({date: TOMORROW, price: 19});
    expect((await shown(1)).body).toContain('€19.00');

    await tap(/^Quiet hours/);
    await tap('Remove quiet hours');
    await see('None');
    await flip('Send me notifications', false);
    await waitFor(() =>
        expect(JSON.parse(keychain.secret!).user).toMatchObject({
            id: diner.user.id,
            notifyEnabled: false,
            quietStart: null,
        }),
    );
});

test("a restaurant's menus for later days take one another's place in silence, and each can be tapped", async () => {
    const {visit, publish} = await withFavourite();
    await visit();
    await publish({date: TOMORROW});
    const first = await shown(1);
    expect(first.ios).toEqual({sound: 'default'});
    await notifications.tap(first);
    await see(ON_DETAIL);
    await goBack();

    await publish({date: '2027-03-11'});
    const second = await shown(2);
    expect(notifications.displayed).toEqual([second]);
    expect([second.ios, second.android.onlyAlertOnce]).toEqual([{interruptionLevel: 'passive'}, true]);
    await notifications.tap(second);
    await see(ON_DETAIL);
});

test('a closed app is woken with no screen, and the tap that starts it opens one Detail, once', async () => {
    const {visit, publish, diner} = await withFavourite();
    await visit();
    await killApp();
    await publish();
    await diner.get('/me/notifications?waitSeconds=20');
    await startHeadless();
    await backgroundFetch.wakeHeadless();
    expect(notifications.shown).toHaveLength(1);
    expect(backgroundFetch.finished).toEqual(['task']);

    notifications.initial = notifications.shown[0];
    await startApp(server);
    await notifications.tap(notifications.initial);
    await see(ON_DETAIL);
    expect(openDetails()).toHaveLength(1);

    await goBack();
    await appState.toBackground();
    await notifications.tapInBackground(notifications.initial);
    await appState.toForeground();
    await seeNo(ON_DETAIL);
    await startApp(server);
    await see('Bœuf bourguignon');
    expect(openDetails()).toHaveLength(0);
    expect(notifications.shown).toHaveLength(1);
});

test('a wake that cannot reach the server finishes, and the message comes once back online, as plain text', async () => {
    const {visit, publish} = await withFavourite({name: 'Pain & <Vin>'});
    await visit();
    await startApp(server, {platform: 'android'});
    await network.goOffline();
    await publish();
    await backgroundFetch.wake();
    expect(backgroundFetch.finished).toEqual(['task']);
    await network.goOnline();
    expect((await shown(1)).title).toBe('Pain &amp; &lt;Vin>');

    await openTab('profile');
    await tap('Sign out');
    await tap('Sign out');
    await shown(0);
});

test('the permission is asked at the first favourite; refused, messages show in the app', async () => {
    Object.assign(notifications, {allowed: false, answer: false});
    const {visit, open, manager} = await newDistrict(server);
    const {restaurant} = await open('Chez Léa', 100);
    await open('Chez Max', 200);
    await visit();
    await see('Chez Léa');
    expect(notifications.questions).toBe(0);
    await tap('Favourite: Chez Léa');
    await waitFor(() => expect(notifications.questions).toBe(1));
    await tap('Favourite: Chez Max');

    await manager.publish(restaurant, {date: TOMORROW});
    await tap('Open');
    await see(ON_DETAIL);
    expect(notifications).toMatchObject({questions: 1, shown: []});

    await startApp(server, {platform: 'android'});
    await openTab('profile');
    await tap(/Not allowed on this device/);
    await tap('Settings');
    expect(notifications.settingsOpened).toBe(true);
    notifications.allowed = true;
    await appState.toBackground();
    await appState.toForeground();
    await seeNo(/Notifications are blocked/);
});

test('the permission is not asked while the system may be asking about location', async () => {
    notifications.allowed = false;
    geolocation.answer = 'silent';
    const {visit, restaurant} = await withFavourite();
    const favour = () =>
        appModule('services/api').api('PUT /favourites/:restaurantId', {params: {restaurantId: restaurant.id}});
    await visit();
    await openTab('profile');
    const locating = appModule('services/location').centreOnDevice();
    await favour();
    expect(notifications.questions).toBe(0);
    geolocation.answerLate();
    await locating;
    await favour();
    expect(notifications.questions).toBe(1);
});

test('the scripted gateway plays a message with nobody publishing', async () => {
    config.PUSH_GATEWAY = 'scripted';
    await (await withFavourite()).visit();
    await waitFor(() => expect(notifications.shown[0]?.body).toMatch(/^Scripted notification/));
    await notifications.tap(notifications.shown[0]);
    await see(ON_DETAIL);
    expect(network.requests).not.toContain('GET /me/notifications');
});

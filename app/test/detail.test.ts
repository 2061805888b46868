import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {
    appState,
    linking,
    network,
    newDiner,
    newManager,
    openTab,
    see,
    seeNo,
    serverForFile,
    share,
    START,
    startApp,
    tap,
    unreachable,
    visible,
} from './support';
import {moveDeviceClock, startOnDetail} from './support/detail';
import {gate, newDistrict, seeOnCard} from './support/nearby';

const server = serverForFile();
const NAME = 'Le Bouchon des Canuts';
const WEDNESDAY = '2027-03-10T09:00:00Z';

afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

const hasButton = (name: string | RegExp) => visible().queryByRole(/button|checkbox/, {name}) !== null;

async function scene(restaurantOverrides = {}, menuOverrides = {}) {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    return {manager, diner, ...(await manager.openWithMenu(restaurantOverrides, menuOverrides))};
}

/** Nearby, with one card. */
async function startOnCard() {
    const district = await newDistrict(server);
    const {restaurant} = await district.open(NAME, 500);
    await district.visit();
    await seeOnCard(NAME);
    return {manager: district.manager, restaurant};
}

async function openCard() {
    const card = await seeOnCard(NAME);
    await act(async () => fireEvent.press(card.getByText(NAME)));
}

test('Detail shows the whole menu and how to get there, and hands over to the dialer, the maps and sharing', async () => {
    const courses = [
        {type: 'drink', name: 'Verre de morgon'},
        {type: 'main', name: 'Quenelle de brochet', dishTags: ['fish']},
        {type: 'starter', name: 'Salade lyonnaise'},
    ];
    const {diner, restaurant} = await scene({}, {courses, formulaPrice: 12});
    await startOnDetail(server, diner, restaurant);

    for (const text of ['Verre de morgon', /^Quenelle de brochet/, 'Salade lyonnaise', '€14.50', '€12.00']) {
        await see(text);
    }
    await see('French · Cosy · €\u2060€');
    await see('Lunch from 12:00 to 14:00');
    await see('04 65 71 12 34');
    expect(visible().getByTestId('map')).toBeTruthy();

    await tap('Call to book');
    await tap(/12 rue Terme/);
    expect(linking.opened).toEqual([
        'tel:+33465711234',
        `https://maps.apple.com/?daddr=${restaurant.lat.toFixed(6)},4.833500&dirflg=w`,
    ]);
    await waitFor(() => expect(network.requests).toContain('POST /views'));
    await tap(/^Share/);
    expect(JSON.stringify(share.sent)).toContain(`/r/${restaurant.id}`);

    await tap(/^Like/);
    await tap(/^Favourite/);
    await waitFor(async () => expect((await diner.ok('GET', '/me/favourite-ids')).items).toEqual([restaurant.id]));
    await waitFor(async () => expect((await diner.ok('GET', '/me/like-ids')).items).toHaveLength(1));
});

test('no phone, no Call; no formula price, no formula; no maps key on Android, no map', async () => {
    const {diner, restaurant} = await scene({phone: null});
    await startOnDetail(server, diner, restaurant, {platform: 'android'});

    await see('€14.50');
    expect([hasButton('Call to book'), hasButton('Request booking')]).toEqual([false, true]);
    await seeNo(/Formula|€0\.00/);
    expect(visible().queryByTestId('map')).toBeNull();
});

test('on a Sunday at 12:30 with no menu, nothing says open, and the last seven menus are dated', async () => {
    const {manager, diner, restaurant} = await scene();
    for (let day = 10; day <= 18; day++) {
        await manager.publish(restaurant, {date: `2027-03-${day}`, courses: [{type: 'main', name: `Plat du ${day}`}]});
    }
    await server.setTime('2027-03-21T11:30:00Z');
    await startOnDetail(server, diner, restaurant);

    await see('Menu not posted yet');
    await seeNo(/open/i);
    const past = visible().getAllByTestId('past-menu');
    expect(past.map(menu => within(menu).getByText(/^Plat du/).props.children)).toEqual(
        [18, 17, 16, 15, 14, 13, 12].map(day => `Plat du ${day}`),
    );
    expect(within(past[0]).getByText('Thursday 18 March')).toBeTruthy();
    expect([hasButton(/^Like/), hasButton('Report this menu')]).toEqual([false, false]);
});

test('an imported restaurant offers Call, takes no booking, promises no menu and shows no guess', async () => {
    const diner = await newDiner(server);
    const restaurant = await (await newManager(server)).createRestaurant();
    const answer = await diner.ok('GET', `/restaurants/${restaurant.id}`);
    Object.assign(answer.restaurant, {claimed: false, defaulted: ['priceBand', 'avgLunchMinutes', 'lunchHours']});
    network.intercept = request => request === `GET /restaurants/${restaurant.id}` && Response.json(answer);
    await startOnDetail(server, diner, restaurant);

    await see('This restaurant does not post its menus here.');
    await seeNo(/not posted yet|€\u2060€|Lunch from|at the table/);
    expect([hasButton('Call to book'), hasButton('Request booking')]).toEqual([true, false]);
});

test('an owner sees labels on what is not public, where a diner is told that it is unavailable', async () => {
    const {manager, diner, restaurant, menu} = await scene();
    await manager.ok('POST', `/menus/${menu.id}/withdraw`);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true});

    await startOnDetail(server, manager, restaurant);
    await see('Closed');
    await see('Draft');
    expect(hasButton(/Request booking|Invite|Share|Like|Report/)).toBe(false);

    for (const id of [restaurant.id, 'no-such-restaurant']) {
        await startOnDetail(server, diner, {id});
        await see('Restaurant unavailable');
    }
});

test('a cached card opens before the server answers, and gives way when the restaurant has closed', async () => {
    const {manager, restaurant} = await startOnCard();
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true});
    const answer = gate();
    network.intercept = request => request === `GET /restaurants/${restaurant.id}` && answer.wait;

    await openCard();
    await see("Today's menu");
    await see(/Bœuf bourguignon/);

    answer.open();
    await see('Restaurant unavailable');
    await tap('Go back');
    await see('No daily menu posted near you today');
});

test("offline, a cached card opens after a restart, booking says so, and tomorrow its menu is not today's", async () => {
    await startOnCard();
    await network.goOffline();
    await startApp(server);
    await openCard();
    await see('€14.50');
    await see('No connection. This may be out of date.');
    await tap('Request booking');
    await see("You're offline");

    await appState.toBackground();
    moveDeviceClock(WEDNESDAY);
    await server.setTime(WEDNESDAY);
    await appState.toForeground();
    await see('The menu will load as soon as the server can be reached.');
    await seeNo(/Bœuf bourguignon|not posted yet/);
    await see('12 rue Terme, 69001 Lyon');

    await network.goOnline();
    await see('Menu not posted yet');
    expect(within(visible().getByTestId('past-menu')).getByText('Bœuf bourguignon')).toBeTruthy();
});

test('when the server does not answer, the cached card stays, with a retry', async () => {
    const {manager, restaurant} = await startOnCard();
    await manager.publish(restaurant, {price: 16});
    network.intercept = unreachable;
    await openCard();
    await see('The server is not answering.');
    await see('€14.50');

    network.intercept = () => undefined;
    await tap('Try again');
    await see('€16.00');
    await seeNo('The server is not answering.');
});

test('a past menu gives its formula price', async () => {
    const {diner, restaurant} = await scene({}, {formulaPrice: 12});
    await server.setTime(WEDNESDAY);
    await startOnDetail(server, diner, restaurant);
    await see('Formula €12.00');
});

test('Detail says what each price buys, and gives marks, supplements, services and closed days', async () => {
    const courses = [
        {type: 'main', name: 'Dal', dishTags: [], diets: ['vegan', 'noGluten']},
        {type: 'main', name: 'Entrecôte', dishTags: ['meat'], supplement: 4},
    ];
    const {diner, restaurant} = await scene(
        {services: ['mealVouchers', 'takeaway'], lunchDays: [2, 3, 4, 5, 6]},
        {courses, price: 19, formulaPrice: 16, formulaKind: 'mainDessert', mainPrice: 12.5},
    );
    await startOnDetail(server, diner, restaurant);

    for (const text of ['Vegan · No gluten', '€4.00 extra', 'Main and dessert', 'Main course alone', '€12.50']) {
        await see(text);
    }
    await see(/If you have an allergy, confirm it/);
    await see('Meal vouchers · Takeaway');
    await see('No lunch on Monday, Sunday');
});

test('a menu posted ahead is listed under today, and opens on its own day', async () => {
    const {manager, diner, restaurant} = await scene();
    await manager.publish(restaurant, {date: '2027-03-11', courses: [{type: 'main', name: 'Aïoli', dishTags: []}]});
    await startOnDetail(server, diner, restaurant);

    await see('Coming menus');
    await tap(/Aïoli/);

    await see('Menu for Thursday 11 March');
    await seeNo('Coming menus');
});

test.each([
    [{lunchDays: [1, 3]}, 'Closed today'],
    [{closedUntil: '2027-03-12'}, 'Closed until Friday 12 March inclusive'],
])('with %j, Detail and My menus do not say "not posted yet"', async (calendar, text) => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const restaurant = await manager.createRestaurant(calendar);
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await startOnDetail(server, diner, restaurant);
    await waitFor(() => expect(visible().getAllByText(text)).not.toEqual([]));
    await seeNo('Menu not posted yet');

    await openTab('myMenus');
    await see(text);
});

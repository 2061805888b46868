import {act, waitFor} from '@testing-library/react-native';
import {
    appModule,
    goBack,
    network,
    newDiner,
    openTab,
    see,
    seeNo,
    serverForFile,
    signInOnScreen,
    START,
    startApp,
    storage,
    tap,
    TOMORROW,
    type,
    unreachable,
    visible,
} from './support';
import {expectTyped, manage, menuOn, openDashboard} from './support/manager';
import {expectListed, newDistrict} from './support/nearby';

const server = serverForFile();
beforeEach(() => server.setTime(START));

const POST = /^Post today's menu/;

test("three taps post a copy of the latest menu, and Monday's editor says that it is Friday's", async () => {
    const {manager, restaurant} = await manage(server, async (owner, place) => {
        await owner.publish(place, {date: '2027-03-12', formulaPrice: 11});
        await server.setTime('2027-03-15T09:30:00Z');
        await owner.get('/me');
    });
    await see('Not posted');
    await tap(POST);
    await tap('Copy yesterday');
    await see('Copied from Friday 12 March.');
    await tap('Publish');

    await see("Edit today's menu");
    await see('Published');
    const [friday, monday] = await Promise.all(
        ['2027-03-12', '2027-03-15'].map(day => menuOn(manager, restaurant, day)),
    );
    expect(monday).toMatchObject({status: 'published', courses: friday.courses, price: 14.5, formulaPrice: 11});
    expect(await storage.dump()).not.toContain('menu/');
});

test('copying asks before it replaces typed text, and a typed menu can move to another day', async () => {
    const {manager, restaurant} = await manage(server, (owner, place) => owner.publish(place));
    await tap(/^Edit today's menu/);
    await expectTyped('Main 1', 'Bœuf bourguignon');
    await type('Main 1', 'Quenelle de brochet');
    await tap('Tomorrow');
    await tap('Move it to Wednesday 10 March');
    await tap('Copy yesterday');
    await tap('Cancel');
    await expectTyped('Main 1', 'Quenelle de brochet');
    await tap('Publish');
    await see('Menu published for Wednesday 10 March.');

    await see(/Bœuf bourguignon/);
    await seeNo('Changes not sent');
    expect((await menuOn(manager, restaurant, TOMORROW)).courses[1].name).toBe('Quenelle de brochet');
});

test('errors stand beside their fields, a draft may be incomplete, and prices are read as typed', async () => {
    const {manager, restaurant} = await manage(server);
    await tap(POST);
    await tap('Copy yesterday');
    await see('There is no earlier menu to copy.');
    await type('Dessert 1', 'Tarte aux pralines');
    await tap('Publish');
    await see('A published menu needs at least one main course.');
    await see('A published menu needs a price.');
    await tap('Save draft');
    await see('Draft');

    await tap(/^Finish today's menu/);
    await expectTyped('Dessert 1', 'Tarte aux pralines');
    await tap('Add a main course');
    await type('Main 2', 'x'.repeat(121));
    await type('Menu price (€)', '14,505');
    await tap('Publish');
    await see('Use at most 120 characters.');
    await see(/^Enter a price from/);
    expect(['Main 1', 'Main 2'].map(label => visible().getByLabelText(label).props['aria-invalid'])).toEqual([
        false,
        true,
    ]);

    await type('Main 2', 'Ravioles');
    await tap('Remove: Dessert 1');
    await tap('Meat');
    await tap('Vegetarian');
    await type('Menu price (€)', '14€50');
    await type('Formula price (€, optional)', '11,9 €');
    await tap('Publish');
    await see('Published');
    expect(await menuOn(manager, restaurant)).toMatchObject({
        courses: [{type: 'main', name: 'Ravioles', dishTags: ['vegetarian']}],
        price: 14.5,
        formulaPrice: 11.9,
    });
});

test('a draft survives being offline, a restart and an expired sign-in, and goes once it is sent', async () => {
    const {manager, restaurant} = await manage(server);
    await see('Not posted');
    await network.goOffline();
    await tap(POST);
    await type('Main 1', 'Tablier de sapeur');
    await type('Menu price (€)', '16');
    await tap('Publish');
    await see("You're offline");
    await waitFor(async () => expect(await storage.dump()).toContain(restaurant.name));

    await startApp(server);
    await openDashboard();
    await see('Changes not sent');
    await tap(/^Finish today's menu/);
    await expectTyped('Main 1', 'Tablier de sapeur');

    await manager.ok('POST', '/auth/sign-out', {refreshToken: manager.refreshToken});
    await server.setTime('2027-03-09T11:00:00Z');
    await network.goOnline();
    await see(/Your sign-in has expired/);
    await signInOnScreen(server, manager.user.authSubject);
    await openDashboard();
    await tap(/^Finish today's menu/);
    await expectTyped('Main 1', 'Tablier de sapeur');
    await tap('Publish');
    await see('Published');
    await seeNo('Changes not sent');
    expect(appModule('screens/Manager/drafts').useDrafts.getState()).toEqual({});
});

test('a draft that could not be saved offers no retry that would publish it', async () => {
    await manage(server);
    await tap(POST);
    await type('Main 1', 'Andouillette');
    await type('Menu price (€)', '15');
    network.intercept = request => request.startsWith('PUT /menus') && unreachable();
    await tap('Save draft');
    await see(/Your draft is kept on this device/);
    await seeNo('Try again');
});

test("what was typed before midnight is offered for the new day, and never posted under yesterday's date", async () => {
    await manage(server);
    await tap(POST);
    await type('Main 1', 'Saucisson brioché');
    await type('Menu price (€)', '13');
    await server.setTime('2027-03-09T23:01:00Z');
    await act(() => appModule('services/api').api('GET /me'));
    await see('The menu that you typed for Tuesday 9 March was never sent.');
    await expectTyped('Main 1', '');
    await tap('Use it');
    await tap('Publish');
    await see('Menu published for Wednesday 10 March.');
    expect(network.requests.filter(request => request.startsWith('PUT /menus'))).toEqual([`PUT /menus/${TOMORROW}`]);
});

test('an edit, a withdrawal and a closing show at once on the dashboard and in Nearby', async () => {
    const {manager, open, visit} = await newDistrict(server);
    await open('Chez Mounier', 300);
    await visit(manager);
    await expectListed('Chez Mounier');
    const inNearby = async (check: () => Promise<unknown>) => {
        await openTab('nearby');
        await check();
        await openTab('profile');
    };

    await openDashboard();
    await tap(/^Edit today's menu/);
    await type('Menu price (€)', '17');
    await tap('Publish changes');
    await see('€17.00');
    await inNearby(() => see('€17.00'));

    await tap(/^Edit today's menu/);
    await tap('Withdraw this menu');
    await tap('Withdraw');
    await see('Draft');
    await inNearby(() => expectListed());
    await tap('Publish');
    await see('Published');
    await inNearby(() => expectListed('Chez Mounier'));

    await tap('Edit Chez Mounier');
    await tap('Close this restaurant');
    await tap('Close');
    await see('Closed');
    await inNearby(() => expectListed());
    await tap('Edit Chez Mounier');
    await tap('Reopen');
    await see('Restaurant reopened.');
    await goBack();
    await see('Published');
});

test('what a moderator hid stays on the dashboard, labelled', async () => {
    await manage(server, async (owner, place) => {
        const menu = await owner.publish(place);
        const moderator = await newDiner(server);
        await server.makeModerator(moderator.user.authSubject);
        for (const target of [
            {targetType: 'menu', targetId: menu.id},
            {targetType: 'restaurant', targetId: place.id},
        ]) {
            const report = await moderator.ok('POST', '/reports', {...target, reason: 'Abusive'});
            await moderator.ok('PATCH', `/reports/${report.id}`, {action: 'hide'});
        }
    });
    await see('Hidden');
    await see('Hidden menu');
    await tap(/^Edit today's menu/);
    await tap('Publish changes');
    await see(/It is still hidden/);
});

test('requests are accepted and declined, and the manager is told when the diner was first', async () => {
    const diners = await Promise.all(['Bea', 'Carl', 'Dora'].map(name => newDiner(server, name)));
    const bookings: any[] = [];
    await manage(server, async (_owner, {id: restaurantId}) => {
        for (const diner of diners) {
            bookings.push(
                await diner.ok('POST', '/bookings', {restaurantId, date: TOMORROW, time: '12:30', partySize: 2}),
            );
        }
    });
    await see('3 to answer');
    await tap(/^Booking requests/);
    await tap(/^Accept: Bea/);
    await see('Accepted');
    await tap(/^Decline: Carl/);
    await tap('Decline');
    await see('Declined');
    network.intercept = request =>
        request.startsWith('PATCH') && diners[2].patch(`/bookings/${bookings[2].id}`, {status: 'cancelled'});
    await tap(/^Accept: Dora/);
    await see('This booking has already been cancelled.');
    await see('Cancelled');
    await goBack();
    await seeNo(/to answer/);
    const seen = await Promise.all(diners.map(async diner => (await diner.ok('GET', '/me/bookings')).items[0].status));
    expect(seen).toEqual(['accepted', 'declined', 'cancelled']);
});

test('a manager of many restaurants finds one by name', async () => {
    await manage(server, owner =>
        Promise.all([...Array(40).keys(), 'Zéphyr'].map(name => owner.createRestaurant({name: `Relais ${name}`}))),
    );
    await see(/42 restaurants/);
    await type('Search my restaurants', 'zeph');
    await see('Relais Zéphyr');
    await seeNo('Relais 0');
    await type('Search my restaurants', 'nothing');
    await see('No restaurant has this name');
});

import {waitFor} from '@testing-library/react-native';
import {
    appModule,
    geolocation,
    network,
    northOf,
    see,
    seeNo,
    serverForFile,
    START,
    startApp,
    storage,
    tap,
    TODAY,
    TOMORROW,
    unreachable,
} from './support';
import {
    cardOf,
    expectListed,
    gate,
    leaveAndReturn,
    listed,
    newDistrict,
    pullToRefresh,
    scrollToCard,
    seeOnCard,
} from './support/nearby';

const server = serverForFile();
const LIST = 'GET /restaurants/nearby';
const DAY_MS = 24 * 60 * 60_000;

afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

/** The same time passes on the server and on the phone. */
async function skipToTomorrow() {
    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + DAY_MS);
    await server.setTime('2027-03-10T09:00:00Z');
}

const numbered = (count: number) => Array.from({length: count}, (_, index) => `Table ${index + 1}`);

test('a card shows the menu, the place and the time that lunch takes', async () => {
    const district = await newDistrict(server);
    const courses = [
        {type: 'starter', name: 'Œuf mayonnaise', dishTags: ['vegetarian']},
        {type: 'main', name: 'Blanquette de veau', dishTags: ['meat']},
        {type: 'main', name: 'Dos de cabillaud', dishTags: ['fish']},
        {type: 'dessert', name: 'Tarte Tatin'},
    ];
    await district.open('Chez Paul', 450, {atmospheres: ['cosy', 'terrace']}, {courses, price: 18, formulaPrice: 15.5});
    await district.open('Le Zinc', 900);
    await district.visit();
    await expectListed('Chez Paul', 'Le Zinc');

    const card = cardOf('Chez Paul');
    const facts = ['€18.00', 'Formula €15.50', '450 m · French · Cosy · Terrace', '6 min walk + 30 min lunch'];
    [...courses.map(course => course.name), ...facts].forEach(text => expect(card.getByText(text)).toBeTruthy());
    ['Meat', 'Fish', 'Vegetarian'].forEach(tag => expect(card.getByLabelText(tag)).toBeTruthy());
    expect(cardOf('Le Zinc').queryByText(/Formula|Service/)).toBeNull();
    await see(/^2 menus within 2 km · 10:0\d$/);
});

test('a card says when service is about to end, counting the walk, or has ended', async () => {
    const district = await newDistrict(server);
    await district.open('Early', 100, {lunchClose: '13:00'});
    await district.open('Near', 200);
    await district.open('Far', 1900);
    await server.setTime('2027-03-09T12:15:00Z');
    await district.visit();
    await see('Service ended at 13:00');
    expect(cardOf('Near').queryByText(/Service/)).toBeNull();
    expect(cardOf('Far').getByText('Service ends at 14:00')).toBeTruthy();
});

test('opens on the saved list before any answer, despite a drifting fix, then holds new menus behind a pill', async () => {
    const district = await newDistrict(server);
    await district.open('Stays', 300);
    const {menu} = await district.open('Withdrawn', 400);
    geolocation.position = {...district.centre, accuracy: 20};
    await district.visit(district.diner, {source: 'device', name: null});
    await expectListed('Stays', 'Withdrawn');

    await district.manager.ok('POST', `/menus/${menu.id}/withdraw`);
    const answers = gate();
    network.intercept = () => answers.wait;
    geolocation.position = {...northOf(district.centre, 40), accuracy: 20};
    await startApp(server);
    await expectListed('Stays', 'Withdrawn');
    await see(/^2 menus within 2 km · 10:0\d$/);

    answers.open();
    await expectListed('Stays');
    await district.open('Nearer', 100);
    await district.open('Further', 800);
    await leaveAndReturn();
    await see('2 new menus');
    await expectListed('Stays');
    await tap('2 new menus');
    await expectListed('Nearer', 'Stays', 'Further');
    await seeNo('2 new menus');
    expect(cardOf('Nearer').getByText('Just posted')).toBeTruthy();
    expect(cardOf('Stays').queryByText('Just posted')).toBeNull();
});

test('new menus show at once in an empty list, and on a pull to refresh', async () => {
    const district = await newDistrict(server);
    await district.visit();
    await see('No daily menu posted near you today');
    await district.open('First', 300);
    await leaveAndReturn();
    await expectListed('First');

    await district.open('Second', 100);
    await pullToRefresh();
    await expectListed('Second', 'First');
    await seeNo(/new menu/);
});

test('pages with no repeat or gap while menus come and go, and saves a bounded part', async () => {
    const district = await newDistrict(server);
    const names = numbered(215);
    const opened = [];
    for (const [index, name] of names.entries()) {
        opened.push(await district.open(name, 100 + index * 5));
    }
    await district.visit();
    await expectListed(...names.slice(0, 30));

    const newcomer = await district.open('Newcomer', 50);
    await district.manager.ok('POST', `/menus/${opened[30].menu.id}/withdraw`);
    const left = names.filter(name => name !== 'Table 31');
    for (let loaded = 30; loaded < left.length; loaded += 30) {
        await scrollToCard(loaded - 9);
        await waitFor(() => expect(listed().length).toBeGreaterThan(loaded));
        if (loaded === 30) {
            await district.manager.ok('POST', `/menus/${newcomer.menu.id}/withdraw`);
        }
    }
    await scrollToCard(0);
    await expectListed(...left);
    await seeNo(/new menu/);
    // 200 in the saved list, and the latest cards, where a suggestion may have put the withdrawn one.
    expect([414, 415]).toContain((await storage.dump()).match(/Table \d+/g).length);
});

test('reaching the end during a refresh still brings the next page', async () => {
    const district = await newDistrict(server);
    const names = numbered(31);
    await Promise.all(names.map((name, index) => district.open(name, 100 + index * 5)));
    await district.visit();
    await expectListed(...names.slice(0, 30));

    const answers = gate();
    network.intercept = () => answers.wait;
    await leaveAndReturn();
    await scrollToCard(21);
    answers.open();
    await seeOnCard('Table 31');
});

test('Detail opens offline for a saved card', async () => {
    const district = await newDistrict(server);
    await district.open('Chez Paul', 300);
    await district.visit();
    await expectListed('Chez Paul');
    network.isConnected = false;
    await startApp(server);
    await tap(/Crème brûlée/);
    await see(/12 rue Terme/);
    await see(/Crème brûlée/);
});

test('a cursor from yesterday reloads the list', async () => {
    const district = await newDistrict(server);
    const names = numbered(31);
    const [{restaurant}] = await Promise.all(names.map((name, index) => district.open(name, 100 + index * 5)));
    await district.manager.publish(restaurant, {date: TOMORROW, price: 9});
    await district.visit();
    await expectListed(...names.slice(0, 30));

    await server.setTime('2027-03-09T23:00:01Z');
    await scrollToCard(21);
    await expectListed('Table 1');
    await seeOnCard('€9.00');
});

test("yesterday's menus are never shown as today's, online or offline", async () => {
    const district = await newDistrict(server);
    const {restaurant} = await district.open('Chez Paul', 300);
    await district.manager.publish(restaurant, {date: TOMORROW, courses: [{type: 'main', name: 'Choucroute'}]});
    await district.visit();
    await seeOnCard('Bœuf bourguignon');

    await network.goOffline();
    await skipToTomorrow();
    await leaveAndReturn();
    await see(/These menus are from Tuesday 9 March at 10:0\d, not today\./);
    await see('Menus for Tuesday 9 March');
    await seeOnCard('Bœuf bourguignon');

    const answers = gate();
    network.intercept = () => answers.wait;
    await network.goOnline();
    await seeNo('Bœuf bourguignon');
    answers.open();
    await seeOnCard('Choucroute');
    await seeNo(/Tuesday/);
});

test('the list changes day at midnight by itself', async () => {
    const district = await newDistrict(server);
    const {restaurant} = await district.open('Chez Paul', 300);
    await district.manager.publish(restaurant, {date: TOMORROW, courses: [{type: 'main', name: 'Choucroute'}]});
    await district.visit();
    await seeOnCard('Bœuf bourguignon');
    await server.setTime('2027-03-09T23:00:00Z');
    // With no request, whose answer would tell the new day. Only the app's own timer can.
    const {noteServerTime, useClock} = appModule('services/clock');
    noteServerTime('2027-03-09T22:59:59Z');
    expect(useClock.getState().today).toBe(TODAY);
    await seeOnCard('Choucroute');
});

test('offline, the saved menus can be filtered and say that they are partial, until the connection returns', async () => {
    const district = await newDistrict(server);
    const names = numbered(32);
    const terraces = ['Table 2', 'Table 32'];
    await Promise.all(
        names.map((name, index) =>
            district.open(name, 100 + index * 5, {atmospheres: terraces.includes(name) ? ['terrace'] : []}),
        ),
    );
    await district.visit();
    await expectListed(...names.slice(0, 30));

    network.isConnected = false;
    await startApp(server);
    await expectListed(...names.slice(0, 30));
    await see(/^No connection\. Menus as of 10:0\d\. This list is partial\.$/);
    await tap('Fish');
    await see('No saved menu matches');
    await tap('Without Fish main: 30 menus');
    await tap('Filters');
    await see('Only the menus saved on this device are counted.');
    await tap('Terrace: 1 menu');
    await tap('Show 1 menu');
    await expectListed('Table 2');

    await network.goOnline();
    await expectListed(...terraces);
    await seeNo(/partial/);
});

test('a server that does not answer leaves the saved list, or an error, with a retry', async () => {
    const district = await newDistrict(server);
    await district.open('Chez Paul', 300);
    const cutOff = request => request === LIST && unreachable();
    network.intercept = cutOff;
    await district.visit();
    await see('The server is not answering.');
    network.intercept = () => undefined;
    await tap('Try again');
    await expectListed('Chez Paul');

    network.intercept = cutOff;
    await startApp(server);
    await see(/^The list could not be updated\. Menus as of 10:0\d\.$/);
    await expectListed('Chez Paul');
    network.intercept = () => undefined;
    // With no tap.
    await seeNo(/could not be updated/);
});

test('the list can be ordered by price, likes or favourites, offline too', async () => {
    const {open, visit, diner} = await newDistrict(server);
    await open('Near', 100, {}, {price: 20});
    await open('Cheap', 200, {}, {price: 9});
    await diner.ok('PUT', `/menus/${(await open('Liked', 300, {}, {price: 15})).menu.id}/like`);
    await diner.ok('PUT', `/favourites/${(await open('Starred', 400, {}, {price: 25})).restaurant.id}`);
    await visit();
    const orders = {
        'Cheapest first': ['Cheap', 'Liked', 'Near', 'Starred'],
        'Most liked first': ['Liked', 'Near', 'Cheap', 'Starred'],
        'Favourites first': ['Starred', 'Near', 'Cheap', 'Liked'],
        'Nearest first': ['Near', 'Cheap', 'Liked', 'Starred'],
    };
    for (const summary of [/^4 menus within/, /^No connection/]) {
        for (const [order, names] of Object.entries(orders)) {
            await tap(/^Sort: /);
            await tap(order);
            await see(summary);
            await expectListed(...names);
        }
        await network.goOffline();
    }
});

// What changes behind a screen shows on it: within a minute while it is open, and at once on returning to it.
import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {
    appState,
    goBack,
    network,
    newDiner,
    northOf,
    openTab,
    see,
    seeNo,
    serverForFile,
    START,
    startApp,
    tap,
    TODAY,
    TOMORROW,
    type,
    unreachable,
    visible,
} from './support';
import {
    expectListed,
    gate,
    leaveAndReturn,
    listed,
    newDistrict,
    pullToRefresh,
    scrollToCard,
    seeOnCard,
} from './support/nearby';
import {expectSuggested, suggested, suggestion} from './support/suggestions';

const server = serverForFile();
const MINUTE_MS = 60_000;
const LIST = 'GET /restaurants/nearby';

const intervals = new Map();
beforeEach(() => {
    const {setInterval: start, clearInterval: stop} = globalThis;
    intervals.clear();
    jest.spyOn(globalThis, 'setInterval').mockImplementation((run, ms) => {
        const timer = start(run, ms);
        intervals.set(timer, {run, ms});
        return timer;
    });
    jest.spyOn(globalThis, 'clearInterval').mockImplementation(timer => {
        intervals.delete(timer);
        stop(timer);
    });
});

afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

/** Runs what the app would run within a minute. */
async function passAMinute() {
    await act(async () => [...intervals.values()].forEach(({run, ms}) => ms < MINUTE_MS && run()));
}

async function comeBackAfter(minutes: number) {
    const now = Date.now;
    await appState.toBackground();
    jest.spyOn(Date, 'now').mockImplementation(() => now() + minutes * MINUTE_MS);
    await server.setTime(new Date(Date.parse(START) + minutes * MINUTE_MS).toISOString());
    await appState.toForeground();
}

async function hide({id}) {
    const moderator = await newDiner(server, 'Maud');
    await server.makeModerator(moderator.user.authSubject);
    const report = await moderator.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'Fake'});
    await moderator.ok('PATCH', `/reports/${report.id}`, {action: 'hide'});
}

const openCard = async (name: string, heading: string | RegExp = "Today's menu") => {
    const card = await seeOnCard(name);
    await act(async () => fireEvent.press(card.getByText(name)));
    await see(heading);
};
const inTurn =
    (...steps) =>
    async () => {
        for (const step of steps) {
            await step();
        }
    };
const toMyMenus = () => openTab('myMenus');
const openLunch = inTurn(toMyMenus, () => tap(/Your invitation/));
const search = inTurn(
    () => tap('Wish of the day'),
    () => type('Wish of the day', 'bourguignon'),
);

interface Showing {
    go: () => Promise<unknown>;
    tab?: string;
    copies?: number;
    date?: string;
    /** What the diner has done beforehand. */
    before?: (diner, restaurantId: string, manager) => Promise<unknown>;
}

const invite = (diner, place) => diner.ok('POST', '/invitations', {...place, date: TODAY, time: '12:30'});
const elsewhere = async manager => (await manager.createRestaurant({name: `Ailleurs ${++othersMade}`})).id;
let othersMade = 0;

const SCREENS: Record<string, Showing> = {
    'the list and the strip': {go: () => see('See all'), copies: 2},
    'See all': {go: () => tap('See all')},
    'Menu match': {go: () => openTab('match'), tab: 'match'},
    'the map': {go: () => tap('Show the map')},
    "a pin's card": {
        go: inTurn(
            () => tap('Show the map'),
            () => tap('Menu at €16.50'),
        ),
        copies: 2,
    },
    Detail: {go: () => openCard('Chez Paul')},
    'My menus': {go: toMyMenus, tab: 'myMenus', before: (diner, id) => diner.ok('PUT', `/favourites/${id}`)},
    'Liked menus': {go: inTurn(toMyMenus, () => tap('Liked menus')), tab: 'myMenus'},
    "Nearby's search": {go: search},
    'a later day': {
        go: inTurn(
            () => tap('Other days'),
            () => tap('Tomorrow: 1 menu', 'radio'),
        ),
        date: TOMORROW,
        copies: 2,
    },
    "a later day's Detail": {
        go: inTurn(
            () => tap('Other days'),
            () => tap('Tomorrow: 1 menu', 'radio'),
            () => openCard('Chez Paul', /^Menu for/),
        ),
        date: TOMORROW,
    },
    Discovered: {
        go: inTurn(
            () => tap('See all'),
            () => see('Chez Paul'),
            () => act(async () => fireEvent.press(suggestion('Chez Paul').getByText('Chez Paul'))),
            () => see("Today's menu"),
            goBack,
            () => tap('Discovered'),
        ),
    },
    "an invitation's form": {go: () => tap(/^Invite.*Chez Paul/)},
    "a vote's form": {
        go: inTurn(
            () => openCard('Chez Paul'),
            () => tap(/vote/),
            () => tap('Start a vote'),
        ),
    },
    'an invitation': {
        go: openLunch,
        tab: 'myMenus',
        copies: 2,
        before: (diner, restaurantId) => invite(diner, {restaurantId}),
    },
    'a vote': {
        go: openLunch,
        tab: 'myMenus',
        before: async (diner, id, manager) => invite(diner, {restaurantIds: [id, await elsewhere(manager)]}),
    },
    'the place picker': {
        go: inTurn(openLunch, () => tap('Change restaurant')),
        tab: 'myMenus',
        async before(diner, id, manager) {
            const {lat, lon} = (await diner.ok('GET', `/restaurants/${id}`)).restaurant;
            await invite(diner, {restaurantId: (await manager.createRestaurant({name: 'À côté', lat, lon})).id});
        },
    },
};

const WAITS = {
    'left open': passAMinute,
    'left and returned to': tab =>
        inTurn(
            () => openTab('profile'),
            () => openTab(tab),
        )(),
};

describe.each(Object.keys(WAITS))('a menu is changed, withdrawn and hidden behind a screen that is %s', wait => {
    test.each(Object.keys(SCREENS))('%s', async name => {
        const {go, tab = 'nearby', copies = 1, date = TODAY, before} = SCREENS[name];
        const {diner, manager, open, visit} = await newDistrict(server);
        const {restaurant, menu} = await open('Chez Paul', 300, {}, {price: 16.5, date});
        await diner.ok('PUT', `/menus/${menu.id}/like`);
        await before?.(diner, restaurant.id, manager);
        const expectAfterWait = async (price: string, count: number) => {
            await WAITS[wait](tab);
            await waitFor(() => expect(visible().queryAllByText(price, {exact: false}).length).toBe(count));
        };
        await visit();
        await go();
        await waitFor(() => expect(visible().queryAllByText('€16.50', {exact: false}).length).toBe(copies));

        await manager.publish(restaurant, {price: 24, date});
        await expectAfterWait('€24.00', copies);
        await seeNo('€16.50');

        await manager.ok('POST', `/menus/${menu.id}/withdraw`);
        await expectAfterWait('€24.00', 0);
        await seeNo(/Bœuf bourguignon/);

        await manager.publish(restaurant, {price: 13, date});
        await expectAfterWait('€13.00', copies);

        await hide(restaurant);
        await expectAfterWait('€13.00', 0);
        await seeNo(/Chez Paul/);
    });
});

test('Other restaurants and the gathered places follow a new name and a Hide', async () => {
    const {centre, manager, open, visit} = await newDistrict(server);
    const {restaurant: gathered} = await open('Chez Paul', 300);
    const other = await manager.createRestaurant({name: 'Le Muet', ...centre});
    await visit();
    const card = await seeOnCard('Chez Paul');
    await act(async () => fireEvent.press(card.getByLabelText('Add to the vote: Chez Paul')));

    for (const [restaurant, go] of [
        [gathered, () => see('Start a vote')],
        [other, () => tap('1 restaurant without a menu')],
    ]) {
        await go();
        await see(restaurant.name);
        await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name: 'Insulte'});
        await passAMinute();
        await see('Insulte');
        await seeNo(restaurant.name);
        await hide(restaurant);
        await passAMinute();
        await seeNo(/Insulte/);
    }
});

test('what one screen has heard shows on the others with no answer of their own, also after a restart', async () => {
    const {manager, open, visit} = await newDistrict(server);
    const dearer = await open('Dearer', 300, {}, {price: 14});
    const hidden = await open('Hidden', 400, {}, {price: 12});
    const changed = await open('Changed', 500, {}, {price: 10});
    await visit();
    await tap('Up to €15');
    await see(/^3 menus within/);
    await openTab('match');
    await see('1 of 3');
    await openTab('nearby');

    network.intercept = request => /nearby|discover/.test(request) && unreachable();
    await manager.publish(dearer.restaurant, {price: 24});
    await manager.publish(changed.restaurant, {price: 11});
    await hide(hidden.restaurant);
    for (const [name, news] of [
        ['Dearer', '€24.00'],
        ['Hidden', 'Restaurant unavailable'],
        ['Changed', '€11.00'],
    ]) {
        const card = await seeOnCard(name);
        await act(async () => fireEvent.press(card.getByText(name)));
        await see(news);
        await goBack();
    }
    await expectListed('Changed');
    await seeOnCard('€11.00');
    await see(/^1 menu within/);
    await openTab('match');
    await see('1 of 1');
    await see('€11.00');

    network.isConnected = false;
    await startApp(server);
    await expectListed('Changed');
    await seeOnCard('€11.00');
});

test('an answer that arrives late does not undo a later one', async () => {
    const {centre, diner, manager, open, visit} = await newDistrict(server);
    const {restaurant} = await open('Chez Paul', 300, {}, {price: 16.5});
    await visit();
    await expectListed('Chez Paul');
    await open('Le Zinc', 900);
    const before = JSON.stringify(await diner.nearby(centre));
    const late = gate();
    network.intercept = request => request === LIST && late.wait.then(() => new Response(before));
    await manager.publish(restaurant, {price: 24});
    await leaveAndReturn();
    await see('€24.00');
    late.open();
    await see('1 new menu');
    await seeOnCard('€24.00');
    await seeNo('€16.50');
});

test('a suggestion that no longer fits the budget leaves, and the others keep their order', async () => {
    const {manager, open, visit} = await newDistrict(server);
    const places = await Promise.all(['A', 'B', 'C', 'D'].map(name => open(`Table ${name}`, 300)));
    await visit();
    await tap('Up to €15');
    await tap('See all');
    await waitFor(() => expect(suggested()).toHaveLength(4));
    const [first, ...others] = suggested();
    await manager.publish(places.find(({restaurant}) => restaurant.name === first)!.restaurant, {price: 24});
    await passAMinute();
    await expectSuggested(others);
});

test('reasons are renewed in place, even for a card that the ranking now puts on a later page', async () => {
    const {centre, diner, manager, visit} = await newDistrict(server);
    await server.setTime('2027-02-01T09:00:00Z');
    const create = (name, cuisine, metres) =>
        manager.createRestaurant({name, cuisines: [cuisine], ...northOf(centre, metres)});
    const [usual, thai, italian, napoli] = [
        await create('Usual', 'thai', 100),
        await create('Bangkok', 'thai', 500),
        await create('Roma', 'italian', 500),
        await create('Napoli', 'italian', 900),
    ];
    await server.setTime(START);
    await diner.ok('PUT', `/favourites/${usual.id}`);
    const rival = await manager.publish(napoli);
    await manager.publish(italian);
    const menu = await manager.publish(thai);
    const fans = await Promise.all([1, 2, 3, 4].map(() => newDiner(server)));
    await Promise.all(fans.slice(0, 3).map(fan => fan.ok('PUT', `/menus/${menu.id}/like`)));
    await visit();
    const expectReason = (name, reason) => waitFor(() => suggestion(name).getByText(reason));
    await expectReason('Roma', 'Something different');
    await expectReason('Bangkok', 'Most liked nearby today');
    const order = suggested().filter(name => name !== 'Napoli');

    await tap('Favourite: Napoli');
    await expectReason('Roma', 'Because you like Italian');
    expect(suggested()).toEqual(order);
    await tap('Favourite: Napoli');
    await expectReason('Roma', 'Something different');

    await Promise.all(fans.map(fan => fan.ok('PUT', `/menus/${rival.id}/like`)));
    await passAMinute();
    await expectReason('Bangkok', 'Because you like Thai');

    // Without a menu, it ranks behind all of these.
    const before = suggested();
    await Promise.all(Array.from({length: 21}, (_, n) => manager.openWithMenu({name: `T${n}`, ...northOf(centre, n)})));
    await manager.ok('POST', `/menus/${menu.id}/withdraw`);
    await passAMinute();
    await waitFor(() => expect(suggested()).toHaveLength(10));
    expect(suggested().slice(0, 2)).toEqual(before.filter(name => name !== 'Bangkok'));
    await tap('See all');
    await see(/You've discovered/);
    const {items} = visible().UNSAFE_getByProps({testID: 'suggestions'}).props;
    expect(items.at(-1)).toMatchObject({restaurant: {name: 'Bangkok'}, menu: null});
});

test('a finished deck learns of the menus posted since', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Alone', 100);
    await visit();
    await openTab('match');
    await tap('Next');
    await see('You have seen every menu that matches nearby.');
    await Promise.all(Array.from({length: 8}, (_, index) => open(`Table ${index}`, 200)));
    await passAMinute();
    await see('8 more menus are waiting nearby.');
});

test('a deck stays on its card when one before it is withdrawn', async () => {
    const {manager, open, visit} = await newDistrict(server);
    const places = await Promise.all([1, 2, 3].map(number => open(`Table ${number}`, 100)));
    const top = () => within(visible().getByTestId('top-card')).getByText(/^Table/).props.children;
    await visit();
    await openTab('match');
    await see('1 of 3');
    const first = top();
    await tap('Next');
    await see('2 of 3');
    const second = top();
    await manager.ok('POST', `/menus/${places.find(place => place.restaurant.name === first)!.menu.id}/withdraw`);
    await passAMinute();
    await see('1 of 2');
    expect(top()).toBe(second);
});

test('a like and a star from another device show after a pull to refresh', async () => {
    const {diner, open, visit} = await newDistrict(server);
    const {restaurant, menu} = await open('Chez Paul', 300);
    await visit();
    await expectListed('Chez Paul');
    await expectSuggested(['Chez Paul']);
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await pullToRefresh();
    await waitFor(() => expect(visible().queryAllByRole('checkbox', {checked: true}).length).toBe(2));
});

test('a history cleared on another device brings back what was opened before this one started', async () => {
    const {diner, open, visit} = await newDistrict(server);
    const {restaurant} = await open('Seen', 300);
    await open('Unseen', 400);
    await diner.ok('POST', '/views', {restaurantId: restaurant.id});
    await visit();
    await expectSuggested(['Unseen']);
    await diner.ok('DELETE', '/me/discovery-history');
    await leaveAndReturn();
    await expectSuggested(['Unseen', 'Seen']);
});

test('after an outage the strip recovers with the list', async () => {
    const {open, visit} = await newDistrict(server);
    await open('Chez Paul', 300);
    network.intercept = request => request === 'GET /discover' && unreachable();
    await visit();
    await see('Suggestions could not be loaded.');
    network.intercept = () => undefined;
    await passAMinute();
    await expectSuggested(['Chez Paul']);
});

describe('the list', () => {
    async function twoThenFortyFive() {
        const {open, visit} = await newDistrict(server);
        await open('Old 1', 205);
        await open('Old 2', 1500);
        await visit();
        await expectListed('Old 1', 'Old 2');
        const names = Array.from({length: 45}, (_, index) => `Table ${index + 1}`);
        await Promise.all(names.map((name, index) => open(name, 100 + index * 10)));
        return [...names.slice(0, 11), 'Old 1', ...names.slice(11)];
    }

    test.each([
        ['a start', () => startApp(server)],
        ['a return after a while', () => comeBackAfter(10)],
    ])('shows everything at %s, with no pill', async (_case, comeBack) => {
        const names = await twoThenFortyFive();
        await comeBack();
        await see(/^47 menus/);
        await waitFor(() => expect(listed()).toEqual([...names, 'Old 2']));
        await seeNo(/new menu/);
    });

    test('keeps its last cards when nearer menus push them off the loaded pages', async () => {
        const {open, visit} = await newDistrict(server);
        const names = Array.from({length: 40}, (_, index) => `Table ${index + 1}`);
        await Promise.all(names.map((name, index) => open(name, 100 + index * 10)));
        await visit();
        await expectListed(...names.slice(0, 30));
        await scrollToCard(5);
        await Promise.all([10, 20, 30].map(metres => open(`Nearer ${metres}`, metres)));
        await leaveAndReturn();
        await see('3 new menus');
        expect(listed()).toEqual(names.slice(0, 30));
    });

    test('offline, dates from the oldest card that it shows', async () => {
        const {open, visit} = await newDistrict(server);
        await open('Indoors', 300);
        await open('Outdoors', 400, {atmospheres: ['terrace']});
        await visit();
        await expectListed('Indoors', 'Outdoors');
        await tap('Terrace');
        await see(/^1 menu within/);
        await comeBackAfter(120);
        await see(/^1 menu within 2 km · 12:0\d$/);
        await network.goOffline();
        await see(/Menus as of 12:0\d/);
        await tap('Remove Terrace');
        await expectListed('Indoors', 'Outdoors');
        await see(/Menus as of 10:0\d/);
    });
});

import {act, fireEvent, waitFor, within} from '@testing-library/react-native';
import {
    appModule,
    appState,
    goBack,
    linking,
    network,
    newDiner,
    newManager,
    northOf,
    openTab,
    searching,
    see,
    serverForFile,
    signIn,
    START,
    startApp,
    tap,
    TODAY,
    unreachable,
    visible,
} from './support';
import {expectListed, gate, leaveAndReturn, newDistrict, pullToRefresh} from './support/nearby';
import {expectSuggested, suggested, suggestion} from './support/suggestions';

const server = serverForFile();
const MINUTE_MS = 60_000;

afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

const strip = () => within(visible().getByTestId('new-for-you'));
const without = (names: string[], ...gone: string[]) => names.filter(name => !gone.includes(name));

async function openAndComeBack(name: string) {
    await act(async () => fireEvent.press(suggestion(name).getByText(name)));
    await see('Request booking');
    await goBack();
}

/** A district of restaurants with menus, and the server's order for its diner. */
async function districtOf(count: number, member?) {
    const district = await newDistrict(server);
    const diner = member ?? district.diner;
    const cuisines = ['french', 'italian', 'japanese', 'thai'];
    const places = await Promise.all(
        Array.from({length: count}, (_, index) =>
            district.open(`Table ${index + 1}`, 100 + 20 * index, {cuisines: [cuisines[index % cuisines.length]]}),
        ),
    );
    const ranked = async (): Promise<string[]> =>
        (await diner.ok('GET', `/discover?${searching({...district.centre, limit: 50})}`)).items.map(
            item => item.restaurant.name,
        );
    const named = (name: string) => places.find(place => place.restaurant.name === name)!;
    return {...district, diner, ranked, named, order: await ranked()};
}

test('an opened restaurant leaves the strip and moves nothing, here and on a second device', async () => {
    const diner = await signIn(server, 'bea@example.com');
    diner.user = await diner.ok('PATCH', '/me', {displayName: 'Bea', roles: ['diner']});
    const {visit, order, named} = await districtOf(12, diner);
    await visit(diner);
    await expectSuggested(order.slice(0, 10));
    expect(network.requests).not.toContain('POST /views');

    await openAndComeBack(order[1]);
    expect(suggested()).toEqual(without(order, order[1]).slice(0, 10));

    await waitFor(async () => expect((await diner.ok('GET', '/me/discovery-history/today')).items).toHaveLength(1));
    await visit(await signIn(server, 'bea@example.com'));
    await expectSuggested(without(order, order[1]).slice(0, 10));

    await diner.ok('POST', '/views', {restaurantId: named(order[3]).restaurant.id});
    await leaveAndReturn();
    await expectSuggested(without(order, order[1], order[3]));
});

test('an opening made offline leaves at once, survives a restart, and is sent past a restaurant that is gone', async () => {
    const {manager, visit, order, named, ranked} = await districtOf(3);
    await visit();
    await expectSuggested(order);
    await network.goOffline();
    await openAndComeBack(order[0]);
    await openAndComeBack(order[1]);
    expect(suggested()).toEqual([order[2]]);

    await manager.ok('PATCH', `/restaurants/${named(order[0]).restaurant.id}`, {closed: true});
    await startApp(server);
    await see('Suggestions will load once you are back online.');
    expect(await ranked()).toContain(order[1]);
    await network.goOnline();
    await expectSuggested([order[2]]);
    await waitFor(async () => expect(await ranked()).toEqual([order[2]]));
});

test("an opening that is waiting is never sent as another account's", async () => {
    const {visit, order, ranked} = await districtOf(1);
    await visit();
    await expectSuggested(order);
    await network.goOffline();
    await openAndComeBack(order[0]);

    const colleague = await newDiner(server);
    network.requests.length = 0;
    await visit(colleague);
    await network.goOnline();
    await expectSuggested(order);
    expect(network.requests).not.toContain('POST /views');

    await visit();
    await waitFor(async () => expect(await ranked()).toEqual([]));
});

test('the list, a link and an invitation count as openings, and a favourite leaves too', async () => {
    const {manager, visit, order, named} = await districtOf(5);
    const [listed, linked, invited, starred, left] = order;
    await visit();
    await expectSuggested(order);

    await tap(`Favourite: ${starred}`);
    await expectSuggested(without(order, starred));

    const card = visible()
        .getAllByTestId('menu-card')
        .find(each => within(each).queryByText(listed))!;
    await act(async () => fireEvent.press(within(card).getByText(listed)));
    await see('Request booking');
    await goBack();

    await linking.receive(`${server.url}/r/${named(linked).restaurant.id}`);
    await see('Request booking');
    await goBack();

    const lunch = {restaurantId: named(invited).restaurant.id, date: TODAY, time: '12:30'};
    await linking.receive((await manager.ok('POST', '/invitations', lunch)).url);
    await see(/Alain/);
    await see(/Bœuf bourguignon/);
    await goBack();
    await expectSuggested([left]);
});

test('the order holds until a pull to refresh, a long absence or a new day', async () => {
    const {diner, open, visit, order, ranked} = await districtOf(6);
    await visit();
    await expectSuggested(order);
    await open('Newcomer', 50);
    await diner.ok('POST', '/views', {restaurantId: (await open('Seen', 60)).restaurant.id});
    await leaveAndReturn();
    await openTab('profile');
    await openTab('nearby');
    await see('2 new menus');
    await expectSuggested([...order, 'Newcomer']);

    await pullToRefresh();
    await expectSuggested(await ranked());

    await open('Latecomer', 70);
    const now = Date.now;
    await appState.toBackground();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 15 * MINUTE_MS);
    await server.setTime('2027-03-09T09:15:00Z');
    await appState.toForeground();
    await expectSuggested(await ranked());

    await network.goOffline();
    clock.mockImplementation(() => now() + 24 * 60 * MINUTE_MS);
    await leaveAndReturn();
    await expectSuggested([]);
});

test('Undo puts a card back in its place, even before the dismissal has arrived or after a refresh', async () => {
    const {visit, order, ranked} = await districtOf(4);
    await visit();
    await expectSuggested(order);
    const dismissal = gate();
    network.intercept = request => request.startsWith('PUT /dismissals') && dismissal.wait;
    await tap(`Not interested: ${order[1]}`);
    expect(suggested()).toEqual(without(order, order[1]));
    await tap('Undo');
    expect(suggested()).toEqual(order);
    dismissal.open();

    await tap(`Not interested: ${order[2]}`);
    await waitFor(async () => expect(await ranked()).toEqual(without(order, order[2])));
    await expectSuggested(without(order, order[2]));
    await pullToRefresh();
    await tap('Undo');
    await expectSuggested(order);
    await waitFor(async () => expect(await ranked()).toEqual(order));
});

test('a dismissal that cannot be saved says so, and the card stays', async () => {
    const {visit, order} = await districtOf(2);
    await visit();
    await expectSuggested(order);
    network.intercept = request => request.startsWith('PUT /dismissals') && unreachable();
    await tap(`Not interested: ${order[0]}`);
    await see('The server is not answering.');
    await expectSuggested(order);

    await network.goOffline();
    await tap(`Not interested: ${order[0]}`);
    await see("You're offline");
    expect(suggested()).toEqual(order);
});

test('a card gives its reason, and the dish that the filters asked for', async () => {
    const {centre, diner, manager, open, visit} = await newDistrict(server);
    await server.setTime('2027-02-01T09:00:00Z');
    const restaurant = (name, cuisine) =>
        manager.createRestaurant({name, cuisines: [cuisine], ...northOf(centre, 500)});
    const [usual, sakura, silent] = [
        await restaurant('Usual', 'japanese'),
        await restaurant('Sakura', 'japanese'),
        await restaurant('Silent', 'greek'),
    ];
    await server.setTime(START);
    await diner.ok('PUT', `/favourites/${usual.id}`);
    const main = (name, tag) => ({type: 'main', name, dishTags: [tag]});
    await manager.publish(sakura, {courses: [main('Tonkatsu', 'meat'), main('Yasai curry', 'vegetarian')], price: 13});
    await open('Fresh', 200);
    const retired = await newManager(server);
    await retired.createRestaurant({name: 'Unclaimed', ...northOf(centre, 600)});
    await retired.ok('DELETE', '/me');
    await visit();

    const expectCard = (name, ...texts) =>
        waitFor(() => texts.forEach(text => expect(suggestion(name).getByText(text)).toBeTruthy()));
    await expectCard('Sakura', 'Because you like Japanese', /^7 min walk/, /^Tonkatsu/, '€13.00');
    await expectCard('Fresh', 'New this week');
    await expectCard('Silent', 'Something different', /^Menu not posted yet · €.* · Lunch from 12:00/);
    await expectCard('Unclaimed', /^12 rue Terme, 69001 Lyon/);
    expect(suggestion('Unclaimed').queryByText(/not posted/)).toBeNull();
    expect(suggested().slice(2).sort()).toEqual(['Silent', 'Unclaimed']);

    await manager.publish(silent, {courses: [main('Moussaka', 'meat')]});
    await leaveAndReturn();
    await expectCard('Silent', /^Moussaka/);

    await act(async () => fireEvent.press(visible().getByText('Vegetarian')));
    await expectCard('Sakura', /^Yasai curry/);
    await expectSuggested(['Sakura']);
    const {setCriteria} = appModule('queries/search');
    await act(async () => setCriteria({radiusKm: 2, filters: {dishTags: ['vegetarian']}}));
    await expectCard('Fresh', /^Starter · Velouté/);
    expect(suggested()).toHaveLength(2);
    await act(async () => setCriteria({radiusKm: 2, filters: {diets: ['noPork']}}));
    await expectSuggested(['Sakura']);
    await expectCard('Sakura', /^Yasai curry/);
});

test('an empty strip says why, offers a way out, and fills when a restaurant joins', async () => {
    const {open, visit} = await newDistrict(server);
    await visit();
    await see('No place to discover within 2 km');
    await open('Near', 300, {}, {price: 20});
    await leaveAndReturn();
    await expectSuggested(['Near']);

    await tap('Up to €15');
    await see('No new place matches your filters');
    await tap('Clear filters');
    await expectSuggested(['Near']);

    await open('Far', 4000);
    await openAndComeBack('Near');
    await see("You've seen every place within 2 km");
    await tap('Widen to 5 km');
    await expectSuggested(['Far']);
});

test('the list shows while the strip is slow or has failed, and the strip can be tried again', async () => {
    const {visit, order} = await districtOf(1);
    const slow = gate();
    network.intercept = request => request === 'GET /discover' && slow.wait.then(unreachable);
    await visit();
    await expectListed('Table 1');
    expect(strip().getByLabelText('Looking for new places')).toBeTruthy();
    slow.open();
    await see('Suggestions could not be loaded.');

    network.intercept = () => undefined;
    await tap('Try again');
    await expectSuggested(order);
});

test('See all pages through every suggestion once, under a progress that follows openings', async () => {
    const {visit, order} = await districtOf(25);
    await visit();
    await tap('See all');
    await see("You've discovered 0 of 25 places within 2 km");
    const list = () => visible().UNSAFE_getByProps({testID: 'suggestions'});
    const all = () => list().props.items.map(item => item.restaurant.name);
    await act(async () => fireEvent(visible().getByTestId('suggestions'), 'endReached'));
    await waitFor(() => expect(all()).toEqual(order));

    await openAndComeBack(order[0]);
    await see("You've discovered 1 of 25 places within 2 km");
    expect(visible().getByRole('progressbar', {name: 'Places discovered'})).toHaveAccessibilityValue({now: 1, max: 25});
    expect(all()).toEqual(order.slice(1));

    await act(async () => appModule('services/language').useLanguageChoice.setState({choice: 'fr'}));
    await see(/^Vous avez découvert 1 adresse sur 25 à 2\skm à la ronde$/);
});

test('Profile clears the history after asking, openings that were still waiting included', async () => {
    const {visit, order, ranked} = await districtOf(3);
    await visit();
    await expectSuggested(order);
    await openAndComeBack(order[0]);
    await tap(`Not interested: ${order[1]}`);
    await waitFor(async () => expect(await ranked()).toEqual([order[2]]));
    network.intercept = request => request === 'POST /views' && unreachable();
    await openAndComeBack(order[2]);

    await openTab('profile');
    await tap('Clear "New for you" history');
    await tap('Cancel');
    expect(await ranked()).toEqual([order[2]]);
    await tap('Clear "New for you" history');
    await tap('Clear history');
    await see('History cleared');
    await openTab('nearby');
    await expectSuggested(order);

    network.intercept = () => undefined;
    await startApp(server);
    await expectSuggested(order);
    expect(await ranked()).toEqual(order);
});

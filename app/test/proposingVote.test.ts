import {fireEvent, waitFor} from '@testing-library/react-native';
import {planLunch} from '../../server/test/support/lunches';
import {sharedHours} from '../src/components/bookings/sharedHours';
import {
    goBack,
    network,
    newDiner,
    newManager,
    northOf,
    openTab,
    see,
    seeNo,
    serverForFile,
    share,
    START,
    startApp,
    tap,
    TODAY,
    TOMORROW,
    type,
} from './support';
import {rememberCentre} from './support/centre';

const server = serverForFile();
const NANTES = {lat: 47.2, lon: -1.55};
const places = {};
afterEach(() => server.setTime(START));

beforeAll(async () => {
    const manager = await newManager(server);
    const vegetarian = {courses: [{type: 'main', name: 'Dahl', dishTags: ['vegetarian']}], price: 12};
    const nearestFirst: [string, object, object?][] = [
        ['Alma', {cuisines: ['french']}],
        ['Basile', {cuisines: ['french']}, vegetarian],
        ['Colette', {cuisines: ['french'], lunchDays: [2]}, vegetarian],
        ['Dino', {cuisines: ['italian']}, vegetarian],
        ['Eiko', {cuisines: ['japanese']}],
        ['Farid', {cuisines: ['lebanese']}, vegetarian],
    ];
    for (const [index, [name, fields, menu]] of nearestFirst.entries()) {
        places[name] = (
            await manager.openWithMenu({name, ...northOf(NANTES, 100 * index), ...fields}, menu)
        ).restaurant;
    }
    await manager.publish(places['Alma'], {date: TOMORROW, courses: [{type: 'main', name: 'Aïoli'}], price: 16});
});

async function startOnNearby(member?) {
    const host = member ?? (await newDiner(server));
    await rememberCentre(host, NANTES);
    await startApp(server, {as: host});
    return host;
}

async function gather(...names: string[]) {
    for (const name of names) {
        await tap(`Add to the vote: ${name}`);
    }
}

async function votesOf(host) {
    const {items} = await host.ok('GET', '/me/invitations');
    return items.map(({date, options}) => [date, ...options.map(({restaurant}) => restaurant.name)]);
}

test('three menus are proposed in five taps, and the vote then heads Nearby', async () => {
    await startOnNearby();
    await gather('Alma', 'Basile', 'Colette');
    await tap('Start a vote');
    await tap('Send the vote');
    await waitFor(() => expect(share.sent).toHaveLength(1));
    expect(share.sent[0].message!.split('\n')).toEqual([
        'Where shall we eat on Tuesday 9 March at 12:30?',
        '• Alma – Bœuf bourguignon · €14.50',
        '• Basile – Dahl · €12.00',
        '• Colette – Dahl · €12.00',
        'Vote here, no app needed:',
        expect.stringMatching(`^${server.url}/i/[0-9a-f]{32}$`),
    ]);
    await see('Your invitation');
    await goBack();
    await see('12:30 · Where shall we eat?');
    await seeNo('Start a vote');
});

test('one tap suggests three cuisines under the filters, and a lost answer makes no second vote', async () => {
    const host = await startOnNearby();
    await tap('Undecided? Put three to a vote');
    await see('Send the vote');
    await goBack();
    await see('Alma, Dino, Eiko');
    // By its text: a card with a leaf has that name too.
    fireEvent.press(await see('Vegetarian'));
    await tap('Undecided? Put three to a vote');
    network.loseAnswerTo = 'POST /invitations';
    await tap('Send the vote');
    await tap('Try again');
    await see('Your invitation');
    expect(await votesOf(host)).toEqual([[TODAY, 'Basile', 'Dino', 'Farid']]);
});

test('another day shows its menus and leaves out a closed place, and one place is not a vote', async () => {
    const host = await startOnNearby();
    await tap('Invite to lunch: Alma');
    await type('Note (optional)', 'For Zoé');
    await tap('Add places, and let them vote');
    await tap('Send the vote');
    await see(/^Choose at least 2 places/);
    for (const name of [/Colette/, /Eiko/]) {
        await tap('Add a place');
        await tap(name);
    }
    await tap(/^Remove from the vote: .*Eiko/);
    await tap('Undo');
    await tap('Tomorrow');
    await see('Aïoli · €16.00');
    await see('Closed that day');
    await tap('Send the vote');
    await see('For Zoé');
    expect(await votesOf(host)).toEqual([[TOMORROW, 'Alma', 'Eiko']]);
});

test('favourites are gathered up to five, and are kept through a restart but not overnight', async () => {
    const host = await newDiner(server);
    for (const {id} of Object.values<any>(places)) {
        await host.ok('PUT', `/favourites/${id}`);
    }
    await startOnNearby(host);
    await openTab('myMenus');
    await tap(/^Favourite restaurants$|^Favourites$/);
    await gather(...Object.keys(places));
    await see('A vote has 5 places at most.');
    await tap('Clear the places to vote on');
    await tap('Undo');

    await startApp(server);
    await see('Alma, Basile, Colette, Dino, Eiko');
    await server.setTime('2027-03-10T09:00:00Z');
    await startApp(server);
    await see('Aïoli');
    await seeNo('Start a vote');
});

test('Menu match and "New for you" add to the same shortlist', async () => {
    await startOnNearby();
    await tap(/^See all/);
    await tap('Add to the vote: Alma');
    await see('1 place: add another');
    await tap('Add to the vote: Alma');
    await openTab('match');
    await tap(/^Add to the vote/);
    await see('1 place: add another');
    await openTab('nearby');
    await see('1 place: add another');
});

test("today's lunch heads Nearby with its table, for those who are in", async () => {
    const [today, tomorrow] = [await planLunch(server), await planLunch(server, {date: TOMORROW, time: '13:00'})];
    const guest = await newDiner(server);
    for (const {path} of [today, tomorrow]) {
        await guest.ok('PUT', `${path}/reply`, {answer: 'in'});
    }
    await today.book('accepted');
    await startOnNearby(guest);
    await see(`12:30 · ${today.restaurant.name}`);
    await seeNo(/^13:00 ·/);
    await tap(/2 people are in · Table for 2 confirmed/);
    await tap("Can't make it");
    await see('Not coming');
    await goBack();
    await see('Alma');
    await seeNo(/^12:30 ·/);
});

test.each([
    ['overlap', ['11:30', '14:00'], ['12:15', '15:00'], ['12:15', '14:00']],
    ['never meet', ['13:00', '14:00'], ['11:00', '12:00'], ['11:00', '14:00']],
])('the times on offer where lunch hours %s', (_how, ...hours) => {
    const [one, other, expected] = hours.map(([lunchOpen, lunchClose]) => ({lunchOpen, lunchClose}));
    expect(sharedHours([one, other])).toEqual(expected);
});

import {waitFor, within} from '@testing-library/react-native';
import {suggestedSlot} from '../src/components/bookings/suggestedSlot';
import {
    goBack,
    linking,
    network,
    newDiner,
    newManager,
    notifications,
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
    visible,
} from './support';
import {startOnDetail} from './support/detail';

const server = serverForFile();

afterEach(() => server.setTime(START));

async function scene() {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant} = await manager.openWithMenu();
    const book = (date: string, time = '12:30') =>
        diner.ok('POST', '/bookings', {restaurantId: restaurant.id, date, time, partySize: 2});
    const booked = async () => (await diner.ok('GET', '/me/bookings')).items;
    return {manager, diner, restaurant, book, booked};
}

async function openMyBookings() {
    await openTab('myMenus');
    await tap('My bookings');
}

const choices = (group: string, state = {}) =>
    within(visible().getByLabelText(group))
        .getAllByRole('radio', state)
        .map(chip => within(chip).getByText(/./).props.children);

test.each([
    ['in the morning', '2027-03-09T09:00:00Z', '12:00', '14:00', TODAY, '12:30'],
    ['during lunch, with time to get there', '2027-03-09T11:40:00Z', '12:00', '14:00', TODAY, '13:00'],
    ['just before the last slot', '2027-03-09T12:40:00Z', '12:00', '14:00', TOMORROW, '12:30'],
    ['just before midnight', '2027-03-09T22:55:00Z', '12:00', '14:00', TOMORROW, '12:30'],
    ['where lunch is early', '2027-03-09T09:00:00Z', '11:00', '12:15', TODAY, '11:00'],
])('the suggested slot %s', (_when, now, lunchOpen, lunchClose, date, time) => {
    expect(suggestedSlot({lunchOpen, lunchClose}, new Date(now))).toEqual({date, time});
});

test('acceptance check 9: a request is pending, then accepted, and the diner gets a push', async () => {
    const {manager, diner, restaurant} = await scene();
    await startOnDetail(server, diner, restaurant);
    await tap('Request booking');
    await tap('Tomorrow');
    await tap('12:30');
    await tap('2');
    await tap('Send request');
    await see('Tomorrow at 12:30 · 2 people');
    await see('Pending');

    await startApp(server, {as: manager});
    await openTab('profile');
    await tap(/^My restaurants/);
    await tap(/^Booking requests/);
    await tap('Accept: Bea, Tomorrow at 12:30');
    await see('Accepted');

    notifications.shown = [];
    await startApp(server, {as: diner});
    await waitFor(() =>
        expect(notifications.shown).toMatchObject([
            {title: restaurant.name, body: 'Booking accepted: a table for 2 on Wednesday 10 March at 12:30.'},
        ]),
    );
    await notifications.tap(notifications.shown[0]);
    await see('Tomorrow at 12:30 · 2 people');
    await see('Accepted');
});

test('acceptance check 10: a second request for the same day is refused, and what was typed stays', async () => {
    const {diner, restaurant, book, booked} = await scene();
    await book(TOMORROW);
    await startOnDetail(server, diner, restaurant);

    await tap('Request booking');
    await type('Note (optional)', 'Une chaise haute');
    // The note is kept through Back, too.
    await goBack();
    await tap('Request booking');
    await tap('Tomorrow');
    await tap('13:00');
    await tap('Send request');
    await see('You already have a pending request');
    expect(await booked()).toHaveLength(1);

    await tap('Thu 11 Mar');
    await tap('12');
    await tap('Send request');
    await see('Thu 11 Mar at 13:00 · 12 people');
    expect((await booked())[1]).toMatchObject({date: '2027-03-11', time: '13:00', note: 'Une chaise haute'});
    await goBack();
    await see("Today's menu");
});

test('the form offers 15 days, the slots still to come and 1 to 12 people, and names a note that is too long', async () => {
    const {diner, restaurant, booked} = await scene();
    await server.setTime('2027-03-09T11:50:00Z');
    await startOnDetail(server, diner, restaurant);
    await tap('Request booking');
    await see('Number of people');

    const days = choices('Day');
    expect([days.length, days[0], days.at(-1)]).toEqual([15, 'Today', 'Tue 23 Mar']);
    expect(choices('Time')).toEqual(['13:00', '13:15', '13:30', '13:45']);
    expect(choices('Time', {checked: true})).toEqual(['13:15']);
    expect(choices('Number of people').join(' ')).toBe('1 2 3 4 5 6 7 8 9 10 11 12');

    await tap('Tomorrow');
    await tap('12:00');
    await tap('Today');
    expect(choices('Time', {checked: true})).toEqual(['13:00']);

    await type('Note (optional)', 'a'.repeat(201));
    await tap('Send request');
    await see(/200/);
    expect(await booked()).toEqual([]);
});

test('My bookings is fresh whenever it is shown, and Cancel asks first and needs a connection', async () => {
    const {manager, diner, book, booked} = await scene();
    await startApp(server, {as: diner});
    await openMyBookings();
    await see('No bookings yet');

    await openTab('profile');
    const {id} = await book(TOMORROW);
    await manager.ok('PATCH', `/bookings/${id}`, {status: 'accepted'});
    await openTab('myMenus');
    await see('Accepted');

    await network.goOffline();
    await tap(/^Cancel:/);
    await see("You're offline");
    await network.goOnline();

    await tap(/^Cancel:/);
    await tap('Keep it');
    expect((await booked())[0].status).toBe('accepted');
    await tap(/^Cancel:/);
    await tap('Cancel booking');
    await see('Cancelled');
    await seeNo('Cancel');
});

test('a request unanswered at its slot is not confirmed, and one at a closed restaurant can be cancelled', async () => {
    const {manager, diner, restaurant, book} = await scene();
    await book(TODAY);
    await book(TOMORROW);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true});
    await server.setTime('2027-03-09T11:31:00Z');
    await startApp(server, {as: diner});
    await openMyBookings();

    await see('Not confirmed');
    await see('Restaurant unavailable');
    await seeNo('Pending');
    expect(visible().getAllByText('Cancel')).toHaveLength(1);
    await tap(`Cancel: ${restaurant.name}, Tomorrow at 12:30`);
    await tap('Cancel booking');
    await see('Cancelled');
});

async function openRequests(manager) {
    await startApp(server, {as: manager});
    await openTab('profile');
    await tap(/^My restaurants/);
    await tap(/^Booking requests/);
}

test('a second request on the day of a table can change it, and the manager sees what changes', async () => {
    const {manager, diner, restaurant, book, booked} = await scene();
    await manager.ok('PATCH', `/bookings/${(await book(TODAY)).id}`, {status: 'accepted'});
    await startOnDetail(server, diner, restaurant);
    await tap('Request booking');
    await tap('4');
    await tap('Send request');
    await see('You already have a table that day');
    await seeNo('Request another table');
    await tap('Change that table');
    await see('Change: 2 → 4 people');

    await openRequests(manager);
    await see('Change: 2 → 4 people');
    await tap(/^Decline:/);
    await see(/The table for 2 stands/);
    await tap('Decline');
    await see('Declined');
    expect((await booked()).map(each => `${each.status} ${each.partySize}`).sort()).toEqual([
        'accepted 2',
        'declined 4',
    ]);
});

test('once its time has come, a table offers Call in place of Cancel', async () => {
    const {manager, diner, restaurant, book} = await scene();
    await manager.ok('PATCH', `/bookings/${(await book(TODAY)).id}`, {status: 'accepted'});
    await server.setTime('2027-03-09T11:35:00Z');
    await startApp(server, {as: diner});
    await openMyBookings();
    await see(/cannot be cancelled here/);
    await tap('Call');
    expect(linking.opened).toEqual([`tel:${restaurant.phone}`]);
});

test("a manager blocks and unblocks a diner, and a deleted account's row reads Cancelled", async () => {
    const {manager, diner, book} = await scene();
    await book(TOMORROW);
    await openRequests(manager);
    await tap(/^Decline:/);
    await tap('Decline and block');
    await tap('Block');
    await see('Declined');
    await expect(book(TODAY)).rejects.toThrow('dinerBlocked');

    await tap('1 blocked diner');
    await tap('Unblock Bea');
    await seeNo('1 blocked diner');
    await tap('Undo');
    await tap('Unblock Bea');
    await see('Bea can request tables again');
    await book(TODAY);
    await diner.ok('DELETE', '/me');
    await openRequests(manager);
    await see('Cancelled');
    expect(visible().getAllByText('Deleted account')).toHaveLength(2);
});

test('closed weekdays and a holiday are not offered, unless a menu opens the day', async () => {
    const {manager, diner, restaurant} = await scene();
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {lunchDays: [2, 5], closedUntil: '2027-03-12'});
    await manager.publish(restaurant, {date: '2027-03-14'});
    await startOnDetail(server, diner, restaurant);
    await tap('Request booking');

    await see('Sun 14 Mar');
    expect(choices('Day')).toEqual(['Today', 'Sun 14 Mar', 'Tue 16 Mar', 'Fri 19 Mar', 'Tue 23 Mar']);
});

import {waitFor} from '@testing-library/react-native';
import {planLunch} from '../../server/test/support/lunches';
import {
    goBack,
    linking,
    locale,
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
    storage,
    tap,
    TODAY,
    TOMORROW,
    type,
    visible,
} from './support';
import {rememberCentre} from './support/centre';

const server = serverForFile();
afterEach(() => server.setTime(START));

function openAs(member, url: string) {
    linking.initialUrl = url;
    return startApp(server, {as: member});
}

async function lastShared() {
    await waitFor(() => expect(share.sent).not.toHaveLength(0));
    return share.sent.pop()!;
}

const bookingsOf = async member =>
    (await member.ok('GET', '/me/bookings')).items.map(b => `${b.status} ${b.time} ${b.partySize}`).sort();

describe('sending', () => {
    const place = {lat: 47.2, lon: -1.55};
    let restaurant;

    beforeAll(async () => {
        ({restaurant} = await (await newManager(server)).openWithMenu({name: 'Chez Odile', ...place}));
    });

    async function startOnNearby(options = {}) {
        const diner = await newDiner(server);
        await rememberCentre(diner, place);
        await startApp(server, {as: diner, ...options});
        await waitFor(() => expect(visible().queryAllByTestId('menu-card').length).toBe(1));
    }

    test.each(['ios', 'android'])(
        'on %s a card shares its dated dish, price and one link, offline too',
        async platform => {
            await startOnNearby({platform});
            await network.goOffline();
            await tap('Share: Chez Odile');
            // No `url`: Android would drop it, and iOS's Copy takes the message alone.
            expect(await lastShared()).toEqual({
                title: 'Chez Odile',
                message: `Chez Odile, menu for Tuesday 9 March\nBœuf bourguignon · €14.50\n${server.url}/r/${restaurant.id}`,
            });
        },
    );

    test('Detail shares in French, and the address where no menu is published', async () => {
        const manager = await newManager(server);
        const bare = await manager.createRestaurant();
        await manager.publish(bare, {status: 'draft'});
        locale.language = 'fr';
        await openAs(manager, `dailymenu://r/${restaurant.id}`);
        await tap(/^Partager/);
        expect((await lastShared()).message).toMatch(
            /^Chez Odile, menu du mardi 9 mars\nBœuf bourguignon · 14,50\s€\n/,
        );

        await linking.receive(`dailymenu://r/${bare.id}`);
        await see('Brouillon');
        await tap(/^Partager/);
        expect((await lastShared()).message).toBe(`${bare.name}\n${bare.address}\n${server.url}/r/${bare.id}`);
    });

    test('inviting from a card takes two taps, and lands on the invitation', async () => {
        await startOnNearby();
        await tap('Invite to lunch: Chez Odile');
        await type('Note (optional)', 'Meet in the lobby');
        await tap('Send invitation');
        expect((await lastShared()).message!.split('\n')).toEqual([
            'Lunch at Chez Odile on Tuesday 9 March at 12:30?',
            'Meet in the lobby',
            'Bœuf bourguignon · €14.50',
            'Answer here, no app needed:',
            expect.stringMatching(`^${server.url}/i/[0-9a-f]{32}$`),
        ]);
        await see('Your invitation');
        await goBack();
        await see('Lyon 1er');
    });

    test("after lunch the preset is tomorrow's, and the note is kept through Back and a failed send", async () => {
        await server.setTime('2027-03-09T13:30:00Z');
        await startOnNearby();
        await tap('Invite to lunch: Chez Odile');
        await type('Note (optional)', 'Last day of Zoé');
        await goBack();
        await tap('Invite to lunch: Chez Odile');
        await network.goOffline();
        await tap('Send invitation');
        await see("You're offline");
        await network.goOnline();
        await tap('Send invitation');
        await see('Tomorrow at 12:30');
        await see(/not posted yet/);
        expect((await lastShared()).message).toMatch(/Wednesday 10 March at 12:30\?\nLast day of Zoé\nAnswer/);
        await goBack();
        await tap('Invite to lunch: Chez Odile');
        expect((await waitFor(() => visible().getByLabelText('Note (optional)'))).props.value).toBe('');
    });
});

test("from a later day's Detail, both forms start on that day, and the invitation's shows each day's menu", async () => {
    const manager = await newManager(server);
    const {restaurant} = await manager.openWithMenu();
    await manager.publish(restaurant, {date: TOMORROW, courses: [{type: 'main', name: 'Aïoli'}], price: 16});
    await openAs(await newDiner(server), `dailymenu://r/${restaurant.id}?date=${TOMORROW}`);
    await see('Aïoli');
    await tap('Request booking');
    await waitFor(() => visible().getByRole('radio', {name: 'Tomorrow', checked: true}));
    await goBack();
    await tap('Invite to lunch');
    await see('Aïoli · €16.00');
    await tap('Today');
    await see('Bœuf bourguignon · €14.50');
});

test('a guest sees names after answering, can change the answer, and finds the lunch in My menus', async () => {
    const {url, token, answers} = await planLunch(server);
    await answers('in', 'Inès');
    await answers('out', 'Omar');
    await openAs(await newDiner(server, 'Carl Dupont'), url);
    for (const text of ['Bea invites you to lunch', 'Today at 12:30', 'Meet in the lobby', '2 people are in']) {
        await see(text);
    }
    await see('Bœuf bourguignon · €14.50');
    await seeNo(/Inès/);

    await tap("I'm in");
    await see('3 people are in');
    await see(/^Bea, (Inès, Carl \(you\)|Carl \(you\), Inès)$/);
    await seeNo(/Omar|Cancel lunch|Book for/);
    await tap('Add to calendar');
    expect(linking.opened).toEqual([`${server.url}/calendar/${token}/lunch.ics`]);

    await openTab('myMenus');
    await tap(/Invited by Bea · 3 people are in/);
    await tap("Can't make it");
    await see('2 people are in');
    await goBack();
    await see(/Invited by Bea · 2 people are in/);

    linking.initialUrl = null;
    await startApp(server);
    await openTab('myMenus');
    await tap(/Not coming/);
    await tap("I'm in");
    await see('3 people are in');
});

test.each([
    ["Yes, it's me", 2],
    ['No, someone else', 3],
])('a name that answered on the page asks "Is this you?": %s', async (choice, headcount) => {
    const {host, url, path, answers} = await planLunch(server);
    await answers('in', 'zoe');
    await openAs(await newDiner(server, 'Zoé Martin'), url);
    await tap("I'm in");
    await see('Is this you?');
    await tap(choice);
    await see(`${headcount} people are in`);
    expect(await host.ok('GET', path)).toMatchObject({headcount});
});

test('of two namesakes on the page, the user claims their own, and the other stays', async () => {
    const {host, url, path, answers} = await planLunch(server);
    await answers('out', 'Zoé');
    await answers('in', 'Zoé M.');
    await openAs(await newDiner(server, 'Zoé Martin'), url);
    await tap("I'm in");
    await see('3 people are in');
    await tap('I answered as Zoé M.');
    await see('2 people are in');
    const {replies} = await host.ok('GET', path);
    expect(replies.map(({name, answer}) => `${name}: ${answer}`).sort()).toEqual(['Zoé Martin: in', 'Zoé: out']);
});

test('the host tells two accounts with one first name apart', async () => {
    const {host, url, path} = await planLunch(server);
    for (const name of ['Marc Petit', 'Marc Durand', 'M. Dupont']) {
        await (await newDiner(server, name)).ok('PUT', `${path}/reply`, {answer: 'in'});
    }
    await openAs(host, url);
    await see('M. Dupont');
    await tap('Remove Marc Durand');
    await see("Remove Marc Durand's answer?");
});

test.each(['ios', 'android'] as const)('on %s "Tell them" outlasts a closed sheet and a restart', async platform => {
    const {host, url, path} = await planLunch(server);
    linking.initialUrl = url;
    await startApp(server, {as: host, platform});
    await tap('Change time or note');
    await type('Note (optional)', 'Upstairs');
    await tap('Save');
    share.dismisses = true;
    await tap('Tell them');
    if (platform === 'android') {
        await tap('Not yet');
    }

    linking.initialUrl = null;
    await startApp(server, {platform});
    await openTab('myMenus');
    await tap(/Your invitation/);
    await see('Tell them');
    expect((await host.ok('GET', path)).untold).toEqual(['note']);
    share.dismisses = false;
    await tap('Share again');
    expect((await lastShared()).message).toMatch(/^New note .*\nUpstairs\n/);
    if (platform === 'android') {
        await tap('Yes, it is sent');
    }
    await seeNo('Tell them');
});

test('the host sees answers come in, books the headcount, and mends the table when it no longer fits', async () => {
    const {host, manager, url, answers} = await planLunch(server);
    await openAs(host, url);
    await see('1 person is in');
    await answers('in', 'Inès', 'Troll');
    await answers('out', 'Omar');
    await see("1 can't make it");
    await tap('Book for 3');
    await see('Pending');
    await seeNo('Book for 3');

    const [request] = (await manager.ok('GET', '/me/booking-requests')).items;
    await manager.ok('PATCH', `/bookings/${request.id}`, {status: 'accepted'});
    await see('Accepted');

    await tap('Remove Troll');
    await tap('Remove');
    await see('The table is for 3, and 2 people are in.');
    await tap('Book for 2');
    await see('Change: 3 → 2 people');
    await seeNo(/The table is for/);
    expect(await bookingsOf(host)).toEqual(['accepted 12:30 3', 'pending 12:30 2']);

    const [change] = (await manager.ok('GET', '/me/booking-requests')).items;
    await manager.ok('PATCH', `/bookings/${change.id}`, {status: 'declined'});
    await see('The restaurant declined the change. The table stands as it was.');
    await see('Accepted');
});

test('past twelve the host is told to call, and a declined request is said', async () => {
    const {host, url, answers, book, restaurant} = await planLunch(server);
    await book('declined');
    await answers('in', ...'ABCDEFGHIJKL');
    await openAs(host, url);
    await see('The restaurant declined the booking request.');
    await see('There are 13 of you, and a request takes 12 people at most. Call to book.');
    await seeNo(/Book for/);
    await tap('Call to book');
    expect(linking.opened).toEqual([`tel:${restaurant.phone}`]);
});

test('a request of their own for that day leads the host to My bookings', async () => {
    const {host, url, restaurant} = await planLunch(server);
    await host.ok('POST', '/bookings', {restaurantId: restaurant.id, date: TODAY, time: '13:00', partySize: 2});
    await openAs(host, url);
    await tap('Book for 1');
    await see('You already have a pending request');
    await tap('My bookings');
    await see(/Today at 13:00/);
});

test('a table at another time of that day is changed or kept, as the host says', async () => {
    const {host, manager, url, restaurant} = await planLunch(server);
    const table = {restaurantId: restaurant.id, date: TODAY, time: '13:00', partySize: 2};
    await manager.ok('PATCH', `/bookings/${(await host.ok('POST', '/bookings', table)).id}`, {status: 'accepted'});
    await openAs(host, url);
    await tap('Book for 1');
    await tap('Change that table');
    await see('Change: 2 → 1 person, 13:00 → 12:30');
});

test('past its time, a table cannot be cancelled but the restaurant can be called, and a request is not confirmed', async () => {
    const [accepted, unanswered] = [await planLunch(server), await planLunch(server)];
    await accepted.book('accepted');
    await unanswered.book();
    await server.setTime('2027-03-09T11:35:00Z');
    await openAs(accepted.host, accepted.url);
    await tap('Cancel lunch');
    await see(/cannot be cancelled here/);
    await seeNo('Cancel lunch and booking');
    await tap('Call the restaurant');
    await waitFor(() => expect(linking.opened).toEqual([`tel:${accepted.restaurant.phone}`]));

    await linking.receive(unanswered.url);
    await see(/^Not confirmed/);
});

test('renewing the link shares the new one, and can remove the answers', async () => {
    const {host, url, path, answers} = await planLunch(server);
    await answers('in', 'Troll', 'Troll 2');
    await openAs(host, url);
    await tap('Renew the link');
    await tap('Renew, remove all answers');
    await see('1 person is in');

    const [renewed] = (await host.ok('GET', '/me/invitations')).items;
    expect((await lastShared()).message).toContain(renewed.url);
    expect((await host.get(path)).status).toBe(404);
});

test('a restaurant that takes no request offers Call', async () => {
    const {host, manager, url} = await planLunch(server);
    await manager.ok('DELETE', '/me');
    await openAs(host, url);
    await see('This restaurant takes no booking requests here. Call to book.');
    await seeNo(/Book for/);
});

test('moving the lunch asks about the booking and offers to tell the guests', async () => {
    const {host, url, book} = await planLunch(server);
    await book();
    await openAs(host, url);
    await tap('Change time or note');
    await tap('13:00');
    await tap('Save');
    await tap('Keep it as it is');
    await see('The table is still booked for the old time.');
    await tap('Tell them');
    expect((await lastShared()).message).toMatch(new RegExp(`^New time: .* Tuesday 9 March at 13:00.*${url}$`, 's'));
    await seeNo('Tell them');
    await openTab('myMenus');
    await tap(/The table no longer fits/);
    await tap('Move the table');
    await seeNo(/old time/);

    await tap('Change time or note');
    await tap('13:15');
    await tap('Save');
    await tap('Request the new time');
    await see('Tell them');
    expect(await bookingsOf(host)).toEqual(['cancelled 12:30 1', 'cancelled 13:00 1', 'pending 13:15 1']);
});

test.each([
    ['Cancel lunch and booking', 'cancelled'],
    ['Cancel lunch, keep booking', 'pending'],
])('"%s" leaves the booking %s, and offers to tell the guests', async (choice, status) => {
    const {host, url, token, book} = await planLunch(server);
    await book();
    await openAs(host, url);
    await tap('Cancel lunch');
    await tap(choice);
    await see('This lunch was cancelled');
    await tap('Tell them');
    expect((await lastShared()).message).toBe(
        `Cancelled: lunch at Le Bouchon des Canuts on Tuesday 9 March at 12:30.\n${url}`,
    );
    expect(await bookingsOf(host)).toEqual([`${status} 12:30 1`]);
    await tap('Remove from my calendar');
    expect(linking.opened).toEqual([`${server.url}/calendar/${token}/lunch.ics`]);
});

test('a past, an expired and a hidden invitation each say so, and take no answer', async () => {
    const past = await planLunch(server);
    const hidden = await planLunch(server, {date: TOMORROW});
    const guest = await newDiner(server);
    await openAs(guest, hidden.url);
    await see("I'm in");
    await hidden.manager.ok('PATCH', `/restaurants/${hidden.restaurant.id}`, {closed: true});
    await see('Restaurant unavailable');
    await seeNo(/Canuts|lobby|I'm in/);

    await server.setTime('2027-03-09T14:00:00Z');
    await linking.receive(past.url);
    await see('This lunch is over');
    await seeNo("I'm in");
    await server.setTime('2027-03-17T14:00:00Z');
    await goBack();
    await linking.receive(past.url);
    await see('This invitation has expired');
    await seeNo(/Bea|Canuts/);
});

test("an accepted lunch and its address are there offline after a restart, and answering says You're offline", async () => {
    const {path, token, restaurant} = await planLunch(server);
    const guest = await newDiner(server);
    await guest.ok('PUT', `${path}/reply`, {answer: 'in'});
    await startApp(server, {as: guest});
    await openTab('myMenus');
    await see('Upcoming lunches');
    await waitFor(async () => expect(await storage.dump()).toContain(token));

    await network.goOffline();
    await startApp(server);
    await openTab('myMenus');
    await tap(/Invited by Bea/);
    await see(restaurant.address);
    await tap("Can't make it");
    await see("You're offline");
    expect(visible().getByText("You're in")).toBeTruthy();
});

test('a cancelled lunch leaves Nearby, and stays in My menus, which leads to its calendar file', async () => {
    const {host, path, token} = await planLunch(server);
    const guest = await newDiner(server);
    await guest.ok('PUT', `${path}/reply`, {answer: 'in'});
    await rememberCentre(guest, {lat: 43.3, lon: 5.37});
    await startApp(server, {as: guest});
    await see(/^12:30 · /);
    await host.ok('DELETE', path);
    await openTab('myMenus');
    await tap(/This lunch was cancelled/);
    await tap('Remove from my calendar');
    expect(linking.opened).toEqual([`${server.url}/calendar/${token}/lunch.ics`]);
    await openTab('nearby');
    await seeNo(/^12:30 · /);
});

test('an open form does not write back the time or the company that another device has changed', async () => {
    const {host, url, path} = await planLunch(server);
    await openAs(host, url);
    await tap('Change time or note');
    await type('Note (optional)', 'By the lifts');
    await host.ok('PATCH', path, {time: '13:00'});
    await waitFor(() => expect(visible().queryAllByRole('radio', {name: '13:00', checked: true}).length).toBe(1));
    await host.ok('PATCH', path, {time: '13:15'});
    await tap('Save');

    await tap('Bring someone or leave a note');
    await type('Note (optional)', 'no nuts');
    await host.ok('PUT', `${path}/reply`, {answer: 'in', plus: 2});
    await tap('Save');
    await see('You bring 2 people · no nuts');
    expect(await host.ok('GET', path)).toMatchObject({time: '13:15', note: 'By the lifts'});
});

import {expect, test} from 'vitest';
import {Users} from '../../src/accounts/tables';
import {eraseExpiredInvitations} from '../../src/invitations/expiry';
import {cancelComingInvitations} from '../../src/invitations/hosting';
import {Invitations, Replies} from '../../src/invitations/tables';
import {newDiner, TODAY, TOMORROW} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest, guestsAnswer, invitationNotices, plannedLunch} from './support';

const server = useServer();
const IN = {answer: 'in'};
const OUT = {answer: 'out'};
const namesIn = invitation => invitation.replies.map(({name}) => name);
const bookingsOf = async member => (await member.ok('GET', '/me/bookings')).items;

test('until you answer you see the host and a count; then the first names of those who are in', async () => {
    const {host, invitation, api} = await plannedLunch(server, {note: ' On the terrace '});
    const [marc, zoe, late] = [
        await newDiner(server, 'Marc Petit'),
        await newDiner(server, 'Zoé'),
        await newDiner(server, 'late@example.com'),
    ];
    await marc.ok('PUT', `${api}/reply`, IN);
    await zoe.ok('PUT', `${api}/reply`, OUT);

    expect(invitation).toMatchObject({isHost: true, answer: 'in', headcount: 1, note: 'On the terrace'});
    expect(invitation.url).toMatch(new RegExp(`^${server.url}/i/[0-9a-f]{32}$`));
    expect(await late.ok('GET', api)).toMatchObject({hostName: 'Hélène Roux', answer: null, headcount: 2, replies: []});
    const answered = await late.ok('PUT', `${api}/reply`, IN);
    expect(namesIn(answered)).toEqual(['Marc', 'late']);
    expect(JSON.stringify(answered)).not.toContain('@');
    expect(namesIn(await host.ok('GET', api))).toEqual(['Marc', 'Zoé', 'late']);
});

test('the host hears of each new answer once, and is never counted twice', async () => {
    const {host, api, page} = await plannedLunch(server);
    const marc = await newDiner(server, 'Marc');
    for (const answer of [IN, IN, OUT]) {
        await marc.ok('PUT', `${api}/reply`, answer);
    }
    await new Guest(server).answer(page, {name: 'Inès'});

    expect(await invitationNotices(host)).toEqual([
        'Marc is in for Tuesday 9 March at 12:30. That makes 2.',
        "Marc can't make it on Tuesday 9 March at 12:30.",
        'Inès is in for Tuesday 9 March at 12:30. That makes 2.',
    ]);
    expect((await host.ok('PUT', `${api}/reply`, IN)).headcount).toBe(2);
    expect((await host.put(`${api}/reply`, OUT)).body.code).toBe('hostIsIn');
});

test.each([
    [{time: '09:59'}, 'lunchInPast'],
    [{date: '2027-03-08'}, 'lunchInPast'],
    [{date: '2027-03-24'}, 'lunchTooFarAhead'],
    [{note: 'x'.repeat(201)}, 'invalid'],
])('%j is refused, for a new lunch and for a change', async (fields, code) => {
    const {host, restaurant, invitation, api} = await plannedLunch(server);
    const created = await host.post('/invitations', {
        restaurantId: restaurant.id,
        date: TODAY,
        time: '13:00',
        ...fields,
    });

    expect([created, await host.patch(api, fields)]).toMatchObject(Array(2).fill({status: 422, body: {code}}));
    expect(await host.ok('GET', api)).toEqual(invitation);
});

test("only the host changes, cancels, books or removes, and only this lunch's replies", async () => {
    const [{host, api}, other] = [await plannedLunch(server), await plannedLunch(server)];
    const marc = await newDiner(server);
    const removal = `/replies/${(await marc.ok('PUT', `${api}/reply`, IN)).replies[0].id}`;

    const tries = [marc.patch(api, {}), marc.delete(api), marc.put(`${api}/booking`), marc.delete(api + removal)];
    expect((await Promise.all(tries)).map(({status}) => status)).toEqual([403, 403, 403, 403]);
    await other.host.ok('DELETE', other.api + removal);
    expect((await host.ok('GET', api)).headcount).toBe(2);
    expect(await host.ok('DELETE', api + removal)).toMatchObject({headcount: 1, replies: []});
    expect((await marc.get('/invitations/unknown')).status).toBe(404);
});

test('twenty people who each answer twice at once count twenty', async () => {
    const {host, api} = await plannedLunch(server);
    const diners = await Promise.all(Array.from({length: 20}, () => newDiner(server)));

    await Promise.all([...diners, ...diners].map(diner => diner.ok('PUT', `${api}/reply`, IN)));

    expect((await host.ok('GET', api)).headcount).toBe(21);
    expect(await invitationNotices(host)).toHaveLength(20);
});

test('a double tap books once; a booking that differs says so, and is brought back in line', async () => {
    const {manager, host, api, page} = await plannedLunch(server);
    await guestsAnswer(server, page, 2);
    const [first, second] = await Promise.all([host.ok('PUT', `${api}/booking`), host.ok('PUT', `${api}/booking`)]);
    expect(first.booking).toMatchObject({id: second.booking.id, partySize: 3, sizeDiffers: false, timeDiffers: false});

    await manager.ok('PATCH', `/bookings/${first.booking.id}`, {status: 'accepted'});
    await new Guest(server).answer(page, {name: 'Inès'});
    const moved = await host.ok('PATCH', api, {time: '13:00'});
    expect(moved.booking).toMatchObject({status: 'accepted', time: '12:30', sizeDiffers: true, timeDiffers: true});
    expect(await new Guest(server).read(page)).toContain(
        'Table for 3 confirmed. It is still for Tuesday 9 March at 12:30',
    );

    const {bookingChange} = await host.ok('PUT', `${api}/booking`);
    expect(bookingChange).toMatchObject({status: 'pending', partySize: 4, time: '13:00', sizeDiffers: false});
    await manager.ok('PATCH', `/bookings/${bookingChange.id}`, {status: 'declined'});
    expect(await host.ok('GET', api)).toMatchObject({booking: moved.booking, bookingDeclined: true});
});

test('a request that is refused leaves the lunch and its booking as they were', async () => {
    const {host, api, page} = await plannedLunch(server);
    await guestsAnswer(server, page, 11);
    const booked = await host.ok('PUT', `${api}/booking`);
    expect(booked.booking.partySize).toBe(12);

    expect((await host.patch(api, {time: '15:00', booking: 'move'})).body.code).toBe('slotNotBookable');
    expect(await host.ok('GET', api)).toEqual(booked);
    await new Guest(server).answer(page, {name: 'Thirteenth'});
    expect((await host.put(`${api}/booking`)).body.message).toMatch(/You are 13.* 12 people at most/);
    expect(await bookingsOf(host)).toMatchObject([{status: 'pending', partySize: 12}]);
});

test('moving and cancelling tell signed-in guests once, and do with the booking what the host chose', async () => {
    const {host, api} = await plannedLunch(server);
    const marc = await newDiner(server);
    await marc.ok('PUT', `${api}/reply`, IN);
    await host.ok('PUT', `${api}/booking`);

    await host.ok('PATCH', api, {note: 'Upstairs'});
    const moved = await host.ok('PATCH', api, {date: TOMORROW, booking: 'move'});
    expect(moved).toMatchObject({note: 'Upstairs', menu: null, booking: {date: TOMORROW, timeDiffers: false}});
    await host.ok('DELETE', api);
    expect(await host.ok('GET', api)).toMatchObject({status: 'cancelled', booking: {status: 'pending'}});
    await host.ok('DELETE', `${api}?booking=cancel`);

    expect((await host.ok('GET', api)).booking).toBeNull();
    expect((await marc.put(`${api}/reply`, OUT)).body.code).toBe('lunchCancelled');
    expect(await invitationNotices(marc)).toEqual([
        'Lunch has moved to Wednesday 10 March at 12:30.',
        'Lunch on Wednesday 10 March at 12:30 is cancelled.',
    ]);
});

test('coming lunches are those sent and answered, soonest first', async () => {
    const sent = await plannedLunch(server, {date: TOMORROW});
    const [accepted, declined, cancelled] = await Promise.all([1, 2, 3].map(() => plannedLunch(server)));
    for (const lunch of [accepted, declined, cancelled]) {
        await sent.host.ok('PUT', `${lunch.api}/reply`, lunch === declined ? OUT : IN);
    }
    await declined.host.ok('PATCH', declined.api, {time: '12:15'});
    await cancelled.host.ok('DELETE', cancelled.api);
    const coming = async (query = '') =>
        (await sent.host.ok('GET', `/me/invitations${query}`)).items.map(({token}) => token);

    expect(await coming('?withCancelled=true')).toContain(cancelled.token);
    expect(await coming()).toEqual([declined.token, accepted.token, sent.token]);
    await server.setTime('2027-03-09T12:30:00Z');
    expect(await coming()).toEqual([sent.token]);
});

test("in the phone app a user can claim the guest's reply under their name, and no other reply", async () => {
    const {host, api, page} = await plannedLunch(server);
    const [zoe, otherZoe] = [await newDiner(server, 'Zoé Martin'), await newDiner(server, 'Zoé Blanc')];
    await new Guest(server).answer(page, {name: 'zoe'});
    await new Guest(server).answer(page, {name: 'Marc'});
    expect((await zoe.ok('GET', api)).namesake).toBeNull();
    await otherZoe.ok('PUT', `${api}/reply`, IN);
    expect(await zoe.ok('PUT', `${api}/reply`, IN)).toMatchObject({namesake: 'zoe', headcount: 5});

    const claim = () => zoe.ok('PUT', `${api}/reply`, {...IN, isNamesake: true});
    await claim();
    expect(await claim()).toMatchObject({namesake: null, headcount: 4});
    expect(namesIn(await host.ok('GET', api)).sort()).toEqual(['Marc', 'Zoé Blanc', 'Zoé Martin']);
});

test('signing in from the browser adopts its reply, so nobody counts twice', async () => {
    const {host, api, page} = await plannedLunch(server);
    const signedInAfterAnswering = async (member, name) => {
        const guest = new Guest(server);
        await guest.answer(page, {name});
        member.headers.cookie = guest.headers.cookie;
    };
    const [ines, marc, zoe] = await Promise.all(['Inès B', 'Marc', 'Zoé Martin'].map(name => newDiner(server, name)));

    await signedInAfterAnswering(ines, 'Ines');
    expect((await ines.ok('GET', api)).answer).toBeNull();
    expect(await ines.ok('POST', '/me/invitations/adopt')).toEqual({adopted: 1});
    await signedInAfterAnswering(marc, 'marc');
    await marc.ok('PUT', `${api}/reply`, IN);
    await zoe.ok('PUT', `${api}/reply`, OUT);
    await signedInAfterAnswering(zoe, 'Zoe Martin');
    await zoe.ok('POST', '/me/invitations/adopt');
    await signedInAfterAnswering(host, 'Léna');
    await host.ok('PATCH', '/me', {displayName: 'Léna'});
    await host.ok('POST', '/me/invitations/adopt');

    const seen = await host.ok('GET', api);
    expect([seen.headcount, namesIn(seen)]).toEqual([4, ['Inès', 'Marc', 'Zoé']]);
});

test("a deleted host's lunch reads cancelled, and nothing of a deleted account remains", async () => {
    const {host, api, page} = await plannedLunch(server, {note: 'Love, Hélène'});
    const other = await plannedLunch(server);
    const marc = await newDiner(server, 'Marc');
    await marc.ok('PUT', `${api}/reply`, IN);
    await host.ok('PUT', `${other.api}/reply`, IN);

    await server.database.write(async db => {
        await cancelComingInvitations(db, host.user.id);
        await db.delete(Users, {id: host.user.id});
    });

    expect(await marc.ok('GET', api)).toMatchObject({status: 'cancelled', hostName: null, note: ''});
    expect(await invitationNotices(marc)).toEqual(['Lunch on Tuesday 9 March at 12:30 is cancelled.']);
    expect(await new Guest(server).read(page)).toContain('This lunch was cancelled');
    expect((await other.host.ok('GET', other.api)).replies).toEqual([]);
    expect((await invitationNotices(other.host)).join()).not.toContain('Hélène');
});

test('seven calendar days after the lunch, across a clock change, names are erased and the link says so', async () => {
    await server.setTime('2027-03-25T09:00:00Z');
    const {host, invitation, api, page} = await plannedLunch(server, {
        date: '2027-03-25',
        note: 'Hi',
        menu: {date: '2027-03-25'},
    });
    await new Guest(server).answer(page, {name: 'Inès'});
    const stateAt = async instant => {
        await server.setTime(instant);
        const {status, replies} = await host.ok('GET', api);
        await server.database.write(eraseExpiredInvitations);
        const stored = await server.database.read(db => db.countBy(Replies, {invitationId: invitation.id}));
        return [status, replies.length, stored];
    };

    expect(await stateAt('2027-03-25T12:29:00Z')).toEqual(['open', 1, 1]);
    expect(await stateAt('2027-04-01T10:29:00Z')).toEqual(['past', 1, 1]);
    expect(await new Guest(server).read(page)).toContain('This lunch is over');
    expect(await stateAt('2027-04-01T10:30:00Z')).toEqual(['expired', 0, 0]);
    const row = await server.database.read(db => db.findOneBy(Invitations, {id: invitation.id}));
    expect(row).toMatchObject({hostId: null, note: ''});
    expect(await new Guest(server).get(page)).toMatchObject({
        status: 410,
        body: expect.stringContaining('has expired'),
    });

    await server.setTime('2028-04-02T10:30:00Z');
    await server.database.write(eraseExpiredInvitations);
    expect((await new Guest(server).get(page)).status).toBe(404);
});

test("the host's notification of a guest goes with the reply, and with a lunch that was brought forward", async () => {
    const {host, api, page} = await plannedLunch(server, {date: '2027-03-23'});
    await new Guest(server).answer(page, {name: 'Inès'});
    await new Guest(server).answer(page, {name: 'Noé'});
    const ines = (await host.ok('GET', api)).replies.find(({name}) => name === 'Inès');

    await host.ok('DELETE', `${api}/replies/${ines.id}`);
    expect(await invitationNotices(host)).toEqual([expect.stringContaining('Noé')]);

    await host.ok('PATCH', api, {date: TODAY});
    await server.setTime(`${TODAY}T12:59:00Z`);
    expect(await invitationNotices(host)).toHaveLength(1);
    await server.setTime(`${TODAY}T13:00:00Z`);
    expect(await invitationNotices(host)).toEqual([]);
});

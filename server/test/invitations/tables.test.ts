import {describe, expect, test} from 'vitest';
import {changeAvailability} from '../../src/workflows/changeAvailability';
import {newDiner, newManager, TODAY, TOMORROW} from '../support/cast';
import {fetched} from '../support/useNotifications';
import {useServer} from '../support/useServer';
import {Guest, guestsAnswer, invitationNotices, plannedLunch} from './support';

const server = useServer();
const tablesOf = async member =>
    (await member.ok('GET', '/me/bookings')).items.map(each => `${each.status} ${each.time} ${each.partySize}`).sort();
const lastHeardBy = async member => (await fetched(member)).at(-1);

async function lunchWithTable(fields = {}) {
    const lunch = await plannedLunch(server, fields);
    const answer = ({id}, status) => lunch.manager.ok('PATCH', `/bookings/${id}`, {status});
    await guestsAnswer(server, lunch.page, 2);
    const table = await answer((await lunch.host.ok('PUT', `${lunch.api}/booking`)).booking, 'accepted');
    return {...lunch, table, answer};
}

test('one more guest is a change: the table stands if it is declined, and goes when it is accepted', async () => {
    const {manager, host, api, page, table, answer} = await lunchWithTable();
    await new Guest(server).answer(page, {name: 'Inès'});
    const ask = async () => (await host.ok('PUT', `${api}/booking`)).bookingChange;

    const declined = await ask();
    expect((await manager.ok('GET', '/me/booking-requests')).items[0]).toMatchObject({
        partySize: 4,
        replacesId: table.id,
        replaces: {partySize: 3},
    });
    expect((await lastHeardBy(manager)).body).toContain('change a table for 3 at 12:30 to 4');
    expect(await new Guest(server).read(page)).toContain('Table for 3 confirmed. A change to 4 at 12:30');
    await answer(declined, 'declined');
    expect((await lastHeardBy(host)).body).toBe(
        'Change declined. Your table for 3 on Tuesday 9 March at 12:30 stands.',
    );
    expect(await tablesOf(host)).toEqual(['accepted 12:30 3', 'declined 12:30 4']);

    await answer(await ask(), 'accepted');
    expect(await tablesOf(host)).toEqual(['accepted 12:30 4', 'cancelled 12:30 3', 'declined 12:30 4']);
});

test("an invitation takes over its host's table, which nobody can ask for twice or change for them", async () => {
    const [manager, host, stranger] = [await newManager(server), await newDiner(server), await newDiner(server)];
    const slot = {restaurantId: (await manager.createRestaurant()).id, date: TODAY, time: '12:30'};
    const {id} = await host.ok('POST', '/bookings', {...slot, partySize: 1});
    await manager.ok('PATCH', `/bookings/${id}`, {status: 'accepted'});

    expect((await host.post('/bookings', {...slot, partySize: 1})).body.code).toBe('alreadyBooked');
    expect((await stranger.post('/bookings', {...slot, partySize: 2, replacesId: id})).body.code).toBe(
        'nothingToChange',
    );
    const {token, booking} = await host.ok('POST', '/invitations', slot);
    await host.ok('PUT', `/invitations/${token}/booking`);
    expect([booking.id, await tablesOf(host)]).toEqual([id, ['accepted 12:30 1']]);

    const later = `/invitations/${(await host.ok('POST', '/invitations', {...slot, time: '13:30'})).token}`;
    await host.ok('DELETE', `/invitations/${token}`);
    expect((await host.put(`${later}/booking`)).body.code).toBe('otherTable');
    await host.ok('PUT', `${later}/booking`, {otherTable: 'keep'});
    expect(await tablesOf(host)).toEqual(['accepted 12:30 1', 'pending 13:30 1']);
});

test('past its time, cancelling a table is refused with a reason, and moving it leaves one table', async () => {
    const {host, api, answer} = await lunchWithTable();
    await server.setTime('2027-03-09T11:35:00Z');

    for (const refused of [await host.delete(`${api}?booking=cancel`), await host.patch(api, {booking: 'cancel'})]) {
        expect(refused).toMatchObject({status: 409, body: {message: expect.stringContaining('Call the restaurant')}});
    }
    const moved = await host.ok('PATCH', api, {time: '13:00', booking: 'move'});
    await answer(moved.bookingChange, 'accepted');
    expect([moved.status, await tablesOf(host)]).toEqual(['open', ['accepted 13:00 3', 'cancelled 12:30 3']]);
});

test('an unanswered request reads "Not confirmed" on the invitation', async () => {
    const {host, api, page} = await plannedLunch(server);
    await host.ok('PUT', `${api}/booking`);
    await server.setTime('2027-03-09T11:30:00Z');

    expect(await host.ok('GET', api)).toMatchObject({booking: null, bookingNotConfirmed: true});
    expect(await new Guest(server).read(page)).toContain('Not confirmed');
});

test.each(['closed', 'hidden'])('everybody hears of a %s restaurant, and of what follows there', async how => {
    const {manager, host, restaurant, api} = await lunchWithTable();
    const [guest, asker] = [await newDiner(server), await newDiner(server)];
    await guest.ok('PUT', `${api}/reply`, {answer: 'in'});
    const input = {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', partySize: 2};
    const request = await asker.ok('POST', '/bookings', input);
    const name = how === 'closed' ? restaurant.name : null;
    const saying = words => ({title: name ?? 'Your lunch', body: expect.stringContaining(words)});

    await server.database.write(db => changeAvailability(db, [restaurant.id], {[how]: true}));
    for (const person of [host, guest, asker]) {
        expect(await lastHeardBy(person)).toMatchObject(saying('Restaurant unavailable'));
    }
    expect((await host.ok('GET', '/me/bookings')).items).toMatchObject([
        {restaurant: null, restaurantName: name, isAvailable: false},
    ]);

    await manager.ok('PATCH', `/bookings/${request.id}`, {status: 'declined'});
    await host.ok('DELETE', api);
    expect(await lastHeardBy(asker)).toMatchObject(saying('Booking declined'));
    expect(await lastHeardBy(guest)).toMatchObject(saying('is cancelled'));
});

test('a closed weekday or a holiday takes no booking and no invitation, unless a menu opens it', async () => {
    const {manager, host, restaurant, api, page} = await lunchWithTable({date: TOMORROW});
    const statusesOn = async date => {
        const [diner, slot] = [await newDiner(server), {restaurantId: restaurant.id, date, time: '12:30'}];
        const answers = [
            await diner.post('/bookings', {...slot, partySize: 2}),
            await diner.post('/invitations', slot),
        ];
        return answers.map(({status, body}) => (body.fields?.date ? body.code : status));
    };
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {lunchDays: [1, 2, 3, 4, 5], closedUntil: '2027-03-11'});

    for (const date of ['2027-03-11', '2027-03-14']) {
        expect(await statusesOn(date)).toEqual(['closedThatDay', 'closedThatDay']);
        expect((await host.patch(api, {date})).body.code).toBe('closedThatDay');
    }
    expect(await statusesOn('2027-03-12')).toEqual([200, 200]);
    await manager.publish(restaurant, {date: '2027-03-14'});
    expect(await statusesOn('2027-03-14')).toEqual([200, 200]);

    expect((await lastHeardBy(host)).body).toContain('needs another place');
    expect((await host.ok('GET', '/me/bookings')).items).toMatchObject([{status: 'accepted', isAvailable: false}]);
    expect(await new Guest(server).read(page)).toContain('Closed that day.');
    await server.setTime('2027-03-10T09:00:00Z');
    expect(await new Guest(server).read(`/r/${restaurant.id}`)).toContain(
        'Closed today. Closed for lunch up to and including Thursday 11 March.',
    );
});

test("a blocked diner's requests are declined and refused at all of a manager's restaurants, until unblocked", async () => {
    const {manager, host, restaurant} = await lunchWithTable();
    const annexe = await manager.createRestaurant({name: 'Annexe'});
    const ask = ({id}) => host.post('/bookings', {restaurantId: id, date: TOMORROW, time: '13:00', partySize: 2});
    const blocking = `/me/blocked-diners/${host.user.id}`;
    await ask(restaurant);

    await manager.ok('PUT', blocking);
    expect(await tablesOf(host)).toEqual(['accepted 12:30 3', 'declined 13:00 2']);
    expect((await ask(annexe)).body.code).toBe('dinerBlocked');
    expect((await manager.ok('GET', '/me/blocked-diners')).items).toEqual([{id: host.user.id, name: 'Hélène Roux'}]);
    await manager.ok('DELETE', blocking);
    expect((await ask(annexe)).status).toBe(200);
});

test('a renewed link shuts out whoever has only the old one, and makes room in a full invitation', async () => {
    const {host, api, page} = await plannedLunch(server);
    const marc = await newDiner(server, 'Marc');
    await marc.ok('PUT', `${api}/reply`, {answer: 'in'});

    const kept = await host.ok('POST', `${api}/link`, {});
    expect(kept).toMatchObject({headcount: 2, untold: ['link']});
    expect((await new Guest(server).answer(page, {name: 'Troll'})).status).toBe(404);
    expect((await lastHeardBy(marc)).link).toBe(`/i/${kept.token}`);

    const emptied = await host.ok('POST', `/invitations/${kept.token}/link`, {replies: 'remove'});
    expect(emptied.headcount).toBe(1);
    expect([await invitationNotices(marc), (await marc.ok('GET', '/me/invitations')).items]).toEqual([[], []]);
});

describe('with rate limits', () => {
    const limited = useServer({env: {RATE_LIMITS: 'on'}});

    test('booking and cancelling in a loop stops after 20 requests in a day', async () => {
        const {host, restaurant} = await plannedLunch(limited);
        const ask = () =>
            host.post('/bookings', {restaurantId: restaurant.id, date: '2027-03-12', time: '12:30', partySize: 2});
        for (let round = 0; round < 20; round++) {
            await host.ok('PATCH', `/bookings/${(await ask()).body.id}`, {status: 'cancelled'});
        }

        expect(await ask()).toMatchObject({status: 429, body: {code: 'tooManyRequestsHere'}});
        await limited.setTime('2027-03-10T09:30:00Z');
        expect((await ask()).status).toBe(200);
    });

    test('a diner has 30 bookings coming at most', async () => {
        const [{host, api}, ...others] = [
            await plannedLunch(limited),
            await plannedLunch(limited),
            await plannedLunch(limited),
        ];
        for (const {restaurant} of others) {
            for (let day = 9; day <= 23; day++) {
                const date = `2027-03-${String(day).padStart(2, '0')}`;
                await host.ok('POST', '/bookings', {restaurantId: restaurant.id, date, time: '12:30', partySize: 2});
            }
        }

        expect(await host.put(`${api}/booking`)).toMatchObject({status: 409, body: {code: 'tooManyBookings'}});
    });
});

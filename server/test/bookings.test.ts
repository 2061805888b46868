import {expect, test} from 'vitest';
import {requestBooking} from '../src/bookings/requesting';
import {Bookings} from '../src/bookings/tables';
import {Restaurants} from '../src/restaurants/tables';
import {transferRestaurant} from '../src/workflows/transferRestaurant';
import {newDiner, newManager, TODAY, TOMORROW} from './support/cast';
import {ALLOW_LOCAL_PUSH} from './support/pushService';
import {fetched, settled, usePushService} from './support/useNotifications';
import {useServer} from './support/useServer';

const {register} = usePushService();
const server = useServer({env: ALLOW_LOCAL_PUSH});

async function scene() {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const restaurant = await manager.createRestaurant();
    const input = (changes = {}) => ({
        restaurantId: restaurant.id,
        date: TOMORROW,
        time: '12:30',
        partySize: 2,
        ...changes,
    });
    return {
        manager,
        diner,
        restaurant,
        input,
        book: (changes = {}) => diner.ok('POST', '/bookings', input(changes)),
        alter: changes => server.database.write(db => db.update(Restaurants, {id: restaurant.id}, changes)),
    };
}

const change = (member, {id}, status) => member.patch(`/bookings/${id}`, {status});
const outcome = ({status, body}) => (status === 200 ? body.status : `${status} ${body.code}`);
const bodies = async member => (await fetched(member)).map(item => item.body);

test('check 9: a request is pending, and once it is accepted the diner sees so and gets a push', async () => {
    const {manager, diner, restaurant, book} = await scene();
    const [phone, laptop] = [await register(diner), await register(manager)];

    const booking = await book({note: 'By the window'});
    expect(booking).toMatchObject({status: 'pending', date: TOMORROW, time: '12:30', partySize: 2});
    const requests = await manager.ok('GET', '/me/booking-requests');
    expect(requests).toEqual({
        pendingCount: 1,
        items: [{...booking, replaces: null, note: 'By the window', dinerName: 'Bea', restaurantName: restaurant.name}],
    });
    await change(manager, booking, 'accepted');
    await settled(server);

    expect((await diner.ok('GET', '/me/bookings')).items).toMatchObject([{...booking, status: 'accepted', restaurant}]);
    expect(phone.pushed()).toMatchObject([
        {kind: 'booking', link: '/bookings', body: 'Booking accepted: a table for 2 on Wednesday 10 March at 12:30.'},
    ]);
    expect(laptop.pushed()).toMatchObject([
        {link: '/manager/bookings', body: 'Bea asks for a table for 2 on Wednesday 10 March at 12:30.'},
    ]);
});

test('check 10: of twenty requests at once for one day, one stands', async () => {
    const {manager, diner, input, book} = await scene();

    const answers = await Promise.all(Array.from({length: 20}, () => diner.post('/bookings', input())));

    const [won, ...lost] = answers.sort((a, b) => a.status - b.status);
    expect(lost.map(({status, body}) => [status, body.message])).toEqual(
        Array(19).fill([409, 'You already have a pending request']),
    );
    expect(await fetched(manager)).toHaveLength(1);
    const twin = {...won.body, id: 'twin', superseded: false};
    await expect(server.database.write(db => db.insert(Bookings, twin))).rejects.toThrow(/unique/i);
    await book({date: TODAY});
    await change(manager, won.body, 'declined');
    await book();
});

test('twenty accepts against cancels each end cancelled, with a notice for every change that won', async () => {
    const {manager, input} = await scene();
    const diners = await Promise.all(Array.from({length: 20}, () => newDiner(server)));

    await Promise.all(
        diners.map(async (diner, index) => {
            const booking = await diner.ok('POST', '/bookings', input());
            const cancelledFirst = index % 2 === 0 && change(diner, booking, 'cancelled');
            const [accept, cancel] = await Promise.all([
                change(manager, booking, 'accepted'),
                cancelledFirst || change(diner, booking, 'cancelled'),
            ]);

            expect(['accepted', '409 alreadyCancelled']).toContain(outcome(accept));
            expect(outcome(cancel)).toBe('cancelled');
            expect((await diner.ok('GET', '/me/bookings')).items).toMatchObject([{status: 'cancelled'}]);
            expect(await fetched(diner)).toHaveLength(accept.status === 200 ? 2 : 1);
        }),
    );
});

test('a request outside the slots or the limits is refused beside its field', async () => {
    const {diner, input, book} = await scene();
    await server.setTime('2027-03-09T11:15:00Z');
    const refused = [
        [{date: '2027-03-08'}, 'date'],
        [{date: '2027-03-24'}, 'date'],
        [{date: TODAY, time: '12:15'}, 'time'],
        ...['11:45', '12:20', '14:00'].map(time => [{time}, 'time']),
        ...[0, 13, 1.5].map(partySize => [{partySize}, 'partySize']),
        [{note: 'x'.repeat(201)}, 'note'],
    ];
    for (const [changes, field] of refused) {
        const {status, body} = await diner.post('/bookings', input(changes));
        expect([changes, status, Object.keys(body.fields)]).toEqual([changes, 422, [field]]);
    }
    await book({date: '2027-03-23', time: '13:45', partySize: 12, note: 'x'.repeat(200)});
    await book({date: TODAY, time: '12:30', partySize: 1});
});

test('the manager answers once, the diner cancels, and nobody else does either', async () => {
    const {manager, diner, book} = await scene();
    const [rival, first, second] = [await newManager(server), await book(), await book({date: TODAY})];
    const steps = [
        [rival, first, 'accepted', '404 bookingNotFound'],
        [diner, first, 'accepted', '403 ownerOnly'],
        [manager, first, 'cancelled', '403 dinerOnly'],
        [manager, first, 'pending', '422 invalid'],
        [manager, first, 'accepted', 'accepted'],
        [manager, first, 'declined', '409 alreadyAccepted'],
        [diner, first, 'cancelled', 'cancelled'],
        [diner, first, 'cancelled', '409 alreadyCancelled'],
        [manager, second, 'declined', 'declined'],
        [diner, second, 'cancelled', '409 alreadyDeclined'],
    ];
    for (const [member, booking, status, expected] of steps) {
        expect(outcome(await change(member, booking, status))).toBe(expected);
    }
    expect((await bodies(diner)).map(body => body.split(':')[0])).toEqual([
        'Booking accepted',
        'Booking cancelled',
        'Booking declined',
    ]);
    expect((await bodies(manager)).at(-1)).toBe('Bea cancelled a table for 2 on Wednesday 10 March at 12:30.');
    expect(await rival.ok('GET', '/me/booking-requests')).toEqual({items: [], pendingCount: 0});
    expect((await diner.get('/me/booking-requests')).status).toBe(403);
});

test('at its slot a request can no longer change, and does not bar a later slot', async () => {
    const {manager, diner, input, book} = await scene();
    const booking = await book({date: TODAY});
    await server.setTime('2027-03-09T11:30:00Z');

    expect(outcome(await change(manager, booking, 'accepted'))).toBe('409 slotPassed');
    expect(outcome(await change(diner, booking, 'cancelled'))).toBe('409 slotPassed');
    expect((await manager.ok('GET', '/me/booking-requests')).pendingCount).toBe(0);
    await book({date: TODAY, time: '13:00'});
    expect(outcome(await diner.post('/bookings', input({date: TODAY, time: '13:15'})))).toBe('409 duplicateBooking');
});

test.each(['hidden', 'closed'])('a booking at a %s restaurant shows nothing of it, and can be cancelled', async how => {
    const {manager, diner, input, book, alter} = await scene();
    const booking = await book();
    await alter({[how]: true});

    expect((await diner.ok('GET', '/me/bookings')).items).toMatchObject([{...booking, restaurant: null}]);
    expect((await diner.post('/bookings', input({date: TODAY}))).status).toBe(404);
    expect(outcome(await change(manager, booking, 'accepted'))).toBe('409 restaurantUnavailable');
    expect(outcome(await change(diner, booking, 'cancelled'))).toBe('cancelled');
    expect([(await fetched(diner)).length, (await fetched(manager)).length]).toEqual([1, 2]);
});

test('an unclaimed restaurant takes no request', async () => {
    const {diner, input, alter} = await scene();
    for (const changes of [{claimed: false}, {claimed: false, ownerId: null}]) {
        await alter(changes);
        expect(outcome(await diner.post('/bookings', input()))).toBe('409 notBookable');
    }
});

test('nor does one whose owner has given up the role, until they take it again', async () => {
    const {manager, diner, input} = await scene();
    await manager.ok('PATCH', '/me', {roles: ['diner']});
    expect(outcome(await diner.post('/bookings', input()))).toBe('409 notBookable');

    await manager.ok('PATCH', '/me', {roles: ['manager']});
    expect(outcome(await diner.post('/bookings', input()))).toBe('pending');
});

test("the sample's own restaurants accept by themselves, except on a live server", async () => {
    const {diner, input, book, alter} = await scene();
    const caller = {userId: diner.user.id, sessionId: ''};
    const bookInSample = date =>
        server.database.write(db => requestBooking(db, caller, input({date}), {mode: 'sample', RATE_LIMITS: 'on'}));

    expect((await bookInSample(TODAY)).status).toBe('pending');
    await alter({sourceKey: 'sample:bouchon'});
    expect((await bookInSample(TOMORROW)).status).toBe('accepted');
    expect((await book({time: '13:00'})).status).toBe('pending');
    expect(await bodies(diner)).toEqual([expect.stringContaining('Booking accepted')]);
});

test('lists put what is coming first, whatever the page size', async () => {
    const {manager, diner, book} = await scene();
    const other = await manager.createRestaurant({name: 'Annexe'});
    const days = [9, 10, 11, 12, 13, 14];
    for (const day of days) {
        const date = `2027-03-${String(day).padStart(2, '0')}`;
        const booking = await book({date, ...(day % 2 === 0 && {restaurantId: other.id})});
        if (day === 11 || day === 13) {
            await change(manager, booking, 'accepted');
        }
    }
    await server.setTime('2027-03-11T08:00:00Z');
    async function daysIn(member, path, limit, cursor?) {
        const page = await member.ok('GET', `${path}?limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`);
        expect(page.items).not.toEqual([]);
        const rest = page.nextCursor ? await daysIn(member, path, limit, page.nextCursor) : [];
        return [...page.items.map(item => Number(item.date.slice(8))), ...rest];
    }

    for (const limit of [1, 2, 3, 30]) {
        expect(await daysIn(diner, '/me/bookings', limit)).toEqual([11, 12, 13, 14, 10, 9]);
        expect(await daysIn(manager, '/me/booking-requests', limit)).toEqual([12, 14, 11, 13, 10, 9]);
    }
    expect((await diner.get('/me/bookings?cursor=nonsense')).status).toBe(422);
});

test("a diner's account goes with notice to the manager, and takes its name with it", async () => {
    const {manager, diner, book} = await scene();
    await diner.ok('PATCH', '/me', {displayName: 'Zéphyrine'});
    await book({note: 'No gluten'});

    await diner.ok('DELETE', '/me');

    expect(await bodies(manager)).toEqual([
        'Someone asks for a table for 2 on Wednesday 10 March at 12:30.',
        'Someone cancelled a table for 2 on Wednesday 10 March at 12:30.',
    ]);
    expect((await manager.ok('GET', '/me/booking-requests')).items).toMatchObject([
        {status: 'cancelled', userId: null, dinerName: '', note: ''},
    ]);
    expect(JSON.stringify(await server.database.read(db => db.rows('SELECT * FROM notices')))).not.toContain('phyrine');
});

test.each([
    ['account', manager => manager.ok('DELETE', '/me')],
    ['role', manager => manager.ok('PATCH', '/me', {roles: ['diner']})],
])(
    "a manager's %s goes with an answer to every request, and with notice that tables are cancelled",
    async (_what, leave) => {
        const {manager, diner, book} = await scene();
        await change(manager, await book({date: TODAY}), 'accepted');
        await book();

        await leave(manager);

        expect((await diner.ok('GET', '/me/bookings')).items.map(item => item.status)).toEqual([
            'cancelled',
            'declined',
        ]);
        expect((await bodies(diner)).slice(1)).toEqual(Array(2).fill(expect.stringContaining('is cancelled. Call it')));
    },
);

test('a transfer tells the new owner, once, of the requests that await an answer there', async () => {
    const {manager, restaurant, book} = await scene();
    const {manager: heir, book: bookAtTheHeirs} = await scene();
    await change(manager, await book({partySize: 5}), 'accepted');
    await book({partySize: 3, time: '13:00'});
    await bookAtTheHeirs({partySize: 4});
    const {authSubject} = await heir.ok('GET', '/me');
    const transfer = () => server.database.write(db => transferRestaurant(db, restaurant.id, authSubject));

    await transfer();
    await transfer();

    expect(await bodies(heir)).toEqual([
        'Bea asks for a table for 4 on Wednesday 10 March at 12:30.',
        'Bea asks for a table for 3 on Wednesday 10 March at 13:00.',
    ]);
});

// Random sequences of what a party, three restaurants and a moderator can do, against a model of the party's table.
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {newDiner, newManager, TOMORROW} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest} from './support';

const server = useServer();
const TIMES = ['12:00', '12:30', '13:00'];
const FATES = ['keep', 'move', 'cancel'];

const pick = (items, roll) => items[roll % items.length];
const isAvailable = place => !place.closed && !place.hidden;
const isBookable = place => isAvailable(place) && place.manager;
const fits = (booking, wanted) => booking?.time === wanted.time && booking.size === wanted.size;

async function newWorld(moderator) {
    const [host, member] = await Promise.all([newDiner(server, 'Hélène'), newDiner(server, 'Marc')]);
    const places = [];
    for (const name of ['A', 'B', 'C']) {
        const manager = await newManager(server);
        const {id} = await manager.createRestaurant({name: `${name} ${host.user.id}`});
        const report = await moderator.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'x'});
        places.push({id, manager, report, closed: false, hidden: false});
    }
    // `table` is accepted and `request` is pending, each as {place, time, size}. `toTell` is who must hear of a step.
    return {host, member, moderator, places, lunch: null, table: null, request: null, toTell: [], isOver: false};
}

const heldBy = world => world.table ?? world.request;
const isAnswerable = ({lunch}) => lunch && (!lunch.place || isAvailable(lunch.place));
const headcountOf = ({reply, pageGuests}) => 1 + pageGuests + (reply?.answer === 'in' ? 1 + reply.plus : 0);
const memberIfIn = world => (world.lunch?.reply?.answer === 'in' ? [world.member] : []);
const statusOf = async call => (await call).status;

function giveUp(world) {
    world.toTell.push(heldBy(world)?.place.manager);
    world.table = world.request = null;
}

function askForHeadcount(world) {
    const {place, time} = world.lunch;
    const wanted = {place, time, size: headcountOf(world.lunch)};
    const request = fits(world.table, wanted) ? null : fits(world.request, wanted) ? world.request : wanted;
    world.toTell.push(request !== world.request && place.manager);
    world.request = request;
}

async function bookingId(world, status) {
    return (await world.host.ok('GET', '/me/bookings?limit=100')).items.find(each => each.status === status).id;
}

async function toggle(world, place, flag, send) {
    const wasAvailable = isAvailable(place);
    place[flag] = !place[flag];
    await send(place[flag]);
    if (wasAvailable !== isAvailable(place)) {
        const {lunch, host} = world;
        const dropsOut = lunch && !lunch.place && lunch.options.includes(place) && wasAvailable;
        world.toTell.push((heldBy(world)?.place === place || dropsOut) && host);
        world.toTell.push(...(lunch?.place === place ? [host, ...memberIfIn(world)] : []));
    }
}

/** Each has its weight, when it can be tried, and what it does to the server and to the model. */
const STEPS = {
    invite: [
        6,
        world => !world.lunch && (heldBy(world) ? isAvailable(heldBy(world).place) : world.places.some(isAvailable)),
        async (world, roll) => {
            const available = world.places.filter(isAvailable);
            const options = !heldBy(world) && available.length > 1 && roll % 2 ? available : [];
            const {place = options.length ? null : pick(available, roll), time = '12:30'} = heldBy(world) ?? {};
            const where = place ? {restaurantId: place.id} : {restaurantIds: options.map(({id}) => id)};
            const {token} = await world.host.ok('POST', '/invitations', {...where, date: TOMORROW, time});
            world.lunch = {path: `/invitations/${token}`, token, place, options, time, reply: null, pageGuests: 0};
        },
    ],
    reply: [
        3,
        isAnswerable,
        async ({lunch, member, host, toTell}, roll) => {
            const votes = lunch.options.filter((place, index) => isAvailable(place) && (roll >> index) % 2);
            const reply = {answer: roll % 5 ? 'in' : 'out', plus: roll % 3, votes};
            await member.ok('PUT', `${lunch.path}/reply`, {...reply, votes: votes.map(({id}) => id)});
            toTell.push(reply.answer !== lunch.reply?.answer && host);
            lunch.reply = lunch.place ? {...reply, votes: lunch.reply?.votes ?? []} : reply;
        },
    ],
    replyOnPage: [
        2,
        world => isAnswerable(world) && world.lunch.pageGuests < 6,
        async ({lunch, host, toTell}) => {
            const name = `Guest ${++lunch.pageGuests}`;
            expect(await statusOf(new Guest(server).answer(`/i/${lunch.token}`, {name}))).toBe(303);
            toTell.push(host);
        },
    ],
    book: [
        5,
        ({lunch}) => lunch?.place && isBookable(lunch.place),
        async world => {
            await world.host.ok('PUT', `${world.lunch.path}/booking`);
            askForHeadcount(world);
        },
    ],
    requestFromDetail: [
        5,
        world => {
            const plan = world.lunch ?? heldBy(world) ?? {place: world.places[0]};
            return plan.place && isBookable(plan.place);
        },
        async (world, roll) => {
            const {place = world.places[0], time = '12:30'} = world.lunch ?? heldBy(world) ?? {};
            const wanted = {place, time, size: 2 + (roll % 3)};
            const isChange = world.table && (world.table.time !== time || roll % 2);
            const replacesId = isChange ? await bookingId(world, 'accepted') : undefined;
            const input = {restaurantId: place.id, date: TOMORROW, time, partySize: wanted.size, replacesId};
            const isRefused = isChange ? fits(world.table, wanted) : heldBy(world);
            expect(await statusOf(world.host.post('/bookings', input))).toBe(isRefused ? 409 : 200);
            if (!isRefused) {
                world.request = wanted;
                world.toTell.push(place.manager);
            }
        },
    ],
    changeTime: [
        3,
        world => isAnswerable(world) && (!heldBy(world) || isBookable(world.lunch.place)),
        async (world, roll) => {
            const {lunch} = world;
            const booking = pick(FATES, roll);
            lunch.time = pick(
                TIMES.filter(time => time !== lunch.time),
                roll,
            );
            await world.host.ok('PATCH', lunch.path, {time: lunch.time, booking});
            world.toTell.push(lunch.reply && world.member);
            if (booking === 'cancel') {
                giveUp(world);
            } else if (booking === 'move' && heldBy(world)) {
                askForHeadcount(world);
            }
        },
    ],
    changeRestaurant: [
        4,
        ({lunch, places}) => lunch && places.some(place => place !== lunch.place && isBookable(place)),
        async (world, roll) => {
            const {lunch} = world;
            const place = pick(
                world.places.filter(each => each !== lunch.place && isBookable(each)),
                roll,
            );
            const booking = pick(FATES, roll);
            const isRefused = world.table && booking === 'keep' && isAvailable(lunch.place);
            const status = await statusOf(world.host.patch(lunch.path, {restaurantId: place.id, booking}));
            expect(status).toBe(isRefused ? 409 : 200);
            if (!isRefused) {
                giveUp(world);
                lunch.place = place;
                world.toTell.push(...memberIfIn(world));
                if (booking === 'move') {
                    askForHeadcount(world);
                }
            }
        },
    ],
    accept: [
        9,
        world => world.request,
        async world => {
            const {place} = world.request;
            const answer = place.manager.patch(`/bookings/${await bookingId(world, 'pending')}`, {status: 'accepted'});
            expect(await statusOf(answer)).toBe(isAvailable(place) ? 200 : 409);
            if (isAvailable(place)) {
                Object.assign(world, {table: world.request, request: null, toTell: [world.host]});
            }
        },
    ],
    decline: [
        3,
        world => world.request,
        async world => {
            const path = `/bookings/${await bookingId(world, 'pending')}`;
            await world.request.place.manager.ok('PATCH', path, {status: 'declined'});
            Object.assign(world, {request: null, toTell: [world.host]});
        },
    ],
    cancelBooking: [
        1,
        heldBy,
        async (world, roll) => {
            const status = world.request && (!world.table || roll % 2) ? 'pending' : 'accepted';
            await world.host.ok('PATCH', `/bookings/${await bookingId(world, status)}`, {status: 'cancelled'});
            world.toTell.push(heldBy(world).place.manager);
            Object.assign(world, {request: null, table: status === 'pending' ? world.table : null});
        },
    ],
    cancelLunch: [
        1,
        world => world.lunch,
        async (world, roll) => {
            await world.host.ok('DELETE', `${world.lunch.path}?booking=${roll % 2 ? 'keep' : 'cancel'}`);
            world.toTell.push(...memberIfIn(world));
            world.lunch = null;
            if (roll % 2 === 0) {
                giveUp(world);
            }
        },
    ],
    close: [
        2,
        ({places}) => places.some(({manager}) => manager),
        (world, roll) => {
            const place = pick(
                world.places.filter(({manager}) => manager),
                roll,
            );
            return toggle(world, place, 'closed', closed =>
                place.manager.ok('PATCH', `/restaurants/${place.id}`, {closed}),
            );
        },
    ],
    hide: [
        1,
        () => true,
        (world, roll) => {
            const place = pick(world.places, roll);
            const path = `/reports/${place.report.id}`;
            return toggle(world, place, 'hidden', hidden =>
                world.moderator.ok('PATCH', path, {action: hidden ? 'hide' : 'unhide'}),
            );
        },
    ],
    deleteManager: [
        1,
        world => heldBy(world) && world.places.every(({manager}) => manager),
        async world => {
            const {place} = heldBy(world);
            await place.manager.ok('DELETE', '/me');
            place.manager = null;
            Object.assign(world, {table: null, request: null, toTell: [world.host]});
        },
    ],
};

async function deleteHost(world) {
    await world.host.ok('DELETE', '/me');
    world.toTell.push(...memberIfIn(world));
    giveUp(world);
    world.isOver = true;
}

const describe = (status, booking) => booking && `${status} ${booking.place.id} ${booking.time} ${booking.size}`;

async function expectAsModelled(world) {
    const {lunch, table, request, places, isOver} = world;
    const lists = isOver
        ? places.flatMap(({manager}) => manager?.ok('GET', '/me/booking-requests?limit=100') ?? [])
        : [world.host.ok('GET', '/me/bookings?limit=100')];
    const live = (await Promise.all(lists))
        .flatMap(({items}) => items)
        .filter(({status}) => status === 'accepted' || status === 'pending')
        .map(each => `${each.status} ${each.restaurantId} ${each.time} ${each.partySize}`);
    expect(live.sort()).toEqual([describe('accepted', table), describe('pending', request)].filter(Boolean));
    if (!lunch || isOver) {
        return;
    }
    const shown = booking => booking && {time: booking.time, partySize: booking.size};
    const votesFor = place => Number(lunch.reply?.answer === 'in' && lunch.reply.votes.includes(place));
    expect(await world.host.ok('GET', lunch.path)).toMatchObject({
        status: !lunch.place ? 'voting' : isAvailable(lunch.place) ? 'open' : 'hidden',
        headcount: headcountOf(lunch),
        booking: shown(table ?? request),
        bookingChange: shown(table && request),
        ...(!lunch.place && {
            options: lunch.options
                .filter(isAvailable)
                .map(place => ({restaurant: {id: place.id}, votes: votesFor(place)})),
        }),
    });
}

/** Runs a step, and checks that each person whom the model names has fetched something new since. */
async function play(world, name, step) {
    const [{latest}] = await server.database.read(db => db.rows<any>('SELECT max(id) AS latest FROM notifications'));
    world.toTell = [];
    await step();
    await expectAsModelled(world);
    for (const person of world.toTell.filter(Boolean)) {
        const {items} = await person.ok('GET', `/me/notifications?after=${latest ?? 0}`);
        expect(items.length, `${person.user.displayName} was not told of ${name}`).toBeGreaterThan(0);
    }
}

test('no party holds two tables, no accepted table is lost unasked, and nobody is left untold', async () => {
    const moderator = await newDiner(server);
    await server.makeModerator(moderator.user.authSubject);
    const played = new Set();
    const dice = fc.noBias(fc.array(fc.tuple(fc.nat(9999), fc.nat(9999)), {minLength: 30, maxLength: 30}));

    await fc.assert(
        fc.asyncProperty(dice, async rolls => {
            const world = await newWorld(moderator);
            for (const [choice, roll] of rolls) {
                const possible = Object.entries<any>(STEPS).flatMap(([name, [weight, isPossible]]) =>
                    isPossible(world) ? Array(weight).fill(name) : [],
                );
                const name = pick(possible, choice);
                played.add(name).add(world.table && world.request && `${name} of a change`);
                await play(world, name, () => STEPS[name][2](world, roll));
            }
            await play(world, 'deleteHost', () => deleteHost(world));
        }),
        {seed: 14, numRuns: 12, endOnFailure: true},
    );

    const ofChange = ['accept', 'decline', 'book', 'changeRestaurant'].map(name => `${name} of a change`);
    expect([...played]).toEqual(expect.arrayContaining([...Object.keys(STEPS), ...ofChange]));
}, 180_000);

import {createPublicKey, verify} from 'node:crypto';
import {expect, test} from 'vitest';
import {Sessions} from '../src/accounts/tables';
import {announceBooking} from '../src/bookings/announcing';
import {address} from '../src/notifications/outbox';
import {leasePushes} from '../src/notifications/pushQueue';
import {Notices, Notifications} from '../src/notifications/tables';
import {Favourites} from '../src/saved/tables';
import {newDiner, newManager, signIn, TODAY} from './support/cast';
import {addFavouriters} from './support/favouriters';
import {ALLOW_LOCAL_PUSH, startPushService} from './support/pushService';
import {fetched, settled, until, usePushService} from './support/useNotifications';
import {useServer} from './support/useServer';

const {service, register, newFan} = usePushService();
const server = useServer({env: ALLOW_LOCAL_PUSH});

async function scene() {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    return {restaurant, publish: (changes = {}) => manager.publish(restaurant, changes)};
}

const endpointOf = async member => (await member.ok('GET', '/me')).pushEndpoint;

/** The device's notification, once so many tries have failed. */
async function afterFailures(member, pushTries) {
    const [{id}] = await fetched(member, 'waitSeconds=60');
    return until(() => server.database.read(db => db.findOneBy(Notifications, {id, pushTries})));
}

test('a push is signed with the published key, lives until the end of lunch, and fits 4,096 bytes', async () => {
    const {restaurant, publish} = await scene();
    const fan = await newFan(server, restaurant);
    const name = `{{date}} $t(mail) ${'鱼'.repeat(100)}`;

    await publish({courses: Array(30).fill({type: 'main', name, dishTags: []})});
    await settled(server);

    const [{headers, bytes, message}] = fan.device.requests;
    expect(bytes).toBeLessThanOrEqual(4096);
    expect(message.body).toContain(name);
    expect(Number(headers.ttl) / 3600).toBeCloseTo(4, 1);
    expect(headers.urgency).toBe('high');
    const [, signed, signature, publicKey] = /^vapid t=(.+)\.(.+), k=(.+)$/.exec(headers.authorization!)!;
    expect(await fan.ok('GET', '/push-key')).toEqual({publicKey});
    const point = Buffer.from(publicKey, 'base64url');
    const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
    const key = createPublicKey({format: 'jwk', key: {kty: 'EC', crv: 'P-256', x, y}});
    expect(
        verify('sha256', Buffer.from(signed), {key, dsaEncoding: 'ieee-p1363'}, Buffer.from(signature, 'base64url')),
    ).toBe(true);
    expect(JSON.parse(atob(signed.split('.')[1])).aud).toBe(`http://127.0.0.1:${service.port}`);
});

test("a booking's push goes ahead of the menu pushes that wait", async () => {
    const {restaurant, publish} = await scene();
    const fan = await newFan(server, restaurant);
    const menu = await publish();
    await settled(server);
    await addFavouriters(
        server.database,
        restaurant.id,
        Array.from({length: 120}, () => service.subscribe().subscription),
    );
    const booking: any = {userId: fan.user.id, status: 'accepted', date: TODAY, time: '12:30', partySize: 2};

    const leasing = server.database.write(async db => {
        const favourites = await db.findBy(Favourites, {restaurantId: restaurant.id});
        const latecomers = favourites.map(({userId}) => userId).filter(id => id !== fan.user.id);
        await address(db, await db.findOneByOrFail(Notices, {menuId: menu.id}), latecomers);
        await announceBooking(db, booking, restaurant);
        // Rolled back, so that nothing is left waiting for the next test.
        throw (await leasePushes(db))[0].notification;
    });

    await expect(leasing).rejects.toMatchObject({kind: 'booking'});
});

test('404 and 410 drop the endpoint; a refusal or a redirect ends the push and keeps it', async () => {
    const {restaurant, publish} = await scene();
    const elsewhere = service.subscribe();
    const headers = {location: elsewhere.subscription.endpoint};
    const fans = await Promise.all([404, 410, 400, 307].map(status => newFan(server, restaurant, {status, headers})));

    await publish();
    await settled(server);

    expect(fans.map(fan => fan.pushed().length)).toEqual([1, 1, 1, 1]);
    expect((await Promise.all(fans.map(endpointOf))).map(Boolean)).toEqual([false, false, true, true]);
    expect(server.printed.join()).toMatch(/"status":400.*push refused/);
    expect(elsewhere.requests).toEqual([]);
    expect(await fetched(fans[0])).toHaveLength(1);
});

test.each([401, 403, 413])(
    'a push refused with %i is logged once, without its endpoint, and can be fetched',
    async status => {
        const {restaurant, publish} = await scene();
        const fans = [await newFan(server, restaurant, {status}), await newFan(server, restaurant, {status})];

        await publish();
        await settled(server);

        const lines = server.printed.filter(line => line.includes(`"status":${status}`)).map(line => JSON.parse(line));
        expect(lines).toMatchObject([
            {msg: 'push refused', service: `http://127.0.0.1:${service.port}`, cause: expect.any(String)},
        ]);
        expect(server.printed.join()).not.toContain(new URL(fans[0].device.subscription.endpoint).pathname);
        expect(await fetched(fans[0])).toHaveLength(1);
    },
);

test('a failed push is tried again under the same id, no sooner than asked, while it is still wanted', async () => {
    const {restaurant, publish} = await scene();
    const busyFor = retryAfter => newFan(server, restaurant, {status: 429, headers: {'retry-after': retryAfter}});
    const failing = await newFan(server, restaurant, {status: 500});
    const [bySeconds, byDate] = [await busyFor('600'), await busyFor('Tue, 09 Mar 2027 09:10:00 GMT')];
    const [tooLate, muted] = [await busyFor('9'.repeat(30)), await busyFor('600')];

    await publish();

    for (const fan of [bySeconds, byDate, muted]) {
        expect((await afterFailures(fan, 1)).pushAt).toMatch(`${TODAY}T09:1`);
    }
    expect((await afterFailures(tooLate, 1)).pushAt).toBeNull();
    await muted.ok('PATCH', '/me', {notifyEnabled: false});
    await server.setTime(`${TODAY}T09:30:00Z`);
    await settled(server);
    expect([failing, bySeconds, byDate, tooLate, muted].map(fan => fan.pushed().length)).toEqual([2, 2, 2, 1, 1]);
    expect(failing.pushed()[1]).toEqual(failing.pushed()[0]);
});

test('an endpoint that hangs delays no other push, and is tried again after its time-out', async () => {
    const [first, second] = [await scene(), await scene()];
    const [hanging, other] = [await newFan(server, first.restaurant, 'hang'), await newFan(server, second.restaurant)];
    await first.publish();
    await until(() => hanging.pushed().length === 1);

    await second.publish();
    await until(() => other.pushed().length === 1);

    await afterFailures(hanging, 0);
    await settled(server);
    await afterFailures(hanging, 1);
    expect(hanging.pushed()).toHaveLength(2);
});

test('each device has its endpoint, until it removes it, signs out, or another account takes it', async () => {
    const {restaurant, publish} = await scene();
    const kept = await newFan(server, restaurant);
    const another = async () => register(await signIn(server, kept.user.authSubject));
    const [removed, signedOut, taken, keyless] = [await another(), await another(), await another(), await another()];
    await removed.ok('PUT', '/me/push-endpoint', {endpoint: null});
    await signedOut.ok('POST', '/auth/sign-out', {refreshToken: signedOut.refreshToken});
    await (await newDiner(server)).ok('PUT', '/me/push-endpoint', taken.device.subscription);
    await keyless.ok('PUT', '/me/push-endpoint', {endpoint: keyless.device.subscription.endpoint});

    await publish();
    await settled(server);

    expect([kept, removed, signedOut, taken].map(device => device.pushed().length)).toEqual([1, 0, 0, 0]);
    expect(keyless.pushed()).toEqual([null]);
    expect(await endpointOf(taken)).toBeNull();
});

test('a local host that the operator has not allowed is refused, and never connected to', async () => {
    const {restaurant, publish} = await scene();
    const local = await startPushService();
    const [plain, secure] = ['http', 'https'].map(scheme => `${scheme}://localhost:${local.port}/`);
    const fans = [await newFan(server, restaurant), await newFan(server, restaurant)];
    for (const [index, endpoint] of [plain, secure].entries()) {
        expect((await fans[index].put('/me/push-endpoint', {endpoint})).body.code).toBe('endpointNotPublic');
        // As a public name would, if it came to lead to this machine.
        const userId = fans[index].user.id;
        await server.database.write(db => db.update(Sessions, {userId}, {pushEndpoint: endpoint}));
    }

    await publish();
    await Promise.all(fans.map(fan => afterFailures(fan, 1)));

    expect(local.connections()).toBe(0);
    await Promise.all(fans.map(fan => fan.ok('PUT', '/me/push-endpoint', {endpoint: null})));
    await local.stop();
});

test('an endpoint that is no address, or keys that cannot encrypt, are refused', async () => {
    const diner = await newDiner(server);
    const {endpoint, keys} = service.subscribe().subscription;
    for (const [body, field] of [
        [{endpoint: 'token'}, 'endpoint'],
        [{endpoint, keys: {...keys, auth: 'short'}}, 'keys'],
        [{endpoint, keys: {...keys, p256dh: Buffer.alloc(65, 4).toString('base64url')}}, 'keys'],
    ]) {
        expect(Object.keys((await diner.put('/me/push-endpoint', body)).body.fields)).toEqual([field]);
    }
});

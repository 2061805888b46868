import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {MINUTE_MS} from '../src/clock';
import {pruneReceipts} from '../src/database/receipts';
import {newDiner, newManager, restaurantInput, TODAY, Visitor} from './support/cast';
import {stateOf} from './support/contents';
import {EVERY_ROUTE, EVERY_ROUTE_SETTINGS, send} from './support/everyRoute';
import {startMailServer} from './support/mailServer';
import {newPeople, newScene, photoForm, PICTURE} from './support/scene';
import {startTestServer} from './support/testServer';
import {useServer} from './support/useServer';

const server = useServer({env: EVERY_ROUTE_SETTINGS});

/** The same person, who sends that key with every call. */
const keyed = (person: Visitor, key: string = randomUUID(), backend = person.backend) =>
    Object.assign(new Visitor(backend), {headers: {...person.headers, 'idempotency-key': key}});
const receipts = () => server.database.read(db => db.rows<{id: string; result: string}>('SELECT * FROM receipts'));
const later = (minutes: number) =>
    server.setTime(new Date(+server.context.clock() + minutes * MINUTE_MS).toISOString());
const codesSent = () => server.printed.filter(line => line.startsWith('Sign-in code')).length;

describe('every write of the table of routes', () => {
    let people;
    beforeAll(async () => void (people = await newPeople(server)));

    test.each(Object.keys(EVERY_ROUTE).filter(route => !route.startsWith('GET ')))('%s is made once', async route => {
        const [statuses, call] = EVERY_ROUTE[route];
        const [name, status] = Object.entries(statuses).findLast(([, expected]) => expected < 400)!;
        const scene = await newScene(people);
        const request = (await call?.({...scene, ...people, server, caller: people[name]})) ?? {};
        const caller = keyed(people[name]);
        const ask = async () => {
            const {status, body} = await send(caller, route, request);
            return {status, body};
        };
        const receiptsBefore = (await receipts()).length;

        const first = await ask();
        const [state, codes] = [await stateOf(server), codesSent()];
        await later(1);
        const repeats = await Promise.all([ask(), ask()]);

        expect(first.status).toBe(status);
        expect(await receipts(), 'it must write through request.write').toHaveLength(receiptsBefore + 1);
        expect(repeats).toEqual([first, first]);
        expect([await stateOf(server), codesSent()]).toEqual([state, codes]);
    });
});

test('tries that race on two servers, with a token renewed between them, make one restaurant', async () => {
    const other = await startTestServer({storage: server});
    onTestFinished(other.stop);
    const [manager, key] = [await newManager(server), randomUUID()];
    const before = keyed(manager, key);
    manager.hold(await manager.ok('POST', '/auth/refresh', {refreshToken: manager.refreshToken}));
    const tries = [before, keyed(manager, key, other)].flatMap(sender => Array(5).fill(sender));

    const made = await Promise.all(tries.map(sender => sender.ok('POST', '/restaurants', restaurantInput())));

    expect(new Set(made.map(({id}) => id)).size).toBe(1);
    expect((await manager.ok('GET', '/me/restaurants')).items).toHaveLength(1);
});

test('a key answers for one account and one request, and a refusal does not use it up', async () => {
    const [diner, manager, key] = [await newDiner(server), await newManager(server), randomUUID()];
    const create = (person, name = 'Le Premier') =>
        keyed(person, key).post('/restaurants', restaurantInput({name, lat: 44}));
    const {body: first} = await create(manager);

    expect((await create(diner)).status).toBe(403);
    await diner.ok('PATCH', '/me', {roles: ['manager']});
    expect((await create(diner, 'Le Sien')).body.ownerId).toBe(diner.user.id);
    expect((await create(manager, 'Le Second')).body.name).toBe('Le Second');

    const upload = bytes => keyed(manager, key).ok('POST', `/restaurants/${first.id}/photos`, photoForm(bytes));
    await upload(PICTURE);
    expect((await upload(Buffer.concat([PICTURE, Buffer.of(0)]))).photoUrls).toHaveLength(2);
    expect(await keyed(manager, '1').patch('/me', {})).toMatchObject({
        status: 422,
        body: {fields: {'idempotency-key': expect.stringContaining('16')}},
    });
});

test('a sign-in can be read by its sender alone, for an hour', async () => {
    const [stranger, email] = [new Visitor(server), 'lost@example.com'];
    await stranger.ok('POST', '/auth/otp/request', {email});
    const [sender, body] = [keyed(stranger), {email, code: await server.codeFor(email)}];
    const signedIn = await sender.ok('POST', '/auth/otp/verify', body);

    const stored = (await receipts()).map(({id, result}) => id + result + Buffer.from(result, 'base64')).join();
    const secrets = [email, signedIn.accessToken, signedIn.refreshToken, sender.headers['idempotency-key']];
    expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
    expect((await stranger.post('/auth/otp/verify', body)).status).toBe(401);
    stranger.sendsNewKeys = false;
    expect((await stranger.post('/auth/otp/verify', body)).status).toBe(401);
    await later(59);
    expect(await sender.ok('POST', '/auth/otp/verify', body)).toEqual(signedIn);
    await later(2);
    expect((await sender.post('/auth/otp/verify', body)).status).toBe(401);
    await later(61);
    await server.database.write(pruneReceipts);
    expect(await receipts()).toEqual([]);
});

test('a dead token is not told that its account was deleted', async () => {
    const diner = await newDiner(server);
    await diner.ok('POST', '/auth/sign-out', {refreshToken: diner.refreshToken});

    expect((await keyed(diner).delete('/me')).status).toBe(401);
});

test('a code that the mail server did not take is sent by the repeat', async () => {
    const away = await startMailServer();
    await away.stop();
    const mailing = await startTestServer({env: away.env});
    onTestFinished(mailing.stop);
    const sender = keyed(new Visitor(mailing));
    const ask = async () => (await sender.post('/auth/otp/request', {email: 'bea@example.com'})).status;

    expect(await ask()).toBe(503);
    const back = await startMailServer(away.port);
    onTestFinished(async () => void (await back.stop()));
    expect([await ask(), await ask(), back.mails.length]).toEqual([204, 204, 1]);
});

test('without a key, a creation is made once until its account writes something else', async () => {
    const manager = Object.assign(await newManager(server), {sendsNewKeys: false});
    const {id} = await manager.createRestaurant({lat: 43});
    expect((await manager.createRestaurant({lat: 43})).id).toBe(id);

    const report = () => manager.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'Fermé'});
    expect(await report()).toEqual(await report());

    const lunch = {restaurantId: id, date: TODAY, time: '12:30'};
    const invite = async () => (await manager.ok('POST', '/invitations', lunch)).token;
    const token = await invite();
    expect(await invite()).toBe(token);
    await manager.ok('DELETE', `/invitations/${token}`);
    expect(await invite()).not.toBe(token);

    await manager.ok('POST', '/bookings', {...lunch, partySize: 2});
    expect((await manager.post('/bookings', {...lunch, partySize: 2})).status).toBe(409);
});

import {addDays} from '@dailymenu/core/parisTime';
import {request} from 'node:http';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {mailboxOf} from '../src/accounts/mailbox';
import {paceCallers} from '../src/http/pacing';
import {takeTurns} from '../src/http/turns';
import {transferRestaurant} from '../src/workflows/transferRestaurant';
import {newDiner, newManager, restaurantInput, signIn, TODAY, Visitor} from './support/cast';
import {photoForm, PICTURE} from './support/scene';
import {startTestServer} from './support/testServer';
import {useServer} from './support/useServer';

const LIMITS_ON = {RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1'};
const server = useServer({env: LIMITS_ON});

async function times(count, action) {
    const results = [];
    for (let index = 0; index < count; index++) {
        results.push(await action(index));
    }
    return results;
}

describe('new restaurants', () => {
    const create = (manager, name) => manager.post('/restaurants', restaurantInput({name}));

    test('are 20 a day, even at once; a transfer is not one; the next day starts afresh', async () => {
        const [manager, giver] = [await newManager(server), await newManager(server)];
        const {id} = (await create(giver, 'Cadeau')).body;
        await server.database.write(db => transferRestaurant(db, id, manager.user.authSubject));
        expect((await create(manager, 'Q')).status).toBe(422);

        const answers = await Promise.all(Array.from({length: 22}, (_, index) => create(manager, `Chaîne ${index}`)));

        expect(answers.filter(({status}) => status !== 200)).toMatchObject(
            Array(2).fill({status: 429, body: {code: 'tooManyRestaurants', message: expect.stringContaining('20')}}),
        );
        expect((await create(giver, 'Voisin')).status).toBe(200);
        await server.setTime(`${TODAY}T23:00:00Z`);
        expect((await create(manager, 'Lendemain')).status).toBe(200);
    });

    test('are not renewed by deleting the account, nor by an alias', async () => {
        const manager = await newManager(server);
        const email = manager.user.authSubject;
        await times(20, index => create(manager, `Éphémère ${index}`));
        await manager.ok('DELETE', '/me');

        for (const address of [email, email.replace('@', '+again@')]) {
            const again = await signIn(server, address);
            await again.ok('PATCH', '/me', {roles: ['manager']});
            expect((await create(again, 'Encore')).status).toBe(429);
        }
    });
});

describe('photos', () => {
    const upload = (manager, {id}, end) =>
        manager.post(`/restaurants/${id}/photos`, photoForm(Buffer.from([...PICTURE, end])));

    test('are 60 a day across servers, removed ones included', async () => {
        const manager = await newManager(server);
        const restaurant = await manager.createRestaurant();
        // Each server takes 30 a minute.
        const others = await times(2, () => startTestServer({storage: server, env: LIMITS_ON}));
        others.forEach(other => onTestFinished(other.stop));

        for (manager.backend of others) {
            await times(30, async index => {
                const [url] = (await upload(manager, restaurant, index)).body.photoUrls;
                await manager.ok('DELETE', `/restaurants/${restaurant.id}${url}`);
            });
        }

        manager.backend = server;
        expect(await upload(manager, restaurant, 0)).toMatchObject({status: 429, body: {code: 'tooManyPhotosToday'}});
        await server.setTime(`${addDays(TODAY, 1)}T09:00:00Z`);
        expect((await upload(manager, restaurant, 0)).status).toBe(200);
    });

    test("take turns: one waits for a single photo of another account's thirty", async () => {
        const [inTurn, order] = [takeTurns(), []];
        const queue = user => inTurn(user, async () => void order.push(user));

        await Promise.all([...Array(30).fill('flood'), 'bea', 'omar'].map(queue));

        expect(order.slice(0, 4)).toEqual(['flood', 'bea', 'omar', 'flood']);
    });

    test('that are abandoned, while being sent or while waiting, hold up no later one', async () => {
        const manager = await newManager(server);
        const restaurant = await manager.createRestaurant();
        const headers = {...manager.headers, 'content-type': 'multipart/form-data; boundary=x'};
        const calls = await times(8, async () => {
            const call = request(`${server.url}/restaurants/${restaurant.id}/photos`, {method: 'POST', headers});
            call.on('error', () => undefined);
            await new Promise(sent =>
                call.write('--x\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\nab', sent),
            );
            await manager.get('/me/restaurants');
            return call;
        });

        calls.reverse().forEach(call => call.destroy());

        expect((await upload(manager, restaurant, 1)).status).toBe(200);
    });
});

test("a burst of one account's calls is spread out, and holds up no other account's", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const [pace, started] = [paceCallers(), []];

    for (const userId of [...Array(400).fill('flood'), 'bea']) {
        pace({method: 'GET', caller: {userId}} as any, null, () => started.push(userId));
    }

    expect(started).toEqual([...Array(12).fill('flood'), 'bea']);
    await vi.advanceTimersByTimeAsync(1000);
    expect(started).toHaveLength(13 + 100);
});

test('an account has 20 sign-ins: the next ends the one that was used longest ago', async () => {
    const phone = await newDiner(server);
    const forgotten = await signIn(server, phone.user.authSubject);
    const [third] = await times(18, () => signIn(server, phone.user.authSubject));
    await forgotten.ok('GET', '/me');
    phone.hold(await phone.ok('POST', '/auth/refresh', {refreshToken: phone.refreshToken}));

    const latest = await signIn(server, phone.user.authSubject);

    const answers = await Promise.all([phone, forgotten, third, latest].map(device => device.get('/me')));
    expect(answers.map(({status}) => status)).toEqual([200, 401, 200, 200]);
});

describe('a mailbox', () => {
    const from = host => Object.assign(new Visitor(server), {headers: {'x-forwarded-for': `203.0.113.${host}`}});
    const ask = async (host, email) => (await from(host).post('/auth/otp/request', {email})).status;
    const verify = async (host, email, code) => (await from(host).post('/auth/otp/verify', {email, code})).status;
    const mailsTo = name => server.printed.filter(line => line.startsWith(`Sign-in code for ${name}`)).length;

    test.each([
        ['bea+lunch+2@example.com', 'bea@example.com'],
        ['b.e.a+x@googlemail.com', 'bea@gmail.com'],
        ['b.ea@example.com', 'b.ea@example.com'],
    ])('of %s is %s', (email, mailbox) => expect(mailboxOf(email)).toBe(mailbox));

    test('gets 10 codes however many networks ask, and its owner signs in with the latest, whatever they guessed', async () => {
        const email = 'flooded@example.com';
        const answers = await times(30, host => ask(host, email));
        await times(30, host => times(2, () => verify(host, email, '000000')));

        expect(await ask(200, email)).toBe(204);

        expect([new Set(answers), mailsTo(email)]).toEqual([new Set([204]), 10]);
        await times(6, () => verify(1, email, '000000'));
        expect(await verify(201, email, await server.codeFor(email))).toBe(401);
        expect(await verify(200, email, await server.codeFor(email))).toBe(200);
    });

    test('gets a new code once the latest is five minutes old, and one only', async () => {
        await times(12, host => ask(host, 'patient@example.com'));
        await server.setTime(`${TODAY}T09:06:00Z`);

        await times(5, host => ask(100 + host, 'patient@example.com'));

        expect(mailsTo('patient@')).toBe(11);
    });

    test('counts its aliases, which keep out neither its own address nor an alias with an account', async () => {
        await signIn(server, 'aliased+lunch@example.com');
        const answers = await times(30, host => ask(host, `aliased+${host}@example.com`));
        expect([new Set(answers), mailsTo('aliased')]).toEqual([new Set([204]), 1 + 10]);

        for (const email of ['aliased@example.com', 'aliased+lunch@example.com']) {
            await ask(200, email);
            expect(await verify(200, email, await server.codeFor(email))).toBe(200);
        }
    });
});

test('an account has 10 claims a day, and rewording one is not another', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const restaurants = await times(11, index => manager.createRestaurant({name: `Convoité ${index}`}));
    const claim = async ({id}) => (await diner.post(`/restaurants/${id}/claim`, {message: 'À moi'})).status;

    expect(await times(11, index => claim(restaurants[index]))).toEqual([...Array(10).fill(200), 429]);
    expect(await claim(restaurants[0])).toBe(200);
});

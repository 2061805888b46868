import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {noPeers} from '../src/workers/peers';
import {newDiner, newManager, searching, TOMORROW, Visitor} from './support/cast';
import {dailymenu, serve} from './support/commands';
import {newStorage, onPostgres} from './support/storage';
import {startTestServer} from './support/testServer';
import {fetched, until} from './support/useNotifications';

const TWO = ['--workers', '2'];

/** Workers take new connections by turns, so this person's calls go to one after the other. */
function roaming<Person extends Visitor>(person: Person) {
    person.headers.connection = 'close';
    return person;
}

async function inTurn(times, call) {
    const results: any[] = [];
    while (results.length < times) {
        results.push(await call(results.length));
    }
    return results;
}

async function takePort() {
    const holder = createServer();
    await once(holder.listen(0, '127.0.0.1'), 'listening');
    return {port: String((holder.address() as AddressInfo).port), free: () => once(holder.close(), 'close')};
}

describe('a server of two workers', () => {
    let storage, server, manager, restaurant, metricsPort;

    const metrics = async () =>
        (await roaming(new Visitor({...server, url: `http://127.0.0.1:${metricsPort}`})).get('/metrics')).body;
    const workersThatSearched = async () =>
        (await metrics())
            .match(/_count\{(?=.*status="200").*restaurants\/nearby.*/g)
            .map(line => /worker="(\d)"/.exec(line)![1])
            .sort();
    const listedName = async () => (await manager.nearby()).items[0].restaurant.name;

    async function expectOwnWritesRead() {
        await inTurn(10, async round => {
            const name = `Le Relais ${round}`;
            await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name});
            expect(await inTurn(2, listedName)).toEqual([name, name]);
        });
        expect(await workersThatSearched()).toEqual(['1', '2']);
    }

    beforeAll(async () => {
        const {port, free} = await takePort();
        await free();
        [storage, metricsPort] = [await newStorage(), port];
        server = await serve({...storage.env, METRICS_PORT: port}, TWO);
        manager = roaming(await newManager(server));
        ({restaurant} = await manager.openWithMenu());
    });
    afterAll(async () => {
        await server.stop();
        await storage.remove();
    });

    test('a write that was answered shows at once on both, and the metrics name each', expectOwnWritesRead);

    test('a sign-out holds at once on both', async () => {
        await inTurn(3, async () => {
            const {headers, refreshToken} = roaming(await newDiner(server));
            const device = Object.assign(new Visitor(server), {headers});
            const search = async () => (await device.get(`/restaurants/nearby?${searching()}`)).status;
            expect(await inTurn(6, search)).toEqual(Array(6).fill(200));

            await device.ok('POST', '/auth/sign-out', {refreshToken});

            expect(await inTurn(2, search)).toEqual([401, 401]);
        });
    });

    test("an account's calls count once, whichever takes them, and apart for a route with its own limit", async () => {
        const diner = roaming(await newDiner(server));
        const remaining = async () => Number((await diner.get('/me')).headers.get('x-ratelimit-remaining'));

        const statuses = await inTurn(32, async () => (await diner.post('/bookings', {})).status);

        expect(statuses).toEqual([...Array(30).fill(422), 429, 429]);
        expect(await inTurn(4, remaining)).toEqual([1198, 1197, 1196, 1195]);
    });

    test.each(['SIGKILL', 'SIGSTOP'])('after %s a worker is replaced, and favouriters are told once', async signal => {
        const fan = roaming(await newDiner(server));
        const favourite = await manager.createRestaurant({name: `Chez ${signal}`});
        await inTurn(4, () => fan.ok('PUT', `/favourites/${favourite.id}`));
        // The oldest, so that each has its turn.
        const [victim] = server.workerPids();
        server.printed.length = 0;

        process.kill(victim, signal);
        await until(() => server.printed.some(line => line.includes('is being replaced')));
        await manager.publish(favourite, {date: TOMORROW});

        await until(async () => (await listedName()) && (await workersThatSearched()).length === 2);
        await expectOwnWritesRead();
        expect(await fetched(fan, 'waitSeconds=30')).toMatchObject([{restaurantId: favourite.id}]);
    });
});

test('a worker that is not the first leaves the outbox to that one', async () => {
    const second = await startTestServer({peers: {...noPeers(), workerNumber: 2}});
    onTestFinished(second.stop);
    const [manager, fan] = [await newManager(second), await newDiner(second)];
    const restaurant = await manager.createRestaurant();
    await fan.ok('PUT', `/favourites/${restaurant.id}`);
    await manager.publish(restaurant);
    expect(await fetched(fan, 'waitSeconds=1')).toEqual([]);

    const first = await startTestServer({storage: second, time: second.context.clock().toISOString()});
    onTestFinished(first.stop);

    expect(await fetched(fan, 'waitSeconds=30')).toHaveLength(1);
});

describe.skipIf(onPostgres)('starting and ending workers', () => {
    async function newSettings() {
        const {env, remove} = await newStorage();
        onTestFinished(remove);
        return env;
    }

    test('the sample is the same on both, and no worker outlives a killed primary', async () => {
        const server = await serve(await newSettings(), [...TWO, '--sample']);
        const diner = await newDiner(server);
        const poll = diner.get('/me/notifications?waitSeconds=60').catch(() => 'cut');

        const totals = await inTurn(4, async () => (await roaming(diner).nearby()).total);
        await server.stop('SIGKILL');

        expect(totals[0]).toBeGreaterThan(0);
        expect(new Set(totals).size).toBe(1);
        expect(await poll).toBe('cut');
    });

    test('what stops them from starting is said once', async () => {
        const {port, free} = await takePort();
        onTestFinished(async () => void (await free()));
        const env = await newSettings();

        for (const [args, reason] of [
            [[...TWO, '--port', port], 'EADDRINUSE'],
            [[...TWO, '--stand-in'], 'drop --workers'],
            [['--workers', '0'], 'from 1 to 64'],
        ] as const) {
            const {code, stderr} = await dailymenu(['serve', ...args], env);
            expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(reason)]]);
        }
    });
});

import {addDays} from '@dailymenu/core/parisTime';
import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {Member, newDiner, newManager, restaurantInput, searching, Visitor} from './support/cast';
import {serve} from './support/commands';
import {inDatabase} from './support/contents';
import {startRelay} from './support/relay';
import {newStorage, onPostgres} from './support/storage';
import {fetched, until} from './support/useNotifications';

const UNAVAILABLE = {status: 503, body: {code: 'unavailable', message: expect.stringContaining('Try again')}};
const canLimitFiles = spawnSync('prlimit', ['--version']).status === 0;

async function newSettings() {
    const storage = await newStorage();
    onTestFinished(storage.remove);
    return {...storage.env, RATE_LIMITS: 'off'} as Record<string, string>;
}

/** A real process with a manager and today's menu. */
async function openCity(env, args: string[] = []) {
    const server = await serve(env, args);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const {date} = await manager.nearby();
    await manager.publish(restaurant, {date});
    const rename = name => manager.patch(`/restaurants/${restaurant.id}`, {name});
    const listedName = async () => (await manager.nearby()).items[0].restaurant.name;
    return {server, manager, restaurant, date, rename, listedName};
}

async function behindRelay(env) {
    const relay = await startRelay(env.DATABASE_URL);
    onTestFinished(relay.stop);
    return {relay, ...(await openCity({...env, DATABASE_URL: relay.url}))};
}

// A killed process can only damage a database that lives inside it.
const KILLS = onPostgres ? 5 : 20;

const LAYOUTS = [
    {name: 'one process', args: [], kills: KILLS},
    {name: 'workers', args: ['--workers', '2'], kills: 4},
];

test.each(LAYOUTS)(
    'kill -9 of $name in mid-write loses no acknowledged menu, and tells each once',
    async ({args, kills}) => {
        const env = await newSettings();
        const city = await openCity(env, args);
        const {manager, date} = city;
        const fan = await newDiner(city.server);
        const acknowledged: string[] = [];
        let {server} = city;
        onTestFinished(async () => void (await server.stop()));

        for (let round = 0; round < kills; round++) {
            const restaurants = await Promise.all([1, 2, 3, 4, 5, 6].map(() => manager.createRestaurant()));
            await Promise.all(restaurants.map(({id}) => fan.ok('PUT', `/favourites/${id}`)));
            const pids = [...server.workerPids(), server.pid];
            const killAt = acknowledged.length + 1 + (round % 7);
            await Promise.allSettled(
                restaurants.map(async restaurant => {
                    for (let day = 1; day <= 7; day++) {
                        acknowledged.push((await manager.publish(restaurant, {date: addDays(date, day)})).id);
                        if (acknowledged.length === killAt) {
                            pids.forEach(pid => process.kill(pid, 'SIGKILL'));
                        }
                    }
                }),
            );
            expect(await server.stop('SIGKILL')).toBe(null);
            manager.backend = fan.backend = server = await serve(env, args);
        }

        const stored = await inDatabase(env, database =>
            database.read(db => db.rows<{id: string}>('SELECT id FROM menus WHERE date > :date', {date})),
        );
        expect(acknowledged.length).toBeGreaterThan(kills * 2);
        expect(stored.map(({id}) => id)).toEqual(expect.arrayContaining(acknowledged));
        const told: any[] = [];
        await until(async () => told.push(...(await fetched(fan, `after=${told.at(-1)?.id ?? 0}`))) >= stored.length);
        expect(new Set(told.map(({restaurantId, body}) => restaurantId + body)).size).toBe(stored.length);
        expect(told).toHaveLength(stored.length);
    },
    600_000,
);

test.each(LAYOUTS)('SIGTERM to $name, even twice, finishes the request in hand, then exits', async ({args}) => {
    const {server, manager} = await openCity(await newSettings(), args);
    const body = Buffer.from(JSON.stringify(restaurantInput({name: 'Le Dernier Service'})));
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(
        `POST /restaurants HTTP/1.1\r\nhost: localhost\r\nauthorization: ${manager.headers.authorization}\r\n` +
            `content-type: application/json\r\ncontent-length: ${body.length}\r\nexpect: 100-continue\r\n\r\n`,
    );
    await once(socket, 'readable');

    const exited = server.stop('SIGTERM');
    await until(() => fetch(`${server.url}/health`).then(() => false, Boolean));
    process.kill(server.pid, 'SIGTERM');
    socket.write(body);

    expect(await text(socket)).toMatch(/HTTP\/1.1 200 OK[^]*Le Dernier Service/);
    expect(await exited).toBe(0);
});

test.runIf(onPostgres)('while PostgreSQL is away, memory answers and the rest says 503, until it returns', async () => {
    const {relay, server, manager, restaurant, rename, listedName} = await behindRelay(await newSettings());
    const visitor = new Visitor(server);

    relay.cut();
    expect(await rename('Jamais')).toMatchObject(UNAVAILABLE);
    expect(await manager.get('/me')).toMatchObject(UNAVAILABLE);
    expect(await visitor.get('/health')).toMatchObject(UNAVAILABLE);
    expect((await visitor.get(`/i/${'t'.repeat(32)}`)).status).toBe(503);
    // A 401 would sign the user out.
    const newcomer = Object.assign(new Member(server), {headers: {authorization: 'Bearer unseen'}});
    expect(await newcomer.get(`/restaurants/nearby?${searching()}`)).toMatchObject(UNAVAILABLE);
    expect(await listedName()).toBe(restaurant.name);

    relay.mend();
    await until(async () => (await rename('Le Retour')).status === 200);
    expect([await listedName(), (await visitor.get('/health')).body]).toEqual(['Le Retour', {status: 'ok'}]);
});

test.runIf(onPostgres)('a connection that falls silent in mid-write hangs no request, and frees the lock', async () => {
    const {relay, rename, listedName} = await behindRelay(await newSettings());

    relay.silenceAfter('UPDATE "restaurants"');
    const answers = await Promise.all(Array.from({length: 40}, () => rename('Jamais')));
    expect(answers).toMatchObject(Array(40).fill(UNAVAILABLE));

    relay.mend();
    await until(async () => (await rename('Le Retour')).status === 200);
    expect(await listedName()).toBe('Le Retour');
});

/** PostgreSQL is made to give its own error for it; SQLite's process may grow no file. */
async function fillDisk(env, {pid}) {
    if (!onPostgres) {
        const limit = bytes => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
        limit(0);
        return () => limit('unlimited');
    }
    const run = sql => inDatabase(env, database => database.write(db => db.rows(sql)));
    await run(`CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
               CREATE TRIGGER no_room BEFORE INSERT ON changes EXECUTE FUNCTION no_room()`);
    return () => run('DROP FUNCTION no_room CASCADE');
}

test.runIf(onPostgres || canLimitFiles)('a full disk refuses writes whole, until there is room again', async () => {
    const env = await newSettings();
    const {server, manager, restaurant, rename, listedName} = await openCity(env);

    const makeRoom = await fillDisk(env, server);
    expect(await rename('Jamais')).toMatchObject(UNAVAILABLE);
    expect((await manager.ok('GET', `/restaurants/${restaurant.id}`)).restaurant).toEqual(restaurant);
    await until(() => server.printed.some(line => /"cause":"(SQLITE_IOERR_WRITE|53100)"/.test(line)));
    const health = async path => (await manager.get(path)).status;
    expect([await health('/health'), await health('/health/reads')]).toEqual([503, 200]);

    await makeRoom();
    expect(await health('/health')).toBe(200);
    expect((await rename('Le Retour')).status).toBe(200);
    expect(await listedName()).toBe('Le Retour');
});

test('while another process holds the write lock, Nearby answers and a write waits its turn', async () => {
    const env = await newSettings();
    const {restaurant, rename, listedName} = await openCity(env);
    let renamed;

    await inDatabase(env, database =>
        database.write(async () => {
            renamed = rename('Le Patient');
            for (let look = 0; look < 20; look++) {
                expect(await listedName()).toBe(restaurant.name);
            }
        }),
    );

    expect((await renamed).status).toBe(200);
});

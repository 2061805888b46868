import fs from 'node:fs';
import {syncBuiltinESMExports} from 'node:module';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {packageFile} from '../src/packageFile';
import {newDiner, newManager, signIn, Visitor} from './support/cast';
import {dailymenu} from './support/commands';
import {stateOf} from './support/contents';
import {startMailServer} from './support/mailServer';
import {photoForm} from './support/scene';
import {newStorage, onPostgres} from './support/storage';
import {startTestServer, type TestServerOptions} from './support/testServer';
import {until} from './support/useNotifications';
import {useServer} from './support/useServer';

const server = useServer();

async function start(options: TestServerOptions) {
    const started = await startTestServer(options);
    onTestFinished(started.stop);
    return started;
}

const sending = (backend, headers) => Object.assign(new Visitor(backend), {headers: {...headers}});

test.each([
    ['without STARTTLS gets neither the password nor a code', ['STARTTLS'], 503, []],
    ['with STARTTLS gets both, encrypted', [], 204, [true]],
])('a mail server beyond loopback %s', async (_name, disabledCommands, status, logins) => {
    const secured: boolean[] = [];
    const onAuth = (_auth, {secure}, done) => done(null, {user: secured.push(secure)});
    const mail = await startMailServer(0, {disabledCommands, allowInsecureAuth: true, onAuth});
    onTestFinished(async () => void (await mail.stop()));
    // 0.0.0.0 is no loopback address, yet leads to the test's own server, whose certificate is self-signed.
    const SMTP_URL = `smtp://bea:secret@0.0.0.0:${mail.port}?ignoreTLS=true&tls.rejectUnauthorized=false`;
    const visitor = new Visitor(await start({env: {...mail.env, SMTP_URL}}));

    expect((await visitor.post('/auth/otp/request', {email: 'bea@example.com'})).status).toBe(status);
    expect([secured, mail.mails.length]).toEqual([logins, logins.length]);
});

describe("the operator's powers", () => {
    const run = (...args: string[]) => dailymenu(args, server.env);

    test('an address that no account has is refused, unless told to create it', async () => {
        const {id} = await (await newManager(server)).createRestaurant();
        const before = await stateOf(server);

        for (const command of [
            ['grant', 'moderator'],
            ['transfer', id],
        ]) {
            expect(await run(...command, 'tpyo@example.com')).toMatchObject({
                code: 1,
                stderr: expect.stringMatching(/No account has the address tpyo@example.com.*--create/),
            });
        }
        expect(await stateOf(server)).toEqual(before);
    });

    test('moderators are listed, and one who is revoked loses the queue at once', async () => {
        const listed = async () => (await run('list', 'moderators')).stdout.split('\n').slice(1, -1);
        await run('grant', 'moderator', 'maud@example.com', '--create');
        const maud = await signIn(server, 'maud@example.com');
        expect([await listed(), (await maud.get('/reports')).status]).toEqual([['maud@example.com'], 200]);

        expect((await run('revoke', 'moderator', 'Maud@example.com')).code).toBe(0);

        expect([await listed(), (await maud.get('/reports')).status]).toEqual([['There is no moderator.'], 403]);
        expect((await run('revoke', 'moderator', 'maud@example.com')).stderr).toContain('is not a moderator');
    });
});

describe('behind a proxy', () => {
    test.each([
        ['that is not named', {}, 'x-forwarded-for'],
        ['that is not the one named', {TRUST_PROXY: '10.0.0.1'}, 'x-forwarded-for'],
        ['that sends no X-Forwarded-For', {TRUST_PROXY: '127.0.0.1'}, 'x-real-ip'],
    ])('%s, requests are refused, and the log says why once', async (_name, env, header) => {
        const proxied = await start({storage: server, env: {RATE_LIMITS: 'on', ...env}});
        const ask = () => sending(proxied, {[header]: '203.0.113.1'}).get('/auth/config');

        expect([await ask(), await ask()]).toMatchObject(Array(2).fill({status: 503, body: {code: 'proxyNotTrusted'}}));
        expect(proxied.printed).toEqual([expect.stringMatching(/"proxy":"127.0.0.1".*TRUST_PROXY/)]);
        expect((await new Visitor(proxied).get('/health')).status).toBe(200);
    });

    test('that adds no header, the first 429 is logged', async () => {
        const proxied = await start({storage: server, env: {RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1'}});
        const visitor = new Visitor(proxied);

        await until(async () => (await visitor.post('/auth/otp/request', {email: 'a@example.com'})).status === 429);

        expect(proxied.printed.filter(line => line.includes('X-Forwarded-For'))).toHaveLength(1);
    });
});

test('an access token that a refresh has withdrawn stops working on every server', async () => {
    const [other, diner] = [await start({storage: server}), await newDiner(server)];
    const [here, there] = [sending(server, diner.headers), sending(other, diner.headers)];
    await Promise.all([here.ok('GET', '/me'), there.ok('GET', '/me')]);

    for (let round = 0; round < 2; round++) {
        diner.hold(await diner.ok('POST', '/auth/refresh', {refreshToken: diner.refreshToken}));
    }

    expect((await here.get('/me')).status).toBe(401);
    await until(async () => (await there.get('/me')).status === 401);
});

test('a server that runs through a restore forgets the sign-ins, restaurants and streets that are gone', async () => {
    const [running, files] = [await start({}), await newStorage(false)];
    onTestFinished(files.remove);
    const backup = join(files.folder, 'city.backup');
    const manager = await newManager(running);
    const {restaurant} = await manager.openWithMenu({name: 'Avant'});
    await dailymenu(['backup', backup], running.env);
    await dailymenu(['import', 'addresses', packageFile('server/test/fixtures/addresses-ban.csv')], running.env);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name: 'Après'});
    await manager.openWithMenu({name: 'Le Nouveau'});
    const latecomer = sending(running, (await signIn(running, manager.user.authSubject)).headers);
    const streets = async () =>
        (await manager.ok('GET', '/geocode?q=12 avenue foch nancy')).items.filter(({kind}) => kind !== 'town');
    await latecomer.ok('GET', '/me');
    expect(await streets()).not.toEqual([]);

    // SQLite's file cannot be replaced under a server, so there the tables are emptied.
    const emptying = onPostgres
        ? ['DROP SCHEMA public CASCADE; CREATE SCHEMA public']
        : running.database.tables.map(({options}) => `DELETE FROM ${options.name}`).reverse();
    await running.database.write(async db => {
        for (const sql of emptying) {
            await db.rows(sql);
        }
    });
    expect(await dailymenu(['restore', backup], running.env)).toMatchObject({code: 0});

    const names = async () => (await manager.nearby()).items.map(item => item.restaurant.name);
    await until(async () => String(await names()) === 'Avant');
    expect((await latecomer.patch('/me', {displayName: 'Intrus'})).status).toBe(401);
    expect(await streets()).toEqual([]);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name: 'Encore'});
    expect(await names()).toEqual(['Encore']);
});

describe('with only the reserve left', () => {
    async function expectReserveKept(backend) {
        const manager = await newManager(backend);
        const {restaurant} = await manager.openWithMenu();
        const refused = {status: 503, body: {code: 'diskNearlyFull'}};

        expect(await manager.post(`/restaurants/${restaurant.id}/photos`, photoForm())).toMatchObject(refused);
        expect(await manager.get('/health')).toMatchObject(refused);
        expect((await manager.get('/health/reads')).status).toBe(200);
        expect((await manager.post('/auth/refresh', {refreshToken: manager.refreshToken})).status).toBe(200);
    }

    test('of DATABASE_MAX_GB, photos are refused, /health says so, and the rest goes on', async () => {
        await expectReserveKept(await start({storage: server, env: {DATABASE_MAX_GB: '0.0001'}}));
    });

    test.skipIf(onPostgres)("of SQLite's disk, likewise", async () => {
        const disk = vi.spyOn(fs, 'statfsSync').mockReturnValue({bsize: 1000, blocks: 2e7, bavail: 9e5} as any);
        syncBuiltinESMExports();
        onTestFinished(() => (disk.mockRestore(), syncBuiltinESMExports()));

        await expectReserveKept(server);
    });
});

import {readdirSync} from 'node:fs';
import {expect, onTestFinished, test, vi} from 'vitest';
import {Member, newDiner, TODAY} from './support/cast';
import {dailymenu, serve} from './support/commands';
import {newStorage} from './support/storage';
import {startTestServer} from './support/testServer';

test('the sample has menus in each city, of its own database, renewed every day', async () => {
    const server = await startTestServer({sample: true, env: {DATABASE_URL: 'postgres://127.0.0.1:1/never'}});
    onTestFinished(server.stop);
    const diner = await newDiner(server);
    const {mode, sampleCities} = await diner.ok('GET', '/auth/config');

    expect([mode, sampleCities.length]).toEqual(['sample', 4]);
    for (const {lat, lon} of sampleCities) {
        const {items, total} = await diner.nearby({lat, lon});
        expect(total).toBeGreaterThan(25);
        expect(new Set(items.map(item => item.menu.price)).size).toBeGreaterThan(8);
        expect(
            items.filter(({restaurant: {phone}}) => phone && !/^\+33(19900|26191|46571|53649)\d{4}$/.test(phone)),
        ).toEqual([]);
    }
    expect(readdirSync(server.env.DATA_DIR).filter(name => !name.startsWith('sample.'))).toEqual([]);

    const {items} = await diner.nearby({limit: 100});
    const courses = items.flatMap(item => item.menu.courses);
    expect(new Set(courses.flatMap(course => course.diets ?? [])).size).toBe(5);
    expect(new Set(items.flatMap(item => item.restaurant.services)).size).toBe(3);
    expect(items.some(({menu}) => menu.mainPrice < menu.formulaPrice && menu.mainPrice && menu.formulaKind)).toBe(true);
    expect(items.every(({restaurant}) => restaurant.lunchDays.includes(2))).toBe(true);

    const {menu} = (await diner.nearby()).items.find(item => item.menu.likeCount > 0);
    expect(menu.date).toBe(TODAY);
    expect(await diner.ok('PUT', `/menus/${menu.id}/like`)).toEqual({likeCount: menu.likeCount + 1});

    await server.setTime('2027-03-14T20:00:00Z');
    await vi.waitFor(async () => expect((await diner.nearby()).items[0].menu.date).toBe('2027-03-14'), 60_000);
});

test('the stand-in takes 000000 for any address, scripts a notification, and writes no file', async () => {
    const storage = await newStorage();
    const server = await serve(storage.env, ['--stand-in']);
    onTestFinished(async () => void (await server.stop(), await storage.remove()));
    const diner = new Member(server);

    diner.hold(await diner.ok('POST', '/auth/otp/verify', {email: 'anyone@example.com', code: '000000'}));

    expect((await diner.nearby()).total).toBeGreaterThan(25);
    expect((await diner.ok('GET', '/me/notifications?waitSeconds=30')).items).toMatchObject([{kind: 'menu'}]);
    expect(readdirSync(storage.folder)).toEqual([]);
});

test("the sample's restaurants accept a booking by themselves", async () => {
    const server = await startTestServer({sample: true});
    onTestFinished(server.stop);
    const diner = await newDiner(server);
    const restaurantId = (await diner.nearby()).items[0].restaurant.id;

    await diner.ok('POST', '/bookings', {restaurantId, date: TODAY, time: '12:30', partySize: 2});

    expect((await diner.ok('GET', '/me/bookings')).items).toMatchObject([{status: 'accepted'}]);
});

const MAIL = {SMTP_URL: 'smtp://localhost', MAIL_FROM: 'menus@example.com'};
const RELEASED_BACKUP = `${import.meta.dirname}/releases/0.1.0/backup.gz`;

test.each([
    [['serve', '--host', '0.0.0.0'], {}, 'SMTP_URL'],
    [['serve'], {PUBLIC_URL: 'https://menus.example.com'}, 'SMTP_URL'],
    [['serve', '--stand-in', '--host', '0.0.0.0'], {}, 'loopback only'],
    [['serve', '--sample', '--host', '0.0.0.0'], {RATE_LIMITS: 'off'}, 'loopback only'],
    [['serve'], {DATABASE_URL: 'mysql://localhost/menus'}, 'DATABASE_URL'],
    [['serve'], {DATABASE_URL: 'postgres://localhost/live'}, 'DATA_DIR and DATABASE_URL'],
    [['serve', '--data', 'trial'], {DATABASE_URL: 'postgres://localhost/live'}, 'two databases'],
    [['restore', RELEASED_BACKUP, '--data', 'trial'], {DATABASE_URL: 'postgres://localhost/live'}, 'two databases'],
    [['serve'], {...MAIL, PUBLIC_URL: 'https://menus.example.com'}, 'TRUST_PROXY'],
    [['serve'], {...MAIL, PUBLIC_URL: 'http://menus.example.com'}, 'TRUST_PROXY'],
    [['serve'], {DATABASE_MAX_GB: 'much'}, 'DATABASE_MAX_GB'],
    [['serve'], {TILE_URL: 'https://tiles.example.com'}, 'TILE_URL'],
    [['grant', 'moderator', 'someone@example.com'], {}, 'no database'],
])('%j with %j fails in one line, and creates nothing', async (args, env, cause) => {
    const storage = await newStorage();
    onTestFinished(storage.remove);

    const {code, stderr} = await dailymenu(args, {...storage.env, ...env});

    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
    expect(readdirSync(storage.folder)).toEqual([]);
});

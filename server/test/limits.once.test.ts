import {readFileSync} from 'node:fs';
import {request} from 'node:http';
import {addDays} from '@dailymenu/core/parisTime';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {newAuthenticator} from './support/authenticator';
import {menuInput, newDiner, restaurantInput, searching, Visitor} from './support/cast';
import {serve} from './support/commands';
import {addPasskey, newPeople, newScene, photoForm, PICTURE, SCENE_SETTINGS} from './support/scene';
import {newStorage} from './support/storage';

const MB = 1024 * 1024;
let storage, server, people, scene;

beforeAll(async () => {
    storage = await newStorage();
    server = await serve({...storage.env, ...SCENE_SETTINGS, NODE_OPTIONS: '--max-old-space-size=192'});
    people = await newPeople(server);
    scene = await newScene(people);
});
afterAll(async () => {
    await server.stop();
    await storage.remove();
});

const inParallel = (count, call) => pLimit(10).map(Array(count).keys(), call) as Promise<any[]>;
const letters = count => 'é'.repeat(count);
const courses = (count, name = 'Plat') => Array(count).fill({type: 'main', name});
const edit = changes => people.owner.patch(`/restaurants/${scene.restaurant.id}`, restaurantInput(changes));
const post = (changes, days = 0) =>
    people.owner.put(`/menus/${addDays(scene.today, days)}`, menuInput(scene.restaurant, changes));
const book = (changes, days) =>
    people.diner.post('/bookings', {...scene.lunch, partySize: 2, date: addDays(scene.today, days), ...changes});
const look = search => people.diner.get(`/restaurants/nearby?${searching(search)}`);
const report = reason => people.diner.post('/reports', {targetType: 'menu', targetId: scene.menu.id, reason});
const upload = bytes => people.owner.post(`/restaurants/${scene.restaurant.id}/photos`, photoForm(bytes));

test.each([
    ['email', 254, n => people.stranger.post('/auth/otp/request', {email: '@example.com'.padStart(n, 'a')})],
    ['displayName', 50, n => people.diner.patch('/me', {displayName: letters(n)})],
    ['name', 80, n => edit({name: letters(n)})],
    ['address', 200, n => edit({address: letters(n)})],
    ['courses', 30, n => post({courses: courses(n, letters(120))})],
    ['courses.0.name', 120, n => post({courses: courses(1, letters(n))})],
    ['price', 500, price => post({price})],
    ['date', 366, days => post({}, days)],
    ['note', 200, n => book({note: letters(n)}, 2)],
    ['partySize', 12, partySize => book({partySize}, 3)],
    ['date', 14, days => book({}, days)],
    ['reason', 500, n => report(letters(n))],
    ['radiusKm', 10, radiusKm => look({radiusKm})],
    ['limit', 100, limit => look({limit})],
    ['filters.text', 80, n => look({filters: {text: letters(n)}})],
    ['q', 200, n => people.diner.get(`/geocode?q=${letters(n)}`)],
])('%s may reach %i, and no more', async (field, limit, call) => {
    expect(await call(limit + 1)).toMatchObject({status: 422, body: {fields: {[field]: expect.any(String)}}});
    expect((await call(limit)).status).toBeLessThan(300);
});

/** Sends a body that has no end, and gives the status with which the server stops it. */
function sendEndlessly(method, path, type, opening = '') {
    return new Promise<number>((resolve, reject) => {
        const call = request(server.url + path, {method, headers: {...people.owner.headers, 'content-type': type}});
        const filler = Buffer.alloc(MB, 'a');
        let sent = 0;
        const more = () => (++sent > 200 ? reject(new Error('200 MB were taken')) : call.write(filler));
        call.on('response', ({statusCode}) => (resolve(statusCode!), call.destroy()));
        // The server may hang up before the client has read why.
        call.on('error', () => resolve(413)).on('drain', more);
        call.write(opening);
        more();
    });
}

test('a body past 64 kB is refused, and one without an end is cut off', async () => {
    const photos = `/restaurants/${scene.restaurant.id}/photos`;
    const part = name => `--x\r\ncontent-disposition: form-data; name="photo"${name}\r\n\r\n`;

    expect(await edit({address: 'a'.repeat(65_536)})).toMatchObject({status: 413, body: {code: 'tooLarge'}});
    expect(await sendEndlessly('PATCH', '/me', 'application/json')).toBe(413);
    expect(await sendEndlessly('POST', `/i/${scene.invitation.token}`, 'application/x-www-form-urlencoded')).toBe(413);
    for (const opening of [part('; filename="a.jpg"'), part(''), '']) {
        expect(await sendEndlessly('POST', photos, 'multipart/form-data; boundary=x', opening)).toBe(413);
    }
});

test('a photo past 10 MB or 50 megapixels is refused, as is a seventh', async () => {
    const vast = await sharp({create: {width: 7100, height: 7100, channels: 3, background: 'white'}})
        .png({compressionLevel: 1})
        .toBuffer();

    expect((await upload(Buffer.alloc(10 * MB + 1))).body.code).toBe('photoTooLarge');
    expect((await upload(vast)).body.code).toBe('photoTooLarge');
    const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(end => upload(Buffer.from([...PICTURE, end]))));
    expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 200, 200, 200, 422]);
});

test('an account holds 20 passkeys, even if the ceremony began before', async () => {
    const early = await people.otherManager.ok('POST', '/me/passkeys/options');
    for (let count = 0; count < 20; count++) {
        await addPasskey(people.otherManager);
    }

    await expect(addPasskey(people.otherManager)).rejects.toThrow('tooManyPasskeys');
    const credential = newAuthenticator(SCENE_SETTINGS.PUBLIC_URL).create(early);
    expect((await people.otherManager.post('/me/passkeys', credential)).status).toBe(409);
});

test.each([
    ['GET /me/like-ids', 1200],
    ['POST /restaurants/absent/photos', 30],
    ['POST /bookings', 30],
    ['POST /reports', 30],
    ['POST /auth/passkey/options', 120],
])('%s is answered %i times in a row, and then refused', async (route, limit) => {
    const [method, path] = route.split(' ');
    const member = await newDiner(server);
    const statuses = await inParallel(limit + 1, async () => (await member.send(method, path)).status);

    // Signing up took one of the account's calls.
    expect(statuses.filter(status => status === 429).length).toBeOneOf([1, 2]);
});

test('a network address has 200 unused codes at most, and 3,000 calls a minute', async () => {
    const {stranger, diner} = people;
    const asked = await inParallel(201, n => stranger.post('/auth/otp/request', {email: `n${n}@example.com`}));
    const called = await inParallel(3001, () => stranger.get('/auth/config'));

    // The tests above have used a few of both.
    expect(asked.filter(({status}) => status === 204).length).toBeOneOf([199, 200]);
    expect(called.filter(({status}) => status === 200).length).toBeGreaterThan(2700);
    expect(called.at(-1)).toMatchObject({status: 429, body: {code: 'tooManyRequests'}});
    expect((await diner.get('/me')).status).toBe(200);
});

test('a network address may try 3,000 bad tokens a minute, and those who are signed in there carry on', async () => {
    const guesser = Object.assign(new Visitor(server), {headers: {authorization: 'Bearer made-up'}});
    const tried = await inParallel(3000, () => guesser.get('/me'));

    expect(tried.filter(({status}) => status === 401).length).toBeGreaterThan(2700);
    expect([(await guesser.get('/me')).status, (await people.diner.get('/me')).status]).toEqual([429, 200]);
});

test.runIf(process.platform === 'linux')('through all that, the server stayed under 400 MB', () => {
    const peakKilobytes = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))![1];

    expect(Number(peakKilobytes)).toBeLessThan(400 * 1024);
});

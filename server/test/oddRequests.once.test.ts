import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {newManager, searching, Visitor} from './support/cast';
import {startTestServer} from './support/testServer';
import {useServer} from './support/useServer';

const server = useServer({env: {RATE_LIMITS: 'on'}});
let manager;

beforeAll(async () => {
    manager = await newManager(server);
});

async function raw(request: string) {
    const answer = await text(connect(Number(new URL(server.url).port), '127.0.0.1').end(request));
    return [Number(answer.split(' ')[1]), JSON.parse(answer.split('\r\n\r\n')[1]).code];
}

test.each([
    ['/restaurants/100%', 422, 'invalid'],
    ['/%E0%A4%A', 404, 'notFound'],
    [`/restaurants/${'a'.repeat(2000)}`, 422, 'invalid'],
    [`/geocode?q=${'a'.repeat(20_000)}`, 413, 'tooLarge'],
])('an odd address gets an error of the usual shape (%#)', async (path, status, code) => {
    expect(await manager.get(path)).toMatchObject({status, body: {code, message: expect.any(String)}});
});

test('so does what is hardly HTTP', async () => {
    expect(await raw('BONJOUR\r\n\r\n')).toEqual([400, 'unreadable']);
    expect(await raw('GET http://%/% HTTP/1.0\r\n\r\n')).toEqual([404, 'notFound']);
});

test('callers who hang up at once are no error, and cost those beside them nothing', async () => {
    const sockets = Array.from({length: 100}, () => connect(Number(new URL(server.url).port), '127.0.0.1'));
    await Promise.all(sockets.map(socket => once(socket, 'connect')));
    const request = 'GET /r/nowhere HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\r\n';
    sockets.forEach(socket => socket.write(request));
    const staying = sockets.filter((socket, index) => index % 2 === 0 || !socket.resetAndDestroy());

    const answers = await Promise.all(staying.map(socket => text(socket)));
    expect(answers.map(answer => answer.split(' ')[1])).toEqual(Array(50).fill('404'));
    expect(server.printed.filter(line => line.includes('failed'))).toEqual([]);
});

test('a link with a stray % gets a page', async () => {
    const {status, headers} = await new Visitor(server).get('/i/abc%');

    expect([status, headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
});

test.each([
    ['DELETE', '/me/discovery-history', '', 204],
    ['PATCH', '/me', '', 422],
    ['PATCH', '/me', '{"displayName":', 422],
    ['PATCH', '/me', '{"__proto__":{"roles":["moderator"]}}', 422],
])('%s %s labelled as JSON with the body %j gives %i', async (method, path, body, status) => {
    const headers = {...manager.headers, 'content-type': 'application/json'};

    expect((await fetch(server.url + path, {method, headers, body})).status).toBe(status);
});

test.each(['application/x-www-form-urlencoded', 'text/plain'])('%s is refused only with a body', async type => {
    const headers = {...manager.headers, 'content-type': type};
    const withBody = await fetch(`${server.url}/me`, {method: 'PATCH', headers, body: '{}'});
    const without = await fetch(`${server.url}/me/invitations/adopt`, {method: 'POST', headers, body: ''});

    expect([withBody.status, (await withBody.json()).code, without.ok]).toEqual([422, 'unreadable', true]);
});

test('an optional value may be null, or empty in a query', async () => {
    const restaurant = await manager.createRestaurant();
    const menu = await manager.publish(restaurant, {courses: [{type: 'main', name: 'Quenelle', dishTags: null}]});
    const edited = await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {lat: null, lon: null});
    const filters = {cuisines: null, text: null, mainOnly: null, maxPrice: null};

    expect(edited).toEqual(restaurant);
    expect((await manager.nearby({filters, cursor: ''})).items).toMatchObject([{restaurant, menu}]);
    expect(await manager.ok('GET', '/me/notifications?after=')).toEqual({items: []});
});

test("Fastify's own warnings quote neither an error nor an address", () => {
    const err = new Error('Reply was already sent in "/i/secret-token"');

    server.app.log.warn({err});
    server.app.log.error({req: {method: 'GET', url: '/i/secret-token'}, err}, err.message);

    expect(server.printed.slice(-2)).toEqual(Array(2).fill(expect.stringContaining('oddRequests.once.test.ts')));
    expect(server.printed.join()).not.toContain('secret-token');
});

test('metrics count by route pattern, on a port of their own', async () => {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const {port} = probe.address() as AddressInfo;
    const env = {METRICS_PORT: String(port)};
    await expect(startTestServer({env, storage: server})).rejects.toThrow('EADDRINUSE');
    await once(probe.close(), 'close');
    const measured = await startTestServer({env});
    onTestFinished(measured.stop);
    const member = await newManager(measured);

    await member.ok('GET', `/restaurants/nearby?${searching()}`);
    await member.get('/invitations/secret-token');
    expect((await member.get('/metrics')).status).toBe(404);

    const figures = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    expect(figures).toContain('_seconds_count{method="GET",route="/restaurants/nearby",status="200"} 1');
    expect(figures).toContain('_seconds_count{method="GET",route="/invitations/:token",status="404"} 1');
    expect(figures).toContain('process_resident_memory_bytes');
    expect(figures).not.toContain('secret-token');
});

import {subscribe} from 'node:diagnostics_channel';
import {beforeAll, expect, test} from 'vitest';
import {stateOf} from './support/contents';
import {EVERY_ROUTE, EVERY_ROUTE_SETTINGS, send} from './support/everyRoute';
import {newPeople, newScene} from './support/scene';
import {useServer} from './support/useServer';

const served: string[] = [];
subscribe('fastify.initialization', ({fastify}: any) =>
    fastify.addHook('onRoute', ({method, url}) => served.push(...[method].flat().map(each => `${each} ${url}`))),
);

const server = useServer({env: EVERY_ROUTE_SETTINGS});
let people, sceneToRead;

beforeAll(async () => {
    people = await newPeople(server);
    sceneToRead = await newScene(people);
});

test('the table holds every route of the server', () => {
    expect(Object.keys(EVERY_ROUTE).sort()).toEqual(served.filter(route => !route.startsWith('HEAD ')).sort());
});

test.each(Object.keys(EVERY_ROUTE))('%s', async route => {
    const [statuses, call] = EVERY_ROUTE[route];
    const scene = route.startsWith('GET ') || !call ? sceneToRead : await newScene(people);
    const refusedFirst = Object.entries(statuses).sort(([, a], [, b]) => b - a);

    for (const [name, expected] of refusedFirst) {
        const caller = people[name];
        const request = (await call?.({...scene, ...people, server, caller})) ?? {};
        const before = expected >= 400 && (await stateOf(server));

        const {status, body} = await send(caller, route, request);

        expect.soft(status, `as ${name}: ${body.message}`).toBe(expected);
        if (before) {
            expect.soft(await stateOf(server), `after refusing ${name}`).toEqual(before);
        }
        const addresses = JSON.stringify(body).match(/user\d+-\d+@example\.com/g) ?? [];
        expect.soft(addresses.filter(address => address !== caller.user?.authSubject)).toEqual([]);
    }
});

import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {Visitor} from './support/cast';
import {stateOf} from './support/contents';
import {asText, EVERY_ROUTE, EVERY_ROUTE_SETTINGS, send} from './support/everyRoute';
import {newPeople, newScene, photoForm, PICTURE} from './support/scene';
import {useServer} from './support/useServer';

const RUNS = {seed: Number(process.env.FUZZ_SEED ?? 2027), numRuns: Number(process.env.FUZZ_RUNS ?? 25)};

const server = useServer({env: EVERY_ROUTE_SETTINGS});
let people;

beforeAll(async () => {
    people = await newPeople(server);
});

const cursor = position => Buffer.from(JSON.stringify(position)).toString('base64url');
const oddValue = fc.oneof(
    fc.constantFrom(undefined, null, true, [], {}, [null], {toString: 1}, {length: 1e9}, Array(500).fill('meat')),
    fc.constantFrom(0, -1, 0.1, 90, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324, 'NaN', '1e400', '0x10'),
    fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', "' OR ''='", '%_\\', ':id $1 ?', '<b>', '{{t}} $t(a)', '../..'),
    fc.constantFrom('__proto__', 'constructor', 'é'.repeat(300), '🍽'.repeat(40), 'a'.repeat(5000)),
    fc.constantFrom('2027-02-30', '0000-01-01', '9999-12-31', '2027-03-28', '2027-03-09', '24:00', '02:30', '00:00'),
    fc.array(fc.jsonValue({maxDepth: 0}), {maxLength: 4}).map(cursor),
    fc.string({unit: 'binary'}),
    fc.jsonValue({maxDepth: 2}),
);

/** The same value with a slip in it, where it has a shape to keep. */
function nearly(value, at: number) {
    if (value instanceof FormData) {
        return photoForm(at % 2 ? PICTURE.subarray(0, at % PICTURE.length) : PICTURE.with(at % PICTURE.length, at));
    }
    if (typeof value === 'string') {
        const index = at % (value.length + 1);
        return value.slice(0, index) + ['', '0', '9', 'é', '\0', '-'][at % 6] + value.slice(index + 1);
    }
    return typeof value === 'number' ? value * [-1, 0.5, 1.0001, 1000][at % 4] : [value, value].flat();
}

const isPlain = value => value?.constructor === Object || Array.isArray(value);
const pathsIn = (value): string[][] =>
    isPlain(value)
        ? Object.keys(value).flatMap(key => [[key], ...pathsIn(value[key]).map(rest => [key, ...rest])])
        : [];

function changed(value, [key, ...rest]: string[], change) {
    if (key === undefined) {
        return change(value);
    }
    return Object.assign(Array.isArray(value) ? [...value] : {...value}, {[key]: changed(value[key], rest, change)});
}

const asPlain = call => (call.body instanceof URLSearchParams ? {...call, body: Object.fromEntries(call.body)} : call);
const placesIn = call => pathsIn(asPlain(call)).filter(([part, key]) => part === 'body' || key !== undefined);
// A path or a form holds text alone, and no half of a surrogate pair.
const asTexts = (fields = {}) =>
    Object.entries(fields).map(([name, value]) => [name, `${asText(value)}`.toWellFormed()]);

/** The call with one of its values, at any depth, changed. */
function spoiled(call, place: string[], change) {
    const {params, query, body} = changed(asPlain(call), place, change);
    const isForm = call.body instanceof URLSearchParams && isPlain(body);
    return {
        params: Object.fromEntries(asTexts(params)),
        query,
        body: isForm ? new URLSearchParams(asTexts(body)) : body,
    };
}

const damage = fc.record({
    place: fc.noBias(fc.nat(9999)),
    slip: fc.option(fc.noBias(fc.nat(9999)), {freq: 2}),
    odd: oddValue,
});

const oddHeaders = fc.dictionary(
    fc.constantFrom('accept-language', 'accept-encoding', 'content-type', 'cookie', 'range', 'user-agent'),
    fc.oneof(
        fc.string(),
        fc.constantFrom('guest=%00', 'guest=%', '*;q=0', 'text/plain', 'multipart/form-data', 'bytes=9-1'),
    ),
    {minKeys: 1},
);

// A wrong code costs a try, and a failed passkey ceremony its challenge.
const REFUSAL_COSTS = /^POST (\/auth\/(otp|passkey)\/verify|\/me\/passkeys)$/;

test.each(Object.keys(EVERY_ROUTE))('%s', async route => {
    const [statuses, validCall] = EVERY_ROUTE[route];
    const caller = people[['stranger', 'host', 'owner', 'moderator'].find(name => statuses[name] < 400) ?? 'host'];
    const call = (await validCall?.({...(await newScene(people)), ...people, server, caller})) ?? {};
    const writes = !route.startsWith('GET ');
    let state = await stateOf(server);

    const places = placesIn(call);
    const requests = [
        // PostgreSQL refuses this character, so no field is left to chance.
        ...places.map(place => spoiled(call, place, () => 'a\0b')),
        ...fc
            .sample(damage, validCall ? RUNS : 0)
            .map(({place, slip, odd}) =>
                spoiled(call, places[place % places.length], value => (slip === null ? odd : nearly(value, slip))),
            ),
        ...fc.sample(oddHeaders, {...RUNS, numRuns: RUNS.numRuns / 5}).map(headers => ({...call, headers})),
    ];
    for (const request of requests) {
        const sender = Object.assign(new Visitor(server), {headers: {...caller.headers, ...request.headers}});
        const {status, body, headers} = await send(sender, route, request);
        const about = `${JSON.stringify(request).slice(0, 600)} ${server.printed.at(-1)}`;

        expect(status, about).toBeLessThan(500);
        if (status >= 400 && !headers.get('content-type')!.startsWith('text/html')) {
            expect(body, about).toMatchObject({code: expect.stringMatching(/^[a-z]/), message: expect.any(String)});
        }
        const before = state;
        state = writes ? await stateOf(server) : state;
        if (status >= 400 && !REFUSAL_COSTS.test(route)) {
            expect(state, about).toEqual(before);
        }
    }
});

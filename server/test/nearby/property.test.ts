import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {CENTRE, newManager, northOf, searching, type Member} from '../support/cast';
import {useServer} from '../support/useServer';
import {bruteForce} from './bruteForce';

const server = useServer();

const SEED = 20_270_309;
/** The last and first minutes of days in Paris, the 23-hour and the 25-hour ones among them; then back in time. */
const MOMENTS = [
    ['2027-03-27T22:59:00Z', '2027-03-27'],
    ['2027-03-27T23:00:00Z', '2027-03-28'],
    ['2027-03-28T21:59:00Z', '2027-03-28'],
    ['2027-03-28T22:00:00Z', '2027-03-29'],
    ['2027-10-30T22:00:00Z', '2027-10-31'],
    ['2027-10-31T22:59:00Z', '2027-10-31'],
    ['2027-10-31T23:00:00Z', '2027-11-01'],
    ['2027-03-27T11:00:00Z', '2027-03-27'],
];
const DATES = [...new Set(MOMENTS.map(([, date]) => date))];

// Few values, so that ties and exact limits come up often.
const cuisines = fc.subarray([...CUISINES.slice(0, 3), ...CUISINES.slice(-2)], {maxLength: 3});
const atmospheres = fc.subarray([...ATMOSPHERES.slice(0, 2), ...ATMOSPHERES.slice(-2)], {maxLength: 3});
const price = fc.constantFrom(0, 10, 12, 14.99, 15, 15.01, 19.9, 30, 500);
const within = (degrees: number) =>
    fc.tuple(fc.integer({min: -1e6, max: 1e6}), fc.integer({min: -1e6, max: 1e6})).map(([north, east]) => ({
        lat: CENTRE.lat + (north / 1e6) * degrees,
        lon: CENTRE.lon + (east / 1e6) * degrees,
    }));
const onAnEdge = fc
    .tuple(fc.constantFrom(-1600, -500, 0, 400, 500, 800, 1600, 2000, 10_000), fc.constantFrom(0, 0.4, 0.6))
    .map(([metres, beyond]) => northOf(CENTRE, metres + beyond));

const course = (type: string) =>
    fc.record({
        type: fc.constant(type),
        name: fc.constantFrom(
            'Bœuf bourguignon',
            'Crème brûlée',
            'Riz au lait',
            'Chorizo "doux" 🌶',
            'COUSCOUS',
            'Œuf d’été',
        ),
        dishTags: fc.constantFrom<string[][]>([], ['meat'], ['fish'], ['vegetarian'], ['meat', 'fish']),
    });
const menu = fc.record({
    courses: fc.tuple(course('starter'), course('main')),
    price,
    status: fc.constantFrom('published', 'published', 'published', 'draft'),
});
const place = fc.record({
    position: fc.oneof(within(0.012), within(0.03), within(0.12), onAnEdge),
    fields: fc.record({
        name: fc.constantFrom('Chez Léon', 'Le Bœuf Couronné', 'Phở 寿司'),
        cuisines,
        atmospheres,
        avgLunchMinutes: fc.constantFrom(5, 10, 20, 25, 40),
    }),
    menus: fc.tuple(...DATES.map(() => fc.option(menu))),
});
const search = fc
    .tuple(
        fc.oneof(fc.constant(CENTRE), within(0.02)),
        fc.constantFrom(0.5, 1.6, 2, 3.333, 10),
        fc.record(
            {
                cuisines: fc.option(cuisines, {nil: undefined, freq: 2}),
                atmospheres: fc.option(atmospheres, {nil: undefined, freq: 2}),
                dishTags: fc.subarray([...DISH_TAGS]),
                mainOnly: fc.boolean(),
                maxPrice: fc.option(price, {freq: 2}),
                readyWithin: fc.constantFrom(null, null, null, 15, 30, 45, 100),
                text: fc.constantFrom('', '', '', ' !', 'boeuf', 'creme brul', 'RIZ', 'léon œuf', 'ete', '寿'),
            },
            {requiredKeys: []},
        ),
    )
    .map(([centre, radiusKm, filters]) => ({...centre, radiusKm, filters}));

const listedOn = Object.fromEntries(DATES.map(date => [date, [] as any[]]));
let manager: Member;

beforeAll(async () => {
    manager = await newManager(server);
    for (const {position, fields, menus} of fc.sample(place, {seed: SEED, numRuns: 100, unbiased: true})) {
        const restaurant = await manager.createRestaurant({...position, ...fields});
        for (const [index, date] of DATES.entries()) {
            const saved = menus[index] && (await manager.publish(restaurant, {date, ...menus[index]}));
            if (saved?.status === 'published') {
                listedOn[date].push({restaurant, menu: saved});
            }
        }
    }
});

const get = (path: string, query) => manager.ok('GET', `/restaurants/nearby${path}?${searching(query)}`);

async function checkPages(query, limit: number, date: string, {items, counts}) {
    let cursor;
    for (let start = 0; start === 0 || start < items.length; start += limit) {
        const {nextCursor, ...page} = await manager.nearby({...query, limit, ...(cursor && {cursor})});
        expect(page).toEqual({date, total: items.length, counts, items: items.slice(start, start + limit)});
        cursor = nextCursor;
    }
    expect(cursor).toBeUndefined();
}

async function checkPins(query, zoom: number, items) {
    const {total, items: pins} = await get('/pins', {...query, zoom});
    expect([total, pins.reduce((sum, pin) => sum + pin.count, 0)]).toEqual([items.length, items.length]);
    expect(Math.min(...pins.map(pin => pin.price))).toBe(Math.min(...items.map(item => item.menu.price)));
    for (const pin of pins) {
        if (pin.expansionZoom !== null) {
            expect(pin.count).toBeGreaterThan(1);
            expect(pin.expansionZoom).toBeGreaterThan(zoom);
            continue;
        }
        const held = items.filter(item => pin.restaurantIds.includes(item.restaurant.id));
        expect(held).toHaveLength(pin.count);
        expect(pin.price).toBe(Math.min(...held.map(item => item.menu.price)));
        expect(pin.lat).toBeCloseTo(held[0].restaurant.lat, 3);
        expect(pin.lon).toBeCloseTo(held[0].restaurant.lon, 3);
    }
    const named = pins.flatMap(pin => pin.restaurantIds);
    expect(new Set(named).size).toBe(zoom === 20 ? items.length : named.length);
}

test.each(MOMENTS)('at %s every answer equals a brute-force reading of %s', async (instant, date) => {
    let found = 0;
    await fc.assert(
        fc.asyncProperty(
            search,
            fc.constantFrom(3, 10, 100),
            fc.constantFrom(0, 12, 15, 20),
            async (query, limit, zoom) => {
                await server.setTime(instant);
                const expected = bruteForce(listedOn[date], query);
                found += expected.items.length;

                await checkPages(query, limit, date, expected);
                await checkPins(query, zoom, expected.items);
                expect(await get('/alternatives', query)).toEqual({date, ...expected.alternatives});
                const draw = await get('/match', query);
                expect(draw.total).toBe(expected.items.length);
                expect(expected.items).toEqual(expect.arrayContaining(draw.items));
            },
        ),
        {seed: SEED + Date.parse(instant), numRuns: 30, unbiased: true},
    );
    expect(found).toBeGreaterThan(50);
});

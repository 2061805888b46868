import {countCards, listCards} from '@dailymenu/core/cardSearch';
import {addDays} from '@dailymenu/core/parisTime';
import {ATMOSPHERES, CUISINES, DIETS, DISH_TAGS, SERVICES} from '@dailymenu/core/vocabulary';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {CENTRE, newDiner, newManager, northOf, searching, type Member} from '../support/cast';
import {useServer} from '../support/useServer';
import {bruteFind, bruteForce, bruteSort, priceOf, SLIP} from './bruteForce';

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
/** With the last day that can be searched from the first moment, and the day after it. */
const DATES = [...new Set(MOMENTS.map(([, date]) => date)), '2027-04-03', '2027-04-04'];
const weekFrom = today => Array.from({length: 8}, (_, ahead) => addDays(today, ahead));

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
    fc
        .record({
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
            diets: fc.subarray(['vegan', 'noPork', 'noGluten', 'noMilk', 'noNuts']),
        })
        .map(drawn => ({...drawn, diets: drawn.diets.filter(diet => diet !== 'vegan' || drawn.dishTags.length === 0)}));
const menu = fc.record({
    courses: fc.oneof(
        fc.tuple(course('starter'), course('main')),
        fc.tuple(course('main'), course('main'), course('main')),
    ),
    price,
    formulaPrice: fc.option(price, {freq: 2}),
    mainPrice: fc.option(price, {freq: 2}),
    status: fc.constantFrom('published', 'published', 'published', 'draft'),
});
const place = fc.record({
    position: fc.oneof(within(0.012), within(0.03), within(0.12), onAnEdge),
    fields: fc.record({
        name: fc.constantFrom('Chez Léon', 'Le Bœuf Couronné', 'Phở 寿司'),
        cuisines,
        atmospheres,
        services: fc.subarray([...SERVICES]),
        avgLunchMinutes: fc.constantFrom(5, 10, 20, 25, 40),
        lunchDays: fc.constantFrom<any[]>(null, null, [1, 2, 3, 4, 5], [6, 7]),
        closedUntil: fc.constantFrom(null, null, null, '2027-03-28'),
    }),
    isFavourite: fc.boolean(),
    likes: fc.constantFrom(0, 0, 1, 2),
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
                diets: fc.subarray([...DIETS], {maxLength: 3}),
                dietsApart: fc.boolean(),
                services: fc.subarray([...SERVICES], {maxLength: 2}),
                anyPrice: fc.boolean(),
                maxPrice: fc.option(price, {freq: 2}),
                readyWithin: fc.constantFrom(null, null, null, 15, 30, 45, 100),
                text: fc.constantFrom(
                    '',
                    '',
                    '',
                    ' !',
                    'boeuf',
                    'creme brul',
                    'RIZ',
                    'léon œuf',
                    'ete',
                    '寿',
                    SLIP.typed,
                    SLIP.typed,
                ),
            },
            {requiredKeys: []},
        ),
    )
    .map(([centre, radiusKm, filters]) => ({...centre, radiusKm, filters}));

const restaurants: any[] = [];
const menus: any[] = [];
const favouriteIds = new Set<string>();
let diner: Member;
/** Has opened and favourited nothing. */
let newcomer: Member;

beforeAll(async () => {
    const [manager, other] = [await newManager(server), await newDiner(server)];
    [diner, newcomer] = [await newDiner(server), await newDiner(server)];
    for (const drawn of fc.sample(place, {seed: SEED, numRuns: 100, unbiased: true})) {
        const restaurant = await manager.createRestaurant({...drawn.position, ...drawn.fields});
        restaurants.push(restaurant);
        for (const [index, date] of DATES.entries()) {
            const saved = drawn.menus[index] && (await manager.publish(restaurant, {date, ...drawn.menus[index]}));
            if (saved?.status === 'published') {
                const likers = [diner, other].slice(0, drawn.likes);
                await Promise.all(likers.map(liker => liker.ok('PUT', `/menus/${saved.id}/like`)));
                menus.push({...saved, likeCount: drawn.likes});
            }
        }
        if (drawn.isFavourite) {
            await diner.ok('PUT', `/favourites/${restaurant.id}`);
            favouriteIds.add(restaurant.id);
        }
    }
}, 180_000);

const everyRestaurantOn = date =>
    restaurants.map(restaurant => ({
        restaurant,
        menu: menus.find(menu => menu.restaurantId === restaurant.id && menu.date === date) ?? null,
    }));
const listedOn = date => everyRestaurantOn(date).filter(({menu}) => menu);

const get = (path: string, query) => diner.ok('GET', `/restaurants/nearby${path}?${searching(query)}`);

async function checkPages(path: string, query, limit: number, {items, ...head}) {
    let cursor;
    for (let start = 0; start === 0 || start < items.length; start += limit) {
        const {nextCursor, ...page} = await diner.ok(
            'GET',
            `${path}?${searching({...query, limit, ...(cursor && {cursor})})}`,
        );
        expect(page).toEqual({...head, total: items.length, items: items.slice(start, start + limit)});
        cursor = nextCursor;
    }
    expect(cursor).toBeUndefined();
}

/** Together, the pins' lists hold each match once. */
async function checkPinMenus(query, pins, items) {
    const listed: any[] = [];
    for (const {lat, lon, count, price} of pins) {
        const page = await get('/pins/menus', {...query, pinLat: lat, pinLon: lon, limit: 100});
        const ids = page.items.map(item => item.restaurant.id);
        expect([page.total, ids.length]).toEqual([count, count]);
        expect(page.items).toEqual(items.filter(item => ids.includes(item.restaurant.id)));
        expect(price).toBe(Math.min(...page.items.map(item => priceOf(item.menu, query.filters))));
        listed.push(...ids);
    }
    expect(new Set(listed).size).toBe(items.length);
}

function servesLunch({restaurant: {lunchDays, closedUntil}, menu}, date) {
    const weekday = new Date(date).getUTCDay() || 7;
    return menu || ((lunchDays?.includes(weekday) ?? true) && !(closedUntil >= date));
}

function postingOf({id}, today) {
    const dates = menus.filter(menu => menu.restaurantId === id).map(menu => menu.date);
    const recent = dates.filter(date => date < today && date >= addDays(today, -14));
    const isComing = dates.some(date => date >= today && date <= addDays(today, 8));
    return recent.length >= 3 ? 0 : recent.length > 0 || isComing ? 1 : 2;
}

/** These also give restaurants with no menu. */
async function checkRestaurants(query, limit: number, today: string, {date, correctedText}) {
    const found = bruteFind(everyRestaurantOn(date), query);
    const items = found
        .toSorted((a, b) => postingOf(a.restaurant, today) - postingOf(b.restaurant, today))
        .map(item => ({...item, postsRegularly: postingOf(item.restaurant, today) === 0}));
    await checkPages('/restaurants/search', query, limit, {date, correctedText, items});

    const suggested = await newcomer.ok('GET', `/discover?${searching({...query, limit: 100})}`);
    const open = found.filter(item => servesLunch(item, date));
    expect([suggested.date, suggested.correctedText, suggested.total]).toEqual([date, correctedText, open.length]);
    expect(suggested.items.map(({reason, ...item}) => item)).toEqual(expect.arrayContaining(open));
}

async function checkPins(query, zoom: number, items) {
    const {total, bounds, items: pins} = await get('/pins', {...query, zoom});
    const [lats, lons] = ['lat', 'lon'].map(axis => items.map(item => item.restaurant[axis]));
    const [west, south, east, north] = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
    expect(bounds).toEqual(items.length === 0 ? null : {west, south, east, north});
    if (pins.length <= 10) {
        await checkPinMenus({...query, zoom}, pins, items);
    }
    expect([total, pins.reduce((sum, pin) => sum + pin.count, 0)]).toEqual([items.length, items.length]);
    expect(Math.min(...pins.map(pin => pin.price))).toBe(
        Math.min(...items.map(item => priceOf(item.menu, query.filters))),
    );
    for (const pin of pins) {
        if (pin.expansionZoom !== null) {
            expect(pin.count).toBeGreaterThan(1);
            expect(pin.expansionZoom).toBeGreaterThan(zoom);
            continue;
        }
        const held = items.filter(item => pin.restaurantIds.includes(item.restaurant.id));
        expect(held).toHaveLength(pin.count);
        expect(pin.price).toBe(Math.min(...held.map(item => priceOf(item.menu, query.filters))));
        expect(pin.lat).toBeCloseTo(held[0].restaurant.lat, 3);
        expect(pin.lon).toBeCloseTo(held[0].restaurant.lon, 3);
    }
    const named = pins.flatMap(pin => pin.restaurantIds);
    expect(new Set(named).size).toBe(zoom === 20 ? items.length : named.length);
}

test.each(MOMENTS)('at %s every answer equals a brute-force reading of the week from %s', async (instant, today) => {
    const week = weekFrom(today);
    await server.setTime(instant);
    await server.context.searchIndex.load();
    let found = 0;
    await fc.assert(
        fc.asyncProperty(
            search,
            fc.constantFrom(undefined, ...week.filter(date => DATES.includes(date))),
            fc.constantFrom('distance', 'price', 'likes', 'favourites'),
            fc.constantFrom(3, 10, 100),
            fc.constantFrom(0, 12, 15, 20),
            async (drawn, chosenDate, sort, limit, zoom) => {
                await server.setTime(instant);
                const query = {...drawn, sort, ...(chosenDate && {date: chosenDate})};
                const date = chosenDate ?? today;
                const {counts, alternatives, correctedText, ...expected} = bruteForce(listedOn(date), query);
                const items = bruteSort(expected.items, query, favouriteIds);
                const days = Object.fromEntries(week.map(each => [each, bruteFind(listedOn(each), query).length]));
                found += items.length;

                await checkPages('/restaurants/nearby', query, limit, {date, correctedText, counts, items});
                await checkPins(query, zoom, items);
                await checkRestaurants(query, limit, today, {date, correctedText});
                expect(await get('/alternatives', query)).toEqual({date, days, ...alternatives});
                const draw = await get('/match', query);
                expect([draw.total, draw.correctedText]).toEqual([items.length, correctedText]);
                expect(items).toEqual(expect.arrayContaining(draw.items));

                const saved = week.flatMap(listedOn);
                expect(listCards(saved, {...query, date}, favouriteIds)).toEqual({items, correctedText});
                expect(countCards(saved, {...query, date})).toMatchObject({...counts, total: items.length});
            },
        ),
        {seed: SEED + Date.parse(instant), numRuns: 30, unbiased: true},
    );
    expect(found).toBeGreaterThan(50);
});

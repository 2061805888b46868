import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {Restaurants} from '../../src/restaurants/tables';
import {newDiner, signIn} from '../support/cast';
import {dailymenu, realData} from '../support/commands';
import {useServer} from '../support/useServer';

const [brittany, paris, dishes] = ['restaurants-bretagne.geojson', 'restaurants-paris.csv', 'dishes-nantes.csv'].map(
    realData,
);
const server = useServer();
const OWNER = 'ville@example.com';
const sample = <Value>(values: fc.Arbitrary<Value>, numRuns: number) =>
    fc.sample(fc.noBias(values), {seed: 75, numRuns});

function haversine(from, to) {
    const [lat1, lat2, lonStep] = [from.lat, to.lat, to.lon - from.lon].map(degrees => (degrees * Math.PI) / 180);
    const h = Math.sin((lat2! - lat1!) / 2) ** 2 + Math.cos(lat1!) * Math.cos(lat2!) * Math.sin(lonStep! / 2) ** 2;
    return Math.round(2 * 6_371_008.8 * Math.asin(Math.sqrt(h)));
}

async function importFiles() {
    for (const [path, outcome] of [
        [brittany, 'Added 753, skipped 10.'],
        [paris, 'Added 6,154, skipped 120.'],
    ]) {
        expect((await dailymenu(['import', 'restaurants', path!, '--owner', OWNER], server.env)).stdout).toContain(
            outcome,
        );
    }
    return server.database.read(db => db.find(Restaurants, {order: {sourceKey: 'ASC'}}));
}

async function publishMenus(restaurants) {
    const {data} = Papa.parse<{Plat: string}>(readFileSync(dishes!, 'utf8'), {header: true, skipEmptyLines: true});
    const names = data.map(({Plat}) => Plat.trim()).filter(name => name.length >= 2 && name.length <= 120);
    const drawn = sample(
        fc.record({
            name: fc.constantFrom(...names),
            tag: fc.constantFrom('meat', 'fish', 'vegetarian'),
            price: fc.integer({min: 16, max: 50}).map(halves => halves / 2),
        }),
        restaurants.length,
    );
    const menus = drawn.map((menu, index) => ({...menu, restaurant: restaurants[index]}));
    const owner = await signIn(server, OWNER);
    for (const {restaurant, name, tag, price} of menus) {
        await owner.publish(restaurant, {price, courses: [{type: 'main', name, dishTags: [tag]}]});
    }
    return menus;
}

function bruteForce(menus, {filters, radiusKm, ...centre}) {
    return menus
        .filter(({price, tag}) => price <= (filters.maxPrice ?? price) && (filters.dishTags ?? [tag]).includes(tag))
        .filter(
            ({restaurant}) => !filters.cuisines || restaurant.cuisines.some(each => filters.cuisines.includes(each)),
        )
        .map(({restaurant, name}) => ({id: restaurant.id, metres: haversine(centre, restaurant), dish: name}))
        .filter(({metres}) => metres <= radiusKm * 1000)
        .sort((a, b) => a.metres - b.metres || (a.id < b.id ? -1 : 1));
}

async function everyPage(diner, search, cursor?) {
    const {items, nextCursor} = await diner.nearby({...search, limit: 100, ...(cursor && {cursor})});
    return [
        ...items.map(({restaurant, distanceM, menu}) => ({
            id: restaurant.id,
            metres: distanceM,
            dish: menu.courses[0].name,
        })),
        ...(nextCursor ? await everyPage(diner, search, nextCursor) : []),
    ];
}

test('on real restaurants and dishes, Nearby equals brute force at 200 centres', async ({skip}) => {
    skip(!brittany || !paris || !dishes, 'the real data is absent');
    const restaurants = await importFiles();
    const menus = await publishMenus(restaurants.filter(({lon}, index) => index % (lon < 0 ? 2 : 8) === 0));
    const diner = await newDiner(server);
    const offset = fc.integer({min: -10_000, max: 10_000}).map(millionths => millionths / 1e6);
    const filters = fc.oneof(
        fc.constant({}),
        fc.record(
            {maxPrice: fc.integer({min: 10, max: 25}), dishTags: fc.constant(['fish', 'vegetarian'])},
            {requiredKeys: []},
        ),
        fc.constant({cuisines: ['creperie', 'regional']}),
    );
    const searches = sample(
        fc.tuple(fc.constantFrom(...menus), offset, offset, fc.constantFrom(0.5, 1, 2, 5, 10), filters),
        200,
    );
    let found = 0;
    for (const [{restaurant}, north, east, radiusKm, chosen] of searches) {
        const search = {lat: restaurant.lat + north, lon: restaurant.lon + east, radiusKm, filters: chosen};
        const expected = bruteForce(menus, search);
        expect(await everyPage(diner, search)).toEqual(expected);
        found += expected.length;
    }
    expect(found).toBeGreaterThan(5000);
});

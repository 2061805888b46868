import {menuInputSchema} from '@dailymenu/core/api/menus';
import {beforeEach, expect, test, vi} from 'vitest';
import {saveMenu} from '../../src/menus/publishing';
import {Menus} from '../../src/menus/tables';
import {newRestaurant} from '../../src/restaurants/editing';
import {Restaurants} from '../../src/restaurants/tables';
import {
    menuInput,
    newDiner,
    newManager,
    northOf,
    restaurantInput,
    searching,
    TODAY,
    TOMORROW,
    Visitor,
    type Member,
} from '../support/cast';
import {startTestServer} from '../support/testServer';
import {useServer} from '../support/useServer';

const server = useServer();

// Each test has a district of its own.
let here = {lat: 40, lon: 3};
let manager: Member;
beforeEach(async () => {
    here = northOf(here, 50_000);
    manager ??= await newManager(server);
});

const open = (name: string, fields = {}, menu = {}) =>
    manager.openWithMenu({name, ...northOf(here, 500), ...fields}, menu);
const get = (path: string, query = {}) =>
    manager.ok('GET', `/restaurants/nearby${path}?${searching({...here, ...query})}`);
const namesIn = answer => answer.items.map(item => item.restaurant.name);
const names = async (query = {}) => namesIn(await get('', query));

test('a menu published 500 m away is in the very next answer, as is each edit, like and move', async () => {
    const diner = await newDiner(server);
    const {restaurant, menu} = await open('Chez Alain');
    expect((await diner.nearby(here)).items).toEqual([{restaurant, menu, distanceM: 500, walkMinutes: 7}]);

    await manager.publish(restaurant, {price: 16});
    expect((await diner.nearby(here)).items).toMatchObject([{menu: {price: 16}}]);
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    expect((await diner.nearby(here)).items).toMatchObject([{menu: {likeCount: 1}}]);
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name: 'Chez Aline', ...northOf(here, -1200)});
    expect((await diner.nearby(here)).items).toMatchObject([{restaurant: {name: 'Chez Aline'}, distanceM: 1200}]);
});

test('cuisine, atmosphere, price and time filter the list', async () => {
    await open('Italian', {cuisines: ['italian'], atmospheres: ['terrace'], avgLunchMinutes: 20}, {price: 12});
    const far = {...northOf(here, 1600), cuisines: ['mexican'], atmospheres: ['afterwork'], avgLunchMinutes: 20};
    await open('Mexican', far, {price: 18, formulaPrice: 14});

    expect(await names({filters: {cuisines: ['italian'], atmospheres: ['terrace']}})).toEqual(['Italian']);
    expect(await names({filters: {maxPrice: 15}})).toEqual(['Italian']);
    expect(await names({filters: {readyWithin: 30}})).toEqual(['Italian']);
    expect(await names({radiusKm: 1.6, filters: {readyWithin: 40, maxPrice: 18}})).toEqual(['Italian', 'Mexican']);
    expect(await names({radiusKm: 1.599})).toEqual(['Italian']);
});

test('drafts and withdrawn, closed or hidden content appear nowhere, even to their owner', async () => {
    await open('Visible');
    await open('Draft', {}, {status: 'draft'});
    await open('Tomorrow', {}, {date: TOMORROW});
    await manager.ok('POST', `/menus/${(await open('Withdrawn')).menu.id}/withdraw`);
    await manager.ok('PATCH', `/restaurants/${(await open('Closed')).restaurant.id}`, {closed: true});
    const [{restaurant}, {menu}] = [await open('Hidden'), await open('Hidden menu')];
    await server.database.write(async db => {
        await db.update(Restaurants, {id: restaurant.id}, {hidden: true});
        await db.update(Menus, {id: menu.id}, {hidden: true});
        db.changed('restaurant', restaurant.id);
        db.changed('restaurant', menu.restaurantId);
    });

    expect(await names()).toEqual(['Visible']);
    expect(namesIn(await get('/match'))).toEqual(['Visible']);
    expect((await get('/pins', {zoom: 20})).items).toMatchObject([{count: 1}]);
    expect((await get('/alternatives')).unfiltered).toBe(1);
});

test("yesterday's cursor is refused, so that no list mixes two days", async () => {
    await open('First');
    await open('Second');
    const {nextCursor: cursor} = await get('', {limit: 1});
    await server.setTime(`${TOMORROW}T09:00:00Z`);

    const {status, body} = await manager.get(`/restaurants/nearby?${searching({...here, cursor})}`);

    expect([status, body.code]).toEqual([409, 'dayChanged']);
    expect(await get('')).toMatchObject({date: TOMORROW, total: 0});
});

test('a menu published between two pages causes no repeat and no gap', async () => {
    for (const metres of [200, 400, 600]) {
        await open(`At ${metres}`, northOf(here, metres));
    }
    const first = await get('', {limit: 2});
    await open('At 100', northOf(here, 100));

    expect(await names({cursor: first.nextCursor})).toEqual(['At 600']);
});

test('Menu match draws five at most, and repeats the previous draw only to make up the number', async () => {
    const draw = async (exclude: string[] = []) =>
        (await get('/match', {exclude: JSON.stringify(exclude)})).items.map(item => item.restaurant.id);
    const ids: string[] = [];
    const openUpTo = async (count: number) => {
        while (ids.length < count) {
            ids.push((await open(`Number ${ids.length}`)).restaurant.id);
        }
    };
    expect(await draw()).toEqual([]);

    await openUpTo(3);
    expect((await draw(ids)).sort()).toEqual(ids.toSorted());

    await openUpTo(7);
    const second = await draw(ids.slice(0, 5));
    expect(new Set(second).size).toBe(5);
    expect(second.slice(0, 2).sort()).toEqual(ids.slice(5).sort());

    await openUpTo(10);
    expect((await draw(ids.slice(0, 5))).sort()).toEqual(ids.slice(5).sort());
    const draws = await Promise.all(Array.from({length: 40}, () => draw()));
    expect(new Set(draws.flat()).size).toBe(10);
});

test('Menu match, asked about some cards only, gives those that still match', async () => {
    const [cheap, dear] = [await open('Cheap', {}, {price: 12}), await open('Dear', {}, {price: 20})];
    await open('Not asked about', {}, {price: 12});
    const only = JSON.stringify([cheap.restaurant.id, dear.restaurant.id, 'unknown']);

    const answer = await get('/match', {only, filters: {maxPrice: 15}});

    expect([namesIn(answer), answer.total]).toEqual([['Cheap'], 2]);
});

test('pins keep to the view, split at their expansion zoom, and name the menus that share a spot', async () => {
    const twins = [await open('Twin', {}, {price: 12}), await open('Other twin')].map(({restaurant}) => restaurant.id);
    await open('Neighbour', northOf(here, 540), {price: 9});

    const [cluster] = (await get('/pins', {zoom: 12})).items;
    expect(cluster).toMatchObject({count: 3, price: 9, restaurantIds: []});
    expect((await get('/pins', {zoom: cluster.expansionZoom - 1})).items).toHaveLength(1);
    expect((await get('/pins', {zoom: cluster.expansionZoom})).items).toMatchObject([
        {count: 2, price: 12, expansionZoom: null, restaurantIds: expect.arrayContaining(twins)},
        {count: 1, price: 9},
    ]);
    expect(await get('/pins', {zoom: 12, north: northOf(here, 520).lat})).toMatchObject({
        total: 3,
        items: [{count: 2}],
    });
});

test.each([
    ['the north pole', {lat: 90, lon: 0}, {lat: 89.995, lon: 77}, 556],
    ['the south pole', {lat: -89.995, lon: 10}, {lat: -89.995, lon: -170}, 1112],
    ['the antimeridian, eastwards', {lat: 0, lon: 179.995}, {lat: 0, lon: -179.995}, 1112],
    ['the antimeridian, westwards', {lat: 10, lon: -180}, {lat: 10, lon: 180}, 0],
])('a search reaches across %s', async (_, centre, position, distanceM) => {
    await open('Far away', position);

    expect((await get('', centre)).items).toMatchObject([{distanceM}]);
    expect((await get('/pins', {...centre, zoom: 20})).items).toMatchObject([{...position, count: 1}]);
});

test.each([
    ['', {lat: 91}, 'lat'],
    ['', {lon: ''}, 'lon'],
    ['', {radiusKm: 0.4}, 'radiusKm'],
    ['/alternatives', {radiusKm: 10.1}, 'radiusKm'],
    ['', {limit: 101}, 'limit'],
    ['', {sort: 'name'}, 'sort'],
    ['', {date: '2027-02-30'}, 'date'],
    ['', {filters: {diets: ['meat']}}, 'filters.diets.0'],
    ['', {cursor: 'nonsense'}, 'cursor'],
    ['', {filters: {cuisines: ['martian']}}, 'filters.cuisines.0'],
    ['', {filters: {maxPrice: -1}}, 'filters.maxPrice'],
    ['', {filters: {text: 'x'.repeat(81)}}, 'filters.text'],
    ['', {filters: {cuisine: ['thai']}}, 'filters'],
    ['/pins', {zoom: 21}, 'zoom'],
    ['/match', {exclude: '[oops'}, 'exclude'],
])('/restaurants/nearby%s refuses %j and names %s', async (path, query, field) => {
    const {status, body} = await manager.get(`/restaurants/nearby${path}?${searching(query)}`);

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect(body.message).toContain(field);
});

test.each([
    '/restaurants/nearby',
    '/restaurants/nearby/alternatives',
    '/restaurants/nearby/pins',
    '/restaurants/nearby/match',
    '/restaurants/search',
    '/discover',
])('%s takes a date from today to seven days ahead', async path => {
    const answerFor = async date => {
        const {status, body} = await manager.get(`${path}?${searching({date, zoom: 12})}`);
        return [status, body.date ?? Object.keys(body.fields)];
    };

    expect(await answerFor('2027-03-16')).toEqual([200, '2027-03-16']);
    expect(await answerFor('2027-03-17')).toEqual([422, ['date']]);
    expect(await answerFor('2027-03-08')).toEqual([422, ['date']]);
});

test('just after midnight, the new last day is there without a wait for the daily load', async () => {
    await open('Far ahead', {}, {date: '2027-03-17'});
    await server.setTime('2027-03-09T23:00:01Z');

    expect(await names({date: '2027-03-17'})).toEqual(['Far ahead']);
});

test('a slip is corrected only when nothing around answers the wish, a restaurant without a menu included', async () => {
    await open('Le Canard', {}, {courses: [{type: 'main', name: 'Magret', dishTags: []}]});
    const wish = {filters: {text: 'margret'}};
    expect(await get('', wish)).toMatchObject({total: 1, correctedText: 'magret'});
    expect(await get('', {filters: {text: 'magret', maxPrice: 1}})).not.toHaveProperty('correctedText');

    await manager.createRestaurant({name: 'Chez Margret', ...northOf(here, 900)});
    const answer = await get('', wish);

    expect([answer.total, answer.correctedText]).toEqual([0, undefined]);
});

test('restaurants are found by name with or without a menu, regular posters first', async () => {
    const create = (name, metres) => manager.createRestaurant({name, ...northOf(here, metres)});
    const [, once, regular] = [await create('Muet', 100), await create('Une fois', 200), await create('Régulier', 300)];
    await manager.ok('PATCH', `/restaurants/${(await create('Fermé', 50)).id}`, {closed: true});
    await manager.publish(once, {date: '2027-03-12'});
    for (const date of [TODAY, TOMORROW, '2027-03-11']) {
        await manager.publish(regular, {date});
    }
    await server.setTime('2027-03-12T09:00:00Z');
    const find = query => manager.ok('GET', `/restaurants/search?${searching({...here, ...query})}`);

    expect((await find({})).items).toMatchObject([
        {restaurant: {name: 'Régulier'}, menu: null, distanceM: 300, postsRegularly: true},
        {restaurant: {name: 'Une fois'}, menu: {date: '2027-03-12'}, postsRegularly: false},
        {restaurant: {name: 'Muet'}, menu: null},
    ]);
    expect(namesIn(await find({withoutMenu: true}))).toEqual(['Régulier', 'Muet']);
    expect(namesIn(await find({q: 'regul'}))).toEqual(['Régulier']);
    expect(namesIn(await find({q: 'fermé'}))).toEqual([]);
});

test('Nearby needs a sign-in', async () => {
    expect((await new Visitor(server).get(`/restaurants/nearby?${searching()}`)).status).toBe(401);
});

test.each(['gzip', 'br', 'identity'])('a client that accepts %s gets it', async encoding => {
    await open('Compressed');
    const response = await fetch(`${server.url}/restaurants/nearby?${searching(here)}`, {
        headers: {...manager.headers, 'accept-encoding': encoding},
    });

    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(namesIn(await response.json())).toEqual(['Compressed']);
});

test("a server follows another's bulk write, and loads it all when it starts", async () => {
    const other = await startTestServer({storage: server});
    await other.database.write(async db => {
        for (let index = 0; index < 650; index++) {
            const restaurant = newRestaurant(restaurantInput(northOf(here, index)) as any, manager.user.id, db.now);
            await db.insert(Restaurants, restaurant);
            await saveMenu(db, restaurant, TODAY, menuInputSchema.parse(menuInput(restaurant)));
        }
    });
    await other.stop();
    await vi.waitUntil(async () => (await get('')).total === 650, {timeout: 30_000});

    const restarted = await startTestServer({storage: server});
    const loaded = await (await newDiner(restarted)).nearby(here).finally(restarted.stop);
    expect(loaded).toEqual(await get(''));
});

import {describe, expect, test} from 'vitest';
import {Restaurants} from '../src/restaurants/tables';
import {CENTRE, newDiner, newManager, northOf, restaurantInput} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();

test.each([
    ['name', {name: 'Q'}],
    ['name', {name: 'x'.repeat(81)}],
    ['phone', {phone: '12345'}],
    ['cuisines.0', {cuisines: ['martian']}],
    ['priceBand', {priceBand: 5}],
    ['lunchClose', {lunchClose: '11:00'}],
    ['lunchDays.0', {lunchDays: [0]}],
    ['closedUntil', {closedUntil: '2027-02-30'}],
    ['services.0', {services: ['valet']}],
    ['lat', {lat: 91}],
    ['lat', {lon: undefined}],
    ['address', {address: 'Lyon', lat: undefined, lon: undefined}],
])('a bad %s is named, and nothing is stored', async (field, overrides) => {
    const manager = await newManager(server);

    const {status, body} = await manager.post('/restaurants', restaurantInput(overrides));

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect(body.message).toContain(field);
    expect((await manager.ok('GET', '/me/restaurants')).total).toBe(0);
});

test('a refusal is in the language asked for', async () => {
    const manager = await newManager(server);
    manager.headers['accept-language'] = 'fr';

    expect((await manager.post('/restaurants', restaurantInput({name: 'Q'}))).body.fields).toEqual({
        name: 'Au moins 2 caractères.',
    });
});

test('an edit changes what it names and nothing else', async () => {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const edit = changes => manager.patch(`/restaurants/${restaurant.id}`, changes);

    expect((await edit({name: 'Chez Nous', ownerId: 'someone'})).body).toEqual({...restaurant, name: 'Chez Nous'});
    expect((await edit({phone: ''})).body.phone).toBeNull();
    expect((await edit({lunchOpen: '15:00'})).status).toBe(422);
    expect((await edit({address: 'somewhere else'})).body.fields).toHaveProperty('address');
});

test('lunch days, a holiday and services are unknown until given, and stay through other edits', async () => {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const path = `/restaurants/${restaurant.id}`;
    const unknown = {lunchDays: null, closedUntil: null, services: []};
    const given = {lunchDays: [2, 5], closedUntil: '2027-08-22', services: ['takeaway']};

    expect((await manager.ok('GET', path)).restaurant).toMatchObject(unknown);
    await manager.ok('PATCH', path, {...given, lunchDays: [5, 2, 5]});
    await manager.ok('PATCH', path, {priceBand: 3});
    expect((await manager.ok('GET', path)).restaurant).toMatchObject(given);
    await manager.ok('PATCH', path, unknown);
    expect((await manager.ok('GET', path)).restaurant).toMatchObject(unknown);
    expect(await manager.createRestaurant({name: 'Le Garet', ...given})).toMatchObject(given);
});

test('a closed restaurant is left to its owner until it reopens', async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const path = `/restaurants/${(await manager.createRestaurant()).id}`;

    await manager.ok('PATCH', path, {closed: true});
    expect([(await diner.get(path)).status, (await manager.get(path)).status]).toEqual([404, 200]);
    await manager.ok('PATCH', path, {closed: false});
    expect((await diner.get(path)).status).toBe(200);
});

test('a twin is pointed out within 100 m, whatever its case and accents', async () => {
    const manager = await newManager(server);
    const {id} = await manager.createRestaurant({name: 'Café Crème', ...CENTRE});
    const twinsAt = async metres =>
        (
            await manager.ok(
                'GET',
                `/restaurants/twins?${new URLSearchParams({name: 'CAFE creme', ...northOf(CENTRE, metres)})}`,
            )
        ).items;

    expect(await twinsAt(100)).toMatchObject([{id}]);
    expect(await twinsAt(101)).toEqual([]);
});

test("a manager's restaurants come by name, page by page, and can be searched", async () => {
    const manager = await newManager(server);
    for (const name of ['Zinc', 'Étoile', 'abri']) {
        await manager.createRestaurant({name});
    }
    const list = query => manager.ok('GET', `/me/restaurants?${query}`);
    const names = page => page.items.map(item => item.restaurant.name);

    const first = await list('limit=2');

    expect([names(first), names(await list(`cursor=${first.nextCursor}`))]).toEqual([['abri', 'Étoile'], ['Zinc']]);
    expect(names(await list('text=ETO'))).toEqual(['Étoile']);
    expect((await manager.get('/me/restaurants?cursor=nonsense')).status).toBe(422);
});

test('paging gets past a long name in any script', async () => {
    const manager = await newManager(server);
    for (const name of ['한'.repeat(79), '한'.repeat(80)]) {
        await manager.createRestaurant({name});
    }
    const {nextCursor} = await manager.ok('GET', '/me/restaurants?limit=1');

    expect((await manager.ok('GET', `/me/restaurants?cursor=${nextCursor}`)).items).toHaveLength(1);
});

describe("somebody else's twin", () => {
    const at = (name, metres = 0) => ({name, ...northOf(CENTRE, 2000 + metres)});
    const create = (manager, place) => manager.post('/restaurants', restaurantInput(place));
    const TWIN = {status: 409, body: {code: 'twin', message: expect.stringContaining('claim')}};

    test.each([
        ['Le Petit Zinc', 'PETIT ZINC'],
        ['Écaille', 'L’écaille'],
        ['Au Bon Coin', 'Le bon coin'],
    ])('is refused: %s, then %s', async (name, copy) => {
        const [owner, other] = [await newManager(server), await newManager(server)];
        const {id} = (await create(owner, at(name))).body;

        expect(await create(other, {...at(copy, 100), phone: '04 65 71 00 00'})).toMatchObject(TWIN);

        expect((await other.ok('GET', `/restaurants/twins?${new URLSearchParams(at(copy))}`)).items).toMatchObject([
            {id},
        ]);
        expect([(await create(other, at(copy, 101))).status, (await create(owner, at(copy, -1))).status]).toEqual([
            200, 200,
        ]);
    });

    test('cannot be made by renaming, moving or reopening', async () => {
        const [owner, other] = [await newManager(server), await newManager(server)];
        const edit = ({body: {id}}, changes) => other.patch(`/restaurants/${id}`, changes);
        const [beside, far, asleep] = [
            await create(other, at('Voisin')),
            await create(other, at('Lumière', 500)),
            await create(other, at('Lumière')),
        ];
        await edit(asleep, {closed: true});
        expect((await create(owner, at('La Lumière'))).status).toBe(200);

        expect(await edit(beside, {name: 'Lumiere'})).toMatchObject(TWIN);
        expect(await edit(far, at('Lumière'))).toMatchObject(TWIN);
        expect(await edit(asleep, {closed: false})).toMatchObject(TWIN);
    });

    test('that already stands can still be edited', async () => {
        const [owner, other] = [await newManager(server), await newManager(server)];
        const [{body: first}] = [await create(owner, at('Ancien')), await create(owner, at('Ancien'))];
        await server.database.write(db => db.update(Restaurants, {id: first.id}, {ownerId: other.user.id}));

        expect((await other.patch(`/restaurants/${first.id}`, restaurantInput(at('L’Ancien', 5)))).status).toBe(200);
    });
});

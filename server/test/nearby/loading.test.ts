import {beforeAll, expect, test} from 'vitest';
import {indexSource} from '../../src/assembly/serverContext';
import {SearchIndex} from '../../src/searchIndex/searchIndex';
import {CENTRE, newManager, northOf} from '../support/cast';
import {useServer} from '../support/useServer';

const server = useServer();
const circle = {...CENTRE, radiusKm: 2};
const BREST = {lat: 48.39, lon: -4.49};
let manager;
let far;

const newIndex = (source = indexSource) => new SearchIndex(server.database, server.context.clock, source);
const namesIn = day => day.matchingMenus({...circle, filters: {}}).map(row => row.cards().restaurant.name);

beforeAll(async () => {
    manager = await newManager(server);
    await manager.openWithMenu({name: 'Au Bord', ...northOf(CENTRE, 2000.4)});
    await manager.openWithMenu({name: 'Au-Delà', ...northOf(CENTRE, 2001)});
    far = (await manager.openWithMenu({name: 'Le Lointain', ...BREST})).restaurant;
});

test('a search that comes before the load waits for its own area alone', async () => {
    const index = newIndex();
    const day = await index.dayOn(undefined, {circle});
    expect(namesIn(day)).toEqual(['Au Bord']);
    expect(day.card(far.id)).toBeUndefined();

    expect((await index.dayOn(undefined, {restaurantIds: () => [far.id]})).card(far.id)?.menu?.price).toBe(14.5);
});

test('a load that failed or was stopped hides nothing, and goes on', async () => {
    let isDown = true;
    const index = newIndex({
        ...indexSource,
        readListings: (...args) => (isDown ? Promise.reject(new Error('down')) : indexSource.readListings(...args)),
    });
    await expect(index.load()).rejects.toThrow('down');
    isDown = false;
    await index.load(AbortSignal.abort());
    expect(namesIn(await index.dayOn(undefined, {circle}))).toEqual(['Au Bord']);

    await index.load();
    expect((await index.dayOn(undefined, {})).card(far.id)?.restaurant.name).toBe('Le Lointain');
});

test('a restaurant that moves into an area during the load is found there', async () => {
    const index = newIndex();
    await index.dayOn(undefined, {circle});
    await manager.ok('PATCH', `/restaurants/${far.id}`, northOf(CENTRE, 300));

    expect(namesIn(await index.dayOn(undefined, {circle})).sort()).toEqual(['Au Bord', 'Le Lointain']);
});

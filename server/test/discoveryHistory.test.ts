import {expect, test, vi} from 'vitest';
import {bulkInsert} from '../src/database/bulkInsert';
import {HistoryCache} from '../src/discovery/historyCache';
import {HISTORY_LIMITS, readInteractions} from '../src/discovery/reading';
import {Views} from '../src/discovery/tables';
import {newRestaurant} from '../src/restaurants/editing';
import {Restaurants} from '../src/restaurants/tables';
import {newDiner, newManager, restaurantInput, START, TODAY} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();

/** A cache whose reads can be counted, and held back once they have run. */
function watchedCache(afterRead = async () => {}) {
    const read = vi.fn(async work => {
        const result = await server.database.read(work);
        await afterRead();
        return result;
    });
    return {read, cache: new HistoryCache({read} as any, TODAY)};
}

test('400 requests at once share one read of a history, and later ones need none', async () => {
    const {user} = await newDiner(server);
    const {read, cache} = watchedCache();

    await Promise.all(Array.from({length: 400}, () => cache.historyOf(user.id)));
    await cache.historyOf(user.id);

    expect(read).toHaveBeenCalledTimes(1);
});

test('a read that a change overtook is neither shared with later requests nor kept', async () => {
    const [diner, manager] = [await newDiner(server), await newManager(server)];
    const {id} = await manager.createRestaurant();
    const held: (() => void)[] = [];
    const {cache} = watchedCache(() => new Promise(release => held.push(release)));

    const before = cache.historyOf(diner.user.id);
    await vi.waitUntil(() => held.length === 1);
    await diner.ok('POST', '/views', {restaurantId: id});
    cache.forget([diner.user.id]);
    const after = cache.historyOf(diner.user.id);
    await vi.waitUntil(() => held.length === 2);
    held[1]();
    expect((await after).ruledOut.has(id)).toBe(true);
    held[0]();

    expect((await before).ruledOut.has(id)).toBe(false);
    expect((await cache.historyOf(diner.user.id)).ruledOut.has(id)).toBe(true);
});

test('of a very long history, only the latest part is read', async () => {
    const {user} = await newDiner(server);
    const row = newRestaurant(restaurantInput(), user.id, new Date(START));
    const ids = Array.from({length: HISTORY_LIMITS.rulingOut + 1}, (_, number) => `opened-${number}`);
    const dateOf = id => (id === ids[0] ? '2027-01-01' : '2027-03-01');
    await server.database.write(async db => {
        await bulkInsert(
            db,
            Restaurants,
            ids.map(id => ({...row, id})),
        );
        await bulkInsert(
            db,
            Views,
            ids.map(id => ({userId: user.id, restaurantId: id, date: dateOf(id), firstViewedAt: START})),
        );
    });

    const {rulingOut, teachingTaste} = await server.database.read(db => readInteractions(db, user.id, TODAY));

    expect({rulingOut: rulingOut.length, teachingTaste: teachingTaste.length}).toEqual(HISTORY_LIMITS);
    expect([...rulingOut, ...teachingTaste].map(each => each.restaurantId)).not.toContain(ids[0]);
});

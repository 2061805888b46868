import {describe, expect, test} from 'vitest';
import {newDiner, searching, signIn, START, TOMORROW} from './support/cast';
import {startTestServer} from './support/testServer';
import {cuisinesOf, idsOf, newTown, open} from './support/town';
import {useServer} from './support/useServer';

const server = useServer();
const NEXT_DAY = '2027-03-10T09:00:00Z';

describe('history', () => {
    test('an opening belongs to the account, counts once, and is not made by reading Detail', async () => {
        const {centre, add, discover} = await newTown(server);
        const [phone, laptop] = [await signIn(server, 'two@example.com'), await signIn(server, 'two@example.com')];
        const place = await add();
        await phone.ok('GET', `/restaurants/${place.id}`);
        expect(idsOf(await discover(centre, laptop))).toEqual([place.id]);

        await open(phone, place);
        await server.setTime(NEXT_DAY);
        await open(laptop, place);

        expect(await discover(centre, laptop)).toMatchObject({items: [], progress: {discovered: 1, places: 1}});
        const stored = await server.database.read(db =>
            db.rows(
                `SELECT "firstViewedAt", total FROM views JOIN view_tallies USING ("restaurantId")
                 WHERE "restaurantId" = :id`,
                place,
            ),
        );
        expect(stored).toEqual([{firstViewedAt: expect.stringContaining(START.slice(0, 10)), total: 1}]);
    });

    test('undo puts a dismissed place back where it was, and clearing keeps only favourites out', async () => {
        const {diner, addMany, discover} = await newTown(server);
        await addMany(6);
        const before = idsOf(await discover());
        await diner.ok('PUT', `/dismissals/${before[2]}`);
        expect(await discover()).toMatchObject({total: 5, progress: {discovered: 0, places: 5}});
        await diner.ok('DELETE', `/dismissals/${before[2]}`);
        expect(idsOf(await discover())).toEqual(before);

        await diner.ok('PUT', `/dismissals/${before[0]}`);
        await open(diner, {id: before[1]});
        await diner.ok('PUT', `/favourites/${before[2]}`);
        await diner.ok('DELETE', '/me/discovery-history');
        expect(idsOf(await discover()).sort()).toEqual(before.toSpliced(2, 1).sort());
    });

    test("today's history names what was opened, dismissed or favourited since midnight, once each", async () => {
        const {diner, addMany} = await newTown(server);
        const [opened, dismissed, favourite, liked] = await addMany(4);
        const today = async () => (await diner.ok('GET', '/me/discovery-history/today')).items.sort();
        await open(diner, opened);
        await diner.ok('PUT', `/favourites/${opened.id}`);
        await diner.ok('PUT', `/dismissals/${dismissed.id}`);
        await diner.ok('PUT', `/favourites/${favourite.id}`);
        await diner.ok('PUT', `/menus/${liked.menu.id}/like`);
        expect(await today()).toEqual([opened.id, dismissed.id, favourite.id].sort());

        await server.setTime('2027-03-09T23:00:00Z');
        expect(await today()).toEqual([]);
    });

    test('a deleted account leaves no opening and no dismissal', async () => {
        const {diner, add} = await newTown(server);
        const place = await add();
        await open(diner, place);
        await diner.ok('PUT', `/dismissals/${place.id}`);
        await diner.ok('DELETE', '/me');
        const left = await server.database.read(db =>
            db.rows(
                'SELECT date FROM views WHERE "userId" = :id UNION SELECT date FROM dismissals WHERE "userId" = :id',
                diner.user,
            ),
        );
        expect(left).toEqual([]);
    });

    test("refuses a hidden restaurant, a made-up cursor and yesterday's cursor", async () => {
        const {centre, diner, add, addMany, discover} = await newTown(server);
        const hidden = await add({row: {hidden: true}});
        await addMany(2);
        const {nextCursor} = await discover({limit: 1});
        const statusWith = async cursor => (await diner.get(`/discover?${searching({...centre, cursor})}`)).status;

        expect((await diner.post('/views', {restaurantId: hidden.id})).status).toBe(404);
        expect((await diner.put(`/dismissals/${hidden.id}`)).status).toBe(404);
        expect(await statusWith('nonsense')).toBe(422);
        await server.setTime(NEXT_DAY);
        expect(await statusWith(nextCursor)).toBe(409);
    });

    test('asked about some cards only, it gives those that are still suggestions, with their reasons of now', async () => {
        const {diner, add, discover} = await newTown(server);
        const [kept, silent, opened, far] = [
            await add(),
            await add({menu: null}),
            await add(),
            await add({metres: 2500}),
        ];
        await add();
        await open(diner, opened);
        await diner.ok('PUT', `/menus/${kept.menu.id}/like`);

        const page = await discover({
            only: JSON.stringify([kept.id, silent.id, opened.id, far.id, 'unknown']),
            limit: 1,
        });

        expect(idsOf(page).sort()).toEqual([kept.id, silent.id].sort());
        expect(page.items.find(item => item.menu).reason).toEqual({kind: 'mostLiked'});
        expect([page.total, page.nextCursor]).toEqual([3, undefined]);
    });

    test('when all are seen, it names the nearest radius that has more under the same filters', async () => {
        const {diner, add, discover} = await newTown(server);
        const [near, seen] = [await add(), await add({metres: 2500})];
        await add({metres: 4000, cuisines: ['thai']});
        await add({metres: 9000});
        expect((await discover()).widerRadiusKm).toBeNull();
        await open(diner, near);
        await open(diner, seen);

        expect(await discover()).toMatchObject({total: 0, widerRadiusKm: 5});
        expect((await discover({filters: {cuisines: ['french']}})).widerRadiusKm).toBe(10);
        expect((await discover({filters: {cuisines: ['greek']}})).widerRadiusKm).toBeNull();
    });
});

describe('order', () => {
    test('with no history the strip mixes cuisines, and the next day brings another', async () => {
        const {manager, addMany, discover} = await newTown(server);
        const places = [...(await addMany(12, ['french'])), ...(await addMany(18))];
        await Promise.all(places.map(place => manager.publish(place, {date: TOMORROW})));
        const today = await discover();
        await server.setTime(NEXT_DAY);

        expect(new Set(cuisinesOf(today)).size).toBeGreaterThanOrEqual(4);
        expect(idsOf(await discover())).not.toEqual(idsOf(today));
    });

    test.each([
        ['favourite', (diner, {id}) => diner.ok('PUT', `/favourites/${id}`)],
        ['like', (diner, {menu}) => diner.ok('PUT', `/menus/${menu.id}/like`)],
        [
            'booking',
            (diner, {id}) =>
                diner.ok('POST', '/bookings', {restaurantId: id, date: TOMORROW, time: '12:30', partySize: 2}),
        ],
    ])(
        'a %s teaches a cuisine at once, and the fourth card is still something different',
        async (_interaction, act) => {
            const {diner, add, addMany, discover} = await newTown(server);
            const menu = {courses: [{type: 'main', name: 'Ramen', dishTags: []}]};
            await addMany(20, ['japanese', 'greek']);
            await discover();
            await act(diner, await add({metres: 5000, cuisines: ['japanese'], menu}));
            await act(diner, await add({metres: 5000, cuisines: ['japanese'], menu}));

            const {items} = await discover();

            expect(items[0].reason).toEqual({kind: 'cuisine', cuisine: 'japanese'});
            expect(items[3]).toMatchObject({restaurant: {cuisines: ['greek']}, reason: {kind: 'different'}});
        },
    );

    test('paging gives each once while menus, likes, favourites and restaurants arrive between pages', async () => {
        // Later than anything that the other tests have stamped.
        await server.setTime('2027-03-09T11:00:00Z');
        const {manager, diner, add, addMany, discover} = await newTown(server);
        const places = await addMany(18);
        const silent = await Promise.all([1, 2, 3].map(() => add({menu: null})));
        const other = await newDiner(server);
        let page = await discover({limit: 3});
        const given = idsOf(page);
        for (let turn = 0; page.nextCursor; turn++) {
            await diner.ok('PUT', `/favourites/${given.at(-1)}`);
            await other.ok('PUT', `/menus/${places[turn].menu.id}/like`);
            await manager.publish(silent[turn % 3]);
            await add({row: {createdAt: server.context.clock().toISOString()}});
            page = await discover({limit: 3, cursor: page.nextCursor});
            given.push(...idsOf(page));
        }
        expect(given.sort()).toEqual([...places, ...silent].map(place => place.id).sort());
    });

    test("a server started later gives the same answer, whatever was opened or cleared since, and hears of the other's openings", async () => {
        const {centre, diner, addMany, discover} = await newTown(server);
        const places = await addMany(18);
        const other = await newDiner(server);
        await Promise.all(places.slice(0, 6).map(place => open(other, place)));
        await server.setTime(NEXT_DAY);
        const first = await discover({limit: 100});
        await other.ok('DELETE', '/me/discovery-history');
        await Promise.all(places.slice(3, 12).map(place => open(other, place)));

        const second = await startTestServer({storage: server, time: NEXT_DAY});
        try {
            const ask = async () =>
                (await fetch(`${second.url}/discover?${searching({...centre, limit: 100})}`, diner)).json();
            expect(await ask()).toEqual(first);
            await open(diner, first.items[0].restaurant);
            await expect.poll(async () => (await ask()).items, {timeout: 20_000}).toEqual(first.items.slice(1));
        } finally {
            await second.stop();
        }
    });
});

test('"New this week" lasts seven calendar days, and is never said of an import, even once claimed', async () => {
    const {add, discover} = await newTown(server);
    const fresh = await add({row: {createdAt: '2027-03-02T23:00:00.000Z'}});
    await add({row: {createdAt: '2027-03-02T22:59:59.000Z'}});
    await add({menu: null, row: {createdAt: START, claimed: false, sourceKey: 'one'}});
    await add({row: {createdAt: START, sourceKey: 'two'}});

    const {items} = await discover();

    expect(items).toHaveLength(4);
    expect(items.filter(item => item.reason.kind === 'new')).toMatchObject([{restaurant: {id: fresh.id}}]);
});

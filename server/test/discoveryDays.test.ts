import {describe, expect, test} from 'vitest';
import {MAX_SHOWN_PER_DAY, pruneShown} from '../src/discovery/recording';
import {ShownCards} from '../src/discovery/tables';
import {newDiner, searching, TOMORROW} from './support/cast';
import {cuisinesOf, idsOf, newTown, open} from './support/town';
import {useServer} from './support/useServer';

const server = useServer();

const goTo = date => server.setTime(`${date}T09:00:00Z`);
const show = (diner, restaurantIds) => diner.ok('POST', '/discover/shown', {restaurantIds});
const shownRows = diner => server.database.read(db => db.findBy(ShownCards, {userId: diner.user.id}));
const serving = (...mains) => ({courses: mains.map(([name, tag]) => ({type: 'main', name, dishTags: [tag]}))});
const reasonOf = (page, {id}) => page.items.find(item => item.restaurant.id === id).reason;

describe('the first day', () => {
    test('a named cuisine counts at once, and an answer or a skip ends the question', async () => {
        const {diner, addMany, discover} = await newTown(server);
        await addMany(36);
        expect((await discover()).askTastes).toBe(true);

        await diner.ok('PUT', '/me/tastes', {cuisines: ['thai', 'thai']});
        const page = await discover();
        expect([page.askTastes, page.items[0].reason]).toEqual([false, {kind: 'cuisine', cuisine: 'thai'}]);
        expect((await diner.put('/me/tastes', {cuisines: ['martian']})).status).toBe(422);
        expect(await diner.ok('GET', '/me/tastes')).toEqual({cuisines: ['thai']});

        await diner.ok('PUT', '/me/tastes', {cuisines: []});
        const skipped = await discover();
        expect([skipped.askTastes, skipped.items[0].reason]).toEqual([false, {kind: 'unopened'}]);
    });

    test('a named cuisine yields to what the diner then does, and a new answer outweighs their habits', async () => {
        const {diner, add, addMany, discover} = await newTown(server);
        await addMany(16, ['thai', 'greek']);
        await goTo('2027-03-07');
        await diner.ok('PUT', '/me/tastes', {cuisines: ['thai']});
        await goTo('2027-03-08');
        for (let turn = 0; turn < 3; turn++) {
            await diner.ok('PUT', `/favourites/${(await add({cuisines: ['greek'], menu: null})).id}`);
            await diner.ok('PUT', `/dismissals/${(await add({cuisines: ['thai'], menu: null})).id}`);
        }
        await goTo('2027-03-09');

        const page = await discover();

        expect(cuisinesOf(page)[0]).toBe('greek');
        expect(page.items[3]).toMatchObject({restaurant: {cuisines: ['thai']}, reason: {kind: 'different'}});

        await addMany(8, ['korean']);
        await diner.ok('PUT', '/me/tastes', {cuisines: ['korean']});
        expect(cuisinesOf(await discover())[0]).toBe('korean');
    });

    test.each(['distance', 'price'])("the first cards are not the list's first, by %s", async sort => {
        const {centre, diner, add, discover} = await newTown(server);
        await Promise.all(
            Array.from({length: 12}, (_, step) => add({metres: 100 + 150 * step, menu: {price: 22 - step}})),
        );
        const list = await diner.ok('GET', `/restaurants/nearby?${searching({...centre, sort, limit: 4})}`);

        const suggested = idsOf(await discover({sort, limit: 12}));

        expect(suggested.slice(0, 3).filter(id => idsOf(list).includes(id))).toEqual([]);
        expect(suggested).toHaveLength(12);
    });
});

describe('the next days', () => {
    test('cards that were shown hold still that day, then wait behind the other menus, the latest last', async () => {
        const {manager, diner, add, addMany, discover} = await newTown(server);
        const places = await addMany(9);
        const silent = await add({menu: null});
        const suggestedOn = async date => {
            await goTo(date);
            await Promise.all(places.map(place => manager.publish(place, {date})));
            return idsOf(await discover());
        };
        const first = idsOf(await discover());
        await show(diner, first.slice(0, 2));
        await show(diner, [first[1], first[2], 'gone']);
        await diner.ok('PUT', '/me/tastes', {cuisines: []});
        expect(idsOf(await discover())).toEqual(first);

        const second = await suggestedOn(TOMORROW);
        expect(second.slice(6, 9).sort()).toEqual(first.slice(0, 3).sort());
        await show(diner, second.slice(0, 3));

        const third = await suggestedOn('2027-03-11');
        expect(third.slice(3, 6).sort()).toEqual(first.slice(0, 3).sort());
        expect(third.slice(6, 9).sort()).toEqual(second.slice(0, 3).sort());
        expect(third[9]).toBe(silent.id);
    });

    test('what was shown is bounded, kept for four weeks, and erased with the history, as the named cuisines are', async () => {
        const {diner, discover} = await newTown(server);
        const batch = (name, length) => Array.from({length}, (_, number) => `${name}-${number}`);
        await Promise.all(['a', 'b', 'c'].map(name => show(diner, batch(name, 100))));
        expect((await diner.post('/discover/shown', {restaurantIds: batch('d', 101)})).status).toBe(422);
        expect((await shownRows(diner))[0].restaurantIds).toHaveLength(MAX_SHOWN_PER_DAY);
        await goTo(TOMORROW);
        await show(diner, ['e']);

        await goTo('2027-04-07');
        await server.database.write(pruneShown);
        expect(await shownRows(diner)).toMatchObject([{date: TOMORROW}]);

        await diner.ok('PUT', '/me/tastes', {cuisines: ['thai']});
        await diner.ok('DELETE', '/me/discovery-history');
        expect(await shownRows(diner)).toEqual([]);
        expect((await discover()).askTastes).toBe(true);
    });

    test('the places already discovered come latest first, in pages, and a second opening moves none', async () => {
        const {centre, diner, add} = await newTown(server);
        const [first, second, third, far] = [
            await add(),
            await add({menu: null}),
            await add(),
            await add({metres: 2500}),
        ];
        await open(diner, first);
        await server.setTime('2027-03-09T10:00:00Z');
        await diner.ok('PUT', `/favourites/${second.id}`);
        await server.setTime('2027-03-09T11:00:00Z');
        await Promise.all([third, first, far].map(place => open(diner, place)));
        const read = more => diner.ok('GET', `/discovered?${searching({...centre, limit: 2, ...more})}`);

        const page = await read({});
        const rest = await read({cursor: page.nextCursor});

        expect([idsOf(page), idsOf(rest), rest.nextCursor]).toEqual([[third.id, second.id], [first.id], undefined]);
        expect(page.items.map(item => item.menu?.id)).toEqual([third.menu.id, undefined]);
    });
});

describe('reasons', () => {
    test('a cancelled booking teaches nothing', async () => {
        const {diner, add, discover} = await newTown(server);
        const [near, booked] = [await add({cuisines: ['thai']}), await add({metres: 5000, cuisines: ['thai']})];
        const lunch = {restaurantId: booked.id, date: TOMORROW, time: '12:30', partySize: 2};
        const {id} = await diner.ok('POST', '/bookings', lunch);
        expect(reasonOf(await discover(), near).kind).toBe('cuisine');

        await diner.ok('PATCH', `/bookings/${id}`, {status: 'cancelled'});

        expect(reasonOf(await discover(), near).kind).toBe('unopened');
    });

    test("a liked dish is named only if it suits the diner's diet, and while its restaurant can be seen", async () => {
        const {manager, diner, add, discover} = await newTown(server);
        const liked = await add({name: 'Le Fès', metres: 5000, menu: serving(['Couscous maison', 'meat'])});
        const near = await add({menu: serving(['Falafels', 'vegetarian'], ['Couscous royal', 'meat'])});
        await diner.ok('PUT', `/menus/${liked.menu.id}/like`);

        expect(reasonOf(await discover(), near)).toEqual({
            kind: 'dish',
            dish: 'Couscous royal',
            likedDish: 'Couscous maison',
            likedAt: {id: liked.id, name: 'Le Fès'},
        });
        expect(reasonOf(await discover({filters: {diets: ['vegetarian']}}), near).kind).toBe('cuisine');
        await manager.ok('PATCH', `/restaurants/${liked.id}`, {closed: true});
        expect(reasonOf(await discover(), near).kind).toBe('unopened');
    });

    test('it takes five people who share a favourite: neither the owner, a stranger nor one person twice', async () => {
        const {manager, diner, add, discover} = await newTown(server);
        const [shared, place] = [await add(), await add({menu: {date: TOMORROW}})];
        const [stranger, fifth, ...four] = await Promise.all([1, 2, 3, 4, 5, 6].map(() => newDiner(server)));
        const favourite = (people, {id}) => Promise.all(people.map(each => each.ok('PUT', `/favourites/${id}`)));
        await favourite([diner, manager, fifth, ...four], shared);
        await favourite([stranger, manager, ...four], place);
        await four[0].ok('PUT', `/menus/${place.menu.id}/like`);
        expect(reasonOf(await discover(), place).kind).toBe('cuisine');

        await fifth.ok('PUT', `/menus/${place.menu.id}/like`);
        // The diner's own act has their history read again.
        await open(diner, shared);

        expect(reasonOf(await discover(), place)).toEqual({kind: 'sharedFavourites'});
    });
});

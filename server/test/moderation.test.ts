import {beforeAll, describe, expect, test} from 'vitest';
import {Restaurants} from '../src/restaurants/tables';
import {newDiner, newManager, signIn, TOMORROW} from './support/cast';
import {dailymenu} from './support/commands';
import {useServer} from './support/useServer';

const server = useServer();
let manager, diner, moderator;

beforeAll(async () => {
    [manager, diner, moderator] = [await newManager(server), await newDiner(server), await newDiner(server)];
    const granted = await dailymenu(['grant', 'moderator', moderator.user.authSubject.toUpperCase()], server.env);
    expect(granted).toMatchObject({code: 0, stdout: expect.stringContaining('Database: ')});
});

const report = (member, targetType, {id}) =>
    member.ok('POST', '/reports', {targetType, targetId: id, reason: 'Abusive'});
const settle = ({id}, action) => moderator.ok('PATCH', `/reports/${id}`, {action});
const queue = async (status = 'open') => (await moderator.ok('GET', `/reports?status=${status}`)).items;

test('a hidden restaurant is left to its owner; an edit does not undo that, a moderator does', async () => {
    const {restaurant} = await manager.openWithMenu();
    const path = `/restaurants/${restaurant.id}`;
    const filed = await report(diner, 'restaurant', restaurant);
    await report(moderator, 'restaurant', restaurant);
    expect(await queue()).toMatchObject([{id: filed.id, target: {restaurant, menu: null}}, {}]);

    await settle(filed, 'hide');

    expect(await queue()).toEqual([]);
    expect(await manager.ok('PATCH', path, {name: 'Renamed', status: 'active'})).toMatchObject({status: 'hidden'});
    expect((await diner.get(path)).status).toBe(404);
    await settle(filed, 'unhide');
    expect((await diner.get(path)).status).toBe(200);
});

test('a hidden menu stays hidden through a withdrawal and a new publication', async () => {
    const {restaurant, menu} = await manager.openWithMenu();
    await settle(await report(diner, 'menu', menu), 'hide');

    await manager.ok('POST', `/menus/${menu.id}/withdraw`);

    expect(await manager.publish(restaurant)).toMatchObject({status: 'hidden'});
    expect((await diner.ok('GET', `/restaurants/${restaurant.id}`)).menu).toBeNull();
    expect((await queue('resolved')).find(item => item.targetId === menu.id).target.menu.status).toBe('hidden');
});

test('dismissing resolves the report and hides nothing', async () => {
    const {restaurant, menu} = await manager.openWithMenu();

    expect(await settle(await report(diner, 'menu', menu), 'dismiss')).toMatchObject({status: 'resolved'});
    expect((await diner.ok('GET', `/restaurants/${restaurant.id}`)).menu).toEqual(menu);
});

test("transfer makes a manager of the new owner, and counts the former owner's like", async () => {
    const {restaurant, menu} = await manager.openWithMenu();
    await manager.ok('PUT', `/menus/${menu.id}/like`);

    expect((await dailymenu(['transfer', restaurant.id, 'next@example.com', '--create'], server.env)).code).toBe(0);

    const next = await signIn(server, 'next@example.com');
    expect(next.user.roles).toContain('manager');
    expect((await next.ok('GET', '/me/restaurants')).items).toMatchObject([{menu: {id: menu.id, likeCount: 1}}]);
    expect((await manager.patch(`/restaurants/${restaurant.id}`, {name: 'Mine'})).status).toBe(403);
    expect(await dailymenu(['transfer', 'nope', 'next@example.com'], server.env)).toMatchObject({
        code: 1,
        stderr: 'dailymenu: There is no restaurant with the id nope\n',
    });
});

test('the moderator reads what was reported as it was then, and is told that it has changed', async () => {
    const {restaurant, menu} = await manager.openWithMenu();
    const filed = [await report(diner, 'menu', menu), await report(diner, 'restaurant', restaurant)];
    const queued = async () => (await queue()).filter(item => filed.some(({id}) => id === item.id));
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    expect(await queued()).toMatchObject([{changed: false}, {changed: false}]);

    await manager.publish(restaurant, {courses: [{type: 'main', name: 'Tout va bien'}], price: 9});
    await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {name: 'Bien sage'});

    expect(await queued()).toMatchObject([
        {changed: true, target: {menu: {courses: menu.courses, price: menu.price}}},
        {changed: true, target: {restaurant: {name: restaurant.name}}},
    ]);
});

describe('Suspend', () => {
    const statusesOf = restaurants =>
        Promise.all(restaurants.map(async ({id}) => (await diner.get(`/restaurants/${id}`)).status));

    test('hides all that an account owns and ends its sign-ins; undoing it leaves what was hidden for itself', async () => {
        const [spammer, booker] = [await newManager(server, 'Sam'), await newDiner(server)];
        const [{restaurant, menu}, other, hiddenBefore, hiddenSince] = [
            await spammer.openWithMenu(),
            ...(await Promise.all([1, 2, 3].map(() => spammer.createRestaurant()))),
        ];
        const bystander = await manager.createRestaurant();
        const all = [restaurant, other, hiddenBefore, hiddenSince, bystander];
        await booker.ok('POST', '/bookings', {restaurantId: other.id, date: TOMORROW, time: '12:30', partySize: 2});
        await spammer.ok('POST', `/restaurants/${bystander.id}/claim`, {message: 'À moi'});
        await settle(await report(diner, 'restaurant', hiddenBefore), 'hide');
        const [filed, second] = [await report(diner, 'menu', menu), await report(diner, 'restaurant', hiddenSince)];
        const queuedAs = async status => (await queue(status)).find(({id}) => id === second.id);
        expect((await queuedAs('open')).manager).toEqual({displayName: 'Sam', restaurantCount: 4, suspended: false});

        await settle(filed, 'suspend');
        await settle(filed, 'suspend');

        expect(await statusesOf(all)).toEqual([404, 404, 404, 404, 200]);
        expect((await diner.nearby({limit: 100})).items.map(item => item.restaurant.id)).not.toContain(restaurant.id);
        expect((await spammer.get('/me/like-ids')).status).toBe(401);
        await expect(signIn(server, spammer.user.authSubject)).rejects.toThrow(/403.*accountSuspended/);
        expect((await booker.ok('GET', '/me/notifications')).items).toHaveLength(1);
        expect((await moderator.ok('GET', '/claims')).items).toEqual([]);
        expect((await queuedAs('resolved')).manager.suspended).toBe(true);

        await settle(second, 'hide');
        await settle(filed, 'unsuspend');

        expect(await statusesOf(all)).toEqual([200, 200, 404, 404, 200]);
        expect((await (await signIn(server, spammer.user.authSubject)).ok('GET', '/me/restaurants')).total).toBe(4);
    });

    test('falls on the manager of the time, not on the one who has claimed the restaurant since', async () => {
        const [impostor, owner] = [await newManager(server), await newDiner(server)];
        const restaurant = await impostor.createRestaurant();
        const filed = await report(diner, 'restaurant', restaurant);
        const {id} = await owner.ok('POST', `/restaurants/${restaurant.id}/claim`, {message: 'À moi'});
        await moderator.ok('PATCH', `/claims/${id}`, {action: 'approve'});

        await settle(filed, 'suspend');

        expect([(await impostor.get('/me')).status, (await owner.get('/me')).status]).toEqual([401, 200]);
        expect(await statusesOf([restaurant])).toEqual([200]);
    });

    test("reaches neither an import's account through an unclaimed restaurant, nor a moderator", async () => {
        const colleague = await newManager(server);
        await server.makeModerator(colleague.user.authSubject);
        const [imported, colleagues] = [await manager.createRestaurant(), await colleague.createRestaurant()];
        await server.database.write(db => db.update(Restaurants, {id: imported.id}, {claimed: false}));

        for (const restaurant of [imported, colleagues]) {
            const {id} = await report(diner, 'restaurant', restaurant);
            expect((await moderator.patch(`/reports/${id}`, {action: 'suspend'})).body.code).toBe('nobodyToSuspend');
            expect((await queue()).find(item => item.id === id).manager).toBeNull();
        }
    });
});

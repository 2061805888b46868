import {beforeAll, expect, test} from 'vitest';
import {newDiner, newManager, signIn} from './support/cast';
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

    expect((await dailymenu(['transfer', restaurant.id, 'next@example.com'], server.env)).code).toBe(0);

    const next = await signIn(server, 'next@example.com');
    expect(next.user.roles).toContain('manager');
    expect((await next.ok('GET', '/me/restaurants')).items).toMatchObject([{menu: {id: menu.id, likeCount: 1}}]);
    expect((await manager.patch(`/restaurants/${restaurant.id}`, {name: 'Mine'})).status).toBe(403);
    expect(await dailymenu(['transfer', 'nope', 'next@example.com'], server.env)).toMatchObject({
        code: 1,
        stderr: 'dailymenu: There is no restaurant with the id nope\n',
    });
});

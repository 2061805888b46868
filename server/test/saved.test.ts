import {expect, test} from 'vitest';
import {newDiner, newManager} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();

test("a like counts once, and the owner's is kept but not counted", async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {menu} = await manager.openWithMenu();
    const like = async (member, method) => (await member.ok(method, `/menus/${menu.id}/like`)).likeCount;

    expect([await like(diner, 'PUT'), await like(diner, 'PUT'), await like(manager, 'PUT')]).toEqual([1, 1, 1]);
    expect((await manager.ok('GET', '/me/like-ids')).items).toEqual([menu.id]);
    expect((await diner.ok('GET', '/me/likes')).items).toMatchObject([{menu: {id: menu.id}}]);
    expect([await like(diner, 'DELETE'), await like(diner, 'DELETE')]).toEqual([0, 0]);
});

test('twenty diners who each like twice at once count twenty', async () => {
    const {restaurant, menu} = await (await newManager(server)).openWithMenu();
    const diners = await Promise.all(Array.from({length: 20}, () => newDiner(server)));

    await Promise.all([...diners, ...diners].map(diner => diner.ok('PUT', `/menus/${menu.id}/like`)));

    expect((await diners[0].ok('GET', `/restaurants/${restaurant.id}`)).menu.likeCount).toBe(20);
});

test("favourites come latest first, page by page, with today's menu, and closed ones by name alone", async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const {restaurant: posted} = await manager.openWithMenu({name: 'Posted'});
    const [closed, silent] = [await manager.createRestaurant(), await manager.createRestaurant({name: 'Silent'})];
    for (const {id} of [closed, posted, silent, posted]) {
        await diner.ok('PUT', `/favourites/${id}`);
    }
    await manager.ok('PATCH', `/restaurants/${closed.id}`, {closed: true});

    const first = await diner.ok('GET', '/me/favourites?limit=1');
    const rest = await diner.ok('GET', `/me/favourites?cursor=${first.nextCursor}`);

    expect(first.items).toMatchObject([{restaurant: {name: 'Silent'}, menu: null}]);
    expect(rest.items).toMatchObject([{restaurant: {name: 'Posted'}, menu: {price: 14.5}}]);
    expect(rest.nextCursor).toBeUndefined();
    expect([first.closed, rest.closed]).toEqual([[], [{id: closed.id, name: closed.name}]]);
    await diner.ok('DELETE', `/favourites/${silent.id}`);
    expect((await diner.ok('GET', '/me/favourite-ids')).items).not.toContain(silent.id);
});

test('a closed favourite that is also hidden is not named', async () => {
    const [manager, diner, moderator] = [await newManager(server), await newDiner(server), await newDiner(server)];
    const {id} = await manager.createRestaurant();
    await diner.ok('PUT', `/favourites/${id}`);
    await server.makeModerator(moderator.user.authSubject);
    const report = await diner.ok('POST', '/reports', {targetType: 'restaurant', targetId: id, reason: 'Fake'});
    await manager.ok('PATCH', `/restaurants/${id}`, {closed: true});
    await moderator.ok('PATCH', `/reports/${report.id}`, {action: 'hide'});

    expect(await diner.ok('GET', '/me/favourites')).toMatchObject({items: [], closed: []});
});

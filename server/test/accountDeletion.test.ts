import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {allTables} from '../src/assembly/tables';
import {Restaurants} from '../src/restaurants/tables';
import {newDiner, newManager, signIn, TOMORROW} from './support/cast';
import {onPostgres} from './support/storage';
import {useServer} from './support/useServer';

const server = useServer();

async function everythingStored() {
    const rows = [];
    for (const table of allTables) {
        rows.push(await server.database.read(db => db.find(table)));
    }
    return JSON.stringify(rows);
}

const kindsHeardBy = async member => (await member.ok('GET', '/me/notifications')).items.map(item => item.kind);

test('a diner leaves no trace, and those who counted on them are told', async () => {
    const [manager, diner, friend] = [
        await newManager(server),
        await newDiner(server, 'Zéphyrine'),
        await newDiner(server),
    ];
    const {restaurant, menu} = await manager.openWithMenu();
    const lunch = {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', note: 'No gluten for me'};
    await diner.ok('PUT', `/menus/${menu.id}/like`);
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await diner.ok('POST', '/views', {restaurantId: restaurant.id});
    await diner.ok('POST', '/reports', {targetType: 'menu', targetId: menu.id, reason: 'Wrong price'});
    await diner.ok('POST', '/bookings', {...lunch, partySize: 2});
    const invitation = `/invitations/${(await diner.ok('POST', '/invitations', lunch)).url.split('/').pop()}`;
    await friend.ok('PUT', `${invitation}/reply`, {answer: 'in'});

    await diner.ok('DELETE', '/me');

    expect((await diner.get('/me')).status).toBe(401);
    expect((await friend.nearby()).items[0].menu.likeCount).toBe(0);
    expect((await friend.ok('GET', invitation)).status).toBe('cancelled');
    expect([(await kindsHeardBy(friend)).length, (await kindsHeardBy(manager)).length]).toEqual([1, 2]);
    const stored = await everythingStored();
    expect(
        [diner.user.id, diner.user.authSubject, 'Zéphyrine', 'gluten'].filter(trace => stored.includes(trace)),
    ).toEqual([]);
    expect((await signIn(server, diner.user.authSubject)).user).toMatchObject({displayName: '', roles: ['diner']});
});

test("a manager's restaurants are left unclaimed, and a hidden one stays hidden", async () => {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const [open, hidden] = [await manager.createRestaurant(), await manager.createRestaurant()];
    await server.database.write(db => db.update(Restaurants, {id: hidden.id}, {hidden: true}));
    await diner.ok('POST', '/bookings', {restaurantId: open.id, date: TOMORROW, time: '12:30', partySize: 2});

    await manager.ok('DELETE', '/me');

    expect((await diner.ok('GET', `/restaurants/${open.id}`)).restaurant).toMatchObject({
        ownerId: null,
        claimed: false,
    });
    expect((await diner.get(`/restaurants/${hidden.id}`)).status).toBe(404);
    expect((await diner.ok('GET', '/me/bookings')).items).toMatchObject([{status: 'declined'}]);
});

test.skipIf(onPostgres)('the address cannot be read in the SQLite file, nor in its log', async () => {
    const diner = await signIn(server, 'gone@example.com');
    const isInFile = async () => {
        await server.database.eraseDeleted();
        return ['dailymenu.sqlite', 'dailymenu.sqlite-wal'].some(name =>
            readFileSync(join(server.env.DATA_DIR, name)).includes('gone@example.com'),
        );
    };

    expect(await isInFile()).toBe(true);
    await diner.ok('DELETE', '/me');
    await expect.poll(isInFile).toBe(false);
});

test('a device of a deleted account is told so at its next refresh, unlike one whose sign-in merely ended', async () => {
    const diner = await newDiner(server);
    const tablet = await signIn(server, diner.user.authSubject);
    const refresh = () => diner.post('/auth/refresh', {refreshToken: tablet.refreshToken, userId: diner.user.id});
    await tablet.ok('POST', '/auth/sign-out', {refreshToken: tablet.refreshToken});
    expect(await refresh()).toMatchObject({status: 401, body: {code: 'signInNeeded'}});

    await diner.ok('DELETE', '/me');
    expect(await refresh()).toMatchObject({status: 401, body: {code: 'accountDeleted'}});
});

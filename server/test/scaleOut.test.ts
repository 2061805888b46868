import {addDays} from '@dailymenu/core/parisTime';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {migrations} from '../src/database/migrations';
import {Member, newDiner, newManager, Visitor} from './support/cast';
import {serve} from './support/commands';
import {inDatabase} from './support/contents';
import {startRelay} from './support/relay';
import {newStorage, onPostgres} from './support/storage';
import {fetched, until} from './support/useNotifications';

describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
    let storage, relay, servers, managers, date;

    /** The same sign-in, on each server. */
    const onBoth = ({headers}) => servers.map(server => Object.assign(new Member(server), {headers}));
    const listOn = async manager => (await manager.nearby({limit: 100})).items;
    const pricesOn = async manager => (await listOn(manager)).map(({menu}) => menu.price).sort((a, b) => a - b);

    beforeAll(async () => {
        storage = await newStorage();
        relay = await startRelay(storage.env.DATABASE_URL);
        servers = await Promise.all(
            [1, 2].map(() => serve({...storage.env, DATABASE_URL: relay.url, RATE_LIMITS: 'off'})),
        );
        managers = onBoth(await newManager(servers[0]));
        ({date} = await managers[1].nearby());
    });
    afterAll(async () => {
        await Promise.all(servers.map(server => server.stop()));
        await relay.stop();
        await storage.remove();
    });

    test('started together, they migrate once', async () => {
        const applied = await inDatabase(storage.env, base => base.read(db => db.rows('SELECT name FROM migrations')));

        expect(applied).toHaveLength(migrations.length);
    });

    test('forty menus published on both at once show on both, and each is told once', async () => {
        const [fan] = onBoth(await newDiner(servers[1]));
        const prices = Array.from({length: 40}, (_, index) => index + 1);

        await Promise.all(
            prices.map(async price => {
                const restaurant = await managers[price % 2].createRestaurant();
                await managers[(price + 1) % 2].publish(restaurant, {date, price});
                await fan.ok('PUT', `/favourites/${restaurant.id}`);
                await Promise.all(managers.map(manager => manager.publish(restaurant, {date: addDays(date, 1)})));
            }),
        );

        for (const manager of managers) {
            await expect.poll(() => pricesOn(manager), {timeout: 30_000}).toEqual(prices);
        }
        const told = await until(() => fetched(fan).then(items => items.length >= 40 && items));
        expect([told.length, new Set(told.map(each => each.restaurantId)).size]).toEqual([40, 40]);
    });

    test('after the database was away, a Hide on either shows on the other', async () => {
        const moderator = await newDiner(servers[0]);
        await servers[0].makeModerator(moderator.user.authSubject);
        relay.cut();
        for (const manager of managers) {
            expect((await manager.get('/me')).status).toBe(503);
        }
        relay.mend();

        for (const [index, here] of onBoth(moderator).entries()) {
            const restaurant = await managers[index].createRestaurant();
            await managers[index].publish(restaurant, {date, price: 99});
            const showsThere = async () => (await pricesOn(managers[1 - index])).includes(99);
            await until(showsThere);

            const target = {targetType: 'restaurant', targetId: restaurant.id, reason: 'Fermé'};
            await here.ok('PATCH', `/reports/${(await here.ok('POST', '/reports', target)).id}`, {action: 'hide'});
            await until(async () => !(await showsThere()));
        }
    });

    test('the limits on codes and on tries hold across both', async () => {
        const email = 'shared@example.com';
        const limited = await Promise.all([1, 2].map(() => serve(storage.env)));
        onTestFinished(async () => void (await Promise.all(limited.map(server => server.stop()))));
        const visitors = limited.map(server => new Visitor(server));
        const onEachInTurn = async (count, path, body) => {
            const calls = Array.from({length: count}, (_, index) => visitors[index % 2].post(path, body));
            return (await Promise.all(calls)).map(answer => answer.status).sort();
        };

        await visitors[0].ok('POST', '/auth/otp/request', {email});
        const code = await limited[0].codeFor(email);
        expect(await onEachInTurn(6, '/auth/otp/request', {email})).toEqual([204, 204, 204, 204, 429, 429]);
        await onEachInTurn(5, '/auth/otp/verify', {email, code: '000000'});
        expect(await onEachInTurn(2, '/auth/otp/verify', {email, code})).toEqual([401, 401]);
    });

    test('a sign-out on one ends the sign-in on the other', async () => {
        const diner = await newDiner(servers[0]);
        const [, elsewhere] = onBoth(diner);
        await elsewhere.ok('GET', '/me/like-ids');

        await diner.ok('POST', '/auth/sign-out', {refreshToken: diner.refreshToken});

        await until(async () => (await elsewhere.get('/me/like-ids')).status === 401);
    });
});

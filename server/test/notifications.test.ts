import {expect, test, vi} from 'vitest';
import {Menus} from '../src/menus/tables';
import {fanOutBatch} from '../src/notifications/fanOut';
import {Inbox} from '../src/notifications/inbox';
import {pruneBatch} from '../src/notifications/pruning';
import {Notices, Notifications} from '../src/notifications/tables';
import {Restaurants} from '../src/restaurants/tables';
import {newDiner, newManager, signIn, TODAY, TOMORROW} from './support/cast';
import {ALLOW_LOCAL_PUSH} from './support/pushService';
import {fetched, settled, until, usePushService} from './support/useNotifications';
import {useServer} from './support/useServer';

const {register, newFan} = usePushService();
const server = useServer({env: ALLOW_LOCAL_PUSH});

async function scene() {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const fan = await newFan(server, restaurant);
    async function publish(changes = {}) {
        const menu = await manager.publish(restaurant, changes);
        await settled(server);
        return menu;
    }
    return {manager, restaurant, fan, publish};
}

const atParisTime = time => server.setTime(`${TODAY}T${time}:00+01:00`);

test('check 5: a favouriter gets one push, which opens the restaurant; others get none', async () => {
    const {restaurant, fan, publish} = await scene();
    const stranger = await register(await newDiner(server));

    await publish();

    expect(fan.pushed()).toEqual([
        {
            id: expect.any(String),
            kind: 'menu',
            restaurantId: restaurant.id,
            title: restaurant.name,
            body: "Today's menu, €14.50: Bœuf bourguignon",
            link: `/r/${restaurant.id}`,
        },
    ]);
    expect(await fetched(fan)).toEqual(fan.pushed());
    expect(await fetched(fan, `after=${fan.pushed()[0].id}`)).toEqual([]);
    expect([stranger.pushed(), await fetched(stranger)]).toEqual([[], []]);
});

test('check 6: in quiet hours, or with notifications off, menus and bookings are dropped and not delayed', async () => {
    const {manager, restaurant, fan: quiet, publish} = await scene();
    const [off, awake] = [await newFan(server, restaurant), await newFan(server, restaurant)];
    await quiet.ok('PATCH', '/me', {quietStart: '11:00', quietEnd: '12:00'});
    await awake.ok('PATCH', '/me', {quietStart: '22:00', quietEnd: '11:30'});
    await off.ok('PATCH', '/me', {notifyEnabled: false});
    await atParisTime('11:30');

    const table = {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', partySize: 2};
    await manager.ok('PATCH', `/bookings/${(await quiet.ok('POST', '/bookings', table)).id}`, {status: 'accepted'});
    await publish();
    await atParisTime('12:00');
    await off.ok('PATCH', '/me', {notifyEnabled: true});

    expect([quiet.pushed(), await fetched(quiet), off.pushed(), await fetched(off)]).toEqual([[], [], [], []]);
    expect(awake.pushed()).toHaveLength(1);
});

test('a fetch that falls in quiet hours drops what was waiting', async () => {
    const {fan, publish} = await scene();
    await fan.ok('PATCH', '/me', {quietStart: '11:00', quietEnd: '12:00'});
    await publish();
    expect(await fetched(fan)).toHaveLength(1);

    for (const time of ['11:00', '12:00']) {
        await atParisTime(time);
        expect(await fetched(fan)).toEqual([]);
    }
});

test('a draft tells nobody; twenty publishes at once, an edit and a republication tell once', async () => {
    const {manager, restaurant, fan, publish} = await scene();
    await publish({status: 'draft'});
    expect(await fetched(fan)).toEqual([]);

    await Promise.all(Array.from({length: 20}, () => manager.publish(restaurant)));
    const menu = await publish({price: 15});
    await manager.ok('POST', `/menus/${menu.id}/withdraw`);
    await publish();

    expect([fan.pushed().length, (await fetched(fan)).length]).toEqual([1, 1]);
});

test("a later day's menu names its day, in the language that each device has switched to", async () => {
    const {fan, publish} = await scene();
    const french = await signIn(server, fan.user.authSubject);
    french.headers['accept-language'] = 'fr';
    const laptop = await register(french);

    await publish({date: TOMORROW});

    expect(fan.pushed()).toMatchObject([{body: 'Menu for Wednesday 10 March, €14.50: Bœuf bourguignon'}]);
    expect(laptop.pushed()).toMatchObject([{body: 'Menu du mercredi 10 mars à 14,50\u00a0€\u00a0: Bœuf bourguignon'}]);
    fan.headers['accept-language'] = 'fr';
    expect(await fetched(fan)).toMatchObject([{body: laptop.pushed()[0].body}]);
});

test.each([
    ['a withdrawn menu', Menus, {published: false}],
    ['a hidden menu', Menus, {hidden: true}],
    ['a hidden restaurant', Restaurants, {hidden: true}],
    ['a closed restaurant', Restaurants, {closed: true}],
])('%s is no longer announced', async (_, table: any, changes) => {
    const {restaurant, fan, publish} = await scene();
    const menu = await publish();
    expect(await fetched(fan)).toHaveLength(1);

    await server.database.write(db => db.update(table, {id: table === Menus ? menu.id : restaurant.id}, changes));

    expect(await fetched(fan)).toEqual([]);
});

test('nothing is told once the lunch has passed', async () => {
    const [early, late] = [await scene(), await scene()];
    await early.publish();
    await atParisTime('13:59');
    expect(await fetched(early.fan)).toHaveLength(1);

    await atParisTime('14:00');
    await late.publish();

    expect([await fetched(early.fan), await fetched(late.fan), late.fan.pushed()]).toEqual([[], [], []]);
});

test('a new sign-in or a new favouriter gets no backlog, even while favouriters are being told', async () => {
    const {restaurant, fan, publish} = await scene();
    const {id: menuId} = await publish();
    const [newDevice, newcomer] = [await signIn(server, fan.user.authSubject), await newFan(server, restaurant)];

    await server.database.write(async db => {
        const notice = await db.findOneByOrFail(Notices, {menuId});
        await db.delete(Notifications, {noticeId: notice.id});
        await db.update(Notices, {menuId}, {fanOutAfter: ''});
    });
    await fanOutBatch(server.database);

    expect([await fetched(newDevice), await fetched(newcomer), (await fetched(fan)).length]).toEqual([[], [], 1]);
});

test('a waiting fetch ends with the first notification, or empty when its time is up', async () => {
    const {fan, publish} = await scene();
    const waiting = fetched(fan, 'waitSeconds=60');
    expect(await fetched(fan, 'waitSeconds=0.2')).toEqual([]);

    await publish();

    expect(await waiting).toHaveLength(1);
    for (const query of ['waitSeconds=61', 'after=x']) {
        expect((await fan.get(`/me/notifications?${query}`)).status).toBe(422);
    }
});

test('a waiting fetch ends when its client leaves', async () => {
    const {headers} = await newDiner(server);
    const waits = vi.spyOn(Inbox.prototype, 'fetch');
    const client = new AbortController();
    const request = fetch(`${server.url}/me/notifications?waitSeconds=60`, {headers, signal: client.signal});
    await until(() => waits.mock.calls.length === 1);

    client.abort();

    await expect(request).rejects.toThrow();
    await expect.poll(() => waits.mock.settledResults, {timeout: 30_000}).toEqual([{type: 'fulfilled', value: []}]);
});

test('pruning keeps what is to come, and ids go on growing once all is gone', async () => {
    const {fan, publish} = await scene();
    await publish();
    await publish({date: TOMORROW});
    const last = (await fetched(fan))[1].id;
    async function datesKeptAt(instant) {
        await server.setTime(instant);
        await until(async () => !(await pruneBatch(server.database)));
        return [...new Set((await server.database.read(db => db.find(Notices))).map(notice => notice.date))];
    }

    expect(await datesKeptAt('2027-03-09T20:00:00Z')).toEqual([TOMORROW]);
    expect(await datesKeptAt('2027-03-11T08:00:00Z')).toEqual([]);
    expect(await server.database.read(db => db.count(Notifications))).toBe(0);
    await publish({date: '2027-03-11'});
    expect(await fetched(fan, `after=${last}`)).toHaveLength(1);
});

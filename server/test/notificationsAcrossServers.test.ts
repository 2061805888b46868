import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {Notifications} from '../src/notifications/tables';
import {Member, newManager, TOMORROW} from './support/cast';
import {commandTime, serve} from './support/commands';
import {addFavouriters} from './support/favouriters';
import {ALLOW_LOCAL_PUSH} from './support/pushService';
import {newStorage} from './support/storage';
import {startTestServer} from './support/testServer';
import {fetched, settled, until, usePushService} from './support/useNotifications';

const {service, newFan} = usePushService();

const running: {stop(): Promise<unknown>}[] = [];
let storage;
beforeEach(async () => void (storage = await newStorage()));
afterEach(async () => {
    await Promise.all(running.splice(0).map(server => server.stop()));
    await storage.remove();
});

async function start(time?: string) {
    const server = await startTestServer({storage, time, env: ALLOW_LOCAL_PUSH});
    let stopping;
    const stop = () => (stopping ??= server.stop());
    running.push({stop});
    return {...server, stop};
}

const through = (server, member) => Object.assign(new Member(server), {headers: member.headers});

test('two servers tell each favouriter once, wake each other’s fetches, and then write nothing', async () => {
    // Two connections to one SQLite file would block each other within a single process.
    const other = await serve({...storage.env, ...ALLOW_LOCAL_PUSH});
    running.push(other);
    const server = await start(commandTime());
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const fan = await newFan(server, restaurant);
    const devices = Array.from({length: 450}, () => service.subscribe());
    await addFavouriters(
        server.database,
        restaurant.id,
        devices.map(device => device.subscription),
    );
    const date = TOMORROW;
    const managers = [manager, through(other, manager)];
    const waiting = [fan, through(other, fan)].map(member => fetched(member, 'waitSeconds=60'));

    await Promise.all(Array.from({length: 20}, (_, index) => managers[index % 2].publish(restaurant, {date})));
    await settled(server);

    expect(await Promise.all(waiting)).toEqual([fan.pushed(), fan.pushed()]);
    expect([fan.device, ...devices].map(device => device.requests.length)).toEqual(Array(451).fill(1));
    const write = vi.spyOn(server.database, 'write');
    await fetched(fan, `after=${fan.pushed()[0].id}&waitSeconds=1`);
    expect(write).not.toHaveBeenCalled();
});

test('what a killed server was sending, or had yet to send, goes out from the next', async () => {
    const killed = await serve({...storage.env, ...ALLOW_LOCAL_PUSH});
    running.push(killed);
    const manager = await newManager(killed);
    const [first, second] = [await manager.createRestaurant(), await manager.createRestaurant()];
    const [interrupted, untold] = [await newFan(killed, first, 'hang'), await newFan(killed, second)];
    const date = TOMORROW;
    await manager.publish(first, {date});
    await until(() => interrupted.pushed().length === 1);
    await manager.publish(second, {date});

    await killed.stop('SIGKILL');
    const next = await start(commandTime(60_000));
    await settled(next);

    expect(interrupted.pushed()).toEqual(Array(2).fill(interrupted.pushed()[0]));
    expect(untold.pushed()).not.toEqual([]);
    expect(await next.database.read(db => db.count(Notifications))).toBe(2);
});

test('a shutdown answers waiting fetches, and a restart repeats only the push that had no answer', async () => {
    const server = await start();
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    const [served, hanging] = [await newFan(server, restaurant), await newFan(server, restaurant, 'hang')];
    const waiting = fetched(manager, 'waitSeconds=60');
    await manager.publish(restaurant);
    await until(() => served.pushed().length + hanging.pushed().length === 2);

    const stopped = server.stop();

    await vi.waitFor(() => Promise.all([stopped, expect(waiting).resolves.toEqual([])]), {timeout: 30_000});
    await settled(await start('2027-03-09T09:30:00Z'));
    expect([served.pushed().length, hanging.pushed().length]).toEqual([1, 2]);
    expect(server.printed.filter(line => line.includes('failed'))).toEqual([]);
});

import {addDays} from '@dailymenu/core/parisTime';
import {expect, test} from 'vitest';
import {Notifications} from '../src/notifications/tables';
import {postMenu} from '../src/workflows/postMenu';
import {menuInput, newManager, TODAY, TOMORROW} from './support/cast';
import {ALLOW_LOCAL_PUSH} from './support/pushService';
import {fetched, settled, usePushService} from './support/useNotifications';
import {useServer} from './support/useServer';

const {newFan} = usePushService();
const server = useServer({env: ALLOW_LOCAL_PUSH});

async function scene() {
    const manager = await newManager(server);
    const restaurant = await manager.createRestaurant();
    return {manager, restaurant, fan: await newFan(server, restaurant)};
}

test("a later day's push opens that day, and bears its restaurant's tag until that day comes", async () => {
    const {manager, restaurant, fan} = await scene();
    const [link, tag, inAWeek] = [`/r/${restaurant.id}`, `later:${restaurant.id}`, addDays(TODAY, 7)];

    for (const date of [TODAY, TOMORROW, inAWeek]) {
        await manager.publish(restaurant, {date});
        await settled(server);
    }

    expect(fan.pushed().map(push => [push.link, push.tag])).toEqual([
        [link, undefined],
        [`${link}?date=${TOMORROW}`, tag],
        [`${link}?date=${inAWeek}`, tag],
    ]);
    await server.setTime(`${TOMORROW}T09:00:00Z`);
    expect((await fetched(fan)).map(push => push.tag)).toEqual([undefined, tag]);
});

test('a menu more than 7 days ahead is announced once, on its own morning, to the favouriters of that morning', async () => {
    const {manager, restaurant, fan} = await scene();
    const date = addDays(TODAY, 8);
    await manager.publish(restaurant, {date});
    await server.setTime(`${date}T08:50:00+01:00`);
    const newcomer = await newFan(server, restaurant);
    await settled(server);
    expect(await fetched(fan)).toEqual([]);

    await server.setTime(`${date}T09:00:00+01:00`);
    await manager.publish(restaurant, {date, price: 16});
    await settled(server);

    const told = [{body: "Today's menu, €16.00: Bœuf bourguignon", link: `/r/${restaurant.id}`}];
    expect([fan.pushed(), newcomer.pushed()]).toMatchObject([told, told]);
});

test("today's menu is told before the later days that were published first", async () => {
    const [early, late] = [await scene(), await scene()];
    await server.database.write(async db => {
        for (const [{manager, restaurant}, days] of [
            [early, 2],
            [early, 1],
            [late, 0],
        ] as any) {
            const input: any = menuInput(restaurant, {formulaPrice: null, mainPrice: null, formulaKind: null});
            await postMenu(db, {userId: manager.user.id, sessionId: ''}, addDays(TODAY, days), input);
        }
    });
    await settled(server);

    const [latest] = await server.database.read(db => db.find(Notifications, {order: {id: 'DESC'}, take: 1}));
    expect([...late.fan.pushed(), ...(await fetched(early.fan))].map(({id}) => id).sort()).toEqual([
        late.fan.pushed()[0].id,
        expect.any(String),
        latest.id,
    ]);
});

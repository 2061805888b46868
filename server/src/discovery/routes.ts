import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {route} from '../http/route';
import type {NearbyIndex} from '../nearby/nearbyIndex';
import {discover} from './discover';
import {clearHistory, dismiss, recordView, undoDismissal} from './marks';
import {DayMemory} from './memory';

export function discoveryRoutes(app: FastifyInstance, {database, nearby}: Context & {nearby: NearbyIndex}): void {
    let memory: DayMemory | undefined;
    async function todaysMemory(): Promise<DayMemory> {
        const day = await nearby.today();
        return (memory = memory?.day === day ? memory : new DayMemory(database, day));
    }
    database.changes.on('history', userIds => memory?.forget(userIds));
    repeat(app, "let go of yesterday's suggestions", MINUTE_MS, async () => void (await todaysMemory()));

    route(app, 'GET /discover', async ({caller, query}) => discover(await todaysMemory(), caller.userId, query));
    route(app, 'POST /views', ({caller, body}) =>
        database.write(async db => recordView(db, await userOf(db, caller), body.restaurantId)),
    );
    route(app, 'PUT /dismissals/:restaurantId', ({caller, params}) =>
        database.write(async db => dismiss(db, await userOf(db, caller), params.restaurantId)),
    );
    route(app, 'DELETE /dismissals/:restaurantId', ({caller, params}) =>
        database.write(db => undoDismissal(db, caller.userId, params.restaurantId)),
    );
    route(app, 'GET /me/discovery-history/today', async ({caller}) => ({
        items: await (await todaysMemory()).ruledOutToday(caller.userId),
    }));
    route(app, 'DELETE /me/discovery-history', ({caller}) => database.write(db => clearHistory(db, caller.userId)));
}

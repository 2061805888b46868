import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {discover} from './discover';
import {clearHistory, dismiss, recordView, undoDismissal} from './marks';
import {DayMemory} from './memory';

export function discoveryRoutes(app: FastifyInstance, {database, nearby}: Context): void {
    let memory: DayMemory | undefined;
    database.changes.on('history', userIds => memory?.forget(userIds));

    route(app, 'GET /discover', async ({caller, query}) => {
        const day = await nearby.today();
        if (memory?.day !== day) {
            memory = new DayMemory(database, day);
        }
        return discover(memory, caller.userId, query);
    });
    route(app, 'POST /views', ({caller, body}) =>
        database.write(async db => recordView(db, await userOf(db, caller), body.restaurantId)),
    );
    route(app, 'PUT /dismissals/:restaurantId', ({caller, params}) =>
        database.write(async db => dismiss(db, await userOf(db, caller), params.restaurantId)),
    );
    route(app, 'DELETE /dismissals/:restaurantId', ({caller, params}) =>
        database.write(db => undoDismissal(db, caller.userId, params.restaurantId)),
    );
    route(app, 'DELETE /me/discovery-history', ({caller}) => database.write(db => clearHistory(db, caller.userId)));
}

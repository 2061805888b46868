import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {discover} from './discover';
import {HistoryCache} from './historyCache';
import {clearHistory, dismiss, recordView, undoDismissal} from './recording';

export function discoveryRoutes(
    app: FastifyInstance,
    {database, searchIndex}: Context & {searchIndex: SearchIndex},
): void {
    let histories: HistoryCache | undefined;
    const historiesOn = (today: string): HistoryCache =>
        (histories = histories?.today === today ? histories : new HistoryCache(database, today));
    database.changes.on(
        'history',
        userIds => histories?.forget(userIds),
        () => (histories = undefined),
    );

    route(app, 'GET /discover', async ({caller, query}) => {
        const today = await searchIndex.today();
        return discover(await searchIndex.dayOn(query.date), historiesOn(today.date), caller.userId, query);
    });
    route(app, 'POST /views', ({caller, body, write}) =>
        write(async db => recordView(db, await userOf(db, caller), body.restaurantId)),
    );
    route(app, 'PUT /dismissals/:restaurantId', ({caller, params, write}) =>
        write(async db => dismiss(db, await userOf(db, caller), params.restaurantId)),
    );
    route(app, 'DELETE /dismissals/:restaurantId', ({caller, params, write}) =>
        write(db => undoDismissal(db, caller.userId, params.restaurantId)),
    );
    route(app, 'GET /me/discovery-history/today', async ({caller}) => ({
        items: await historiesOn((await searchIndex.today()).date).ruledOutToday(caller.userId),
    }));
    route(app, 'DELETE /me/discovery-history', ({caller, write}) => write(db => clearHistory(db, caller.userId)));
}

import {RADIUS_KM} from '@dailymenu/core/limits';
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
        const todays = historiesOn(searchIndex.today);
        const day = await searchIndex.dayOn(query.date, {
            circle: {...query, radiusKm: RADIUS_KM.max},
            restaurantIds: async () =>
                (await todays.historyOf(caller.userId)).teachingTaste.map(each => each.restaurantId),
        });
        return discover(day, todays, caller.userId, query);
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
        items: await historiesOn(searchIndex.today).ruledOutToday(caller.userId),
    }));
    route(app, 'DELETE /me/discovery-history', ({caller, write}) => write(db => clearHistory(db, caller.userId)));
}

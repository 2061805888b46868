import {RADIUS_KM} from '@dailymenu/core/limits';
import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import {HOUR_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {route} from '../http/route';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {discover} from './discover';
import {listDiscovered} from './discovered';
import {HistoryCache} from './historyCache';
import {readTastes} from './reading';
import {clearHistory, dismiss, pruneShown, recordShown, recordView, saveTastes, undoDismissal} from './recording';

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
    repeat(app, 'prune shown cards', HOUR_MS, () => database.write(pruneShown));

    route(app, 'GET /discover', async ({caller, query}) => {
        const todays = historiesOn(searchIndex.today);
        const day = await searchIndex.dayOn(query.date, {
            circle: {...query, radiusKm: RADIUS_KM.max},
            restaurantIds: async () =>
                (await todays.historyOf(caller.userId)).teachingTaste.map(each => each.restaurantId),
        });
        return discover(day, todays, caller.userId, query);
    });
    route(app, 'GET /discovered', async ({caller: {userId}, query}) => {
        const history = await historiesOn(searchIndex.today).historyOf(userId);
        return listDiscovered(await searchIndex.dayOn(query.date, {circle: query}), history, userId, query);
    });
    route(app, 'POST /discover/shown', ({caller, body, write}) =>
        write(async db => recordShown(db, (await userOf(db, caller)).id, body.restaurantIds)),
    );
    route(app, 'GET /me/tastes', async ({caller: {userId}}) => ({
        cuisines: (await database.read(db => readTastes(db, userId)))?.cuisines ?? [],
    }));
    route(app, 'PUT /me/tastes', ({caller, body, write}) =>
        write(async db => saveTastes(db, (await userOf(db, caller)).id, body.cuisines)),
    );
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

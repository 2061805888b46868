import type {FastifyInstance} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {route} from '../http/route';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {listAlternatives} from './alternatives';
import {listNearby} from './list';
import {drawMenus} from './menuMatch';
import {rankingFor} from './orders';
import {listPinMenus, listPins} from './pins';
import {searchRestaurants} from './restaurantSearch';

export async function nearbyRoutes(
    app: FastifyInstance,
    {database, searchIndex}: Context & {searchIndex: SearchIndex},
): Promise<void> {
    await searchIndex.keepUpWithDate();
    repeat(app, "load the new day's menus", MINUTE_MS, () => searchIndex.keepUpWithDate());

    route(app, 'GET /restaurants/nearby', async ({caller, query}) => {
        const rankOf = await rankingFor(database, caller.userId, query);
        return listNearby(await searchIndex.dayOn(query.date), query, rankOf);
    });
    route(app, 'GET /restaurants/nearby/alternatives', async ({query}) =>
        listAlternatives(await searchIndex.dayOn(query.date), await searchIndex.days(), query),
    );
    route(app, 'GET /restaurants/nearby/pins', async ({query}) => listPins(await searchIndex.dayOn(query.date), query));
    route(app, 'GET /restaurants/nearby/pins/menus', async ({caller, query}) => {
        const rankOf = await rankingFor(database, caller.userId, query);
        return listPinMenus(await searchIndex.dayOn(query.date), query, rankOf);
    });
    route(app, 'GET /restaurants/nearby/match', async ({query}) =>
        drawMenus(await searchIndex.dayOn(query.date), query),
    );
    route(app, 'GET /restaurants/search', async ({query}) =>
        searchRestaurants(await searchIndex.dayOn(query.date), query),
    );
}

import type {Circle} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import type {FastifyInstance} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeatInEachWorker} from '../http/repeat';
import {route} from '../http/route';
import type {Day} from '../searchIndex/day';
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
    const dayOf = (search: Circle & {date?: string}): Promise<Day> => searchIndex.dayOn(search.date, {circle: search});

    repeatInEachWorker(app, "load the day's menus", MINUTE_MS, stop => searchIndex.load(stop));

    route(app, 'GET /restaurants/nearby', async ({caller, query}) => {
        const rankOf = await rankingFor(database, caller.userId, query);
        return listNearby(await dayOf(query), query, rankOf);
    });
    route(app, 'GET /restaurants/nearby/alternatives', async ({query}) => {
        const widest = {circle: {...query, radiusKm: RADIUS_KM.max}};
        return listAlternatives(await searchIndex.dayOn(query.date, widest), await searchIndex.days(widest), query);
    });
    route(app, 'GET /restaurants/nearby/pins', async ({query}) => listPins(await dayOf(query), query));
    route(app, 'GET /restaurants/nearby/pins/menus', async ({caller, query}) => {
        const rankOf = await rankingFor(database, caller.userId, query);
        return listPinMenus(await dayOf(query), query, rankOf);
    });
    route(app, 'GET /restaurants/nearby/match', async ({query}) => drawMenus(await dayOf(query), query));
    route(app, 'GET /restaurants/search', async ({query}) => searchRestaurants(await dayOf(query), query));
}

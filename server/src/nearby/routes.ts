import type {FastifyInstance} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {route} from '../http/route';
import type {SearchIndex} from '../searchIndex/searchIndex';
import {listAlternatives, listNearby} from './list';
import {drawMenus} from './menuMatch';
import {listPins} from './pins';

export async function nearbyRoutes(
    app: FastifyInstance,
    {searchIndex}: Context & {searchIndex: SearchIndex},
): Promise<void> {
    await searchIndex.keepUpWithDate();
    repeat(app, "load the new day's menus", MINUTE_MS, () => searchIndex.keepUpWithDate());

    route(app, 'GET /restaurants/nearby', async ({query}) => listNearby(await searchIndex.today(), query));
    route(app, 'GET /restaurants/nearby/alternatives', async ({query}) =>
        listAlternatives(await searchIndex.today(), query),
    );
    route(app, 'GET /restaurants/nearby/pins', async ({query}) => listPins(await searchIndex.today(), query));
    route(app, 'GET /restaurants/nearby/match', async ({query}) => drawMenus(await searchIndex.today(), query));
}

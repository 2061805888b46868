import type {FastifyInstance} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {repeat} from '../http/repeat';
import {route} from '../http/route';
import {listAlternatives, listNearby} from './list';
import {drawMenus} from './menuMatch';
import type {NearbyIndex} from './nearbyIndex';
import {listPins} from './pins';

export async function nearbyRoutes(app: FastifyInstance, {nearby}: Context & {nearby: NearbyIndex}): Promise<void> {
    await nearby.lookAhead();
    repeat(app, "load tomorrow's menus", MINUTE_MS, () => nearby.lookAhead());

    route(app, 'GET /restaurants/nearby', async ({query}) => listNearby(await nearby.today(), query));
    route(app, 'GET /restaurants/nearby/alternatives', async ({query}) =>
        listAlternatives(await nearby.today(), query),
    );
    route(app, 'GET /restaurants/nearby/pins', async ({query}) => listPins(await nearby.today(), query));
    route(app, 'GET /restaurants/nearby/match', async ({query}) => drawMenus(await nearby.today(), query));
}

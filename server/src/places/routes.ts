import {positionIn} from '@dailymenu/core/distance';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import type {Geocoder} from './geocoder';

export function placeRoutes(app: FastifyInstance, {geocoder}: Context & {geocoder: Geocoder}): void {
    route(app, 'GET /geocode', async ({query}) => ({
        items: await geocoder.suggest(query.q, positionIn(query)),
    }));
}

import {positionIn} from '@dailymenu/core/distance';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import type {Geocoder} from '../places/geocoder';
import {findByName} from './byName';
import {createRestaurant} from './editing';
import {presentRestaurant} from './present';
import {findTwins} from './twins';

export function restaurantRoutes(app: FastifyInstance, {database, geocoder}: Context & {geocoder: Geocoder}): void {
    route(app, 'POST /restaurants', async ({caller, body, write}) =>
        presentRestaurant(await write(db => createRestaurant(db, geocoder, caller, body), {alsoWithoutKey: true})),
    );
    route(app, 'GET /geocode/restaurants', async ({query}) => ({
        items: await database.read(db => findByName(db, query.q, positionIn(query))),
    }));
    route(app, 'GET /restaurants/twins', async ({query}) => {
        const twins = await database.read(db => findTwins(db, query));
        return {items: twins.filter(twin => maySee(ANYONE, twin)).map(presentRestaurant)};
    });
}

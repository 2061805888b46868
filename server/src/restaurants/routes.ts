import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {createRestaurant, editRestaurant} from './editing';
import {presentRestaurant} from './present';
import {listOwned, readDetail} from './reading';
import {findTwins} from './twins';
import {ANYONE, maySee} from './visibility';

export function restaurantRoutes(app: FastifyInstance, {database, geocoder}: Context): void {
    route(app, 'POST /restaurants', async ({caller, body}) =>
        presentRestaurant(await database.write(db => createRestaurant(db, geocoder, caller, body))),
    );
    route(app, 'PATCH /restaurants/:id', async ({caller, params, body}) =>
        presentRestaurant(await database.write(db => editRestaurant(db, geocoder, caller, params.id, body))),
    );
    route(app, 'GET /restaurants/:id', ({caller, params}) => database.read(db => readDetail(db, caller, params.id)));
    route(app, 'GET /restaurants/twins', async ({query}) => {
        const twins = await database.read(db => findTwins(db, query));
        return {items: twins.filter(twin => maySee(ANYONE, twin)).map(presentRestaurant)};
    });
    route(app, 'GET /me/restaurants', ({caller, query}) =>
        database.read(async db => listOwned(db, await userOf(db, caller), query)),
    );
}

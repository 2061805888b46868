import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {ownedRestaurant} from '../restaurants/lookUp';
import {readForEditing, readPastDishes} from './forEditing';
import {presentMenu} from './present';
import {withdrawMenu} from './publishing';
import {listOwned, readDetail} from './withRestaurant';

export function menuRoutes(app: FastifyInstance, {database}: Context): void {
    route(app, 'GET /restaurants/:id', ({caller, params}) => database.read(db => readDetail(db, caller, params.id)));
    route(app, 'GET /me/restaurants', ({caller, query}) =>
        database.read(async db => listOwned(db, await userOf(db, caller), query)),
    );
    route(app, 'POST /menus/:id/withdraw', async ({caller, params, write}) =>
        presentMenu(await write(db => withdrawMenu(db, caller, params.id))),
    );
    route(app, 'GET /restaurants/:id/dishes', ({caller, params}) =>
        database.read(async db => ({
            items: await readPastDishes(db, (await ownedRestaurant(db, caller, params.id)).id),
        })),
    );
    route(app, 'GET /restaurants/:id/menus/:date', ({caller, params}) =>
        database.read(async db => readForEditing(db, (await ownedRestaurant(db, caller, params.id)).id, params.date)),
    );
}

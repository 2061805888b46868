import type {FastifyInstance} from 'fastify';
import type {Context} from '../context';
import {route} from '../http/route';
import {ownedRestaurant} from '../restaurants/lookUp';
import {presentMenu} from './present';
import {readForEditing, saveMenu, withdrawMenu} from './publishing';

export function menuRoutes(app: FastifyInstance, {database}: Context): void {
    route(app, 'PUT /menus/:date', ({caller, params, body}) =>
        database.write(async db => {
            const restaurant = await ownedRestaurant(db, caller, body.restaurantId);
            return presentMenu(await saveMenu(db, restaurant, params.date, body));
        }),
    );
    route(app, 'POST /menus/:id/withdraw', async ({caller, params}) =>
        presentMenu(await database.write(db => withdrawMenu(db, caller, params.id))),
    );
    route(app, 'GET /restaurants/:id/menus/:date', ({caller, params}) =>
        database.read(async db => {
            const {menu, previous} = await readForEditing(
                db,
                await ownedRestaurant(db, caller, params.id),
                params.date,
            );
            return {menu: menu && presentMenu(menu), previous: previous && presentMenu(previous)};
        }),
    );
}

import type {FastifyInstance} from 'fastify';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import {addFavourite, favouriteIds, listFavourites, removeFavourite} from './favourites';
import {likedMenuIds, listLiked, setLiked} from './likes';

export function savedRoutes(app: FastifyInstance, {database}: Context): void {
    route(app, 'PUT /favourites/:restaurantId', ({caller, params, write}) =>
        write(async db => addFavourite(db, await userOf(db, caller), params.restaurantId)),
    );
    route(app, 'DELETE /favourites/:restaurantId', ({caller, params, write}) =>
        write(db => removeFavourite(db, caller.userId, params.restaurantId)),
    );
    route(app, 'GET /me/favourites', ({caller, query}) =>
        database.read(db => listFavourites(db, caller.userId, query)),
    );
    route(app, 'GET /me/favourite-ids', async ({caller}) => ({
        items: await database.read(db => favouriteIds(db, caller.userId)),
    }));

    for (const method of ['PUT', 'DELETE'] as const) {
        route(app, `${method} /menus/:id/like`, async ({caller, params, write}) => ({
            likeCount: await write(async db => setLiked(db, await userOf(db, caller), params.id, method === 'PUT')),
        }));
    }
    route(app, 'GET /me/likes', ({caller, query}) => database.read(db => listLiked(db, caller.userId, query)));
    route(app, 'GET /me/like-ids', async ({caller}) => ({
        items: await database.read(db => likedMenuIds(db, caller.userId)),
    }));
}

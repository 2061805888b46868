import {positionIn} from '@dailymenu/core/distance';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import type {FastifyInstance} from 'fastify';
import {spendQuota} from '../accounts/quotas';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {route} from '../http/route';
import type {Geocoder} from '../places/geocoder';
import {findByName} from './byName';
import {createRestaurant} from './editing';
import {presentRestaurant} from './present';
import {findTwins} from './twins';

export function restaurantRoutes(app: FastifyInstance, context: Context & {geocoder: Geocoder}): void {
    const {database, geocoder, settings} = context;
    route(app, 'POST /restaurants', ({caller, body, write}) =>
        write(
            async db => {
                const owner = await userOf(db, caller, 'manager');
                await spendQuota(db, settings, owner, 'restaurants');
                return presentRestaurant(await createRestaurant(db, geocoder, owner, body));
            },
            {alsoWithoutKey: true},
        ),
    );
    route(app, 'GET /geocode/restaurants', async ({query}) => ({
        items: await database.read(db => findByName(db, query.q, positionIn(query))),
    }));
    route(app, 'GET /restaurants/twins', async ({query}) => {
        const twins = await database.read(db => findTwins(db, query));
        return {items: twins.filter(twin => maySee(ANYONE, twin)).map(presentRestaurant)};
    });
}

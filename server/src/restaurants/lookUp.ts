import {manages, maySee, type ANYONE, type Viewer} from '@dailymenu/core/visibility';
import {userOf} from '../accounts/users';
import type {Reader} from '../database/access';
import {readById} from '../database/byId';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from './tables';

/** What is absent and what the viewer may not see get the same refusal. */
export function assertVisible(viewer: Viewer | typeof ANYONE, restaurant: RestaurantRow | undefined): RestaurantRow {
    if (!restaurant || !maySee(viewer, restaurant)) {
        throw new Refusal(404, 'refusals.restaurantNotFound');
    }
    return restaurant;
}

export async function visibleRestaurant(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    id: string,
): Promise<RestaurantRow> {
    return assertVisible(viewer, await readById(db, Restaurants, id));
}

export async function ownedRestaurant(db: Reader, caller: Caller, id: string): Promise<RestaurantRow> {
    const user = await userOf(db, caller);
    const restaurant = await visibleRestaurant(db, user, id);
    if (!manages(user, restaurant)) {
        throw new Refusal(403, 'refusals.ownerOnly');
    }
    return restaurant;
}

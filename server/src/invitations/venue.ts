import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Reader} from '../database/access';
import {withMenus} from '../restaurants/reading';
import {Restaurants} from '../restaurants/tables';
import {ANYONE, maySee} from '../restaurants/visibility';

/** A restaurant and its menu of one day, as anyone may see them. */
export type Venue = RestaurantWithMenu;

export async function readVenue(db: Reader, restaurantId: string, date: string): Promise<Venue | null> {
    const restaurant = await db.findOneBy(Restaurants, {id: restaurantId});
    const [venue] = restaurant && maySee(ANYONE, restaurant) ? await withMenus(db, ANYONE, [restaurant], date) : [];
    return venue ?? null;
}

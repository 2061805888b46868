import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Reader} from '../database/access';
import {readByIds} from '../database/readByIds';
import {selectRows} from '../database/select';
import {menuOn} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import type {Day} from '../nearby/day';
import {withMenu} from '../restaurants/reading';
import {Restaurants} from '../restaurants/tables';
import {ANYONE, maySee} from '../restaurants/visibility';
import type {InvitationRow} from './tables';

/** A restaurant and its menu of one day, as anyone may see them. */
export type Venue = RestaurantWithMenu;

type Slot = Pick<InvitationRow, 'restaurantId' | 'date'>;

/** One for each lunch, of which there must be some. */
export async function readVenues(db: Reader, lunches: Slot[]): Promise<(Venue | null)[]> {
    const ids = lunches.map(({restaurantId}) => restaurantId);
    const dates = [...new Set(lunches.map(({date}) => date))];
    const restaurants = await readByIds(db, Restaurants, ids);
    const menus = await selectRows(db, Menus, '"restaurantId" IN (:...ids) AND date IN (:...dates)', {ids, dates});
    return lunches.map(({restaurantId, date}) => {
        const restaurant = restaurants.get(restaurantId);
        const menu = menus.find(each => each.restaurantId === restaurantId && each.date === date);
        return restaurant && maySee(ANYONE, restaurant) ? withMenu(ANYONE, restaurant, menu) : null;
    });
}

/** The same without a query, for the day that Nearby holds in memory. */
export function venueOn(day: Day, restaurantId: string): Venue | null {
    return day.card(restaurantId) ?? null;
}

/** From memory, but for the menu of another day. */
export async function venueOfLunch(db: Reader, day: Day, {restaurantId, date}: Slot): Promise<Venue | null> {
    const venue = venueOn(day, restaurantId);
    if (!venue || date === day.date) {
        return venue;
    }
    const menu = await menuOn(db, restaurantId, date);
    const {restaurant} = venue;
    const isVisible = menu && maySee(ANYONE, {hidden: restaurant.status === 'hidden', ...restaurant}, menu);
    return {restaurant, menu: isVisible ? presentMenu(menu) : null};
}

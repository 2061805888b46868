import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import {In} from 'typeorm';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {menuOn} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import {withMenu} from '../menus/withRestaurant';
import {Restaurants} from '../restaurants/tables';
import type {Day} from '../searchIndex/day';
import type {InvitationRow} from './tables';

/** A restaurant and its menu of one day, as anyone may see them. */
export type Venue = RestaurantWithMenu;

type Slot = Pick<InvitationRow, 'restaurantId' | 'date'>;

/** One for each lunch, of which there must be some. */
export async function readVenues(db: Reader, lunches: Slot[]): Promise<(Venue | null)[]> {
    const ids = lunches.map(({restaurantId}) => restaurantId);
    const dates = [...new Set(lunches.map(({date}) => date))];
    const restaurants = await readByIds(db, Restaurants, ids);
    const menus = await db.findBy(Menus, {restaurantId: In(ids), date: In(dates)});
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
    const isVisible = menu && maySee(ANYONE, restaurant, menu);
    return {restaurant, menu: isVisible ? presentMenu(menu) : null};
}

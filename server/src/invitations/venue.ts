import type {Menu} from '@dailymenu/core/api/menus';
import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {UPCOMING_MENU_DAYS} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import {In} from 'typeorm';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {menuOn} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {MENU_IS_ON_SHOW, Menus} from '../menus/tables';
import {withMenu} from '../menus/withRestaurant';
import {Restaurants} from '../restaurants/tables';
import type {Day} from '../searchIndex/day';
import type {InvitationRow} from './tables';

/** A restaurant and its menu of one day, as anyone may see them. */
export type Venue = RestaurantWithMenu;

type Plan = Pick<InvitationRow, 'restaurantId' | 'optionIds' | 'date'>;

/** Where a lunch is or, during its vote, where it may be. */
export function placesOf({restaurantId, optionIds}: Plan): string[] {
    return restaurantId ? [restaurantId] : optionIds;
}

/** For each lunch, of which there must be some: its restaurant and its options, less those that nobody may see. */
export async function readVenues(db: Reader, lunches: Plan[]): Promise<Venue[][]> {
    const idsOf = (lunch: Plan): string[] => [...placesOf(lunch), ...lunch.optionIds];
    const ids = [...new Set(lunches.flatMap(idsOf))];
    const dates = [...new Set(lunches.map(({date}) => date))];
    const restaurants = await readByIds(db, Restaurants, ids);
    const menus = await db.findBy(Menus, {restaurantId: In(ids), date: In(dates)});
    return lunches.map(lunch =>
        idsOf(lunch).flatMap(id => {
            const restaurant = restaurants.get(id);
            const menu = menus.find(each => each.restaurantId === id && each.date === lunch.date);
            return restaurant && maySee(ANYONE, restaurant) ? [withMenu(ANYONE, restaurant, menu)] : [];
        }),
    );
}

/** The same without a query, for the day that Nearby holds in memory. */
export function venueOn(day: Day, restaurantId: string): Venue | null {
    return day.card(restaurantId) ?? null;
}

/** The places that a page shows: from memory, but for the menus of another day. */
export async function venuesOfLunch(db: Reader, day: Day, lunch: Plan): Promise<Venue[]> {
    const venues = placesOf(lunch).flatMap(id => venueOn(day, id) ?? []);
    for (const [index, {restaurant}] of lunch.date === day.date ? [] : venues.entries()) {
        const menu = await menuOn(db, restaurant.id, lunch.date);
        venues[index] = {restaurant, menu: menu && maySee(ANYONE, restaurant, menu) ? presentMenu(menu) : null};
    }
    return venues;
}

/** A restaurant's menus of the days to come that are on show, soonest first. */
export async function comingMenusOf(db: Reader, restaurantId: string): Promise<Menu[]> {
    const menus = await db.rows(
        `SELECT * FROM menus WHERE "restaurantId" = :restaurantId AND date > :today AND date <= :until
         AND ${MENU_IS_ON_SHOW} ORDER BY date`,
        {restaurantId, today: db.today, until: addDays(db.today, UPCOMING_MENU_DAYS)},
        Menus,
    );
    return menus.map(presentMenu);
}

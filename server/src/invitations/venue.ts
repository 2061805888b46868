import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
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
    const menus = await db.rows(
        'SELECT * FROM menus WHERE "restaurantId" IN (:...ids) AND date IN (:...dates)',
        {ids, dates},
        Menus,
    );
    return lunches.map(lunch =>
        idsOf(lunch).flatMap(id => {
            const restaurant = restaurants.get(id);
            const menu = menus.find(each => each.restaurantId === id && each.date === lunch.date);
            return restaurant && maySee(ANYONE, restaurant) ? [withMenu(ANYONE, restaurant, menu)] : [];
        }),
    );
}

/** The places that a page shows: from the index's days, but for menus that are further ahead. */
export async function venuesOn(db: Reader, days: Day[], restaurantIds: string[], date: string): Promise<Venue[]> {
    const day = days.find(each => each.date === date);
    const venues = restaurantIds.flatMap(id => (day ?? days[0])?.card(id) ?? []);
    for (const [index, {restaurant}] of day ? [] : venues.entries()) {
        const menu = await menuOn(db, restaurant.id, date);
        venues[index] = {restaurant, menu: menu && maySee(ANYONE, restaurant, menu) ? presentMenu(menu) : null};
    }
    return venues;
}

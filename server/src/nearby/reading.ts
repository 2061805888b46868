// What feeds the search index.
import {addDays} from '@dailymenu/core/parisTime';
import {REGULAR_POSTING} from '@dailymenu/core/searchChoices';
import {isPublic} from '@dailymenu/core/visibility';
import type {Reader} from '../database/access';
import {presentMenu} from '../menus/present';
import {MENU_IS_ON_SHOW, Menus, type MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import type {RestaurantKey} from '../searchIndex/band';
import type {Listing} from '../searchIndex/listing';

export function toListing(restaurant: RestaurantRow, menus: MenuRow[]): Listing {
    return {
        restaurant: presentRestaurant(restaurant),
        menus: menus.map(presentMenu),
        recentMenus: 0,
        imported: restaurant.sourceKey !== null || !restaurant.claimed,
    };
}

export function readRestaurantKeys(db: Reader): Promise<RestaurantKey[]> {
    return db.rows('SELECT id, lat, lon FROM restaurants');
}

/** Of these restaurants, the ones that anyone may see, each with its visible menus of these dates, from today on. */
export async function readListings(db: Reader, ids: string[], dates: string[]): Promise<Map<string, Listing>> {
    const restaurants = await db.rows('SELECT * FROM restaurants WHERE id IN (:...ids)', {ids}, Restaurants);
    const listings = new Map(restaurants.filter(row => isPublic(row)).map(row => [row.id, toListing(row, [])]));
    const menus = await db.rows(
        `SELECT * FROM menus WHERE "restaurantId" IN (:...ids) AND date BETWEEN :first AND :last AND ${MENU_IS_ON_SHOW}`,
        {ids, first: dates[0], last: dates.at(-1)},
        Menus,
    );
    menus.forEach(menu => listings.get(menu.restaurantId)?.menus.push(presentMenu(menu)));
    const today = dates[0] as string;
    const recent = await db.rows<{restaurantId: string; count: number | string}>(
        `SELECT "restaurantId", count(*) AS count FROM menus
         WHERE "restaurantId" IN (:...ids) AND date >= :since AND date < :today AND ${MENU_IS_ON_SHOW} GROUP BY 1`,
        {ids, since: addDays(today, -REGULAR_POSTING.days), today},
    );
    for (const {restaurantId, count} of recent) {
        const listing = listings.get(restaurantId);
        if (listing) {
            listing.recentMenus = Number(count);
        }
    }
    return listings;
}

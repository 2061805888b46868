import type {Reader} from '../database/access';
import {selectRows} from '../database/select';
import {Menus, type MenuRow} from '../menus/tables';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {ANYONE, maySee} from '../restaurants/visibility';

export interface Listing {
    restaurant: RestaurantRow;
    menus: MenuRow[];
}

/** Of these restaurants, the ones that anyone may see, each with its visible menus of these dates. */
export async function readListings(db: Reader, ids: string[], dates: string[]): Promise<Map<string, Listing>> {
    const listings = new Map<string, Listing>();
    for (const restaurant of await selectRows(db, Restaurants, 'id IN (:...ids)', {ids})) {
        if (maySee(ANYONE, restaurant)) {
            listings.set(restaurant.id, {restaurant, menus: []});
        }
    }
    const ofThoseDays = '"restaurantId" IN (:...ids) AND date IN (:...dates)';
    for (const menu of dates.length > 0 ? await selectRows(db, Menus, ofThoseDays, {ids, dates}) : []) {
        const listing = listings.get(menu.restaurantId);
        if (listing && maySee(ANYONE, listing.restaurant, menu)) {
            listing.menus.push(menu);
        }
    }
    return listings;
}

/** The next restaurant ids in order: of those with a menu on that date or, with no date, of all. */
export async function readIdsAfter(db: Reader, after: string, limit: number, date?: string): Promise<string[]> {
    const source = date
        ? 'SELECT "restaurantId" AS id FROM menus WHERE date = :date AND "restaurantId" > :after'
        : 'SELECT id FROM restaurants WHERE id > :after';
    const rows = await db.rows<{id: string}>(`${source} ORDER BY 1 LIMIT ${limit}`, {date, after});
    return rows.map(row => row.id);
}

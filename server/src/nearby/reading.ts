import type {Position} from '@dailymenu/core/distance';
import {ANYONE, maySee} from '@dailymenu/core/visibility';
import type {Reader} from '../database/access';
import {ViewTallies, type ViewTally} from '../discovery/tables';
import {Menus, type MenuRow} from '../menus/tables';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {squareOf} from './grid';

export interface Listing {
    restaurant: RestaurantRow;
    menus: MenuRow[];
    /** Absent until somebody opens it. */
    tally?: ViewTally;
}

/** Of these restaurants, the ones that anyone may see, each with its visible menus of these dates. */
export async function readListings(db: Reader, ids: string[], dates: string[]): Promise<Map<string, Listing>> {
    const listings = new Map<string, Listing>();
    for (const restaurant of await db.rows('SELECT * FROM restaurants WHERE id IN (:...ids)', {ids}, Restaurants)) {
        if (maySee(ANYONE, restaurant)) {
            listings.set(restaurant.id, {restaurant, menus: []});
        }
    }
    const ofThoseDays = 'SELECT * FROM menus WHERE "restaurantId" IN (:...ids) AND date IN (:...dates)';
    for (const menu of dates.length > 0 ? await db.rows(ofThoseDays, {ids, dates}, Menus) : []) {
        const listing = listings.get(menu.restaurantId);
        if (listing && maySee(ANYONE, listing.restaurant, menu)) {
            listing.menus.push(menu);
        }
    }
    for (const tally of await db.rows(
        'SELECT * FROM view_tallies WHERE "restaurantId" IN (:...ids)',
        {ids},
        ViewTallies,
    )) {
        const listing = listings.get(tally.restaurantId);
        if (listing) {
            listing.tally = tally;
        }
    }
    return listings;
}

/** Every restaurant's id, with neighbours together: what one search reads of them then lies together in memory. */
export async function readIdsBySquare(db: Reader): Promise<string[]> {
    const rows = await db.rows<Position & {id: string}>('SELECT id, lat, lon FROM restaurants');
    const squares = rows.map(squareOf);
    return [...rows.keys()]
        .sort((a, b) => (squares[a] as number) - (squares[b] as number))
        .map(index => rows[index]?.id as string);
}

/** The next ids in order, of the restaurants with a menu on that date. */
export async function readIdsWithMenu(db: Reader, date: string, after: string, limit: number): Promise<string[]> {
    const rows = await db.rows<{id: string}>(
        `SELECT "restaurantId" AS id FROM menus WHERE date = :date AND "restaurantId" > :after ORDER BY 1 LIMIT ${limit}`,
        {date, after},
    );
    return rows.map(row => row.id);
}

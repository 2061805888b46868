import {In} from 'typeorm';
import type {Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {bulkInsert} from '../database/bulkInsert';
import {Restaurants, SkippedTwins, type RestaurantRow} from './tables';

export async function insertRestaurants(db: Writer, restaurants: RestaurantRow[]): Promise<void> {
    await bulkInsert(db, Restaurants, restaurants);
    restaurants.forEach(({id}) => db.changed('restaurant', id));
}

export async function updateRestaurants(db: Writer, ids: string[], changes: Partial<RestaurantRow>): Promise<void> {
    // An import's owner can hold a whole country, and one statement that long would pass for a dead connection.
    for (const batch of inBatches(ids)) {
        await db.update(Restaurants, {id: In(batch)}, changes);
    }
    ids.forEach(id => db.changed('restaurant', id));
}

export async function updateRestaurant<Known extends {id: string}>(
    db: Writer,
    restaurant: Known,
    changes: Partial<RestaurantRow>,
): Promise<Known> {
    await updateRestaurants(db, [restaurant.id], changes);
    return {...restaurant, ...changes};
}

export function rememberSkippedTwins(db: Writer, twins: {sourceKey: string}[]): Promise<void> {
    return bulkInsert(db, SkippedTwins, twins);
}

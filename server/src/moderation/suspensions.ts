import type {Writer} from '../database/access';
import {bulkInsert} from '../database/bulkInsert';
import {Restaurants} from '../restaurants/tables';
import {SuspendedRestaurants} from './tables';

/** Notes which of a user's restaurants a suspension is about to hide, and gives their ids. */
export async function addSuspendedRestaurants(db: Writer, userId: string): Promise<string[]> {
    const shown = await db.find(Restaurants, {select: {id: true}, where: {ownerId: userId, hidden: false}});
    await bulkInsert(
        db,
        SuspendedRestaurants,
        shown.map(({id}) => ({restaurantId: id, userId})),
    );
    return shown.map(({id}) => id);
}

/** Gives the ids of those that a suspension no longer hides. */
export async function removeSuspendedRestaurants(
    db: Writer,
    which: {userId: string} | {restaurantId: string},
): Promise<string[]> {
    const removed = await db.findBy(SuspendedRestaurants, which);
    await db.delete(SuspendedRestaurants, which);
    return removed.map(({restaurantId}) => restaurantId);
}

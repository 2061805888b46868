import {isPublic} from '@dailymenu/core/visibility';
import {tellDiner} from '../bookings/announcing';
import {endUnmanagedBooking} from '../bookings/changing';
import {partiesComingTo} from '../bookings/queries';
import type {Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {readByIds} from '../database/byId';
import {tellGuests, tellHost} from '../invitations/notices';
import {lunchesComingTo} from '../invitations/upcoming';
import {Restaurants} from '../restaurants/tables';
import {updateRestaurants} from '../restaurants/writing';

interface Availability {
    hidden?: boolean;
    closed?: boolean;
    ownerId?: null;
}

async function tellThoseComing(db: Writer, restaurantIds: string[], changes: Availability): Promise<void> {
    const bookings = await partiesComingTo(db, restaurantIds);
    const lunches = await lunchesComingTo(db, restaurantIds);
    const awaitedIds = [...bookings, ...lunches].map(({restaurantId}) => restaurantId);
    for (const restaurant of (await readByIds(db, Restaurants, awaitedIds)).values()) {
        const isThere = ({restaurantId}: {restaurantId: string}): boolean => restaurantId === restaurant.id;
        const isAvailable = isPublic({...restaurant, ...changes});
        const hasChanged = isAvailable !== isPublic(restaurant);
        for (const booking of bookings.filter(isThere)) {
            if (changes.ownerId === null) {
                await endUnmanagedBooking(db, booking, restaurant);
            } else if (hasChanged) {
                const text = `bookingMessages.toDiner.${isAvailable ? 'available' : 'unavailable'}` as const;
                await tellDiner(db, booking, restaurant, {text});
            }
        }
        for (const lunch of hasChanged ? lunches.filter(isThere) : []) {
            const news = isAvailable ? 'placeAvailable' : 'placeUnavailable';
            await tellHost(db, lunch, news);
            await tellGuests(db, lunch, news);
        }
    }
}

/**
 * The one way to close, hide or disown restaurants, and to reopen or unhide them: it tells whoever was coming. Closing
 * and hiding can be undone, so bookings outlast them. They do not outlast the manager.
 */
export async function changeAvailability(db: Writer, restaurantIds: string[], changes: Availability): Promise<void> {
    for (const batch of inBatches(restaurantIds)) {
        await tellThoseComing(db, batch, changes);
    }
    await updateRestaurants(db, restaurantIds, {...changes, ...(changes.ownerId === null && {claimed: false})});
}

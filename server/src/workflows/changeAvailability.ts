import {tellDiner} from '../bookings/announcing';
import {endUnmanagedBooking} from '../bookings/changing';
import {isAvailableOn} from '../bookings/closedDays';
import {partiesComingTo} from '../bookings/queries';
import type {Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {readByIds} from '../database/byId';
import {tellOfAvailability} from '../invitations/notices';
import {lunchesComingTo} from '../invitations/upcoming';
import {placesOf} from '../invitations/venue';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {updateRestaurants} from '../restaurants/writing';

type Availability = Partial<Pick<RestaurantRow, 'hidden' | 'closed' | 'lunchDays' | 'closedUntil'>> & {ownerId?: null};

async function tellThoseComing(db: Writer, restaurantIds: string[], changes: Availability): Promise<void> {
    const bookings = await partiesComingTo(db, restaurantIds);
    const lunches = await lunchesComingTo(db, restaurantIds);
    const awaitedIds = new Set([...bookings.map(({restaurantId}) => restaurantId), ...lunches.flatMap(placesOf)]);
    const restaurants = await readByIds(
        db,
        Restaurants,
        restaurantIds.filter(id => awaitedIds.has(id)),
    );
    for (const restaurant of restaurants.values()) {
        const newsOn = async (date: string): Promise<'available' | 'unavailable' | null> => {
            const before = await isAvailableOn(db, restaurant, date);
            const after = await isAvailableOn(db, {...restaurant, ...changes}, date);
            return before === after ? null : after ? 'available' : 'unavailable';
        };
        for (const booking of bookings.filter(({restaurantId}) => restaurantId === restaurant.id)) {
            const news = await newsOn(booking.date);
            if (changes.ownerId === null) {
                await endUnmanagedBooking(db, booking, restaurant);
            } else if (news) {
                await tellDiner(db, booking, restaurant, {text: `bookingMessages.toDiner.${news}`});
            }
        }
        for (const lunch of lunches.filter(each => placesOf(each).includes(restaurant.id))) {
            const news = await newsOn(lunch.date);
            if (news) {
                await tellOfAvailability(db, lunch, news);
            }
        }
    }
}

/**
 * The one way to close, hide or disown restaurants, to change their closed days, and to undo any of it: it tells whoever
 * was coming. Bookings outlast what can be undone. They do not outlast the manager.
 */
export async function changeAvailability(db: Writer, restaurantIds: string[], changes: Availability): Promise<void> {
    for (const batch of inBatches(restaurantIds)) {
        await tellThoseComing(db, batch, changes);
    }
    await updateRestaurants(db, restaurantIds, {...changes, ...(changes.ownerId === null && {claimed: false})});
}

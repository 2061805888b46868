import type {Writer} from '../database/access';
import {readSelection} from '../database/paging';
import {notify} from '../notifications/outbox';
import type {RestaurantRow} from '../restaurants/tables';
import {AWAITING_ANSWER, bookingsOf} from './queries';
import type {BookingRow} from './tables';

/** The diner hears of each change; the manager, of a new or a cancelled request. */
export async function announceBooking(db: Writer, booking: BookingRow, restaurant: RestaurantRow): Promise<void> {
    const {userId, status, date, time, partySize} = booking;
    const about = {kind: 'booking', restaurant, date, time, values: {partySize}} as const;
    if (status !== 'pending') {
        await notify(db, [userId], {...about, text: `bookingMessages.toDiner.${status}`, link: '/bookings'});
    }
    if (restaurant.ownerId && (status === 'pending' || status === 'cancelled')) {
        await notify(db, [restaurant.ownerId], {
            ...about,
            text: `bookingMessages.toManager.${status}`,
            personId: userId,
            link: '/manager/bookings',
        });
    }
}

/** For a new owner: each request that is now theirs to answer. */
export async function announcePendingRequests(db: Writer, restaurant: RestaurantRow, ownerId: string): Promise<void> {
    const pending = await readSelection(db, bookingsOf(db, ownerId, AWAITING_ANSWER), 'ORDER BY date, time');
    for (const booking of pending.filter(({restaurantId}) => restaurantId === restaurant.id)) {
        await announceBooking(db, booking, restaurant);
    }
}

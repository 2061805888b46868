import type {Writer} from '../database/access';
import {notify} from '../notifications/outbox';
import type {RestaurantRow} from '../restaurants/tables';
import {awaitingAnswer} from './queries';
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
    const pending = awaitingAnswer(db, ownerId).andWhere({restaurantId: restaurant.id});
    for (const booking of await pending.orderBy('booking.date').addOrderBy('booking.time').getMany()) {
        await announceBooking(db, booking, restaurant);
    }
}

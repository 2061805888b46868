import {isComing} from '@dailymenu/core/bookings';
import type {Writer} from '../database/access';
import {readSelection} from '../database/paging';
import {notify, type Message} from '../notifications/outbox';
import type {RestaurantRow} from '../restaurants/tables';
import {AWAITING_ANSWER, bookingsOf, tableReplacedBy} from './queries';
import type {BookingRow} from './tables';

type Wording = Pick<Message, 'text' | 'values'>;

function messageAbout(
    {date, time, partySize}: BookingRow,
    restaurant: RestaurantRow,
    {text, values}: Wording,
): Omit<Message, 'link'> {
    return {kind: 'booking', restaurant, date, time, text, values: {partySize, ...values}};
}

export function tellDiner(db: Writer, booking: BookingRow, restaurant: RestaurantRow, wording: Wording): Promise<void> {
    const message = {...messageAbout(booking, restaurant, wording), link: '/bookings'};
    return notify(db, booking.userId ? [booking.userId] : [], message);
}

function tellManager(db: Writer, booking: BookingRow, restaurant: RestaurantRow, wording: Wording): Promise<void> {
    const message = {...messageAbout(booking, restaurant, wording), link: '/manager/bookings'};
    return notify(db, restaurant.ownerId ? [restaurant.ownerId] : [], {
        ...message,
        personId: booking.userId ?? undefined,
    });
}

/** The diner hears of each change; the manager, of a new or a cancelled request. */
export async function announceBooking(db: Writer, booking: BookingRow, restaurant: RestaurantRow): Promise<void> {
    const {status} = booking;
    const table = await tableReplacedBy(db, booking);
    if (status === 'pending') {
        const wording: Wording = table
            ? {text: 'bookingMessages.toManager.change', values: {formerSize: table.partySize, formerTime: table.time}}
            : {text: 'bookingMessages.toManager.pending'};
        return tellManager(db, booking, restaurant, wording);
    }
    // When a change falls through, the news is that the table stands.
    const stands = status !== 'accepted' && table !== null && isComing(table, db.now);
    const subject = stands ? table : booking;
    await tellDiner(db, subject, restaurant, {
        text: stands ? `bookingMessages.changeToDiner.${status}` : `bookingMessages.toDiner.${status}`,
    });
    if (status === 'cancelled') {
        await tellManager(db, subject, restaurant, {
            text: stands ? 'bookingMessages.toManager.changeWithdrawn' : 'bookingMessages.toManager.cancelled',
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

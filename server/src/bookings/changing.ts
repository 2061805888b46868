import {canBecome, TRANSITIONS, type BookingChange} from '@dailymenu/core/bookings';
import {ANYONE, manages, maySee} from '@dailymenu/core/visibility';
import {userOf} from '../accounts/users';
import type {Writer} from '../database/access';
import {readSelection} from '../database/paging';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {Restaurants} from '../restaurants/tables';
import {announceBooking} from './announcing';
import {AWAITING_ANSWER, bookingsOf, COMING, MADE} from './queries';
import {Bookings, type BookingRow} from './tables';

const ALREADY = {
    accepted: 'bookingMessages.alreadyAccepted',
    declined: 'bookingMessages.alreadyDeclined',
    cancelled: 'bookingMessages.alreadyCancelled',
} as const;

async function setStatus(db: Writer, booking: BookingRow, status: BookingChange): Promise<BookingRow> {
    const changed = {...booking, status};
    await db.update(Bookings, {id: booking.id}, {status});
    await announceBooking(db, changed, await db.findOneByOrFail(Restaurants, {id: booking.restaurantId}));
    return changed;
}

export async function changeBooking(
    db: Writer,
    caller: Caller,
    id: string,
    change: BookingChange,
): Promise<BookingRow> {
    const user = await userOf(db, caller);
    const booking = await db.findOneBy(Bookings, {id});
    const restaurant = booking && (await db.findOneBy(Restaurants, {id: booking.restaurantId}));
    const callerIs = {
        diner: booking?.userId === user.id,
        manager: restaurant !== null && manages(user, restaurant),
    };
    if (!booking || !restaurant || !(callerIs.diner || callerIs.manager)) {
        throw new Refusal(404, 'bookingMessages.bookingNotFound');
    }
    const {by, from} = TRANSITIONS[change];
    if (!callerIs[by]) {
        throw new Refusal(403, by === 'diner' ? 'bookingMessages.dinerOnly' : 'refusals.ownerOnly');
    }
    if (booking.status !== 'pending' && !from.includes(booking.status)) {
        throw new Refusal(409, ALREADY[booking.status]);
    }
    if (!canBecome(booking, change, db.now)) {
        throw new Refusal(409, 'bookingMessages.slotPassed');
    }
    if (change === 'accepted' && !maySee(ANYONE, restaurant)) {
        throw new Refusal(409, 'bookingMessages.restaurantUnavailable');
    }
    return setStatus(db, booking, change);
}

/** Cancels on the diner's behalf, with notice. A booking that is over, declined or cancelled stays as it is. */
export async function cancelIfLive(db: Writer, booking: BookingRow): Promise<BookingRow> {
    return canBecome(booking, 'cancelled', db.now) ? setStatus(db, booking, 'cancelled') : booking;
}

/** Before an account goes: cancels its own bookings, and declines the requests that nobody will be left to answer. */
export async function cancelComingBookings(db: Writer, userId: string): Promise<void> {
    for (const booking of await readSelection(db, bookingsOf(db, userId, MADE, COMING))) {
        await cancelIfLive(db, booking);
    }
    for (const booking of await readSelection(db, bookingsOf(db, userId, AWAITING_ANSWER))) {
        await setStatus(db, booking, 'declined');
    }
}

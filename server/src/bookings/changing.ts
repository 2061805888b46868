import {canBecome, TRANSITIONS, type BookingChange} from '@dailymenu/core/bookings';
import {manages} from '@dailymenu/core/visibility';
import {userOf} from '../accounts/users';
import type {Writer} from '../database/access';
import {readSelection} from '../database/paging';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {announceBooking, tellDiner} from './announcing';
import {isAvailableOn} from './closedDays';
import {bookingsOf, LIVE, MADE, MANAGED, onePerParty} from './queries';
import {Bookings, type BookingRow} from './tables';

const ALREADY = {
    accepted: 'bookingMessages.alreadyAccepted',
    declined: 'bookingMessages.alreadyDeclined',
    cancelled: 'bookingMessages.alreadyCancelled',
} as const;

/** An accepted change ends the table that it replaces, and a cancelled table ends the change that was asked of it. */
async function storeStatus(db: Writer, booking: BookingRow, status: BookingChange): Promise<BookingRow> {
    const {id, restaurantId, replacesId} = booking;
    await db.update(Bookings, {id}, {status});
    if (status === 'accepted' && replacesId) {
        await db.update(Bookings, {id: replacesId}, {status: 'cancelled'});
    } else if (status === 'cancelled') {
        await db.update(Bookings, {restaurantId, replacesId: id, status: 'pending'}, {status});
        if (booking.userId) {
            db.changed('history', booking.userId);
        }
    }
    return {...booking, status};
}

export async function setStatus(db: Writer, booking: BookingRow, status: BookingChange): Promise<BookingRow> {
    const changed = await storeStatus(db, booking, status);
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
    if (change === 'accepted' && !(await isAvailableOn(db, restaurant, booking.date))) {
        throw new Refusal(409, 'bookingMessages.restaurantUnavailable');
    }
    return setStatus(db, booking, change);
}

/** Before an account goes. Its bookings stay in the managers' lists, without a name or a note. */
export async function cancelComingBookings(db: Writer, userId: string): Promise<void> {
    for (const booking of onePerParty(await readSelection(db, bookingsOf(db, userId, MADE, LIVE)))) {
        await setStatus(db, booking, 'cancelled');
    }
    await db.update(Bookings, {userId}, {note: ''});
}

/** At a restaurant that has lost its manager, nobody is left to answer a request or to know of a table. */
export async function endUnmanagedBooking(db: Writer, booking: BookingRow, restaurant: RestaurantRow): Promise<void> {
    await storeStatus(db, booking, booking.status === 'accepted' ? 'cancelled' : 'declined');
    await tellDiner(db, booking, restaurant, {text: 'bookingMessages.toDiner.unmanaged'});
}

/** For an owner who leaves the manager's role, and keeps their restaurants. */
export async function endManagedBookings(db: Writer, ownerId: string): Promise<void> {
    for (const booking of onePerParty(await readSelection(db, bookingsOf(db, ownerId, MANAGED, LIVE)))) {
        await endUnmanagedBooking(db, booking, await db.findOneByOrFail(Restaurants, {id: booking.restaurantId}));
    }
}

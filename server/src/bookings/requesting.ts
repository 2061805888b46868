import type {BookingInput} from '@dailymenu/core/api/bookings';
import {BOOKING_DAYS_AHEAD, bookingDates, bookingSlots, isComing, takesBookings} from '@dailymenu/core/bookings';
import {ANYONE, manages} from '@dailymenu/core/visibility';
import {randomUUID} from 'node:crypto';
import {Users} from '../accounts/tables';
import {userOf} from '../accounts/users';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import type {RestaurantRow} from '../restaurants/tables';
import type {Settings} from '../settings';
import {announceBooking} from './announcing';
import {Bookings, type BookingRow} from './tables';

/** Such an owner could not answer a request. */
async function ownerHasLeftRole(db: Reader, restaurant: RestaurantRow): Promise<boolean> {
    const {ownerId} = restaurant;
    return ownerId !== null && !manages(await db.findOneByOrFail(Users, {id: ownerId}), restaurant);
}

async function assertBookable(db: Reader, restaurant: RestaurantRow, {date, time}: BookingInput): Promise<void> {
    if (!takesBookings(restaurant) || (await ownerHasLeftRole(db, restaurant))) {
        throw new Refusal(409, 'bookingMessages.notBookable');
    }
    if (!bookingDates(db.now).includes(date)) {
        throw new Refusal(422, 'bookingMessages.dateNotBookable', {field: 'date', values: {days: BOOKING_DAYS_AHEAD}});
    }
    if (!bookingSlots(restaurant, date, db.now).includes(time)) {
        throw new Refusal(422, 'bookingMessages.slotNotBookable', {field: 'time'});
    }
}

/** A request that was not confirmed can no longer be cancelled, so it must not bar a later slot of its day. */
async function makeWayFor(db: Writer, {userId, restaurantId, date}: BookingRow): Promise<void> {
    const pending = await db.findOneBy(Bookings, {userId, restaurantId, date, status: 'pending', superseded: false});
    if (!pending) {
        return;
    }
    if (isComing(pending, db.now)) {
        throw new Refusal(409, 'bookingMessages.duplicateBooking');
    }
    await db.update(Bookings, {id: pending.id}, {superseded: true});
}

export async function requestBooking(
    db: Writer,
    caller: Caller,
    input: BookingInput,
    mode: Settings['mode'],
): Promise<BookingRow> {
    const diner = await userOf(db, caller);
    const restaurant = await visibleRestaurant(db, ANYONE, input.restaurantId);
    await assertBookable(db, restaurant, input);
    const acceptsByItself = mode !== 'live' && restaurant.sourceKey?.startsWith('sample:');
    const booking: BookingRow = {
        ...input,
        id: randomUUID(),
        userId: diner.id,
        note: input.note ?? '',
        status: acceptsByItself ? 'accepted' : 'pending',
        superseded: false,
        createdAt: db.now.toISOString(),
    };
    await makeWayFor(db, booking);
    await db.insert(Bookings, booking);
    db.changed('history', diner.id);
    await announceBooking(db, booking, restaurant);
    return booking;
}

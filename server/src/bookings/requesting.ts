import type {BookingInput} from '@dailymenu/core/api/bookings';
import {
    BOOKING_DAYS_AHEAD,
    bookingSlots,
    isBookingDate,
    isComing,
    isHeld,
    takesBookings,
} from '@dailymenu/core/bookings';
import {ANYONE, manages} from '@dailymenu/core/visibility';
import {randomUUID} from 'node:crypto';
import {MoreThan} from 'typeorm';
import {Users} from '../accounts/tables';
import {userOf} from '../accounts/users';
import {DAY_MS, timestampBefore} from '../clock';
import type {Reader, Writer} from '../database/access';
import {bulkInsert} from '../database/bulkInsert';
import {readById} from '../database/byId';
import {readSelection} from '../database/paging';
import type {Caller} from '../http/caller';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import type {RestaurantRow} from '../restaurants/tables';
import type {Settings} from '../settings';
import {announceBooking} from './announcing';
import {assertNotBlocked} from './blocking';
import {setStatus} from './changing';
import {assertServesLunch} from './closedDays';
import {bookingsOf, LIVE, MADE, onePerParty, tableReplacedBy} from './queries';
import {Bookings, type BookingRow} from './tables';

/** For one diner: tables and requests that are coming, and requests made to one restaurant in 24 hours. */
const MAX_COMING = 30;
const MAX_REQUESTS_A_DAY = 20;

export type BookingSettings = Pick<Settings, 'mode' | 'RATE_LIMITS'>;
type NewBooking = BookingRow & {userId: string};

/** Such an owner could not answer a request. */
async function ownerHasLeftRole(db: Reader, restaurant: RestaurantRow): Promise<boolean> {
    const owner = restaurant.ownerId ? await readById(db, Users, restaurant.ownerId) : undefined;
    return owner !== undefined && !manages(owner, restaurant);
}

async function assertBookable(db: Reader, restaurant: RestaurantRow, {date, time}: BookingInput): Promise<void> {
    if (!takesBookings(restaurant) || (await ownerHasLeftRole(db, restaurant))) {
        throw new Refusal(409, 'bookingMessages.notBookable');
    }
    if (!isBookingDate(date, db.now)) {
        throw new Refusal(422, 'bookingMessages.dateNotBookable', {field: 'date', values: {days: BOOKING_DAYS_AHEAD}});
    }
    await assertServesLunch(db, restaurant, date);
    if (!bookingSlots(restaurant, date, db.now).includes(time)) {
        throw new Refusal(422, 'bookingMessages.slotNotBookable', {field: 'time'});
    }
}

/** With the new request stored. Cancelled ones count towards the daily cap: each has notified the manager twice. */
async function assertWithinCaps(db: Reader, {userId, restaurantId}: NewBooking): Promise<void> {
    const since = MoreThan(timestampBefore(db.now, DAY_MS));
    if ((await db.countBy(Bookings, {userId, restaurantId, createdAt: since})) > MAX_REQUESTS_A_DAY) {
        throw new Refusal(429, 'bookingMessages.tooManyRequestsHere', {values: {max: MAX_REQUESTS_A_DAY}});
    }
    if (onePerParty(await readSelection(db, bookingsOf(db, userId, MADE, LIVE))).length > MAX_COMING) {
        throw new Refusal(409, 'bookingMessages.tooManyBookings', {values: {max: MAX_COMING}});
    }
}

/** Withdraws the party's earlier request, and gives its accepted table, which stands until the new one is accepted. */
async function tableToReplace(db: Writer, userId: string, input: BookingInput): Promise<BookingRow | null> {
    const {restaurantId, replacesId} = input;
    if (!replacesId) {
        return null;
    }
    const named = await db.findOneBy(Bookings, {id: replacesId, userId, restaurantId});
    if (!named || !isHeld(named, db.now)) {
        throw new Refusal(409, 'bookingMessages.nothingToChange');
    }
    const table = named.status === 'accepted' ? named : await tableReplacedBy(db, named);
    const earlier = table ? {replacesId: table.id} : {id: named.id};
    await db.update(Bookings, {...earlier, userId, status: 'pending'}, {status: 'cancelled'});
    return table;
}

/** The diner's other bookings at that restaurant on that day. */
function readSameDay(db: Reader, {userId, restaurantId, date}: NewBooking): Promise<BookingRow[]> {
    const where = `${MADE} AND "restaurantId" = :restaurantId AND date = :date`;
    return readSelection(db, {table: Bookings, where, parameters: {userId, restaurantId, date}});
}

function assertNotHeldAlready(sameDay: BookingRow[], {time, partySize, note, replacesId}: NewBooking): void {
    const tables = sameDay.filter(other => other.status === 'accepted' && other.time === time);
    if (tables.some(table => table.id !== replacesId || (table.partySize === partySize && table.note === note))) {
        throw new Refusal(409, 'bookingMessages.alreadyBooked');
    }
}

/** A request that was not confirmed can no longer be cancelled, so it must not bar a later slot of its day. */
async function supersedeUnansweredRequest(db: Writer, sameDay: BookingRow[]): Promise<void> {
    const pending = sameDay.find(other => other.status === 'pending' && !other.superseded);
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
    {mode, RATE_LIMITS}: BookingSettings,
): Promise<BookingRow> {
    const diner = await userOf(db, caller);
    const restaurant = await visibleRestaurant(db, ANYONE, input.restaurantId);
    await assertBookable(db, restaurant, input);
    await assertNotBlocked(db, diner.id, restaurant);
    const booking: NewBooking = {
        ...input,
        id: randomUUID(),
        userId: diner.id,
        note: input.note ?? '',
        status: 'pending',
        replacesId: (await tableToReplace(db, diner.id, input))?.id ?? null,
        superseded: false,
        createdAt: db.now.toISOString(),
    };
    const sameDay = await readSameDay(db, booking);
    await supersedeUnansweredRequest(db, sameDay);
    assertNotHeldAlready(sameDay, booking);
    await bulkInsert(db, Bookings, [booking]);
    if (RATE_LIMITS === 'on') {
        await assertWithinCaps(db, booking);
    }
    db.changed('history', diner.id);
    if (mode !== 'live' && restaurant.sourceKey?.startsWith('sample:')) {
        return setStatus(db, booking, 'accepted');
    }
    await announceBooking(db, booking, restaurant);
    return booking;
}

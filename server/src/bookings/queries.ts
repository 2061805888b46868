import {slotAt} from '@dailymenu/core/bookings';
import type {Reader} from '../database/access';
import {readSelection, type Selection} from '../database/paging';
import {Bookings, type BookingRow} from './tables';

/** Conditions on `bookings`, from the point of view of one user. */
export const MADE = '"userId" = :userId';
export const MANAGED = '"restaurantId" IN (SELECT id FROM restaurants WHERE "ownerId" = :userId)';
export const COMING = '(date, time) > (:date, :time)';
export const PAST = '(date, time) <= (:date, :time)';
export const LIVE = `${COMING} AND status IN ('pending', 'accepted')`;
export const AWAITING_ANSWER = `${MANAGED} AND ${COMING} AND status = 'pending'`;

export function bookingsOf(db: Reader, userId: string, ...conditions: string[]): Selection<BookingRow> {
    return {table: Bookings, where: conditions.join(' AND '), parameters: {userId, ...slotAt(db.now)}};
}

/** Leaves out each change whose table is among them. */
export function onePerParty(bookings: BookingRow[]): BookingRow[] {
    const ids = new Set<string | null>(bookings.map(({id}) => id));
    return bookings.filter(({replacesId}) => !ids.has(replacesId));
}

export async function partiesComingTo(db: Reader, restaurantIds: string[]): Promise<BookingRow[]> {
    const live = await readSelection(db, {
        table: Bookings,
        where: `"restaurantId" IN (:...restaurantIds) AND ${LIVE}`,
        parameters: {restaurantIds, ...slotAt(db.now)},
    });
    return onePerParty(live);
}

/** The accepted table that a request would replace, for as long as it stands. */
export async function tableReplacedBy(db: Reader, {replacesId}: BookingRow): Promise<BookingRow | null> {
    return replacesId ? db.findOneBy(Bookings, {id: replacesId, status: 'accepted'}) : null;
}

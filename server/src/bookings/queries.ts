import {slotAt} from '@dailymenu/core/bookings';
import type {Reader} from '../database/access';
import type {Selection} from '../database/paging';
import {Bookings, type BookingRow} from './tables';

/** Conditions on `bookings`, from the point of view of one user. */
export const MADE = '"userId" = :userId';
export const MANAGED = '"restaurantId" IN (SELECT id FROM restaurants WHERE "ownerId" = :userId)';
export const COMING = '(date, time) > (:date, :time)';
export const PAST = '(date, time) <= (:date, :time)';
export const AWAITING_ANSWER = `${MANAGED} AND ${COMING} AND status = 'pending'`;

export function bookingsOf(db: Reader, userId: string, ...conditions: string[]): Selection<BookingRow> {
    return {table: Bookings, where: conditions.join(' AND '), parameters: {userId, ...slotAt(db.now)}};
}

import type {Booking} from '@dailymenu/core/api/bookings';
import {column, table} from '../database/table';

export interface BookingRow extends Booking {
    /** Left unanswered past its slot, then asked again for later that day: no longer the one pending request. */
    superseded: boolean;
}

export const Bookings = table<BookingRow>('bookings', {
    id: column.key,
    restaurantId: column.text,
    userId: column.text,
    date: column.text,
    time: column.text,
    partySize: column.integer,
    note: column.text,
    status: column.text,
    replacesId: column.text,
    superseded: column.boolean,
    createdAt: column.text,
});

export const BlockedDiners = table<{managerId: string; userId: string; createdAt: string}>('blocked_diners', {
    managerId: column.key,
    userId: column.key,
    createdAt: column.text,
});

export const bookingTables = [Bookings, BlockedDiners];

import type {LunchBooking} from '@dailymenu/core/api/invitations';
import {isHeld, shownStatus} from '@dailymenu/core/bookings';
import type {BookingRow} from '../bookings/tables';

export interface LunchTable {
    /** The accepted table, or else the request that awaits an answer. */
    booking: BookingRow | null;
    /** The request that would replace the accepted table. */
    change: BookingRow | null;
    /** What became of the latest request. */
    latest: ReturnType<typeof shownStatus> | null;
}

export function tableOf({bookings, date}: {bookings: BookingRow[]; date: string}, now: Date): LunchTable {
    const [request] = bookings;
    // A past lunch still shows the table that it had.
    const held = bookings.filter(each => isHeld(each, now) || (each.status === 'accepted' && each.date === date));
    const [booking = null, change = null] = held.reverse();
    return {booking, change, latest: request ? shownStatus(request, now) : null};
}

export function compareWithLunch(
    {id, status, date, time, partySize}: BookingRow,
    lunch: {date: string; time: string; headcount: number},
): LunchBooking {
    return {
        id,
        status: status === 'accepted' ? status : 'pending',
        date,
        time,
        partySize,
        sizeDiffers: partySize !== lunch.headcount,
        timeDiffers: date !== lunch.date || time !== lunch.time,
    };
}

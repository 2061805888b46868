import {bookingDates, bookingSlots} from '@dailymenu/core/bookings';
import type {LunchHours} from './sharedHours';

const USUAL_TIME = '12:30';
/** The time to get an answer and to walk there. */
const NOTICE_MS = 15 * 60_000;

/** The first lunch that there is still time for, at the usual hour or as soon after it as can be. */
export function suggestedSlot(hours: LunchHours, now: Date, dates = bookingDates(now)): {date: string; time: string} {
    const earliest = new Date(now.getTime() + NOTICE_MS);
    const date = dates.find(day => bookingSlots(hours, day, earliest).length > 0) ?? '';
    const times = bookingSlots(hours, date, earliest);
    return {date, time: times.find(time => time >= USUAL_TIME) ?? times[0] ?? ''};
}

import {addDays, minutesOfDay, parisDate, parisTime, timeOfDay} from './parisTime';

export const BOOKING_STATUSES = ['pending', 'accepted', 'declined', 'cancelled'] as const;
export const PARTY_SIZE = {min: 1, max: 12} as const;
export const BOOKING_DAYS_AHEAD = 14;
const SLOT_MINUTES = 15;

export type BookingStatus = (typeof BOOKING_STATUSES)[number];
export type BookingChange = Exclude<BookingStatus, 'pending'>;

interface Slot {
    date: string;
    time: string;
}

interface LunchHours {
    lunchOpen: string;
    lunchClose: string;
}

/** Who may give a booking each status, and from which. */
export const TRANSITIONS: Record<BookingChange, {by: 'manager' | 'diner'; from: BookingStatus[]}> = {
    accepted: {by: 'manager', from: ['pending']},
    declined: {by: 'manager', from: ['pending']},
    cancelled: {by: 'diner', from: ['pending', 'accepted']},
};

/** The day and the minute in Paris. A slot of this very minute has begun. */
export function slotAt(now: Date): Slot {
    return {date: parisDate(now), time: parisTime(now)};
}

function isAfter({date, time}: Slot, present: Slot): boolean {
    return date === present.date ? time > present.time : date > present.date;
}

export function isComing(slot: Slot, now: Date): boolean {
    return isAfter(slot, slotAt(now));
}

export function isBookingDate(date: string, now: Date): boolean {
    const today = parisDate(now);
    return date >= today && date <= addDays(today, BOOKING_DAYS_AHEAD);
}

/** Today and the 14 days after it. */
export function bookingDates(now: Date): string[] {
    const today = parisDate(now);
    return Array.from({length: BOOKING_DAYS_AHEAD + 1}, (_, days) => addDays(today, days));
}

/** The times that can still be asked for on that date. */
export function bookingSlots({lunchOpen, lunchClose}: LunchHours, date: string, now: Date): string[] {
    if (!isBookingDate(date, now)) {
        return [];
    }
    const opening = minutesOfDay(lunchOpen);
    const length = Math.ceil((minutesOfDay(lunchClose) - opening) / SLOT_MINUTES);
    const times = Array.from({length}, (_, index) => timeOfDay(opening + index * SLOT_MINUTES));
    const present = slotAt(now);
    return times.filter(time => isAfter({date, time}, present));
}

/** Nobody would answer at an unclaimed restaurant. */
export function takesBookings({claimed}: {claimed: boolean}): boolean {
    return claimed;
}

export function canBecome(booking: Slot & {status: BookingStatus}, change: BookingChange, now: Date): boolean {
    return TRANSITIONS[change].from.includes(booking.status) && isComing(booking, now);
}

/** A request that can still be accepted, or an accepted table until the end of its day, since a party can run late. */
export function isHeld(booking: Slot & {status: BookingStatus}, now: Date): boolean {
    return booking.status === 'accepted' ? booking.date >= parisDate(now) : canBecome(booking, 'accepted', now);
}

/** The status as people read it: a request still pending at its slot was not confirmed. */
export function shownStatus(booking: Slot & {status: BookingStatus}, now: Date): BookingStatus | 'notConfirmed' {
    return booking.status === 'pending' && !isComing(booking, now) ? 'notConfirmed' : booking.status;
}

import type {Restaurant} from './api/restaurants';
import type {Weekday} from './vocabulary';

export type LunchCalendar = Pick<Restaurant, 'lunchDays' | 'closedUntil'>;

/** 1 for Monday to 7, for a YYYY-MM-DD date. */
export function weekdayOf(date: string): Weekday {
    return (new Date(`${date}T12:00:00Z`).getUTCDay() || 7) as Weekday;
}

/** Unknown weekdays count as open, and a menu that is published for a date opens that date. */
export function servesLunchOn(
    {lunchDays, closedUntil}: LunchCalendar,
    date: string,
    hasPublishedMenu: boolean,
): boolean {
    const isOnHoliday = closedUntil !== null && date <= closedUntil;
    return hasPublishedMenu || (!isOnHoliday && (lunchDays === null || lunchDays.includes(weekdayOf(date))));
}

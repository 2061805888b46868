import moment from 'moment-timezone/moment-timezone.js';
import {PARIS_ZONE} from './parisZone';

const ZONE = 'Europe/Paris';
const DATE = 'YYYY-MM-DD';

moment.tz.add(PARIS_ZONE);

/** The calendar day in Paris at that instant, as YYYY-MM-DD. */
export function parisDate(instant: Date): string {
    return moment.tz(instant, ZONE).format(DATE);
}

/** The wall clock in Paris at that instant, as HH:MM. */
export function parisTime(instant: Date): string {
    return moment.tz(instant, ZONE).format('HH:mm');
}

export function parisInstant(date: string, time: string): Date {
    return moment.tz(`${date}T${time}`, ZONE).toDate();
}

export function addDays(date: string, days: number): string {
    return moment.utc(date).add(days, 'days').format(DATE);
}

export function daysBetween(from: string, to: string): number {
    return moment.utc(to).diff(moment.utc(from), 'days');
}

export function nextParisMidnight(instant: Date): Date {
    return parisInstant(addDays(parisDate(instant), 1), '00:00');
}

export function minutesOfDay(time: string): number {
    return moment.duration(time).asMinutes();
}

export function timeOfDay(minutes: number): string {
    return moment.utc(0).add(minutes, 'minutes').format('HH:mm');
}

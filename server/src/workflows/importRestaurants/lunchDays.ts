import {WEEKDAYS, type Weekday} from '@dailymenu/core/vocabulary';
import {LRUCache} from 'lru-cache';
import type OpeningHours from 'opening_hours';
import {MINUTE_MS} from '../../clock';

/** The weekdays that have a lunch, which may be none; `closed` if it never opens; undefined if the text does not say. */
export type LunchDays = Weekday[] | 'closed' | undefined;

const LUNCH = {fromHour: 12, toHour: 14, leastMs: 45 * MINUTE_MS};
/** Any year will do: hours that change with the season are read on a week of each month. */
const YEAR = 2027;
const MONTHS = [...Array(12).keys()];

/** Holidays change no ordinary week, and the library would need a region for them. */
function withoutHolidays(hours: string): string {
    return hours.replace(/\b[PS]H ?, ?(?=[A-Z])|(?<=[a-z]) ?, ?[PS]H\b/g, '').replace(/(^|[;,]) *[PS]H\b[^;]*/g, '');
}

/** The library knows the French days, but not "12h30" or the words between them. */
function fromFrench(hours: string): string {
    return hours
        .replace(/(?<=\d) ?h ?(\d\d)?\b/gi, (_, minutes = '00') => `:${minutes} `)
        .replace(/\b(du|de|le|ouvert) /gi, '')
        .replace(/ (au|à) /gi, '-')
        .replace(/ et /gi, ',');
}

/** Strictly, the evenings of "Mo-Fr 12:00-14:00; Th-Sa 19:00-22:00" replace two lunches. People mean to add them. */
function withoutAddedEvenings(hours: string): string {
    const others = hours.split(';').filter(rule => !/^\D*(1[7-9]|2\d):\d\d[-+][\d:]*\s*$/.test(rule));
    const closings = [...others.join().matchAll(/-(\d\d):\d\d/g)].map(([, hour]) => Number(hour));
    return closings.length > 0 && closings.every(hour => hour >= 13 && hour <= 16) ? others.join(';') : hours;
}

/** The second Monday of the month, or a later day, at that hour of this machine's time, which the library reads. */
function instant(month: number, weekday: number, hour: number): Date {
    const secondMonday = 8 + ((8 - new Date(YEAR, month, 1).getDay()) % 7);
    return new Date(YEAR, month, secondMonday + weekday - 1, hour);
}

function daysOf(hours: OpeningHours): LunchDays {
    const weeks = (hours.isWeekStable() ? [0] : MONTHS).map(month => ({
        month,
        openings: hours.getOpenIntervals(instant(month, 1, 0), instant(month, 8, 0)),
    }));
    if (weeks.every(({openings}) => openings.length === 0)) {
        return hours.isWeekStable() ? 'closed' : undefined;
    }
    const days = WEEKDAYS.filter(day =>
        weeks.some(({month, openings}) => {
            const [from, to] = [+instant(month, day, LUNCH.fromHour), +instant(month, day, LUNCH.toHour)];
            return openings.some(([start, end]) => Math.min(+end, to) - Math.max(+start, from) >= LUNCH.leastMs);
        }),
    );
    // A bare comment, such as "by appointment", reads as a doubtful opening that never ends.
    const isOnlyComment = weeks.every(({openings}) => openings.length === 1 && openings[0]?.[2]);
    return isOnlyComment && days.length === WEEKDAYS.length ? undefined : days;
}

/** Gives the function that reads OpenStreetMap's `opening_hours`. */
export async function lunchDaysReader(): Promise<(openingHours: string) => LunchDays> {
    // The server has no use for its tables.
    const {default: Parser} = await import('opening_hours');
    function read(typed: string): LunchDays {
        const text = withoutAddedEvenings(fromFrench(withoutHolidays(typed)));
        try {
            const days = daysOf(new Parser(text));
            // Strictly, "Mo off" alone opens no day. People mean that it opens on the others.
            return days === 'closed' ? daysOf(new Parser(`24/7; ${text}`)) : days;
        } catch {
            return undefined;
        }
    }
    const known = new LRUCache<string, [LunchDays]>({max: 20_000, memoMethod: typed => [read(typed)]});
    return openingHours => known.memo(openingHours)[0];
}

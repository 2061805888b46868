import {timeField} from '@dailymenu/core/api/fields';
import {lunchEndsAfterItStarts, type Restaurant} from '@dailymenu/core/api/restaurants';

export type LunchHours = Pick<Restaurant, 'lunchOpen' | 'lunchClose'>;

const TIME = /^(\d{1,2})(?: ?[h:.] ?(\d\d)?)?(?::00)? ?(?:([ap])m)?$/i;
const SPAN = /(?<![\d:])(\d{1,2}(?: ?[h:] ?(?:\d\d)?)) ?(?:[-–—]|à|to) ?(\d{1,2}(?: ?[h:] ?(?:\d\d)?))/gi;
/** Seasons, comments and alternatives: the hours then depend on more than the day of the week. */
const CONDITIONAL = /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|week|SH)\b|"|\|\|/;
const WEEKEND_OR_CLOSED = /^\s*((Sa|Su|PH)[-,\s]*)+\d|\b(off|closed)\s*$/;

/** "12:30", "12h30", "12 h", "12:30:00" or "2:00 PM", as HH:MM. */
function parseTime(typed: string): string | undefined {
    const [, hours, minutes = '00', half] = TIME.exec(typed.trim()) ?? [];
    const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
    return timeField.safeParse(`${String(hour).padStart(2, '0')}:${minutes}`).data;
}

export function lunchBetween(open = '', close = ''): LunchHours | undefined {
    const [lunchOpen, lunchClose] = [parseTime(open), parseTime(close)];
    const hours = lunchOpen && lunchClose ? {lunchOpen, lunchClose} : undefined;
    return hours && lunchEndsAfterItStarts(hours) ? hours : undefined;
}

/** "12:00-14:00" or "de 12h à 14h30". */
export function parseLunchHours(typed: string): LunchHours | undefined {
    const ends = typed.replace(/^de /i, '').split(/[-–—à]|to/);
    return ends.length === 2 ? lunchBetween(...ends) : undefined;
}

/** The midday service in a week's opening hours, if it is the same on all the working days that have one. */
export function lunchInOpeningHours(openingHours: string): LunchHours | undefined {
    if (CONDITIONAL.test(openingHours)) {
        return undefined;
    }
    const [first, ...others] = openingHours
        .split(/;|(?<=\d),\s*(?=[A-Z])/)
        .filter(rule => !WEEKEND_OR_CLOSED.test(rule))
        .flatMap(rule => [...rule.matchAll(SPAN)].flatMap(([, open, close]) => lunchBetween(open, close) ?? []))
        .filter(({lunchOpen, lunchClose}) => lunchOpen >= '11:00' && lunchOpen < '13:00' && lunchClose <= '16:00');
    const agree = others.every(other => other.lunchOpen === first?.lunchOpen && other.lunchClose === first.lunchClose);
    return agree ? first : undefined;
}

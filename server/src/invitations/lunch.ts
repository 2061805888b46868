import type {Invitation} from '@dailymenu/core/api/invitations';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import type {BookingRow} from '../bookings/tables';
import {HOUR_MS} from '../clock';
import {Refusal} from '../refusal';
import {tableOf, type LunchTable} from './lunchTable';
import {memoised} from './memoised';
import {firstName, isSameName} from './names';
import type {InvitationRow, ReplyRow} from './tables';
import type {Venue} from './venue';

export const DAYS_KEPT = 7;

/** Someone who runs late still needs the page. */
const OPEN_AFTER_START_MS = HOUR_MS;

export interface Reply extends ReplyRow {
    /** What a guest typed, or an account's first name. */
    name: string;
    fullName: string;
    /** Set when the browser that is asking gave it. Never for an account's: the guest cookie outlasts a sign-out. */
    browser: string | null;
}

/** An invitation with all that belongs to it, whoever may see it. */
export interface StoredLunch extends InvitationRow {
    hostName: string | null;
    /** The host, those who are in, and the people whom they bring. */
    headcount: number;
    /** The guests'. */
    replies: Reply[];
    /** Once the host has voted, or brings someone. */
    hostReply?: Reply;
    /** The latest request, then the table that it was to replace, if any. */
    bookings: BookingRow[];
}

interface LunchNow extends StoredLunch {
    table: LunchTable;
    /** Those of `optionIds` that anyone may see, and that serve lunch that day. */
    options: Venue[];
}

export type OpenLunch = LunchNow & {status: 'open'; venue: Venue};
/** One that takes replies. */
export type ActiveLunch = OpenLunch | (LunchNow & {status: 'voting'; venue: null});
export type Lunch =
    ActiveLunch | (LunchNow & {status: Exclude<Invitation['status'], ActiveLunch['status']>; venue: Venue | null});

const startMs = memoised((date: string, time: string) => parisInstant(date, time).getTime());

export function hasEnded({date, time}: Pick<InvitationRow, 'date' | 'time'>, now: Date): boolean {
    return now.getTime() >= startMs(date, time) + OPEN_AFTER_START_MS;
}

export function isServing({restaurant, menu}: Venue, date: string): boolean {
    return servesLunchOn(restaurant, date, menu !== null);
}

/** An expired lunch holds nothing, whether or not its rows have been erased yet. */
export function asLunch(stored: StoredLunch, venues: Venue[], now: Date): Lunch {
    const {restaurantId, optionIds, date, time, cancelledAt} = stored;
    const isPast = hasEnded(stored, now);
    if (isPast && now >= parisInstant(addDays(date, DAYS_KEPT), time)) {
        const erased = {...stored, hostId: null, hostName: null, note: '', headcount: 1, replies: [], bookings: []};
        return {
            ...erased,
            hostReply: undefined,
            table: tableOf(erased, now),
            options: [],
            status: 'expired',
            venue: null,
        };
    }
    const venueOf = (id: string | null): Venue | undefined => venues.find(({restaurant}) => restaurant.id === id);
    const venue = venueOf(restaurantId) ?? null;
    const options = optionIds.flatMap(id => venueOf(id) ?? []).filter(option => isServing(option, date));
    const lunch = {table: tableOf(stored, now), options, ...stored};
    if (cancelledAt || (restaurantId && !venue)) {
        return {status: cancelledAt ? 'cancelled' : 'hidden', venue, ...lunch};
    }
    if (isPast) {
        return {status: 'past', venue, ...lunch};
    }
    return venue ? {status: 'open', venue, ...lunch} : {status: 'voting', venue, ...lunch};
}

const CLOSED_BECAUSE = {
    past: 'invitationMessages.lunchPast',
    cancelled: 'invitationMessages.lunchCancelled',
    expired: 'invitationMessages.invitationExpired',
    hidden: 'refusals.restaurantNotFound',
} as const;

export function isActive(lunch: Lunch): lunch is ActiveLunch {
    return lunch.status === 'open' || lunch.status === 'voting';
}

export function assertActive(lunch: Lunch): asserts lunch is ActiveLunch {
    if (!isActive(lunch)) {
        throw new Refusal(lunch.status === 'hidden' ? 404 : 409, CLOSED_BECAUSE[lunch.status]);
    }
}

export function replyOfBrowser({replies}: Lunch): Reply | undefined {
    return replies.find(({browser}) => browser);
}

/** Guests' replies under that member's first name, or from their browser: perhaps theirs, from before the app. */
export function guestNamesakesOf({replies}: Lunch, own: Reply | undefined): Reply[] {
    return own?.userId
        ? replies.filter(({userId, name, browser}) => !userId && (browser || isSameName(firstName(name), own.name)))
        : [];
}

import type {Invitation} from '@dailymenu/core/api/invitations';
import {shownStatus} from '@dailymenu/core/bookings';
import {fold} from '@dailymenu/core/folding';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import type {BookingRow} from '../bookings/tables';
import {HOUR_MS} from '../clock';
import type {Reader} from '../database/access';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {remembered} from './remembered';
import type {InvitationRow, ReplyRow} from './tables';
import {readVenues, type Venue} from './venue';

export const DAYS_KEPT = 7;

/** Someone who runs late still needs the page. */
const OPEN_AFTER_START_MS = HOUR_MS;

export type Reply = Pick<ReplyRow, 'id' | 'userId' | 'answer'> & {
    name: string;
    /** Set when the browser that is asking speaks for it. None speaks for an account: its cookie outlasts a sign-out. */
    browser: string | null;
};

type LatestBooking = Pick<BookingRow, 'id' | 'status' | 'date' | 'time' | 'partySize'>;

/** An invitation with all that belongs to it, before anyone's right to see it is weighed. */
export interface Gathering extends Omit<InvitationRow, 'bookingId' | 'createdAt' | 'erasedAt'> {
    hostName: string | null;
    /** The host, and those who are in. */
    headcount: number;
    replies: Reply[];
    booking: LatestBooking | null;
}

export type OpenLunch = Gathering & {status: 'open'; venue: Venue};
export type Lunch = OpenLunch | (Gathering & {status: Exclude<Invitation['status'], 'open'>; venue: Venue | null});

export function firstName(displayName: string): string {
    return displayName.replace(/\s.*/s, '') || '?';
}

/** With a guest's key, the reply that their browser speaks for is marked. */
export async function addReplies(db: Reader, gatherings: Gathering[], guestKey?: string): Promise<void> {
    const byId = new Map(gatherings.map(gathering => [gathering.id, gathering]));
    const rows = await db.rows<Reply & {invitationId: string}>(
        `SELECT r.id, r."invitationId", r."userId", r.answer, coalesce(r."guestName", u."displayName") AS name, b.browser
         FROM replies r LEFT JOIN users u ON u.id = r."userId"
         LEFT JOIN reply_browsers b ON b."replyId" = r.id AND b.browser = :browser AND r."userId" IS NULL
         WHERE r."invitationId" IN (:...ids) ORDER BY r."createdAt", r.id`,
        {ids: [...byId.keys()], browser: guestKey ? digest(guestKey) : ''},
    );
    for (const {invitationId, id, userId, answer, name, browser} of rows) {
        byId.get(invitationId)?.replies.push({id, userId, answer, name: userId ? firstName(name) : name, browser});
    }
}

type Joined = Omit<Gathering, 'replies' | 'booking'> &
    Pick<BookingRow, 'status' | 'partySize'> &
    Record<'bookingId' | 'bookedDate' | 'bookedTime', string>;

/** Soonest first, with no replies yet. */
export async function readGatherings(db: Reader, tokens: string[]): Promise<Gathering[]> {
    const rows = await db.rows<Joined>(
        `SELECT i.id, i.token, i."restaurantId", i."hostId", i."bookingId", i.date, i.time, i.note, i.language, i.revision,
                i."cancelledAt", u."displayName" AS "hostName",
                b.status, b."partySize", b.date AS "bookedDate", b.time AS "bookedTime",
                (SELECT 1 + count(*) FROM replies r WHERE r."invitationId" = i.id AND r.answer = 'in') AS headcount
         FROM invitations i LEFT JOIN users u ON u.id = i."hostId" LEFT JOIN bookings b ON b.id = i."bookingId"
         WHERE i.token IN (:...tokens) ORDER BY i.date, i.time, i.id`,
        {tokens},
    );
    return rows.map(row => {
        const {bookingId: id, status, partySize, bookedDate: date, bookedTime: time} = row;
        const booking = id ? {id, status, partySize, date, time} : null;
        return {
            id: row.id,
            token: row.token,
            restaurantId: row.restaurantId,
            hostId: row.hostId,
            date: row.date,
            time: row.time,
            note: row.note,
            language: row.language,
            revision: row.revision,
            cancelledAt: row.cancelledAt,
            hostName: row.hostName === '' ? '?' : row.hostName,
            headcount: Number(row.headcount),
            booking: booking && shownStatus(booking, db.now) !== 'notConfirmed' ? booking : null,
            replies: [],
        };
    });
}

export async function readGathering(db: Reader, token: string): Promise<Gathering> {
    const [found] = await readGatherings(db, [token]);
    if (!found) {
        throw new Refusal(404, 'invitationMessages.invitationNotFound');
    }
    return found;
}

const startMs = remembered((date: string, time: string) => parisInstant(date, time).getTime());

/** An expired lunch holds nothing, whether or not its rows have been erased yet. */
export function asLunch(gathering: Gathering, venue: Venue | null, now: Date): Lunch {
    const {date, time, cancelledAt} = gathering;
    const isPast = now.getTime() >= startMs(date, time) + OPEN_AFTER_START_MS;
    if (isPast && now >= parisInstant(addDays(date, DAYS_KEPT), time)) {
        const erased = {hostId: null, hostName: null, note: '', headcount: 1, replies: [], booking: null};
        return {...gathering, ...erased, status: 'expired', venue: null};
    }
    if (cancelledAt || !venue) {
        return {status: cancelledAt ? 'cancelled' : 'hidden', venue, ...gathering};
    }
    return isPast ? {status: 'past', venue, ...gathering} : {status: 'open', venue, ...gathering};
}

export async function readLunch(db: Reader, token: string, guestKey?: string): Promise<Lunch> {
    const gathering = await readGathering(db, token);
    await addReplies(db, [gathering], guestKey);
    const [venue = null] = await readVenues(db, [gathering]);
    return asLunch(gathering, venue, db.now);
}

const CLOSED_BECAUSE = {
    past: 'invitationMessages.lunchPast',
    cancelled: 'invitationMessages.lunchCancelled',
    expired: 'invitationMessages.invitationExpired',
    hidden: 'refusals.restaurantNotFound',
} as const;

export function assertOpen(lunch: Lunch): asserts lunch is OpenLunch {
    if (lunch.status !== 'open') {
        throw new Refusal(lunch.status === 'hidden' ? 404 : 409, CLOSED_BECAUSE[lunch.status]);
    }
}

export function liveBookingOf(lunch: Lunch): Invitation['booking'] {
    const {booking} = lunch;
    if (booking?.status !== 'pending' && booking?.status !== 'accepted') {
        return null;
    }
    return {
        ...booking,
        status: booking.status,
        sizeDiffers: booking.partySize !== lunch.headcount,
        timeDiffers: booking.date !== lunch.date || booking.time !== lunch.time,
    };
}

export function replyOfBrowser({replies}: Lunch): Reply | undefined {
    return replies.find(({browser}) => browser);
}

/** A guest's reply under that member's name, or from their browser: perhaps the same person, before using the app. */
export function guestNamesakeOf(lunch: Lunch, own: Reply | undefined): Reply | undefined {
    if (!own?.userId) {
        return undefined;
    }
    return lunch.replies.find(({userId, name}) => !userId && fold(name) === fold(own.name)) ?? replyOfBrowser(lunch);
}

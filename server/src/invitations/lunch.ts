import type {Invitation} from '@dailymenu/core/api/invitations';
import {fold} from '@dailymenu/core/folding';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import {Bookings, type BookingRow} from '../bookings/tables';
import {HOUR_MS} from '../clock';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {tableOf, type LunchTable} from './lunchTable';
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

/** An invitation with all that belongs to it, before anyone's right to see it is weighed. */
export interface Gathering extends Omit<InvitationRow, 'bookingId' | 'createdAt' | 'erasedAt'> {
    hostName: string | null;
    /** The host, and those who are in. */
    headcount: number;
    replies: Reply[];
    /** The latest request, then the table that it was to replace, if any. */
    bookings: BookingRow[];
}

type AsOfNow = Gathering & {table: LunchTable};
export type OpenLunch = AsOfNow & {status: 'open'; venue: Venue};
export type Lunch = OpenLunch | (AsOfNow & {status: Exclude<Invitation['status'], 'open'>; venue: Venue | null});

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

type Joined = Omit<Gathering, 'replies' | 'bookings'> & Pick<InvitationRow, 'bookingId'>;

/** Soonest first, with no replies yet. */
export async function readGatherings(db: Reader, tokens: string[]): Promise<Gathering[]> {
    const rows = await db.rows<Joined>(
        `SELECT i.*, u."displayName" AS "hostName",
                (SELECT 1 + count(*) FROM replies r WHERE r."invitationId" = i.id AND r.answer = 'in') AS headcount
         FROM invitations i LEFT JOIN users u ON u.id = i."hostId"
         WHERE i.token IN (:...tokens) ORDER BY i.date, i.time, i.id`,
        {tokens},
    );
    const requestIds = rows.flatMap(({bookingId}) => bookingId ?? []);
    const requests = await readByIds(db, Bookings, requestIds);
    const tableIds = [...requests.values()].flatMap(({replacesId}) => replacesId ?? []);
    const tables = await readByIds(db, Bookings, tableIds);
    return rows.map(row => {
        const request = requests.get(row.bookingId ?? '');
        return {
            ...row,
            hostName: row.hostName === '' ? '?' : row.hostName,
            headcount: Number(row.headcount),
            bookings: [request, tables.get(request?.replacesId ?? '')].filter(booking => booking !== undefined),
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

export function hasEnded({date, time}: Pick<InvitationRow, 'date' | 'time'>, now: Date): boolean {
    return now.getTime() >= startMs(date, time) + OPEN_AFTER_START_MS;
}

/** An expired lunch holds nothing, whether or not its rows have been erased yet. */
export function asLunch(gathering: Gathering, venue: Venue | null, now: Date): Lunch {
    const {date, time, cancelledAt} = gathering;
    const isPast = hasEnded(gathering, now);
    if (isPast && now >= parisInstant(addDays(date, DAYS_KEPT), time)) {
        const erased = {hostId: null, hostName: null, note: '', headcount: 1, replies: [], bookings: []};
        return {
            ...gathering,
            ...erased,
            table: tableOf({...gathering, ...erased}, now),
            status: 'expired',
            venue: null,
        };
    }
    const table = tableOf(gathering, now);
    if (cancelledAt || !venue) {
        return {status: cancelledAt ? 'cancelled' : 'hidden', venue, table, ...gathering};
    }
    return isPast ? {status: 'past', venue, table, ...gathering} : {status: 'open', venue, table, ...gathering};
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

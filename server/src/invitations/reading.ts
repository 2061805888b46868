import {Bookings} from '../bookings/tables';
import type {Reader} from '../database/access';
import {readByIds} from '../database/byId';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {asLunch, type Lunch, type Reply, type StoredLunch} from './lunch';
import {firstName} from './names';
import {Invitations, Replies, type InvitationRow} from './tables';
import {readVenues} from './venue';

/** With a guest's key, the reply that their browser gave is marked. */
export async function addReplies(db: Reader, lunches: StoredLunch[], guestKey?: string): Promise<void> {
    const byId = new Map(lunches.map(lunch => [lunch.id, lunch]));
    const rows = await db.rows(
        `SELECT r.*, coalesce(r."guestName", u."displayName") AS "fullName", b.browser
         FROM replies r LEFT JOIN users u ON u.id = r."userId"
         LEFT JOIN reply_browsers b ON b."replyId" = r.id AND b.browser = :browser AND r."userId" IS NULL
         WHERE r."invitationId" IN (:...ids) ORDER BY r."createdAt", r.id`,
        {ids: [...byId.keys()], browser: guestKey ? digest(guestKey) : ''},
        Replies,
    );
    for (const row of rows as Omit<Reply, 'name'>[]) {
        const lunch = byId.get(row.invitationId) as StoredLunch;
        const reply = {...row, name: row.guestName ?? firstName(row.fullName)};
        if (row.userId && row.userId === lunch.hostId) {
            lunch.hostReply = reply;
        } else {
            lunch.replies.push(reply);
        }
    }
}

/** Soonest first, with no replies yet. */
export async function readStoredLunches(db: Reader, tokens: string[]): Promise<StoredLunch[]> {
    const rows = (await db.rows(
        `SELECT i.*, u."displayName" AS "hostName",
                (SELECT 1 + coalesce(sum(r.plus + CASE WHEN r."userId" = i."hostId" THEN 0 ELSE 1 END), 0)
                 FROM replies r WHERE r."invitationId" = i.id AND r.answer = 'in') AS headcount
         FROM invitations i LEFT JOIN users u ON u.id = i."hostId"
         WHERE i.token IN (:...tokens) ORDER BY i.date, i.time, i.id`,
        {tokens},
        Invitations,
    )) as (InvitationRow & Pick<StoredLunch, 'hostName' | 'headcount'>)[];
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

export async function readStoredLunch(db: Reader, token: string): Promise<StoredLunch> {
    const [found] = await readStoredLunches(db, [token]);
    if (!found) {
        throw new Refusal(404, 'invitationMessages.invitationNotFound');
    }
    return found;
}

/** Adds their replies and their restaurants. There must be some. */
export async function completeLunches(db: Reader, stored: StoredLunch[], guestKey?: string): Promise<Lunch[]> {
    await addReplies(db, stored, guestKey);
    const venues = await readVenues(db, stored);
    return stored.map((lunch, index) => asLunch(lunch, venues[index] ?? [], db.now));
}

/** The same lunch, once nothing but its replies has changed. */
export async function withNewReplies(db: Reader, {token, venue, options}: Lunch, guestKey?: string): Promise<Lunch> {
    const stored = await readStoredLunch(db, token);
    await addReplies(db, [stored], guestKey);
    return asLunch(stored, venue ? [venue, ...options] : options, db.now);
}

export async function readLunch(db: Reader, token: string, guestKey?: string): Promise<Lunch> {
    const [lunch] = await completeLunches(db, [await readStoredLunch(db, token)], guestKey);
    return lunch as Lunch;
}

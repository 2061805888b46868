import {addDays, parisTime} from '@dailymenu/core/parisTime';
import {DAY_MS, timestampBefore} from '../clock';
import type {Writer} from '../database/access';
import {DAYS_KEPT} from './lunch';

/** For this long after its erasure, a link still says that it has expired. */
const REMEMBERED_MS = 365 * DAY_MS;

const DUE = '"erasedAt" IS NULL AND date <= :date AND (date < :date OR time <= :time)';

export async function eraseExpiredInvitations(db: Writer): Promise<void> {
    const limit = {date: addDays(db.today, -DAYS_KEPT), time: parisTime(db.now)};
    await db.rows(`DELETE FROM replies WHERE "invitationId" IN (SELECT id FROM invitations WHERE ${DUE})`, limit);
    await db.rows(
        `UPDATE invitations SET "hostId" = NULL, "bookingId" = NULL, note = '', untold = '[]', "erasedAt" = :now WHERE ${DUE}`,
        {...limit, now: db.now.toISOString()},
    );
    await db.rows('DELETE FROM invitations WHERE "erasedAt" < :limit', {limit: timestampBefore(db.now, REMEMBERED_MS)});
}

import {isComing, slotAt} from '@dailymenu/core/bookings';
import {MINUTE_MS} from '../clock';
import type {Reader} from '../database/access';
import type {Database} from '../database/database';
import {tellHost} from './notices';
import {readStoredLunch} from './reading';
import {Invitations} from './tables';

const REMINDED_BEFORE_MS = 30 * MINUTE_MS;

function remindedUpTo(db: Reader): Date {
    return new Date(db.now.getTime() + REMINDED_BEFORE_MS);
}

/** A host who has just chosen a time within the half hour needs no reminder. */
export function needsReminder(db: Reader, slot: {date: string; time: string}): boolean {
    return isComing(slot, remindedUpTo(db));
}

function dueVotes(db: Reader): Promise<{token: string}[]> {
    return db.rows(
        `SELECT token FROM invitations WHERE "restaurantId" IS NULL AND "awaitsReminder" AND "cancelledAt" IS NULL
         AND date >= :today AND (date, time) <= (:date, :time)`,
        {today: db.today, ...slotAt(remindedUpTo(db))},
    );
}

/** Tells each host, once, whose vote is still open half an hour before lunch. */
export async function remindHosts(database: Database): Promise<void> {
    if ((await database.read(dueVotes)).length > 0) {
        await database.write(async db => {
            for (const {token} of await dueVotes(db)) {
                await db.update(Invitations, {token}, {awaitsReminder: false});
                await tellHost(db, await readStoredLunch(db, token), 'voteStillOpen');
            }
        });
    }
}

import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import {hasEnded, type Lunch} from './lunch';
import {completeLunches, readStoredLunches} from './reading';
import {Invitations} from './tables';
import {placesOf} from './venue';

const MAX_LISTED = 200;

async function readUnended(db: Reader, found: {token: string}[]): Promise<Lunch[]> {
    const lunches: Lunch[] = [];
    for (const tokens of inBatches(found.map(({token}) => token))) {
        lunches.push(...(await completeLunches(db, await readStoredLunches(db, tokens))));
    }
    return lunches.filter(lunch => !hasEnded(lunch, db.now));
}

/** The lunches that a user hosts or has answered, soonest first. */
export async function readComingLunches(
    db: Reader,
    userId: string,
    {withCancelled}: {withCancelled: boolean},
): Promise<Lunch[]> {
    // Cancelled lunches take only the room that the others leave.
    const found = await db.rows<{token: string}>(
        `SELECT token FROM (
             SELECT * FROM (
                 SELECT * FROM invitations WHERE "hostId" = :userId
                 UNION
                 SELECT i.* FROM replies r JOIN invitations i ON i.id = r."invitationId" WHERE r."userId" = :userId
             ) mine WHERE date >= :today ${withCancelled ? '' : 'AND "cancelledAt" IS NULL'}
             ORDER BY "cancelledAt" IS NOT NULL, date, time, id LIMIT ${MAX_LISTED}
         ) listed ORDER BY date, time, id`,
        {userId, today: db.today},
    );
    return readUnended(db, found);
}

/** The lunches that are still on at some restaurants, or still voting on one of them. */
export async function lunchesComingTo(db: Reader, restaurantIds: string[]): Promise<Lunch[]> {
    const found = await db.rows(
        `SELECT * FROM invitations WHERE ("restaurantId" IN (:...restaurantIds) OR "restaurantId" IS NULL)
         AND date >= :today AND "cancelledAt" IS NULL`,
        {restaurantIds, today: db.today},
        Invitations,
    );
    return readUnended(
        db,
        found.filter(lunch => placesOf(lunch).some(id => restaurantIds.includes(id))),
    );
}

import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import {addReplies, asLunch, hasEnded, readGatherings, type Gathering, type Lunch} from './lunch';
import {readVenues} from './venue';

const MAX_LISTED = 200;

/** The lunches from today on that a user hosts or is in for, cancelled ones aside, soonest first. */
export async function readComingLunches(db: Reader, userId: string): Promise<Lunch[]> {
    const found = await db.rows<{token: string}>(
        `SELECT token FROM (
             SELECT * FROM invitations WHERE "hostId" = :userId
             UNION ALL
             SELECT i.* FROM replies r JOIN invitations i ON i.id = r."invitationId"
             WHERE r."userId" = :userId AND r.answer = 'in'
         ) mine WHERE date >= :today AND "cancelledAt" IS NULL ORDER BY date, time, id LIMIT ${MAX_LISTED}`,
        {userId, today: db.today},
    );
    if (found.length === 0) {
        return [];
    }
    const gatherings = await readGatherings(
        db,
        found.map(({token}) => token),
    );
    await addReplies(db, gatherings);
    const venues = await readVenues(db, gatherings);
    return gatherings
        .map((gathering, index) => asLunch(gathering, venues[index] ?? null, db.now))
        .filter(({status}) => status !== 'past');
}

/** The lunches that are still on at some restaurants. */
export async function lunchesComingTo(db: Reader, restaurantIds: string[]): Promise<Gathering[]> {
    const found = await db.rows<{token: string}>(
        `SELECT token FROM invitations
         WHERE "restaurantId" IN (:...restaurantIds) AND date >= :today AND "cancelledAt" IS NULL`,
        {restaurantIds, today: db.today},
    );
    const lunches: Gathering[] = [];
    for (const tokens of inBatches(found.map(({token}) => token))) {
        const some = await readGatherings(db, tokens);
        await addReplies(db, some);
        lunches.push(...some.filter(lunch => !hasEnded(lunch, db.now)));
    }
    return lunches;
}

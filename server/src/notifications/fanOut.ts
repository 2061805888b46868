import type {Reader, Writer} from '../database/access';
import type {Database} from '../database/database';
import {address} from './outbox';
import {Notices, type NoticeRow} from './tables';

const FAVOURITERS_AT_ONCE = 200;

/** Today's menus go first. As a finder words this, SQLite would read every notice, five times a second. */
async function nextToFanOut(db: Reader): Promise<NoticeRow | null> {
    const [notice] = await db.rows(
        'SELECT * FROM notices WHERE "fanOutAfter" IS NOT NULL AND "createdAt" <= :now ORDER BY date, "createdAt" LIMIT 1',
        {now: db.now.toISOString()},
        Notices,
    );
    return notice ?? null;
}

async function tellNextFavouriters(db: Writer): Promise<void> {
    const notice = await nextToFanOut(db);
    if (!notice) {
        return;
    }
    const favourites = await db.rows<{userId: string}>(
        `SELECT "userId" FROM favourites
         WHERE "restaurantId" = :restaurantId AND "userId" > :fanOutAfter AND "createdAt" <= :createdAt
         ORDER BY "userId" LIMIT ${FAVOURITERS_AT_ONCE}`,
        {restaurantId: notice.restaurantId, fanOutAfter: notice.fanOutAfter, createdAt: notice.createdAt},
    );
    const userIds = favourites.map(favourite => favourite.userId);
    await address(db, notice, userIds);
    await db.update(Notices, {id: notice.id}, {fanOutAfter: userIds[FAVOURITERS_AT_ONCE - 1] ?? null});
}

/**
 * Tells one batch of favouriters, and says whether there was one. The batch and the place reached commit together,
 * so any server can carry on after a crash, and none tells anybody twice.
 */
export async function fanOutBatch(database: Database): Promise<boolean> {
    const waiting = (await database.read(nextToFanOut)) !== null;
    if (waiting) {
        await database.write(tellNextFavouriters);
    }
    return waiting;
}

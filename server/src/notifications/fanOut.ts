import {IsNull, LessThanOrEqual, Not} from 'typeorm';
import type {Reader, Writer} from '../database/access';
import type {Database} from '../database/database';
import {address} from './outbox';
import {Notices, type NoticeRow} from './tables';

const FAVOURITERS_AT_ONCE = 200;

/** Today's menus go first. */
function nextToFanOut(db: Reader): Promise<NoticeRow | null> {
    return db.findOne(Notices, {
        where: {fanOutAfter: Not(IsNull()), createdAt: LessThanOrEqual(db.now.toISOString())},
        order: {date: 'ASC', createdAt: 'ASC'},
    });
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

import {In, LessThanOrEqual} from 'typeorm';
import type {Database} from '../database/database';
import {Notices, Notifications} from './tables';

const PRUNED_AT_ONCE = 500;

/** Deletes one batch of what is about a lunch that has passed, and says whether there was one. */
export async function pruneBatch(database: Database): Promise<boolean> {
    const notices = await database.read(db =>
        db.find(Notices, {where: {expiresAt: LessThanOrEqual(db.now.toISOString())}, take: PRUNED_AT_ONCE}),
    );
    if (notices.length === 0) {
        return false;
    }
    const expired = In(notices.map(({id}) => id));
    await database.write(async db => {
        // Left to the cascade, a menu with thousands of favouriters would hold up every other write.
        const rows = await db.find(Notifications, {where: {noticeId: expired}, take: PRUNED_AT_ONCE});
        await (rows.length > 0
            ? db.delete(Notifications, {id: In(rows.map(({id}) => id))})
            : db.delete(Notices, {id: expired}));
    });
    return true;
}

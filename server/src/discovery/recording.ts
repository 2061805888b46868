import type {Viewer} from '@dailymenu/core/visibility';
import type {Writer} from '../database/access';
import {visibleRestaurant} from '../restaurants/lookUp';
import {Dismissals, OpeningCounts, Views} from './tables';

async function countOpening(db: Writer, restaurantId: string): Promise<void> {
    const count = await db.findOneBy(OpeningCounts, {restaurantId});
    const total = count?.total ?? 0;
    const beforeLastDate = count?.lastDate === db.today ? count.beforeLastDate : total;
    await db.upsert(OpeningCounts, {restaurantId, total: total + 1, lastDate: db.today, beforeLastDate}, [
        'restaurantId',
    ]);
    db.changed('restaurant', restaurantId);
}

export async function recordView(db: Writer, user: Viewer, restaurantId: string): Promise<void> {
    await visibleRestaurant(db, user, restaurantId);
    const view = {userId: user.id, restaurantId};
    if (!(await db.existsBy(Views, view))) {
        await db.insert(Views, {...view, date: db.today, firstViewedAt: db.now.toISOString()});
        await countOpening(db, restaurantId);
        db.changed('history', user.id);
    }
}

export async function dismiss(db: Writer, user: Viewer, restaurantId: string): Promise<void> {
    await visibleRestaurant(db, user, restaurantId);
    const dismissal = {userId: user.id, restaurantId};
    if (!(await db.existsBy(Dismissals, dismissal))) {
        await db.insert(Dismissals, {...dismissal, date: db.today});
        db.changed('history', user.id);
    }
}

export async function undoDismissal(db: Writer, userId: string, restaurantId: string): Promise<void> {
    await db.delete(Dismissals, {userId, restaurantId});
    db.changed('history', userId);
}

export async function clearHistory(db: Writer, userId: string): Promise<void> {
    await db.delete(Views, {userId});
    await db.delete(Dismissals, {userId});
    db.changed('history', userId);
}

import {addDays} from '@dailymenu/core/parisTime';
import type {Viewer} from '@dailymenu/core/visibility';
import type {Cuisine} from '@dailymenu/core/vocabulary';
import {LessThan} from 'typeorm';
import type {Writer} from '../database/access';
import {visibleRestaurant} from '../restaurants/lookUp';
import {SHOWN_KEPT_DAYS} from './history';
import {Dismissals, ShownCards, Tastes, Views} from './tables';

export const MAX_SHOWN_PER_DAY = 200;

const ADD_VIEW = `
    INSERT INTO views ("userId", "restaurantId", date, "firstViewedAt") VALUES (:userId, :restaurantId, :today, :now)
    ON CONFLICT DO NOTHING RETURNING 1`;
const COUNT_OPENING = `
    INSERT INTO view_tallies AS tally ("restaurantId", total, "lastDate", "beforeLastDate")
    VALUES (:restaurantId, 1, :today, 0)
    ON CONFLICT ("restaurantId") DO UPDATE SET total = tally.total + 1, "lastDate" = :today,
        "beforeLastDate" = CASE WHEN tally."lastDate" = :today THEN tally."beforeLastDate" ELSE tally.total END`;
const SHOWN_TODAY = 'SELECT * FROM shown_cards WHERE "userId" = :userId AND date = :today';
const SAVE_SHOWN = `
    INSERT INTO shown_cards ("userId", date, "restaurantIds") VALUES (:userId, :today, :ids)
    ON CONFLICT ("userId", date) DO UPDATE SET "restaurantIds" = excluded."restaurantIds"`;

export async function recordView(db: Writer, user: Viewer, restaurantId: string): Promise<void> {
    await visibleRestaurant(db, user, restaurantId);
    const view = {userId: user.id, restaurantId, today: db.today, now: db.now.toISOString()};
    if ((await db.rows(ADD_VIEW, view)).length > 0) {
        await db.rows(COUNT_OPENING, view);
        db.changed('restaurant', restaurantId);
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

export async function saveTastes(db: Writer, userId: string, cuisines: Cuisine[]): Promise<void> {
    await db.upsert(Tastes, {userId, cuisines, answeredAt: db.now.toISOString()}, ['userId']);
    db.changed('history', userId);
}

/** It bears on the order from the next day, so no cache needs to hear of it. An unknown id matches no card. */
export async function recordShown(db: Writer, userId: string, shownIds: string[]): Promise<void> {
    const key = {userId, today: db.today};
    const earlier = (await db.rows(SHOWN_TODAY, key, ShownCards))[0]?.restaurantIds ?? [];
    const restaurantIds = [...new Set([...earlier, ...shownIds])].slice(0, MAX_SHOWN_PER_DAY);
    if (restaurantIds.length > earlier.length) {
        await db.rows(SAVE_SHOWN, {...key, ids: JSON.stringify(restaurantIds)});
    }
}

export async function pruneShown(db: Writer): Promise<void> {
    await db.delete(ShownCards, {date: LessThan(addDays(db.today, -SHOWN_KEPT_DAYS))});
}

export async function clearHistory(db: Writer, userId: string): Promise<void> {
    await db.delete(Views, {userId});
    await db.delete(Dismissals, {userId});
    await db.delete(ShownCards, {userId});
    await db.delete(Tastes, {userId});
    db.changed('history', userId);
}

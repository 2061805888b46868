import type {Course} from '@dailymenu/core/api/menus';
import {mainDishTagsOf} from '@dailymenu/core/filters';
import {maskOf} from '@dailymenu/core/masks';
import {DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Reader} from '../database/access';
import {MENU_IS_ON_SHOW} from '../menus/tables';
import type {OpeningCount} from '../searchIndex/listing';
import type {Interaction, Interactions} from './history';

/** How many of each kind are read, from the latest back, so that no history can hold a server up. */
export const HISTORY_LIMITS = {rulingOut: 5000, teachingTaste: 200};

interface InteractionRow {
    kind: Interaction['kind'];
    restaurantId: string;
    /** A date for an opening or a dismissal, otherwise a timestamp. */
    at: string;
    courses: string | null;
}

function toInteraction({kind, restaurantId, at, courses}: InteractionRow): Interaction {
    const dishTags = courses ? maskOf(DISH_TAGS, mainDishTagsOf(JSON.parse(courses) as Course[])) : 0;
    return kind === 'opening' || kind === 'dismissal'
        ? {kind, restaurantId, dishTags, date: at}
        : {kind, restaurantId, dishTags, atMs: Date.parse(at)};
}

/** A subquery named `latest`. Its order is total, so that every server keeps the same rows. */
function latest(table: string, orderBy: string, limit: number, condition = 'true'): string {
    return `(SELECT * FROM ${table} WHERE "userId" = :userId AND ${condition} ORDER BY ${orderBy} LIMIT ${limit}) latest`;
}

const BY_DATE = 'date DESC, "restaurantId"';
const BY_CREATION = '"createdAt" DESC, "restaurantId"';
const BEFORE_TODAY = 'date < :today';
const {rulingOut: MANY, teachingTaste: FEW} = HISTORY_LIMITS;

const RULING_OUT = `
    SELECT 'opening' AS kind, "restaurantId", date AS at, NULL AS courses FROM ${latest('views', BY_DATE, MANY)}
    UNION ALL SELECT 'dismissal', "restaurantId", date, NULL FROM ${latest('dismissals', BY_DATE, MANY)}
    UNION ALL SELECT 'favourite', "restaurantId", "createdAt", NULL FROM ${latest('favourites', BY_CREATION, MANY)}`;

const TEACHING_TASTE = `
    SELECT 'opening' AS kind, latest."restaurantId", latest.date AS at, menus.courses
        FROM ${latest('views', BY_DATE, FEW, BEFORE_TODAY)}
        LEFT JOIN menus ON menus."restaurantId" = latest."restaurantId" AND menus.date = latest.date AND ${MENU_IS_ON_SHOW}
    UNION ALL SELECT 'like', menus."restaurantId", latest."createdAt", menus.courses
        FROM ${latest('likes', '"createdAt" DESC, "menuId"', FEW)} JOIN menus ON menus.id = latest."menuId"
    UNION ALL SELECT 'dismissal', "restaurantId", date, NULL FROM ${latest('dismissals', BY_DATE, FEW, BEFORE_TODAY)}
    UNION ALL SELECT 'favourite', "restaurantId", "createdAt", NULL FROM ${latest('favourites', BY_CREATION, FEW)}
    UNION ALL SELECT 'booking', "restaurantId", "createdAt", NULL FROM ${latest('bookings', BY_CREATION, FEW)}`;

export async function readInteractions(db: Reader, userId: string, today: string): Promise<Interactions> {
    const read = async (sql: string): Promise<Interaction[]> =>
        (await db.rows<InteractionRow>(sql, {userId, today})).map(toInteraction);
    return {rulingOut: await read(RULING_OUT), teachingTaste: await read(TEACHING_TASTE)};
}

/** For the search index. */
export async function readOpeningCounts(db: Reader, ids: string[]): Promise<Map<string, OpeningCount>> {
    const rows = await db.rows<OpeningCount & {restaurantId: string}>(
        'SELECT * FROM view_tallies WHERE "restaurantId" IN (:...ids)',
        {ids},
    );
    return new Map(
        rows.map(({restaurantId, total, lastDate, beforeLastDate}) => [
            restaurantId,
            {total, lastDate, beforeLastDate},
        ]),
    );
}

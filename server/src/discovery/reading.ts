import type {Course} from '@dailymenu/core/api/menus';
import {mainDishTagsOf, mainsOf} from '@dailymenu/core/filters';
import {maskOf} from '@dailymenu/core/masks';
import {addDays} from '@dailymenu/core/parisTime';
import {DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Reader} from '../database/access';
import {MENU_IS_ON_SHOW} from '../menus/tables';
import {dishKindHash} from '../searchIndex/facts';
import type {OpeningCount} from '../searchIndex/listing';
import {SHOWN_KEPT_DAYS, type Interaction, type Interactions} from './history';
import {readLikedByPeers} from './peers';
import {ShownCards, Tastes, type NamedTastes} from './tables';

/** How many of each kind are read, from the latest back, so that no history can hold a server up. */
export const HISTORY_LIMITS = {rulingOut: 5000, teachingTaste: 200};

interface InteractionRow {
    kind: Interaction['kind'];
    restaurantId: string;
    /** A date for an opening or a dismissal, otherwise a timestamp. */
    at: string;
    courses?: string | null;
    openedAt?: string | null;
}

function toInteraction({kind, restaurantId, at, courses, openedAt}: InteractionRow): Interaction {
    const mains = courses ? mainsOf(JSON.parse(courses) as Course[]) : [];
    const dishTags = maskOf(DISH_TAGS, mainDishTagsOf(mains));
    if (kind === 'opening' || kind === 'dismissal') {
        return {kind, restaurantId, dishTags, date: at, openedAtMs: openedAt ? Date.parse(openedAt) : undefined};
    }
    const dishes = mains.map(({name}) => ({name, kindHash: dishKindHash(name)}));
    return {kind, restaurantId, dishTags, dishes, atMs: Date.parse(at)};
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
    SELECT 'opening' AS kind, "restaurantId", date AS at, "firstViewedAt" AS "openedAt"
        FROM ${latest('views', BY_DATE, MANY)}
    UNION ALL SELECT 'dismissal', "restaurantId", date, NULL FROM ${latest('dismissals', BY_DATE, MANY)}
    UNION ALL SELECT 'favourite', "restaurantId", "createdAt", NULL FROM ${latest('favourites', BY_CREATION, MANY)}`;

const TEACHING_TASTE = `
    SELECT 'opening' AS kind, latest."restaurantId", latest.date AS at, menus.courses
        FROM ${latest('views', BY_DATE, FEW, BEFORE_TODAY)}
        LEFT JOIN menus ON menus."restaurantId" = latest."restaurantId" AND menus.date = latest.date AND ${MENU_IS_ON_SHOW}
    UNION ALL SELECT 'like', menus."restaurantId", latest."createdAt", CASE WHEN ${MENU_IS_ON_SHOW} THEN menus.courses END
        FROM ${latest('likes', '"createdAt" DESC, "menuId"', FEW)} JOIN menus ON menus.id = latest."menuId"
    UNION ALL SELECT 'dismissal', "restaurantId", date, NULL FROM ${latest('dismissals', BY_DATE, FEW, BEFORE_TODAY)}
    UNION ALL SELECT 'favourite', "restaurantId", "createdAt", NULL FROM ${latest('favourites', BY_CREATION, FEW)}
    UNION ALL SELECT 'booking', "restaurantId", "createdAt", NULL
        FROM ${latest('bookings', BY_CREATION, FEW, "status <> 'cancelled'")}`;

const SHOWN = 'SELECT * FROM shown_cards WHERE "userId" = :userId AND date >= :since AND date < :today';

/** Undefined until the diner has answered the question, or skipped it. */
export async function readTastes(db: Reader, userId: string): Promise<NamedTastes | undefined> {
    const [row] = await db.rows('SELECT * FROM tastes WHERE "userId" = :userId', {userId}, Tastes);
    return row;
}

export async function readInteractions(db: Reader, userId: string, today: string): Promise<Interactions> {
    const read = async (sql: string): Promise<Interaction[]> =>
        (await db.rows<InteractionRow>(sql, {userId, today})).map(toInteraction);
    const rulingOut = await read(RULING_OUT);
    return {
        rulingOut,
        teachingTaste: await read(TEACHING_TASTE),
        named: await readTastes(db, userId),
        shown: await db.rows(SHOWN, {userId, today, since: addDays(today, -SHOWN_KEPT_DAYS)}, ShownCards),
        likedByPeers: rulingOut.some(({kind}) => kind === 'favourite') ? await readLikedByPeers(db, userId) : [],
    };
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

import type {Course} from '@dailymenu/core/api/menus';
import {maskOf} from '@dailymenu/core/matching';
import {DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Reader} from '../database/access';
import {MENU_IS_ON_SHOW} from '../menus/tables';
import type {Deed} from './history';

interface DeedRow {
    kind: Deed['kind'];
    restaurantId: string;
    /** A date for an opening or a dismissal, otherwise a timestamp. */
    at: string;
    courses: string | null;
}

function toDeed({kind, restaurantId, at, courses}: DeedRow): Deed {
    const mains = (JSON.parse(courses ?? '[]') as Course[]).filter(course => course.type === 'main');
    const dishTags = maskOf(
        DISH_TAGS,
        mains.flatMap(course => course.dishTags),
    );
    return kind === 'opening' || kind === 'dismissal'
        ? {kind, restaurantId, dishTags, date: at}
        : {kind, restaurantId, dishTags, atMs: Date.parse(at)};
}

export async function readDeeds(db: Reader, userId: string): Promise<Deed[]> {
    const rows = await db.rows<DeedRow>(
        `SELECT 'opening' AS kind, v."restaurantId", v.date AS at, menus.courses FROM views v
             LEFT JOIN menus ON menus."restaurantId" = v."restaurantId" AND menus.date = v.date AND ${MENU_IS_ON_SHOW}
             WHERE v."userId" = :userId
         UNION ALL SELECT 'like', m."restaurantId", l."createdAt", m.courses
             FROM likes l JOIN menus m ON m.id = l."menuId" WHERE l."userId" = :userId
         UNION ALL SELECT 'dismissal', "restaurantId", date, NULL FROM dismissals WHERE "userId" = :userId
         UNION ALL SELECT 'favourite', "restaurantId", "createdAt", NULL FROM favourites WHERE "userId" = :userId
         UNION ALL SELECT 'booking', "restaurantId", "createdAt", NULL FROM bookings WHERE "userId" = :userId`,
        {userId},
    );
    return rows.map(toDeed);
}

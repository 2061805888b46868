import type {Course, Menu} from '@dailymenu/core/api/menus';
import {toEuros} from '@dailymenu/core/money';
import {menuStatus} from '@dailymenu/core/visibility';
import type {MenuRow, StoredCourse} from './tables';

const eurosOrNull = (cents: number | null): number | null => (cents === null ? null : toEuros(cents));

function presentCourse({supplementCents, ...course}: StoredCourse): Course {
    return supplementCents ? {...course, supplement: toEuros(supplementCents)} : course;
}

export function presentMenu(row: MenuRow): Menu {
    return {
        id: row.id,
        restaurantId: row.restaurantId,
        date: row.date,
        courses: row.courses.map(presentCourse),
        formulaPrice: eurosOrNull(row.formulaPriceCents),
        formulaKind: row.formulaKind,
        mainPrice: eurosOrNull(row.mainPriceCents),
        price: eurosOrNull(row.priceCents),
        status: menuStatus(row),
        publishedAt: row.publishedAt,
        likeCount: row.likeCount,
    };
}

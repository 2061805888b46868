import type {Menu} from '@dailymenu/core/api/menus';
import {toEuros} from '@dailymenu/core/money';
import {menuStatus} from '@dailymenu/core/visibility';
import type {MenuRow} from './tables';

export function presentMenu(row: MenuRow): Menu {
    return {
        id: row.id,
        restaurantId: row.restaurantId,
        date: row.date,
        courses: row.courses,
        formulaPrice: row.formulaPriceCents === null ? null : toEuros(row.formulaPriceCents),
        price: row.priceCents === null ? null : toEuros(row.priceCents),
        status: menuStatus(row),
        publishedAt: row.publishedAt,
        likeCount: row.likeCount,
    };
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {UPCOMING_MENU_DAYS} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {Between} from 'typeorm';
import type {Reader} from '../database/access';
import {menusBefore} from './lookUp';
import {presentMenu} from './present';
import {Menus} from './tables';

/** That day's menu, the later ones, and the one that "copy yesterday" takes: the latest published before it. */
export async function readForEditing(
    db: Reader,
    restaurantId: string,
    date: string,
): Promise<AnswerOf<'GET /restaurants/:id/menus/:date'>> {
    const [previous = null] = (await menusBefore(db, restaurantId, date, 1)).map(presentMenu);
    const where = {restaurantId, date: Between(date, addDays(date, UPCOMING_MENU_DAYS))};
    const menus = (await db.find(Menus, {where, order: {date: 'ASC'}})).map(presentMenu);
    return {
        menu: menus.find(menu => menu.date === date) ?? null,
        previous,
        later: menus.filter(menu => menu.date !== date),
    };
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Course} from '@dailymenu/core/api/menus';
import {fold} from '@dailymenu/core/folding';
import {UPCOMING_MENU_DAYS} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {Between} from 'typeorm';
import type {Reader} from '../database/access';
import {menusBefore} from './lookUp';
import {presentMenu} from './present';
import {Menus} from './tables';

const MENUS_SEARCHED = 200;
/** The app keeps them all, to suggest them offline. */
const MAX_PAST_DISHES = 400;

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

/** Latest first, from the menus up to the last day that the editor offers. */
export async function readPastDishes(db: Reader, restaurantId: string): Promise<Course[]> {
    const menus = await menusBefore(db, restaurantId, addDays(db.today, UPCOMING_MENU_DAYS + 1), MENUS_SEARCHED);
    const byName = new Map<string, Course>();
    for (const course of menus.flatMap(menu => presentMenu(menu).courses)) {
        const name = fold(course.name);
        byName.set(name, byName.get(name) ?? course);
    }
    return [...byName.values()].slice(0, MAX_PAST_DISHES);
}

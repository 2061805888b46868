import {maySee, MENU_ON_SHOW, type ANYONE, type Viewer} from '@dailymenu/core/visibility';
import {LessThan} from 'typeorm';
import type {Reader} from '../database/access';
import {readById} from '../database/byId';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {Menus, type MenuRow} from './tables';

/** Whatever its status. */
export async function menuOn(db: Reader, restaurantId: string, date: string): Promise<MenuRow | null> {
    const sql = 'SELECT * FROM menus WHERE "restaurantId" = :restaurantId AND date = :date';
    const [menu] = await db.rows(sql, {restaurantId, date}, Menus);
    return menu ?? null;
}

/** Those that were on show, latest first. */
export function menusBefore(db: Reader, restaurantId: string, date: string, count: number): Promise<MenuRow[]> {
    return db.find(Menus, {
        where: {restaurantId, date: LessThan(date), ...MENU_ON_SHOW},
        order: {date: 'DESC'},
        take: count,
    });
}

export async function visibleMenu(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    id: string,
): Promise<{menu: MenuRow; restaurant: RestaurantRow}> {
    const menu = await readById(db, Menus, id);
    const restaurant = menu && (await readById(db, Restaurants, menu.restaurantId));
    if (!menu || !restaurant || !maySee(viewer, restaurant, menu)) {
        throw new Refusal(404, 'refusals.menuNotFound');
    }
    return {menu, restaurant};
}

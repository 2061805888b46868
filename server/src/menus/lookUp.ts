import type {Reader} from '../database/access';
import {selectById, selectRows} from '../database/select';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {maySee, MENU_IS_ON_SHOW, type ANYONE, type Viewer} from '../restaurants/visibility';
import {Menus, type MenuRow} from './tables';

/** Whatever its status. */
export async function menuOn(db: Reader, restaurantId: string, date: string): Promise<MenuRow | null> {
    const [menu] = await selectRows(db, Menus, '"restaurantId" = :restaurantId AND date = :date', {restaurantId, date});
    return menu ?? null;
}

/** Those that were on show, latest first. */
export function menusBefore(db: Reader, restaurantId: string, date: string, count: number): Promise<MenuRow[]> {
    const condition = `"restaurantId" = :restaurantId AND date < :date AND ${MENU_IS_ON_SHOW}`;
    return selectRows(db, Menus, `${condition} ORDER BY date DESC LIMIT ${count}`, {restaurantId, date});
}

export async function visibleMenu(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    id: string,
): Promise<{menu: MenuRow; restaurant: RestaurantRow}> {
    const menu = await selectById(db, Menus, id);
    const restaurant = menu && (await selectById(db, Restaurants, menu.restaurantId));
    if (!menu || !restaurant || !maySee(viewer, restaurant, menu)) {
        throw new Refusal(404, 'refusals.menuNotFound');
    }
    return {menu, restaurant};
}

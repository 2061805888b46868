import type {Writer} from '../database/access';
import {bulkInsert, insertOrUpdate} from '../database/bulkInsert';
import {Menus, type MenuRow} from './tables';

type MenuKey = Pick<MenuRow, 'id' | 'restaurantId'>;

export async function insertMenus(db: Writer, menus: MenuRow[]): Promise<void> {
    await bulkInsert(db, Menus, menus);
    menus.forEach(({restaurantId}) => db.changed('restaurant', restaurantId));
}

/** Inserts a menu, or changes those columns of the one that has its id. */
export async function putMenu(db: Writer, menu: MenuRow, columns: (keyof MenuRow)[]): Promise<void> {
    await insertOrUpdate(db, Menus, menu, columns);
    db.changed('restaurant', menu.restaurantId);
}

export async function updateMenu<Known extends MenuKey>(
    db: Writer,
    menu: Known,
    changes: Partial<MenuRow>,
): Promise<Known> {
    await db.update(Menus, {id: menu.id}, changes);
    db.changed('restaurant', menu.restaurantId);
    return {...menu, ...changes};
}

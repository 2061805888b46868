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

/** Sets those menus' counts to what an SQL query on `menus` gives for each, and returns them. */
export async function setLikeCounts(db: Writer, ids: string[], countQuery: string): Promise<number[]> {
    const menus = await db.rows<Pick<MenuRow, 'restaurantId' | 'likeCount'>>(
        `UPDATE menus SET "likeCount" = (${countQuery}) WHERE id IN (:...ids) RETURNING "restaurantId", "likeCount"`,
        {ids},
    );
    menus.forEach(({restaurantId}) => db.changed('restaurant', restaurantId));
    return menus.map(({likeCount}) => likeCount);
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

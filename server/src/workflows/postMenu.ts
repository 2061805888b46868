import type {MenuInput} from '@dailymenu/core/api/menus';
import type {Writer} from '../database/access';
import type {Caller} from '../http/caller';
import {saveMenu} from '../menus/publishing';
import type {MenuRow} from '../menus/tables';
import {announceMenu} from '../notifications/outbox';
import {ownedRestaurant} from '../restaurants/lookUp';

/** Saves a manager's menu, and tells the favouriters the first time that it is published. */
export async function postMenu(db: Writer, caller: Caller, date: string, input: MenuInput): Promise<MenuRow> {
    const restaurant = await ownedRestaurant(db, caller, input.restaurantId);
    const {menu, isFirstPublication} = await saveMenu(db, restaurant, date, input);
    if (isFirstPublication) {
        await announceMenu(db, restaurant, menu);
    }
    return menu;
}

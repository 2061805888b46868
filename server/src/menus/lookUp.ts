import type {Reader} from '../database/access';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {maySee, type ANYONE, type Viewer} from '../restaurants/visibility';
import {Menus, type MenuRow} from './tables';

export async function visibleMenu(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    id: string,
): Promise<{menu: MenuRow; restaurant: RestaurantRow}> {
    const menu = await db.findOneBy(Menus, {id});
    const restaurant = menu && (await db.findOneBy(Restaurants, {id: menu.restaurantId}));
    if (!menu || !restaurant || !maySee(viewer, restaurant, menu)) {
        throw new Refusal(404, 'refusals.menuNotFound');
    }
    return {menu, restaurant};
}

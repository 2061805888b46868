import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {RestaurantDetail, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {fold} from '@dailymenu/core/folding';
import {PAST_MENUS_SHOWN} from '@dailymenu/core/limits';
import {In, Like} from 'typeorm';
import type {Caller} from '../accounts/authenticator';
import {userOf} from '../accounts/users';
import type {Reader} from '../database/access';
import {readPage} from '../database/paging';
import {selectById, selectRows} from '../database/select';
import {presentMenu} from '../menus/present';
import {Menus, type MenuRow} from '../menus/tables';
import {assertVisible} from './lookUp';
import {presentRestaurant} from './present';
import {Restaurants, type RestaurantRow} from './tables';
import {ANYONE, maySee, MENU_IS_ON_SHOW, type Viewer} from './visibility';

/** Pairs a restaurant with a menu of its own, if the viewer may see that. */
export function withMenu(
    viewer: Viewer | typeof ANYONE,
    restaurant: RestaurantRow,
    menu: MenuRow | null | undefined,
): RestaurantWithMenu {
    return {
        restaurant: presentRestaurant(restaurant),
        menu: menu && maySee(viewer, restaurant, menu) ? presentMenu(menu) : null,
    };
}

export async function withTodaysMenus(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    restaurants: RestaurantRow[],
): Promise<RestaurantWithMenu[]> {
    const menus = await db.findBy(Menus, {date: db.today, restaurantId: In(restaurants.map(({id}) => id))});
    const menuOf = new Map(menus.map(menu => [menu.restaurantId, menu]));
    return restaurants.map(restaurant => withMenu(viewer, restaurant, menuOf.get(restaurant.id)));
}

export async function readDetail(db: Reader, caller: Caller, id: string): Promise<RestaurantDetail> {
    const restaurant = await selectById(db, Restaurants, id);
    const menus = await selectRows(
        db,
        Menus,
        `"restaurantId" = :id AND date <= :today AND (date = :today OR ${MENU_IS_ON_SHOW})
         ORDER BY date DESC LIMIT ${PAST_MENUS_SHOWN + 1}`,
        {id, today: db.today},
    );
    const todays = menus[0]?.date === db.today ? menus.shift() : undefined;
    // Who is asking matters only for what not everyone may see.
    const viewer = restaurant && maySee(ANYONE, restaurant, todays) ? ANYONE : await userOf(db, caller);
    return {
        date: db.today,
        ...withMenu(viewer, assertVisible(viewer, restaurant), todays),
        pastMenus: menus.slice(0, PAST_MENUS_SHOWN).map(presentMenu),
    };
}

export async function listOwned(
    db: Reader,
    owner: Viewer,
    {text, ...page}: InputOf<'GET /me/restaurants'>['query'],
): Promise<AnswerOf<'GET /me/restaurants'>> {
    // Folding leaves no wildcard in the text.
    const where = {ownerId: owner.id, ...(text && {foldedName: Like(`%${fold(text)}%`)})};
    const query = db.createQueryBuilder(Restaurants, 'restaurant').where(where);
    const {items, nextCursor} = await readPage(query, {by: ['foldedName', 'id'], direction: 'ASC'}, page);
    return {
        date: db.today,
        total: await db.countBy(Restaurants, where),
        items: await withTodaysMenus(db, owner, items),
        nextCursor,
    };
}

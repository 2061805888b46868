import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {RestaurantDetail, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {fold} from '@dailymenu/core/folding';
import {PAST_MENUS_SHOWN, UPCOMING_MENU_DAYS} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {ANYONE, isPublic, maySee, type Viewer} from '@dailymenu/core/visibility';
import {In, Like} from 'typeorm';
import {userOf} from '../accounts/users';
import type {Reader} from '../database/access';
import {readById} from '../database/byId';
import {readPage} from '../database/paging';
import type {Caller} from '../http/caller';
import {assertVisible} from '../restaurants/lookUp';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants, type RestaurantRow} from '../restaurants/tables';
import {presentMenu} from './present';
import {MENU_IS_ON_SHOW, Menus, type MenuRow} from './tables';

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

/** Oldest first, from the oldest past one that diners are shown. Past drafts are left out. */
function menusAroundToday(db: Reader, id: string): Promise<MenuRow[]> {
    const oldestShown = `SELECT date FROM menus WHERE "restaurantId" = :id AND date < :today AND ${MENU_IS_ON_SHOW}
                         ORDER BY date DESC LIMIT 1 OFFSET ${PAST_MENUS_SHOWN - 1}`;
    return db.rows(
        `SELECT * FROM menus WHERE "restaurantId" = :id AND date BETWEEN COALESCE((${oldestShown}), '') AND :until
         AND (date >= :today OR published OR hidden) ORDER BY date`,
        {id, today: db.today, until: addDays(db.today, UPCOMING_MENU_DAYS)},
        Menus,
    );
}

export async function readDetail(db: Reader, caller: Caller, id: string): Promise<RestaurantDetail> {
    const found = await readById(db, Restaurants, id);
    const rows = await menusAroundToday(db, id);
    // Who is asking matters only for what not everyone may see.
    const isAllPublic = found && isPublic(found) && rows.every(row => isPublic(found, row));
    const viewer = isAllPublic ? ANYONE : await userOf(db, caller);
    const restaurant = assertVisible(viewer, found);
    const menus = rows.filter(row => maySee(viewer, restaurant, row)).map(presentMenu);
    return {
        date: db.today,
        restaurant: presentRestaurant(restaurant),
        menu: menus.find(({date}) => date === db.today) ?? null,
        pastMenus: menus
            .filter(({date}) => date < db.today)
            .slice(-PAST_MENUS_SHOWN)
            .reverse(),
        upcomingMenus: menus.filter(({date}) => date > db.today),
    };
}

export async function listOwned(
    db: Reader,
    owner: Viewer,
    {text, ...page}: InputOf<'GET /me/restaurants'>['query'],
): Promise<AnswerOf<'GET /me/restaurants'>> {
    // Folding leaves no wildcard in the text.
    const pattern = `%${fold(text ?? '')}%`;
    const {items, nextCursor} = await readPage(
        db,
        {
            table: Restaurants,
            where: '"ownerId" = :id AND "foldedName" LIKE :pattern',
            parameters: {id: owner.id, pattern},
        },
        {by: ['foldedName', 'id'], direction: 'ASC'},
        page,
    );
    return {
        date: db.today,
        total: await db.countBy(Restaurants, {ownerId: owner.id, foldedName: Like(pattern)}),
        items: await withTodaysMenus(db, owner, items),
        nextCursor,
    };
}

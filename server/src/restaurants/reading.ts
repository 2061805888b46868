import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {RestaurantDetail, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {fold} from '@dailymenu/core/folding';
import {PAST_MENUS_SHOWN} from '@dailymenu/core/limits';
import {In, LessThan, Like} from 'typeorm';
import type {Reader} from '../database/access';
import {readPage} from '../database/paging';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import {visibleRestaurant} from './lookUp';
import {presentRestaurant} from './present';
import {Restaurants, type RestaurantRow} from './tables';
import {maySee, type ANYONE, type Viewer} from './visibility';

/** Pairs each restaurant with its menu of that day, where the viewer may see it. */
export async function withMenus(
    db: Reader,
    viewer: Viewer | typeof ANYONE,
    restaurants: RestaurantRow[],
    date = db.today,
): Promise<RestaurantWithMenu[]> {
    const menus = await db.findBy(Menus, {date, restaurantId: In(restaurants.map(({id}) => id))});
    return restaurants.map(restaurant => {
        const menu = menus.find(({restaurantId}) => restaurantId === restaurant.id);
        return {
            restaurant: presentRestaurant(restaurant),
            menu: menu && maySee(viewer, restaurant, menu) ? presentMenu(menu) : null,
        };
    });
}

export async function readDetail(db: Reader, viewer: Viewer, id: string): Promise<RestaurantDetail> {
    const restaurant = await visibleRestaurant(db, viewer, id);
    const menu = await db.findOneBy(Menus, {restaurantId: id, date: db.today});
    const pastMenus = await db.find(Menus, {
        where: {restaurantId: id, date: LessThan(db.today), published: true, hidden: false},
        order: {date: 'DESC'},
        take: PAST_MENUS_SHOWN,
    });
    return {
        date: db.today,
        restaurant: presentRestaurant(restaurant),
        menu: menu && maySee(viewer, restaurant, menu) ? presentMenu(menu) : null,
        pastMenus: pastMenus.map(presentMenu),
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
        items: await withMenus(db, owner, items),
        nextCursor,
    };
}

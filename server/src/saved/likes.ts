import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Reader, Writer} from '../database/access';
import {readPage, type PageRequest} from '../database/paging';
import {readByIds} from '../database/readByIds';
import {visibleMenu} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants} from '../restaurants/tables';
import {ANYONE, maySee, type Viewer} from '../restaurants/visibility';
import {Likes} from './tables';

/** Counts a menu's likes again, leaving out the owner's. */
export async function recountLikes(db: Writer, menuId: string): Promise<number> {
    const [menu] = await db.rows<{restaurantId: string; likeCount: number}>(
        `UPDATE menus SET "likeCount" = (
            SELECT count(*) FROM likes JOIN restaurants ON restaurants.id = menus."restaurantId"
            WHERE likes."menuId" = menus.id AND likes."userId" <> coalesce(restaurants."ownerId", '')
         ) WHERE id = :menuId RETURNING "restaurantId", "likeCount"`,
        {menuId},
    );
    if (menu) {
        db.changed('restaurant', menu.restaurantId);
    }
    return menu?.likeCount ?? 0;
}

export async function setLiked(db: Writer, user: Viewer, menuId: string, liked: boolean): Promise<number> {
    const {menu} = await visibleMenu(db, user, menuId);
    const like = {userId: user.id, menuId};
    if (liked === (await db.existsBy(Likes, like))) {
        return menu.likeCount;
    }
    await (liked ? db.insert(Likes, {...like, createdAt: db.now.toISOString()}) : db.delete(Likes, like));
    db.changed('history', user.id);
    return recountLikes(db, menuId);
}

export async function likedMenuIds(db: Reader, userId: string): Promise<string[]> {
    return (await db.findBy(Likes, {userId})).map(like => like.menuId);
}

export async function listLiked(db: Reader, userId: string, page: PageRequest): Promise<AnswerOf<'GET /me/likes'>> {
    const query = db.createQueryBuilder(Likes, 'liked').where({userId});
    const {items: likes, nextCursor} = await readPage(query, {by: ['createdAt', 'menuId'], direction: 'DESC'}, page);
    const menus = [
        ...(
            await readByIds(
                db,
                Menus,
                likes.map(like => like.menuId),
            )
        ).values(),
    ];
    const restaurants = await readByIds(
        db,
        Restaurants,
        menus.map(menu => menu.restaurantId),
    );
    const items = menus.flatMap(menu => {
        const restaurant = restaurants.get(menu.restaurantId);
        return restaurant && maySee(ANYONE, restaurant, menu)
            ? [{restaurant: presentRestaurant(restaurant), menu: presentMenu(menu)}]
            : [];
    });
    return {items, nextCursor};
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {ANYONE, maySee, type Viewer} from '@dailymenu/core/visibility';
import type {Reader, Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {bulkInsert} from '../database/bulkInsert';
import {readByIds} from '../database/byId';
import {readPage, type PageRequest} from '../database/paging';
import {visibleMenu} from '../menus/lookUp';
import {presentMenu} from '../menus/present';
import {Menus} from '../menus/tables';
import {setLikeCounts} from '../menus/writing';
import {presentRestaurant} from '../restaurants/present';
import {Restaurants} from '../restaurants/tables';
import {Likes} from './tables';

const ADD_LIKE = `INSERT INTO likes ("userId", "menuId", "createdAt") VALUES (:userId, :menuId, :createdAt)
    ON CONFLICT DO NOTHING RETURNING 1`;
const REMOVE_LIKE = 'DELETE FROM likes WHERE "userId" = :userId AND "menuId" = :menuId RETURNING 1';
/** The owner's does not count. */
const COUNT_LIKES = `SELECT count(*) FROM likes WHERE likes."menuId" = menus.id
    AND likes."userId" <> (SELECT coalesce(r."ownerId", '') FROM restaurants r WHERE r.id = menus."restaurantId")`;

export async function recountLikes(db: Writer, menuIds: string[]): Promise<void> {
    for (const batch of inBatches(menuIds)) {
        await setLikeCounts(db, batch, COUNT_LIKES);
    }
}

/** For menus whose counts already include these likes. */
export async function insertCountedLikes(db: Writer, userId: string, menuIds: string[]): Promise<void> {
    await bulkInsert(
        db,
        Likes,
        menuIds.map(menuId => ({userId, menuId, createdAt: db.now.toISOString()})),
    );
    db.changed('history', userId);
}

export async function setLiked(db: Writer, user: Viewer, menuId: string, liked: boolean): Promise<number> {
    const {menu} = await visibleMenu(db, user, menuId);
    const like = {userId: user.id, menuId, createdAt: db.now.toISOString()};
    if ((await db.rows(liked ? ADD_LIKE : REMOVE_LIKE, like)).length === 0) {
        return menu.likeCount;
    }
    db.changed('history', user.id);
    const [likeCount = 0] = await setLikeCounts(db, [menuId], COUNT_LIKES);
    return likeCount;
}

export async function likedMenuIds(db: Reader, userId: string): Promise<string[]> {
    const likes = await db.rows<{menuId: string}>('SELECT "menuId" FROM likes WHERE "userId" = :userId', {userId});
    return likes.map(like => like.menuId);
}

export async function listLiked(db: Reader, userId: string, page: PageRequest): Promise<AnswerOf<'GET /me/likes'>> {
    const own = {table: Likes, where: '"userId" = :userId', parameters: {userId}};
    const {items: likes, nextCursor} = await readPage(db, own, {by: ['createdAt', 'menuId'], direction: 'DESC'}, page);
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

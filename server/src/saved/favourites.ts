import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {ANYONE, mayBeNamed, maySee, type Viewer} from '@dailymenu/core/visibility';
import type {Reader, Writer} from '../database/access';
import {readByIds} from '../database/byId';
import {readPage, type PageRequest} from '../database/paging';
import {withTodaysMenus} from '../menus/withRestaurant';
import {visibleRestaurant} from '../restaurants/lookUp';
import {Restaurants} from '../restaurants/tables';
import {Favourites} from './tables';

export async function addFavourite(db: Writer, user: Viewer, restaurantId: string): Promise<void> {
    await visibleRestaurant(db, user, restaurantId);
    if (!(await db.existsBy(Favourites, {userId: user.id, restaurantId}))) {
        await db.insert(Favourites, {userId: user.id, restaurantId, createdAt: db.now.toISOString()});
        db.changed('history', user.id);
    }
}

export async function removeFavourite(db: Writer, userId: string, restaurantId: string): Promise<void> {
    await db.delete(Favourites, {userId, restaurantId});
    db.changed('history', userId);
}

export async function favouriteIds(db: Reader, userId: string): Promise<string[]> {
    const favourites = await db.rows('SELECT * FROM favourites WHERE "userId" = :userId', {userId}, Favourites);
    return favourites.map(favourite => favourite.restaurantId);
}

export async function listFavourites(
    db: Reader,
    userId: string,
    page: PageRequest,
): Promise<AnswerOf<'GET /me/favourites'>> {
    const own = {table: Favourites, where: '"userId" = :userId', parameters: {userId}};
    const {items, nextCursor} = await readPage(db, own, {by: ['createdAt', 'restaurantId'], direction: 'DESC'}, page);
    const restaurants = await readByIds(
        db,
        Restaurants,
        items.map(favourite => favourite.restaurantId),
    );
    const visible = [...restaurants.values()].filter(restaurant => maySee(ANYONE, restaurant));
    const closed = [...restaurants.values()]
        .filter(restaurant => restaurant.closed && mayBeNamed(restaurant))
        .map(({id, name}) => ({id, name}));
    return {date: db.today, items: await withTodaysMenus(db, ANYONE, visible), closed, nextCursor};
}

import {PAST_MENUS_SHOWN} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {In, Like} from 'typeorm';
import {findOrCreateUser} from '../../accounts/users';
import type {Writer} from '../../database/access';
import {Menus, type MenuRow} from '../../menus/tables';
import {insertMenus} from '../../menus/writing';
import {Restaurants} from '../../restaurants/tables';
import {insertRestaurants} from '../../restaurants/writing';
import {insertCountedLikes} from '../../saved/likes';
import {SAMPLE_CITIES} from './cities';
import {inventMenu, MAX_SAMPLE_LIKES} from './inventMenu';
import {inventRestaurants, type SampleRestaurant} from './inventRestaurants';

const DAYS_AHEAD = 7;

/** Adds the restaurants that are missing, and gives them all by their stored id. */
async function settleRestaurants(db: Writer): Promise<Map<string, SampleRestaurant>> {
    const invented = SAMPLE_CITIES.flatMap(city => inventRestaurants(city, db.now));
    const stored = await db.findBy(Restaurants, {sourceKey: Like('sample:%')});
    const storedIds = new Map(stored.map(({sourceKey, id}) => [sourceKey, id]));
    await insertRestaurants(
        db,
        invented.map(({row}) => row).filter(row => !storedIds.has(row.sourceKey)),
    );
    return new Map(
        invented.map(restaurant => [storedIds.get(restaurant.row.sourceKey) ?? restaurant.row.id, restaurant]),
    );
}

/** Likes are rows like any other, from accounts that nobody holds, so that a real like adds one to the count. */
async function addLikes(db: Writer, menus: MenuRow[]): Promise<void> {
    for (let number = 1; number <= MAX_SAMPLE_LIKES; number++) {
        const {id: userId} = await findOrCreateUser(db, `likes-${number}@sample.invalid`);
        await insertCountedLikes(
            db,
            userId,
            menus.filter(menu => menu.likeCount >= number).map(menu => menu.id),
        );
    }
}

/** Fills in the sample's restaurants, and their menus from last week to next week. What is there stays. */
export async function renewSample(db: Writer): Promise<void> {
    const restaurants = await settleRestaurants(db);
    for (let offset = -PAST_MENUS_SHOWN; offset <= DAYS_AHEAD; offset++) {
        const date = addDays(db.today, offset);
        const posted = await db.find(Menus, {
            select: {restaurantId: true},
            where: {date, restaurantId: In([...restaurants.keys()])},
        });
        const postedIds = new Set(posted.map(menu => menu.restaurantId));
        const menus = [...restaurants].flatMap(([id, restaurant]) =>
            postedIds.has(id) ? [] : (inventMenu(restaurant, id, date, db.today) ?? []),
        );
        await insertMenus(db, menus);
        await addLikes(db, menus);
    }
}

import {PHOTO_LIMITS} from '@dailymenu/core/limits';
import {ANYONE} from '@dailymenu/core/visibility';
import type {Reader, Writer} from '../database/access';
import {Refusal} from '../refusal';
import {visibleRestaurant} from '../restaurants/lookUp';
import {publicNameOf} from '../restaurants/photoNames';
import type {RestaurantRow} from '../restaurants/tables';
import {updateRestaurant} from '../restaurants/writing';
import {Photos, type PhotoSizes} from './tables';

/** False for a photo that the restaurant has already. Refuses one that it has no room for. */
export function isNewPhoto({photoIds}: RestaurantRow, id: string): boolean {
    const isNew = !photoIds.includes(id);
    if (isNew && photoIds.length >= PHOTO_LIMITS.count) {
        throw new Refusal(422, 'photoMessages.tooManyPhotos', {field: 'photo', values: {count: PHOTO_LIMITS.count}});
    }
    return isNew;
}

export async function addPhoto(
    db: Writer,
    restaurant: RestaurantRow,
    id: string,
    sizes: PhotoSizes,
): Promise<RestaurantRow> {
    await db.insert(Photos, {publicName: publicNameOf(id), restaurantId: restaurant.id, ...sizes});
    return updateRestaurant(db, restaurant, {photoIds: [...restaurant.photoIds, id], claimed: true});
}

export async function removePhoto(db: Writer, restaurant: RestaurantRow, name: string): Promise<RestaurantRow> {
    const removed = restaurant.photoIds.find(id => name === id || name === publicNameOf(id));
    if (!removed) {
        return restaurant;
    }
    await db.delete(Photos, {publicName: publicNameOf(removed)});
    return updateRestaurant(db, restaurant, {photoIds: restaurant.photoIds.filter(id => id !== removed)});
}

export async function readPhoto(db: Reader, name: string, size: keyof PhotoSizes): Promise<Buffer> {
    const photo = await db.findOne(Photos, {
        select: {publicName: true, restaurantId: true, [size]: true},
        where: [{publicName: name}, {publicName: publicNameOf(name)}],
    });
    if (!photo) {
        throw new Refusal(404, 'refusals.notFound');
    }
    if (photo.publicName === name) {
        await visibleRestaurant(db, ANYONE, photo.restaurantId);
    }
    return photo[size];
}

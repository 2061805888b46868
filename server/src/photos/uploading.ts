import {assertQuotaLeft, spendQuota} from '../accounts/quotas';
import {userOf} from '../accounts/users';
import type {Context} from '../context';
import {isDownToReserve} from '../database/reserve';
import type {RequestOf} from '../http/route';
import {Refusal} from '../refusal';
import {ownedRestaurant} from '../restaurants/lookUp';
import {photoIdOf} from '../restaurants/photoNames';
import type {RestaurantRow} from '../restaurants/tables';
import {encodePhoto} from './encode';
import {addPhoto, isNewPhoto} from './photos';

/** Adds an upload to a restaurant. What would be refused, or is there already, is not decoded. */
export async function storeUpload(
    {database, settings}: Context,
    {caller, params: {id: restaurantId}, write}: RequestOf<'POST /restaurants/:id/photos'>,
    upload: Buffer,
): Promise<RestaurantRow> {
    const id = photoIdOf(restaurantId, upload);
    const isNew = await database.read(async db => {
        if (!isNewPhoto(await ownedRestaurant(db, caller, restaurantId), id)) {
            return false;
        }
        await assertQuotaLeft(db, settings, await userOf(db, caller), 'photos');
        if (await isDownToReserve(db, settings)) {
            throw new Refusal(503, 'refusals.diskNearlyFull');
        }
        return true;
    });
    const sizes = isNew && (await encodePhoto(upload));
    return write(
        async db => {
            const restaurant = await ownedRestaurant(db, caller, restaurantId);
            if (!sizes || !isNewPhoto(restaurant, id)) {
                return restaurant;
            }
            await spendQuota(db, settings, await userOf(db, caller), 'photos');
            return addPhoto(db, restaurant, id, sizes);
        },
        {upload: id},
    );
}

import {
    lunchEndsAfterItStarts,
    type Restaurant,
    type RestaurantChanges,
    type RestaurantInput,
} from '@dailymenu/core/api/restaurants';
import {positionIn, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {randomUUID} from 'node:crypto';
import type {UserRow} from '../accounts/tables';
import type {Reader, Writer} from '../database/access';
import type {Caller} from '../http/caller';
import type {Geocoder} from '../places/geocoder';
import {Refusal} from '../refusal';
import {ownedRestaurant} from './lookUp';
import {type RestaurantRow} from './tables';
import {assertNoTwin} from './twins';
import {insertRestaurants, updateRestaurant} from './writing';

/** A restaurant as its manager creates it; an import or the sample then sets what differs. */
export function newRestaurant(fields: RestaurantInput & Position, ownerId: string, now: Date): RestaurantRow {
    return {
        ...fields,
        id: randomUUID(),
        ownerId,
        foldedName: fold(fields.name),
        phone: fields.phone ?? null,
        lunchDays: fields.lunchDays ?? null,
        closedUntil: fields.closedUntil ?? null,
        services: fields.services ?? [],
        photoIds: [],
        hidden: false,
        closed: false,
        claimed: true,
        defaulted: [],
        sourceKey: null,
        createdAt: now.toISOString(),
    };
}

async function locate(db: Reader, geocoder: Geocoder, address: string): Promise<Position> {
    const position = await geocoder.resolve(db, address);
    if (!position) {
        throw new Refusal(422, 'refusals.addressUnknown', {field: 'address'});
    }
    return position;
}

export async function createRestaurant(
    db: Writer,
    geocoder: Geocoder,
    owner: UserRow,
    input: RestaurantInput,
): Promise<RestaurantRow> {
    const position = positionIn(input) ?? (await locate(db, geocoder, input.address));
    const restaurant = newRestaurant({...input, ...position}, owner.id, db.now);
    await assertNoTwin(db, restaurant);
    await insertRestaurants(db, [restaurant]);
    return restaurant;
}

function stillDefaulted({defaulted}: RestaurantRow, changes: RestaurantChanges): Restaurant['defaulted'] {
    const given = {...changes, lunchHours: changes.lunchOpen ?? changes.lunchClose};
    return defaulted.filter(field => given[field] === undefined);
}

export async function editRestaurant(
    db: Writer,
    geocoder: Geocoder,
    caller: Caller,
    id: string,
    changes: RestaurantChanges,
): Promise<RestaurantRow> {
    const restaurant = await ownedRestaurant(db, caller, id);
    const edited = {...restaurant, ...changes};
    if (!lunchEndsAfterItStarts(edited)) {
        throw new Refusal(422, 'validation.lunchHours', {field: 'lunchClose'});
    }
    const hasMoved = edited.address !== restaurant.address;
    const {lat, lon} = positionIn(changes) ?? (hasMoved ? await locate(db, geocoder, edited.address) : restaurant);
    await assertNoTwin(db, {...edited, lat, lon}, restaurant);
    return updateRestaurant(db, restaurant, {
        ...changes,
        lat,
        lon,
        foldedName: fold(edited.name),
        claimed: true,
        defaulted: stillDefaulted(restaurant, changes),
    });
}

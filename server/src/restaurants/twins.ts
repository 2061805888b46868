import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {Between} from 'typeorm';
import type {Reader} from '../database/access';
import {Restaurants, type RestaurantRow} from './tables';

const TWIN_WITHIN_M = 100;
/** A little over 100 m. */
const LATITUDE_MARGIN = 0.001;

/** Restaurants whose name, ignoring case and accents, already stands within 100 m. */
export async function findTwins(db: Reader, place: Position & {name: string}): Promise<RestaurantRow[]> {
    const namesakes = await db.findBy(Restaurants, {
        foldedName: fold(place.name),
        lat: Between(place.lat - LATITUDE_MARGIN, place.lat + LATITUDE_MARGIN),
    });
    return namesakes.filter(other => distanceM(place, other) <= TWIN_WITHIN_M);
}

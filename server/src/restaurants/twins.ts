import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {isPublic} from '@dailymenu/core/visibility';
import {Between, In} from 'typeorm';
import type {Reader} from '../database/access';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from './tables';

const TWIN_WITHIN_M = 100;
/** A little over 100 m. */
export const LATITUDE_MARGIN = 0.001;

/** Folded, so "L'" is among them. */
const ARTICLES = ['le', 'la', 'les', 'l', 'au', 'aux', 'un', 'une', 'the'];
const LEADING_ARTICLE = new RegExp(`^(${ARTICLES.join('|')}) `);

type Named = Position & {foldedName: string};

export const areClose = (one: Position, other: Position): boolean =>
    Math.abs(one.lat - other.lat) < LATITUDE_MARGIN && distanceM(one, other) <= TWIN_WITHIN_M;

const withoutArticle = (foldedName: string): string => foldedName.replace(LEADING_ARTICLE, '');

/** The folded names that a twin of this one may bear. */
function namesLike(foldedName: string): string[] {
    const bare = withoutArticle(foldedName);
    return [bare, ...ARTICLES.map(article => `${article} ${bare}`)];
}

/** Restaurants whose name, ignoring case, accents and a leading article, already stands within 100 m. */
export async function findTwins(db: Reader, place: Position & {name: string}): Promise<RestaurantRow[]> {
    const namesakes = await db.findBy(Restaurants, {
        foldedName: In(namesLike(fold(place.name))),
        lat: Between(place.lat - LATITUDE_MARGIN, place.lat + LATITUDE_MARGIN),
    });
    return namesakes.filter(other => areClose(place, other));
}

/**
 * Refuses to let a restaurant pass for somebody else's. What diners cannot see does not count, or a hidden impostor
 * would keep the real one out. Nor does a twin that it had `before` the edit.
 */
export async function assertNoTwin(db: Reader, restaurant: RestaurantRow, before?: RestaurantRow): Promise<void> {
    const known = before ? await findTwins(db, before) : [];
    const twin = (await findTwins(db, restaurant)).find(
        other => other.ownerId !== restaurant.ownerId && isPublic(other) && !known.some(({id}) => id === other.id),
    );
    if (twin) {
        throw new Refusal(409, 'refusals.twin', {values: {name: twin.name}});
    }
}

/** Those of some hundred places whose very name already stands within 100 m. */
export async function withStoredNamesake<Place extends Named>(db: Reader, places: Place[]): Promise<Place[]> {
    const latitudes = places.map(({lat}) => lat);
    const stored = await db.rows<Named>(
        'SELECT "foldedName", lat, lon FROM restaurants WHERE "foldedName" IN (:...names) AND lat BETWEEN :south AND :north',
        {
            names: [...new Set(places.map(({foldedName}) => foldedName))],
            south: Math.min(...latitudes) - LATITUDE_MARGIN,
            north: Math.max(...latitudes) + LATITUDE_MARGIN,
        },
    );
    const byName = new Map<string, Named[]>(places.map(({foldedName}) => [foldedName, []]));
    stored.forEach(other => byName.get(other.foldedName)?.push(other));
    return places.filter(place => byName.get(place.foldedName)?.some(other => areClose(place, other)));
}

import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {isPublic} from '@dailymenu/core/visibility';
import {Between, In} from 'typeorm';
import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import {Refusal} from '../refusal';
import {Restaurants, type RestaurantRow} from './tables';

const TWIN_WITHIN_M = 100;
/** A little over 100 m. */
const LATITUDE_MARGIN = 0.001;
/** Over 100 m, up to 63° from the equator. */
const LONGITUDE_MARGIN = 0.002;
const CELLS_PER_BAND = 1_000_000;
const NEIGHBOURS = [-1, 0, 1].flatMap(north => [-1, 0, 1].map(east => north * CELLS_PER_BAND + east));

/** Folded, so "L'" is among them. */
const ARTICLES = ['le', 'la', 'les', 'l', 'au', 'aux', 'un', 'une', 'the'];
const LEADING_ARTICLE = new RegExp(`^(${ARTICLES.join('|')}) `);

type Named = Position & {foldedName: string};

const areClose = (one: Position, other: Position): boolean => distanceM(one, other) <= TWIN_WITHIN_M;

const withoutArticle = (foldedName: string): string => foldedName.replace(LEADING_ARTICLE, '');

/** The folded names that a twin of this one may bear. */
function namesLike(foldedName: string): string[] {
    const bare = withoutArticle(foldedName);
    return [bare, ...ARTICLES.map(article => `${article} ${bare}`)];
}

function cellOf({lat, lon}: Position): number {
    return Math.floor(lat / LATITUDE_MARGIN) * CELLS_PER_BAND + Math.floor(lon / LONGITUDE_MARGIN);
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

/** Finds an import's twins, which bear the very same folded name. A look-up costs the same however many restaurants share the name. */
export class TwinIndex {
    private readonly byCell = new Map<number, Map<string, Position[]>>();

    /** The stored restaurants that bear any of these names. */
    static async ofNamesakes(db: Reader, foldedNames: string[]): Promise<TwinIndex> {
        const index = new TwinIndex();
        for (const names of inBatches([...new Set(foldedNames)])) {
            const sql = 'SELECT "foldedName", lat, lon FROM restaurants WHERE "foldedName" IN (:...names)';
            (await db.rows<Named>(sql, {names})).forEach(namesake => index.add(namesake));
        }
        return index;
    }

    add(place: Named): void {
        const byName = this.byCell.get(cellOf(place)) ?? new Map<string, Position[]>();
        this.byCell.set(cellOf(place), byName.set(place.foldedName, [...(byName.get(place.foldedName) ?? []), place]));
    }

    hasTwinOf(place: Named): boolean {
        const cell = cellOf(place);
        return NEIGHBOURS.some(step =>
            this.byCell
                .get(cell + step)
                ?.get(place.foldedName)
                ?.some(other => areClose(place, other)),
        );
    }
}

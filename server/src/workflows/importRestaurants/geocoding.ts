import type {Database} from '../../database/database';
import type {OnProgress} from '../../inputFiles/textFile';
import {Geocoder} from '../../places/geocoder';
import type {Candidate} from './candidates';

/** Gives a position to the rows that have only an address, where the imported addresses leave no doubt. */
export async function placeByAddress(
    database: Database,
    candidates: Candidate[],
    onProgress: OnProgress,
): Promise<void> {
    const unplaced = candidates.filter(({position}) => !position);
    if (unplaced.length === 0) {
        return;
    }
    const geocoder = await Geocoder.open(database);
    for (const [index, candidate] of unplaced.entries()) {
        candidate.position = await database.read(db => geocoder.resolve(db, candidate.details.address ?? ''));
        onProgress(index / unplaced.length);
    }
}

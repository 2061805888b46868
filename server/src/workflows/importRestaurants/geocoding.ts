import type {Database} from '../../database/database';
import type {OnProgress} from '../../inputFiles/textFile';
import {Geocoder} from '../../places/geocoder';
import {planAt, type Plan} from './plan';

/** Gives a position to the rows that have only an address, where the imported addresses leave no doubt. */
export async function placeByAddress(database: Database, plan: Plan, onProgress: OnProgress): Promise<void> {
    const {staging, report} = plan;
    if (staging.unplacedCount === 0) {
        return;
    }
    const geocoder = await Geocoder.open(database);
    let done = 0;
    for (const candidate of staging.unplaced()) {
        const position = await database.read(db => geocoder.resolve(db, candidate.details.address ?? ''));
        if (position) {
            planAt(plan, candidate, position);
        } else {
            report.skipped.add('no position, and the address is not among the imported addresses', candidate.line);
        }
        onProgress(++done / staging.unplacedCount);
    }
}

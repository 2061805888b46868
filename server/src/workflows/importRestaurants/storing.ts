import type {Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {addressNear} from '@dailymenu/core/texts/address';
import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {findOrCreateUser, grantRole} from '../../accounts/users';
import type {Writer} from '../../database/access';
import {inBatches} from '../../database/batches';
import type {Database} from '../../database/database';
import type {OnProgress} from '../../inputFiles/textFile';
import {newRestaurant} from '../../restaurants/editing';
import {type RestaurantRow} from '../../restaurants/tables';
import {TwinIndex} from '../../restaurants/twins';
import {insertRestaurants, rememberSkippedTwins} from '../../restaurants/writing';
import type {Candidate} from './candidates';
import type {Report} from './report';

interface Destination {
    database: Database;
    ownerEmail: string;
    closestTown: (position: Position) => {name: string};
}

type Placed = Candidate & Position & {foldedName: string};

type Addition = Placed & {id: string};

/** SQLite has no queue for its write lock: a running server retries at least this often at first. */
const PAUSE_MS = 25;

const KNOWN = {
    imported: 'already imported',
    twin: 'a restaurant of that name already stands within 100 m',
    skipped: 'an earlier import found a restaurant of that name within 100 m',
};

/** Settled from the file alone, so that a second run leaves out the same rows whatever was edited since. */
function withoutRepeats(candidates: Candidate[], report: Report): Placed[] {
    const keys = new Set<string>();
    const earlier = new TwinIndex();
    return candidates.flatMap(candidate => {
        if (!candidate.position) {
            report.skipped.add('no position, and the address is not among the imported addresses', candidate.line);
            return [];
        }
        const placed = Object.assign(candidate, candidate.position, {foldedName: fold(candidate.name)});
        if (keys.has(placed.sourceKey) || earlier.hasTwinOf(placed)) {
            report.skipped.add('repeats an earlier row (same id, or same name within 100 m)', placed.line);
            return [];
        }
        keys.add(placed.sourceKey);
        earlier.add(placed);
        return [placed];
    });
}

/** By name, with rising ids. In any other order, each batch would rewrite hundreds of pages of each index. */
function inIndexOrder(places: Placed[]): Addition[] {
    const ids = places.map(() => randomUUID()).sort();
    return places
        .sort((a, b) => (a.foldedName === b.foldedName ? a.lat - b.lat : a.foldedName < b.foldedName ? -1 : 1))
        .map((placed, index) => Object.assign(placed, {id: ids[index] as string}));
}

/** Also records the twins that it finds, so that a later run skips them whatever was edited since. */
async function withoutKnown(db: Writer, batch: Addition[], stored: TwinIndex, report: Report): Promise<Addition[]> {
    const known = await db.rows<{sourceKey: string; reason: keyof typeof KNOWN}>(
        `SELECT "sourceKey", 'imported' AS reason FROM restaurants WHERE "sourceKey" IN (:...keys)
        UNION ALL SELECT "sourceKey", 'skipped' FROM skipped_twins WHERE "sourceKey" IN (:...keys)`,
        {keys: batch.map(({sourceKey}) => sourceKey)},
    );
    const reasons = new Map(known.map(({sourceKey, reason}) => [sourceKey, KNOWN[reason]]));
    const twins = batch.filter(placed => !reasons.has(placed.sourceKey) && stored.hasTwinOf(placed));
    if (twins.length > 0) {
        await rememberSkippedTwins(db, twins);
        twins.forEach(({sourceKey}) => reasons.set(sourceKey, KNOWN.twin));
    }
    return batch.filter(({sourceKey, line}) => {
        const reason = reasons.get(sourceKey);
        if (reason) {
            report.skipped.add(reason, line);
        }
        return !reason;
    });
}

async function insert(db: Writer, batch: Addition[], {ownerEmail, closestTown}: Destination): Promise<void> {
    const owner = await findOrCreateUser(db, ownerEmail);
    await grantRole(db, owner, 'manager');
    const rows = batch.map(({id, name, lat, lon, sourceKey, details: {fields, address, defaulted}}): RestaurantRow => {
        const input = {...fields, name, lat, lon, address: address ?? addressNear(closestTown({lat, lon}).name)};
        return {...newRestaurant(input, owner.id, db.now), id, claimed: false, defaulted, sourceKey};
    });
    await insertRestaurants(db, rows);
}

/** Adds the restaurants that are new, in short transactions. It never changes a stored one. */
export async function storeCandidates(
    candidates: Candidate[],
    destination: Destination,
    report: Report,
    onProgress: OnProgress,
): Promise<void> {
    const {database} = destination;
    const distinct = inIndexOrder(withoutRepeats(candidates, report));
    const stored = await database.read(db =>
        TwinIndex.ofNamesakes(
            db,
            distinct.map(({foldedName}) => foldedName),
        ),
    );
    let done = 0;
    for (const batch of inBatches(distinct)) {
        await database.write(async db => {
            const fresh = await withoutKnown(db, batch, stored, report);
            if (fresh.length > 0) {
                await insert(db, fresh, destination);
                fresh.forEach(placed => report.noteAdded(placed));
            }
        });
        done += batch.length;
        onProgress(done / distinct.length);
        await setTimeout(PAUSE_MS);
    }
}

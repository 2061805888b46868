import type {Position} from '@dailymenu/core/distance';
import {addressNear} from '@dailymenu/core/texts/address';
import {randomFillSync, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {findOrCreateUser, grantRole} from '../../accounts/users';
import type {Writer} from '../../database/access';
import type {Database} from '../../database/database';
import type {OnProgress} from '../../inputFiles/textFile';
import {newRestaurant} from '../../restaurants/editing';
import {type RestaurantRow} from '../../restaurants/tables';
import {withStoredNamesake} from '../../restaurants/twins';
import {insertRestaurants, rememberSkippedTwins} from '../../restaurants/writing';
import type {Plan} from './plan';
import type {Report} from './report';
import type {Placed} from './staging';

interface Destination {
    database: Database;
    ownerEmail: string;
    closestTown: (position: Position) => {name: string};
}

/** SQLite has no queue for its write lock, so a running server is left time for several tries at it. */
const PAUSE_MS = 10;

const KNOWN = {
    imported: 'already imported',
    twin: 'a restaurant of that name already stands within 100 m',
    skipped: 'an earlier import found a restaurant of that name within 100 m',
};

/** Random ids in rising order. Rows come by name too: otherwise each batch would rewrite hundreds of index pages. */
function risingIds(count: number): () => string {
    const starts = randomFillSync(new Uint32Array(count)).sort();
    let next = 0;
    return () => `${Number(starts[next++]).toString(16).padStart(8, '0')}${randomUUID().slice(8)}`;
}

/** Also records the twins that it finds, so that a later run skips them whatever was edited since. */
async function withoutKnown(db: Writer, batch: Placed[], report: Report): Promise<Placed[]> {
    const known = await db.rows<{sourceKey: string; reason: keyof typeof KNOWN}>(
        `SELECT "sourceKey", 'imported' AS reason FROM restaurants WHERE "sourceKey" IN (:...keys)
        UNION ALL SELECT "sourceKey", 'skipped' FROM skipped_twins WHERE "sourceKey" IN (:...keys)`,
        {keys: batch.map(({sourceKey}) => sourceKey)},
    );
    const reasons = new Map(known.map(({sourceKey, reason}) => [sourceKey, KNOWN[reason]]));
    const twins = (await withStoredNamesake(db, batch)).filter(({sourceKey}) => !reasons.has(sourceKey));
    if (twins.length > 0) {
        await rememberSkippedTwins(db, twins);
        twins.forEach(({sourceKey}) => reasons.set(sourceKey, KNOWN.twin));
    }
    return batch.filter(({sourceKey, candidate: {line}}) => {
        const reason = reasons.get(sourceKey);
        if (reason) {
            report.skipped.add(reason, line);
        }
        return !reason;
    });
}

async function insert(
    db: Writer,
    batch: Placed[],
    {ownerEmail, closestTown}: Destination,
    nextId: () => string,
): Promise<void> {
    const owner = await findOrCreateUser(db, ownerEmail);
    await grantRole(db, owner, 'manager');
    const rows = batch.map(({lat, lon, sourceKey, candidate: {name, details}}): RestaurantRow => {
        const address = details.address ?? addressNear(closestTown({lat, lon}).name);
        const restaurant = newRestaurant({name, lat, lon, address, ...details.fields}, owner.id, db.now);
        return Object.assign(restaurant, {id: nextId(), claimed: false, defaulted: details.defaulted, sourceKey});
    });
    await insertRestaurants(db, rows);
}

/** Adds the restaurants that are new, in short transactions. It never changes a stored one. */
export async function storePlan(
    {staging, report}: Plan,
    destination: Destination,
    onProgress: OnProgress,
): Promise<void> {
    const nextId = risingIds(staging.placedCount);
    let done = 0;
    let pause: Promise<void> | undefined;
    for (const batch of staging.placedBatches()) {
        await pause;
        await destination.database.write(async db => {
            const fresh = await withoutKnown(db, batch, report);
            if (fresh.length > 0) {
                await insert(db, fresh, destination, nextId);
                fresh.forEach(({candidate}) => report.noteAdded(candidate));
            }
        });
        done += batch.length;
        onProgress(done / staging.placedCount);
        pause = setTimeout(PAUSE_MS);
    }
}

import type {Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import Sqlite from 'better-sqlite3';
import {areClose, LATITUDE_MARGIN} from '../../restaurants/twins';
import type {Candidate} from './candidates';

export type Placed = Candidate & Position & {foldedName: string};

const BATCH_SIZE = 500;

function* parsedInBatches<Row>(texts: Iterable<unknown>): Generator<Row[]> {
    let batch: Row[] = [];
    for (const text of texts) {
        if (batch.push(JSON.parse(text as string)) === BATCH_SIZE) {
            yield batch;
            batch = [];
        }
    }
    if (batch.length > 0) {
        yield batch;
    }
}

/** A file's rows between their check and their storing. They wait in a temporary file, so that memory stays flat. */
export class Staging {
    placedCount = 0;
    unplacedCount = 0;
    // With no name, SQLite makes a private file, which goes when the process does.
    private readonly db = new Sqlite('').exec(
        `CREATE TABLE placed ("sourceKey" text UNIQUE, "foldedName" text, lat real, lon real, json text);
         CREATE INDEX placed_by_name ON placed ("foldedName", lat, lon);
         CREATE TABLE unplaced (json text);
         BEGIN`,
    );
    private readonly statements = {
        namesakes: this.db.prepare<[string, number, number], Position>(
            'SELECT lat, lon FROM placed WHERE "foldedName" = ? AND lat BETWEEN ? AND ?',
        ),
        addPlaced: this.db.prepare('INSERT OR IGNORE INTO placed VALUES (?, ?, ?, ?, ?)'),
        addUnplaced: this.db.prepare('INSERT INTO unplaced VALUES (?)'),
        unplacedAt: this.db.prepare('SELECT json FROM unplaced WHERE rowid = ?').pluck(),
    };

    /** False for a row that repeats an earlier one. The file alone settles that, whatever was edited since. */
    addPlaced(candidate: Candidate, {lat, lon}: Position): boolean {
        const placed: Placed = {...candidate, lat, lon, foldedName: fold(candidate.name)};
        const {namesakes, addPlaced} = this.statements;
        const isNew =
            !namesakes
                .all(placed.foldedName, lat - LATITUDE_MARGIN, lat + LATITUDE_MARGIN)
                .some(other => areClose(placed, other)) &&
            addPlaced.run(placed.sourceKey, placed.foldedName, lat, lon, JSON.stringify(placed)).changes > 0;
        this.placedCount += Number(isNew);
        return isNew;
    }

    addUnplaced(candidate: Candidate): void {
        this.statements.addUnplaced.run(JSON.stringify(candidate));
        this.unplacedCount++;
    }

    *unplaced(): Generator<Candidate> {
        for (let rowId = 1; rowId <= this.unplacedCount; rowId++) {
            yield JSON.parse(this.statements.unplacedAt.get(rowId) as string);
        }
    }

    /** By name, then from south to north. */
    placedBatches(): Generator<Placed[]> {
        return parsedInBatches(this.db.prepare('SELECT json FROM placed ORDER BY "foldedName", lat').pluck().iterate());
    }
}

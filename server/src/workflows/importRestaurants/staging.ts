import type {Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import Sqlite from 'better-sqlite3';
import {areClose, LATITUDE_MARGIN} from '../../restaurants/twins';
import type {Candidate} from './candidates';

/** A row's keys, and the row. */
export type Placed = Position & {foldedName: string; sourceKey: string; candidate: Candidate};

const BATCH_SIZE = 500;
/** For the indexes, which are filled in no order. */
const CACHE_KB = 24_000;

/** A file's rows between their check and their storing. They wait in a temporary file, so that memory stays flat. */
export class Staging {
    placedCount = 0;
    unplacedCount = 0;
    // With no name, SQLite makes a private file, which goes when the process does.
    private readonly db = new Sqlite('').exec(
        `PRAGMA journal_mode = OFF; PRAGMA cache_size = -${CACHE_KB};
         CREATE TABLE placed ("sourceKey" text UNIQUE, "foldedName" text, lat real, lon real, json text);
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
        const placed: Placed = {lat, lon, foldedName: fold(candidate.name), sourceKey: candidate.sourceKey, candidate};
        const {namesakes, addPlaced} = this.statements;
        const isNew =
            !namesakes
                .all(placed.foldedName, lat - LATITUDE_MARGIN, lat + LATITUDE_MARGIN)
                .some(other => areClose(placed, other)) &&
            addPlaced.run(placed.sourceKey, placed.foldedName, lat, lon, JSON.stringify(candidate)).changes > 0;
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
    *placedBatches(): Generator<Placed[]> {
        const rows = this.db.prepare<[], Omit<Placed, 'candidate'> & {json: string}>(
            'SELECT * FROM placed ORDER BY "foldedName", lat',
        );
        let batch: Placed[] = [];
        for (const {lat, lon, foldedName, sourceKey, json} of rows.iterate()) {
            if (batch.push({lat, lon, foldedName, sourceKey, candidate: JSON.parse(json)}) === BATCH_SIZE) {
                yield batch;
                batch = [];
            }
        }
        if (batch.length > 0) {
            yield batch;
        }
    }
}

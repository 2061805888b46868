import type {EntitySchema} from 'typeorm';
import type {Writer} from '../../database/access';
import {keepOnlyScheduled} from '../../notifications/outbox';
import {backedUpTables, columnList} from './format';
import {readBackup, type Batch} from './reading';

/** Reads a backup to its end, so that a bad one is refused before a database is created for it. */
export async function countRows(path: string, tables: EntitySchema[]): Promise<number> {
    let count = 0;
    for await (const {rows} of readBackup(path, tables)) {
        count += rows.length;
    }
    return count;
}

async function assertEmpty(db: Writer, tables: EntitySchema[]): Promise<void> {
    for (const {name} of backedUpTables(tables)) {
        if ((await db.rows(`SELECT 1 FROM ${name} LIMIT 1`)).length > 0) {
            throw new Error(`This database is not empty (it has ${name}): restore into a new one`);
        }
    }
}

async function insert(db: Writer, {table, rows}: Batch): Promise<void> {
    await db.rows(
        `INSERT INTO ${table.name} (${columnList(table.columns)})
         VALUES ${rows.map((_, index) => `(:...row${index})`).join(', ')}`,
        Object.fromEntries(rows.map((row, index) => [`row${index}`, row])),
    );
}

export async function restoreBackup(db: Writer, path: string, tables: EntitySchema[]): Promise<void> {
    await assertEmpty(db, tables);
    for await (const batch of readBackup(path, tables)) {
        await insert(db, batch);
    }
    await keepOnlyScheduled(db);
    db.changed('everything', '');
}

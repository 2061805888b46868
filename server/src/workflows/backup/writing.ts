import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {open, rename, rm, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import type {Reader} from '../../database/access';
import type {Database} from '../../database/database';
import {backedUpTables, columnList, END, HEADER, type Table} from './format';

type StoredRow = Record<string, unknown>;

const line = (value: unknown): string => `${JSON.stringify(value)}\n`;

async function* pagesOf(db: Reader, {name, columns, saved, rowsAtOnce}: Table): AsyncGenerator<StoredRow[]> {
    const key = columns.filter(column => column.isKey);
    let last: StoredRow | undefined;
    do {
        const page: StoredRow[] = await db.rows(
            `SELECT ${columnList(columns)} FROM ${name}
             WHERE ${saved} ${last ? `AND (${columnList(key)}) > (:...after)` : ''}
             ORDER BY ${columnList(key)} LIMIT ${rowsAtOnce}`,
            {now: db.now.toISOString(), after: key.map(column => last?.[column.name])},
        );
        yield page;
        last = page[rowsAtOnce - 1];
    } while (last);
}

async function writeSnapshot(db: Reader, tables: Table[], path: string, signal: AbortSignal): Promise<number> {
    let count = 0;
    async function* text(): AsyncGenerator<string> {
        yield line({...HEADER, createdAt: db.now.toISOString()});
        for (const table of tables) {
            yield line({table: table.name, columns: table.columns.map(column => column.name)});
            for await (const page of pagesOf(db, table)) {
                count += page.length;
                yield page.map(row => line(table.columns.map(column => column.toFile(row[column.name])))).join('');
            }
        }
        yield line(END);
    }
    const file = createWriteStream(path, {flags: 'wx', mode: 0o600, flush: true});
    await pipeline(Readable.from(text(), {objectMode: false}), createGzip({level: 1}), file, {signal});
    return count;
}

/** Gives the number of rows. The file takes its name only once it is whole and on the disk. */
export async function writeBackup(database: Database, path: string, signal: AbortSignal): Promise<number> {
    const partial = `${path}.${randomUUID()}.partial`;
    try {
        const count = await database.snapshot(db =>
            writeSnapshot(db, backedUpTables(database.tables), partial, signal),
        );
        // Renaming alone would replace a file that has appeared since the start.
        await writeFile(path, '', {flag: 'wx', mode: 0o600});
        await rename(partial, path);
        const folder = await open(dirname(path));
        await folder.sync().finally(() => folder.close());
        return count;
    } finally {
        await rm(partial, {force: true});
    }
}

import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import type {EntitySchema} from 'typeorm';
import {backedUpTables, END, HEADER, headerSchema, headingSchema, type Table} from './format';

/** Some rows, in the order of the table's columns. */
export interface Batch {
    table: Table;
    rows: unknown[][];
}

/** Several times the largest photo. */
const MAX_LINE_LENGTH = 32 * 1024 * 1024;

/** Unlike readline, this reads no further ahead than it must, and does not gather a line that never ends. */
async function* valuesIn(path: string): AsyncGenerator<unknown> {
    const text = pipeline(createReadStream(path), createGunzip({chunkSize: 2 ** 18}), () => undefined);
    let unfinished = '';
    for await (const chunk of text.setEncoding('utf8')) {
        const lines = (chunk as string).split('\n');
        lines[0] = unfinished + lines[0];
        unfinished = lines.pop() as string;
        if (unfinished.length > MAX_LINE_LENGTH) {
            throw new RangeError('A line is too long');
        }
        yield* lines.map(line => JSON.parse(line));
    }
}

/** Names go into SQL, so only those that this release knows are taken. */
function tableUnder(heading: unknown, tables: Table[]): Table {
    const {table: name, columns: names} = headingSchema.parse(heading);
    const table = tables.find(known => known.name === name);
    const columns = names.flatMap(each => table?.columns.find(known => known.name === each) ?? []);
    if (!table || columns.length < names.length) {
        throw new RangeError('A table or a column is unknown');
    }
    return {...table, columns};
}

async function* batchesIn(values: AsyncIterable<unknown>, tables: Table[]): AsyncGenerator<Batch> {
    let batch: Batch | undefined;
    let ended = false;
    for await (const value of values) {
        ended = value === END;
        if (Array.isArray(value) && value.length === batch?.table.columns.length) {
            const {table, rows} = batch;
            if (rows.push(table.columns.map((column, index) => column.fromFile(value[index]))) === table.rowsAtOnce) {
                yield {table, rows: rows.splice(0)};
            }
            continue;
        }
        if (batch?.rows.length) {
            yield batch;
        }
        batch = ended ? undefined : {table: tableUnder(value, tables), rows: []};
    }
    if (!ended) {
        throw new RangeError('The end mark is missing');
    }
}

/** Whatever is wrong with the file is thrown as one sentence for the operator. */
export async function* readBackup(path: string, tables: EntitySchema[]): AsyncGenerator<Batch> {
    const values = valuesIn(path);
    let fault = 'is not a backup of dailymenu, or is damaged';
    try {
        const {version, schema} = headerSchema.parse((await values.next()).value);
        if (version > HEADER.version || schema > HEADER.schema) {
            fault = 'was written by a newer version of dailymenu: upgrade before restoring it';
            throw new RangeError('The version is unknown');
        }
        fault = 'is cut short or damaged';
        yield* batchesIn(values, backedUpTables(tables));
    } catch (error) {
        const {syscall, message} = error as NodeJS.ErrnoException;
        throw new Error(syscall ? `Cannot read ${path}: ${message}` : `${path} ${fault}`);
    } finally {
        await values.return(undefined);
    }
}

import type {Page} from '@dailymenu/core/api/fields';
import type {EntitySchema} from 'typeorm';
import {z} from 'zod';
import {Refusal} from '../refusal';
import type {Reader} from './access';

export interface PageRequest {
    limit: number;
    cursor?: string;
}

export function encodeCursor(position: unknown): string {
    return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw new Refusal(422, 'validation.cursor', {field: 'cursor'});
    }
}

type TextColumn<Row> = {[Name in keyof Row & string]: Row[Name] extends string ? Name : never}[keyof Row & string];

/** The rows of a table that meet an SQL condition. */
export interface Selection<Row> {
    table: EntitySchema<Row>;
    where: string;
    parameters: Record<string, unknown>;
}

export function readSelection<Row>(db: Reader, {table, where, parameters}: Selection<Row>, rest = ''): Promise<Row[]> {
    return db.rows(`SELECT * FROM ${table.options.tableName} WHERE (${where}) ${rest}`, parameters, table);
}

/** A page of a selection, ordered by text columns that together are unique, so that no row repeats or goes missing. */
export async function readPage<Row>(
    db: Reader,
    selection: Selection<Row>,
    {by, direction}: {by: TextColumn<Row>[]; direction: 'ASC' | 'DESC'},
    {limit, cursor}: PageRequest,
): Promise<Page<Row>> {
    const columns = by.map(column => `"${column}"`);
    const after = cursor && decodeCursor(cursor, z.array(z.string().regex(/^\P{Cc}*$/u)).length(by.length));
    const rows = await readSelection(
        db,
        {...selection, parameters: {...selection.parameters, after}},
        `${after ? `AND (${columns.join(', ')}) ${direction === 'ASC' ? '>' : '<'} (:...after)` : ''}
         ORDER BY ${columns.map(column => `${column} ${direction}`).join(', ')} LIMIT ${limit + 1}`,
    );
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {items: rows.slice(0, limit), nextCursor: last ? encodeCursor(by.map(column => last[column])) : undefined};
}

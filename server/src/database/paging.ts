import type {Page} from '@dailymenu/core/api/fields';
import type {ObjectLiteral, SelectQueryBuilder} from 'typeorm';
import {z} from 'zod';
import {Refusal} from '../refusal';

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

/** A page of a query, ordered by text columns that together are unique, so that no row repeats or goes missing. */
export async function readPage<Row extends ObjectLiteral>(
    query: SelectQueryBuilder<Row>,
    order: {by: TextColumn<Row>[]; direction: 'ASC' | 'DESC'},
    {limit, cursor}: PageRequest,
): Promise<Page<Row>> {
    const columns = order.by.map(column => `${query.alias}.${column}`);
    if (cursor) {
        const after = decodeCursor(cursor, z.array(z.string().regex(/^\P{Cc}*$/u)).length(columns.length));
        query.andWhere(`(${columns.join(', ')}) ${order.direction === 'ASC' ? '>' : '<'} (:...after)`, {after});
    }
    const rows = await query
        .orderBy(Object.fromEntries(columns.map(column => [column, order.direction])))
        .limit(limit + 1)
        .getMany();
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {items: rows.slice(0, limit), nextCursor: last && encodeCursor(order.by.map(column => last[column]))};
}

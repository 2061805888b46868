import type {EntitySchema} from 'typeorm';
import type {Reader} from './access';
import {inBatches} from './batches';

export async function readById<Row extends {id: string}>(
    db: Reader,
    table: EntitySchema<Row>,
    id: string,
): Promise<Row | undefined> {
    return (await db.rows(`SELECT * FROM ${table.options.tableName} WHERE id = :id`, {id}, table))[0];
}

/** The rows that exist, in the order of `ids`. */
export async function readByIds<Row extends {id: string}>(
    db: Reader,
    table: EntitySchema<Row>,
    ids: string[],
): Promise<Map<string, Row>> {
    const found = new Map<string, Row>();
    for (const batch of inBatches([...new Set(ids)])) {
        const rows = await db.rows(`SELECT * FROM ${table.options.tableName} WHERE id IN (:...batch)`, {batch}, table);
        const place = new Map(batch.map((id, index) => [id, index]));
        for (const row of rows.sort((a, b) => Number(place.get(a.id)) - Number(place.get(b.id)))) {
            found.set(row.id, row);
        }
    }
    return found;
}

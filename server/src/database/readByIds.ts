import type {EntitySchema} from 'typeorm';
import type {Reader} from './access';
import {inBatches} from './batches';
import {selectRows} from './select';

/** The rows that exist, in the order of `ids`. */
export async function readByIds<Row extends {id: string}>(
    db: Reader,
    table: EntitySchema<Row>,
    ids: string[],
): Promise<Map<string, Row>> {
    const found = new Map<string, Row>();
    for (const batch of inBatches([...new Set(ids)])) {
        const rows = await selectRows(db, table, 'id IN (:...batch)', {batch});
        const place = new Map(batch.map((id, index) => [id, index]));
        for (const row of rows.sort((a, b) => Number(place.get(a.id)) - Number(place.get(b.id)))) {
            found.set(row.id, row);
        }
    }
    return found;
}

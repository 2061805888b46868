import type {EntitySchema} from 'typeorm';
import type {Writer} from './access';
import {inBatches} from './batches';

/** The query builder would take longer than the database does. */
async function insert<Row>(db: Writer, {options}: EntitySchema<Row>, rows: Row[], onConflict: string): Promise<void> {
    const names = Object.keys(options.columns) as (keyof Row & string)[];
    const values = rows.map(row =>
        names.map(name =>
            options.columns[name]?.type === 'simple-json' && row[name] !== null ? JSON.stringify(row[name]) : row[name],
        ),
    );
    const lists = values.map((_, index) => `(:...${index})`);
    await db.rows(
        `INSERT INTO ${options.tableName} ("${names.join('", "')}") VALUES ${lists.join(', ')} ${onConflict}`,
        Object.fromEntries(values.entries()),
    );
}

/** Inserts any number of whole rows. */
export async function bulkInsert<Row>(db: Writer, table: EntitySchema<Row>, rows: Row[]): Promise<void> {
    for (const batch of inBatches(rows)) {
        await insert(db, table, batch, '');
    }
}

/** Inserts a whole row, or changes those columns of the one that has its id. */
export function insertOrUpdate<Row extends {id: string}>(
    db: Writer,
    table: EntitySchema<Row>,
    row: Row,
    columns: (keyof Row & string)[],
): Promise<void> {
    const changes = columns.map(name => `"${name}" = excluded."${name}"`);
    return insert(db, table, [row], `ON CONFLICT (id) DO UPDATE SET ${changes.join(', ')}`);
}

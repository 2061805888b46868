import type {EntitySchema} from 'typeorm';
import type {Writer} from './access';

/** Inserts one batch of whole rows. The query builder would take longer than the database does. */
export async function bulkInsert<Row>(db: Writer, {options}: EntitySchema<Row>, rows: Row[]): Promise<void> {
    const names = Object.keys(options.columns) as (keyof Row & string)[];
    const values = rows.map(row =>
        names.map(name => (options.columns[name]?.type === 'simple-json' ? JSON.stringify(row[name]) : row[name])),
    );
    const lists = values.map((_, index) => `(:...${index})`);
    await db.rows(
        `INSERT INTO ${options.tableName} ("${names.join('", "')}") VALUES ${lists.join(', ')}`,
        Object.fromEntries(values.entries()),
    );
}

import type {EntitySchema} from 'typeorm';
import type {Reader} from './access';

type Parameters = Record<string, unknown>;

const DECODERS: Record<string, (stored: string) => unknown> = {
    // SQLite gives 0 and 1.
    boolean: Boolean,
    'simple-json': JSON.parse,
};

/** The whole rows that meet an SQL condition. For busy paths: the ORM's `find` takes several times the query's time. */
export async function selectRows<Row>(
    db: Reader,
    {options}: EntitySchema<Row>,
    condition: string,
    parameters: Parameters,
): Promise<Row[]> {
    const rows = await db.rows<Record<string, unknown>>(
        `SELECT * FROM ${options.tableName} WHERE ${condition}`,
        parameters,
    );
    for (const name in options.columns) {
        const decode = DECODERS[options.columns[name as keyof Row]?.type as string];
        if (decode) {
            rows.forEach(row => (row[name] = row[name] === null ? null : decode(row[name] as string)));
        }
    }
    return rows as Row[];
}

export async function selectById<Row extends {id: string}>(
    db: Reader,
    table: EntitySchema<Row>,
    id: string,
): Promise<Row | undefined> {
    return (await selectRows(db, table, 'id = :id', {id}))[0];
}

import {EntitySchema, type EntitySchemaColumnOptions} from 'typeorm';

/** Timestamps (ISO 8601, UTC), dates and times are `text`: they sort right, and no time zone setting touches them. */
export const column = {
    key: {type: 'text', primary: true},
    text: {type: 'text'},
    integer: {type: 'integer'},
    real: {type: 'double precision'},
    boolean: {type: 'boolean'},
    json: {type: 'simple-json'},
    bytes: {type: 'blob'},
} satisfies Record<string, EntitySchemaColumnOptions>;

/** Maps a table's rows. Its constraints and indexes are the migrations' business. */
export function table<Row extends object>(
    name: string,
    columns: Record<keyof Row, EntitySchemaColumnOptions>,
): EntitySchema<Row> {
    return new EntitySchema<Row>({name, tableName: name, columns});
}

const DECODERS: Record<string, (stored: string) => unknown> = {
    // SQLite gives 0 and 1.
    boolean: Boolean,
    'simple-json': JSON.parse,
};

/** Turns the values that a driver gave into those of the table's type, in place. */
export function decodeRows<Row>({options}: EntitySchema<Row>, records: Record<string, unknown>[]): Row[] {
    for (const name in options.columns) {
        const decode = DECODERS[options.columns[name as keyof Row]?.type as string];
        if (decode) {
            records.forEach(record => (record[name] = record[name] === null ? null : decode(record[name] as string)));
        }
    }
    return records as Row[];
}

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

// A backup is gzipped JSON, one value to a line: a header; for each table its heading, then its rows; an end mark.
import type {EntitySchema} from 'typeorm';
import {z} from 'zod';
import {migrations} from '../../database/migrations';
import {SCHEDULED} from '../../notifications/outbox';
import {Notices, Notifications} from '../../notifications/tables';
import {placeTables} from '../../places/tables';

/** `version` is that of this layout, and `schema` the number of migrations that shaped the rows. */
export const HEADER = {format: 'dailymenu-backup', version: 1, schema: migrations.length} as const;
export const END = 'end';

export const headerSchema = z.object({
    format: z.literal(HEADER.format),
    version: z.number(),
    schema: z.number(),
    createdAt: z.string(),
});
export const headingSchema = z.object({table: z.string(), columns: z.array(z.string())});

export interface Column {
    name: string;
    isKey: boolean;
    toFile: (stored: unknown) => unknown;
    fromFile: (written: unknown) => unknown;
}

export interface Table {
    name: string;
    columns: Column[];
    /** The rows that are saved, as a condition that may use `:now`. */
    saved: string;
    rowsAtOnce: number;
}

type Conversions = Pick<Column, 'toFile' | 'fromFile'>;

const AS_IT_IS: Conversions = {toFile: value => value, fromFile: value => value};
const BY_TYPE: Record<string, Conversions> = {
    // SQLite gives 0 and 1.
    boolean: {...AS_IT_IS, toFile: value => (value === null ? null : Boolean(value))},
    blob: {
        toFile: value => value && (value as Buffer).toString('base64'),
        fromFile: value => value && Buffer.from(value as string, 'base64'),
    },
};

function describe(table: EntitySchema): Table {
    const {options} = table;
    const columns = Object.entries(options.columns);
    return {
        name: options.name,
        columns: columns.map(([name, column]) => ({
            name,
            isKey: column?.primary ?? false,
            ...(BY_TYPE[String(column?.type)] ?? AS_IT_IS),
        })),
        saved: table === Notices ? SCHEDULED : 'true',
        rowsAtOnce: columns.some(([, column]) => column?.type === 'blob') ? 10 : 500,
    };
}

/** Addresses can be imported again, and a restore must send no old notification. */
const LEFT_OUT: EntitySchema[] = [...placeTables, Notifications];

export function backedUpTables(tables: EntitySchema[]): Table[] {
    return tables.filter(table => !LEFT_OUT.includes(table)).map(describe);
}

export function columnList(columns: Column[]): string {
    return columns.map(column => `"${column.name}"`).join(', ');
}

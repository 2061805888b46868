import type {Position} from '@dailymenu/core/distance';
import type {Reader} from '../database/access';
import {column, table} from '../database/table';

/** A street with all its numbers: a row per address would make the national file ten times as many rows. */
export interface StreetRow extends Position {
    /** The town's code, then the words by which it is searched (`streetId`). */
    id: string;
    name: string;
    /** The former commune that it lies in: merged communes keep several streets of one name. */
    locality: string | null;
    postcode: string | null;
    /** See `houseNumbers.ts`. */
    numbers: string;
}

export const Streets = table<StreetRow>('streets', {
    id: column.key,
    name: column.text,
    locality: column.text,
    postcode: column.text,
    lat: column.real,
    lon: column.real,
    numbers: column.text,
});

/** In plain SQL, since every key stroke of an address comes here. */
export async function readStreets(db: Reader, ids: string[]): Promise<Map<string, StreetRow>> {
    const streets = await db.rows<StreetRow>('SELECT * FROM streets WHERE id IN (:...ids)', {ids});
    return new Map(streets.map(street => [street.id, street]));
}

/** A town whose addresses were imported, at the middle of them. */
export interface AddressTownRow extends Position {
    /** The town's code. */
    id: string;
}

export const AddressTowns = table<AddressTownRow>('address_towns', {
    id: column.key,
    lat: column.real,
    lon: column.real,
});

export const placeTables = [Streets, AddressTowns];

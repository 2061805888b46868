import {isDeepStrictEqual} from 'node:util';
import type {Reader, Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {bulkInsert} from '../database/bulkInsert';
import {readByIds} from '../database/byId';
import type {Database} from '../database/database';
import type {Address} from './addressFile';
import {groupBy} from './grouping';
import {packHouses, unpackHouses} from './houseNumbers';
import {idRangeOf, streetId, townCodeOf} from './streetIds';
import {AddressTowns, readStreets, Streets, type AddressTownRow, type StreetRow} from './tables';

/** One write's worth: a running server waits for each. */
const AT_ONCE = {addresses: 10_000, streets: 500, towns: 50};

const tidy = (name: string): string => name.replace(/[\s\p{Cc}]+/gu, ' ').normalize();

/** Adds to the numbers that the street has, since a file may cover part of it, or be in any order. */
function mergedStreet(id: string, addresses: Address[], stored?: StreetRow): StreetRow {
    const houses = new Map(stored ? unpackHouses(stored) : []);
    for (const {number, lat, lon, postcode} of addresses) {
        houses.set(number, {lat, lon, postcode: postcode ?? houses.get(number)?.postcode ?? stored?.postcode ?? null});
    }
    const {street, locality} = addresses.at(-1) as Address;
    return {id, name: tidy(street), locality: locality && tidy(locality), ...packHouses(houses)};
}

const sizeOf = (street?: StreetRow): number => (street?.numbers ?? '').split(';').length;

/** Gives the number of addresses that are new. */
async function storeStreets(db: Writer, streets: [string, Address[]][]): Promise<number> {
    const stored = await readStreets(
        db,
        streets.map(([id]) => id),
    );
    const changed = streets
        .map(([id, addresses]) => mergedStreet(id, addresses, stored.get(id)))
        .filter(street => !isDeepStrictEqual(street, stored.get(street.id)));
    if (changed.length > 0) {
        await db.rows('DELETE FROM streets WHERE id IN (:...ids)', {ids: changed.map(({id}) => id)});
        await bulkInsert(db, Streets, changed);
        new Set(changed.map(({id}) => townCodeOf(id))).forEach(code => db.changed('addresses', code));
    }
    return changed.reduce((added, street) => added + sizeOf(street) - sizeOf(stored.get(street.id)), 0);
}

/** The median of a town's streets, weighted by how many numbers they have, so that far hamlets do not pull it. */
async function middleOf(db: Reader, id: string): Promise<AddressTownRow> {
    const streets = await db.rows<{lat: number; lon: number; weight: number}>(
        'SELECT lat, lon, length(numbers) AS weight FROM streets WHERE id >= :from AND id < :to',
        idRangeOf(id),
    );
    const median = (axis: 'lat' | 'lon'): number => {
        let left = streets.reduce((sum, {weight}) => sum + weight, 0) / 2;
        return Number(streets.sort((a, b) => a[axis] - b[axis]).find(({weight}) => (left -= weight) <= 0)?.[axis]);
    };
    return {id, lat: median('lat'), lon: median('lon')};
}

async function placeTowns(db: Writer, codes: string[]): Promise<void> {
    const stored = await readByIds(db, AddressTowns, codes);
    for (const code of codes) {
        const middle = await middleOf(db, code);
        if (!isDeepStrictEqual(middle, {...stored.get(code)})) {
            await db.upsert(AddressTowns, middle, ['id']);
            db.changed('addresses', code);
        }
    }
}

function byStreet(addresses: Address[]): [string, Address[]][] {
    // Files list a street's numbers together, and making an id is the costly part.
    let previous: Address | undefined;
    let id = '';
    const idOf = (address: Address): string => {
        const {townCode, street, locality} = address;
        if (street !== previous?.street || townCode !== previous.townCode || locality !== previous.locality) {
            id = streetId(townCode, street, locality);
        }
        previous = address;
        return id;
    };
    return [...groupBy(addresses, address => [idOf(address)])];
}

export async function importAddresses(
    database: Database,
    source: AsyncIterable<Address[]>,
): Promise<{towns: number; added: number}> {
    let added = 0;
    const townCodes = new Set<string>();
    const waiting: Address[] = [];
    const store = async (): Promise<void> => {
        waiting.forEach(({townCode}) => townCodes.add(townCode));
        for (const streets of inBatches(byStreet(waiting.splice(0)), AT_ONCE.streets)) {
            added += await database.write(db => storeStreets(db, streets));
        }
    };
    for await (const addresses of source) {
        if (waiting.push(...addresses) >= AT_ONCE.addresses) {
            await store();
        }
    }
    await store();
    for (const codes of inBatches([...townCodes], AT_ONCE.towns)) {
        await database.write(db => placeTowns(db, codes));
    }
    return {towns: townCodes.size, added};
}

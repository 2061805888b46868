import {asCode, unformatted} from '../inputFiles/codes';
import {readCsv, type CsvRecord} from '../inputFiles/csvFile';
import {parseDecimal} from '../inputFiles/decimal';
import {GARBLED_CAUSE, isGarbled} from '../inputFiles/garbled';
import type {RowReasons} from '../inputFiles/rowReasons';
import type {OnProgress} from '../inputFiles/textFile';
import type {House} from './houseNumbers';
import {readGazetteer, type Town} from './towns';
import {wordsOf} from './words';

export interface Address extends House {
    townCode: string;
    street: string;
    locality: string | null;
    /** "12", "12 bis", or "" for a place with no number. */
    number: string;
}

/** Each column's title in the national file (BAN), then in a commune's (BAL). */
const LAYOUT = {
    columns: {
        town: ['code_insee', 'commune_insee'],
        key: ['cle_interop'],
        locality: ['nom_ancienne_commune', 'commune_deleguee_nom'],
        postcode: ['code_postal'],
        street: ['nom_voie', 'voie_nom', 'toponyme'],
        number: ['numero'],
        suffix: ['rep', 'suffixe'],
        lat: ['lat', 'latitude'],
        lon: ['lon', 'long', 'longitude'],
    },
    needs: [
        ['town', 'street', 'number', 'lat', 'lon'],
        ['key', 'street', 'number', 'lat', 'lon'],
    ],
} as const;

type Row = CsvRecord<keyof typeof LAYOUT.columns>;

const NO_NUMBER = 99_999;
const MAX_NAME_LENGTH = 200;
const MAX_SUFFIX_LENGTH = 20;
/** Wide, since a village may only have a neighbour's position, and overseas communes are vast. */
const MAX_DEGREES_FROM_TOWN = {mainland: 1.5, overseas: 20};

function isNear(town: Town, lat: number, lon: number): boolean {
    const limit = MAX_DEGREES_FROM_TOWN[town.code < '97' ? 'mainland' : 'overseas'];
    return Math.abs(lat - town.lat) < limit && Math.abs(lon - town.lon) < limit;
}

/** The address, or why the row is of no use. */
function toAddress({cells, overflows}: Row, towns: Map<string, Town>): Address | string {
    const town = towns.get(asCode(cells.town || cells.key.slice(0, 5)).toUpperCase());
    const [, digits, attached = ''] = /^(\d{0,5})\s*([a-z]*)$/i.exec(unformatted(cells.number)) ?? [];
    const suffix = cells.suffix || attached;
    const postcode = asCode(cells.postcode);
    const lat = parseDecimal(cells.lat);
    const lon = parseDecimal(cells.lon);
    if (overflows) {
        return 'more values than columns';
    }
    if (!town) {
        return 'unknown commune code';
    }
    if (!/[\p{L}\p{N}]/u.test(cells.street)) {
        return 'no street name';
    }
    if (isGarbled(cells.street) || isGarbled(cells.locality)) {
        return `garbled name (${GARBLED_CAUSE})`;
    }
    if (Math.max(cells.street.length, cells.locality.length) > MAX_NAME_LENGTH) {
        return `name over ${MAX_NAME_LENGTH} characters`;
    }
    if (digits === undefined || (attached && !digits) || suffix.length > MAX_SUFFIX_LENGTH) {
        return 'unreadable number';
    }
    if (!/^(\d{5})?$/.test(postcode)) {
        return 'unreadable postcode';
    }
    if (lat === undefined || lon === undefined) {
        return 'no position';
    }
    if (!isNear(town, lat, lon)) {
        return 'position far from its commune';
    }
    const isNumbered = digits !== '' && Number(digits) !== NO_NUMBER;
    return {
        townCode: town.code,
        street: cells.street,
        locality: cells.locality && cells.locality !== town.name ? cells.locality : null,
        number: isNumbered ? [Number(digits), ...(suffix ? wordsOf(suffix) : [])].join(' ') : '',
        postcode: postcode || (town.postcodes.length === 1 && town.postcodes[0]) || null,
        lat,
        lon,
    };
}

/** The addresses of a BAN or BAL file, a few hundred at a time. */
export async function* readAddresses(
    path: string,
    onProgress: OnProgress,
    skipped?: RowReasons,
): AsyncGenerator<Address[]> {
    const {towns} = readGazetteer();
    // A file may be older than a merger of communes.
    const byCode = new Map([
        ...towns.flatMap(town => (town.former?.codes ?? []).map(code => [code, town] as const)),
        ...towns.map(town => [town.code, town] as const),
    ]);
    for await (const rows of readCsv(path, LAYOUT, onProgress)) {
        const addresses: Address[] = [];
        for (const row of rows) {
            const address = toAddress(row, byCode);
            if (typeof address === 'string') {
                skipped?.add(address, row.line);
            } else {
                addresses.push(address);
            }
        }
        yield addresses;
    }
}

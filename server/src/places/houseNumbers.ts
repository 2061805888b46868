import type {Position} from '@dailymenu/core/distance';
import type {StreetRow} from './tables';

/*
 * A street's numbers are packed as ";12 bis,LAT,LON,POSTCODE" each, in order. Positions are millionths of a degree in
 * base 36, and the postcode is left empty where it is the street's. A place with no number has the number "".
 */

export interface House extends Position {
    postcode: string | null;
}

const SCALE = 1e6;
const pack = (degrees: number): string => Math.round(degrees * SCALE).toString(36);
const unpack = (packed = ''): number => parseInt(packed, 36) / SCALE;

function unpackHouse(street: StreetRow, packed: string): [string, House] {
    const [number = '', lat, lon, postcode] = packed.split(',');
    return [number, {lat: unpack(lat), lon: unpack(lon), postcode: postcode || street.postcode}];
}

export function findHouse(street: StreetRow, number: string): House | undefined {
    const start = street.numbers.indexOf(`;${number},`) + 1;
    const end = street.numbers.indexOf(';', start);
    return start > 0 ? unpackHouse(street, street.numbers.slice(start, end < 0 ? undefined : end))[1] : undefined;
}

export function unpackHouses(street: StreetRow): [string, House][] {
    return street.numbers
        .split(';')
        .slice(1)
        .map(packed => unpackHouse(street, packed));
}

/** The street itself stands at its middle number, which unlike an average is always on it. */
export function packHouses(houses: Map<string, House>): House & Pick<StreetRow, 'numbers'> {
    const ordered = [...houses].sort(([a], [b]) => parseInt(a) - parseInt(b) || (a < b ? -1 : 1));
    const [, middle] = ordered[ordered.length >> 1] as [string, House];
    const numbers = ordered.map(
        ([number, {lat, lon, postcode}]) =>
            `;${number},${pack(lat)},${pack(lon)},${(postcode !== middle.postcode && postcode) || ''}`,
    );
    return {
        lat: unpack(pack(middle.lat)),
        lon: unpack(pack(middle.lon)),
        postcode: middle.postcode,
        numbers: numbers.join(''),
    };
}

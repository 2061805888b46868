import {crc32} from 'node:zlib';
import type {Found} from '../nearby/entries';

/** What stays the same all day about a restaurant, for everybody. */
export interface Exposure {
    /** How many diners had opened it when the day began. */
    openings: number;
    /** Its number in the daily draw. */
    ticket: number;
}

/** A restaurant within the radius. */
export interface Neighbour extends Found {
    exposure: Exposure;
}

/** A hash of 30 bits, which V8 stores unboxed. */
export function ticketOf(text: string): number {
    return crc32(text) >>> 2;
}

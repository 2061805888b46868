import {crc32} from 'node:zlib';

/** A hash of 30 bits, which V8 stores unboxed: comparing two costs no trip to memory, unlike comparing ids. */
export function ticketOf(text: string): number {
    return crc32(text) >>> 2;
}

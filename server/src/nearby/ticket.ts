import {crc32} from 'node:zlib';

/** A hash of 30 bits, which V8 stores unboxed: comparing two costs no trip to memory, unlike comparing ids. */
export function ticketOf(text: string): number {
    return crc32(text) >>> 2;
}

/** Tells, several times sooner than a Set, that a ticket is not one of some. One in 64 of the others may pass. */
export class TicketSieve {
    private readonly words: Int32Array;

    constructor(tickets: number[]) {
        this.words = new Int32Array(2 ** Math.ceil(Math.log2(2 * tickets.length + 1)));
        tickets.forEach(ticket => ((this.words[this.wordOf(ticket)] as number) |= 1 << (ticket & 31)));
    }

    mayHold(ticket: number): boolean {
        return ((this.words[this.wordOf(ticket)] as number) & (1 << (ticket & 31))) !== 0;
    }

    private wordOf(ticket: number): number {
        return (ticket >> 5) & (this.words.length - 1);
    }
}

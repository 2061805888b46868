import type {JsonWriter} from './jsonWriter';
import {Packed} from './packed';
import type {Shorthand} from './shorthand';

/** Few enough texts to move them all when one changes its length. */
const PAGE_BITS = 10;
const PAGE_SLOTS = 1 << PAGE_BITS;

// Pages that all grew by steps would leave holes in memory, so each starts in more room than it is likely to need.
// From 32 MB up, a block comes straight from the system: it costs only what gets written, and all of it goes back.
const PAGE_BYTES = 512 * 1024;
const BLOCK_BYTES = 64 * PAGE_BYTES;

interface Page {
    texts: Packed<DataView>;
    /** Where each text starts, and last where they end. */
    starts: Int32Array;
}

/** A piece of JSON for each slot. */
export class Shelf {
    private readonly pages: Page[] = [];
    private spare = new Uint8Array();

    /** With no text, it empties the slot. */
    set(slot: number, text: Shorthand = new Uint8Array()): void {
        const {texts, starts} = (this.pages[slot >> PAGE_BITS] ??= this.newPage());
        const index = slot % PAGE_SLOTS;
        const start = starts[index] as number;
        const before = (starts[index + 1] as number) - start;
        texts.splice(start, before, text);
        for (let later = index + 1; later <= PAGE_SLOTS; later++) {
            (starts[later] as number) += text.length - before;
        }
    }

    has(slot: number): boolean {
        const starts = this.pages[slot >> PAGE_BITS]?.starts;
        const index = slot & (PAGE_SLOTS - 1);
        return starts !== undefined && starts[index] !== starts[index + 1];
    }

    /** An empty slot gives `null`. */
    copy(slot: number, writer: JsonWriter): void {
        if (this.has(slot)) {
            const {texts, starts} = this.pages[slot >> PAGE_BITS] as Page;
            const index = slot % PAGE_SLOTS;
            writer.writeShorthand(texts.view, starts[index] as number, starts[index + 1] as number);
        } else {
            writer.writeAscii('null');
        }
    }

    private newPage(): Page {
        const room = this.spare.length > 0 ? this.spare : new Uint8Array(BLOCK_BYTES);
        this.spare = room.subarray(PAGE_BYTES);
        return {
            texts: new Packed(
                ({buffer, byteOffset, length}) => new DataView(buffer, byteOffset, length),
                room.subarray(0, PAGE_BYTES),
            ),
            starts: new Int32Array(PAGE_SLOTS + 1),
        };
    }
}

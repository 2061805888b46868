import type {JsonWriter} from './jsonWriter';
import {Packed} from './packed';

/** Few enough texts to move them all when one changes its length. */
const PAGE_BITS = 10;
const PAGE_SLOTS = 1 << PAGE_BITS;

// Pages that all grew by steps would leave holes in memory, so each starts in more room than it is likely to need.
// From 32 MB up, a block comes straight from the system: it costs only what gets written, and all of it goes back.
const PAGE_BYTES = 512 * 1024;
const BLOCK_BYTES = 64 * PAGE_BYTES;

/** The same bytes, read two ways. */
interface Views {
    letters: Buffer;
    numbers: DataView;
}

function viewsOf({buffer, byteOffset, length}: Uint8Array): Views {
    return {letters: Buffer.from(buffer, byteOffset, length), numbers: new DataView(buffer, byteOffset, length)};
}

interface Page {
    texts: Packed<Views>;
    /** Where each text starts, and last where they end. */
    starts: Int32Array;
}

/** A text for each slot, in UTF-8 or in shorthand. */
export class Shelf {
    private readonly pages: Page[] = [];
    private spare = new Uint8Array();

    /** With no text, it empties the slot. */
    set(slot: number, text: Uint8Array = new Uint8Array()): void {
        const {texts, starts} = (this.pages[slot >> PAGE_BITS] ??= this.newPage());
        const index = slot % PAGE_SLOTS;
        const start = starts[index] as number;
        const before = (starts[index + 1] as number) - start;
        texts.splice(start, before, text);
        for (let later = index + 1; later <= PAGE_SLOTS; later++) {
            (starts[later] as number) += text.length - before;
        }
    }

    /** Of a slot that holds UTF-8. */
    read(slot: number): string {
        const {texts, starts} = this.pages[slot >> PAGE_BITS] as Page;
        const index = slot % PAGE_SLOTS;
        return texts.view.letters.toString('utf8', starts[index], starts[index + 1]);
    }

    /** Of a slot that holds shorthand. An empty one gives `null`. */
    copy(slot: number, writer: JsonWriter): void {
        const page = this.pages[slot >> PAGE_BITS];
        const start = page?.starts[slot % PAGE_SLOTS] ?? 0;
        const end = page?.starts[(slot % PAGE_SLOTS) + 1] ?? 0;
        if (page && start < end) {
            writer.writeShorthand(page.texts.view.numbers, start, end);
        } else {
            writer.writeAscii('null');
        }
    }

    private newPage(): Page {
        const room = this.spare.length > 0 ? this.spare : new Uint8Array(BLOCK_BYTES);
        this.spare = room.subarray(PAGE_BYTES);
        return {texts: new Packed(viewsOf, room.subarray(0, PAGE_BYTES)), starts: new Int32Array(PAGE_SLOTS + 1)};
    }
}

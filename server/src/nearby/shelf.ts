import type {JsonWriter} from './jsonWriter';
import {Packed} from './packed';
import type {Shorthand} from './shorthand';

/** Few enough texts to move them all when one changes its length. */
const PAGE_SLOTS = 1024;
/** More than most pages come to. Pages that all grew by steps would leave holes in memory that none of them fits. */
const PAGE_BYTES = 400 * PAGE_SLOTS;

interface Page {
    texts: Packed<DataView>;
    /** Where each text starts, and last where they end. */
    starts: Int32Array;
}

/** A piece of JSON for each slot. */
export class Shelf {
    private readonly pages: Page[] = [];

    /** With no text, it empties the slot. */
    set(slot: number, text: Shorthand = new Uint8Array()): void {
        const {texts, starts} = (this.pages[Math.floor(slot / PAGE_SLOTS)] ??= {
            texts: new Packed(buffer => new DataView(buffer), PAGE_BYTES),
            starts: new Int32Array(PAGE_SLOTS + 1),
        });
        const index = slot % PAGE_SLOTS;
        const start = starts[index] as number;
        const before = (starts[index + 1] as number) - start;
        texts.splice(start, before, text);
        for (let later = index + 1; later <= PAGE_SLOTS; later++) {
            (starts[later] as number) += text.length - before;
        }
    }

    /** An empty slot gives `null`. */
    copy(slot: number, writer: JsonWriter): void {
        const page = this.pages[Math.floor(slot / PAGE_SLOTS)];
        const start = page?.starts[slot % PAGE_SLOTS] ?? 0;
        const end = page?.starts[(slot % PAGE_SLOTS) + 1] ?? 0;
        if (page && start < end) {
            writer.writeShorthand(page.texts.view, start, end);
        } else {
            writer.writeAscii('null');
        }
    }
}

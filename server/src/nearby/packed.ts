const GROWTH = 1.08;
/** Readers take several bytes at a time, and may overshoot the end. */
const MARGIN = 16;

/** Bytes outside the heap, where they lie together and cost the garbage collector nothing. */
export class Packed<View> {
    /** What its owner reads the bytes through. It is made anew when they move. */
    view: View;
    private length = 0;

    constructor(
        private readonly viewOf: (bytes: Uint8Array) => View,
        /** The room to start in. */
        private bytes: Uint8Array = new Uint8Array(),
    ) {
        this.view = viewOf(bytes);
    }

    /** Replaces so many bytes from `start`, and moves all that follows. */
    splice(start: number, removed: number, added: Uint8Array = new Uint8Array()): void {
        const length = this.length - removed + added.length;
        if (length + MARGIN > this.bytes.length) {
            const bytes = new Uint8Array(MARGIN * Math.ceil((length * GROWTH + 2 * added.length) / MARGIN + 1));
            bytes.set(this.bytes);
            this.bytes = bytes;
            this.view = this.viewOf(bytes);
        }
        this.bytes.copyWithin(start + added.length, start + removed, this.length).set(added, start);
        this.length = length;
    }
}

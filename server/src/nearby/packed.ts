const GROWTH = 1.08;
/** Readers take several bytes at a time, and may overshoot the end. */
const MARGIN = 16;

/** Bytes outside the heap, where they lie together and cost the garbage collector nothing. */
export class Packed<View> {
    /** What its owner reads the bytes through. It is made anew when they move. */
    view: View;
    private bytes: Uint8Array<ArrayBuffer>;
    private length = 0;

    /** Room is left as it is found, so the system gives it memory only as it gets written. */
    constructor(
        private readonly viewOf: (buffer: ArrayBuffer) => View,
        room = 0,
    ) {
        this.bytes = Buffer.allocUnsafeSlow(room);
        this.view = viewOf(this.bytes.buffer);
    }

    /** Replaces so many bytes from `start`, and moves all that follows. */
    splice(start: number, removed: number, added: Uint8Array = new Uint8Array()): void {
        const length = this.length - removed + added.length;
        if (length + MARGIN > this.bytes.length) {
            const bytes = Buffer.allocUnsafeSlow(MARGIN * Math.ceil((length * GROWTH + 2 * added.length) / MARGIN + 1));
            bytes.set(this.bytes);
            this.bytes = bytes;
            this.view = this.viewOf(bytes.buffer);
        }
        this.bytes.copyWithin(start + added.length, start + removed, this.length).set(added, start);
        this.length = length;
    }
}

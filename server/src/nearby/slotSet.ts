/** A bit for each slot: small enough to stay in the processor's cache through a scan. */
export class SlotSet {
    private words = new Int32Array();

    has(slot: number): boolean {
        return slot >> 5 < this.words.length && ((this.words[slot >> 5] as number) & (1 << slot)) !== 0;
    }

    add(slot: number): void {
        if (slot >> 5 >= this.words.length) {
            const words = new Int32Array(2 * (slot >> 5) + 1);
            words.set(this.words);
            this.words = words;
        }
        (this.words[slot >> 5] as number) |= 1 << slot;
    }

    delete(slot: number): void {
        (this.words[slot >> 5] as number) &= ~(1 << slot);
    }
}

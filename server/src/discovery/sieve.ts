/** Tells, several times sooner than a Set, that a slot is not one of some. One in 64 of the others may pass. */
export class Sieve {
    private readonly words: Int32Array;

    constructor(slots: number[]) {
        this.words = new Int32Array(2 ** Math.ceil(Math.log2(2 * slots.length + 1)));
        slots.forEach(slot => ((this.words[this.wordOf(slot)] as number) |= 1 << (slot & 31)));
    }

    mayHold(slot: number): boolean {
        return ((this.words[this.wordOf(slot)] as number) & (1 << (slot & 31))) !== 0;
    }

    private wordOf(slot: number): number {
        return (slot >> 5) & (this.words.length - 1);
    }
}

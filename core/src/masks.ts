// A mask holds some values of a vocabulary, one bit each, by their position in it.

/** JavaScript's bitwise operators have 32 bits, of which the last is the sign. */
const MAX_VALUES = 31;

export function assertFitsMask(vocabulary: readonly unknown[]): void {
    if (vocabulary.length > MAX_VALUES) {
        throw new RangeError(`A mask holds ${MAX_VALUES} values, and these are ${vocabulary.length}: ${vocabulary}`);
    }
}

export function maskOf<Value>(vocabulary: readonly Value[], values: readonly Value[] = []): number {
    assertFitsMask(vocabulary);
    return values.reduce((mask, value) => mask | (1 << vocabulary.indexOf(value)), 0);
}

/** The position of the first value in a mask, or -1 when it is empty. */
export function firstPosition(mask: number): number {
    return 31 - Math.clz32(mask & -mask);
}

export function withoutFirst(mask: number): number {
    return mask & (mask - 1);
}

const GROUP_BITS = 5;
const GROUP_PATTERNS = 1 << GROUP_BITS;

/**
 * Counts, for each value of a vocabulary, the masks that hold it. It counts the patterns of a few bits at a time, and
 * splits them at the end: a loop over each mask's own bits would take several times as long.
 */
export class MaskCounter {
    private readonly patterns: number[];

    constructor(private readonly vocabulary: readonly unknown[]) {
        this.patterns = new Array<number>(Math.ceil(vocabulary.length / GROUP_BITS) * GROUP_PATTERNS).fill(0);
    }

    add(mask: number): void {
        const {patterns} = this;
        for (let start = 0, rest = mask; start < patterns.length; start += GROUP_PATTERNS, rest >>= GROUP_BITS) {
            (patterns[start + (rest & (GROUP_PATTERNS - 1))] as number)++;
        }
    }

    /** In the vocabulary's order. */
    counts(): number[] {
        const counts = new Array<number>(this.vocabulary.length).fill(0);
        this.patterns.forEach((times, at) => {
            if (times > 0) {
                const first = Math.floor(at / GROUP_PATTERNS) * GROUP_BITS;
                for (let rest = at % GROUP_PATTERNS; rest !== 0; rest = withoutFirst(rest)) {
                    (counts[first + firstPosition(rest)] as number) += times;
                }
            }
        });
        return counts;
    }
}

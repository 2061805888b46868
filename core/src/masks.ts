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

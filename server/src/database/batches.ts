/** Slices small enough for one statement: both databases cap the number of parameters. */
export function* inBatches<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
    for (let start = 0; start < items.length; start += size) {
        yield items.slice(start, start + size);
    }
}

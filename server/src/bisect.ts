/** The index of the first item that `isBefore` refuses, in a list where those that it accepts come first. */
export function bisect<Item>(items: ArrayLike<Item>, isBefore: (item: Item) => boolean): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (isBefore(items[middle] as Item)) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

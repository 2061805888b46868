/** The first few of many, in order, without sorting the many. Of equals, the earlier stays ahead. */
export function firstInOrder<Item>(items: Item[], count: number, compare: (one: Item, other: Item) => number): Item[] {
    const first: Item[] = [];
    for (const item of items) {
        if (first.length < count || compare(item, first[count - 1] as Item) < 0) {
            let place = Math.min(first.length, count - 1);
            for (; place > 0 && compare(item, first[place - 1] as Item) < 0; place--) {
                first[place] = first[place - 1] as Item;
            }
            first[place] = item;
        }
    }
    return first;
}

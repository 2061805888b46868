/** Some restaurants, each with its menu or none, reduced to what the filters test. Each has an index, from 0. */
export interface Records {
    readonly length: number;
    /** A record beyond it is passed over. */
    readonly radiusM: number;
    /** From the centre of the search. */
    readonly distancesM: readonly number[];
    /** Each record's value at that position of its `columnValues`. */
    column(position: number): Int32Array;
    searchableTextAt(index: number): string;
}

/** The indexes of some records. A search fills the same one again for each batch, rather than make thousands of lists. */
export class Selection {
    /** Only the first `length` count. */
    readonly indexes: number[] = [];
    length = 0;

    /** Selects those whose mask of failed filters is empty, or holds only `excused` ones. */
    selectPassing(records: Records, failing: readonly number[], excused = 0): this {
        const {indexes} = this;
        let length = 0;
        for (let index = 0, end = records.length; index < end; index++) {
            indexes[length] = index;
            length += +(((failing[index] as number) & ~excused) === 0);
        }
        this.length = length;
        return this;
    }

    forEach(visit: (index: number) => void): void {
        const {indexes, length} = this;
        for (let place = 0; place < length; place++) {
            visit(indexes[place] as number);
        }
    }
}

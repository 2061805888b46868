const GROWTH = 1.125;

/** Each name's position among the keys of a declaration. */
export function positionsOf<Name extends string>(declared: Record<Name, unknown>): Record<Name, number> {
    return Object.fromEntries(Object.keys(declared).map((name, position) => [name, position])) as Record<Name, number>;
}

/** A table of numbers in one typed array, column after column: a search reads only the columns that it needs. */
export class NumberTable<Numbers extends Int32Array | Float64Array> {
    private numbers: Numbers;
    private rows = 0;
    /** How many rows each column has room for. */
    private capacity = 0;

    constructor(
        private readonly ArrayType: new (length: number) => Numbers,
        private readonly columns: number,
    ) {
        this.numbers = new ArrayType(0);
    }

    at(row: number, column: number): number {
        return this.numbers[column * this.capacity + row] as number;
    }

    /** A view of some rows, which is good until the table changes. */
    column(column: number, firstRow = 0, endRow = this.rows): Numbers {
        const start = column * this.capacity;
        return this.numbers.subarray(start + firstRow, start + endRow) as Numbers;
    }

    insert(row: number, values: number[]): void {
        if (this.rows === this.capacity) {
            this.grow();
        }
        this.moveRows(row, row + 1);
        values.forEach((value, column) => (this.numbers[column * this.capacity + row] = value));
    }

    remove(row: number): void {
        this.moveRows(row + 1, row);
    }

    /** Moves a row and all that follow it. */
    private moveRows(from: number, to: number): void {
        const {numbers, rows, capacity} = this;
        for (let start = 0; from < rows && start < numbers.length; start += capacity) {
            numbers.copyWithin(start + to, start + from, start + rows);
        }
        this.rows += to - from;
    }

    private grow(): void {
        const capacity = Math.ceil(this.capacity * GROWTH) + 4;
        const numbers = new this.ArrayType(capacity * this.columns);
        for (let column = 0; column < this.columns; column++) {
            numbers.set(this.column(column), column * capacity);
        }
        this.numbers = numbers;
        this.capacity = capacity;
    }
}

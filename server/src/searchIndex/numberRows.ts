const GROWTH = 1.1;

/** Rows of numbers, all of one width, side by side in a typed array. */
export class NumberRows<Numbers extends Int32Array | Float64Array> {
    /** Row after row. It is replaced when it grows. */
    numbers: Numbers;
    private used = 0;

    constructor(
        private readonly ArrayType: new (length: number) => Numbers,
        readonly width: number,
    ) {
        this.numbers = new ArrayType(0);
    }

    at(row: number, position: number): number {
        return this.numbers[row * this.width + position] as number;
    }

    insert(row: number, values: number[]): void {
        const {width, used} = this;
        if (used + width > this.numbers.length) {
            const larger = new this.ArrayType(Math.ceil((used + width) * GROWTH));
            larger.set(this.numbers);
            this.numbers = larger;
        }
        this.numbers.copyWithin((row + 1) * width, row * width, used).set(values, row * width);
        this.used += width;
    }

    remove(row: number): void {
        this.numbers.copyWithin(row * this.width, (row + 1) * this.width, this.used);
        this.used -= this.width;
    }
}

import {Row} from './row';
import type {Rows} from './rows';

/** More than any radius has metres, and than any tile has rows. */
const DISTANCES = 2 ** 16;
const INDEXES = 2 ** 24;

/** Thousands of rows, at one number each: as objects, they would outlive young collections and fill the old heap. */
export class RowList {
    private readonly tiles: Rows[] = [];
    private readonly numbers: number[] = [];

    get length(): number {
        return this.numbers.length;
    }

    add(rows: Rows, index: number, distanceM: number): void {
        const {tiles} = this;
        if (tiles.length === 0 || tiles[tiles.length - 1] !== rows) {
            tiles.push(rows);
        }
        this.numbers.push(((tiles.length - 1) * INDEXES + index) * DISTANCES + distanceM);
    }

    at(position: number): Row {
        const number = this.numbers[position] as number;
        const row = Math.floor(number / DISTANCES);
        const tile = Math.floor(row / INDEXES);
        return new Row(this.tiles[tile] as Rows, (row - tile * INDEXES) | 0, (number - row * DISTANCES) | 0);
    }
}

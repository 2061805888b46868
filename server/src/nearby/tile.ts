import {bisect} from '../bisect';
import type {Entry} from './entries';
import {Row} from './row';
import {Rows} from './rows';

/** The rows of one tile of the grid, in the order of their squares. */
export class Tile extends Rows {
    private readonly ranks: number[] = [];

    add(rank: number, slot: number, entry: Entry): void {
        const index = this.firstFrom(rank);
        this.ranks.splice(index, 0, rank);
        this.write(index, 0, slot, entry);
    }

    replace(rank: number, slot: number, entry: Entry): void {
        this.write(this.indexOf(rank, slot), 1, slot, entry);
    }

    remove(rank: number, slot: number): void {
        const index = this.indexOf(rank, slot);
        this.ranks.splice(index, 1);
        this.delete(index);
    }

    /** The slot must be in that square. */
    indexOf(rank: number, slot: number): number {
        let index = this.firstFrom(rank);
        while (new Row(this, index, 0).slot !== slot) {
            index++;
        }
        return index;
    }

    /** The index of the first row in this square or a later one. */
    firstFrom(rank: number): number {
        return bisect(this.ranks, other => other < rank);
    }
}

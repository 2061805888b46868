import {metresBetween, type SpherePoint} from '@dailymenu/core/distance';
import {Row} from './row';
import type {RowList} from './rowList';
import {Point, Rows} from './rows';

/** The rows from `start` up to but excluding `end`; never none. */
export interface Stretch {
    rows: Rows;
    start: number;
    end: number;
}

const NO_ROWS = new Rows({slots: {idOf: String}, words: []});

/** Stands for each row within a radius in turn, as `next` moves it on. */
export class Scan extends Row {
    private start = 0;
    private end = 0;
    private readonly distances: number[] = [];

    constructor(
        /** Taken from the last to the first. */
        private readonly stretches: Stretch[],
        private readonly centre: SpherePoint,
        private readonly radiusM: number,
    ) {
        super(NO_ROWS, 0, 0);
    }

    next(): boolean {
        while (++this.index < this.end || this.enterStretch()) {
            this.distanceM = this.distances[this.index - this.start] as number;
            if (this.distanceM <= this.radiusM) {
                return true;
            }
        }
        return false;
    }

    /** The current row, which stays when the scan moves on. */
    keep(): Row {
        return new Row(this.rows, this.index, this.distanceM);
    }

    keepIn(list: RowList): void {
        list.add(this.rows, this.index, this.distanceM);
    }

    /** Distances are worked out in a loop of their own, where the processor overlaps their square roots. */
    private enterStretch(): boolean {
        const stretch = this.stretches.pop();
        if (!stretch) {
            return false;
        }
        const {rows, start, end} = stretch;
        const {distances} = this;
        // A copy stays in registers; the field would be read again for each row.
        const centre = {x: this.centre.x, y: this.centre.y, z: this.centre.z};
        const {reals, integers} = rows.searched.view;
        for (let index = start; index < end; index++) {
            const at = index * Point.width;
            const point = {x: reals[at + Point.x], y: reals[at + Point.y], z: reals[at + Point.z]} as SpherePoint;
            distances[index - start] = metresBetween(centre, point);
        }
        this.rows = rows;
        this.searched = integers;
        this.reals = rows.details.view.reals;
        this.integers = rows.details.view.integers;
        this.index = this.start = start;
        this.end = end;
        return true;
    }
}

import {byDistanceThenId, type ListPosition} from '@dailymenu/core/listOrder';
import FlatQueue from 'flatqueue';
import type {BandRecords} from '../searchIndex/bandRecords';
import type {Row} from '../searchIndex/row';

/** Picks the first few rows after a position, without making or sorting the many others. */
export class PagePicker {
    private readonly kept: Row[] = [];
    /** The distances of the first rows so far, negated so that the last is on top. */
    private readonly distances = new FlatQueue<null>();
    /** No row beyond this can be among the first. */
    private bound = Infinity;

    constructor(
        private readonly count: number,
        private readonly after?: ListPosition,
    ) {}

    add(records: BandRecords, indexes: number[]): void {
        const from = this.after?.distanceM ?? 0;
        for (const index of indexes) {
            const distanceM = records.distancesM[index] as number;
            if (distanceM <= this.bound && distanceM >= from) {
                this.keep(records.rowAt(index));
            }
        }
    }

    inOrder(): Row[] {
        return this.kept
            .filter(row => row.distanceM <= this.bound)
            .sort(byDistanceThenId)
            .slice(0, this.count);
    }

    private keep(row: Row): void {
        const {distances, count, after} = this;
        if (after && byDistanceThenId(row, after) <= 0) {
            return;
        }
        this.kept.push(row);
        distances.push(null, -row.distanceM);
        if (distances.length > count) {
            distances.pop();
        }
        if (distances.length === count) {
            this.bound = -(distances.peekValue() as number);
        }
    }
}

import {radiusInMetres} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {byListPosition, type ListPosition} from '@dailymenu/core/listOrder';
import type {Selection} from '@dailymenu/core/records';
import FlatQueue from 'flatqueue';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {Refusal} from '../refusal';
import type {BandRecords} from '../searchIndex/bandRecords';
import type {Row} from '../searchIndex/row';

/** Left out for the order by distance alone. */
export type RankOf = ((row: Row) => number) | undefined;

const cursorSchema = z.tuple([z.iso.date(), z.number().int(), z.number().int(), z.string()]);

const BEYOND_ANY_DISTANCE = radiusInMetres(RADIUS_KM.max) + 1;

/** One number that sorts as a position does, but for ties. */
function keyOf(rank: number, distanceM: number): number {
    return rank * BEYOND_ANY_DISTANCE + distanceM;
}

function readCursor(cursor: string, date: string): ListPosition {
    const [cursorDate, rank, distanceM, id] = decodeCursor(cursor, cursorSchema);
    if (cursorDate !== date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    return {rank, distanceM, restaurant: {id}};
}

/** Picks one page of a day's rows, without sorting the many others. */
export class PagePicker {
    private readonly limit: number;
    private readonly after: ListPosition | undefined;
    private readonly kept: (ListPosition & {row: Row})[] = [];
    /** The keys of the page so far and of the row after it, negated so that the last is on top. */
    private readonly keys = new FlatQueue<null>();
    /** No row with a higher key can be among those. */
    private bound = Infinity;

    constructor(
        private readonly date: string,
        {limit, cursor}: PageRequest,
        private readonly rankOf: RankOf,
    ) {
        this.limit = limit;
        this.after = cursor ? readCursor(cursor, date) : undefined;
    }

    addRecords(records: BandRecords, selection: Selection): void {
        selection.forEach(index => {
            if (this.rankOf || (records.distancesM[index] as number) <= this.bound) {
                this.add(records.rowAt(index));
            }
        });
    }

    add(row: Row): void {
        const {keys, limit, after} = this;
        const rank = this.rankOf?.(row) ?? 0;
        const key = keyOf(rank, row.distanceM);
        if (key > this.bound) {
            return;
        }
        const position = {rank, distanceM: row.distanceM, restaurant: row.restaurant, row};
        if (after && byListPosition(position, after) <= 0) {
            return;
        }
        this.kept.push(position);
        keys.push(null, -key);
        if (keys.length > limit + 1) {
            keys.pop();
        }
        if (keys.length > limit) {
            this.bound = -(keys.peekValue() as number);
        }
    }

    page(): {rows: Row[]; nextCursor?: string} {
        const first = this.kept
            .filter(({rank, distanceM}) => keyOf(rank, distanceM) <= this.bound)
            .sort(byListPosition);
        const last = first.length > this.limit ? first[this.limit - 1] : undefined;
        return {
            rows: first.slice(0, this.limit).map(({row}) => row),
            nextCursor: last && encodeCursor([this.date, last.rank, last.distanceM, last.restaurant.id]),
        };
    }
}

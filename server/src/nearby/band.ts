import {metresBetween, onSphere, type Position, type SpherePoint} from '@dailymenu/core/distance';
import type {MatchRecord} from '@dailymenu/core/matching';

export type Worded = Pick<MatchRecord, 'words'>;

/** A row holds a longitude, then x, y and z on the unit sphere, then the six integers of a match record. */
const REALS = 7;
const INTEGERS = 2 * REALS;
const FIRST_INTEGER = 8;
const GROWTH = 1.125;

/** A strip of latitude, from west to east. Items lie all over the heap, so a scan reads packed copies instead. */
export class Band<Item extends Worded> {
    readonly items: Item[] = [];
    reals = new Float64Array(0);
    integers = new Int32Array(0);

    add(item: Item, position: Position, record: MatchRecord): void {
        const index = this.firstFrom(position.lon);
        this.makeRoom();
        this.reals.copyWithin((index + 1) * REALS, index * REALS, this.items.length * REALS);
        this.items.splice(index, 0, item);
        const {x, y, z} = onSphere(position);
        const {cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes} = record;
        this.reals.set([position.lon, x, y, z], index * REALS);
        this.integers.set(
            [cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes],
            index * INTEGERS + FIRST_INTEGER,
        );
    }

    remove(item: Item, {lon}: Position): void {
        const index = this.items.indexOf(item, this.firstFrom(lon));
        this.reals.copyWithin(index * REALS, (index + 1) * REALS);
        this.items.splice(index, 1);
    }

    /** The index of the first item at this longitude or east of it. */
    firstFrom(lon: number): number {
        let low = 0;
        let high = this.items.length;
        while (low < high) {
            const middle = (low + high) >> 1;
            if ((this.reals[middle * REALS] as number) < lon) {
                low = middle + 1;
            } else {
                high = middle;
            }
        }
        return low;
    }

    private makeRoom(): void {
        if (this.reals.length === this.items.length * REALS) {
            const reals = new Float64Array(Math.ceil((this.items.length + 4) * GROWTH) * REALS);
            reals.set(this.reals);
            this.reals = reals;
            this.integers = new Int32Array(reals.buffer);
        }
    }
}

/** The items of a band from `start` up to but excluding `end`; never none. */
export interface Stretch<Item extends Worded> {
    band: Band<Item>;
    start: number;
    end: number;
}

const NO_BAND = new Band<never>();

/**
 * Stands for each item within a radius in turn, as `next` moves it on. Reading it as a match record is much faster
 * than reading `item`. Finish it before the index can change.
 */
export class Scan<Item extends Worded> implements MatchRecord {
    distanceM = 0;
    private items: Item[] = NO_BAND.items;
    private integers = NO_BAND.integers;
    private index = 0;
    private start = 0;
    private end = 0;
    private at = 0;
    private readonly distances: number[] = [];

    constructor(
        /** Taken from the last to the first. */
        private readonly stretches: Stretch<Item>[],
        private readonly centre: SpherePoint,
        private readonly radiusM: number,
    ) {}

    next(): boolean {
        while (++this.index < this.end || this.enterStretch()) {
            this.distanceM = this.distances[this.index - this.start] as number;
            if (this.distanceM <= this.radiusM) {
                this.at = this.index * INTEGERS + FIRST_INTEGER;
                return true;
            }
        }
        return false;
    }

    get item(): Item {
        return this.items[this.index] as Item;
    }

    get cuisines(): number {
        return this.integers[this.at] as number;
    }

    get atmospheres(): number {
        return this.integers[this.at + 1] as number;
    }

    get dishTags(): number {
        return this.integers[this.at + 2] as number;
    }

    get mainDishTags(): number {
        return this.integers[this.at + 3] as number;
    }

    get priceCents(): number {
        return this.integers[this.at + 4] as number;
    }

    get lunchMinutes(): number {
        return this.integers[this.at + 5] as number;
    }

    get words(): string {
        return this.item.words;
    }

    /** Distances are worked out in a loop of their own, where the processor overlaps their square roots. */
    private enterStretch(): boolean {
        const stretch = this.stretches.pop();
        if (!stretch) {
            return false;
        }
        const {
            band: {items, reals, integers},
            start,
            end,
        } = stretch;
        const {centre, distances} = this;
        for (let index = start; index < end; index++) {
            const at = index * REALS;
            const point = {x: reals[at + 1] as number, y: reals[at + 2] as number, z: reals[at + 3] as number};
            distances[index - start] = metresBetween(centre, point) | 0;
        }
        this.items = items;
        this.integers = integers;
        this.index = this.start = start;
        this.end = end;
        return true;
    }
}

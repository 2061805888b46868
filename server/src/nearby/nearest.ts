import type {Row} from './row';

const RING_M = 32;

function ringOf(distanceM: number): number {
    return Math.floor(distanceM / RING_M);
}

function byDistanceThenId(a: Row, b: Row): number {
    return a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1);
}

/** Picks the nearest few of many without sorting the many: it counts them by ring, and gives up the outer rings. */
export class Nearest {
    /** Nothing from here outwards can be among the nearest. */
    boundM: number;
    private readonly found: Row[] = [];
    /** How many were found in each ring within the bound. */
    private readonly rings: number[];
    private withinBound = 0;

    constructor(
        private readonly wanted: number,
        radiusM: number,
    ) {
        this.rings = new Array<number>(ringOf(radiusM) + 1).fill(0);
        this.boundM = this.rings.length * RING_M;
    }

    /** Takes one that is within the bound. */
    add(row: Row): void {
        const {rings} = this;
        this.found.push(row);
        (rings[ringOf(row.distanceM)] as number)++;
        this.withinBound++;
        while (this.withinBound - (rings[rings.length - 1] as number) >= this.wanted) {
            this.withinBound -= rings.pop() as number;
            this.boundM -= RING_M;
        }
    }

    inOrder(): Row[] {
        return this.found
            .filter(({distanceM}) => distanceM < this.boundM)
            .sort(byDistanceThenId)
            .slice(0, this.wanted);
    }
}

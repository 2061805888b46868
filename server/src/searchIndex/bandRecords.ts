import {metresBetween, type SpherePoint} from '@dailymenu/core/distance';
import type {Records} from '@dailymenu/core/records';
import {REAL, type Band} from './band';
import {Row} from './row';

/** Consecutive rows of one band, as matching reads them. */
export class BandRecords implements Records {
    constructor(
        private readonly band: Band,
        private readonly first: number,
        readonly length: number,
        readonly radiusM: number,
        readonly distancesM: number[],
    ) {}

    /** Fills `distancesM`. */
    measureFrom(centre: SpherePoint): this {
        const {
            band: {reals},
            first,
            length,
            distancesM,
        } = this;
        for (let index = 0, row = first; index < length; index++, row++) {
            const point = {x: reals.at(row, REAL.x), y: reals.at(row, REAL.y), z: reals.at(row, REAL.z)};
            distancesM[index] = metresBetween(centre, point);
        }
        return this;
    }

    column(position: number): Int32Array {
        return this.band.columns.column(position, this.first, this.first + this.length);
    }

    /** The column of one of `FACT`. */
    facts(fact: number): Int32Array {
        return this.band.facts.column(fact, this.first, this.first + this.length);
    }

    searchableTextAt(index: number): string {
        return this.band.searchableTexts[this.first + index] ?? this.rowAt(index).searchableText;
    }

    rowAt(index: number): Row {
        return new Row(this.band, this.first + index, this.distancesM[index] as number);
    }
}

import {metresBetween, type SpherePoint} from '@dailymenu/core/distance';
import type {Records} from '@dailymenu/core/filterKinds';
import {bisect} from '../bisect';
import type {Band} from './band';
import {Row} from './row';

export interface LongitudeRange {
    west: number;
    east: number;
}

/** The rows of one band that lie within a circle, as matching reads them. */
export class BandRecords implements Records {
    readonly length: number;
    readonly distancesM: number[];
    readonly values: Int32Array;
    readonly starts: number[];

    constructor(
        private readonly band: Band,
        {west, east}: LongitudeRange,
        {x, y, z}: SpherePoint,
        radiusM: number,
    ) {
        const {numbers: points, width: pointWidth} = band.points;
        const {numbers: values, width} = band.columns;
        const [first, end] = [band.firstFrom(west), bisect(band.longitudes, lon => lon <= east)];
        const starts = new Array<number>(end - first);
        const distancesM = new Array<number>(end - first);
        let length = 0;
        for (let row = first; row < end; row++) {
            const at = row * pointWidth;
            const metres = metresBetween({x, y, z}, {
                x: points[at],
                y: points[at + 1],
                z: points[at + 2],
            } as SpherePoint);
            if (metres <= radiusM) {
                starts[length] = row * width;
                distancesM[length++] = metres;
            }
        }
        this.length = length;
        this.distancesM = distancesM;
        this.values = values;
        this.starts = starts;
    }

    searchableTextAt(index: number): string {
        return this.rowAt(index).searchableText;
    }

    rowAt(index: number): Row {
        const row = (this.starts[index] as number) / this.band.columns.width;
        return new Row(this.band, row, this.distancesM[index] as number);
    }
}

import {metresBetween, onSphere, type SpherePoint} from '@dailymenu/core/distance';
import type {MatchRecord} from '@dailymenu/core/filterKinds';
import {COLUMNS} from '@dailymenu/core/filters';
import {bisect} from '../bisect';
import type {IndexedMenu, IndexedRestaurant} from './entries';
import {NumberRows} from './numberRows';

/** The row that a search is at. It stands for the next one as soon as the visit returns. */
export interface Row extends MatchRecord {
    readonly restaurant: IndexedRestaurant;
    readonly menu: IndexedMenu | null;
}

export type Visit = (row: Row, distanceM: number) => void;

export interface LongitudeRange {
    west: number;
    east: number;
}

/**
 * The rows of one band of latitude, from west to east. What a search reads of every row lies side by side in typed
 * arrays; the entries, which lie all over the heap, are only read for the rows that it keeps.
 */
export class Band {
    private readonly longitudes: number[] = [];
    private readonly points = new NumberRows(Float64Array, 3);
    readonly values = new NumberRows(Int32Array, COLUMNS.length);
    readonly restaurants: IndexedRestaurant[] = [];
    readonly menus: (IndexedMenu | null)[] = [];

    add(restaurant: IndexedRestaurant, menu: IndexedMenu | null, values: number[]): void {
        const row = this.firstFrom(restaurant.lon);
        const {x, y, z} = onSphere(restaurant);
        this.longitudes.splice(row, 0, restaurant.lon);
        this.points.insert(row, [x, y, z]);
        this.values.insert(row, values);
        this.restaurants.splice(row, 0, restaurant);
        this.menus.splice(row, 0, menu);
    }

    remove(restaurant: IndexedRestaurant): void {
        const row = this.restaurants.indexOf(restaurant, this.firstFrom(restaurant.lon));
        if (row < 0) {
            return;
        }
        this.longitudes.splice(row, 1);
        this.points.remove(row);
        this.values.remove(row);
        this.restaurants.splice(row, 1);
        this.menus.splice(row, 1);
    }

    forEachWithin({west, east}: LongitudeRange, centre: SpherePoint, radiusM: number, visit: Visit): void {
        const {numbers, width} = this.points;
        const end = bisect(this.longitudes, lon => lon <= east);
        for (const row = new BandRow(this, this.firstFrom(west)); row.index < end; row.index++) {
            const start = row.index * width;
            const point = {x: numbers[start], y: numbers[start + 1], z: numbers[start + 2]} as SpherePoint;
            const distanceM = metresBetween(centre, point);
            if (distanceM <= radiusM) {
                visit(row, distanceM);
            }
        }
    }

    private firstFrom(west: number): number {
        return bisect(this.longitudes, lon => lon < west);
    }
}

class BandRow implements Row {
    private readonly values: Int32Array;

    constructor(
        private readonly band: Band,
        public index: number,
    ) {
        this.values = band.values.numbers;
    }

    valueAt(position: number): number {
        return this.values[this.index * COLUMNS.length + position] as number;
    }

    get restaurant(): IndexedRestaurant {
        return this.band.restaurants[this.index] as IndexedRestaurant;
    }

    get menu(): IndexedMenu | null {
        return this.band.menus[this.index] ?? null;
    }

    get words(): string {
        return (this.menu ?? this.restaurant).words;
    }
}

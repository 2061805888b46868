import {EARTH_RADIUS_M, RADIANS, radiusInMetres} from '@dailymenu/core/distance';
import type {Circle} from './bands';
import type {Place} from './entries';

/** The places in one square of a grid. It stays the same array for as long as the index lasts. */
export type Cell = readonly Place[];

/** About 5.5 km by 3.8 in France. */
const CELL_DEGREES = 0.05;
const COLUMNS = 360 / CELL_DEGREES;

function lineOf(degrees: number): number {
    return Math.floor(degrees / CELL_DEGREES);
}

/** Columns go round the world. */
function keyOf(row: number, column: number): number {
    return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

/** Every visible restaurant. Those around a position are only ever wanted roughly, so a coarse grid does. */
export class Places {
    private readonly byId = new Map<string, Place>();
    private readonly cells = new Map<number, Place[]>();

    get(id: string): Place | undefined {
        return this.byId.get(id);
    }

    /** Adds, replaces or, with no place, removes. */
    set(id: string, place: Place | undefined): void {
        const before = this.byId.get(id);
        if (before) {
            const cell = this.cellAt(before);
            cell.splice(cell.indexOf(before), 1);
        }
        if (place) {
            this.byId.set(place.id, place);
            this.cellAt(place).push(place);
        } else {
            this.byId.delete(id);
        }
    }

    /** They hold every place in the circle, and others. */
    cellsAround({lat, lon, radiusKm}: Circle): Cell[] {
        const latReach = (radiusInMetres(radiusKm) + 1) / EARTH_RADIUS_M / RADIANS;
        const lonReach = Math.min(180, latReach / Math.cos(Math.min(90, Math.abs(lat) + latReach) * RADIANS));
        const cells: Cell[] = [];
        for (let row = lineOf(lat - latReach); row <= lineOf(lat + latReach); row++) {
            for (let column = lineOf(lon - lonReach); column <= lineOf(lon + lonReach); column++) {
                const cell = this.cells.get(keyOf(row, column));
                if (cell) {
                    cells.push(cell);
                }
            }
        }
        return cells;
    }

    private cellAt({lat, lon}: Place): Place[] {
        const key = keyOf(lineOf(lat), lineOf(lon));
        const cell = this.cells.get(key) ?? [];
        this.cells.set(key, cell);
        return cell;
    }
}

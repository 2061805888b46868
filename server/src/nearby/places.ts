import {distanceM, EARTH_RADIUS_M, RADIANS, radiusInMetres} from '@dailymenu/core/distance';
import type {Circle} from './bands';
import type {Place} from './entries';

const CELL_DEGREES = 0.04;
/** No point of a cell is further from its middle, even at the equator. */
const CELL_REACH_M = 3200;

function cellOf(degrees: number): number {
    return Math.floor(degrees / CELL_DEGREES);
}

/** Every visible restaurant. It is seldom searched by position, so a coarse grid does, at little cost in memory. */
export class Places {
    private readonly byId = new Map<string, Place>();
    private readonly rows = new Map<number, Map<number, Place[]>>();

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

    within(circle: Circle): Place[] {
        const radiusM = radiusInMetres(circle.radiusKm);
        const reach = (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
        const cells: Place[][] = [];
        for (let row = cellOf(circle.lat - reach); row <= cellOf(circle.lat + reach); row++) {
            for (const [column, cell] of this.rows.get(row) ?? []) {
                const middle = {lat: (row + 0.5) * CELL_DEGREES, lon: (column + 0.5) * CELL_DEGREES};
                if (distanceM(circle, middle) <= radiusM + CELL_REACH_M) {
                    cells.push(cell);
                }
            }
        }
        return cells.flatMap(cell => cell.filter(place => distanceM(circle, place) <= radiusM));
    }

    private cellAt({lat, lon}: Place): Place[] {
        const row = this.rows.get(cellOf(lat)) ?? new Map<number, Place[]>();
        const cell = row.get(cellOf(lon)) ?? [];
        this.rows.set(cellOf(lat), row.set(cellOf(lon), cell));
        return cell;
    }
}

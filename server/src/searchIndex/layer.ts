import {EARTH_RADIUS_M, onSphere, RADIANS, radiusInMetres, type Circle} from '@dailymenu/core/distance';
import {Band, type NewRow, type RestaurantKey} from './band';
import {BandRecords} from './bandRecords';
import type {CardStore} from './cardStore';
import {Row} from './row';

/** About 550 m. */
const BAND_DEGREES = 0.005;

function bandNumberOf(lat: number): number {
    return Math.floor(lat / BAND_DEGREES);
}

/** Of latitude. Distances are rounded, so a place can lie half a metre beyond the radius. */
export function reachInDegrees(radiusM: number): number {
    return (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
}

/** Two, where they cross the antimeridian. */
function rangesAround(lon: number, reach: number): {west: number; east: number}[] {
    const [west, east] = [lon - reach, lon + reach];
    if (reach >= 180) {
        return [{west: -180, east: 180}];
    }
    const turn = west <= -180 ? 360 : east >= 180 ? -360 : 0;
    return turn === 0
        ? [{west, east}]
        : [
              {west, east},
              {west: west + turn, east: east + turn},
          ];
}

/** Restaurants by position: either all of them, with no menu, or those with a menu on one date. */
export class Layer {
    /** When the latest of its restaurants was added, or of its menus published. */
    latestMs = 0;
    private readonly bands = new Map<number, Band>();

    constructor(private readonly cards: CardStore) {}

    add(row: NewRow): void {
        const number = bandNumberOf(row.restaurant.lat);
        const band = this.bands.get(number) ?? new Band(this.cards);
        this.bands.set(number, band);
        band.add(row);
        this.latestMs = Math.max(this.latestMs, row.createdAtMs, row.publishedAtMs);
    }

    /** Removes the restaurant's row, if it has one. */
    remove(restaurant: RestaurantKey): void {
        const band = this.bands.get(bandNumberOf(restaurant.lat));
        const index = band?.indexOf(restaurant);
        if (band && index !== undefined) {
            band.remove(index);
        }
    }

    clear(): void {
        for (const band of this.bands.values()) {
            while (band.restaurants.length > 0) {
                band.remove(band.restaurants.length - 1);
            }
        }
    }

    rowOf(restaurant: RestaurantKey): Row | undefined {
        const band = this.bands.get(bandNumberOf(restaurant.lat));
        const index = band?.indexOf(restaurant);
        return band && index !== undefined ? new Row(band, index, 0) : undefined;
    }

    /**
     * The rows within the circle and a few beyond it, band by band from the centre's latitude outwards.
     * Finish with each batch before taking the next.
     */
    *around(circle: Circle): Generator<BandRecords> {
        const distancesM: number[] = [];
        const {lat, lon} = circle;
        const [centre, radiusM] = [onSphere(circle), radiusInMetres(circle.radiusKm)];
        const radiusDegrees = reachInDegrees(radiusM);
        const narrowest = Math.cos(Math.min(90, Math.abs(lat) + radiusDegrees) * RADIANS);
        for (let step = 0; step <= 2 * Math.ceil(radiusDegrees / BAND_DEGREES); step++) {
            const number = bandNumberOf(lat) + (step % 2 === 0 ? step / 2 : -(step + 1) / 2);
            const gap = Math.max(0, number * BAND_DEGREES - lat, lat - (number + 1) * BAND_DEGREES);
            const band = this.bands.get(number);
            if (band && gap <= radiusDegrees) {
                // By the haversine formula, the sine of half the reach is at most this. From 1 up, it may hold a pole.
                const sine = (Math.sqrt(radiusDegrees ** 2 - gap ** 2) * RADIANS) / 2 / narrowest;
                for (const {west, east} of rangesAround(lon, sine < 1 ? (2 * Math.asin(sine)) / RADIANS : 180)) {
                    const first = band.indexFrom(west);
                    const length = band.indexAfter(east) - first;
                    if (length > 0) {
                        yield new BandRecords(band, first, length, radiusM, distancesM).measureFrom(centre);
                    }
                }
            }
        }
    }

    /** Visits each row within the circle. */
    forEach(circle: Circle, visit: (row: Row) => void): void {
        for (const records of this.around(circle)) {
            for (let index = 0; index < records.length; index++) {
                if ((records.distancesM[index] as number) <= records.radiusM) {
                    visit(records.rowAt(index));
                }
            }
        }
    }
}

import {EARTH_RADIUS_M, onSphere, RADIANS, radiusInMetres, type Circle} from '@dailymenu/core/distance';
import type {OfRecord} from '@dailymenu/core/filterKinds';
import {Band, type LongitudeRange, type Visit} from './band';
import {Found, type IndexedMenu, type IndexedRestaurant} from './entries';

/** About 550 m. */
const BAND_DEGREES = 0.005;

function bandNumberOf(lat: number): number {
    return Math.floor(lat / BAND_DEGREES);
}

/** Two, where they cross the antimeridian. */
function rangesAround(lon: number, reach: number): LongitudeRange[] {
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

    add(restaurant: IndexedRestaurant, menu: IndexedMenu | null, values: number[]): void {
        const number = bandNumberOf(restaurant.lat);
        const band = this.bands.get(number) ?? new Band();
        this.bands.set(number, band);
        band.add(restaurant, menu, values);
        this.latestMs = Math.max(this.latestMs, restaurant.createdAtMs, menu?.publishedAtMs ?? 0);
    }

    remove(restaurant: IndexedRestaurant): void {
        this.bands.get(bandNumberOf(restaurant.lat))?.remove(restaurant);
    }

    /** Visits each row within the circle, its edge included, from the centre's latitude outwards. */
    forEach(circle: Circle, visit: Visit): void {
        const {lat, lon} = circle;
        const [centre, radiusM] = [onSphere(circle), radiusInMetres(circle.radiusKm)];
        // Distances are rounded, so a place can lie half a metre beyond the radius.
        const radiusDegrees = (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
        const narrowest = Math.cos(Math.min(90, Math.abs(lat) + radiusDegrees) * RADIANS);
        for (let step = 0; step <= 2 * Math.ceil(radiusDegrees / BAND_DEGREES); step++) {
            const number = bandNumberOf(lat) + (step % 2 === 0 ? step / 2 : -(step + 1) / 2);
            const gap = Math.max(0, number * BAND_DEGREES - lat, lat - (number + 1) * BAND_DEGREES);
            const band = this.bands.get(number);
            if (band && gap <= radiusDegrees) {
                // By the haversine formula, the sine of half the reach is at most this. From 1 up, it may hold a pole.
                const sine = (Math.sqrt(radiusDegrees ** 2 - gap ** 2) * RADIANS) / 2 / narrowest;
                for (const range of rangesAround(lon, sine < 1 ? (2 * Math.asin(sine)) / RADIANS : 180)) {
                    band.forEachWithin(range, centre, radiusM, visit);
                }
            }
        }
    }

    /** The rows within the circle that pass a test, in no useful order. */
    find(circle: Circle, test: OfRecord<boolean>): Found[] {
        const found: Found[] = [];
        this.forEach(circle, (row, distanceM) => {
            if (test(row, distanceM)) {
                found.push(new Found(row.restaurant, row.menu, distanceM));
            }
        });
        return found;
    }
}

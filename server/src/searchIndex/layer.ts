import {EARTH_RADIUS_M, onSphere, RADIANS, radiusInMetres, type Circle} from '@dailymenu/core/distance';
import type {Records} from '@dailymenu/core/filterKinds';
import {Band, type MenuEntry, type NewRow, type RestaurantEntry} from './band';
import {BandRecords, type LongitudeRange} from './bandRecords';
import type {CardStore} from './cardStore';
import {Row} from './row';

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

    constructor(private readonly cards: CardStore) {}

    add(row: NewRow): void {
        const number = bandNumberOf(row.restaurant.lat);
        const band = this.bands.get(number) ?? new Band(this.cards);
        this.bands.set(number, band);
        band.add(row);
        this.latestMs = Math.max(this.latestMs, row.restaurant.createdAtMs, row.menu?.publishedAtMs ?? 0);
    }

    /** Removes the restaurant's row, if it has one, and its menu's card. */
    remove(restaurant: RestaurantEntry): void {
        const band = this.bands.get(bandNumberOf(restaurant.lat));
        const index = band?.indexOf(restaurant);
        if (band && index !== undefined) {
            this.deleteMenuCards(band.menus.slice(index, index + 1));
            band.remove(index);
        }
    }

    clear(): void {
        this.bands.forEach(band => this.deleteMenuCards(band.menus));
        this.bands.clear();
    }

    rowOf(restaurant: RestaurantEntry): Row | undefined {
        const band = this.bands.get(bandNumberOf(restaurant.lat));
        const index = band?.indexOf(restaurant);
        return band && index !== undefined ? new Row(band, index, 0) : undefined;
    }

    /** The rows within the circle, its edge included, band by band from the centre's latitude outwards. */
    within(circle: Circle): BandRecords[] {
        const found: BandRecords[] = [];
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
                    found.push(new BandRecords(band, range, centre, radiusM));
                }
            }
        }
        return found.filter(records => records.length > 0);
    }

    /** The rows within the circle at the indexes that `select` gives, in no useful order. */
    find(circle: Circle, select: (records: Records) => number[]): Row[] {
        const rows: Row[] = [];
        for (const records of this.within(circle)) {
            for (const index of select(records)) {
                rows.push(records.rowAt(index));
            }
        }
        return rows;
    }

    private deleteMenuCards(menus: (MenuEntry | null)[]): void {
        menus.forEach(menu => menu && this.cards.delete(menu));
    }
}

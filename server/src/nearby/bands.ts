import {EARTH_RADIUS_M, onSphere, RADIANS, radiusInMetres, type Position} from '@dailymenu/core/distance';
import type {MatchRecord} from '@dailymenu/core/matching';
import {Band, Scan, type Stretch, type Worded} from './band';

export interface Circle extends Position {
    radiusKm: number;
}

/** About 280 m. */
const BAND_DEGREES = 0.0025;

function bandOf(lat: number): number {
    return Math.floor(lat / BAND_DEGREES);
}

function haversine(degrees: number): number {
    return Math.sin((degrees * RADIANS) / 2) ** 2;
}

/** How many degrees east and west a circle can reach within a band; no end where it may hold a pole. */
function reachInBand(band: number, centreLat: number, radiusDegrees: number): number {
    const south = band * BAND_DEGREES;
    const north = south + BAND_DEGREES;
    const gap = Math.max(0, south - centreLat, centreLat - north);
    const narrowest = Math.cos(Math.min(90, Math.max(north, -south)) * RADIANS);
    const share = (haversine(radiusDegrees) - haversine(gap)) / (Math.cos(centreLat * RADIANS) * narrowest);
    return share >= 1 ? Infinity : (2 * Math.asin(Math.sqrt(Math.max(0, share)))) / RADIANS;
}

/** A spatial index that takes changes one by one, which packed trees do not. */
export class Bands<Item extends Worded> {
    private readonly bands = new Map<number, Band<Item>>();

    add(item: Item, position: Position, record: MatchRecord): void {
        const key = bandOf(position.lat);
        const band = this.bands.get(key) ?? new Band();
        band.add(item, position, record);
        this.bands.set(key, band);
    }

    remove(item: Item, position: Position): void {
        this.bands.get(bandOf(position.lat))?.remove(item, position);
    }

    /** The items within the circle, its edge included, from the centre's latitude outwards. */
    within(centre: Circle): Scan<Item> {
        const radiusM = radiusInMetres(centre.radiusKm);
        // Distances are rounded, so an item can lie half a metre beyond the radius.
        const radiusDegrees = (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
        const stretches: Stretch<Item>[] = [];
        const take = (band: Band<Item>, lon: number, reach: number): void => {
            const start = band.firstFrom(lon - reach);
            const end = band.firstFrom(lon + reach);
            if (start < end) {
                stretches.push({band, start, end});
            }
        };

        const middle = bandOf(centre.lat);
        const farthest = Math.ceil(radiusDegrees / BAND_DEGREES);
        for (let offset = 0; Math.abs(offset) <= farthest; offset = offset < 0 ? -offset : -offset - 1) {
            const band = this.bands.get(middle + offset);
            if (!band) {
                continue;
            }
            const reach = reachInBand(middle + offset, centre.lat, radiusDegrees);
            take(band, centre.lon, reach);
            if (reach !== Infinity && Math.abs(centre.lon) + reach >= 180) {
                take(band, centre.lon - Math.sign(centre.lon) * 360, reach);
            }
        }
        return new Scan(stretches.reverse(), onSphere(centre), radiusM);
    }
}

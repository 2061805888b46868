import {EARTH_RADIUS_M, metresBetween, onSphere, RADIANS, type Position} from '@dailymenu/core/distance';
import type {MatchRecord} from '@dailymenu/core/matching';

export type Visit<Item> = (item: Item, distanceM: number) => void;

/** A strip of latitude, from west to east. Coordinates lie in one flat array, which a scan reads in order. */
interface Band<Item> {
    items: Item[];
    /** For each item: longitude, then x, y and z on the unit sphere. */
    coordinates: number[];
}

const STRIDE = 4;
/** About 280 m. */
const BAND_DEGREES = 0.0025;

function bandOf(lat: number): number {
    return Math.floor(lat / BAND_DEGREES);
}

function firstFrom({items, coordinates}: Band<unknown>, lon: number): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if ((coordinates[middle * STRIDE] as number) < lon) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

function haversine(degrees: number): number {
    return Math.sin((degrees * RADIANS) / 2) ** 2;
}

/** How many degrees east and west a circle can reach within a band; 180 where it may hold a pole. */
function reachInBand(band: number, centreLat: number, radiusDegrees: number): number {
    const south = band * BAND_DEGREES;
    const north = south + BAND_DEGREES;
    const gap = Math.max(0, south - centreLat, centreLat - north);
    const narrowest = Math.cos(Math.min(90, Math.max(north, -south)) * RADIANS);
    const share = (haversine(radiusDegrees) - haversine(gap)) / (Math.cos(centreLat * RADIANS) * narrowest);
    return share >= 1 ? 180 : (2 * Math.asin(Math.sqrt(Math.max(0, share)))) / RADIANS;
}

/** A spatial index that takes changes one by one, which packed trees do not. */
export class Bands<Item extends MatchRecord> {
    private readonly bands = new Map<number, Band<Item>>();
    /** Written only so that the compiler keeps the reads of `prefetch`. */
    private prefetched = 0;

    add(item: Item, position: Position): void {
        const key = bandOf(position.lat);
        const band = this.bands.get(key) ?? {items: [], coordinates: []};
        const at = firstFrom(band, position.lon);
        const {x, y, z} = onSphere(position);
        band.items.splice(at, 0, item);
        band.coordinates.splice(at * STRIDE, 0, position.lon, x, y, z);
        this.bands.set(key, band);
    }

    remove(item: Item, position: Position): void {
        const band = this.bands.get(bandOf(position.lat)) as Band<Item>;
        const at = band.items.indexOf(item, firstFrom(band, position.lon));
        band.items.splice(at, 1);
        band.coordinates.splice(at * STRIDE, STRIDE);
    }

    /** Visits the items within the radius, its edge included, from the centre's latitude outwards. */
    within(centre: Position, radiusM: number, visit: Visit<Item>): void {
        // Distances are rounded, so an item can lie half a metre beyond the radius.
        const radiusDegrees = (radiusM + 1) / EARTH_RADIUS_M / RADIANS;
        const origin = onSphere(centre);
        const scan = (band: Band<Item>, west: number, east: number): void => {
            const {items, coordinates} = band;
            const start = firstFrom(band, west);
            const end = firstFrom(band, east);
            this.prefetch(items, start, end);
            for (let index = start; index < end; index++) {
                const at = index * STRIDE;
                const distanceM = metresBetween(origin, {
                    x: coordinates[at + 1] as number,
                    y: coordinates[at + 2] as number,
                    z: coordinates[at + 3] as number,
                });
                if (distanceM <= radiusM) {
                    visit(items[index] as Item, distanceM);
                }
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
            if (reach === 180) {
                scan(band, -Infinity, Infinity);
                continue;
            }
            scan(band, centre.lon - reach, centre.lon + reach);
            if (Math.abs(centre.lon) + reach >= 180) {
                const acrossAntimeridian = centre.lon - Math.sign(centre.lon) * 360;
                scan(band, acrossAntimeridian - reach, acrossAntimeridian + reach);
            }
        }
    }

    /** Items lie all over the heap. Read in a tight loop, their cache misses overlap instead of queuing. */
    private prefetch(items: Item[], start: number, end: number): void {
        let read = 0;
        for (let index = start; index < end; index++) {
            const item = items[index] as Item;
            read |= item.cuisines | item.lunchMinutes;
        }
        this.prefetched |= read;
    }
}

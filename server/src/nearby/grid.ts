import {EARTH_RADIUS_M, RADIANS, radiusInMetres, type Position} from '@dailymenu/core/distance';

export interface Circle extends Position {
    radiusKm: number;
}

/** A square of the grid, as one number: its tile, then its rank there, band by band and from west to east. */
export type Square = number;

/** About 280 m. */
const BAND_DEGREES = 0.0025;
/** Round the world; about 25 m each in France. */
const COLUMNS = 1 << 20;

// A tile is about 4.4 km by 400: few enough to cost little memory, and a change in Paris moves few rows.
const BAND_BITS = 4;
const COLUMN_BITS = 14;
const TILE_BANDS = 1 << BAND_BITS;
const TILE_COLUMNS = 1 << COLUMN_BITS;
const TILE_SQUARES = TILE_BANDS * TILE_COLUMNS;
const TILES_ROUND = COLUMNS >> COLUMN_BITS;

function bandOf(lat: number): number {
    return Math.floor(lat / BAND_DEGREES) | 0;
}

function columnOf(lon: number): number {
    return Math.floor((lon / 360) * COLUMNS) | 0;
}

/** Columns go round the world. */
function tileAt(band: number, column: number): number {
    return (band >> BAND_BITS) * TILES_ROUND + ((column >> COLUMN_BITS) & (TILES_ROUND - 1));
}

function rankAt(band: number, column: number): number {
    return (band & (TILE_BANDS - 1)) * TILE_COLUMNS + (column & (TILE_COLUMNS - 1));
}

export function squareOf({lat, lon}: Position): Square {
    const [band, column] = [bandOf(lat), columnOf(lon)];
    return tileAt(band, column) * TILE_SQUARES + rankAt(band, column);
}

export function tileOf(square: Square): number {
    return Math.floor(square / TILE_SQUARES) | 0;
}

export function rankOf(square: Square): number {
    return square & (TILE_SQUARES - 1);
}

/** Visits runs of squares that together hold the circle, from the centre's latitude outwards. */
export function coverCircle(
    {lat, lon, radiusKm}: Circle,
    visit: (tile: number, firstRank: number, lastRank: number) => void,
): void {
    // Distances are rounded, so a place can lie half a metre beyond the radius.
    const radiusDegrees = (radiusInMetres(radiusKm) + 1) / EARTH_RADIUS_M / RADIANS;
    const narrowest = Math.cos(Math.min(90, Math.abs(lat) + radiusDegrees) * RADIANS);
    const middle = bandOf(lat);
    const farthest = Math.ceil(radiusDegrees / BAND_DEGREES);
    for (let step = 0; step <= 2 * farthest; step++) {
        const band = middle + (step % 2 === 0 ? step >> 1 : ~(step >> 1));
        const gap = Math.max(0, band * BAND_DEGREES - lat, lat - (band + 1) * BAND_DEGREES);
        if (gap > radiusDegrees) {
            continue;
        }
        // By the haversine formula, the sine of half the reach is at most this. From 1 up, the circle may hold a pole.
        const sine = (Math.sqrt(radiusDegrees * radiusDegrees - gap * gap) * RADIANS) / 2 / narrowest;
        const reach = (2 * Math.asin(Math.min(1, sine))) / RADIANS;
        const west = columnOf(lon - reach);
        const east = Math.min(columnOf(lon + reach), west + COLUMNS - 1);
        for (let first = west; first <= east;) {
            const last = Math.min(east, first | (TILE_COLUMNS - 1));
            visit(tileAt(band, first), rankAt(band, first), rankAt(band, last));
            first = last + 1;
        }
    }
}

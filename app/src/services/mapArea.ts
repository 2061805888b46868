import {EARTH_RADIUS_M, RADIANS, type Position} from '@dailymenu/core/distance';

/** A rectangle of the map: its centre, and its height and width in degrees. */
export interface Area extends Position {
    latSpan: number;
    lonSpan: number;
}

/** What a map shows. At zoom 0 the world is 256 points wide, and each level doubles that. */
export interface Viewport extends Area {
    zoom: number;
}

export interface Bounds {
    west: number;
    south: number;
    east: number;
    north: number;
}

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** `bearing` is in degrees, clockwise from the north. Good for short distances. */
export function awayFrom({lat, lon}: Position, metres: number, bearing: number): Position {
    const degrees = metres / METRES_PER_DEGREE;
    return {
        lat: lat + degrees * Math.cos(bearing * RADIANS),
        lon: lon + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS),
    };
}

export function degreesPerPoint(zoom: number): number {
    return 360 / (256 * 2 ** zoom);
}

export function contains({lat, lon, latSpan, lonSpan}: Area, position: Position): boolean {
    return Math.abs(position.lat - lat) < latSpan / 2 && Math.abs(position.lon - lon) < lonSpan / 2;
}

/** The square that holds a circle. */
export function areaAround({lat, lon}: Position, radiusM: number): Area {
    const latSpan = (2 * radiusM) / METRES_PER_DEGREE;
    return {lat, lon, latSpan, lonSpan: latSpan / Math.cos(lat * RADIANS)};
}

export function scaled({lat, lon, latSpan, lonSpan}: Area, factor: number): Area {
    return {lat, lon, latSpan: latSpan * factor, lonSpan: lonSpan * factor};
}

/** Cut at the edges of the world. */
export function boundsOf({lat, lon, latSpan, lonSpan}: Area): Bounds {
    return {
        west: Math.max(-180, lon - lonSpan / 2),
        south: Math.max(-90, lat - latSpan / 2),
        east: Math.min(180, lon + lonSpan / 2),
        north: Math.min(90, lat + latSpan / 2),
    };
}

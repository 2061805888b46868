export interface Position {
    lat: number;
    lon: number;
}

export interface Circle extends Position {
    radiusKm: number;
}

/** A position on the unit sphere. Made once per place, it lets a distance cost no sine or cosine. */
export interface SpherePoint {
    x: number;
    y: number;
    z: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const WALK_METRES_PER_MINUTE = 80;

export const RADIANS = Math.PI / 180;

export function positionIn({lat, lon}: {lat?: number | null; lon?: number | null}): Position | undefined {
    return typeof lat === 'number' && typeof lon === 'number' ? {lat, lon} : undefined;
}

export function onSphere({lat, lon}: Position): SpherePoint {
    const ring = Math.cos(lat * RADIANS);
    return {x: ring * Math.cos(lon * RADIANS), y: ring * Math.sin(lon * RADIANS), z: Math.sin(lat * RADIANS)};
}

/** The great-circle distance, in whole metres. */
export function metresBetween(from: SpherePoint, to: SpherePoint): number {
    const dx = from.x - to.x;
    const dy = from.y - to.y;
    const dz = from.z - to.z;
    const squaredChord = dx * dx + dy * dy + dz * dz;
    const chord = Math.sqrt(squaredChord);
    // Up to 12 km, two terms of the arc sine's series are right to a nanometre, and spare a scan its costliest call.
    const metres =
        squaredChord < 4e-6
            ? chord * (EARTH_RADIUS_M + squaredChord * (EARTH_RADIUS_M / 24))
            : 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2));
    return (metres + 0.5) | 0;
}

export function distanceM(from: Position, to: Position): number {
    return metresBetween(onSphere(from), onSphere(to));
}

/** Rounded up. With whole metres, this needs no floating-point division. */
export function walkMinutes(metres: number): number {
    return ((metres + WALK_METRES_PER_MINUTE - 1) / WALK_METRES_PER_MINUTE) | 0;
}

export function radiusInMetres(radiusKm: number): number {
    return Math.round(radiusKm * 1000);
}

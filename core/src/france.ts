import type {Position} from './distance';

type Corner = [lat: number, lon: number];

/** Clockwise from Dunkirk, at sea or up to about 25 km beyond the border. */
// prettier-ignore
const MAINLAND: Corner[] = [
    [51.2, 2.6], [50.85, 3.25], [50.55, 3.75], [50.38, 4.25], [50.22, 4.95], [49.85, 5.1], [49.58, 5.6],
    [49.53, 6.45], [49.2, 7], [49.22, 7.55], [49, 8.32], [48.55, 7.9], [47.57, 7.65], [47.3, 7.15], [46.85, 6.55],
    [46.52, 6.25], [46.42, 6.88], [45.92, 7.1], [45.38, 7.25], [45.1, 6.85], [44.75, 7.15], [44.4, 7], [44.15, 7.78],
    [43.72, 7.6], [42.9, 6.7], [42.95, 3.5], [42.38, 3.3], [42.28, 2.5], [42.35, 1.85], [42.62, 1.45], [42.63, -0.1],
    [42.95, -1.5], [43.35, -1.85], [46, -2], [48.4, -5.4], [49, -3.5], [48.95, -1.9], [49.8, -2.05], [50.9, 1.4],
];

const box = (south: number, west: number, north: number, east: number): Corner[] => [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
];

const OUTLINES = Object.values({
    mainland: MAINLAND,
    corsica: box(41.3, 8.5, 43.1, 9.6),
    guadeloupe: box(15.8, -61.9, 16.6, -60.9),
    martinique: box(14.3, -61.3, 14.95, -60.7),
    saintMartinAndSaintBarthelemy: box(17.85, -63.2, 18.15, -62.7),
    guiana: box(2.1, -54.6, 5.8, -51.6),
    saintPierreAndMiquelon: box(46.7, -56.5, 47.2, -56.1),
    reunion: box(-21.4, 55.2, -20.8, 55.9),
    mayotte: box(-13.1, 44.9, -12.6, 45.4),
    newCaledonia: box(-23, 163.5, -19.5, 168.2),
    wallisAndFutuna: box(-14.4, -178.3, -13.1, -176.1),
    polynesia: box(-28, -155, -7.8, -134),
});

/** A line due east from a point inside an outline crosses it an odd number of times. */
function isInside(outline: Corner[], {lat, lon}: Position): boolean {
    const crossed = outline.filter(([fromLat, fromLon], index) => {
        const [toLat, toLon] = outline[(index + 1) % outline.length] as Corner;
        return (
            fromLat > lat !== toLat > lat && lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon)
        );
    });
    return crossed.length % 2 === 1;
}

/** Overseas included. Generous at the borders: it is for noticing a mistyped position, not for refusing one. */
export function isInFrance(position: Position): boolean {
    return OUTLINES.some(outline => isInside(outline, position));
}

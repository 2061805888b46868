import {RADIANS, type Position} from '@dailymenu/core/distance';
import {ringMarker} from '../../../components/maps/markers';
import type {MapMarker, Ring} from '../../../components/maps/types';
import {awayFrom, contains, degreesPerPoint, type Viewport} from '../../../services/mapArea';

const STEPS_M = [250, 500, 1000, 2000, 5000];
/** Where a label may sit on its ring, best first. The buttons are at the top right. */
const BEARINGS = [0, 20, 40, 60, 80].flatMap(turn => [-turn, 180 + turn, 180 - turn, turn]);
/** In points: the box around a label that no pin's centre may be in. */
const CLEARANCE = {width: 156, height: 64};
const LABEL = {width: 104, height: 24};

/** The edge of the search, and up to two rings well inside it. */
export function ringsAround({lat, lon}: Position, radiusM: number): Ring[] {
    const inner = STEPS_M.filter(step => step < radiusM * 0.7).slice(-2);
    return [{lat, lon, radiusM, strong: true}, ...inner.reverse().map(step => ({lat, lon, radiusM: step}))];
}

/** Each label goes where it is in sight and clear of pins and other labels. A ring with no such spot has none. */
export function ringLabels(rings: Ring[], pins: Position[], view: Viewport): MapMarker[] {
    const lonPerPoint = degreesPerPoint(view.zoom);
    const latPerPoint = lonPerPoint * Math.cos(view.lat * RADIANS);
    const inSight = {
        ...view,
        latSpan: view.latSpan - LABEL.height * latPerPoint,
        lonSpan: view.lonSpan - LABEL.width * lonPerPoint,
    };
    const clearance = {latSpan: CLEARANCE.height * latPerPoint, lonSpan: CLEARANCE.width * lonPerPoint};
    const labels: MapMarker[] = [];
    const isFree = (spot: Position): boolean =>
        contains(inSight, spot) && ![...pins, ...labels].some(other => contains({...spot, ...clearance}, other));
    for (const ring of rings) {
        const spot = BEARINGS.map(bearing => awayFrom(ring, ring.radiusM, bearing)).find(isFree);
        if (spot) {
            labels.push(ringMarker(ring, spot));
        }
    }
    return labels;
}

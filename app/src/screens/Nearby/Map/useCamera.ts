import type {Search} from '@dailymenu/core/api/nearby';
import {radiusInMetres, type Position} from '@dailymenu/core/distance';
import {hashKey} from '@tanstack/react-query';
import {useState} from 'react';
import {centreOnPlace} from '../../../services/location';
import {areaAround, type Area} from '../../../services/mapArea';

/** Leaves room for the pins at the edges. */
const MARGIN = 1.3;
/** A lone menu next door still gets some streets around it. */
const CLOSEST_RADIUS_M = 200;

/** Around the centre and the results, or with none the whole circle. */
function areaOf(search: Search, results: Position[] = []): Area {
    if (results.length === 0) {
        return areaAround(search, radiusInMetres(search.radiusKm) * 1.08);
    }
    const extent = (axis: keyof Position): {middle: number; span: number} => {
        const degrees = [search, ...results].map(position => position[axis]);
        const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
        return {middle: (least + most) / 2, span: (most - least) * MARGIN};
    };
    const [lat, lon] = [extent('lat'), extent('lon')];
    const {latSpan, lonSpan} = areaAround(search, CLOSEST_RADIUS_M);
    return {
        lat: lat.middle,
        lon: lon.middle,
        latSpan: Math.max(lat.span, latSpan),
        lonSpan: Math.max(lon.span, lonSpan),
    };
}

interface Camera {
    area: Area;
    /** The area that holds the results. */
    fitted: Area;
    show: (area: Area) => void;
    /** Moves the search, and not the map. */
    searchAt: (position: Position) => void;
}

/** Fits the map once to the results of each search. `results` are their outermost points, once they are known. */
export function useCamera(search: Search, results: Position[] | undefined): Camera {
    const searchId = hashKey([search]);
    const fitted = areaOf(search, results);
    const [area, setArea] = useState(fitted);
    const [settledIds, setSettledIds] = useState<string[]>([]);

    function show(next: Area): void {
        setArea(next);
        setSettledIds([searchId]);
    }

    function searchAt({lat, lon}: Position): void {
        setSettledIds([searchId, hashKey([{...search, lat, lon}])]);
        centreOnPlace({lat, lon, name: null});
    }

    if (results && !settledIds.includes(searchId)) {
        show(fitted);
    } else if (settledIds.indexOf(searchId) > 0) {
        // The moved search has arrived, so a return to the one before it is fitted again.
        setSettledIds([searchId]);
    }
    return {area, fitted, show, searchAt};
}

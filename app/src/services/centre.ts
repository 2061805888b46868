import {distanceM, WALK_METRES_PER_MINUTE, type Position} from '@dailymenu/core/distance';
import {accountStore} from './stores';

/** Where the diner is looking for lunch. */
export interface Centre extends Position {
    /** A fix, a place that the diner chose, or an earlier fix that could not be renewed. */
    source: 'device' | 'manual' | 'lastKnown';
    /** Null around the device, which reads "Near you". */
    name: string | null;
}

/** A fix wanders even when its owner sits still. Following it would reload every list for nothing. */
const DRIFT_M = WALK_METRES_PER_MINUTE;

const useCentreStore = accountStore<{centre: Centre | null}>('centre', {centre: null});

export function useCentre(): Centre | null {
    return useCentreStore(state => state.centre);
}

export function setCentre(next: Centre): void {
    useCentreStore.setState(({centre}) => {
        const drifted = centre && ![centre.source, next.source].includes('manual') && distanceM(centre, next) < DRIFT_M;
        return {centre: drifted ? {...next, lat: centre.lat, lon: centre.lon} : next};
    });
}

import {distanceM, WALK_METRES_PER_MINUTE, type Position} from '@dailymenu/core/distance';
import * as v from 'valibot';
import {accountStore} from './stores';

/** Where the diner is looking for lunch. */
export interface Centre extends Position {
    /** A fix, a place that the diner chose, or an earlier fix that could not be renewed. */
    source: 'device' | 'manual' | 'lastKnown';
    /** Null around the device, and for a point picked on the map. */
    name: string | null;
}

export interface NamedPlace extends Position {
    name: string;
}

/** A fix wanders even when its owner sits still. Following it would reload every list for nothing. */
const DRIFT_M = WALK_METRES_PER_MINUTE;
const RECENT_PLACES = 5;

const position = {lat: v.number(), lon: v.number()};
const centreSchema = v.object({
    ...position,
    source: v.picklist(['device', 'manual', 'lastKnown']),
    name: v.nullable(v.string()),
});
const placeSchema = v.object({...position, name: v.string()});

const useCentreStore = accountStore<{centre: Centre | null}>('centre', v.object({centre: v.nullable(centreSchema)}), {
    centre: null,
});
const useRecentStore = accountStore('recentPlaces', v.object({places: v.array(placeSchema)}), {places: []});

export function useCentre(): Centre | null {
    return useCentreStore(state => state.centre);
}

export function currentCentre(): Centre | null {
    return useCentreStore.getState().centre;
}

export function setCentre(next: Centre): void {
    useCentreStore.setState(({centre}) => {
        const drifted = centre && ![centre.source, next.source].includes('manual') && distanceM(centre, next) < DRIFT_M;
        return {centre: drifted ? {...next, lat: centre.lat, lon: centre.lon} : next};
    });
}

/** The latest first. */
export function useRecentPlaces(): NamedPlace[] {
    return useRecentStore(state => state.places);
}

export function recentPlaces(): NamedPlace[] {
    return useRecentStore.getState().places;
}

export function rememberPlace(place: NamedPlace): void {
    const others = recentPlaces().filter(({name}) => name !== place.name);
    useRecentStore.setState({places: [place, ...others].slice(0, RECENT_PLACES)});
}

export function forgetPlaces(): void {
    useRecentStore.setState({places: []});
}

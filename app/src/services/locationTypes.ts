import type {Position} from '@dailymenu/core/distance';

export interface Fix extends Position {
    accuracyM: number;
}

/** `denied` can be asked again, `blocked` only undone in the settings. `insecure` is a page without HTTPS. */
export type LocationProblem = 'denied' | 'blocked' | 'off' | 'noFix' | 'insecure';

export type Reading = {fix: Fix; problem?: never} | {fix?: never; problem: LocationProblem};

export const FIX_TIMEOUT_MS = 10_000;
export const FIX_OPTIONS = {timeout: FIX_TIMEOUT_MS, maximumAge: 30_000};

export function toFix(coords: {latitude: number; longitude: number; accuracy: number}): Fix {
    return {lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy};
}

/** What the phone and the browser each provide. */
export interface LocationDevice {
    /** Calls `onAllowed` once no question is left on screen. Unless `asked` by the user, it raises none if it can. */
    read(asked: boolean, onAllowed: () => void): Promise<Reading>;
    /** A page cannot open the browser's settings. */
    openSettings?: (problem: LocationProblem) => Promise<void>;
}

import {focusManager} from '@tanstack/react-query';
import {create} from 'zustand';
import {currentCentre, recentPlaces, rememberPlace, setCentre, type NamedPlace} from './centre';
import {reportCrash} from './crashReports';
import {locationDevice} from './locationDevice';
import {FIX_TIMEOUT_MS, type LocationProblem, type Reading} from './locationTypes';

/**
 * One fix, asking for the permission if need be. The timer is the app's own, since the device may never call back,
 * and the time spent reading the system's question does not count.
 */
export function findPosition(asked = true): Promise<Reading> {
    return new Promise(resolve => {
        const giveUp = (): void => resolve({problem: 'noFix'});
        locationDevice
            .read(asked, () => setTimeout(giveUp, FIX_TIMEOUT_MS))
            .then(resolve, error => {
                reportCrash(error);
                giveUp();
            });
    });
}

interface Attempt {
    /** Under way, and whether the user asked for it. */
    pending?: {asked: boolean};
    problem?: LocationProblem;
    accuracyM?: number;
}

/** The latest attempt to centre on the device. */
export const useLocationAttempt = create<Attempt>(() => ({}));

const forgetAttempt = (): void => useLocationAttempt.setState({}, true);

function fallBack(isRefused: boolean): void {
    const centre = currentCentre();
    const [typed] = recentPlaces();
    if (centre && centre.source !== 'manual') {
        setCentre(isRefused && typed ? {...typed, source: 'manual'} : {...centre, source: 'lastKnown'});
    }
}

/** Centres the search on the device, and tells whether that worked. */
export async function centreOnDevice(asked = true): Promise<boolean> {
    const pending = {asked};
    useLocationAttempt.setState({pending});
    const {fix, problem} = await findPosition(asked);
    const before = useLocationAttempt.getState();
    // A later attempt, a chosen place or a sign-out has taken over.
    if (before.pending !== pending) {
        return false;
    }
    if (fix) {
        setCentre({lat: fix.lat, lon: fix.lon, source: 'device', name: null});
        useLocationAttempt.setState({accuracyM: fix.accuracyM}, true);
        return true;
    }
    // Without asking, Android cannot tell a refusal from an "only this time" that has run out.
    const isUnsure = !asked && problem === 'denied';
    fallBack(!isUnsure && (problem === 'denied' || problem === 'blocked'));
    useLocationAttempt.setState({problem: (isUnsure && before.problem) || problem}, true);
    return false;
}

/** Centres the search on a place that the diner chose. One with a name joins the recent places. */
export function centreOnPlace({lat, lon, name}: Omit<NamedPlace, 'name'> & {name: string | null}): void {
    forgetAttempt();
    setCentre({lat, lon, name, source: 'manual'});
    if (name !== null) {
        rememberPlace({lat, lon, name});
    }
}

function refresh(): void {
    const centre = currentCentre();
    const {pending, problem} = useLocationAttempt.getState();
    const mayBeBackFromSettings = problem === 'blocked' || problem === 'off';
    if (focusManager.isFocused() && !pending && (mayBeBackFromSettings || (centre && centre.source !== 'manual'))) {
        void centreOnDevice(false);
    }
}

/** Renews the device's position each time the app comes to the front. Nothing waits for it. */
export function followDevice(): () => void {
    refresh();
    const stop = focusManager.subscribe(refresh);
    return () => {
        stop();
        forgetAttempt();
    };
}

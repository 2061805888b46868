import Geolocation, {type GeolocationError} from '@react-native-community/geolocation';
import {AppState, Linking, PermissionsAndroid, Platform} from 'react-native';
import {FIX_OPTIONS, toFix, type LocationDevice, type LocationProblem, type Reading} from './locationTypes';

const isAndroid = (): boolean => Platform.OS === 'android';

/** The library would ask again at every fix when only approximate location is granted, and cannot tell "never". */
async function androidRefusal(asked: boolean): Promise<LocationProblem | undefined> {
    const {ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine} = PermissionsAndroid.PERMISSIONS;
    if (await PermissionsAndroid.check(coarse)) {
        return undefined;
    }
    const answer = asked ? (await PermissionsAndroid.requestMultiple([coarse, fine]))[coarse] : 'denied';
    return ({granted: undefined, denied: 'denied', never_ask_again: 'blocked'} as const)[answer];
}

let iosAnswer: Promise<undefined> | undefined;

/** Only the first request is sure to be called back. A refusal shows in the fix that follows. */
function iosQuestion(): Promise<undefined> {
    return (iosAnswer ??= new Promise(resolve => {
        const answered = (): void => resolve(undefined);
        Geolocation.requestAuthorization(answered, answered);
    }));
}

function problemOf({code, message, PERMISSION_DENIED, POSITION_UNAVAILABLE}: GeolocationError): LocationProblem {
    // iOS asks once, and reports Location Services being off as a refusal. Parental controls have no code of their own.
    if (code === PERMISSION_DENIED || message.includes('not authorized')) {
        // It also refuses an app that has gone to the background, which says nothing of the diner's choice.
        return AppState.currentState === 'background' ? 'noFix' : 'blocked';
    }
    return code === POSITION_UNAVAILABLE && isAndroid() ? 'off' : 'noFix';
}

function readOnce(enableHighAccuracy: boolean): Promise<Reading> {
    return new Promise(resolve =>
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({fix: toFix(coords)}),
            error => resolve({problem: problemOf(error)}),
            {...FIX_OPTIONS, enableHighAccuracy},
        ),
    );
}

/**
 * On Android a request listens to one provider. The network's can be enabled and silent, and the GPS fails indoors and
 * under an approximate permission, so the first fix of either is taken.
 */
function readNetworkAndGps(): Promise<Reading> {
    const readings = [readOnce(false), readOnce(true)] as const;
    return new Promise(resolve => {
        readings.forEach(pending => pending.then(reading => reading.fix && resolve(reading)));
        void Promise.all(readings).then(([network]) => resolve(network));
    });
}

export const locationDevice: LocationDevice = {
    async read(asked, onAllowed) {
        Geolocation.setRNConfiguration({
            skipPermissionRequests: isAndroid(),
            authorizationLevel: 'whenInUse',
            enableBackgroundLocationUpdates: false,
            locationProvider: 'android',
        });
        const problem = await (isAndroid() ? androidRefusal(asked) : iosQuestion());
        if (problem) {
            return {problem};
        }
        onAllowed();
        return isAndroid() ? readNetworkAndGps() : readOnce(true);
    },
    openSettings: problem =>
        problem === 'off' ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : Linking.openSettings(),
};

import {CENTRE} from '../../../../server/test/support/cast';
import {appState} from './appState';
import {controls, provide, whenKilled} from './device';

const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

export const geolocation = controls(() => ({
    position: {...CENTRE, accuracy: 20},
    /** 'silent' calls back only at `answerLate()`. */
    answer: 'position' as 'position' | 'silent' | keyof typeof CODES,
    answerLate: (): void => undefined,
    /** On Android: the network provider is enabled, and never answers. */
    onlyGpsAnswers: false,
    requests: 0,
    /** On Android: the permissions held, the user's reply to the next question, and how many were put. */
    held: [] as string[],
    reply: 'precise' as 'precise' | 'approximate' | 'denied' | 'never_ask_again',
    questions: 0,
    /** The question stays on screen until this resolves. */
    hesitation: Promise.resolve(),
}));

let hasAsked = false;
whenKilled(() => (hasAsked = false));

const failure = (answer = geolocation.answer) => ({code: CODES[answer], message: answer, ...CODES});

provide('@react-native-community/geolocation', {
    default: {
        setRNConfiguration: () => undefined,
        // As on iOS, where a later request is called back only if the permission changes.
        requestAuthorization(granted, refused) {
            if (!hasAsked) {
                hasAsked = true;
                (geolocation.answer === 'PERMISSION_DENIED' ? refused : granted)(failure());
            }
        },
        getCurrentPosition(found, failed, {enableHighAccuracy}) {
            const {lat, lon, accuracy} = geolocation.position;
            const isIos = require('react-native').Platform.OS === 'ios';
            // Core Location refuses an app in the background that may only locate while it is in use.
            const give = () =>
                isIos && appState.currentState === 'background'
                    ? failed(failure('PERMISSION_DENIED'))
                    : found({coords: {latitude: lat, longitude: lon, accuracy}, timestamp: Date.now()});
            geolocation.requests++;
            if (!enableHighAccuracy && geolocation.onlyGpsAnswers) {
                return;
            }
            if (enableHighAccuracy && geolocation.held.join() === COARSE) {
                failed(failure('POSITION_UNAVAILABLE'));
            } else if (geolocation.answer === 'position') {
                give();
            } else if (geolocation.answer === 'silent') {
                geolocation.answerLate = give;
            } else {
                failed(failure());
            }
        },
    },
});

provide('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', {
    default: {
        PERMISSIONS: {ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE},
        check: async permission => geolocation.held.includes(permission),
        async requestMultiple(permissions: string[]) {
            const {reply} = geolocation;
            geolocation.questions++;
            await geolocation.hesitation;
            geolocation.held = {precise: [COARSE, FINE], approximate: [COARSE]}[reply] ?? [];
            const refusal = reply === 'never_ask_again' ? reply : 'denied';
            return Object.fromEntries(
                permissions.map(name => [name, geolocation.held.includes(name) ? 'granted' : refusal]),
            );
        },
    },
});

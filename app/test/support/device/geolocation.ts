import {CENTRE} from '../../../../server/test/support/cast';
import {controls, provide} from './device';

const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};

export const geolocation = controls(() => ({
    position: {...CENTRE, accuracy: 20},
    /** 'silent' never calls back. */
    answer: 'position' as 'position' | 'silent' | keyof typeof CODES,
}));

const failure = () => ({code: CODES[geolocation.answer], message: geolocation.answer, ...CODES});

provide('@react-native-community/geolocation', {
    default: {
        setRNConfiguration: () => undefined,
        requestAuthorization: (granted, refused) =>
            geolocation.answer === 'PERMISSION_DENIED' ? refused?.(failure()) : granted?.(),
        getCurrentPosition(found, failed) {
            const {lat, lon, accuracy} = geolocation.position;
            if (geolocation.answer === 'position') {
                found({coords: {latitude: lat, longitude: lon, accuracy}, timestamp: Date.now()});
            } else if (geolocation.answer !== 'silent') {
                failed?.(failure());
            }
        },
    },
});

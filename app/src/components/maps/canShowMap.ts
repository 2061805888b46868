import {Platform} from 'react-native';
import Config from 'react-native-config';

/** Without its key, Google Maps crashes the app as soon as it is mounted. Apple's map needs none. */
export function canShowMap(): boolean {
    return Platform.OS !== 'android' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}

import {getLocales} from 'react-native-localize';

/** The user's languages, the preferred one first. */
export function deviceLanguages(): readonly string[] {
    return getLocales().map(locale => locale.languageCode);
}

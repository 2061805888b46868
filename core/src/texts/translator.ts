import {createInstance, type i18n} from 'i18next';
import {LANGUAGES, type Language} from '../vocabulary';
import type {appTexts} from './appTexts';
import type {serverTexts} from './serverTexts';

type Areas = typeof appTexts & typeof serverTexts;

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: {translation: {[Area in keyof Areas]: Areas[Area]['en']}};
    }
}

/** Each side passes its own areas, so that the app does not carry the server's texts. */
export function createTranslator(areas: Record<string, Record<Language, object>>, language: Language): i18n {
    const textsIn = (wanted: Language): object =>
        Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[wanted]]));
    const translator = createInstance();
    void translator.init({
        lng: language,
        initAsync: false,
        resources: Object.fromEntries(LANGUAGES.map(each => [each, {translation: textsIn(each)}])),
        // React and the page templates escape what they show.
        interpolation: {escapeValue: false},
    });
    return translator;
}

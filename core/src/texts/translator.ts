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

export function createTranslator(language: Language): i18n {
    const translator = createInstance();
    void translator.init({
        lng: language,
        initAsync: false,
        resources: Object.fromEntries(LANGUAGES.map(each => [each, {translation: {}}])),
        // React and the page templates escape what they show.
        interpolation: {escapeValue: false},
    });
    return translator;
}

/** Each side adds its own areas, so that the app does not carry the server's texts. */
export function withTexts(translator: i18n, areas: Record<string, Record<Language, object>>): i18n {
    for (const language of LANGUAGES) {
        const texts = Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
        translator.addResourceBundle(language, 'translation', texts);
    }
    return translator;
}

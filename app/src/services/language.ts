import {createTranslator} from '@dailymenu/core/texts/translator';
import {LANGUAGES, type Language} from '@dailymenu/core/vocabulary';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {deviceLanguages} from './deviceLanguage';
import {deviceStore} from './stores';

/** The language chosen in Profile; null follows the device. */
export const useLanguageChoice = deviceStore('language', v.object({choice: v.nullable(v.picklist(LANGUAGES))}), {
    choice: null,
});

const isLanguage = (code: string): code is Language => LANGUAGES.some(language => language === code);

function wantedLanguage(): Language {
    return useLanguageChoice.getState().choice ?? deviceLanguages().find(isLanguage) ?? 'en';
}

/** For texts outside React. Components call `useTranslation()`. */
export const translator = createTranslator(wantedLanguage());

useLanguageChoice.subscribe(() => void translator.changeLanguage(wantedLanguage()));

export function currentLanguage(): Language {
    return translator.language as Language;
}

export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}

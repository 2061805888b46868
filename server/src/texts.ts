import {serverTexts} from '@dailymenu/core/texts/serverTexts';
import {createTranslator} from '@dailymenu/core/texts/translator';
import type {Language} from '@dailymenu/core/vocabulary';
import type {TFunction} from 'i18next';

const translator = createTranslator(serverTexts, 'en');

export const textsIn: Record<Language, TFunction> = {en: translator.getFixedT('en'), fr: translator.getFixedT('fr')};

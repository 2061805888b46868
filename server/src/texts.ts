import {serverTexts} from '@dailymenu/core/texts/serverTexts';
import {createTranslator, withTexts} from '@dailymenu/core/texts/translator';
import type {Language} from '@dailymenu/core/vocabulary';
import type {TFunction} from 'i18next';

/** A translator each: those of `getFixedT` take five times as long over a text. */
export const textsIn: Record<Language, TFunction> = {
    en: withTexts(createTranslator('en'), serverTexts).t,
    fr: withTexts(createTranslator('fr'), serverTexts).t,
};

import {expect, test} from 'vitest';
import {appTexts} from '../src/texts/appTexts';
import {serverTexts} from '../src/texts/serverTexts';

function placeholders(texts) {
    if (typeof texts === 'string') {
        // French and English do not always spell the count out in the same forms.
        return [...new Set(texts.match(/(?<=\{\{)(?!count\b)\w+/g))].sort();
    }
    return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));
}

test.each(Object.entries({...appTexts, ...serverTexts}))(
    '%s has the same texts and placeholders in both languages',
    (_area, {en, fr}) => {
        expect(placeholders(fr)).toEqual(placeholders(en));
    },
);

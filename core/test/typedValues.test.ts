import {expect, test} from 'vitest';
import {formatDate, formatDistance, formatPrice} from '../src/format';
import {parseEuros, toCents, toEuros} from '../src/money';
import {formatPhone, toE164} from '../src/phone';

test.each(['14,50', '14.5', '14€50', '14,50 €', '€14.50', ' 14 € 50 ', '14,5 euros'])('%s is 14.50 euros', typed => {
    expect(parseEuros(typed)).toBe(14.5);
});

test.each(['', 'abc', '-3', '14,505', '1.234,50', '1e2', '14 50'])('%j is not a price', typed => {
    expect(parseEuros(typed)).toBeNull();
});

test('every price up to 500 euros keeps its cents', () => {
    const cents = Array.from({length: 50_001}, (_, index) => index);

    expect(cents.filter(amount => toCents(parseEuros(String(toEuros(amount)))!) !== amount)).toEqual([]);
});

test.each(['01 99 00 12 34', '01.99.00.12.34', '+33 (0)1 99 00 12 34', '0033199001234'])(
    '%s is stored as E.164',
    typed => {
        expect(toE164(typed)).toBe('+33199001234');
    },
);

test('a French number is shown in pairs, and any other with its country code', () => {
    expect(['+33199001234', '+442079460000'].map(formatPhone)).toEqual(['01 99 00 12 34', '+44 20 7946 0000']);
});

test('prices, distances and dates follow the language', () => {
    const plain = text => text.replace(/\s/g, ' ').replace(/(?<=day),/, '');
    const said = language =>
        [formatPrice(14.5, language), formatDistance(1240, language), formatDate('2027-03-09', language)].map(plain);

    expect(said('fr')).toEqual(['14,50 €', '1,2 km', 'mardi 9 mars']);
    expect(said('en')).toEqual(['€14.50', '1.2 km', 'Tuesday 9 March']);
});

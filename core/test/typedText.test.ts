import {expect, test} from 'vitest';
import {textField} from '../src/api/fields';

test.each(['\u200b', '\u200b \u2060', '\u200d\u200c', '\u3164', '\u2800', '\u00ad', '\u202e', '\u0301', '\ufe0f'])(
    'a text that shows nothing (%j) counts as empty',
    typed => {
        expect(textField(1, 50).safeParse(typed).error?.issues).toMatchObject([{code: 'too_small'}]);
        expect(textField(0, 50).parse(typed)).toBe('');
    },
);

test('what cannot be seen neither tells two names apart, nor lengthens or reverses one', () => {
    expect(['B\u200bea', '\u2060 Bea', '\u202eBea'].map(typed => textField(1, 3).parse(typed))).toEqual([
        'Bea',
        'Bea',
        'Bea',
    ]);
    expect(textField(2, 80).safeParse('A\u200b').success).toBe(false);
});

test.each(['👩\u200d🍳', '❤\ufe0f', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}', 'می\u200cخواهم'])(
    '%s keeps what joins it',
    typed => {
        expect(textField(1, 50).parse(typed)).toBe(typed);
    },
);

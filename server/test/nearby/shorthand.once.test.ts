import fc from 'fast-check';
import {expect, test} from 'vitest';
import {expand, toShorthand} from '../../src/nearby/shorthand';

const piece = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom('","address":"', 'Z","likeCount":', '\u0000\u0001\u001f', 'Bœuf à l’ancienne 🍲'),
);
const card = fc.record({name: piece, address: piece, cuisines: fc.array(piece), atmospheres: fc.array(piece)});

test('joined shorthands expand to the very JSON that they were made from, whatever the texts hold', () => {
    fc.assert(
        fc.property(fc.array(card, {maxLength: 100}), cards => {
            const joined = `[${cards.map(each => toShorthand(JSON.stringify(each))).join()}]`;
            expect(expand(joined).toString()).toBe(JSON.stringify(cards));
        }),
        {seed: 7},
    );
});

test('an answer stays whole while the next ones are made', () => {
    const first = expand(toShorthand('{"name":"first","address":"here"}'));
    expand(toShorthand('{"name":"other","address":"there"}'));
    expect(first.toString()).toBe('{"name":"first","address":"here"}');
});

import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CardStore} from '../../src/searchIndex/cardStore';
import {TextStore} from '../../src/searchIndex/textStore';

const text = fc.oneof(
    fc.string({unit: 'binary', maxLength: 150, size: 'max'}),
    fc.constantFrom('","address":"', '}', '\u0000\u001f\u007f', 'Bœuf à l’ancienne 🍲'),
);

test('a card comes back as it was given, with any field that the store has not heard of, whatever came and went', () => {
    const card = fc.record({
        id: text,
        name: text,
        address: text,
        lunchOpen: fc.constantFrom('12:00', '12:30'),
        aNewField: fc.array(text, {maxLength: 1}),
    });
    fc.assert(
        fc.property(fc.array(fc.tuple(fc.nat(6), card), {size: 'medium'}), changes => {
            const store = new CardStore();
            const stored = new Map();
            for (const [key, value] of changes) {
                if (stored.has(key)) {
                    store.delete(stored.get(key));
                }
                stored.set(key, store.addRestaurant(value as any));
            }

            expect([...stored.values()].map(each => JSON.parse(Buffer.concat(store.json(each)).toString()))).toEqual([
                ...new Map(changes).values(),
            ]);
        }),
        {seed: 7},
    );
});

test('texts stay whole across chunks, and the room of a deleted one is used again', () => {
    const store = new TextStore();
    const texts = Array.from({length: 600}, (_, number) => `${number} `.repeat(1500));
    const addresses = texts.map(each => store.add(each));
    store.delete(addresses[300]);

    expect(store.add(texts[300])).toBe(addresses[300]);
    expect(addresses.map(address => Buffer.from(store.bytesAt(address)).toString())).toEqual(texts);
    expect(() => store.add('x'.repeat(2 ** 20))).toThrow(RangeError);
});

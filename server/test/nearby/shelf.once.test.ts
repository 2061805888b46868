import fc from 'fast-check';
import {expect, test} from 'vitest';
import {JsonWriter} from '../../src/nearby/jsonWriter';
import {Shelf} from '../../src/nearby/shelf';
import {toShorthand} from '../../src/nearby/shorthand';

const piece = fc.oneof(
    fc.string({unit: 'binary', maxLength: 150, size: 'max'}),
    fc.constantFrom('","address":"', 'Z","likeCount":', '\u0000\u0001\u001f\u007f', 'Bœuf à l’ancienne 🍲'),
);
const card = fc.record({name: piece, address: piece, cuisines: fc.array(piece), atmospheres: fc.array(piece)});
/** On both sides of a page's edge, and on a page that nothing precedes. */
const SLOTS = [0, 1, 2, 1023, 1024, 1025, 5000];

test('each slot gives back the very JSON that it was last given, whatever the texts hold', () => {
    const writer = new JsonWriter();
    fc.assert(
        fc.property(fc.array(fc.tuple(fc.constantFrom(...SLOTS), fc.option(card)), {size: 'medium'}), changes => {
            const shelf = new Shelf();
            changes.forEach(([slot, value]) => shelf.set(slot, value ? toShorthand(JSON.stringify(value)) : undefined));

            const latest = new Map(changes);
            expect(writer.compose(() => SLOTS.forEach(slot => shelf.copy(slot, writer))).toString()).toBe(
                SLOTS.map(slot => JSON.stringify(latest.get(slot) ?? null)).join(''),
            );
        }),
        {seed: 7},
    );
});

test('a page that outgrows its room keeps its texts, and leaves the next page alone', () => {
    const [shelf, writer] = [new Shelf(), new JsonWriter()];
    const slots = [0, 1024, ...Array.from({length: 300}, (_, index) => 1 + index)];
    const jsonOf = slot => JSON.stringify(`${slot} `.repeat(1000));
    slots.forEach(slot => shelf.set(slot, toShorthand(jsonOf(slot))));

    expect(slots.filter(slot => writer.compose(() => shelf.copy(slot, writer)).toString() !== jsonOf(slot))).toEqual(
        [],
    );
});

test('an answer stays whole while the next ones are made, and takes nothing from one that failed', () => {
    const writer = new JsonWriter();
    const first = writer.compose(() => writer.writeAscii('[').writeCount(10_203));
    const failing = () => {
        writer.write('"lost"');
        throw new Error('halfway');
    };

    expect(() => writer.compose(failing)).toThrow('halfway');
    expect(writer.compose(() => writer.write('"é"')).toString()).toBe('"é"');
    expect(first.toString()).toBe('[10203');
});

import {expect, test} from 'vitest';
import {Slots} from '../../src/nearby/slots';

test('each id keeps a slot of its own, though thousands share a bucket with another', () => {
    const slots = new Slots();
    const ids = Array.from({length: 50_000}, (_, index) => `r${Math.imul(index, 0x9e3779b1).toString(36)}`);
    const given = ids.map(id => slots.findOrAdd(id));

    expect(given).toEqual([...ids.keys()]);
    expect(ids.map(id => slots.findOrAdd(id))).toEqual(given);
    expect(given.map(slot => slots.idOf(slot))).toEqual(ids);
    expect(ids.filter(id => slots.find(`${id}é`) !== undefined)).toEqual([]);
});

import {isInFrance} from '@dailymenu/core/france';
import {expect, test} from 'vitest';
import {locatedTowns} from '../src/places/towns';

test('every built-in town is in France', () => {
    expect(
        locatedTowns()
            .filter(town => !isInFrance(town))
            .map(({name, lat, lon}) => `${name} ${lat} ${lon}`),
    ).toEqual([]);
});

test.each([
    ['Brussels', 50.85, 4.35],
    ['Luxembourg', 49.61, 6.13],
    ['Lausanne', 46.52, 6.63],
    ['Turin', 45.07, 7.69],
    ['Barcelona', 41.39, 2.17],
    ['Jersey', 49.19, -2.11],
    ['Dover', 51.13, 1.31],
    ['Lyon with the wrong sign', 45.77, -4.83],
    ['zero', 0, 0],
])('%s is not', (_name, lat, lon) => {
    expect(isInFrance({lat, lon})).toBe(false);
});

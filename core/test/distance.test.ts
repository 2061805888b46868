import {expect, test} from 'vitest';
import {distanceM, radiusInMetres, walkMinutes} from '../src/distance';

test.each([
    ['no way at all', {lat: 48.8566, lon: 2.3522}, {lat: 48.8566, lon: 2.3522}, 0],
    ['a degree of latitude', {lat: 45, lon: 5}, {lat: 46, lon: 5}, 111_195],
    ['a degree across the antimeridian', {lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}, 111_195],
    ['pole to pole', {lat: 90, lon: 0}, {lat: -90, lon: 0}, 20_015_114],
])('%s', (_, from, to, metres) => {
    expect([distanceM(from, to), distanceM(to, from)]).toEqual([metres, metres]);
});

test('a walk is 80 m a minute, rounded up', () => {
    expect([0, 1, 80, 81, 1600, 1601].map(walkMinutes)).toEqual([0, 1, 1, 2, 20, 21]);
});

test('a radius loses no metre to floating point', () => {
    expect([1.001, 1.6, 8.04].map(radiusInMetres)).toEqual([1001, 1600, 8040]);
});

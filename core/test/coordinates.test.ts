import {expect, test} from 'vitest';
import {formatCoordinates, parseCoordinates} from '../src/coordinates';

const NANTES = '47.21350, -1.55850';

test.each([
    '47.2135, -1.5585',
    ' (47.2135,-1.5585) ',
    '47.2135 −1.5585',
    '47,2135, -1,5585',
    '47,2135;-1,5585',
    '47.21350° N, 1.55850° W',
    '47,21350° N, 1,55850° O',
    `47°12'48.6"N 1°33'30.6"W`,
    '47° 12′ 48,6″ nord 1° 33′ 30,6″ ouest',
    `47°12.81'N, 1°33.51'W`,
    '-1.5585, 47.2135',
    'geo:47.2135,-1.5585?z=17',
    'https://www.google.com/maps/@47.2135,-1.5585,17z',
    'https://www.google.com/maps/place/La+Cigale/@47.2201,-1.5702,15z/data=!4m6!8m2!3d47.2135!4d-1.5585',
    'https://www.google.com/maps/search/?api=1&query=47.2135%2C-1.5585',
    'https://maps.apple.com/?ll=47.2135,-1.5585&q=La%20Cigale',
    'https://www.openstreetmap.org/?mlat=47.2135&mlon=-1.5585#map=15/47.2201/-1.5702',
    'https://www.openstreetmap.org/#map=19/47.2135/-1.5585',
])('%s is in Nantes', pasted => {
    expect(formatCoordinates(parseCoordinates(pasted)!)).toBe(NANTES);
});

test('a position overseas stays where it is', () => {
    expect(parseCoordinates('20.8789° S, 55.4481° E')).toEqual({lat: -20.8789, lon: 55.4481});
});

test.each([
    '',
    '47.2135',
    '47, 2135',
    '47.2, -1.5',
    '147.2135, 200.5585',
    '12 rue Terme',
    'https://maps.app.goo.gl/Ab1',
])('"%s" is no position', pasted => expect(parseCoordinates(pasted)).toBeUndefined());

import {distanceM} from '@dailymenu/core/distance';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toEntry} from '../../src/nearby/entries';
import {Layer} from '../../src/nearby/layer';
import {Slots} from '../../src/nearby/slots';
import {newRestaurant} from '../../src/restaurants/editing';
import {restaurantInput} from '../support/cast';

const entry = toEntry({restaurant: newRestaurant(restaurantInput(), 'owner', new Date(0))});
const SLOTS = Array.from({length: 40}, (_, slot) => slot);

/** Where the grid's arithmetic could slip. */
const SPOTS = {
    'a corner of four tiles': {lat: 48.84, lon: 5.625},
    'the equator at Greenwich': {lat: 0, lon: 0},
    'the date line': {lat: -16.8, lon: 180},
    'the North Pole': {lat: 89.95, lon: 40},
};

test.each(Object.entries(SPOTS))('around %s, a layer finds what measuring each place would', (_name, spot) => {
    const offset = fc.oneof(
        fc.constant(0),
        fc.integer({min: -1e5, max: 1e5}).map(steps => steps / 1e6),
    );
    const position = fc.tuple(offset, offset).map(([north, east]) => ({
        lat: Math.min(90, spot.lat + north),
        lon: ((spot.lon + east * (spot.lat > 89 ? 1800 : 1) + 540) % 360) - 180,
    }));
    const changes = fc.array(fc.tuple(fc.constantFrom(...SLOTS), fc.option(position)), {minLength: 80, maxLength: 120});
    fc.assert(
        fc.property(changes, position, fc.constantFrom(0.5, 2, 10), (made, centre, radiusKm) => {
            const layer = new Layer(new Slots());
            made.forEach(([slot, to]) => layer.set(slot, to ? {...entry, ...to} : undefined));
            const latest = new Map(made);

            const found: number[][] = [];
            for (const scan = layer.within({...centre, radiusKm}); scan.next();) {
                found.push([scan.slot, scan.distanceM]);
            }
            const measured = SLOTS.filter(slot => latest.get(slot)).map(slot => [
                slot,
                distanceM(centre, latest.get(slot)),
            ]);

            expect(found.sort(([a], [b]) => a - b)).toEqual(measured.filter(([, metres]) => metres <= radiusKm * 1000));
            expect(SLOTS.map(slot => layer.get(slot)?.lon)).toEqual(SLOTS.map(slot => latest.get(slot)?.lon));
        }),
        {seed: 7, numRuns: 60},
    );
});

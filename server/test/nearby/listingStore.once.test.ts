import {distanceM} from '@dailymenu/core/distance';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toListing} from '../../src/nearby/reading';
import {newRestaurant} from '../../src/restaurants/editing';
import {ListingStore} from '../../src/searchIndex/listingStore';
import {restaurantInput, TODAY} from '../support/cast';

const row = newRestaurant(restaurantInput(), 'owner', new Date(0));
const IDS = Array.from({length: 40}, (_, number) => `r${number + 10}`);

/** Where the arithmetic of bands could slip. */
const SPOTS = {
    'the edge of two bands': {lat: 48.84, lon: 5.625},
    'the equator at Greenwich': {lat: 0, lon: 0},
    'the date line': {lat: -16.8, lon: 180},
    'the North Pole': {lat: 89.95, lon: 40},
};

test.each(Object.entries(SPOTS))('around %s, the store finds what measuring each place would', (_name, spot) => {
    const offset = fc.oneof(
        fc.constant(0),
        fc.integer({min: -1e5, max: 1e5}).map(steps => steps / 1e6),
    );
    const position = fc.tuple(offset, offset).map(([north, east]) => ({
        lat: Math.min(90, spot.lat + north),
        lon: ((spot.lon + east * (spot.lat > 89 ? 1800 : 1) + 540) % 360) - 180,
    }));
    const changes = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.option(position)), {minLength: 80, maxLength: 120});
    fc.assert(
        fc.property(changes, position, fc.constantFrom(0.5, 2, 10), (made, centre, radiusKm) => {
            const store = new ListingStore();
            store.holdDates([TODAY]);
            made.forEach(([id, to]) => store.set(id, to ? toListing({...row, ...to, id}, []) : undefined));
            const latest = new Map(made);
            const day = store.day(TODAY);

            const all = day.matchingWithoutMenu({...centre, radiusKm, filters: {}});
            const found = all.map(({restaurant, distanceM: metres}) => [restaurant.id, metres]);
            const measured = IDS.filter(id => latest.get(id)).map(id => [id, distanceM(centre, latest.get(id))]);

            expect(found.sort()).toEqual(measured.filter(([, metres]) => metres <= radiusKm * 1000));
            expect(IDS.map(id => day.card(id)?.restaurant.lon)).toEqual(IDS.map(id => latest.get(id)?.lon));
        }),
        {seed: 7, numRuns: 60},
    );
});

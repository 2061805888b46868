// The server's matching and counting, on cards that a device holds.
import type {Alternatives, Counts} from './api/nearby';
import type {RestaurantWithMenu} from './api/restaurants';
import {AlternativesCounter, ListCounter} from './counting';
import {distanceM, radiusInMetres, type Circle} from './distance';
import type {Records} from './filterKinds';
import {COLUMNS, type Filters} from './filters';
import {RADIUS_KM} from './limits';
import {columnValues, Matcher} from './matching';
import {searchableText} from './wishes/searchableText';

type Search = Circle & {filters: Filters};

/** Of the cards within the circle. */
export function toRecords(cards: RestaurantWithMenu[], circle: Circle): Records {
    const within = cards
        .map(({restaurant, menu}) => ({restaurant, menu, metres: distanceM(circle, restaurant)}))
        .filter(({metres}) => metres <= radiusInMetres(circle.radiusKm));
    const at = (index: number): (typeof within)[number] => within[index] as (typeof within)[number];
    return {
        length: within.length,
        distancesM: within.map(({metres}) => metres),
        values: new Int32Array(within.flatMap(({restaurant, menu}) => columnValues(restaurant, menu))),
        starts: within.map((_, index) => index * COLUMNS.length),
        searchableTextAt: index => searchableText(at(index).restaurant, at(index).menu?.courses ?? []),
    };
}

/** Tells which cards lie within a search's radius and pass its filters. */
export function matchesSearch(search: Search): (card: RestaurantWithMenu) => boolean {
    const matcher = new Matcher(search.filters);
    return card => matcher.matches(toRecords([card], search)).length > 0;
}

/** The total, the counts and the alternatives that a server would give if these were all its menus. */
export function countCards(
    cards: RestaurantWithMenu[],
    search: Search,
): Counts & Omit<Alternatives, 'date'> & {total: number} {
    const list = new ListCounter(search.filters);
    const alternatives = new AlternativesCounter(search.filters, search.radiusKm);
    list.add(toRecords(cards, search));
    alternatives.add(toRecords(cards, {...search, radiusKm: RADIUS_KM.max}));
    return {...list.counts(), ...alternatives.alternatives(), total: list.total};
}

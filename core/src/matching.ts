import type {Menu} from './api/menus';
import type {Restaurant, RestaurantWithMenu} from './api/restaurants';
import {distanceM, radiusInMetres, type Circle} from './distance';
import {wordsOf, type Column, type FilterSetting, type MatchRecord, type OfRecord} from './filterKinds';
import {COLUMNS, FILTER_NAMES, filterNamed, type FilterName, type Filters} from './filters';
import {maskOf} from './masks';

/** One for each of `COLUMNS`. */
export function columnValues(restaurant: Restaurant, menu: Menu | null): number[] {
    return COLUMNS.map(column => column(restaurant, menu));
}

export function toMatchRecord(restaurant: Restaurant, menu: Menu | null): MatchRecord {
    const values = columnValues(restaurant, menu);
    return {valueAt: position => values[position] as number, words: wordsOf(restaurant, menu)};
}

function positionOf(column: Column): number {
    return COLUMNS.indexOf(column);
}

export function settingOf(name: FilterName, filters: Filters): FilterSetting {
    const {switchName} = filterNamed(name);
    return {positionOf, isSwitchedOn: switchName !== undefined && filters[switchName] === true};
}

/** The one matching function: for the list, its counts, the map, Menu match, discovery and the offline list. */
export class Matcher {
    /** The filters that restrict something. */
    readonly tests: {name: FilterName; bit: number; passes: OfRecord<boolean>}[] = [];

    constructor(filters: Filters) {
        for (const name of FILTER_NAMES) {
            const wanted = filters[name];
            const passes = wanted !== undefined && filterNamed(name).testFor(wanted, settingOf(name, filters));
            if (passes) {
                this.tests.push({name, bit: maskOf(FILTER_NAMES, [name]), passes});
            }
        }
    }

    /** The filters that a record fails, as a mask of `FILTER_NAMES`. */
    failing(record: MatchRecord, distanceM: number): number {
        let failing = 0;
        for (const {bit, passes} of this.tests) {
            failing |= bit * Number(!passes(record, distanceM));
        }
        return failing;
    }

    matches(record: MatchRecord, distanceM: number): boolean {
        return this.failing(record, distanceM) === 0;
    }
}

/** Tells which cards lie within a search's radius and pass its filters. */
export function matchesSearch(search: Circle & {filters: Filters}): (card: RestaurantWithMenu) => boolean {
    const matcher = new Matcher(search.filters);
    return ({restaurant, menu}) => {
        const metres = distanceM(search, restaurant);
        return metres <= radiusInMetres(search.radiusKm) && matcher.matches(toMatchRecord(restaurant, menu), metres);
    };
}

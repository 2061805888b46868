import type {Menu} from './api/menus';
import type {Restaurant} from './api/restaurants';
import type {Column, FilterSetting, Records, Test} from './filterKinds';
import {COLUMNS, FILTER_NAMES, filterNamed, type FilterName, type Filters} from './filters';
import {maskOf} from './masks';

/** One for each of `COLUMNS`. */
export function columnValues(restaurant: Restaurant, menu: Menu | null): number[] {
    return COLUMNS.map(column => column(restaurant, menu));
}

function positionOf(column: Column): number {
    return COLUMNS.indexOf(column);
}

export function settingOf(name: FilterName, filters: Filters): FilterSetting {
    const {switchName} = filterNamed(name);
    return {positionOf, isSwitchedOn: switchName !== undefined && filters[switchName] === true};
}

/** The indexes of the records that fail no filter, or none but the `excused` ones. */
export function passingIndexes(failing: number[], excused = 0): number[] {
    const indexes = new Array<number>(failing.length);
    let count = 0;
    for (let index = 0; index < failing.length; index++) {
        indexes[count] = index;
        count += +(((failing[index] as number) & ~excused) === 0);
    }
    indexes.length = count;
    return indexes;
}

/** The one matching function: for the list, its counts, the map, Menu match, discovery and the offline list. */
export class Matcher {
    /** The filters that restrict something, as a mask of `FILTER_NAMES`. */
    readonly filtersSet: number = 0;
    private readonly tests: {bit: number; test: Test}[] = [];

    constructor(filters: Filters) {
        for (const name of FILTER_NAMES) {
            const wanted = filters[name];
            const test = wanted !== undefined && filterNamed(name).testFor(wanted, settingOf(name, filters));
            if (test) {
                const bit = maskOf(FILTER_NAMES, [name]);
                this.tests.push({bit, test});
                this.filtersSet |= bit;
            }
        }
    }

    /** For each record, the filters that it fails, as a mask of `FILTER_NAMES`. */
    failing(records: Records): number[] {
        const failing = new Array<number>(records.length).fill(0);
        for (const {bit, test} of this.tests) {
            test(records, failing, bit);
        }
        return failing;
    }

    /** The indexes of the records that match. */
    matches(records: Records): number[] {
        return passingIndexes(this.failing(records));
    }
}

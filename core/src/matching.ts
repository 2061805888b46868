import type {Records, Test} from './filterKinds';
import {FILTER_NAMES, filterNamed, settingOf, type Filters} from './filters';
import {maskOf} from './masks';
import {correctWish} from './wishes/correction';
import {answersWish, readWish} from './wishes/wish';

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

/**
 * A search for a wish that nothing around answers, whatever the other filters, is made for the wish without its slips.
 * It reads no more of the searchable texts than it needs.
 */
export function withCorrectedWish<Search extends {filters: Filters}>(
    search: Search,
    textsAround: Iterable<string>,
): {search: Search; correctedText?: string} {
    const typed = search.filters.text?.trim();
    if (!typed) {
        return {search};
    }
    const wish = readWish(typed);
    const texts: string[] = [];
    for (const text of textsAround) {
        if (answersWish(text, wish)) {
            return {search};
        }
        texts.push(text);
    }
    const text = correctWish(typed, texts);
    return text ? {search: {...search, filters: {...search.filters, text}}, correctedText: text} : {search};
}

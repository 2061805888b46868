import type {Test} from './filterKinds';
import {FILTER_NAMES, filterNamed, settingOf, type Filters} from './filters';
import {maskOf} from './masks';
import {Selection, type Records} from './records';
import {correctWish} from './wishes/correction';
import {answersWish, readWish} from './wishes/wish';

const EVERY_FILTER = maskOf(FILTER_NAMES, FILTER_NAMES);

/** The one matching function: for the list, its counts, the map, Menu match, discovery and the offline list. */
export class Matcher {
    /** The filters that restrict something, as a mask of `FILTER_NAMES`. */
    readonly filtersSet: number = 0;
    private readonly tests: {bit: number; test: Test}[] = [];
    private readonly failures: number[] = [];
    private readonly selection = new Selection();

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

    /**
     * For each record, the filters that it fails, as a mask of `FILTER_NAMES`; beyond the radius, all of them.
     * The list is filled again at the next call.
     */
    failing(records: Records): readonly number[] {
        const {failures} = this;
        const {length, distancesM, radiusM} = records;
        for (let index = 0; index < length; index++) {
            failures[index] = (distancesM[index] as number) > radiusM ? EVERY_FILTER : 0;
        }
        for (const {bit, test} of this.tests) {
            test(records, failures, bit);
        }
        return failures;
    }

    /** The selection is filled again at the next call. */
    matches(records: Records): Selection {
        return this.selection.selectPassing(records, this.failing(records));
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

import type {Alternatives, Counts} from './api/nearby';
import {radiusInMetres} from './distance';
import {LimitCounter, type OptionCounter} from './filterKinds';
import {COUNTED_FILTER_NAMES, FILTER_NAMES, FILTERS, settingOf, type FilterName, type Filters} from './filters';
import {MaskCounter, maskOf, withoutFirst} from './masks';
import {Matcher} from './matching';
import {Selection, type Records} from './records';
import {RADIUS_CHOICES_KM} from './searchChoices';

/** Zeros are left out. */
function countsByValue(values: readonly (string | number)[], counts: number[]): Record<string, number> {
    const result: Record<string, number> = {};
    counts.forEach((count, position) => {
        if (count > 0) {
            result[values[position] as string] = count;
        }
    });
    return result;
}

/** Counts what each option of one filter would give. It takes the records that pass the other filters. */
interface FilterCounter {
    name: FilterName;
    bit: number;
    options: OptionCounter;
}

function filterCounter(name: FilterName, filters: Filters): FilterCounter {
    return {name, bit: maskOf(FILTER_NAMES, [name]), options: FILTERS[name].newCounter(settingOf(name, filters))};
}

function countsOf({name, options}: FilterCounter): Record<string, number> {
    return countsByValue(FILTERS[name].options, options.counts());
}

/** A list's total, and what each filter option would give. Add every menu within the radius. */
export class ListCounter {
    total = 0;
    private readonly matcher: Matcher;
    private readonly counters: FilterCounter[];
    private readonly matches = new Selection();
    private readonly nearMatches = new Selection();

    constructor(filters: Filters) {
        this.matcher = new Matcher(filters);
        this.counters = COUNTED_FILTER_NAMES.map(name => filterCounter(name, filters));
    }

    /** Gives those that match, in a selection that is filled again at the next call. */
    add(records: Records): Selection {
        const failing = this.matcher.failing(records);
        const matches = this.matches.selectPassing(records, failing);
        for (const {bit, options} of this.counters) {
            const selection =
                this.matcher.filtersSet & bit ? this.nearMatches.selectPassing(records, failing, bit) : matches;
            if (selection.length > 0) {
                options.add(records, selection);
            }
        }
        this.total += matches.length;
        return matches;
    }

    counts(): Counts {
        return Object.fromEntries(this.counters.map(counter => [counter.name, countsOf(counter)])) as Counts;
    }
}

/** What another radius, another budget or one filter less would give. */
export class AlternativesCounter {
    private readonly matcher: Matcher;
    private readonly radii = new LimitCounter(RADIUS_CHOICES_KM.map(radiusInMetres));
    private readonly budgets: FilterCounter;
    private readonly without = new MaskCounter(FILTER_NAMES);
    private readonly selection = new Selection();
    private unfiltered = 0;

    constructor(filters: Filters) {
        this.matcher = new Matcher(filters);
        this.budgets = filterCounter('maxPrice', filters);
    }

    /** Takes every menu within the search's own radius. */
    addWithinRadius(records: Records): void {
        const failing = this.matcher.failing(records);
        this.budgets.options.add(records, this.selection.selectPassing(records, failing, this.budgets.bit));
        for (let index = 0; index < records.length; index++) {
            const failed = failing[index] as number;
            const failsOneAtMost = withoutFirst(failed) === 0;
            this.without.add(failsOneAtMost ? failed || this.matcher.filtersSet : 0);
            this.unfiltered += +((records.distancesM[index] as number) <= records.radiusM);
        }
    }

    /** Takes every menu within the widest radius. */
    addWithinWidestRadius(records: Records): void {
        this.matcher.matches(records).forEach(index => this.radii.add(records.distancesM[index] as number));
    }

    alternatives(): Pick<Alternatives, 'radiusKm' | 'maxPrice' | 'without' | 'unfiltered'> {
        return {
            radiusKm: countsByValue(RADIUS_CHOICES_KM, this.radii.counts()),
            maxPrice: countsOf(this.budgets),
            without: countsByValue(FILTER_NAMES, this.without.counts()),
            unfiltered: this.unfiltered,
        };
    }
}

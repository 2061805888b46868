import type {Alternatives, Counts} from './api/nearby';
import {radiusInMetres} from './distance';
import {countWithinLimits, type OptionCounter, type Records} from './filterKinds';
import {COUNTED_FILTER_NAMES, FILTER_NAMES, FILTERS, settingOf, type FilterName, type Filters} from './filters';
import {MaskCounter, maskOf, withoutFirst} from './masks';
import {Matcher, passingIndexes} from './matching';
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

    constructor(filters: Filters) {
        this.matcher = new Matcher(filters);
        this.counters = COUNTED_FILTER_NAMES.map(name => filterCounter(name, filters));
    }

    /** Gives the indexes of those that match. */
    add(records: Records): number[] {
        const failing = this.matcher.failing(records);
        const matches = passingIndexes(failing);
        for (const counter of this.counters) {
            const isSet = (this.matcher.filtersSet & counter.bit) !== 0;
            counter.options.add(records, isSet ? passingIndexes(failing, counter.bit) : matches);
        }
        this.total += matches.length;
        return matches;
    }

    counts(): Counts {
        return Object.fromEntries(this.counters.map(counter => [counter.name, countsOf(counter)])) as Counts;
    }
}

const RADII_M = RADIUS_CHOICES_KM.map(radiusInMetres);

/** What another radius, another budget or one filter less would give. Add every menu within the widest radius. */
export class AlternativesCounter {
    private readonly matcher: Matcher;
    private readonly radiusM: number;
    private readonly radii = RADII_M.map(() => 0);
    private readonly budgets: FilterCounter;
    private readonly without = new MaskCounter(FILTER_NAMES);
    private unfiltered = 0;

    constructor(filters: Filters, radiusKm: number) {
        this.matcher = new Matcher(filters);
        this.radiusM = radiusInMetres(radiusKm);
        this.budgets = filterCounter('maxPrice', filters);
    }

    add(records: Records): void {
        const failing = this.matcher.failing(records);
        countWithinLimits(
            this.radii,
            RADII_M,
            passingIndexes(failing).map(index => records.distancesM[index] as number),
        );
        const isInRadius = (index: number): boolean => (records.distancesM[index] as number) <= this.radiusM;
        this.budgets.options.add(records, passingIndexes(failing, this.budgets.bit).filter(isInRadius));
        failing.forEach((failed, index) => {
            if (isInRadius(index)) {
                this.unfiltered++;
                const failsOneAtMost = withoutFirst(failed) === 0;
                this.without.add(failsOneAtMost ? failed || this.matcher.filtersSet : 0);
            }
        });
    }

    alternatives(): Pick<Alternatives, 'radiusKm' | 'maxPrice' | 'without' | 'unfiltered'> {
        return {
            radiusKm: countsByValue(RADIUS_CHOICES_KM, this.radii),
            maxPrice: countsOf(this.budgets),
            without: countsByValue(FILTER_NAMES, this.without.counts()),
            unfiltered: this.unfiltered,
        };
    }
}

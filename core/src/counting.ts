import type {Alternatives, Counts} from './api/nearby';
import {radiusInMetres} from './distance';
import type {MatchRecord, OfRecord} from './filterKinds';
import {COUNTED_FILTER_NAMES, FILTER_NAMES, FILTERS, type FilterName, type Filters} from './filters';
import {firstPosition, maskOf, withoutFirst} from './masks';
import {Matcher, settingOf} from './matching';
import {RADIUS_CHOICES_KM} from './searchChoices';

/** Counts the masks that hold each value of a vocabulary. */
class MaskCounter {
    private readonly counts: number[];

    constructor(private readonly vocabulary: readonly (string | number)[]) {
        this.counts = vocabulary.map(() => 0);
    }

    add(mask: number): void {
        for (let rest = mask; rest !== 0; rest = withoutFirst(rest)) {
            (this.counts[firstPosition(rest)] as number)++;
        }
    }

    /** Zeros are left out. */
    result(): Record<string, number> {
        const result: Record<string, number> = {};
        this.counts.forEach((count, position) => {
            if (count > 0) {
                result[this.vocabulary[position] as string] = count;
            }
        });
        return result;
    }
}

/** Counts what each option of one filter would give, the other filters staying as they are. */
class OptionCounter {
    readonly options: MaskCounter;
    private readonly otherFilters: number;
    private readonly optionsMet: OfRecord<number>;

    constructor(
        readonly name: FilterName,
        filters: Filters,
    ) {
        this.options = new MaskCounter(FILTERS[name].options);
        this.otherFilters = ~maskOf(FILTER_NAMES, [name]);
        this.optionsMet = FILTERS[name].optionsMet(settingOf(name, filters));
    }

    add(record: MatchRecord, distanceM: number, failing: number): void {
        if ((failing & this.otherFilters) === 0) {
            this.options.add(this.optionsMet(record, distanceM));
        }
    }
}

/** A list's total, and what each filter option would give. Add every menu within the radius. */
export class ListCounter {
    total = 0;
    private readonly matcher: Matcher;
    private readonly counters: OptionCounter[];

    constructor(filters: Filters) {
        this.matcher = new Matcher(filters);
        this.counters = COUNTED_FILTER_NAMES.map(name => new OptionCounter(name, filters));
    }

    /** Tells whether the menu matches. */
    add(record: MatchRecord, distanceM: number): boolean {
        const failing = this.matcher.failing(record, distanceM);
        for (const counter of this.counters) {
            counter.add(record, distanceM, failing);
        }
        this.total += Number(failing === 0);
        return failing === 0;
    }

    counts(): Counts {
        return Object.fromEntries(this.counters.map(({name, options}) => [name, options.result()])) as Counts;
    }
}

const RADII_M = RADIUS_CHOICES_KM.map(radiusInMetres);

/** What another radius, another budget or one filter less would give. Add every menu within the widest radius. */
export class AlternativesCounter {
    private readonly matcher: Matcher;
    private readonly filtersSet: number;
    private readonly radiusM: number;
    private readonly radii = new MaskCounter(RADIUS_CHOICES_KM);
    private readonly budgets: OptionCounter;
    private readonly without = new MaskCounter(FILTER_NAMES);
    private unfiltered = 0;

    constructor(filters: Filters, radiusKm: number) {
        this.matcher = new Matcher(filters);
        this.filtersSet = this.matcher.tests.reduce((mask, {bit}) => mask | bit, 0);
        this.radiusM = radiusInMetres(radiusKm);
        this.budgets = new OptionCounter('maxPrice', filters);
    }

    add(record: MatchRecord, distanceM: number): void {
        const failing = this.matcher.failing(record, distanceM);
        if (failing === 0) {
            this.radii.add(RADII_M.reduce((mask, radiusM, index) => mask | (Number(distanceM <= radiusM) << index), 0));
        }
        if (distanceM > this.radiusM) {
            return;
        }
        this.unfiltered++;
        this.budgets.add(record, distanceM, failing);
        const failsOneAtMost = withoutFirst(failing) === 0;
        if (failsOneAtMost) {
            this.without.add(failing || this.filtersSet);
        }
    }

    alternatives(): Omit<Alternatives, 'date'> {
        return {
            radiusKm: this.radii.result(),
            maxPrice: this.budgets.options.result(),
            without: this.without.result(),
            unfiltered: this.unfiltered,
        };
    }
}

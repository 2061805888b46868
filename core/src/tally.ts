import type {Alternatives, Counts, Filters} from './api/nearby';
import {radiusInMetres} from './distance';
import {
    dishTagsInPlay,
    failingGroups,
    GROUP,
    minutesNeeded,
    prepareFilter,
    type MatchRecord,
    type PreparedFilter,
} from './matching';
import {toCents} from './money';
import {BUDGET_CHOICES_EUROS, RADIUS_CHOICES_KM} from './searchChoices';
import {ATMOSPHERES, CUISINES, DISH_TAGS, READY_WITHIN_CHOICES} from './vocabulary';

/** The options of one group that would give something, each with how much. */
export type CountedOptions = [option: string | number, count: number][];

// Records count `times`, 0 or 1, where an `if` would do: a branch on the record would be mispredicted half the time.

/** How many records have each whole value, from 0 up. */
type Histogram = number[];

/** Copying zeros is several times faster than filling an array. */
const zeros: number[] = [];

function histogram(size: number): Histogram {
    while (zeros.length < size) {
        zeros.push(0);
    }
    return zeros.slice(0, size);
}

/** A place for each bit of a mask, by the number of zeros before it, and one for no bit. */
const BIT_PLACES = 33;

function countBits(bits: Histogram, mask: number, times: number): void {
    const second = mask & (mask - 1);
    (bits[Math.clz32(mask & -mask)] as number) += times;
    (bits[Math.clz32(second & -second)] as number) += times;
    for (let rest = second & (second - 1); rest !== 0; rest &= rest - 1) {
        (bits[Math.clz32(rest & -rest)] as number) += times;
    }
}

function splitMasks(masks: Histogram): Histogram {
    const bits = histogram(BIT_PLACES);
    for (let mask = 1; mask < masks.length; mask++) {
        if (masks[mask] !== 0) {
            countBits(bits, mask, masks[mask] as number);
        }
    }
    return bits;
}

function nonZeroCounts<Value extends string | number>(
    values: readonly Value[],
    countOf: (value: Value, index: number) => number,
): CountedOptions {
    const result: CountedOptions = [];
    values.forEach((value, index) => {
        const count = countOf(value, index);
        if (count > 0) {
            result.push([value, count]);
        }
    });
    return result;
}

function byValue(vocabulary: readonly string[], bits: Histogram): CountedOptions {
    return nonZeroCounts(vocabulary, (_value, bit) => bits[31 - bit] as number);
}

function countUpTo(counts: Histogram, last: number): number {
    let sum = 0;
    for (let value = 0; value <= last; value++) {
        sum += counts[value] as number;
    }
    return sum;
}

/** Counts amounts under each of some rising limits that they stay within. */
class LimitCounter {
    private readonly limits: number[];
    private readonly firstMet: Histogram;

    constructor(
        private readonly choices: readonly number[],
        toLimit: (choice: number) => number,
    ) {
        this.limits = choices.map(toLimit);
        this.firstMet = histogram(choices.length + 1);
    }

    add(amount: number): void {
        let step = 0;
        while (step < this.limits.length && amount > (this.limits[step] as number)) {
            step++;
        }
        (this.firstMet[step] as number)++;
    }

    result(): Record<string, number> {
        return Object.fromEntries(nonZeroCounts(this.choices, (_choice, step) => countUpTo(this.firstMet, step)));
    }
}

/** 1 if no other group than this one fails, else 0. */
function passesBut(group: number, failing: number): number {
    return +((failing & ~group) === 0);
}

const TOO_LONG_MINUTES = Math.max(...READY_WITHIN_CHOICES) + 1;

/** The total, and what each filter option would give. Add every menu within the radius. */
export class CountsTally {
    total = 0;
    private readonly filter: PreparedFilter;
    private readonly cuisineBits = histogram(BIT_PLACES);
    // The masks of a short vocabulary are counted whole, and split at the end.
    private readonly atmosphereMasks = histogram(1 << ATMOSPHERES.length);
    private readonly dishTagMasks = histogram(1 << DISH_TAGS.length);
    private readonly minutes = histogram(TOO_LONG_MINUTES + 1);

    constructor(filters: Filters) {
        this.filter = prepareFilter(filters);
    }

    /** Tells whether the menu matches. */
    add(record: MatchRecord, distanceM: number): boolean {
        const failing = failingGroups(record, distanceM, this.filter);
        const excess = minutesNeeded(record, distanceM) - TOO_LONG_MINUTES;
        const cappedMinutes = TOO_LONG_MINUTES + (excess & (excess >> 31));
        (this.atmosphereMasks[record.atmospheres] as number) += passesBut(GROUP.atmospheres, failing);
        (this.dishTagMasks[dishTagsInPlay(record, this.filter)] as number) += passesBut(GROUP.dishTags, failing);
        (this.minutes[cappedMinutes] as number) += passesBut(GROUP.readyWithin, failing);
        this.total += +(failing === 0);
        countBits(this.cuisineBits, record.cuisines, passesBut(GROUP.cuisines, failing));
        return failing === 0;
    }

    counts(): Counts {
        const groups = Object.entries(this.options()).map(([group, options]) => [group, Object.fromEntries(options)]);
        return Object.fromEntries(groups);
    }

    /** The counts as lists, which are much cheaper to make than objects whose keys differ each time. */
    options(): Record<keyof Counts, CountedOptions> {
        return {
            cuisines: byValue(CUISINES, this.cuisineBits),
            dishTags: byValue(DISH_TAGS, splitMasks(this.dishTagMasks)),
            atmospheres: byValue(ATMOSPHERES, splitMasks(this.atmosphereMasks)),
            readyWithin: nonZeroCounts(READY_WITHIN_CHOICES, limit => countUpTo(this.minutes, limit)),
        };
    }
}

/** What another radius, another budget or one filter less would give. Add every menu within the widest radius. */
export class AlternativesTally {
    private readonly filter: PreparedFilter;
    private readonly radiusM: number;
    private readonly radii = new LimitCounter(RADIUS_CHOICES_KM, radiusInMetres);
    private readonly budgets = new LimitCounter(BUDGET_CHOICES_EUROS, toCents);
    private readonly without = histogram(BIT_PLACES);
    private unfiltered = 0;

    constructor(filters: Filters, radiusKm: number) {
        this.filter = prepareFilter(filters);
        this.radiusM = radiusInMetres(radiusKm);
    }

    add(record: MatchRecord, distanceM: number): void {
        const failing = failingGroups(record, distanceM, this.filter);
        if (failing === 0) {
            this.radii.add(distanceM);
        }
        if (distanceM > this.radiusM) {
            return;
        }
        this.unfiltered++;
        if (passesBut(GROUP.maxPrice, failing)) {
            this.budgets.add(record.priceCents);
        }
        const failsOneAtMost = (failing & (failing - 1)) === 0;
        countBits(this.without, failing || this.filter.groups, +failsOneAtMost);
    }

    alternatives(): Omit<Alternatives, 'date'> {
        return {
            radiusKm: this.radii.result(),
            maxPrice: this.budgets.result(),
            without: Object.fromEntries(byValue(Object.keys(GROUP), this.without)),
            unfiltered: this.unfiltered,
        };
    }
}

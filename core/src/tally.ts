import type {Alternatives, Counts, Filters} from './api/nearby';
import {radiusInMetres} from './distance';
import {
    dishTagsInPlay,
    failingGroups,
    GROUP,
    groupsSet,
    minutesNeeded,
    prepareFilter,
    type MatchRecord,
    type PreparedFilter,
} from './matching';
import {toCents} from './money';
import {BUDGET_CHOICES_EUROS, RADIUS_CHOICES_KM} from './searchChoices';
import {ATMOSPHERES, CUISINES, DISH_TAGS, READY_WITHIN_CHOICES} from './vocabulary';

type CountByValue = Record<string, number>;

/** Counts records under each value of a vocabulary that their mask holds. */
class ValueCounter {
    private readonly counts: number[];

    constructor(private readonly vocabulary: readonly string[]) {
        this.counts = new Array<number>(vocabulary.length).fill(0);
    }

    add(mask: number, times = 1): void {
        for (let rest = mask; rest !== 0; rest &= rest - 1) {
            (this.counts[31 - Math.clz32(rest & -rest)] as number) += times;
        }
    }

    result(): CountByValue {
        const result: CountByValue = {};
        this.vocabulary.forEach((value, index) => {
            if (this.counts[index]) {
                result[value] = this.counts[index];
            }
        });
        return result;
    }
}

/** The same for a short vocabulary, with no branch per record: it counts whole masks, and splits them at the end. */
class MaskCounter {
    private readonly counts: number[];

    constructor(private readonly vocabulary: readonly string[]) {
        this.counts = new Array<number>(1 << vocabulary.length).fill(0);
    }

    add(mask: number): void {
        (this.counts[mask] as number)++;
    }

    result(): CountByValue {
        const values = new ValueCounter(this.vocabulary);
        this.counts.forEach((times, mask) => values.add(mask, times));
        return values.result();
    }
}

/** Counts amounts under each of some rising limits that they stay within. */
class LimitCounter {
    private readonly limits: number[];
    private readonly firstMet: number[];

    constructor(
        private readonly choices: readonly number[],
        toLimit: (choice: number) => number,
    ) {
        this.limits = choices.map(toLimit);
        this.firstMet = new Array<number>(choices.length + 1).fill(0);
    }

    add(amount: number): void {
        let step = 0;
        while (step < this.limits.length && amount > (this.limits[step] as number)) {
            step++;
        }
        (this.firstMet[step] as number)++;
    }

    result(): CountByValue {
        const result: CountByValue = {};
        let within = 0;
        this.choices.forEach((choice, index) => {
            within += this.firstMet[index] as number;
            if (within > 0) {
                result[choice] = within;
            }
        });
        return result;
    }
}

/** The total, and what each filter option would give. Add every menu within the radius. */
export class CountsTally {
    total = 0;
    private readonly filter: PreparedFilter;
    private readonly cuisines = new ValueCounter(CUISINES);
    private readonly atmospheres = new MaskCounter(ATMOSPHERES);
    private readonly dishTags = new MaskCounter(DISH_TAGS);
    private readonly readyWithin = new LimitCounter(READY_WITHIN_CHOICES, Number);

    constructor(filters: Filters) {
        this.filter = prepareFilter(filters);
    }

    /** Tells whether the menu matches. */
    add(record: MatchRecord, distanceM: number): boolean {
        const failing = failingGroups(record, distanceM, this.filter);
        if ((failing & ~GROUP.cuisines) === 0) {
            this.cuisines.add(record.cuisines);
        }
        if ((failing & ~GROUP.atmospheres) === 0) {
            this.atmospheres.add(record.atmospheres);
        }
        if ((failing & ~GROUP.dishTags) === 0) {
            this.dishTags.add(dishTagsInPlay(record, this.filter));
        }
        if ((failing & ~GROUP.readyWithin) === 0) {
            this.readyWithin.add(minutesNeeded(record, distanceM));
        }
        if (failing === 0) {
            this.total++;
        }
        return failing === 0;
    }

    counts(): Counts {
        return {
            cuisines: this.cuisines.result(),
            dishTags: this.dishTags.result(),
            atmospheres: this.atmospheres.result(),
            readyWithin: this.readyWithin.result(),
        };
    }
}

/** What another radius, another budget or one filter less would give. Add every menu within the widest radius. */
export class AlternativesTally {
    private readonly filter: PreparedFilter;
    private readonly groupsSet: number;
    private readonly radiusM: number;
    private readonly radii = new LimitCounter(RADIUS_CHOICES_KM, radiusInMetres);
    private readonly budgets = new LimitCounter(BUDGET_CHOICES_EUROS, toCents);
    private readonly without = new ValueCounter(Object.keys(GROUP));
    private unfiltered = 0;

    constructor(filters: Filters, radiusKm: number) {
        this.filter = prepareFilter(filters);
        this.groupsSet = groupsSet(this.filter);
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
        if ((failing & ~GROUP.maxPrice) === 0) {
            this.budgets.add(record.priceCents);
        }
        const failsOneAtMost = (failing & (failing - 1)) === 0;
        if (failsOneAtMost) {
            this.without.add(failing || this.groupsSet);
        }
    }

    alternatives(): Omit<Alternatives, 'date'> {
        return {
            radiusKm: this.radii.result(),
            maxPrice: this.budgets.result(),
            without: this.without.result(),
            unfiltered: this.unfiltered,
        };
    }
}

// The kinds of filter that filters.ts declares. Each says what to store of a menu, and how to test and count what was
// stored. They work on many records at a call, so that a search is a few tight loops.
import type {Menu} from './api/menus';
import type {Restaurant} from './api/restaurants';
import {walkMinutes} from './distance';
import {assertFitsMask, MaskCounter, maskOf, withoutFirst} from './masks';
import type {Records, Selection} from './records';
import {answersWish, readWish} from './wishes/wish';

type Read<Value> = (restaurant: Restaurant, menu: Menu | null) => Value;

/** What one search tells a filter. */
export interface FilterSetting {
    /** Where its own columns start among `columnValues`. */
    firstColumn: number;
    isSwitchedOn: boolean;
}

/** Adds `bit` to `failing` at the index of each record that fails. */
export type Test = (records: Records, failing: number[], bit: number) => void;

/** Counts, for each option, the records that would pass under that option alone. */
export interface OptionCounter {
    add(records: Records, selection: Selection): void;
    counts(): number[];
}

export interface Filter<Wanted, Switch extends string = never> {
    columnCount: number;
    /** Reduces a restaurant and its menu to that many 32-bit integers. */
    readColumns: Read<number[]>;
    /** A second key of `filters`, a boolean, that changes the filter's meaning. */
    switchName?: Switch;
    /** The values that are offered, each with its count. */
    options: readonly (string | number)[];
    /** Nothing, when `wanted` restricts nothing. */
    testFor(wanted: Wanted, setting: FilterSetting): Test | undefined;
    newCounter(setting: FilterSetting): OptionCounter;
}

interface Source<Value, Switch> {
    read: Read<Value>;
    /** What is read instead while a switch is on. */
    switched?: {name: Switch; read: Read<Value>};
}

/** One column, and a second for the switch. */
function columnsFor<Value, Switch extends string>(
    {read, switched}: Source<Value, Switch>,
    encode: (value: Value) => number,
): Pick<Filter<unknown, Switch>, 'columnCount' | 'readColumns' | 'switchName'> {
    const readers = switched ? [read, switched.read] : [read];
    return {
        columnCount: readers.length,
        readColumns: (restaurant, menu) => readers.map(each => encode(each(restaurant, menu))),
        switchName: switched?.name,
    };
}

function positionFor({firstColumn, isSwitchedOn}: FilterSetting): number {
    return isSwitchedOn ? firstColumn + 1 : firstColumn;
}

function setCounter(options: readonly string[], position: number): OptionCounter {
    const counter = new MaskCounter(options);
    return {
        add(records, selection) {
            const masks = records.column(position);
            selection.forEach(index => counter.add(masks[index] as number));
        },
        counts: () => counter.counts(),
    };
}

/** Passes what has any of the wanted values. */
export function anyOf<Value extends string, const Switch extends string = never>(
    options: readonly Value[],
    source: Source<Value[], Switch>,
): Filter<Value[], Switch> {
    assertFitsMask(options);
    return {
        ...columnsFor(source, values => maskOf(options, values)),
        options,
        testFor(wanted, setting) {
            if (wanted.length === 0) {
                return undefined;
            }
            const [position, mask] = [positionFor(setting), maskOf(options, wanted)];
            return (records, failing, bit) => {
                const masks = records.column(position);
                for (let index = 0; index < masks.length; index++) {
                    (failing[index] as number) |= bit * +(((masks[index] as number) & mask) === 0);
                }
            };
        },
        newCounter: setting => setCounter(options, positionFor(setting)),
    };
}

function hasAllTest(position: number, mask: number): Test {
    return (records, failing, bit) => {
        const masks = records.column(position);
        for (let index = 0; index < masks.length; index++) {
            (failing[index] as number) |= bit * +(((masks[index] as number) & mask) !== mask);
        }
    };
}

/** Passes what has all the wanted values. */
export function allOf<Value extends string>(
    options: readonly Value[],
    source: Source<Value[], never>,
): Filter<Value[]> {
    return {
        ...anyOf(options, source),
        testFor: (wanted, setting) =>
            wanted.length === 0 ? undefined : hasAllTest(positionFor(setting), maskOf(options, wanted)),
    };
}

/**
 * Passes what has one course with all the wanted values; with the switch on, each value may be on another course.
 * Its first column is the values of all the courses. Then comes one for each option, with a bit for each course.
 */
export function allInOneCourse<Value extends string, const Switch extends string>(
    options: readonly Value[],
    {read, apartSwitch}: {read: Read<Value[][]>; apartSwitch: Switch},
): Filter<Value[], Switch> {
    assertFitsMask(options);
    return {
        options,
        switchName: apartSwitch,
        columnCount: 1 + options.length,
        readColumns(restaurant, menu) {
            const courses = read(restaurant, menu);
            const coursesWith = (option: Value): number =>
                maskOf(
                    courses,
                    courses.filter(values => values.includes(option)),
                );
            return [courses.reduce((mask, values) => mask | maskOf(options, values), 0), ...options.map(coursesWith)];
        },
        testFor(wanted, {firstColumn, isSwitchedOn}) {
            if (wanted.length === 0) {
                return undefined;
            }
            if (isSwitchedOn) {
                return hasAllTest(firstColumn, maskOf(options, wanted));
            }
            const positions = wanted.map(value => firstColumn + 1 + options.indexOf(value));
            return (records, failing, bit) => {
                const columns = positions.map(position => records.column(position));
                for (let index = 0; index < records.length; index++) {
                    const courses = columns.reduce((some, column) => some & (column[index] as number), ~0);
                    (failing[index] as number) |= bit * +(courses === 0);
                }
            };
        },
        newCounter: ({firstColumn}) => setCounter(options, firstColumn),
    };
}

/** Beyond every limit. */
const UNKNOWN_AMOUNT = 1e9;

interface Amount<Switch> extends Source<number | null | undefined, Switch> {
    /** Turns an amount or a limit into a whole number. */
    toWhole?: (amount: number) => number;
    /** Whether the minutes of the walk there are added to the amount. */
    plusWalk?: boolean;
}

/** Passes what has an amount of the wanted limit or less. An unknown amount passes no limit. */
export function atMost<const Switch extends string = never>(
    options: readonly number[],
    {toWhole = Math.round, plusWalk = false, ...source}: Amount<Switch>,
): Filter<number | null, Switch> {
    const limits = options.map(option => toWhole(option));
    return {
        ...columnsFor(source, amount => (typeof amount === 'number' ? toWhole(amount) : UNKNOWN_AMOUNT)),
        options,
        testFor(wanted, setting) {
            if (wanted === null) {
                return undefined;
            }
            const [position, limit] = [positionFor(setting), toWhole(wanted)];
            return (records, failing, bit) => {
                const amounts = records.column(position);
                for (let index = 0; index < amounts.length; index++) {
                    const amount = (amounts[index] as number) + (plusWalk ? walkAt(records, index) : 0);
                    (failing[index] as number) |= bit * +(amount > limit);
                }
            };
        },
        newCounter(setting) {
            const position = positionFor(setting);
            const counter = new LimitCounter(limits);
            return {
                add(records, selection) {
                    const amounts = records.column(position);
                    selection.forEach(index =>
                        counter.add((amounts[index] as number) + (plusWalk ? walkAt(records, index) : 0)),
                    );
                },
                counts: () => counter.counts(),
            };
        },
    };
}

function walkAt({distancesM}: Records, index: number): number {
    return walkMinutes(distancesM[index] as number);
}

/** Counts the amounts that stay within each of some rising limits. */
export class LimitCounter {
    /** By how many of the limits an amount exceeds. */
    private readonly exceeding: number[];

    constructor(private readonly limits: number[]) {
        this.exceeding = new Array<number>(limits.length + 1).fill(0);
    }

    add(amount: number): void {
        (this.exceeding[this.limits.reduce((count, limit) => count + +(amount > limit), 0)] as number)++;
    }

    counts(): number[] {
        let within = 0;
        return this.limits.map((_, position) => (within += this.exceeding[position] as number));
    }
}

/** Passes what answers a wish in words. */
export const wishInWords: Filter<string> = {
    columnCount: 0,
    readColumns: () => [],
    options: [],
    testFor(text) {
        if (text.trim() === '') {
            return undefined;
        }
        const wish = readWish(text);
        return (records, failing, bit) => {
            for (let index = 0; index < records.length; index++) {
                // One that fails two other filters is in no count, and this test is by far the slowest.
                if (
                    withoutFirst(failing[index] as number) === 0 &&
                    !answersWish(records.searchableTextAt(index), wish)
                ) {
                    (failing[index] as number) |= bit;
                }
            }
        };
    },
    newCounter: () => ({add: () => undefined, counts: () => []}),
};

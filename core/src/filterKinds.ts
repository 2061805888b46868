// The kinds of filter that filters.ts declares. Each says what to store of a menu, and how to test what was stored.
import type {Menu} from './api/menus';
import type {Restaurant} from './api/restaurants';
import {assertFitsMask, maskOf} from './masks';
import {searchableText} from './wishes/searchableText';
import {answersWish, readWish} from './wishes/wish';

type Read<Value> = (restaurant: Restaurant, menu: Menu | null) => Value;

/** Reduces a restaurant and its menu to one 32-bit integer. */
export type Column = Read<number>;

/** A restaurant and its menu, reduced to what the filters test. */
export interface MatchRecord {
    /** The value of the column at that position in `COLUMNS`. */
    valueAt(position: number): number;
    readonly words: string;
}

export type OfRecord<Result> = (record: MatchRecord, distanceM: number) => Result;

/** What one search tells a filter. */
export interface FilterSetting {
    positionOf: (column: Column) => number;
    isSwitchedOn: boolean;
}

export interface Filter<Wanted, Switch extends string = never> {
    columns: Column[];
    /** A second key of `filters`, a boolean, that changes the filter's meaning. */
    switchName?: Switch;
    /** The values that are offered, each with its count. */
    options: readonly (string | number)[];
    /** Nothing, when `wanted` restricts nothing. */
    testFor(wanted: Wanted, setting: FilterSetting): OfRecord<boolean> | undefined;
    /** The options under each of which, alone, a record would pass, as a mask. */
    optionsMet(setting: FilterSetting): OfRecord<number>;
}

export interface SetFilter<Value extends string, Switch extends string = never> extends Filter<Value[], Switch> {
    options: readonly Value[];
}

interface Source<Value, Switch> {
    read: Read<Value>;
    /** What is read instead while a switch is on. */
    switched?: {name: Switch; read: Read<Value>};
}

interface Stored<Switch> {
    columns: Column[];
    switchName?: Switch;
    positionFor: (setting: FilterSetting) => number;
}

function store<Value, Switch>(
    {read, switched}: Source<Value, Switch>,
    encode: (value: Value) => number,
): Stored<Switch> {
    const usual: Column = (restaurant, menu) => encode(read(restaurant, menu));
    const other: Column = switched ? (restaurant, menu) => encode(switched.read(restaurant, menu)) : usual;
    return {
        columns: switched ? [usual, other] : [usual],
        switchName: switched?.name,
        positionFor: ({positionOf, isSwitchedOn}) => positionOf(isSwitchedOn ? other : usual),
    };
}

/** Passes what has any of the wanted values. */
export function anyOf<Value extends string, const Switch extends string = never>(
    options: readonly Value[],
    source: Source<Value[], Switch>,
): SetFilter<Value, Switch> {
    assertFitsMask(options);
    const {positionFor, ...stored} = store(source, values => maskOf(options, values));
    return {
        ...stored,
        options,
        testFor(wanted, setting) {
            const [position, mask] = [positionFor(setting), maskOf(options, wanted)];
            return mask === 0 ? undefined : record => (record.valueAt(position) & mask) !== 0;
        },
        optionsMet(setting) {
            const position = positionFor(setting);
            return record => record.valueAt(position);
        },
    };
}

/** Beyond every limit. */
const UNKNOWN_AMOUNT = 1e9;

interface Amount<Switch> extends Source<number | null | undefined, Switch> {
    /** Turns an amount or a limit into a whole number. */
    toWhole?: (amount: number) => number;
    /** What the way there adds to the amount. */
    forDistance?: (distanceM: number) => number;
}

/** Passes what has an amount of the wanted limit or less. An unknown amount passes no limit. */
export function atMost<const Switch extends string = never>(
    options: readonly number[],
    {toWhole = Math.round, forDistance, ...source}: Amount<Switch>,
): Filter<number | null, Switch> {
    assertFitsMask(options);
    const limits = options.map(option => toWhole(option));
    const {positionFor, ...stored} = store(source, amount =>
        typeof amount === 'number' ? toWhole(amount) : UNKNOWN_AMOUNT,
    );
    const amountOf = (record: MatchRecord, position: number, distanceM: number): number =>
        record.valueAt(position) + (forDistance ? forDistance(distanceM) : 0);
    return {
        ...stored,
        options,
        testFor(wanted, setting) {
            if (wanted === null) {
                return undefined;
            }
            const [position, limit] = [positionFor(setting), toWhole(wanted)];
            return (record, distanceM) => amountOf(record, position, distanceM) <= limit;
        },
        optionsMet(setting) {
            const position = positionFor(setting);
            return (record, distanceM) => {
                const amount = amountOf(record, position, distanceM);
                return limits.reduce((mask, limit, index) => mask | (Number(amount <= limit) << index), 0);
            };
        },
    };
}

/** The `words` of a record. */
export function wordsOf(restaurant: Restaurant, menu: Menu | null): string {
    return searchableText(restaurant, menu?.courses ?? []);
}

/** Passes what answers a wish in words. */
export const wishInWords: Filter<string> = {
    columns: [],
    options: [],
    testFor(text) {
        const wish = readWish(text);
        return text.trim() === '' ? undefined : ({words}) => answersWish(words, wish);
    },
    optionsMet: () => () => 0,
};

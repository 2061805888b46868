import type {Course} from './api/menus';
import {anyOf, atMost, wishInWords, type Filter} from './filterKinds';
import {assertFitsMask} from './masks';
import {toCents} from './money';
import {BUDGET_CHOICES_EUROS} from './searchChoices';
import {ATMOSPHERES, CUISINES, DISH_TAGS, READY_WITHIN_CHOICES, type DishTag} from './vocabulary';

function dishTagsOf(courses: Course[] = []): DishTag[] {
    return courses.flatMap(course => course.dishTags);
}

export function mainDishTagsOf(courses: Course[] = []): DishTag[] {
    return dishTagsOf(courses.filter(course => course.type === 'main'));
}

/** Every filter. Matching, counts, the search index's columns and the request's schema all follow from this. */
export const FILTERS = {
    cuisines: anyOf(CUISINES, {read: restaurant => restaurant.cuisines}),
    dishTags: anyOf(DISH_TAGS, {
        read: (_, menu) => dishTagsOf(menu?.courses),
        switched: {name: 'mainOnly', read: (_, menu) => mainDishTagsOf(menu?.courses)},
    }),
    atmospheres: anyOf(ATMOSPHERES, {read: restaurant => restaurant.atmospheres}),
    maxPrice: atMost(BUDGET_CHOICES_EUROS, {read: (_, menu) => menu?.price, toWhole: toCents}),
    readyWithin: atMost(READY_WITHIN_CHOICES, {
        read: restaurant => restaurant.avgLunchMinutes,
        plusWalk: true,
    }),
    text: wishInWords,
};

export type FilterName = keyof typeof FILTERS;
export type SwitchName = NonNullable<(typeof FILTERS)[FilterName]['switchName']>;

/** What a diner asks for. */
export type Filters = {[Name in FilterName]?: Parameters<(typeof FILTERS)[Name]['testFor']>[0]} & {
    [Name in SwitchName]?: boolean;
};

export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];
assertFitsMask(FILTER_NAMES);

/** Those whose options a list's answer counts. Budgets are counted among its alternatives. */
export type CountedFilterName = Exclude<FilterName, 'maxPrice' | 'text'>;
export const COUNTED_FILTER_NAMES = FILTER_NAMES.filter(name => name !== 'maxPrice' && name !== 'text');

/** For code that treats every filter alike. */
export function filterNamed(name: FilterName): Filter<unknown, SwitchName> {
    return FILTERS[name];
}

export const COLUMNS = FILTER_NAMES.flatMap(name => FILTERS[name].columns);

import type {Course, Menu} from './api/menus';
import type {Restaurant} from './api/restaurants';
import {dietsOf, tagsOf} from './courses';
import {allInOneCourse, allOf, anyOf, atMost, wishInWords, type Filter, type FilterSetting} from './filterKinds';
import {assertFitsMask} from './masks';
import {toCents} from './money';
import {comparedPrice} from './prices';
import {BUDGET_CHOICES_EUROS} from './searchChoices';
import {ATMOSPHERES, CUISINES, DIETS, DISH_TAGS, READY_WITHIN_CHOICES, SERVICES, type DishTag} from './vocabulary';

function dishTagsOf(courses: Course[] = []): DishTag[] {
    return DISH_TAGS.filter(tag => courses.some(course => tagsOf(course).includes(tag)));
}

export function mainsOf(courses: Course[] = []): Course[] {
    return courses.filter(course => course.type === 'main');
}

export function mainDishTagsOf(courses?: Course[]): DishTag[] {
    return dishTagsOf(mainsOf(courses));
}

/** Every filter. Matching, counts, the search index's columns and the request's schema all follow from this. */
export const FILTERS = {
    cuisines: anyOf(CUISINES, {read: restaurant => restaurant.cuisines}),
    dishTags: anyOf(DISH_TAGS, {
        read: (_, menu) => dishTagsOf(menu?.courses),
        switched: {name: 'mainOnly', read: (_, menu) => mainDishTagsOf(menu?.courses)},
    }),
    atmospheres: anyOf(ATMOSPHERES, {read: restaurant => restaurant.atmospheres}),
    diets: allInOneCourse(DIETS, {read: (_, menu) => mainsOf(menu?.courses).map(dietsOf), apartSwitch: 'dietsApart'}),
    services: allOf(SERVICES, {read: restaurant => restaurant.services}),
    maxPrice: atMost(BUDGET_CHOICES_EUROS, {
        read: (_, menu) => menu?.price,
        switched: {name: 'anyPrice', read: (_, menu) => menu && comparedPrice(menu, {anyPrice: true})},
        toWhole: toCents,
    }),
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

function countColumns(names: FilterName[]): number {
    return names.reduce((count, name) => count + FILTERS[name].columnCount, 0);
}

export const COLUMN_COUNT = countColumns(FILTER_NAMES);

const FIRST_COLUMNS = new Map(FILTER_NAMES.map((name, index) => [name, countColumns(FILTER_NAMES.slice(0, index))]));

/** What the filters keep of a restaurant and its menu: the columns of each in turn. */
export function columnValues(restaurant: Restaurant, menu: Menu | null): number[] {
    const values: number[] = [];
    FILTER_NAMES.forEach(name => values.push(...FILTERS[name].readColumns(restaurant, menu)));
    return values;
}

export function settingOf(name: FilterName, filters: Filters): FilterSetting {
    const {switchName} = filterNamed(name);
    return {
        firstColumn: FIRST_COLUMNS.get(name) as number,
        isSwitchedOn: switchName !== undefined && filters[switchName] === true,
    };
}

import type {Menu} from './api/menus';
import type {Filters} from './api/nearby';
import type {Restaurant} from './api/restaurants';
import {walkMinutes} from './distance';
import {fold, foldedWords} from './folding';
import {toCents} from './money';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from './vocabulary';

/** The filter groups, one bit each, in rising order. */
export const GROUP = {cuisines: 1, atmospheres: 2, dishTags: 4, maxPrice: 8, readyWithin: 16, text: 32} as const;

/** What matching needs of a restaurant and its menu. Sets are bit masks over their vocabulary. */
export interface MatchRecord {
    cuisines: number;
    atmospheres: number;
    dishTags: number;
    mainDishTags: number;
    priceCents: number;
    lunchMinutes: number;
    /** The folded names of the restaurant and its dishes, each word after a space. */
    words: string;
}

export interface PreparedFilter {
    cuisines: number;
    atmospheres: number;
    dishTags: number;
    mainOnly: boolean;
    maxPriceCents: number;
    readyWithin: number;
    /** Each after a space, so that it matches the start of a word: "riz" is not in "chorizo". */
    words: string[];
}

// Both stay small integers, which V8 stores unboxed. No menu fails any price filter and passes the lack of one.
const NO_LIMIT = 2 ** 30 - 1;
const NO_PRICE = NO_LIMIT;

export function maskOf<Value>(vocabulary: readonly Value[], values: readonly Value[] = []): number {
    return values.reduce((mask, value) => mask | (1 << vocabulary.indexOf(value)), 0);
}

export function toMatchRecord(
    restaurant: Pick<Restaurant, 'name' | 'cuisines' | 'atmospheres' | 'avgLunchMinutes'>,
    menu: Pick<Menu, 'courses' | 'price'> | null,
): MatchRecord {
    const courses = menu?.courses ?? [];
    const tagsOf = (some: typeof courses): number =>
        maskOf(
            DISH_TAGS,
            some.flatMap(course => course.dishTags),
        );
    return {
        cuisines: maskOf(CUISINES, restaurant.cuisines),
        atmospheres: maskOf(ATMOSPHERES, restaurant.atmospheres),
        dishTags: tagsOf(courses),
        mainDishTags: tagsOf(courses.filter(course => course.type === 'main')),
        priceCents: typeof menu?.price === 'number' ? toCents(menu.price) : NO_PRICE,
        lunchMinutes: restaurant.avgLunchMinutes,
        words: ` ${fold([restaurant.name, ...courses.map(course => course.name)].join(' '))}`,
    };
}

export function prepareFilter(filters: Filters): PreparedFilter {
    return {
        cuisines: maskOf(CUISINES, filters.cuisines),
        atmospheres: maskOf(ATMOSPHERES, filters.atmospheres),
        dishTags: maskOf(DISH_TAGS, filters.dishTags),
        mainOnly: filters.mainOnly ?? false,
        maxPriceCents: typeof filters.maxPrice === 'number' ? toCents(filters.maxPrice) : NO_LIMIT,
        readyWithin: filters.readyWithin ?? NO_LIMIT,
        words: filters.text ? foldedWords(filters.text).map(word => ` ${word}`) : [],
    };
}

/** The groups that the filter restricts, as `GROUP` bits. */
export function groupsSet(filter: PreparedFilter): number {
    return (
        (filter.cuisines && GROUP.cuisines) |
        (filter.atmospheres && GROUP.atmospheres) |
        (filter.dishTags && GROUP.dishTags) |
        (filter.maxPriceCents === NO_LIMIT ? 0 : GROUP.maxPrice) |
        (filter.readyWithin === NO_LIMIT ? 0 : GROUP.readyWithin) |
        (filter.words.length && GROUP.text)
    );
}

/** The dish tags that the filter looks at. */
export function dishTagsInPlay(record: MatchRecord, filter: PreparedFilter): number {
    return filter.mainOnly ? record.mainDishTags : record.dishTags;
}

export function minutesNeeded(record: MatchRecord, distanceM: number): number {
    return record.lunchMinutes + walkMinutes(distanceM);
}

/** The groups that the record fails, as `GROUP` bits. None is a match; exactly one feeds that group's counts. */
export function failingGroups(record: MatchRecord, distanceM: number, filter: PreparedFilter): number {
    let failing = 0;
    if (filter.cuisines !== 0 && (record.cuisines & filter.cuisines) === 0) {
        failing |= GROUP.cuisines;
    }
    if (filter.atmospheres !== 0 && (record.atmospheres & filter.atmospheres) === 0) {
        failing |= GROUP.atmospheres;
    }
    if (filter.dishTags !== 0 && (dishTagsInPlay(record, filter) & filter.dishTags) === 0) {
        failing |= GROUP.dishTags;
    }
    if (record.priceCents > filter.maxPriceCents) {
        failing |= GROUP.maxPrice;
    }
    if (minutesNeeded(record, distanceM) > filter.readyWithin) {
        failing |= GROUP.readyWithin;
    }
    for (const word of filter.words) {
        if (!record.words.includes(word)) {
            return failing | GROUP.text;
        }
    }
    return failing;
}

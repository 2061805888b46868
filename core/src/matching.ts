import type {Menu} from './api/menus';
import type {Filters} from './api/nearby';
import type {Restaurant} from './api/restaurants';
import {walkMinutes} from './distance';
import {foldedWords} from './folding';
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
    /** The folded names of the restaurant and its dishes, as `markedWords` writes them. */
    words: string;
}

export interface PreparedFilter {
    /** Those that it restricts, as `GROUP` bits. */
    groups: number;
    cuisines: number;
    atmospheres: number;
    dishTags: number;
    mainOnly: boolean;
    maxPriceCents: number;
    readyWithin: number;
    words: string[];
}

// Both stay small integers, which V8 stores unboxed. No menu fails any price filter and passes the lack of one.
const NO_LIMIT = 2 ** 30 - 1;
const NO_PRICE = NO_LIMIT;

export function maskOf<Value>(vocabulary: readonly Value[], values: readonly Value[] = []): number {
    return values.reduce((mask, value) => mask | (1 << vocabulary.indexOf(value)), 0);
}

/**
 * Marks where each word starts, so that "Riz" is not found in "Chorizo": by a capital, which a search skips to far
 * sooner than to a space, or by a space where the word starts with no Latin letter.
 */
function markedWords(text: string): string[] {
    return foldedWords(text).map(word => {
        const initial = word.charAt(0);
        return initial >= 'a' && initial <= 'z' ? initial.toUpperCase() + word.slice(1) : ` ${word}`;
    });
}

export function toMatchRecord(
    restaurant: Pick<Restaurant, 'name' | 'cuisines' | 'atmospheres' | 'avgLunchMinutes'>,
    menu: Pick<Menu, 'courses' | 'price'> | null,
): MatchRecord {
    const courses = menu?.courses ?? [];
    const tagsOf = (some: typeof courses): number =>
        some.reduce((mask, course) => mask | maskOf(DISH_TAGS, course.dishTags), 0);
    return {
        cuisines: maskOf(CUISINES, restaurant.cuisines),
        atmospheres: maskOf(ATMOSPHERES, restaurant.atmospheres),
        dishTags: tagsOf(courses),
        mainDishTags: tagsOf(courses.filter(course => course.type === 'main')),
        priceCents: typeof menu?.price === 'number' ? toCents(menu.price) : NO_PRICE,
        lunchMinutes: restaurant.avgLunchMinutes,
        words: markedWords([restaurant.name, ...courses.map(course => course.name)].join(' ')).join(''),
    };
}

export function prepareFilter(filters: Filters): PreparedFilter {
    const cuisines = maskOf(CUISINES, filters.cuisines);
    const atmospheres = maskOf(ATMOSPHERES, filters.atmospheres);
    const dishTags = maskOf(DISH_TAGS, filters.dishTags);
    const words = filters.text ? markedWords(filters.text) : [];
    const maxPriceCents = typeof filters.maxPrice === 'number' ? toCents(filters.maxPrice) : NO_LIMIT;
    const readyWithin = filters.readyWithin ?? NO_LIMIT;
    return {
        groups:
            (cuisines && GROUP.cuisines) |
            (atmospheres && GROUP.atmospheres) |
            (dishTags && GROUP.dishTags) |
            (maxPriceCents === NO_LIMIT ? 0 : GROUP.maxPrice) |
            (readyWithin === NO_LIMIT ? 0 : GROUP.readyWithin) |
            (words.length && GROUP.text),
        cuisines,
        atmospheres,
        dishTags,
        mainOnly: filters.mainOnly ?? false,
        maxPriceCents,
        readyWithin,
        words,
    };
}

/** The dish tags that the filter looks at. */
export function dishTagsInPlay(record: MatchRecord, filter: PreparedFilter): number {
    return filter.mainOnly ? record.mainDishTags : record.dishTags;
}

export function minutesNeeded(record: MatchRecord, distanceM: number): number {
    return record.lunchMinutes + walkMinutes(distanceM);
}

function lacksAWord({words}: MatchRecord, filter: PreparedFilter): boolean {
    return filter.words.some(word => !words.includes(word));
}

/**
 * The groups that the record fails, as `GROUP` bits. None is a match; exactly one feeds that group's counts.
 * It branches on the filter alone: a branch on the record would be mispredicted half the time.
 */
export function failingGroups(record: MatchRecord, distanceM: number, filter: PreparedFilter): number {
    const failing =
        (+((record.cuisines & filter.cuisines) === 0) * GROUP.cuisines) |
        (+((record.atmospheres & filter.atmospheres) === 0) * GROUP.atmospheres) |
        (+((dishTagsInPlay(record, filter) & filter.dishTags) === 0) * GROUP.dishTags) |
        (+(record.priceCents > filter.maxPriceCents) * GROUP.maxPrice) |
        (+(minutesNeeded(record, distanceM) > filter.readyWithin) * GROUP.readyWithin);
    const {groups} = filter;
    return (failing & groups) | ((groups & GROUP.text) === 0 ? 0 : +lacksAWord(record, filter) * GROUP.text);
}

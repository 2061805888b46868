// The menus that the device keeps, so that Nearby opens at once and can be searched offline.
import type {Menu} from '@dailymenu/core/api/menus';
import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {inListOrder, listCards} from '@dailymenu/core/cardSearch';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {hashKey} from '@tanstack/react-query';
import * as v from 'valibot';
import {useClock} from '../services/clock';
import {savedAnswer} from '../services/savedFormat';
import {accountStore} from '../services/stores';
import {favouriteIds} from './savedIds';
import type {ListSearch} from './search';

/** About 200 kB. */
const MENUS_KEPT = 200;

export interface Listing {
    /** The day that the menus are for. */
    date: string;
    /** When the server gave the oldest of the items, as HH:MM in Paris. */
    time: string;
    /** The day of that time, for saved menus. */
    readOn?: string;
    /** The first matches, with no gap, unless the total is unknown. */
    items: NearbyItem[];
    /** Unknown when the items were picked from the answers to other searches. */
    total?: number;
    /** The wish that the items answer, when a slip was corrected. */
    correctedText?: string;
}

/** Those of earlier searches say when they were read. */
type SavedItem = NearbyItem & {time?: string};

/** The menus of all the searches made on `date`, for that day or a later one. The first `listed` of them answered the last search. */
interface SavedMenus extends Listing {
    items: SavedItem[];
    lastSearch: string;
    listed: number;
}

export const savedRestaurantSchema = savedAnswer<Restaurant>({
    id: v.string(),
    lat: v.number(),
    lon: v.number(),
    cuisines: v.array(v.string()),
});
export const savedMenuSchema = savedAnswer<Menu>({
    id: v.string(),
    courses: v.array(v.object({name: v.string(), dishTags: v.array(v.string())})),
});
const itemSchema = savedAnswer<SavedItem>({restaurant: savedRestaurantSchema, menu: savedMenuSchema});
const savedSchema = v.object({
    date: v.string(),
    time: v.string(),
    items: v.array(itemSchema),
    total: v.optional(v.number()),
    correctedText: v.optional(v.string()),
    lastSearch: v.string(),
    listed: v.number(),
});

export const useSavedMenus = accountStore<SavedMenus>('menus', savedSchema, {
    date: '',
    time: '',
    items: [],
    lastSearch: '',
    listed: 0,
});

/** Tells whether a listing goes far enough, in its order, to have held a match, had it been on offer. */
export function reachedBy({items, total}: Listing, search: ListSearch): (match: NearbyItem) => boolean {
    const last = items.at(-1);
    const compare = inListOrder(search, favouriteIds());
    return match => total !== undefined && (!last || items.length >= total || compare(match, last) <= 0);
}

/** Adds an answer to the saved menus, less those that it would have listed if they were still on offer. */
export function saveListing(search: ListSearch, listing: Listing): void {
    const saved = useSavedMenus.getState();
    const today = search.date ? useClock.getState().today : listing.date;
    const earlier = saved.date === today ? saved.items : [];
    const expected = listCards(earlier, {...search, date: listing.date});
    const covered =
        expected.correctedText === listing.correctedText ? expected.items.filter(reachedBy(listing, search)) : [];
    const superseded = new Set([...covered, ...listing.items].map(item => item.restaurant.id));
    const others = earlier
        .filter(item => item.menu.date !== listing.date || !superseded.has(item.restaurant.id))
        .map(item => ({time: saved.time, ...item}))
        // A look at the week ahead must not push today's menus out.
        .sort((one, other) => Number(other.menu.date === today) - Number(one.menu.date === today));
    useSavedMenus.setState({
        date: today,
        time: listing.time,
        total: listing.total,
        correctedText: listing.correctedText,
        items: [...listing.items, ...others].slice(0, MENUS_KEPT),
        lastSearch: hashKey([search]),
        // A start renews them all before it shows anything new.
        listed: Math.min(listing.items.length, MAX_PAGE_SIZE),
    });
}

/** The searched day. For today, with none of its menus saved, it is the day of the last visit. */
export function savedDayFor(search: Search): string {
    const {date, items} = useSavedMenus.getState();
    const {today} = useClock.getState();
    return search.date ?? (items.some(({menu}) => menu.date === today) ? today : date);
}

export function searchSaved(search: ListSearch): Listing {
    const {date: readOn, time, items, total, correctedText, lastSearch, listed} = useSavedMenus.getState();
    const date = savedDayFor(search);
    if (lastSearch === hashKey([search]) && date === (search.date ?? readOn)) {
        return {date, readOn, time, total, correctedText, items: items.slice(0, listed)};
    }
    const found = listCards(items, {...search, date}, favouriteIds());
    const [oldest = time] = found.items.map(item => item.time ?? time).sort();
    return {...found, date, readOn, time: oldest};
}

// The menus that the device keeps, so that Nearby opens at once and can be searched offline.
import type {Menu} from '@dailymenu/core/api/menus';
import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {matchesSearch} from '@dailymenu/core/cardSearch';
import {distanceM, walkMinutes} from '@dailymenu/core/distance';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {byDistanceThenId} from '@dailymenu/core/listOrder';
import {hashKey} from '@tanstack/react-query';
import * as v from 'valibot';
import {savedAnswer} from '../services/savedFormat';
import {accountStore} from '../services/stores';

/** About 200 kB. */
const MENUS_KEPT = 200;

export interface Listing {
    /** The day that the menus are for. */
    date: string;
    /** When the server gave the oldest of the items, as HH:MM in Paris. */
    time: string;
    /** The nearest matches, with no gap, unless the total is unknown. */
    items: NearbyItem[];
    /** Unknown when the items were picked from the answers to other searches. */
    total?: number;
}

/** Those of earlier searches say when they were read. */
type SavedItem = NearbyItem & {time?: string};

/** The menus of all the searches of one day. The first `listed` of them answered the last search. */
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

/** Whether a listing goes far enough to have held that match, had it been on offer. */
export function reaches({items, total}: Listing, match: NearbyItem): boolean {
    const last = items.at(-1);
    return total !== undefined && (!last || items.length >= total || byDistanceThenId(match, last) <= 0);
}

function measuredFrom<Item extends NearbyItem>(search: Search, items: Item[]): Item[] {
    return items.map(item => {
        const metres = distanceM(search, item.restaurant);
        return {...item, distanceM: metres, walkMinutes: walkMinutes(metres)};
    });
}

function matching(search: Search, items: SavedItem[]): SavedItem[] {
    return measuredFrom(search, items.filter(matchesSearch(search))).sort(byDistanceThenId);
}

/** Adds an answer to the day's menus, less those that it would have listed if they were still on offer. */
export function saveListing(search: Search, listing: Listing): void {
    const saved = useSavedMenus.getState();
    const earlier = saved.date === listing.date ? saved.items : [];
    const covered = matching(search, earlier).filter(item => reaches(listing, item));
    const superseded = new Set([...covered, ...listing.items].map(item => item.restaurant.id));
    const others = earlier
        .filter(item => !superseded.has(item.restaurant.id))
        .map(item => ({time: saved.time, ...item}));
    useSavedMenus.setState({
        ...listing,
        items: [...listing.items, ...others].slice(0, MENUS_KEPT),
        lastSearch: hashKey([search]),
        // A start renews them all before it shows anything new.
        listed: Math.min(listing.items.length, MAX_PAGE_SIZE),
    });
}

export function searchSaved(search: Search, {date, time, items, total, lastSearch, listed}: SavedMenus): Listing {
    if (lastSearch === hashKey([search])) {
        return {date, time, total, items: items.slice(0, listed)};
    }
    const matches = matching(search, items);
    const [oldest = time] = matches.map(item => item.time ?? time).sort();
    return {date, time: oldest, items: matches};
}

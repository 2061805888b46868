// The menus that the device keeps, so that Nearby opens at once and can be searched offline.
import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import {distanceM, walkMinutes} from '@dailymenu/core/distance';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {byDistanceThenId} from '@dailymenu/core/listOrder';
import {matchesSearch} from '@dailymenu/core/matching';
import {hashKey} from '@tanstack/react-query';
import * as v from 'valibot';
import {savedAnswer} from '../services/savedFormat';
import {accountStore} from '../services/stores';

/** About 200 kB. */
const MENUS_KEPT = 200;

export interface Listing {
    /** The day that the menus are for. */
    date: string;
    /** When the server answered, as HH:MM in Paris. */
    time: string;
    /** The nearest matches, with no gap, unless the total is unknown. */
    items: NearbyItem[];
    /** Unknown when the items were picked from the answers to other searches. */
    total?: number;
}

/** The menus of all the searches of one day. The first `listed` of them answered the last search. */
type SavedMenus = Listing & {lastSearch: string; listed: number};

const itemSchema = savedAnswer<NearbyItem>({
    restaurant: v.object({id: v.string(), lat: v.number(), lon: v.number(), cuisines: v.array(v.string())}),
    menu: v.object({id: v.string(), courses: v.array(v.object({name: v.string(), dishTags: v.array(v.string())}))}),
});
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

export function measuredFrom(search: Search, items: NearbyItem[]): NearbyItem[] {
    return items.map(item => {
        const metres = distanceM(search, item.restaurant);
        return {...item, distanceM: metres, walkMinutes: walkMinutes(metres)};
    });
}

function matching(search: Search, items: NearbyItem[]): NearbyItem[] {
    return measuredFrom(search, items.filter(matchesSearch(search))).sort(byDistanceThenId);
}

/** Adds an answer to the day's menus, less those that it would have listed if they were still on offer. */
export function saveListing(search: Search, listing: Listing): void {
    const saved = useSavedMenus.getState();
    const earlier = saved.date === listing.date ? saved.items : [];
    const covered = matching(search, earlier).filter(item => reaches(listing, item));
    const superseded = new Set([...covered, ...listing.items].map(item => item.restaurant.id));
    const others = earlier.filter(item => !superseded.has(item.restaurant.id));
    useSavedMenus.setState({
        ...listing,
        items: [...listing.items, ...others].slice(0, MENUS_KEPT),
        lastSearch: hashKey([search]),
        // No more than one request can renew.
        listed: Math.min(listing.items.length, MAX_PAGE_SIZE),
    });
}

export function searchSaved(search: Search, {date, time, items, total, lastSearch, listed}: SavedMenus): Listing {
    return lastSearch === hashKey([search])
        ? {date, time, total, items: items.slice(0, listed)}
        : {date, time, items: matching(search, items)};
}

// The menus that the device keeps, so that Nearby opens at once and can be searched offline.
import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import {distanceM, radiusInMetres, walkMinutes} from '@dailymenu/core/distance';
import {failingGroups, prepareFilter, toMatchRecord} from '@dailymenu/core/matching';
import {hashKey} from '@tanstack/react-query';
import {accountStore} from '../services/stores';

/** Five pages: about 150 kB. */
const MENUS_KEPT = 150;

/** The nearest menus that match a search. */
export interface Listing {
    /** The day that the menus are for. */
    date: string;
    /** When the server was asked, as HH:MM in Paris. */
    time: string;
    items: NearbyItem[];
    /** More than there are items when only the nearest are here. */
    total: number;
}

/** The menus of all the searches of one day. The time and the total are those of the last search. */
export type SavedMenus = Listing & {lastSearch: string};

export const useSavedMenus = accountStore<SavedMenus>('menus', {
    date: '',
    time: '',
    items: [],
    total: 0,
    lastSearch: '',
});

/** The server's order. */
export function byDistance(one: NearbyItem, other: NearbyItem): number {
    const [id, otherId] = [one.restaurant.id, other.restaurant.id];
    return one.distanceM - other.distanceM || Number(id > otherId) - Number(id < otherId);
}

export function measuredFrom(search: Search, items: NearbyItem[]): NearbyItem[] {
    return items.map(item => {
        const metres = distanceM(search, item.restaurant);
        return metres === item.distanceM ? item : {...item, distanceM: metres, walkMinutes: walkMinutes(metres)};
    });
}

function matching(search: Search, items: NearbyItem[]): NearbyItem[] {
    const filter = prepareFilter(search.filters);
    return measuredFrom(search, items)
        .filter(item => item.distanceM <= radiusInMetres(search.radiusKm))
        .filter(item => failingGroups(toMatchRecord(item.restaurant, item.menu), item.distanceM, filter) === 0)
        .sort(byDistance);
}

/** Adds an answer to the day's menus, less those that it would have listed if they were still on offer. */
export function saveListing(search: Search, listing: Listing): void {
    const saved = useSavedMenus.getState();
    const earlier = saved.date === listing.date ? saved.items : [];
    const last = listing.total > listing.items.length ? listing.items.at(-1) : undefined;
    const covered = matching(search, earlier).filter(item => !last || byDistance(item, last) <= 0);
    const superseded = new Set([...covered, ...listing.items].map(item => item.restaurant.id));
    const items = [...listing.items, ...earlier.filter(item => !superseded.has(item.restaurant.id))];
    useSavedMenus.setState({...listing, items: items.slice(0, MENUS_KEPT), lastSearch: hashKey([search])});
}

/** What the saved menus make of a search. Only the last search has a known total. */
export function searchSaved(search: Search, {lastSearch, ...saved}: SavedMenus): Listing & {repeated: boolean} {
    const items = matching(search, saved.items);
    const repeated = lastSearch === hashKey([search]);
    return {...saved, items, total: repeated ? Math.max(saved.total, items.length) : items.length, repeated};
}

import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {KEYS} from '../services/queryKeys';
import {useRenewal} from './renewal';
import type {RestaurantPage} from './restaurantSearch';
import {searchSaved} from './savedMenus';
import type {ListSearch} from './search';

/** Few, so that the restaurants under them are in reach and a letter costs little. The list has the rest. */
const MENUS_SHOWN = 6;
const RESTAURANTS_SHOWN = 8;

export interface WishResults {
    /** What these answer, which trails what is being typed. */
    search: Search;
    date: string;
    menus: {items: NearbyItem[]; total: number; correctedText?: string};
    /** Missing when only the saved menus could be searched. */
    restaurants?: RestaurantPage;
}

async function askServer({sort, ...search}: ListSearch, signal: AbortSignal): Promise<WishResults> {
    // A name is looked for as far as can be, whatever the filters.
    const anywhere = {
        ...search,
        radiusKm: RADIUS_KM.max,
        filters: {text: search.filters.text},
        limit: RESTAURANTS_SHOWN,
    };
    const findRestaurants = (withoutMenu: boolean): Promise<RestaurantPage> =>
        api('GET /restaurants/search', {query: {...anywhere, withoutMenu}, signal});
    const [menus, others] = await Promise.all([
        api('GET /restaurants/nearby', {query: {...search, sort, limit: MENUS_SHOWN}, signal}),
        findRestaurants(true),
    ]);
    const isAnswered = menus.total > 0 && !menus.correctedText;
    return {search, date: menus.date, menus, restaurants: isAnswered ? others : await findRestaurants(false)};
}

function askDevice(search: ListSearch, today: string): WishResults {
    const date = search.date ?? today;
    const saved = searchSaved(search);
    const items = saved.date === date ? saved.items : [];
    return {search, date, menus: {...saved, items: items.slice(0, MENUS_SHOWN), total: items.length}};
}

/** What a wish finds as it is typed. `current` is false while the results are still those of the text before. */
export function useWishResults(search: ListSearch): {results: WishResults | undefined; current: boolean} {
    const today = useToday();
    const online = useOnline();
    const renewal = useRenewal();
    const hasWish = Boolean(search.filters.text);
    const {data, isPlaceholderData, errorUpdatedAt, dataUpdatedAt} = useQuery({
        queryKey: [...KEYS.wishResults, today, search],
        queryFn: ({signal}) => askServer(search, signal),
        placeholderData: hasWish ? keepPreviousData : undefined,
        ...renewal,
        enabled: renewal.enabled && hasWish,
        gcTime: 0,
    });
    const isCutOff = hasWish && (!online || errorUpdatedAt > dataUpdatedAt);
    const saved = useMemo(() => (isCutOff ? askDevice(search, today) : undefined), [isCutOff, search, today]);
    return {results: saved ?? data, current: isCutOff || !isPlaceholderData};
}

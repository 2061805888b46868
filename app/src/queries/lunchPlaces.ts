// The places that a host can take a lunch to.
import type {Menu} from '@dailymenu/core/api/menus';
import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {RestaurantDetail} from '@dailymenu/core/api/restaurants';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {SEARCH_DAYS_AHEAD} from '@dailymenu/core/searchChoices';
import {useQueries, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import type {Card} from './latestCards';
import {useRenewal} from './renewal';
import {restaurantQuery, type KnownRestaurant} from './restaurant';

export type PlaceSource = 'nearby' | 'discovery' | 'favourites';

/** What guests would see that day: an owner's answer has their drafts too. Undefined until it is known. */
export function publishedMenuOn({menu, upcomingMenus}: KnownRestaurant, date: string): Menu | null | undefined {
    const found = [menu, ...(upcomingMenus ?? [])].find(each => each?.date === date && each.status === 'published');
    return found ?? (upcomingMenus && null);
}

/** In the order of `ids`. The data is null for one that is gone. */
export function useRestaurants(ids: string[]): UseQueryResult<RestaurantDetail | null>[] {
    const today = useToday();
    const renewal = useRenewal();
    return useQueries({queries: ids.map(id => ({...restaurantQuery(id, today), ...renewal}))});
}

/** Read once, so that suggestions drawn from them hold still. */
export function useNearestMenus(search: Search): UseQueryResult<{date: string; items: NearbyItem[]}> {
    return useQuery({
        queryKey: ['nearestMenus', search],
        queryFn: ({signal}) => api('GET /restaurants/nearby', {query: search, signal}),
        staleTime: Infinity,
        gcTime: 0,
    });
}

function readPlaces(source: PlaceSource, query: Search, signal: AbortSignal): Promise<{date: string; items: Card[]}> {
    if (source === 'favourites') {
        return api('GET /me/favourites', {query: {limit: MAX_PAGE_SIZE}, signal});
    }
    return source === 'discovery'
        ? api('GET /discover', {query, signal})
        : api('GET /restaurants/search', {query, signal});
}

/** The first page of a list, with the menus of `date` where that list knows them. */
export function usePlacesToPick(source: PlaceSource, search: Search, date: string): UseQueryResult<Card[]> {
    const isSearchable = date <= addDays(useToday(), SEARCH_DAYS_AHEAD);
    return useQuery({
        queryKey: ['placesToPick', source, search, date],
        async queryFn({signal}) {
            const page = await readPlaces(source, {...search, date: isSearchable ? date : undefined}, signal);
            return page.date === date ? page.items : page.items.map(item => ({...item, menu: undefined}));
        },
        // The rows stay while a name is typed, but never stand under another list's chip.
        placeholderData: (previous, query) => (query?.queryKey[1] === source ? previous : undefined),
        ...useRenewal(),
        gcTime: 0,
    });
}

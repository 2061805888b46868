import type {NearbyItem, NearbyPage, Search} from '@dailymenu/core/api/nearby';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {parisTime} from '@dailymenu/core/parisTime';
import {useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {serverNow, useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {distinctItems} from './answers';
import {PAGED} from './paging';
import {saveListing, searchSaved, useSavedMenus, type Listing} from './savedMenus';

const LIST_KEY = [...KEYS.nearby, 'list'];
const PAGE_SIZE = 30;
const POLL_MS = 60_000;
/** A poll renews every loaded page, so a long list is polled less often. */
const POLL_MS_PER_PAGE = 20_000;
const RECOVERY_MS = 10_000;

type Pages = InfiniteData<NearbyPage & {time: string}>;

export interface NearbyList {
    query: UseInfiniteQueryResult<Pages>;
    /** The server's answer, or until then what the device has kept. Of an earlier day only if there is trouble. */
    listing: Listing | undefined;
    /** Why the listing cannot be renewed. */
    trouble: 'offline' | 'failed' | undefined;
}

function listingOf({pages}: Pages): Listing | undefined {
    const [first, last] = [pages[0], pages.at(-1)];
    const items = distinctItems(pages);
    const total = last?.nextCursor ? Math.max(last.total, items.length + 1) : items.length;
    return first && {date: first.date, time: first.time, items, total};
}

function usePages(search: Search, firstPageSize: number, polling: boolean): NearbyList['query'] {
    const query = useInfiniteQuery({
        queryKey: [...LIST_KEY, useToday(), search],
        async queryFn({pageParam: cursor, signal}) {
            const limit = cursor ? PAGE_SIZE : firstPageSize;
            const page = await api('GET /restaurants/nearby', {query: {...search, limit, cursor}, signal});
            return {...page, time: parisTime(serverNow())};
        },
        ...PAGED,
        // The saved menus are this list's cache.
        gcTime: 0,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        refetchInterval: ({state}) =>
            polling &&
            (state.error ? RECOVERY_MS : Math.max(POLL_MS, POLL_MS_PER_PAGE * (state.data?.pages.length ?? 0))),
    });
    const {error, refetch} = query;
    useEffect(() => {
        // The cursor was another day's.
        if (error instanceof ApiError && error.status === 409) {
            void refetch();
        }
    }, [error, refetch]);
    return query;
}

export function useNearbyList(search: Search, visible: boolean): NearbyList {
    const today = useToday();
    const online = useOnline();
    // Read once for each search: from then on, it is this list that writes them.
    const saved = useMemo(() => {
        const listing = searchSaved(search, useSavedMenus.getState());
        return {listing, isToday: listing.date === today};
    }, [search, today]);
    // The first answer covers all that is on screen already, so that the list does not shrink under a thumb.
    const onScreen = saved.isToday ? saved.listing.items.length : 0;
    const query = usePages(search, Math.min(Math.max(PAGE_SIZE, onScreen), MAX_PAGE_SIZE), visible);

    const answered = useMemo(() => query.data && listingOf(query.data), [query.data]);
    useEffect(() => answered && saveListing(search, answered), [search, answered]);

    const {isStale, refetch} = query;
    useEffect(() => {
        if (visible && isStale) {
            void refetch({cancelRefetch: false});
        }
        // eslint-disable-next-line react-hooks/exhaustive-deps -- on coming back into view alone
    }, [visible]);

    const failed = answered ? query.isRefetchError : query.errorUpdateCount > 0;
    const trouble = online ? (failed ? 'failed' : undefined) : 'offline';
    const showsSaved = onScreen > 0 || (trouble && saved.listing.date !== '');
    return {query, trouble, listing: answered ?? (showsSaved ? saved.listing : undefined)};
}

/** A restaurant as Nearby last showed it. Its menu may be of an earlier day: check `menu.date`. */
export function findCachedCard(restaurantId: string): NearbyItem | undefined {
    const loaded = queryClient
        .getQueriesData<Pages>({queryKey: LIST_KEY})
        .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
    return [...loaded, ...useSavedMenus.getState().items].find(item => item.restaurant.id === restaurantId);
}

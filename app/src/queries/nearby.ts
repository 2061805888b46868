import type {NearbyItem, NearbyPage} from '@dailymenu/core/api/nearby';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {parisTime} from '@dailymenu/core/parisTime';
import {useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {serverNow, useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {KEYS} from '../services/queryKeys';
import {distinctItems} from './answers';
import {useLatestMenus} from './latestCards';
import {useRenewal} from './renewal';
import {reachedBy, saveListing, searchSaved, type Listing} from './savedMenus';
import type {ListSearch} from './search';

const PAGE_SIZE = 30;

type TimedPage = NearbyPage & {time: string};
type Pages = InfiniteData<TimedPage>;

export interface NearbyList {
    query: UseInfiniteQueryResult<Pages>;
    /** The server's answer, or until then what the device has kept. Of an earlier day only if it cannot be renewed. */
    listing: Listing | undefined;
    /** Why the listing cannot be renewed. */
    staleBecause: 'offline' | 'failed' | undefined;
}

function listingOf({pages}: Pages): Listing | undefined {
    const [first, last] = [pages[0], pages.at(-1)];
    const items = distinctItems(pages);
    const total = last?.nextCursor ? Math.max(last.total, items.length + 1) : items.length;
    return first && {date: first.date, time: first.time, correctedText: first.correctedText, items, total};
}

/** A page, lengthened until it goes as far as `shown`: the list would otherwise lose its end to nearer menus. */
async function readPage(
    search: ListSearch,
    cursor: string | undefined,
    shown: NearbyItem[],
    signal: AbortSignal,
): Promise<TimedPage> {
    const read = (limit: number, after?: string): Promise<NearbyPage> =>
        api('GET /restaurants/nearby', {query: {...search, limit, cursor: after}, signal});
    const page = {...(await read(PAGE_SIZE, cursor)), time: parisTime(serverNow())};
    for (let factor = 1; page.nextCursor; factor *= 2) {
        const missing = shown.length - shown.filter(reachedBy(page, search)).length;
        if (missing === 0) {
            break;
        }
        const {items, nextCursor} = await read(Math.min(missing * factor, MAX_PAGE_SIZE), page.nextCursor);
        Object.assign(page, {items: [...page.items, ...items], nextCursor});
    }
    return page;
}

function usePages(search: ListSearch, savedItems: NearbyItem[]): NearbyList['query'] {
    const query = useInfiniteQuery({
        queryKey: [...KEYS.nearby, useToday(), search],
        queryFn({pageParam: {index, cursor}, client, queryKey, signal}) {
            const shown = client.getQueryData<Pages>(queryKey)?.pages ?? [{items: savedItems}];
            const renewsLastPage = index === shown.length - 1;
            return readPage(search, cursor, renewsLastPage ? distinctItems(shown) : [], signal);
        },
        initialPageParam: {index: 0, cursor: undefined as string | undefined},
        getNextPageParam: ({nextCursor}, pages) => (nextCursor ? {index: pages.length, cursor: nextCursor} : undefined),
        ...useRenewal(),
        // The saved menus are this list's cache.
        gcTime: 0,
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

export function useNearbyList(search: ListSearch): NearbyList {
    const today = useToday();
    const online = useOnline();
    // Read once for each search: from then on, it is this list that writes them.
    const saved = useMemo(() => {
        const listing = searchSaved(search);
        return {listing, itemsOfTheDay: listing.date === (search.date ?? today) ? listing.items : []};
    }, [search, today]);
    const query = usePages(search, saved.itemsOfTheDay.slice(0, MAX_PAGE_SIZE));

    const answered = useMemo(() => query.data && listingOf(query.data), [query.data]);
    useEffect(() => answered && saveListing(search, answered), [search, answered]);

    const failed = answered ? query.isRefetchError : query.errorUpdateCount > 0;
    const staleBecause = online ? (failed ? 'failed' : undefined) : 'offline';
    const showsSaved = saved.itemsOfTheDay.length > 0 || (staleBecause && saved.listing.readOn !== '');
    return {query, staleBecause, listing: useLatestMenus(answered ?? (showsSaved ? saved.listing : undefined), search)};
}

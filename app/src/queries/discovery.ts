import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {useInfiniteQuery, useQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useScreenVisible} from '../navigation/screenContext';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {forgetHistory, STANDING_KEY, useIsRuledOut} from './discoveryHistory';
import {PAGED} from './paging';

export type Suggestion = DiscoveryPage['items'][number];
export type Standing = Pick<DiscoveryPage, 'total' | 'progress' | 'widerRadiusKm'>;

export interface Suggestions {
    query: UseInfiniteQueryResult<InfiniteData<DiscoveryPage>>;
    /** Undefined until there are some, or it is known that there are none. */
    cards: Suggestion[] | undefined;
    standing: Standing | undefined;
}

const PAGES_KEY = ['discovery'];
const PAGE_SIZE = 20;
export const STRIP_LENGTH = 10;

/** The pages are asked for once, so that nothing reorders. A small second query follows the history. */
export function useSuggestions(search: Search): Suggestions {
    const today = useToday();
    const visible = useScreenVisible();
    const standingKey = [...STANDING_KEY, today, search];
    const query = useInfiniteQuery({
        queryKey: [...PAGES_KEY, today, search],
        async queryFn({pageParam: cursor, signal}) {
            const page = await api('GET /discover', {query: {...search, limit: PAGE_SIZE, cursor}, signal});
            queryClient.setQueryData(standingKey, page);
            return page;
        },
        ...PAGED,
        staleTime: Infinity,
    });
    const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;
    const {data: standing} = useQuery({
        queryKey: standingKey,
        queryFn: ({signal}) => api('GET /discover', {query: {...search, limit: 1}, signal}),
        enabled: visible && data !== undefined,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
    });
    const isRuledOut = useIsRuledOut(undefined);
    const cards = useMemo(() => {
        const items = data?.pages.flatMap(page => page.items);
        // A card comes twice when a restaurant ahead of it changes between two pages.
        const unique = [...new Map(items?.map(item => [item.restaurant.id, item])).values()];
        return items && unique.filter(item => !isRuledOut(item.restaurant.id));
    }, [data, isRuledOut]);

    const needsMore = hasNextPage && !isFetching && !isError && (cards?.length ?? 0) < STRIP_LENGTH;
    useEffect(() => {
        if (needsMore) {
            void fetchNextPage({cancelRefetch: false});
        }
    }, [needsMore, fetchNextPage]);

    return {query, standing, cards: cards?.length === 0 && hasNextPage ? undefined : cards};
}

/** For a pull to refresh: asks for a new order. */
export function refreshSuggestions(): void {
    void queryClient.invalidateQueries({queryKey: PAGES_KEY});
}

export async function clearHistory(): Promise<void> {
    await forgetHistory();
    void queryClient.resetQueries({queryKey: PAGES_KEY});
}

import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {
    focusManager,
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useScreenVisible} from '../navigation/screenContext';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {isOnline} from '../services/online';
import {queryClient} from '../services/queryClient';
import {distinctItems} from './answers';
import {
    FOLLOWS_HISTORY,
    forgetHistory,
    HISTORY_KEY,
    renewHistory,
    setDismissed,
    useIsRuledOut,
} from './discoveryHistory';
import {PAGED} from './paging';

export type Suggestion = DiscoveryPage['items'][number];
export type Standing = Pick<DiscoveryPage, 'total' | 'progress' | 'widerRadiusKm'>;
type Pages = InfiniteData<DiscoveryPage>;

export interface Suggestions {
    query: UseInfiniteQueryResult<Pages>;
    /** Undefined until there are some, or it is known that there are none. */
    cards: Suggestion[] | undefined;
    standing: Standing | undefined;
}

export const STRIP_LENGTH = 10;
const PAGES_KEY = ['discovery'];
const PAGE_SIZE = 2 * STRIP_LENGTH;
const POLL_WHILE_EMPTY_MS = 60_000;
const NEW_VISIT_AFTER_MS = 15 * 60_000;

/** Back after a long absence, a diner starts afresh: most menus are posted late in the morning. */
function renewAtEachVisit(): () => void {
    let leftAtMs = Infinity;
    return focusManager.subscribe(focused => {
        if (focused && isOnline() && Date.now() - leftAtMs >= NEW_VISIT_AFTER_MS) {
            void queryClient.resetQueries({queryKey: PAGES_KEY});
        }
        leftAtMs = focused ? Infinity : Math.min(leftAtMs, Date.now());
    });
}

/** The pages are asked for once, so that nothing reorders. Two small queries follow the history. */
export function useSuggestions(search: Search): Suggestions {
    const today = useToday();
    const standingKey = [...HISTORY_KEY, 'standing', today, search];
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
    useEffect(renewAtEachVisit, []);
    const {data, hasNextPage, isFetching, isError, fetchNextPage, refetch} = query;

    const following = useScreenVisible() && data !== undefined;
    const isRuledOut = useIsRuledOut(following);
    const left = useMemo(
        () => distinctItems(data?.pages).filter(item => !isRuledOut(item.restaurant.id)),
        [data, isRuledOut],
    );
    const noneLeft = data !== undefined && left.length === 0 && !hasNextPage;
    const {data: standing} = useQuery({
        queryKey: standingKey,
        queryFn: ({signal}) => api('GET /discover', {query: {...search, limit: 1}, signal}),
        enabled: following,
        refetchInterval: noneLeft && POLL_WHILE_EMPTY_MS,
        ...FOLLOWS_HISTORY,
    });

    const idle = !isFetching && !isError;
    const runsShort = idle && hasNextPage && left.length < STRIP_LENGTH;
    // With no card on screen, a new order moves nothing.
    const someArrived = idle && noneLeft && standing?.items.some(item => !isRuledOut(item.restaurant.id));
    useEffect(() => {
        if (runsShort || someArrived) {
            void (runsShort ? fetchNextPage : refetch)({cancelRefetch: false});
        }
    }, [runsShort, someArrived, fetchNextPage, refetch]);

    return {query, standing, cards: left.length > 0 || noneLeft ? left : undefined};
}

/** For a pull to refresh: asks for a new order. */
export function refreshSuggestions(): void {
    void queryClient.invalidateQueries({queryKey: PAGES_KEY});
    renewHistory();
}

export async function undoDismissal(restaurantId: string): Promise<void> {
    await setDismissed(restaurantId, false);
    // Pages that were asked for in the meantime came without it.
    await queryClient.invalidateQueries({
        queryKey: PAGES_KEY,
        predicate: ({state}) =>
            !distinctItems((state.data as Pages | undefined)?.pages).some(item => item.restaurant.id === restaurantId),
    });
}

export async function clearHistory(): Promise<void> {
    await forgetHistory();
    void queryClient.resetQueries({queryKey: PAGES_KEY});
}

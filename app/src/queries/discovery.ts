import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {matchesSearch} from '@dailymenu/core/cardSearch';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {useInfiniteQuery, type InfiniteData, type QueryState, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {idOf, inOrder, nextSequence} from './answers';
import {forgetHistory, setDismissed, useIsRemovedSince} from './discoveryHistory';
import {useLatestCards} from './latestCards';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

export type Suggestion = DiscoveryPage['items'][number];
export type SuggestionTotals = Pick<DiscoveryPage, 'total' | 'progress' | 'widerRadiusKm'>;

interface OrderedPage extends DiscoveryPage {
    /** Restaurant ids. One that has left keeps its place, in case it comes back. */
    order: string[];
    askedAt: number;
}
type Pages = InfiniteData<OrderedPage>;

export interface Suggestions {
    query: UseInfiniteQueryResult<Pages>;
    /** Undefined until there are some, or it is known that there are none. */
    cards: Suggestion[] | undefined;
    totals: SuggestionTotals | undefined;
}

export const STRIP_LENGTH = 10;
const PAGE_SIZE = 2 * STRIP_LENGTH;
/** After so long out of view, a diner starts afresh: most menus are posted late in the morning. */
const ORDER_HELD_MS = 15 * 60_000;

/** Pages that were asked for before this give up their order when they are renewed. */
let reorderedAt = 0;

const orderOf = (data: Pages | undefined): string[] => [...new Set(data?.pages.flatMap(page => page.order))];

function heldOrder({data, dataUpdatedAt = 0}: Partial<QueryState<Pages>> = {}): string[] {
    const isHeld = (data?.pages[0]?.askedAt ?? 0) > reorderedAt && Date.now() - dataUpdatedAt < ORDER_HELD_MS;
    return isHeld ? orderOf(data) : [];
}

/** A page of the present ranking, behind the cards in `held`, which are read again wherever they rank now. */
async function readPage(
    search: Search,
    cursor: string | undefined,
    held: string[],
    signal: AbortSignal,
): Promise<OrderedPage> {
    const askedAt = nextSequence();
    const page = await api('GET /discover', {query: {...search, limit: PAGE_SIZE, cursor}, signal});
    const ranked = page.items.map(idOf);
    const items = [...page.items];
    const unread = page.nextCursor ? held.filter(id => !ranked.includes(id)) : [];
    while (unread.length > 0) {
        const only = unread.splice(0, MAX_PAGE_SIZE);
        items.push(...(await api('GET /discover', {query: {...search, only}, signal})).items);
    }
    return {...page, items, order: [...new Set([...held, ...ranked])], askedAt};
}

/** A renewal changes what the cards say and which are left, and moves none: newcomers join at the end. */
export function useSuggestions(search: Search): Suggestions {
    const today = useToday();
    const query = useInfiniteQuery({
        queryKey: [...KEYS.discovery, today, search],
        queryFn: ({pageParam: cursor, client, queryKey, signal}) =>
            readPage(search, cursor, cursor ? [] : heldOrder(client.getQueryState<Pages>(queryKey)), signal),
        ...PAGED,
        ...useRenewal(),
    });
    const {data, hasNextPage} = query;
    const first = data?.pages[0];
    const isRemoved = useIsRemovedSince(first?.askedAt ?? 0);
    const left = useMemo(() => {
        const ids = orderOf(data).filter(id => !isRemoved(id));
        return (
            data &&
            inOrder(
                ids,
                data.pages.flatMap(page => page.items),
            )
        );
    }, [data, isRemoved]);
    const cards = useLatestCards(
        left,
        today,
        useMemo(() => matchesSearch(search), [search]),
    );
    return {query, totals: first, cards: cards?.length === 0 && hasNextPage ? undefined : cards};
}

export function reorderSuggestions(): void {
    reorderedAt = nextSequence();
    void queryClient.invalidateQueries({queryKey: KEYS.discovery});
}

export async function undoDismissal(restaurantId: string): Promise<void> {
    const shown = queryClient.getQueriesData<Pages>({queryKey: KEYS.discovery, type: 'active'});
    await setDismissed(restaurantId, false);
    // An order that was made in the meantime has no place for it.
    if (shown.some(([, data]) => !orderOf(data).includes(restaurantId))) {
        reorderSuggestions();
    }
}

export async function clearHistory(): Promise<void> {
    await forgetHistory();
    void queryClient.resetQueries({queryKey: KEYS.discovery});
}

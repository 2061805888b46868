import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {matchesSearch} from '@dailymenu/core/cardSearch';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import type {ListOrder} from '@dailymenu/core/searchChoices';
import {useInfiniteQuery, type InfiniteData, type QueryState, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {idOf, inOrder, nextSequence} from './answers';
import {forgetHistory, setDismissed, useIsRemovedSince} from './discoveryHistory';
import {forgetShown} from './discoveryShown';
import {useLatestCards} from './latestCards';
import {PAGED} from './paging';
import {useRenewal} from './renewal';
import {useCorrectedFilters, useListOrder} from './search';

export type Suggestion = DiscoveryPage['items'][number];
/** A suggestion, or a place already discovered. */
export type Place = Omit<Suggestion, 'reason'> & Partial<Suggestion>;
export type SuggestionTotals = Pick<DiscoveryPage, 'total' | 'progress' | 'widerRadiusKm' | 'askTastes'>;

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
    /** The search, with its wish as the server corrected it. */
    answered: Search;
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
    search: Search & {sort: ListOrder},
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

function menusFirst(cards: Suggestion[]): Suggestion[] {
    return [...cards.filter(card => card.menu), ...cards.filter(card => !card.menu)];
}

/** A renewal changes what the cards say and which are left, and moves no menu: a new one joins behind the others. */
export function useSuggestions(search: Search): Suggestions {
    const today = useToday();
    const sort = useListOrder();
    const query = useInfiniteQuery({
        queryKey: [...KEYS.discovery, today, search],
        queryFn: ({pageParam: cursor, client, queryKey, signal}) =>
            readPage({...search, sort}, cursor, cursor ? [] : heldOrder(client.getQueryState<Pages>(queryKey)), signal),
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
    const latest = useLatestCards(
        left,
        search.date ?? today,
        useMemo(() => matchesSearch(search), [search]),
    );
    const cards = useMemo(() => latest && menusFirst(latest), [latest]);
    const filters = useCorrectedFilters(search.filters, first?.correctedText);
    const answered = useMemo(() => ({...search, filters}), [search, filters]);
    return {query, answered, totals: first, cards: cards?.length === 0 && hasNextPage ? undefined : cards};
}

export function reorderSuggestions(): void {
    reorderedAt = nextSequence();
    void queryClient.invalidateQueries({queryKey: KEYS.discovery});
}

export async function undoDismissal(restaurantId: string): Promise<void> {
    // An order that was made since the dismissal, even while its Undo was on the way, has no place for it.
    const hasNoPlace = (): boolean =>
        queryClient
            .getQueriesData<Pages>({queryKey: KEYS.discovery, type: 'active'})
            .some(([, data]) => !orderOf(data).includes(restaurantId));
    const hadNoPlace = hasNoPlace();
    await setDismissed(restaurantId, false);
    if (hadNoPlace || hasNoPlace()) {
        reorderSuggestions();
    }
}

export async function clearHistory(): Promise<void> {
    forgetShown();
    await forgetHistory();
    [KEYS.discovery, KEYS.discovered, KEYS.tastes].forEach(queryKey => void queryClient.resetQueries({queryKey}));
}

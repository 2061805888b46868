// What a search and its variations would give: from the server or, when it cannot answer, from the saved menus.
import type {Alternatives, Counts, Search} from '@dailymenu/core/api/nearby';
import {countCards} from '@dailymenu/core/cardSearch';
import {
    keepPreviousData,
    queryOptions,
    skipToken,
    useQueries,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {useClock, useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {useRenewal} from './renewal';
import {savedDayFor, useSavedMenus} from './savedMenus';

export interface SearchCounts extends Counts, Omit<Alternatives, 'date'> {
    total: number;
    /** Counted among the saved menus alone. */
    partial: boolean;
}

async function askServer(search: Search, signal: AbortSignal): Promise<SearchCounts> {
    const [{total, counts}, alternatives] = await Promise.all([
        api('GET /restaurants/nearby', {query: {...search, limit: 1}, signal}),
        api('GET /restaurants/nearby/alternatives', {query: search, signal}),
    ]);
    return {...counts, ...alternatives, total, partial: false};
}

export function countSaved(search: Search): SearchCounts {
    const {items} = useSavedMenus.getState();
    const {days, ...counts} = countCards(items, {...search, date: savedDayFor(search)});
    const coming = Object.entries(days).filter(([date]) => date >= useClock.getState().today);
    return {...counts, days: Object.fromEntries(coming), partial: true};
}

/** Unlike `isError`, this holds during the next try. */
function hasFailed({errorUpdatedAt, dataUpdatedAt}: UseQueryResult): boolean {
    return errorUpdatedAt > dataUpdatedAt;
}

/** `current` is false while the counts are still those of the search before. */
export function useSearchCounts(search: Search | null): {counts: SearchCounts | undefined; current: boolean} {
    const online = useOnline();
    const query = useQuery({
        queryKey: ['searchCounts', useToday(), search],
        queryFn: search ? ({signal}) => askServer(search, signal) : skipToken,
        placeholderData: keepPreviousData,
        gcTime: 0,
        ...useRenewal(),
    });
    if (!search) {
        return {counts: undefined, current: false};
    }
    return hasFailed(query) || !online
        ? {counts: countSaved(search), current: true}
        : {counts: query.data, current: query.data !== undefined && !query.isPlaceholderData};
}

/** The total of each search, undefined until it is known. */
export function useTotals(searches: Search[]): (number | undefined)[] {
    const today = useToday();
    const online = useOnline();
    const renewal = useRenewal();
    const queries = useQueries({
        queries: searches.map(search =>
            queryOptions({
                queryKey: ['searchTotal', today, search],
                queryFn: async ({signal}) =>
                    (await api('GET /restaurants/nearby', {query: {...search, limit: 1}, signal})).total,
                gcTime: 0,
                ...renewal,
            }),
        ),
    });
    return queries.map((query, index) =>
        hasFailed(query) || !online ? countSaved(searches[index] as Search).total : query.data,
    );
}

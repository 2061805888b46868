// What a search and its variations would give: from the server or, when it cannot answer, from the saved menus.
import type {Alternatives, Counts, Search} from '@dailymenu/core/api/nearby';
import {countCards} from '@dailymenu/core/cardSearch';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {useRenewal} from './renewal';
import {useSavedMenus} from './savedMenus';

interface SearchCounts extends Counts, Omit<Alternatives, 'date'> {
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

function countSaved(search: Search): SearchCounts {
    return {...countCards(useSavedMenus.getState().items, search), partial: true};
}

/** `current` is false while the counts are still those of the search before. */
export function useSearchCounts(search: Search | null): {counts: SearchCounts | undefined; current: boolean} {
    const online = useOnline();
    const {data, errorUpdatedAt, dataUpdatedAt, isPlaceholderData} = useQuery({
        queryKey: ['searchCounts', useToday(), search],
        queryFn: search ? ({signal}) => askServer(search, signal) : skipToken,
        placeholderData: keepPreviousData,
        gcTime: 0,
        ...useRenewal(),
    });
    if (!search) {
        return {counts: undefined, current: false};
    }
    return !online || errorUpdatedAt > dataUpdatedAt
        ? {counts: countSaved(search), current: true}
        : {counts: data, current: data !== undefined && !isPlaceholderData};
}

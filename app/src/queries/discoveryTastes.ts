import type {Cuisine} from '@dailymenu/core/vocabulary';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {reorderSuggestions} from './discovery';

export type Tastes = {cuisines: Cuisine[]};

export function useTastes(): UseQueryResult<Tastes> {
    return useQuery({queryKey: KEYS.tastes, queryFn: ({signal}) => api('GET /me/tastes', {signal})});
}

export async function saveTastes(tastes: Tastes): Promise<void> {
    await api('PUT /me/tastes', {body: tastes});
    queryClient.setQueryData(KEYS.tastes, tastes);
    reorderSuggestions();
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Search} from '@dailymenu/core/api/nearby';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';

type Draw = AnswerOf<'GET /restaurants/nearby/match'>;

/** A draw stays until the search or the day changes. `refetch` shuffles, leaving the present cards out if it can. */
export function useDraw(search: Search, enabled: boolean): UseQueryResult<Draw> {
    return useQuery({
        queryKey: ['match', useToday(), search],
        queryFn({client, queryKey, signal}): Promise<Draw> {
            const exclude = client.getQueryData<Draw>(queryKey)?.items.map(item => item.restaurant.id) ?? [];
            return api('GET /restaurants/nearby/match', {query: {...search, exclude}, signal});
        },
        enabled,
        // An empty draw has no card to lose, so it looks again at every visit.
        staleTime: ({state}) => (state.data?.total ? Infinity : 0),
        gcTime: 0,
    });
}

import type {Booking} from '@dailymenu/core/api/bookings';
import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseMutationResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {PAGED} from './paging';

const KEY = [...KEYS.manager, 'requests'];
const LIVE = {staleTime: 0, refetchInterval: 15_000};

export function useBookingRequests(
    visible: boolean,
): UseInfiniteQueryResult<InfiniteData<AnswerOf<'GET /me/booking-requests'>>> {
    return useInfiniteQuery({
        queryKey: [...KEY, 'list'],
        queryFn: ({pageParam: cursor, signal}) => api('GET /me/booking-requests', {query: {cursor}, signal}),
        ...PAGED,
        ...PERSISTED,
        ...LIVE,
        enabled: visible,
    });
}

/** How many requests await an answer. */
export function usePendingCount(visible: boolean): number {
    const {data} = useQuery({
        queryKey: [...KEY, 'count'],
        queryFn: async ({signal}) => (await api('GET /me/booking-requests', {query: {limit: 1}, signal})).pendingCount,
        ...LIVE,
        enabled: visible,
    });
    return data ?? 0;
}

export function useAnswerRequest(): UseMutationResult<Booking, Error, {id: string; status: 'accepted' | 'declined'}> {
    return useMutation({
        mutationFn: ({id, status}) => api('PATCH /bookings/:id', {params: {id}, body: {status}}),
        // After a refusal too: the diner or another device was first.
        onSettled: () => queryClient.invalidateQueries({queryKey: KEY}),
    });
}

export function useBlockedDiners(visible: boolean): AnswerOf<'GET /me/blocked-diners'>['items'] {
    const {data} = useQuery({
        queryKey: [...KEY, 'blocked'],
        queryFn: ({signal}) => api('GET /me/blocked-diners', {signal}),
        enabled: visible,
    });
    return data?.items ?? [];
}

export function useSetBlocked(): UseMutationResult<undefined, Error, {id: string; blocked: boolean}> {
    return useMutation({
        mutationFn: ({id, blocked}) => api(`${blocked ? 'PUT' : 'DELETE'} /me/blocked-diners/:id`, {params: {id}}),
        onSettled: () => queryClient.invalidateQueries({queryKey: KEY}),
    });
}

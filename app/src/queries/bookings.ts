import type {Booking, BookingInput, DinerBooking} from '@dailymenu/core/api/bookings';
import type {Page} from '@dailymenu/core/api/fields';
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {
    useInfiniteQuery,
    useMutation,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {PAGED} from './paging';

const queryKey = KEYS.bookings;
/** For the diner who waits on the list for an answer. */
const POLL_MS = 15_000;

/** Asks again each time that it becomes `visible`. */
export function useMyBookings(visible: boolean): UseInfiniteQueryResult<InfiniteData<Page<DinerBooking>>> {
    return useInfiniteQuery({
        queryKey,
        queryFn: ({pageParam: cursor, signal}) => api('GET /me/bookings', {query: {cursor}, signal}),
        ...PAGED,
        ...PERSISTED,
        enabled: visible,
        staleTime: 0,
        refetchInterval: POLL_MS,
    });
}

/** The accepted table that a request for that restaurant and day may be meant to change: at its time, if there is one. */
export async function tableLike({restaurantId, date, time}: BookingInput): Promise<DinerBooking | undefined> {
    const {items} = await api('GET /me/bookings', {query: {limit: MAX_PAGE_SIZE}});
    const tables = items.filter(
        each => each.status === 'accepted' && each.restaurantId === restaurantId && each.date === date,
    );
    return tables.find(table => table.time === time) ?? tables[0];
}

/** By booking id, what the user has told each restaurant. It presets a form, so it is read afresh each time. */
export function useBookingNotes(): UseQueryResult<Record<string, string>> {
    return useQuery({
        queryKey: [...queryKey, 'notes'],
        async queryFn({signal}) {
            const {items} = await api('GET /me/bookings', {query: {limit: MAX_PAGE_SIZE}, signal});
            return Object.fromEntries(items.map(({id, note}) => [id, note]));
        },
        gcTime: 0,
    });
}

export async function requestBooking(body: BookingInput): Promise<void> {
    await api('POST /bookings', {body});
    // The list comes next, and must not open without the request.
    void queryClient.resetQueries({queryKey, exact: true});
}

export function useCancelBooking(): UseMutationResult<Booking, Error, string> {
    return useMutation({
        mutationFn: id => api('PATCH /bookings/:id', {params: {id}, body: {status: 'cancelled'}}),
        // A refusal too means that the list is behind.
        onSettled: () => queryClient.invalidateQueries({queryKey}),
    });
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import {useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {PAGED} from './paging';

type List<Name extends 'GET /me/favourites' | 'GET /me/likes'> = UseInfiniteQueryResult<InfiniteData<AnswerOf<Name>>>;

const POLL_MS = 60_000;

/** Asks again each time that it becomes `visible`. Offline, a page may be of an earlier day: check its `date`. */
export function useFavourites(visible: boolean): List<'GET /me/favourites'> {
    const today = useToday();
    // The day is not in the key, so that the restaurants are still there offline tomorrow.
    useEffect(
        () => void queryClient.invalidateQueries({queryKey: KEYS.favourites, exact: true}, {cancelRefetch: false}),
        [today],
    );
    return useInfiniteQuery({
        queryKey: KEYS.favourites,
        queryFn: ({pageParam: cursor, signal}) => api('GET /me/favourites', {query: {cursor}, signal}),
        ...PAGED,
        ...PERSISTED,
        enabled: visible,
        staleTime: 0,
        refetchInterval: POLL_MS,
    });
}

/** Asks again each time that it becomes `visible`. */
export function useLikedMenus(visible: boolean): List<'GET /me/likes'> {
    return useInfiniteQuery({
        queryKey: KEYS.likes,
        queryFn: ({pageParam: cursor, signal}) => api('GET /me/likes', {query: {cursor}, signal}),
        ...PAGED,
        enabled: visible,
        staleTime: 0,
    });
}

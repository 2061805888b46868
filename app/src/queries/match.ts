import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Search} from '@dailymenu/core/api/nearby';
import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {KEYS} from '../services/queryKeys';
import {idOf, inOrder, nextSequence} from './answers';
import {useLatestMenus} from './latestCards';
import {useRenewal} from './renewal';

type Draw = AnswerOf<'GET /restaurants/nearby/match'> & {
    id: number;
    /** The restaurants that were drawn, whether or not they still match. */
    order: string[];
};

interface DrawQuery extends Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'> {
    data: Draw | undefined;
    /** Draws again, leaving the present cards out if it can. */
    shuffle: () => void;
    shuffling: boolean;
}

/** A renewal reads the same cards again. Others are drawn when none is left, or the search or the day changes. */
export function useDraw(search: Search): DrawQuery {
    const wantsOthers = useRef(false);
    const {data, error, fetchStatus, refetch} = useQuery({
        queryKey: [...KEYS.match, useToday(), search],
        async queryFn({client, queryKey, signal}): Promise<Draw> {
            const {id = 0, order = []} = client.getQueryData<Draw>(queryKey) ?? {};
            if (order.length > 0 && !wantsOthers.current) {
                const same = await api('GET /restaurants/nearby/match', {query: {...search, only: order}, signal});
                if (same.items.length > 0) {
                    return {...same, id, order, items: inOrder(order, same.items)};
                }
            }
            const drawn = await api('GET /restaurants/nearby/match', {query: {...search, exclude: order}, signal});
            return {...drawn, id: nextSequence(), order: drawn.items.map(idOf)};
        },
        ...useRenewal(),
        gcTime: 0,
    });
    const {mutate, isPending} = useMutation({
        mutationFn() {
            wantsOthers.current = true;
            return refetch({throwOnError: true}).finally(() => (wantsOthers.current = false));
        },
    });
    const latest = useLatestMenus(data, search);
    return {data: latest, error, fetchStatus, refetch, shuffle: () => mutate(), shuffling: isPending};
}

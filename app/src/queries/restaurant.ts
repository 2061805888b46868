import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantDetail, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {findCachedCard} from './nearby';

export interface KnownRestaurant {
    restaurant: Restaurant;
    /** Today's: null when there is none, undefined until the server has said. */
    menu: Menu | null | undefined;
    pastMenus?: Menu[];
}

export type RestaurantQuery = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'> & {
    /** Null when there is no such restaurant for this user. */
    data: KnownRestaurant | null | undefined;
};

type Card = Pick<RestaurantWithMenu, 'restaurant'> & Partial<RestaurantWithMenu>;

function cardsIn(answer: unknown): Card[] {
    if (typeof answer !== 'object' || answer === null) {
        return [];
    }
    return 'restaurant' in answer && answer.restaurant ? [answer as Card] : Object.values(answer).flatMap(cardsIn);
}

/** The restaurant as any list last showed it, which is enough to open Detail at once and offline. */
function recall(id: string, today: string): KnownRestaurant | undefined {
    const answers = queryClient.getQueryCache().getAll();
    const latestFirst = answers.sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
    const cards = [...latestFirst.flatMap(({state}) => cardsIn(state.data)), findCachedCard(id)].filter(
        card => card?.restaurant.id === id,
    );
    const [latest] = cards;
    return latest && {restaurant: latest.restaurant, menu: cards.find(card => card?.menu?.date === today)?.menu};
}

function holds(answer: unknown, id: string): boolean {
    return cardsIn(answer).some(card => card.restaurant.id === id);
}

async function fetchDetail(id: string, signal: AbortSignal): Promise<RestaurantDetail | null> {
    try {
        return await api('GET /restaurants/:id', {params: {id}, signal});
    } catch (error) {
        // An answer, not a failure: it must replace what was cached. A mangled id gets 422.
        if (error instanceof ApiError && [404, 422].includes(error.status)) {
            void queryClient.invalidateQueries({
                predicate: ({queryKey, state}) => queryKey[0] !== 'restaurant' && holds(state.data, id),
            });
            return null;
        }
        throw error;
    }
}

/** Asks again each time that it becomes `visible`. */
export function useRestaurant(id: string, visible = true): RestaurantQuery {
    const today = useToday();
    const {data, error, fetchStatus, refetch} = useQuery({
        queryKey: ['restaurant', id, today],
        queryFn: ({signal}) => fetchDetail(id, signal),
        enabled: visible,
        staleTime: 0,
    });
    const recalled = useMemo(() => recall(id, today), [id, today]);
    return {data: data === undefined ? recalled : data, error, fetchStatus, refetch};
}

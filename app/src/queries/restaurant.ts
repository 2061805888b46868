import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantDetail, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {holding, unlessGone} from './answers';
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

const cardsIn = (answer: unknown): Card[] => holding<Card>('restaurant', answer);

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
    const detail = await unlessGone(api('GET /restaurants/:id', {params: {id}, signal}));
    if (!detail) {
        void queryClient.invalidateQueries({
            predicate: ({queryKey, state}) => queryKey[0] !== KEYS.restaurant[0] && holds(state.data, id),
        });
    }
    return detail;
}

/** Asks again each time that it becomes `visible`. */
export function useRestaurant(id: string, visible = true): RestaurantQuery {
    const today = useToday();
    const {data, error, fetchStatus, refetch} = useQuery({
        queryKey: [...KEYS.restaurant, id, today],
        queryFn: ({signal}) => fetchDetail(id, signal),
        enabled: visible,
        staleTime: 0,
    });
    const recalled = useMemo(() => recall(id, today), [id, today]);
    return {data: data === undefined ? recalled : data, error, fetchStatus, refetch};
}

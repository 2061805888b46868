import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantDetail} from '@dailymenu/core/api/restaurants';
import {useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {useUser} from '../services/session';
import {objectsWith, unlessGone} from './answers';
import {useLatestCard, withLatest, type Card} from './latestCards';
import {useRenewal} from './renewal';
import {useSavedMenus} from './savedMenus';

export interface KnownRestaurant {
    restaurant: Restaurant;
    /** Today's: null when there is none, undefined until the server has said. */
    menu: Menu | null | undefined;
    pastMenus?: Menu[];
    upcomingMenus?: Menu[];
}

export type RestaurantQuery = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'> & {
    /** Null when there is no such restaurant for this user. */
    data: KnownRestaurant | null | undefined;
};

/** The restaurant as any list last showed it, which is enough to open Detail at once and offline. */
function findInLists(id: string, today: string): KnownRestaurant | undefined {
    const queries = queryClient.getQueryCache().getAll();
    const latestFirst = queries.sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
    const lists = [...latestFirst.map(({state}) => state.data), useSavedMenus.getState().items];
    const cards = objectsWith<Card>('restaurant', lists).filter(card => card.restaurant.id === id);
    const [latest] = cards;
    return latest && {restaurant: latest.restaurant, menu: cards.find(card => card.menu?.date === today)?.menu};
}

export function restaurantQuery(id: string, today: string): UseQueryOptions<RestaurantDetail | null> {
    return {
        queryKey: [...KEYS.restaurant, id, today],
        queryFn: ({signal}) => unlessGone(api('GET /restaurants/:id', {params: {id}, signal})),
    };
}

export function useRestaurant(id: string): RestaurantQuery {
    const today = useToday();
    const userId = useUser().id;
    const {data, error, fetchStatus, refetch} = useQuery({
        ...restaurantQuery(id, today),
        ...useRenewal(),
    });
    const listed = useMemo(() => findInLists(id, today), [id, today]);
    const latest = useLatestCard(id);
    const current = useMemo(() => {
        const known = data === undefined ? listed : data;
        // The lists know nothing of an owner's drafts.
        return known && known.restaurant.ownerId !== userId ? withLatest(known, latest, today) : known;
    }, [data, listed, latest, today, userId]);
    return {data: current, error, fetchStatus, refetch};
}

// Restaurants around the centre, whether or not they have a menu.
import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Search} from '@dailymenu/core/api/nearby';
import {useInfiniteQuery, useQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

export type RestaurantPage = AnswerOf<'GET /restaurants/search'>;
export type FoundRestaurant = RestaurantPage['items'][number];

/** Keeps the filters that are about the place: one about dishes or prices would leave none of these restaurants. */
function withoutMenu({filters, ...place}: Search): Search & {withoutMenu: true} {
    const {cuisines, atmospheres, services, readyWithin, text} = filters;
    return {...place, filters: {cuisines, atmospheres, services, readyWithin, text}, withoutMenu: true};
}

/** Those with no menu on the searched day, regular posters first. */
export function useOtherRestaurants(search: Search): UseInfiniteQueryResult<InfiniteData<RestaurantPage>> {
    const query = withoutMenu(search);
    return useInfiniteQuery({
        queryKey: ['otherRestaurants', useToday(), query],
        queryFn: ({pageParam: cursor, signal}) => api('GET /restaurants/search', {query: {...query, cursor}, signal}),
        ...PAGED,
        ...useRenewal(),
        gcTime: 0,
    });
}

/** 0 until it is known. */
export function useOtherRestaurantCount(search: Search): number {
    const query = {...withoutMenu(search), limit: 1};
    const {data} = useQuery({
        queryKey: ['otherRestaurantCount', useToday(), query],
        queryFn: ({signal}) => api('GET /restaurants/search', {query, signal}),
        ...useRenewal(),
    });
    return data?.total ?? 0;
}

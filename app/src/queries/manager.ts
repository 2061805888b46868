import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Course, Menu, MenuInput} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantChanges, RestaurantInput, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import {MAX_PAGE_SIZE, UPCOMING_MENU_DAYS} from '@dailymenu/core/limits';
import {addDays} from '@dailymenu/core/parisTime';
import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type InfiniteData,
    type UseInfiniteQueryResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {useOnline} from '../services/online';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {currentSession} from '../services/session';
import {updateUser} from './account';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

type MyRestaurants = InfiniteData<AnswerOf<'GET /me/restaurants'>>;

/** A restaurant's menus of every status up to a day, after the latest one that was published before today. */
export interface PlannedMenus {
    menus: Menu[];
    until: string;
}

const LIST_KEY = [...KEYS.manager, 'restaurants'];
/** The queries that show a restaurant or its menu. */
const AFFECTED = [KEYS.manager, KEYS.restaurant, KEYS.nearby, KEYS.pins, KEYS.favourites, KEYS.likes];

/** Each page carries its date: offline, an earlier day's list still leads to the editors. */
export function useMyRestaurants(text: string): UseInfiniteQueryResult<MyRestaurants> {
    const online = useOnline();
    const today = useToday();
    useEffect(() => void queryClient.invalidateQueries({queryKey: LIST_KEY}, {cancelRefetch: false}), [today]);
    return useInfiniteQuery({
        queryKey: [...LIST_KEY, text],
        // Renewing the list asks for every loaded page again, so the later ones are large.
        queryFn: ({pageParam: cursor, signal}) =>
            api('GET /me/restaurants', {query: {text, cursor, limit: cursor ? MAX_PAGE_SIZE : undefined}, signal}),
        ...PAGED,
        ...(text === '' && PERSISTED),
        ...useRenewal(),
        placeholderData: online ? keepPreviousData : undefined,
    });
}

/** Shows a save at once in what the manager has on screen, and has every other list ask again. */
function showSaved(restaurantId: string, change: Partial<RestaurantWithMenu>): void {
    const isOfDay = (date: string): boolean => !change.menu || change.menu.date === date;
    queryClient.setQueriesData<MyRestaurants>(
        {queryKey: LIST_KEY},
        list =>
            list && {
                ...list,
                pages: list.pages.map(page => ({
                    ...page,
                    items: page.items.map(item =>
                        item.restaurant.id === restaurantId && isOfDay(page.date) ? {...item, ...change} : item,
                    ),
                })),
            },
    );
    queryClient.setQueriesData<RestaurantWithMenu & {date: string}>(
        {queryKey: [...KEYS.restaurant, restaurantId]},
        detail => (detail && isOfDay(detail.date) ? {...detail, ...change} : detail),
    );
    AFFECTED.forEach(queryKey => void queryClient.invalidateQueries({queryKey}));
}

export function showRestaurant(restaurant: Restaurant): Restaurant {
    showSaved(restaurant.id, {restaurant});
    return restaurant;
}

const plannedKey = (restaurantId: string): string[] => [...KEYS.manager, 'menus', restaurantId];

function showMenu(menu: Menu): Menu {
    queryClient.setQueryData<PlannedMenus>(
        plannedKey(menu.restaurantId),
        planned => planned && {...planned, menus: [...planned.menus.filter(({date}) => date !== menu.date), menu]},
    );
    showSaved(menu.restaurantId, {menu});
    return menu;
}

/** A diner who creates a restaurant becomes a manager. */
export async function createRestaurant(body: RestaurantInput): Promise<Restaurant> {
    if (!currentSession()?.user.roles.includes('manager')) {
        await updateUser({roles: ['diner', 'manager']});
    }
    const restaurant = await api('POST /restaurants', {body});
    // Better a skeleton than "Create your first restaurant" once more.
    void queryClient.resetQueries({queryKey: LIST_KEY});
    return restaurant;
}

export async function editRestaurant(id: string, body: RestaurantChanges): Promise<Restaurant> {
    return showRestaurant(await api('PATCH /restaurants/:id', {params: {id}, body}));
}

export async function findTwins(name: string, {lat, lon}: Position): Promise<Restaurant[]> {
    return (await api('GET /restaurants/twins', {query: {name, lat, lon}})).items;
}

/** Its key holds no day, so that yesterday's answer still serves offline. */
export function usePlannedMenus(id: string): UseQueryResult<PlannedMenus> {
    const date = useToday();
    return useQuery({
        queryKey: plannedKey(id),
        async queryFn({signal}) {
            const {previous, menu, later} = await api('GET /restaurants/:id/menus/:date', {params: {id, date}, signal});
            const menus = [previous, menu, ...later].filter(each => each !== null);
            return {menus, until: addDays(date, UPCOMING_MENU_DAYS)};
        },
        ...PERSISTED,
        ...useRenewal(),
    });
}

/** None until they are known: they only help. */
export function usePastDishes(id: string): Course[] {
    const {data} = useQuery({
        queryKey: [...KEYS.manager, 'dishes', id],
        queryFn: ({signal}) => api('GET /restaurants/:id/dishes', {params: {id}, signal}),
        ...PERSISTED,
    });
    return data?.items ?? [];
}

export async function saveMenu(date: string, body: MenuInput): Promise<Menu> {
    return showMenu(await api('PUT /menus/:date', {params: {date}, body}));
}

export async function withdrawMenu(id: string): Promise<Menu> {
    return showMenu(await api('POST /menus/:id/withdraw', {params: {id}}));
}

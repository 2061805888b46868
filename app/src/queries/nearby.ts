import type {NearbyItem, NearbyPage} from '@dailymenu/core/api/nearby';
import type {InfiniteData} from '@tanstack/react-query';
import {queryClient} from '../services/queryClient';
import {useSavedMenus} from './savedMenus';

/** A restaurant as Nearby last showed it. Its menu may be of an earlier day: check `menu.date`. */
export function findCachedCard(restaurantId: string): NearbyItem | undefined {
    const loaded = queryClient
        .getQueriesData<InfiniteData<NearbyPage>>({queryKey: ['nearby', 'list']})
        .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? []);
    return [...loaded, ...useSavedMenus.getState().items].find(item => item.restaurant.id === restaurantId);
}

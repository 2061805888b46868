import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {NearbyMap} from './NearbyMap';

/** The map's code, which the first menus do not wait for. A phone has it at hand, so it is asked for offline too. */
export function useNearbyMap(isWanted: boolean): UseQueryResult<typeof NearbyMap> {
    return useQuery({
        queryKey: ['nearbyMap'],
        queryFn: async () => (await import('./NearbyMap')).NearbyMap,
        enabled: isWanted,
        networkMode: 'offlineFirst',
        staleTime: Infinity,
        gcTime: Infinity,
    });
}

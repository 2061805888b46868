import type {DiscoveredPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {KEYS} from '../services/queryKeys';
import {useLatestCards} from './latestCards';
import {PAGED} from './paging';
import {useRenewal} from './renewal';

interface Discovered {
    query: UseInfiniteQueryResult<InfiniteData<DiscoveredPage>>;
    cards: DiscoveredPage['items'] | undefined;
}

export function useDiscovered({lat, lon, radiusKm, date}: Search): Discovered {
    const today = useToday();
    const around = {lat, lon, radiusKm, date};
    const query = useInfiniteQuery({
        queryKey: [...KEYS.discovered, today, around],
        queryFn: ({pageParam: cursor, signal}) => api('GET /discovered', {query: {...around, cursor}, signal}),
        ...PAGED,
        ...useRenewal(),
    });
    const items = query.data?.pages.flatMap(page => page.items);
    return {query, cards: useLatestCards(items, date ?? today)};
}

import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Place} from '@dailymenu/core/api/places';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {api} from '../services/api';
import {useCentre} from '../services/centre';
import {useOnline} from '../services/online';

const TYPING_PAUSE_MS = 200;

export interface PlaceSearch {
    /** As it stood at the last pause in typing. */
    text: string;
    /** Those of the previous text, until the answer comes. */
    places: Place[];
    /** Whether `places` answer the text as it stands. */
    settled: boolean;
    /** For `QueryState`. It has no data before the first answer, offline or after a failure. */
    query: UseQueryResult<Place[]>;
}

/** Search as you type, nearer places first. Each text has its own key, so a slow answer never replaces a newer one. */
export function usePlaceSearch(text: string): PlaceSearch {
    const typed = text.trim();
    const [q] = useDebounce(typed, TYPING_PAUSE_MS);
    const {lat, lon} = useCentre() ?? {};
    const online = useOnline();
    const query = useQuery({
        queryKey: ['places', q, lat, lon],
        queryFn: async ({signal}) => (await api('GET /geocode', {query: {q, lat, lon}, signal})).items,
        enabled: q !== '',
        staleTime: Infinity,
        placeholderData: q && online ? keepPreviousData : undefined,
    });
    return {
        text: q,
        places: (typed && query.data) || [],
        settled: q === typed && query.isSuccess && !query.isPlaceholderData,
        query,
    };
}

/** Restaurants of that name, to search around. They are extras, so a failure shows none. */
export function useRestaurantLandmarks(q: string): AnswerOf<'GET /geocode/restaurants'>['items'] {
    const {lat, lon} = useCentre() ?? {};
    const {data} = useQuery({
        queryKey: ['restaurantLandmarks', q, lat, lon],
        queryFn: ({signal}) => api('GET /geocode/restaurants', {query: {q, lat, lon}, signal}),
        enabled: q !== '',
        gcTime: 0,
    });
    return data?.items ?? [];
}

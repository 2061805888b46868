import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {NearbyItem, Pin, Search} from '@dailymenu/core/api/nearby';
import {skipToken, useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {KEYS} from '../services/queryKeys';
import {distinctItems, idOf} from './answers';
import {useLatestMenus} from './latestCards';
import {PAGED} from './paging';
import type {PinsView} from './pins';
import {useRenewal} from './renewal';
import {useListSearch} from './search';

type PinMenus = AnswerOf<'GET /restaurants/nearby/pins/menus'>;

export interface PinInView {
    pin: Pin;
    /** What the server was asked when it gave the pin. One that the device made has none. */
    view: PinsView | undefined;
}

/** The menus of a pin, in the list's order. Until the server answers, the `listed` ones stand in if they are all there. */
export function usePinMenus(
    search: Search,
    {pin, view}: PinInView,
    listed: NearbyItem[] | undefined,
): {query: UseInfiniteQueryResult<InfiniteData<PinMenus>>; menus: PinMenus | undefined} {
    const today = useToday();
    const date = search.date ?? today;
    const request = {...useListSearch(search), pinLat: pin.lat, pinLon: pin.lon};
    const query = useInfiniteQuery({
        queryKey: [...KEYS.pinMenus, today, request, view],
        queryFn: view
            ? ({pageParam: cursor, signal}) =>
                  api('GET /restaurants/nearby/pins/menus', {query: {...request, ...view, cursor}, signal})
            : skipToken,
        ...PAGED,
        ...useRenewal(),
        gcTime: 0,
    });
    const pages = query.data?.pages;
    const menus = useMemo(() => {
        if (pages?.[0]) {
            return {...pages[0], items: distinctItems(pages)};
        }
        const items = (listed ?? []).filter(item => pin.restaurantIds.includes(idOf(item)));
        return !view || items.length === pin.count ? {date, items, total: items.length} : undefined;
    }, [pages, listed, pin, view, date]);
    return {query, menus: useLatestMenus(menus, search)};
}

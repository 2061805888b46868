import type {Page} from '@dailymenu/core/api/fields';
import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {create} from 'zustand';
import {api} from '../services/api';
import {messageOf} from '../services/apiError';
import {ifOnline} from '../services/ifOnline';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {useUser} from '../services/session';
import {showToast} from '../services/toast';
import {followLike, useLikeCount} from './likeCounts';

const KINDS = {
    likes: {
        ids: 'GET /me/like-ids',
        save: (id: string, on: boolean) =>
            followLike(id, api(on ? 'PUT /menus/:id/like' : 'DELETE /menus/:id/like', {params: {id}})),
    },
    favourites: {
        ids: 'GET /me/favourite-ids',
        save: (restaurantId: string, on: boolean) =>
            api(on ? 'PUT /favourites/:restaurantId' : 'DELETE /favourites/:restaurantId', {params: {restaurantId}}),
    },
} as const;
type Kind = keyof typeof KINDS;

interface Toggle {
    on: boolean;
    toggle: () => void;
}

/** The last tap on each like or favourite that the server has yet to confirm. */
const useTaps = create<Record<string, boolean | undefined>>(() => ({}));

const tapKey = (kind: Kind, id: string): string => `${kind}/${id}`;
const idsKey = (kind: Kind): string[] => ['savedIds', kind];

function confirm(kind: Kind, id: string, on: boolean): void {
    const queryKey = idsKey(kind);
    const {data, fetchStatus} = queryClient.getQueryState<Page<string>>(queryKey) ?? {};
    void queryClient.cancelQueries({queryKey});
    const others = data?.items.filter(other => other !== id) ?? [];
    queryClient.setQueryData(queryKey, {items: on ? [...others, id] : others});
    if (!data || fetchStatus !== 'idle') {
        void queryClient.invalidateQueries({queryKey});
    }
}

/** Sends one request at a time, until the server holds what the last tap asked for. */
async function saveTaps(kind: Kind, id: string): Promise<void> {
    const key = tapKey(kind, id);
    try {
        let sent: boolean | undefined;
        while (sent !== useTaps.getState()[key]) {
            sent = Boolean(useTaps.getState()[key]);
            await KINDS[kind].save(id, sent);
            confirm(kind, id, sent);
        }
    } catch (error) {
        showToast(messageOf(error));
        // The request may have arrived although its answer did not.
        void queryClient.invalidateQueries({queryKey: idsKey(kind)});
    }
    useTaps.setState({[key]: undefined});
    void queryClient.invalidateQueries({queryKey: KEYS[kind]});
}

/** Reads the stores, not what was last rendered: an answer may have come in since. */
function flip(kind: Kind, id: string): void {
    const key = tapKey(kind, id);
    const unconfirmed = useTaps.getState()[key];
    const confirmed = queryClient.getQueryData<Page<string>>(idsKey(kind))?.items.includes(id);
    useTaps.setState({[key]: !(unconfirmed ?? confirmed)});
    if (unconfirmed === undefined) {
        void saveTaps(kind, id);
    }
}

function useToggle(kind: Kind, id: string): Toggle & {confirmed: boolean} {
    const {data: confirmed = false} = useQuery({
        queryKey: idsKey(kind),
        queryFn: ({signal}) => api(KINDS[kind].ids, {signal}),
        select: useCallback((page: Page<string>) => page.items.includes(id), [id]),
        ...PERSISTED,
    });
    const on = useTaps(taps => taps[tapKey(kind, id)]) ?? confirmed;
    return {on, confirmed, toggle: ifOnline(() => flip(kind, id))};
}

export function useFavourite(restaurantId: string): Toggle {
    return useToggle('favourites', restaurantId);
}

/** An owner sees their own like, but it is not counted. */
export function useLike(menu: Menu, restaurant: Pick<Restaurant, 'ownerId'>): Toggle & {count: number} {
    const {on, confirmed, toggle} = useToggle('likes', menu.id);
    const change = useUser().id === restaurant.ownerId ? 0 : Number(on) - Number(confirmed);
    return {on, toggle, count: Math.max(0, useLikeCount(menu) + change)};
}

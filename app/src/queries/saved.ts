import type {Page} from '@dailymenu/core/api/fields';
import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {useQuery} from '@tanstack/react-query';
import {createContext, useCallback, useContext} from 'react';
import {create} from 'zustand';
import {api} from '../services/api';
import {messageOf} from '../services/apiError';
import {ifOnline} from '../services/ifOnline';
import {translator} from '../services/language';
import {PERSISTED, queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {useUser} from '../services/session';
import {offerUndo, showToast} from '../services/toast';
import {watchAnswers} from './answers';
import {followLike, useLikeCount} from './likeCounts';
import {IDS_KEY, idsKey} from './savedIds';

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

/** Set around a list of favourites or of likes. There a tap takes the row away, so it offers Undo. */
export const SavedListContext = createContext<Kind | undefined>(undefined);

interface Toggle {
    on: boolean;
    toggle: () => void;
}

/** The last tap on each like or favourite that the server has yet to confirm. */
const useTaps = create<Record<string, boolean | undefined>>(() => ({}));

const tapKey = (kind: Kind, id: string): string => `${kind}/${id}`;

// Hearts and stars are renewed with the cards that carry them: another device may have changed them.
watchAnswers([KEYS.nearby, KEYS.favourites, KEYS.likes, KEYS.restaurant], () => {
    void queryClient.invalidateQueries({queryKey: IDS_KEY}, {cancelRefetch: false});
});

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
async function saveTaps(kind: Kind, id: string, onFailure?: () => void): Promise<void> {
    const key = tapKey(kind, id);
    try {
        let sent: boolean | undefined;
        while (sent !== useTaps.getState()[key]) {
            sent = Boolean(useTaps.getState()[key]);
            await KINDS[kind].save(id, sent);
            confirm(kind, id, sent);
        }
    } catch (error) {
        onFailure?.();
        showToast(messageOf(error));
        // The request may have arrived although its answer did not.
        void queryClient.invalidateQueries({queryKey: idsKey(kind)});
    }
    useTaps.setState({[key]: undefined});
    // Both bear on what is suggested, and why.
    [KEYS[kind], KEYS.discovery].forEach(queryKey => void queryClient.invalidateQueries({queryKey}));
}

/** Reads the stores, not what was last rendered: an answer may have come in since. */
function isOn(kind: Kind, id: string): boolean {
    const confirmed = queryClient.getQueryData<Page<string>>(idsKey(kind))?.items.includes(id);
    return Boolean(useTaps.getState()[tapKey(kind, id)] ?? confirmed);
}

function turn(kind: Kind, id: string, on: boolean, onFailure?: () => void): void {
    const key = tapKey(kind, id);
    const isSaving = useTaps.getState()[key] !== undefined;
    useTaps.setState({[key]: on});
    if (!isSaving) {
        void saveTaps(kind, id, onFailure);
    }
}

function useToggle(kind: Kind, id: string, name: string): Toggle & {confirmed: boolean} {
    const {data: confirmed = false} = useQuery({
        queryKey: idsKey(kind),
        queryFn: ({signal}) => api(KINDS[kind].ids, {signal}),
        select: useCallback((page: Page<string>) => page.items.includes(id), [id]),
        ...PERSISTED,
    });
    const on = useTaps(taps => taps[tapKey(kind, id)]) ?? confirmed;
    const isInOwnList = useContext(SavedListContext) === kind;

    function toggle(): void {
        const wasOn = isOn(kind, id);
        const undo = ifOnline(() => turn(kind, id, true));
        const withdrawUndo =
            wasOn && isInOwnList ? offerUndo(translator.t(`myMenus.removed.${kind}`, {name}), undo) : undefined;
        turn(kind, id, !wasOn, withdrawUndo);
    }

    return {on, confirmed, toggle: ifOnline(toggle)};
}

export function useFavourite({id, name}: Pick<Restaurant, 'id' | 'name'>): Toggle {
    return useToggle('favourites', id, name);
}

/** An owner sees their own like, but it is not counted. */
export function useLike(menu: Menu, restaurant: Pick<Restaurant, 'name' | 'ownerId'>): Toggle & {count: number} {
    const {on, confirmed, toggle} = useToggle('likes', menu.id, restaurant.name);
    const change = useUser().id === restaurant.ownerId ? 0 : Number(on) - Number(confirmed);
    return {on, toggle, count: Math.max(0, useLikeCount(menu) + change)};
}

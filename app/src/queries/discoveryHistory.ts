// What has left "New for you": the server's word for today, and ahead of it what this device has yet to send.
import type {Page} from '@dailymenu/core/api/fields';
import {focusManager, onlineManager, useQuery} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {useEffect, useMemo, useRef} from 'react';
import * as v from 'valibot';
import {create} from 'zustand';
import {useScreenVisible} from '../navigation/screenContext';
import {api} from '../services/api';
import {useClock, useToday} from '../services/clock';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {accountStore} from '../services/stores';
import {unlessGone} from './answers';

/** Starts the key of every query that follows the history, so that a favourite makes them stale too. */
export const HISTORY_KEY = [...KEYS.favourites, 'discovery'];
/** Another device may have added to the history while this one was away. */
export const FOLLOWS_HISTORY = {refetchOnWindowFocus: 'always', refetchOnReconnect: 'always'} as const;
const RESEND_MS = 30_000;

const ruledOutKey = (today: string): string[] => [...HISTORY_KEY, 'ruledOut', today];

const useUnsentViews = accountStore('unsentViews', v.object({ids: v.array(v.string())}), {ids: []});
/** The last "Not interested" or Undo on each restaurant, until the server has answered it. */
const useTaps = create<Record<string, {dismissed: boolean} | undefined>>(() => ({}));

/** One write at a time, so that an Undo never overtakes its dismissal, nor an opening the clearing after it. */
const writes = new Mutex();

export function renewHistory(): void {
    void queryClient.invalidateQueries({queryKey: HISTORY_KEY});
}

/** Applies a write that the server has taken, so that no card comes back while it is asked again. */
function confirm(change: (ids: string[]) => string[]): void {
    const queryKey = ruledOutKey(useClock.getState().today);
    void queryClient.cancelQueries({queryKey});
    queryClient.setQueryData<Page<string>>(queryKey, page => ({items: change(page?.items ?? [])}));
    renewHistory();
}

async function sendOldestView(): Promise<void> {
    const [restaurantId] = useUnsentViews.getState().ids;
    if (!restaurantId) {
        return;
    }
    // A restaurant that is gone would block the queue for ever.
    await unlessGone(api('POST /views', {body: {restaurantId}}));
    confirm(ids => [...ids, restaurantId]);
    useUnsentViews.setState(({ids}) => ({ids: ids.filter(id => id !== restaurantId)}));
    sendViews();
}

function sendViews(): void {
    writes.runExclusive(sendOldestView).catch(() => undefined);
}

/** Sends the openings that are waiting, whenever the server may have come within reach. */
export function keepSendingViews(): () => void {
    sendViews();
    const timer = setInterval(sendViews, RESEND_MS);
    const stops = [onlineManager.subscribe(sendViews), focusManager.subscribe(sendViews)];
    return () => {
        clearInterval(timer);
        stops.forEach(stop => stop());
    };
}

/** Counts the restaurant as opened once the calling screen is on display. */
export function useRecordView(restaurantId: string): void {
    const visible = useScreenVisible();
    const recorded = useRef<string>(undefined);
    useEffect(() => {
        // Once: coming back to a screen left open in another tab must not undo a clearing of the history.
        if (visible && recorded.current !== restaurantId) {
            recorded.current = restaurantId;
            useUnsentViews.setState(({ids}) => ({ids: [...new Set([...ids, restaurantId])]}));
            sendViews();
        }
    }, [visible, restaurantId]);
}

/** "Not interested", or its Undo. It shows at once, and is taken back if the server does not get it. */
export async function setDismissed(restaurantId: string, dismissed: boolean): Promise<void> {
    const tap = {dismissed};
    useTaps.setState({[restaurantId]: tap});
    const endpoint = dismissed ? 'PUT /dismissals/:restaurantId' : 'DELETE /dismissals/:restaurantId';
    try {
        await writes.runExclusive(() => api(endpoint, {params: {restaurantId}}));
        confirm(ids => (dismissed ? [...ids, restaurantId] : ids.filter(id => id !== restaurantId)));
    } finally {
        if (useTaps.getState()[restaurantId] === tap) {
            useTaps.setState({[restaurantId]: undefined});
        }
    }
}

export function useIsRuledOut(enabled: boolean): (restaurantId: string) => boolean {
    const {ids: unsent} = useUnsentViews();
    const taps = useTaps();
    const {data} = useQuery({
        queryKey: ruledOutKey(useToday()),
        queryFn: ({signal}) => api('GET /me/discovery-history/today', {signal}),
        enabled,
        ...FOLLOWS_HISTORY,
    });
    return useMemo(() => {
        const confirmed = new Set(data?.items);
        return id => unsent.includes(id) || (taps[id]?.dismissed ?? confirmed.has(id));
    }, [unsent, taps, data]);
}

export function forgetHistory(): Promise<unknown> {
    return writes.runExclusive(async () => {
        await api('DELETE /me/discovery-history');
        useUnsentViews.setState({ids: []});
        confirm(() => []);
    });
}

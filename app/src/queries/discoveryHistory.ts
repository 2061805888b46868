// What this device has opened or dismissed, until the server's suggestions have taken it into account.
import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {useCallback, useEffect, useRef} from 'react';
import * as v from 'valibot';
import {create} from 'zustand';
import {useScreenVisible} from '../navigation/screenContext';
import {api} from '../services/api';
import {queryClient} from '../services/queryClient';
import {KEYS} from '../services/queryKeys';
import {accountStore} from '../services/stores';
import {nextSequence, unlessGone} from './answers';

const RESEND_MS = 30_000;

const useUnsentViews = accountStore('unsentViews', v.object({ids: v.array(v.string())}), {ids: []});
/** When the server took each opening or dismissal, by `nextSequence`: Infinity while it is under way. */
const useRemovals = create<Record<string, {savedAt: number} | undefined>>(() => ({}));

/** One write at a time, so that an Undo never overtakes its dismissal, nor an opening the clearing after it. */
export const historyWrites = new Mutex();

function renewSuggestions(): void {
    void queryClient.invalidateQueries({queryKey: KEYS.discovery});
    void queryClient.invalidateQueries({queryKey: KEYS.discovered});
}

async function sendOldestView(): Promise<void> {
    const [restaurantId] = useUnsentViews.getState().ids;
    if (!restaurantId) {
        return;
    }
    // A restaurant that is gone would block the queue for ever.
    await unlessGone(api('POST /views', {body: {restaurantId}}));
    useRemovals.setState({[restaurantId]: {savedAt: nextSequence()}});
    renewSuggestions();
    useUnsentViews.setState(({ids}) => ({ids: ids.filter(id => id !== restaurantId)}));
    sendViews();
}

function sendViews(): void {
    historyWrites.runExclusive(sendOldestView).catch(() => undefined);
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
    const removal = dismissed ? {savedAt: Infinity} : undefined;
    useRemovals.setState({[restaurantId]: removal});
    const endpoint = dismissed ? 'PUT /dismissals/:restaurantId' : 'DELETE /dismissals/:restaurantId';
    let savedAt = 0;
    try {
        await historyWrites.runExclusive(() => api(endpoint, {params: {restaurantId}}));
        savedAt = nextSequence();
    } finally {
        if (removal && useRemovals.getState()[restaurantId] === removal) {
            useRemovals.setState({[restaurantId]: {savedAt}});
        }
        renewSuggestions();
    }
}

/** Tells the restaurants that have left since the suggestions that were asked for at `askedAt`. */
export function useIsRemovedSince(askedAt: number): (restaurantId: string) => boolean {
    const {ids: unsent} = useUnsentViews();
    const removals = useRemovals();
    return useCallback(
        id => unsent.includes(id) || (removals[id]?.savedAt ?? 0) > askedAt,
        [unsent, removals, askedAt],
    );
}

export function forgetHistory(): Promise<unknown> {
    return historyWrites.runExclusive(async () => {
        await api('DELETE /me/discovery-history');
        useUnsentViews.setState({ids: []});
        useRemovals.setState({}, true);
    });
}

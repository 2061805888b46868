import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {create} from 'zustand';
import {useScreenVisible} from '../navigation/screenContext';
import {api} from '../services/api';
import {ApiError} from '../services/apiError';
import {queryClient} from '../services/queryClient';
import {accountStore} from '../services/stores';

/** The server's summary of the history. It starts with "favourites", since a favourite makes it stale too. */
export const STANDING_KEY = ['favourites', 'discovery'];
const RESEND_MS = 30_000;

const useUnsent = accountStore<{ids: string[]}>('unsentViews', {ids: []});

/** What this device knows ahead of the server's answers. A dismissal is false while its Undo is under way. */
const NO_MARKS = {opened: [] as string[], dismissed: {} as Record<string, boolean | undefined>};
const useMarks = create(() => NO_MARKS);

let lastWrite: Promise<unknown> = Promise.resolve();

/** One write at a time, so that an Undo never overtakes its dismissal, nor an opening the clearing after it. */
function inTurn(write: () => Promise<unknown>): Promise<unknown> {
    const written = lastWrite.then(write);
    lastWrite = written.catch(() => undefined);
    return written;
}

const renewStanding = (): Promise<void> => queryClient.invalidateQueries({queryKey: STANDING_KEY});

async function sendView(restaurantId: string): Promise<void> {
    try {
        await api('POST /views', {body: {restaurantId}});
    } catch (error) {
        // A restaurant that is gone would block the queue for ever.
        if (!(error instanceof ApiError && [404, 422].includes(error.status))) {
            throw error;
        }
    }
    useMarks.setState(({opened}) => ({opened: [...opened, restaurantId]}));
    useUnsent.setState(({ids}) => ({ids: ids.filter(id => id !== restaurantId)}));
}

function sendViews(): void {
    inTurn(async () => {
        const [next, ...others] = useUnsent.getState().ids;
        if (next) {
            await sendView(next);
            void (others.length > 0 ? sendViews() : renewStanding());
        }
    }).catch(() => undefined);
}

/** Sends the openings that are waiting, whenever the server may have come within reach. */
export function keepSendingViews(): () => void {
    sendViews();
    const timer = setInterval(sendViews, RESEND_MS);
    const stops = [onlineManager.subscribe(sendViews), focusManager.subscribe(sendViews)];
    return () => {
        clearInterval(timer);
        stops.forEach(stop => stop());
        useMarks.setState(NO_MARKS);
    };
}

/** Counts the restaurant as opened once the calling screen is on display. */
export function useRecordView(restaurantId: string): void {
    const visible = useScreenVisible();
    useEffect(() => {
        if (visible) {
            useUnsent.setState(({ids}) => ({ids: [...new Set([...ids, restaurantId])]}));
            sendViews();
        }
    }, [visible, restaurantId]);
}

/** "Not interested", or its Undo. It shows at once, and is taken back if the server does not get it. */
export async function setDismissed(restaurantId: string, on: boolean): Promise<void> {
    const current = (): boolean | undefined => useMarks.getState().dismissed[restaurantId];
    const mark = (value?: boolean): void =>
        useMarks.setState(({dismissed}) => ({dismissed: {...dismissed, [restaurantId]: value}}));
    const endpoint = on ? 'PUT /dismissals/:restaurantId' : 'DELETE /dismissals/:restaurantId';
    mark(on);
    try {
        await inTurn(() => api(endpoint, {params: {restaurantId}}));
    } catch (error) {
        mark(on ? undefined : true);
        throw error;
    }
    await renewStanding();
    if (!on && current() === false) {
        mark(undefined);
    }
}

/** Tells whether a suggestion has been ruled out, on this device or, by the server's word, on another. */
export function useIsRuledOut(elsewhere: string[] | undefined): (restaurantId: string) => boolean {
    const {ids: unsent} = useUnsent();
    const {opened, dismissed} = useMarks();
    return useMemo(() => {
        const [seen, others] = [new Set([...unsent, ...opened]), new Set(elsewhere)];
        return id => seen.has(id) || (dismissed[id] ?? others.has(id));
    }, [unsent, opened, dismissed, elsewhere]);
}

export async function forgetHistory(): Promise<void> {
    await inTurn(async () => {
        await api('DELETE /me/discovery-history');
        useUnsent.setState({ids: []});
        useMarks.setState(NO_MARKS);
    });
}

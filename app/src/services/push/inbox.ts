import {focusManager, onlineManager} from '@tanstack/react-query';
import * as v from 'valibot';
import {api} from '../api';
import {isOnline} from '../online';
import {currentSession} from '../session';
import {accountStore} from '../stores';
import type {Message} from './types';

const WAIT_SECONDS = 25;
const TIMEOUT_MS = (WAIT_SECONDS + 10) * 1000;
/** From the start of a request that brings nothing, for a server that answers at once instead of waiting. */
const MIN_INTERVAL_MS = 1000;
const AFTER_FAILURE_MS = 10_000;

type OnMessage = (message: Message) => unknown;

/**
 * The id of the last message fetched, and those of later ones that were pushed. Ids grow, and sort as text. A push
 * leaves `after` alone, since the push before it may have been lost.
 */
const useInbox = accountStore('inbox', v.object({after: v.optional(v.string()), pushed: v.array(v.string())}), {
    pushed: [],
});

function isNew({id}: Message): boolean {
    const {after = '', pushed} = useInbox.getState();
    return id > after && !pushed.includes(id);
}

/** Hands a pushed message on, unless it has come before. */
export async function receivePushed(message: Message, onMessage: OnMessage): Promise<void> {
    if (isNew(message)) {
        useInbox.setState(({pushed}) => ({pushed: [...pushed, message.id]}));
        await onMessage(message);
    }
}

/** Hands on what has come since last time, and tells whether anything had. */
export async function fetchMessages(onMessage: OnMessage, waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const account = currentSession()?.user.id;
    const query = {after: useInbox.getState().after, waitSeconds};
    const {items} = await api('GET /me/notifications', {query, signal, timeoutMs: TIMEOUT_MS});
    for (const message of items) {
        // A background fetch may have raced this one.
        if (currentSession()?.user.id === account && message.id > (useInbox.getState().after ?? '')) {
            const wasPushed = !isNew(message);
            useInbox.setState(({pushed}) => ({after: message.id, pushed: pushed.filter(id => id > message.id)}));
            if (!wasPushed) {
                await onMessage(message);
            }
        }
    }
    return items.length > 0;
}

interface Polling {
    /** Wraps each request. */
    inTurn?: (request: () => Promise<boolean>) => Promise<boolean>;
    pause?: (ms: number) => Promise<void>;
}

/** Keeps a request waiting on the server, until the function that it returns is called. */
export function pollMessages(
    onMessage: OnMessage,
    {inTurn = request => request(), pause = ms => new Promise(resume => setTimeout(resume, ms))}: Polling,
): () => void {
    let current = new AbortController();

    async function poll(signal: AbortSignal): Promise<void> {
        while (!signal.aborted && isOnline()) {
            const startedAt = Date.now();
            const pauseMs = await inTurn(() => fetchMessages(onMessage, WAIT_SECONDS, signal)).then(
                gotAny => (gotAny ? 0 : Math.min(MIN_INTERVAL_MS, startedAt + MIN_INTERVAL_MS - Date.now())),
                () => AFTER_FAILURE_MS,
            );
            if (pauseMs > 0 && !signal.aborted) {
                await pause(pauseMs);
            }
        }
    }

    /** A request that slept with the app, or began on another network, may be dead without knowing it. */
    function restart(): void {
        current.abort();
        current = new AbortController();
        void poll(current.signal);
    }

    restart();
    const stops = [focusManager.subscribe(restart), onlineManager.subscribe(restart), () => current.abort()];
    return () => stops.forEach(stop => stop());
}

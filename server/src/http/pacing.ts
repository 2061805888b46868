import type {FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';
import {clientOf} from './request';
import {limitEachAccount} from './turns';

/** A few times what each takes to answer. */
const SPACING_MS = {read: 10, write: 30};
/** Twelve reads, which is about what the app asks for when it starts. */
const BURST_MS = 12 * SPACING_MS.read;

/**
 * Spreads out a burst of one account's calls, or of one network address's writes while signed out, so that it never has
 * the server to itself. It comes after the limit on calls a minute, which bounds the wait.
 */
export function paceCallers(): (request: FastifyRequest, reply: unknown, proceed: () => void) => void {
    /** When each one's calls so far would all have started, were they evenly spaced. */
    const busyUntil = new LRUCache<string, number>({max: 1000});
    // Each pause starts when the last has ended: timers set beforehand would all fire together on a busy server.
    const inTurn = limitEachAccount(1);
    return (request, _reply, proceed) => {
        const isRead = request.method === 'GET';
        if (isRead && !request.caller) {
            return proceed();
        }
        const sender = request.caller?.userId ?? clientOf(request);
        const spacingMs = isRead ? SPACING_MS.read : SPACING_MS.write;
        const now = Math.floor(performance.now());
        const until = Math.max(now, busyUntil.get(sender) ?? 0) + spacingMs;
        busyUntil.set(sender, until);
        const pause = (): Promise<void> => new Promise(resolve => setTimeout(resolve, spacingMs));
        return until - now > BURST_MS ? void inTurn(sender, pause).then(proceed) : proceed();
    };
}

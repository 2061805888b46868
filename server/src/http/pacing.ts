import type {FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';

/** More than the app asks for when it starts. */
const AT_ONCE = 30;
const SPACING_MS = 5;

/**
 * Spreads out an account's burst of calls, so that it never has the server to itself. It comes after the limit on calls
 * a minute, which bounds the wait.
 */
export function paceAccounts(): (request: FastifyRequest, reply: unknown, proceed: () => void) => void {
    /** When each account's calls so far would all have started, were they evenly spaced. */
    const busyUntil = new LRUCache<string, number>({max: 1000});
    return ({caller}, _reply, proceed) => {
        if (!caller) {
            return proceed();
        }
        const now = performance.now();
        const until = Math.max(now, busyUntil.get(caller.userId) ?? 0) + SPACING_MS;
        busyUntil.set(caller.userId, until);
        const waitMs = until - now - AT_ONCE * SPACING_MS;
        return waitMs >= 1 ? void setTimeout(proceed, waitMs) : proceed();
    };
}

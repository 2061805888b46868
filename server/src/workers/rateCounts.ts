import {LRUCache} from 'lru-cache';
import {systemClock} from '../clock';

export interface RateCount {
    current: number;
    /** Milliseconds until it starts again from zero. */
    ttl: number;
}

/** Adds to the count of a caller under a limit, and gives it. Adding 0 only looks. */
export type CountCalls = (limit: string, caller: string, windowMs: number, added: 0 | 1) => Promise<RateCount>;

const CALLERS_KEPT = 100_000;

/** Each limit keeps its own callers, so that a flood under one makes no other forget. */
export function countInMemory(): CountCalls {
    const limits = new Map<string, LRUCache<string, {calls: number; endsAt: number}>>();
    return async (limit, caller, windowMs, added) => {
        const windows = limits.get(limit) ?? new LRUCache({maxSize: CALLERS_KEPT, sizeCalculation: () => 1});
        limits.set(limit, windows);
        const [now, known] = [systemClock().getTime(), windows.get(caller)];
        const window = known && known.endsAt > now ? known : {calls: 0, endsAt: now + windowMs};
        window.calls += added;
        windows.set(caller, window);
        return {current: window.calls, ttl: window.endsAt - now};
    };
}

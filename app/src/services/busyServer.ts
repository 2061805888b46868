import {ApiError} from './apiError';

const MAX_RESENDS = 3;
/** Nobody watches a button for longer. */
const MAX_PAUSE_MS = 2000;

const beingResent = new Set<Promise<unknown>>();

function isBusy(error: unknown): error is ApiError {
    return error instanceof ApiError && error.code === 'busy' && error.retryAfterMs <= MAX_PAUSE_MS;
}

async function resend(write: () => Promise<unknown>, error: unknown, triesLeft: number): Promise<unknown> {
    if (triesLeft === 0 || !isBusy(error)) {
        throw error;
    }
    // Those who were turned away together must not all come back together.
    await new Promise<void>(resume => setTimeout(resume, error.retryAfterMs * (1 + Math.random())));
    return write().catch(next => resend(write, next, triesLeft - 1));
}

/** Sends a write again when a busy server asks for that. Later writes wait for it, since one may undo it. */
export async function resendWhileBusy(write: () => Promise<unknown>): Promise<unknown> {
    if (beingResent.size > 0) {
        await Promise.allSettled(beingResent);
    }
    return write().catch(error => {
        const resent = resend(write, error, MAX_RESENDS).finally(() => beingResent.delete(resent));
        beingResent.add(resent);
        return resent;
    });
}

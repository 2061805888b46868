import type {SignedIn} from '@dailymenu/core/api/accounts';
import type {AnswerOf, EndpointName, RequestTo} from '@dailymenu/core/api/endpoints';
import {ApiError} from './apiError';
import {send, type Call, type CallOptions} from './http';
import {withIdempotencyKey} from './idempotency';
import {currentSession, endSession, loadSession, saveSession, vault} from './session';

type Arguments<Name extends EndpointName> = keyof RequestTo<Name> extends never
    ? [call?: CallOptions]
    : [call: RequestTo<Name> & CallOptions];

const isRefusal = (error: unknown): error is ApiError => error instanceof ApiError && error.status === 401;

async function renewTokens({refreshToken, user}: SignedIn): Promise<void> {
    const isCurrent = (): boolean => currentSession()?.refreshToken === refreshToken;
    // Another call or another tab may have renewed them already, or signed out.
    if (isCurrent() && (await vault.read())?.includes(refreshToken) === false) {
        await loadSession();
    }
    if (!isCurrent()) {
        return;
    }
    try {
        const renewed = (await send('POST /auth/refresh', {body: {refreshToken, userId: user.id}})) as SignedIn;
        if (isCurrent()) {
            await saveSession(renewed);
        }
    } catch (error) {
        if (isRefusal(error) && isCurrent()) {
            await endSession(error.code === 'accountDeleted' ? 'deleted' : 'expired');
        }
        throw error;
    }
}

let renewal: Promise<void> | undefined;

async function sendSignedIn(endpoint: string, call: Call): Promise<unknown> {
    const session = currentSession();
    try {
        return await send(endpoint, call, session?.accessToken);
    } catch (error) {
        if (!session || !isRefusal(error)) {
            throw error;
        }
        renewal ??= vault.exclusively(() => renewTokens(session)).finally(() => (renewal = undefined));
        await renewal;
        const renewed = currentSession();
        // What one account asked for is never sent as another.
        if (renewed?.user.id !== session.user.id) {
            throw error;
        }
        return send(endpoint, call, renewed.accessToken);
    }
}

const watchers = new Set<(endpoint: EndpointName) => unknown>();

/** Calls back after each call that succeeds, until the function that it returns is called. */
export function watchCalls(watcher: (endpoint: EndpointName) => unknown): () => void {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
}

/** Calls the server: `api('GET /restaurants/:id', {params: {id}, signal})`. Rejects with an ApiError. */
export async function api<Name extends EndpointName>(
    endpoint: Name,
    ...[call]: Arguments<Name>
): Promise<AnswerOf<Name>> {
    // Under /auth/, a 401 means a wrong code or passkey, not an expired token.
    const sender = endpoint.includes(' /auth/') ? send : sendSignedIn;
    const answer = await withIdempotencyKey(endpoint, (call ?? {}) as Call, keyed => sender(endpoint, keyed));
    watchers.forEach(watcher => watcher(endpoint));
    return answer as AnswerOf<Name>;
}

import type {ErrorBody} from '@dailymenu/core/api/fields';
import {ApiError, noAnswer} from './apiError';
import {resendWhileBusy} from './busyServer';
import {noteServerTime} from './clock';
import {translator} from './language';
import {isOnline} from './online';
import {SERVER_URL} from './serverUrl';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface CallOptions {
    signal?: AbortSignal;
    timeoutMs?: number;
    /** An upload, sent in place of a JSON body. */
    form?: FormData;
}

export interface Call extends CallOptions {
    params?: Record<string, string | number>;
    query?: object;
    body?: unknown;
    idempotencyKey?: string;
}

function urlOf(path: string, {params = {}, query = {}}: Call): string {
    const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
    const search = Object.entries(query)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : String(value)]);
    return `${SERVER_URL}${filled}${search.length > 0 ? `?${new URLSearchParams(search)}` : ''}`;
}

/** Resolves once the request has ended, well or not. */
function transmit(request: XMLHttpRequest, body: string | FormData | undefined, signal?: AbortSignal): Promise<void> {
    return new Promise(resolve => {
        const abort = (): void => request.abort();
        signal?.addEventListener('abort', abort);
        request.addEventListener('loadend', () => {
            signal?.removeEventListener('abort', abort);
            resolve();
        });
        request.send(body);
    });
}

/**
 * One request to "METHOD /path", and its JSON answer. Every failure is an ApiError. It does not use `fetch`, which
 * React Native settles inside a timer: Android runs none while the app is in the background.
 */
async function sendOnce(endpoint: string, call: Call, accessToken?: string): Promise<unknown> {
    const [method, path] = endpoint.split(' ') as [string, string];
    if (method !== 'GET' && !isOnline()) {
        throw noAnswer('offline');
    }
    const headers = {
        'Accept-Language': translator.language,
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(call.idempotencyKey && {'Idempotency-Key': call.idempotencyKey}),
        ...(call.body !== undefined && {'Content-Type': 'application/json'}),
    };
    const request = new XMLHttpRequest();
    request.open(method, urlOf(path, call));
    request.timeout = call.timeoutMs ?? (call.form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    const sentAtMs = Date.now();
    if (!call.signal?.aborted) {
        await transmit(request, call.form ?? JSON.stringify(call.body), call.signal);
    }

    let answer: unknown;
    try {
        // With no answer, or with a page from a proxy or a captive portal, there is no JSON to read.
        answer = request.status === 204 ? undefined : JSON.parse(request.responseText);
    } catch {
        throw noAnswer(isOnline() ? 'unreachable' : 'offline');
    }
    noteServerTime(request.getResponseHeader('Date'), sentAtMs);
    if (request.status >= 300) {
        throw new ApiError(
            request.status,
            answer as ErrorBody,
            1000 * Number(request.getResponseHeader('Retry-After')),
        );
    }
    return answer;
}

export function send(endpoint: string, call: Call, accessToken?: string): Promise<unknown> {
    const attempt = (): Promise<unknown> => sendOnce(endpoint, call, accessToken);
    return endpoint.startsWith('GET ') ? attempt() : resendWhileBusy(attempt);
}

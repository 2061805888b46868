import type {ErrorBody} from '@dailymenu/core/api/fields';
import {ApiError, noAnswer} from './apiError';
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
}

function urlOf(path: string, {params = {}, query = {}}: Call): string {
    const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
    const search = Object.entries(query)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : String(value)]);
    return `${SERVER_URL}${filled}${search.length > 0 ? `?${new URLSearchParams(search)}` : ''}`;
}

/** One request to "METHOD /path", and its JSON answer. Every failure is an ApiError. */
export async function send(endpoint: string, call: Call, accessToken?: string): Promise<unknown> {
    const [method, path] = endpoint.split(' ') as [string, string];
    if (method !== 'GET' && !isOnline()) {
        throw noAnswer('offline');
    }
    // React Native has neither AbortSignal.any nor AbortSignal.timeout.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, call.timeoutMs ?? (call.form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS));
    call.signal?.addEventListener('abort', abort);
    if (call.signal?.aborted) {
        abort();
    }

    let response: Response;
    let answer: unknown;
    try {
        response = await fetch(urlOf(path, call), {
            method,
            signal: controller.signal,
            headers: {
                'Accept-Language': translator.language,
                ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
                ...(call.body !== undefined && {'Content-Type': 'application/json'}),
            },
            body: call.form ?? JSON.stringify(call.body),
        });
        // A page from a proxy or a captive portal fails here too: it is not the server's answer.
        answer = response.status === 204 ? undefined : await response.json();
    } catch {
        throw noAnswer(isOnline() ? 'unreachable' : 'offline');
    } finally {
        clearTimeout(timer);
        call.signal?.removeEventListener('abort', abort);
    }
    noteServerTime(response.headers.get('Date'));
    if (!response.ok) {
        throw new ApiError(response.status, answer as ErrorBody);
    }
    return answer;
}

import type {FastifyBaseLogger} from 'fastify';
import {LRUCache} from 'lru-cache';
import {once} from 'node:events';
import http, {type IncomingMessage, type OutgoingHttpHeaders} from 'node:http';
import https from 'node:https';
import {finished} from 'node:stream/promises';
import {RequestFilteringHttpsAgent} from 'request-filtering-agent';
import {encrypt, getVapidHeaders, type VapidKeys} from 'web-push';
import {DAY_MS, HOUR_MS} from '../clock';
import type {Context} from '../context';
import {isAllowedByOperator} from './endpoints';
import type {Push, PushOutcome} from './pushQueue';

const TIMEOUT_MS = 10_000;
const MAX_TTL_MS = 28 * DAY_MS;
const KEEP_ALIVE = {keepAlive: true, timeout: 5000};
const NOT_AUTHORIZED = "the service wants a login, or refuses the signature: check this machine's clock and PUBLIC_URL";
const REFUSAL_CAUSES: Record<number, string> = {
    400: 'the service finds the request or the subscription malformed',
    401: NOT_AUTHORIZED,
    403: NOT_AUTHORIZED,
    413: 'the service takes less than the 4,096 bytes that Web Push asks of it',
};

function outcomeOf({statusCode = 0, headers}: IncomingMessage, now: Date): PushOutcome {
    if (statusCode === 404 || statusCode === 410) {
        return {next: 'forgetEndpoint'};
    }
    if (statusCode !== 408 && statusCode !== 429 && statusCode < 500) {
        return {next: 'stop'};
    }
    // Seconds, or a date.
    const asked = headers['retry-after'] ?? '';
    const waitMs = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - now.getTime();
    return {next: 'retry', waitMs: waitMs || 0};
}

/** Speaks Web Push (RFC 8030, 8291, 8292). Node's client follows no redirect. */
export class WebPushClient {
    private readonly agents = {
        publicOnly: new RequestFilteringHttpsAgent(KEEP_ALIVE),
        allowedHttps: new https.Agent(KEEP_ALIVE),
        allowedHttp: new http.Agent(KEEP_ALIVE),
    };
    /** A signature costs more than the encryption, and holds for 12 hours for every endpoint of a push service. */
    private readonly authorizations = new LRUCache<string, string>({max: 1000, ttl: HOUR_MS});

    /** One cause refuses a whole batch of pushes, and is logged once an hour. */
    private readonly loggedRefusals = new LRUCache<string, true>({max: 1000, ttl: HOUR_MS});

    constructor(
        private readonly context: Pick<Context, 'settings' | 'clock'>,
        private readonly log: FastifyBaseLogger,
    ) {}

    async send(push: Push, keys: VapidKeys): Promise<PushOutcome> {
        try {
            const url = new URL(push.endpoint);
            const {pushKeys} = push.session;
            const json = JSON.stringify(push.notification);
            const body = pushKeys ? encrypt(pushKeys.p256dh, pushKeys.auth, json, 'aes128gcm').cipherText : undefined;
            const lifeMs = Date.parse(push.expiresAt) - this.context.clock().getTime();
            const response = await this.post(url, body, {
                authorization: this.authorize(url.origin, keys),
                ttl: Math.max(0, Math.floor(Math.min(lifeMs, MAX_TTL_MS) / 1000)),
                // Otherwise a phone that dozes hears of it minutes later.
                urgency: 'high',
                ...(body && {'content-encoding': 'aes128gcm', 'content-type': 'application/octet-stream'}),
            });
            const {statusCode: status = 0} = response;
            const outcome = outcomeOf(response, this.context.clock());
            if (outcome.next === 'stop' && status >= 300) {
                this.logRefusal(url.origin, status);
            }
            return outcome;
        } catch {
            return {next: 'retry', waitMs: 0};
        }
    }

    /** Ends the requests under way, which then count as failed. */
    close(): void {
        for (const agent of Object.values(this.agents)) {
            agent.destroy();
        }
    }

    /** The endpoint's path stays out: whoever knows it can post to the device. */
    private logRefusal(service: string, status: number): void {
        const key = `${status} ${service}`;
        if (!this.loggedRefusals.has(key)) {
            this.loggedRefusals.set(key, true);
            this.log.warn({service, status, cause: REFUSAL_CAUSES[status]}, 'push refused');
        }
    }

    private async post(url: URL, body: Buffer | undefined, headers: OutgoingHttpHeaders): Promise<IncomingMessage> {
        const isHttps = url.protocol === 'https:';
        const allowedAgent = isHttps ? this.agents.allowedHttps : this.agents.allowedHttp;
        const request = (isHttps ? https : http).request(url, {
            method: 'POST',
            headers,
            agent: isAllowedByOperator(url, this.context.settings) ? allowedAgent : this.agents.publicOnly,
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        // Once the status is in, a connection that breaks or times out changes nothing.
        request.on('error', () => undefined).end(body);
        const [response] = (await once(request, 'response')) as [IncomingMessage];
        await finished(response.resume()).catch(() => undefined);
        return response;
    }

    private authorize(audience: string, {publicKey, privateKey}: VapidKeys): string {
        const {PUBLIC_URL} = this.context.settings;
        const contact = PUBLIC_URL?.startsWith('https:') ? PUBLIC_URL : 'mailto:operator@dailymenu.invalid';
        const authorization =
            this.authorizations.get(audience) ??
            getVapidHeaders(audience, contact, publicKey, privateKey, 'aes128gcm').Authorization;
        this.authorizations.set(audience, authorization, {noUpdateTTL: true});
        return authorization;
    }
}

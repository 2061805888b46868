import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest, onRequestHookHandler} from 'fastify';
import type {Authenticator, Caller} from '../accounts/authenticator';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {isLoopback, isUnguarded} from '../exposure';
import {Refusal} from '../refusal';
import {clientOf} from './request';

declare module 'fastify' {
    interface FastifyContextConfig {
        /** Without it, a route needs a signed-in caller. */
        public?: true;
    }
    interface FastifyRequest {
        caller: Caller | null;
    }
}

const REQUESTS_A_MINUTE = {account: 1200, client: 3000};
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

const refuseOutsiders: onRequestHookHandler = (request, _reply, done) => {
    const forwarded = Object.keys(request.headers).some(name => FORWARDING_HEADER.test(name));
    done(forwarded || !isLoopback(request.hostname) ? new Refusal(403, 'refusals.loopbackOnly') : undefined);
};

function requireSignIn(authenticator: Authenticator): (request: FastifyRequest) => Promise<void> {
    return async request => {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        request.caller = token ? await authenticator.identify(token) : null;
        if (!request.caller) {
            throw new Refusal(401, 'refusals.signInNeeded');
        }
    };
}

/** What stands before every route: who may reach this server, who is calling, and how often. */
export async function addGuards(app: FastifyInstance, {settings, authenticator}: Context): Promise<void> {
    if (isUnguarded(settings)) {
        app.addHook('onRequest', refuseOutsiders);
    }
    const signInGuard = requireSignIn(authenticator);
    app.decorateRequest('caller', null);
    app.addHook('onRoute', route => {
        if (!route.config?.public) {
            route.onRequest = [signInGuard, ...[route.onRequest ?? []].flat()];
        }
    });
    if (settings.RATE_LIMITS === 'on') {
        await app.register(rateLimit, {
            timeWindow: MINUTE_MS,
            cache: 100_000,
            keyGenerator: request => request.caller?.userId ?? clientOf(request),
            max: request => (request.caller ? REQUESTS_A_MINUTE.account : REQUESTS_A_MINUTE.client),
            errorResponseBuilder: () => new Refusal(429, 'refusals.tooManyRequests'),
        });
    }
}

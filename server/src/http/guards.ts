import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest, onRequestHookHandler} from 'fastify';
import {MINUTE_MS} from '../clock';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import type {Caller, TokenChecker} from './caller';
import {addProxyGuards} from './proxyGuards';
import {rateStore} from './rateStore';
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

type Counter = ReturnType<FastifyInstance['createRateLimit']>;

/** A made-up token has no account to count against, yet costs a query: those are counted by network address. */
async function identifyAnew(
    tokens: TokenChecker,
    token: string,
    request: FastifyRequest,
    badTokens: Counter,
): Promise<Caller | null> {
    const count = await badTokens(request, {increment: false});
    if (!count.isAllowed && count.isExceeded) {
        throw new Refusal(429, 'refusals.tooManyRequests');
    }
    const caller = await tokens.identify(token);
    if (!caller) {
        await badTokens(request);
    }
    return caller;
}

function requireSignIn(tokens: TokenChecker, badTokens?: Counter): onRequestHookHandler {
    return (request, _reply, done) => {
        const admit = (caller: Caller | null): void => {
            request.caller = caller;
            done(caller ? undefined : new Refusal(401, 'refusals.signInNeeded'));
        };
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        if (!token) {
            return admit(null);
        }
        const recalled = tokens.recall(token);
        if (recalled !== undefined) {
            return admit(recalled);
        }
        const caller = badTokens ? identifyAnew(tokens, token, request, badTokens) : tokens.identify(token);
        caller.then(admit, done);
    };
}

/** Limits every route, and gives a counter of its own for bad tokens. */
async function limitRates(app: FastifyInstance, {peers}: Context): Promise<Counter> {
    await app.register(rateLimit, {
        timeWindow: MINUTE_MS,
        store: rateStore(peers.countCalls),
        keyGenerator: request => request.caller?.userId ?? clientOf(request),
        max: request => (request.caller ? REQUESTS_A_MINUTE.account : REQUESTS_A_MINUTE.client),
        errorResponseBuilder: () => new Refusal(429, 'refusals.tooManyRequests'),
    });
    return app.createRateLimit({max: REQUESTS_A_MINUTE.client});
}

/** What stands before every route: who may reach this server, who is calling, and how often. */
export async function addGuards(app: FastifyInstance, context: Context, tokens: TokenChecker): Promise<void> {
    const {settings} = context;
    addProxyGuards(app, settings);
    const signInGuard = requireSignIn(
        tokens,
        settings.RATE_LIMITS === 'on' ? await limitRates(app, context) : undefined,
    );
    app.decorateRequest('caller', null);
    app.addHook('onRoute', route => {
        if (!route.config?.public) {
            route.onRequest = [signInGuard, ...[route.onRequest ?? []].flat()];
        }
    });
}

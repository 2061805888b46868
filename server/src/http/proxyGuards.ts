import type {FastifyInstance, FastifyRequest} from 'fastify';
import {isLoopback, isUnguarded} from '../exposure';
import {Refusal} from '../refusal';
import type {Settings} from '../settings';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;
const ADVICE = 'put the proxy in TRUST_PROXY, and have it send X-Forwarded-For';

const isForwarded = ({headers}: FastifyRequest): boolean =>
    Object.keys(headers).some(name => FORWARDING_HEADER.test(name));
const isNamedByTrustedProxy = ({ips = []}: FastifyRequest): boolean => ips.length > 1;

function refuseOutsiders(app: FastifyInstance): void {
    app.addHook('onRequest', (request, _reply, done) => {
        const isOutsider = isForwarded(request) || !isLoopback(request.hostname);
        done(isOutsider ? new Refusal(403, 'refusals.loopbackOnly') : undefined);
    });
}

/** Behind such a proxy all visitors count as one, so any of them could use up the rate limits of all. */
function refuseUnknownProxies(app: FastifyInstance, {TRUST_PROXY}: Settings): void {
    const logged = new Set<string>();
    function logOnce(message: string, fields = {}): void {
        if (!logged.has(message)) {
            logged.add(message);
            app.log.error(fields, `${message}: ${ADVICE}`);
        }
    }

    app.addHook('onRequest', (request, _reply, done) => {
        if (isNamedByTrustedProxy(request) || !isForwarded(request)) {
            return done();
        }
        logOnce('forwarded requests are refused', {proxy: request.ip});
        done(new Refusal(503, 'refusals.proxyNotTrusted'));
    });
    // A proxy that adds no header at all looks like a visitor, until it reaches a limit.
    app.addHook('onError', (request, _reply, error, done) => {
        const isAddressLimited = error instanceof Refusal && error.status === 429 && !request.caller;
        if (isAddressLimited && TRUST_PROXY.length > 0 && !isNamedByTrustedProxy(request)) {
            logOnce('requests that name no visitor have reached a rate limit');
        }
        done();
    });
}

export function addProxyGuards(app: FastifyInstance, settings: Settings): void {
    if (isUnguarded(settings)) {
        refuseOutsiders(app);
    } else if (settings.mode === 'live') {
        refuseUnknownProxies(app, settings);
    }
}

import type {FastifyRateLimitStore, FastifyRateLimitStoreCtor} from '@fastify/rate-limit';
import type {RouteOptions} from 'fastify';
import type {CountCalls} from '../workers/rateCounts';

/** Has the rate limiter count where all the workers do. */
export function rateStore(countCalls: CountCalls): FastifyRateLimitStoreCtor {
    return class Store implements FastifyRateLimitStore {
        private limit = 'every route';
        readonly incr = this.adding(1);
        readonly read = this.adding(0);

        /** For a limit with counts of its own. */
        child({routeInfo}: RouteOptions & {routeInfo?: Partial<RouteOptions>}): Store {
            const child = new Store();
            child.limit = routeInfo?.url ? `${routeInfo.method} ${routeInfo.url}` : 'no route';
            return child;
        }

        private adding(added: 0 | 1): FastifyRateLimitStore['incr'] {
            return (caller, done, windowMs) =>
                void countCalls(this.limit, caller, windowMs, added).then(count => done(null, count), done);
        }
    };
}

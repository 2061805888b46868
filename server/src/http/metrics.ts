import type {FastifyInstance} from 'fastify';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {AggregatorRegistry, collectDefaultMetrics, Histogram, Registry} from 'prom-client';
import type {Peers, Services} from '../workers/peers';

/** Measures every route, and serves the figures on a loopback port of their own, which no proxy of the API reaches. */
export function addMetrics(app: FastifyInstance, port: number, peers: Peers): Services['readMetrics'] {
    const registry = new Registry();
    registry.setDefaultLabels(peers.workerNumber ? {worker: peers.workerNumber} : {});
    collectDefaultMetrics({register: registry});
    const durations = new Histogram({
        name: 'dailymenu_request_duration_seconds',
        help: 'Time to answer a request',
        labelNames: ['method', 'route', 'status'],
        buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
        registers: [registry],
    });
    app.addHook('onResponse', (request, reply, done) => {
        // The pattern, never the URL: that holds positions and tokens, and would make a series of each.
        const route = request.routeOptions.url ?? 'unknown';
        durations.observe({method: request.method, route, status: reply.statusCode}, reply.elapsedTime / 1000);
        done();
    });

    const readOwn = (): Promise<object[]> => registry.getMetricsAsJSON();
    const readAll = async (): Promise<Registry> =>
        peers.workerNumber
            ? AggregatorRegistry.aggregate([await readOwn(), ...(await peers.readOthersMetrics())])
            : registry;

    const server = createServer(async (request, response) => {
        if (request.url === '/metrics') {
            response.setHeader('content-type', registry.contentType).end(await (await readAll()).metrics());
        } else {
            response.writeHead(404).end();
        }
    });
    app.addHook('onReady', async () => void (await once(server.listen(port, '127.0.0.1'), 'listening')));
    app.addHook('onClose', async () => void server.close());
    return readOwn;
}

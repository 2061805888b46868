import type {FastifyInstance} from 'fastify';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {collectDefaultMetrics, Histogram, Registry} from 'prom-client';

/** Measures every route, and serves the figures on a loopback port of their own, which no proxy of the API reaches. */
export function addMetrics(app: FastifyInstance, port: number): void {
    const registry = new Registry();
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

    const server = createServer(async (request, response) => {
        if (request.url === '/metrics') {
            response.setHeader('content-type', registry.contentType).end(await registry.metrics());
        } else {
            response.writeHead(404).end();
        }
    });
    app.addHook('onReady', async () => void (await once(server.listen(port, '127.0.0.1'), 'listening')));
    app.addHook('onClose', async () => void server.close());
}

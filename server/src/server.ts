import type {FastifyInstance} from 'fastify';
import type {Socket} from 'node:net';
import {openContext, type ServerContext} from './assembly/serverContext';
import {subjects} from './assembly/subjects';
import type {Surroundings} from './context';
import {assertSafeToServe} from './exposure';
import {buildApp} from './http/app';
import {addMetrics} from './http/metrics';
import type {Settings} from './settings';

export interface RunningServer {
    url: string;
    app: FastifyInstance;
    context: ServerContext;
    /** Finishes the requests in hand, then closes the database. */
    stop: () => Promise<void>;
}

const SHUTDOWN_GRACE_MS = 20_000;
const IDLE_SWEEP_MS = 50;
/** Past Node's 511, a new connection is dropped, and its client waits a second or more to try again. */
const WAITING_CONNECTIONS = 4096;

function trackConnections(app: FastifyInstance): Set<Socket> {
    const open = new Set<Socket>();
    app.server.on('connection', socket => open.add(socket.once('close', () => open.delete(socket))));
    return open;
}

async function drain(app: FastifyInstance, connections: Set<Socket>): Promise<void> {
    function closeIdle(): void {
        app.server.closeIdleConnections();
        // Clients open connections ahead of need, and Node does not count one as idle before its first request.
        connections.forEach(socket => socket.bytesRead === 0 && socket.destroy());
    }
    // Node closes idle connections once. Those that fall idle later would be kept alive for over a minute.
    const sweep = setInterval(closeIdle, IDLE_SWEEP_MS);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close().finally(() => {
        clearInterval(sweep);
        clearTimeout(cutOff);
    });
}

export async function startServer(
    settings: Settings,
    address: {host: string; port: number},
    overrides?: Partial<Surroundings>,
): Promise<RunningServer> {
    assertSafeToServe(settings, address.host);
    const context = await openContext(settings, overrides);
    const app = await buildApp(context, context.authenticator);
    for (const subject of subjects) {
        await app.register(async scope => subject(scope, context));
    }
    const {database, peers} = context;
    const readMetrics = settings.METRICS_PORT ? addMetrics(app, settings.METRICS_PORT, peers) : undefined;
    const connections = trackConnections(app);
    let stopped: Promise<void> | undefined;
    const stop = (): Promise<void> => (stopped ??= drain(app, connections).finally(() => database.close()));
    try {
        await peers.join({catchUp: () => database.changes.catchUp(), readMetrics: async () => readMetrics?.() ?? []});
        await database.changes.catchUp();
        return {url: await app.listen({...address, backlog: WAITING_CONNECTIONS}), app, context, stop};
    } catch (error) {
        await stop();
        throw error;
    }
}

import type {FastifyInstance} from 'fastify';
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

async function drain(app: FastifyInstance): Promise<void> {
    // Node closes idle connections once. Those that fall idle later would be kept alive for over a minute.
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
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
    if (settings.METRICS_PORT) {
        addMetrics(app, settings.METRICS_PORT);
    }
    let stopped: Promise<void> | undefined;
    const stop = (): Promise<void> => (stopped ??= drain(app).finally(() => context.database.close()));
    try {
        return {url: await app.listen(address), app, context, stop};
    } catch (error) {
        await stop();
        throw error;
    }
}

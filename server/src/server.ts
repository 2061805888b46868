import type {FastifyInstance} from 'fastify';
import {openContext, type Context, type Surroundings} from './context';
import {assertSafeToServe} from './exposure';
import {buildApp} from './http/app';
import type {Settings} from './settings';

export interface RunningServer {
    url: string;
    app: FastifyInstance;
    context: Context;
    /** Finishes the requests in hand, then closes the database. */
    stop: () => Promise<void>;
}

export async function startServer(
    settings: Settings,
    address: {host: string; port: number},
    overrides?: Partial<Surroundings>,
): Promise<RunningServer> {
    assertSafeToServe(settings, address.host);
    const context = await openContext(settings, overrides);
    const app = await buildApp(context);
    const stop = async (): Promise<void> => {
        await app.close();
        await context.database.close();
    };
    try {
        return {url: await app.listen(address), app, context, stop};
    } catch (error) {
        await stop();
        throw error;
    }
}

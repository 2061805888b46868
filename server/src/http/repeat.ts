import type {FastifyInstance} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';

declare module 'fastify' {
    interface FastifyInstance {
        /** Also true in a server of one process. */
        isFirstWorker: boolean;
    }
}

/** For a job on the database, which one worker does for all. Other servers may run it at the same moment. */
export const repeat: typeof repeatInEachWorker = (app, ...job) => {
    if (app.isFirstWorker) {
        repeatInEachWorker(app, ...job);
    }
};

/** Runs a job while the server runs, with a pause between runs. Of a streak of failures, the first is logged. */
export function repeatInEachWorker(
    app: FastifyInstance,
    name: string,
    pauseMs: number,
    job: (stop: AbortSignal) => Promise<unknown>,
): void {
    const closing = new AbortController();
    let running: Promise<void> | undefined;

    async function loop(): Promise<void> {
        let failing = false;
        while (!closing.signal.aborted) {
            try {
                await job(closing.signal);
                failing = false;
            } catch (error) {
                if (!failing) {
                    app.log.error({err: error, job: name}, 'background job failed');
                }
                failing = true;
            }
            await sleep(pauseMs, undefined, {signal: closing.signal}).catch(() => undefined);
        }
    }

    app.addHook('onReady', async () => {
        running = loop();
    });
    app.addHook('onClose', async () => {
        closing.abort();
        await running;
    });
}

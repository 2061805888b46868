import type {Worker} from 'node:cluster';
import {openChannel, type PrimaryCalls, type WorkerCalls} from './channel';
import type {Peers, Services} from './peers';

interface Started {
    url: string;
    stop(): Promise<void>;
}

/** Runs a server as one of the primary's workers, and gives what stops it. Node ends a worker whose primary has died. */
export async function runAsWorker(
    worker: Worker,
    start: (peers: Peers) => Promise<Started>,
): Promise<() => Promise<void>> {
    // The primary asks for none before `join`.
    let services: Services;
    const primary = openChannel<PrimaryCalls, WorkerCalls>(worker, {
        ping: () => undefined,
        catchUp: () => services.catchUp(),
        readMetrics: () => services.readMetrics(),
    });
    try {
        const server = await start({
            workerNumber: await primary.readWorkerNumber(),
            countCalls: primary.countCalls,
            catchUpOthers: primary.catchUpOthers,
            readOthersMetrics: primary.readOthersMetrics,
            join(own) {
                services = own;
                return primary.join();
            },
        });
        void primary.reportListening.asEvent(server.url);
        return () => server.stop().finally(() => worker.disconnect());
    } catch (error) {
        await primary.reportFailure((error as Error).message);
        process.exit(1);
    }
}

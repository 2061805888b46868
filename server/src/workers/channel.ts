import {createBirpc, type BirpcReturn} from 'birpc';
import type {Worker} from 'node:cluster';
import type {Peers, Services} from './peers';

export interface WorkerCalls extends Services {
    ping(): void;
}

export interface PrimaryCalls extends Omit<Peers, 'workerNumber' | 'join'> {
    readWorkerNumber(): number;
    join(): void;
    reportListening(url: string): void;
    reportFailure(message: string): void;
}

/** Either end of the calls between a worker and the primary. Those under way fail when the other end goes. */
export function openChannel<Theirs extends object, Own extends object>(
    worker: Worker,
    own: Own,
): BirpcReturn<Theirs, Own> {
    const channel = createBirpc<Theirs, Own>(own, {
        post: message => worker.send(message, error => error && channel.$close()),
        on: listener => worker.on('message', listener),
        timeout: -1,
    });
    worker.once('exit', () => channel.$close());
    return channel;
}

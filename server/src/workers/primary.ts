import type {BirpcReturn} from 'birpc';
import cluster, {type Worker} from 'node:cluster';
import {setTimeout as sleep} from 'node:timers/promises';
import {systemClock} from '../clock';
import {openChannel, type PrimaryCalls, type WorkerCalls} from './channel';
import {countInMemory} from './rateCounts';

type Channel = BirpcReturn<WorkerCalls, PrimaryCalls>;

const REPLACED_AFTER_MS = 1000;
const PING = {everyMs: 1000, missedAtMost: 10};
const ERROR_LEVEL = 50;

/** A line like those of the workers' logs. */
function logError(msg: string, fields: object): void {
    console.log(JSON.stringify({level: ERROR_LEVEL, time: systemClock().getTime(), pid: process.pid, ...fields, msg}));
}

/** Every write waits for every worker, so one that hangs must go. */
function killWhenSilent(worker: Worker, channel: Channel): void {
    let missed = 0;
    const timer = setInterval(() => {
        if (missed++ === PING.missedAtMost) {
            worker.process.kill('SIGKILL');
        }
        channel.ping().then(
            () => (missed = 0),
            () => clearInterval(timer),
        );
    }, PING.everyMs).unref();
}

/** The process that starts the workers, replaces those that die, and holds what they share. It answers no request. */
export class Primary {
    private readonly running = new Set<Worker>();
    private readonly joined = new Set<Channel>();
    private readonly countCalls = countInMemory();
    private isStopping = false;

    /** Gives their address once all listen, or null if stopped before. If one cannot start, none stays. */
    async start(count: number): Promise<string | null> {
        const numbers = Array.from({length: count}, (_, index) => index + 1);
        try {
            const [url = null] = await Promise.all(numbers.map(number => this.startWorker(number)));
            return url;
        } catch (error) {
            if (this.isStopping) {
                return null;
            }
            this.stop();
            throw error;
        }
    }

    /** Each worker finishes its requests in hand. This process ends after the last. */
    stop(): void {
        this.isStopping = true;
        this.running.forEach(worker => worker.process.kill('SIGTERM'));
    }

    private startWorker(number: number): Promise<string> {
        return new Promise((resolve, reject) => {
            const worker = cluster.fork();
            let hasListened = false;
            const channel: Channel = openChannel<WorkerCalls, PrimaryCalls>(worker, {
                readWorkerNumber: () => number,
                join: () => {
                    this.joined.add(channel);
                    killWhenSilent(worker, channel);
                },
                reportListening: url => {
                    hasListened = true;
                    resolve(url);
                },
                reportFailure: message => reject(new Error(message)),
                countCalls: this.countCalls,
                catchUpOthers: () => this.askOthers(channel, other => other.catchUp()),
                readOthersMetrics: () => this.askOthers(channel, other => other.readMetrics()),
            });
            this.running.add(worker);
            worker.on('error', reject).once('exit', (code, signal) => {
                this.running.delete(worker);
                this.joined.delete(channel);
                if (!hasListened) {
                    reject(new Error(`A worker ended as it started (${signal ?? code})`));
                } else if (!this.isStopping) {
                    logError('a worker ended, and is being replaced', {worker: number, cause: signal ?? code});
                    void this.replace(number);
                }
            });
        });
    }

    private async replace(number: number): Promise<void> {
        await sleep(REPLACED_AFTER_MS);
        if (!this.isStopping) {
            this.startWorker(number).catch(({message}: Error) => {
                logError('a worker could not start', {worker: number, cause: message});
                void this.replace(number);
            });
        }
    }

    /** Leaves out a worker that dies, or that cannot reach the database: that one catches up when it can. */
    private async askOthers<Answer>(asking: Channel, ask: (other: Channel) => Promise<Answer>): Promise<Answer[]> {
        const outcomes = await Promise.allSettled([...this.joined].filter(other => other !== asking).map(ask));
        return outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value] : []));
    }
}

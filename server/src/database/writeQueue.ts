import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Writer} from './access';
import {DatabaseUnavailable} from './faults';

export type Write<Result = unknown> = (db: Writer) => Promise<Result>;

export interface CommittedGroup {
    /** Of each write, in order. */
    outcomes: PromiseSettledResult<unknown>[];
    /** Resolves when the writes may be answered. The next group does not wait for it. */
    finished: Promise<unknown>;
}

interface Waiting {
    write: Write;
    since: number;
    settle: (outcome: PromiseSettledResult<unknown>) => void;
}

/** Each takes a savepoint, and PostgreSQL slows every reader of a transaction that has over 64. */
const MAX_GROUP_SIZE = 60;
/** A group takes no further write once it has lasted this long. */
const GROUP_MS = 50;
/** A queue whose first write has waited this long is full at a share of its limit. */
const SLOW = {waitMs: 400, share: 0.25};
const PAUSE = {turns: 8, maxMs: 10, everyMs: 2};

/** Lets requests be read and answered. Node accepts one new connection a turn, hence several. */
async function pause(): Promise<void> {
    const end = performance.now() + PAUSE.maxMs;
    for (let turn = 0; turn < PAUSE.turns && performance.now() < end; turn++) {
        await nextTurn();
    }
}

function failAll(writes: Waiting[], reason: unknown): void {
    writes.forEach(({settle}) => settle({status: 'rejected', reason}));
}

/** Commits writes in the order they came. Those that wait together share a transaction; a lone one waits for none. */
export class WriteQueue {
    private readonly waiting: Waiting[] = [];
    private running: Promise<void> | undefined;

    constructor(
        private readonly commit: (writes: AsyncIterable<Write>) => Promise<CommittedGroup>,
        /** As with SQLite, whose statements run on the thread that answers requests. */
        private readonly blocksThread: boolean,
    ) {}

    isFull(limit: number): boolean {
        const {length, 0: first} = this.waiting;
        const waitedMs = first ? performance.now() - first.since : 0;
        return length >= limit * (waitedMs > SLOW.waitMs ? SLOW.share : 1);
    }

    async add<Result>(write: Write<Result>): Promise<Result> {
        const outcome = await new Promise<PromiseSettledResult<unknown>>(settle => {
            this.waiting.push({write, since: performance.now(), settle});
            this.running ??= this.run();
        });
        if (outcome.status === 'rejected') {
            throw outcome.reason;
        }
        return outcome.value as Result;
    }

    async emptied(): Promise<void> {
        await this.running;
    }

    private async run(): Promise<void> {
        while (this.waiting.length > 0) {
            const group: Waiting[] = [];
            try {
                const {outcomes, finished} = await this.commit(this.takeInto(group));
                finished.then(
                    () => outcomes.forEach((outcome, index) => group[index]?.settle(outcome)),
                    error => failAll(group, error),
                );
            } catch (error) {
                // Each further group would take as long again to find out the same.
                const concernsAll = error instanceof DatabaseUnavailable || group.length === 0;
                failAll(concernsAll ? group.concat(this.waiting.splice(0)) : group, error);
            }
            await pause();
        }
        this.running = undefined;
    }

    private async *takeInto(group: Waiting[]): AsyncGenerator<Write> {
        const start = performance.now();
        let busySince = start;
        do {
            const next = this.waiting.shift() as Waiting;
            group.push(next);
            yield next.write;
            if (this.blocksThread && this.waiting.length > 0 && performance.now() - busySince > PAUSE.everyMs) {
                await pause();
                busySince = performance.now();
            }
        } while (this.waiting.length > 0 && group.length < MAX_GROUP_SIZE && performance.now() - start < GROUP_MS);
    }
}

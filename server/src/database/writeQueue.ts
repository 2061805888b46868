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
/** A queue is too long at `max` writes, or at `few` once the first has waited that long. */
const BACKLOG = {max: 400, few: 100, waitMs: 400};
const PAUSE = {turns: 16, maxMs: 10};

/** Lets requests be read and answered between two groups. Node accepts one new connection a turn, hence several. */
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
        private readonly commit: (writes: Iterable<Write>) => Promise<CommittedGroup>,
        /** A group takes no further write once it has lasted this long. */
        private readonly groupMs: number,
    ) {}

    get isTooLong(): boolean {
        const {length, 0: first} = this.waiting;
        const waitedMs = first ? performance.now() - first.since : 0;
        return length >= (waitedMs > BACKLOG.waitMs ? BACKLOG.few : BACKLOG.max);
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

    private *takeInto(group: Waiting[]): Generator<Write> {
        const end = performance.now() + this.groupMs;
        do {
            const next = this.waiting.shift() as Waiting;
            group.push(next);
            yield next.write;
        } while (this.waiting.length > 0 && group.length < MAX_GROUP_SIZE && performance.now() < end);
    }
}

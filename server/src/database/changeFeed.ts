import {Mutex} from 'async-mutex';
import {isDeepStrictEqual} from 'node:util';
import {DAY_MS, timestampBefore} from '../clock';
import type {ChangeKind, Reader, Writer} from './access';
import {inBatches} from './batches';

export interface Change {
    kind: ChangeKind;
    key: string;
}

type StoredChange = Change & {id: string; createdAt: string};

interface Follower {
    kind: ChangeKind;
    listener: (keys: string[]) => void | Promise<void>;
    reload: () => void | Promise<void>;
}

const READ_AT_ONCE = 500;
const KEPT_MS = 2 * DAY_MS;

export async function recordChanges(db: Reader, changes: Change[]): Promise<void> {
    const createdAt = db.now.toISOString();
    for (const batch of inBatches(changes)) {
        const values = batch.map((_, index) => `(:kind${index}, :key${index}, :createdAt)`);
        const parameters = batch.flatMap(({kind, key}, index) => [
            [`kind${index}`, kind],
            [`key${index}`, key],
        ]);
        await db.rows(`INSERT INTO changes (kind, key, "createdAt") VALUES ${values.join(', ')}`, {
            createdAt,
            ...Object.fromEntries(parameters),
        });
    }
}

/** The latest change always stays: it is how a server knows that it has missed none. */
export async function pruneChanges(db: Writer): Promise<void> {
    await db.rows('DELETE FROM changes WHERE "createdAt" < :limit AND id < (SELECT max(id) FROM changes)', {
        limit: timestampBefore(db.now, KEPT_MS),
    });
}

/** Tells what is held in memory of the writes of this process and of the others, in commit order. */
export class ChangeFeed {
    private readonly followers: Follower[] = [];
    private readonly turn = new Mutex();
    private lastApplied: StoredChange | undefined;
    private nextCatchUp: Promise<void> | undefined;

    constructor(private readonly database: {read<Result>(work: (db: Reader) => Promise<Result>): Promise<Result>}) {}

    /**
     * A listener may read, but not write. If it throws, it hears of the same keys again. `reload` is called in its place
     * when anything may have changed: after a restore, or an outage so long that changes were pruned unseen.
     */
    on(kind: ChangeKind, listener: Follower['listener'], reload: Follower['reload']): void {
        this.followers.push({kind, listener, reload});
    }

    /** Goes on from the latest change, once every follower has reloaded. */
    async skipToEnd(): Promise<void> {
        const [latest] = await this.database.read(db =>
            db.rows<StoredChange>('SELECT * FROM changes ORDER BY id DESC LIMIT 1'),
        );
        for (const {reload} of this.followers) {
            await reload();
        }
        this.lastApplied = latest;
    }

    /** Runs a load that no listener may interleave with. */
    exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        return this.turn.runExclusive(work);
    }

    /** Applies all that was committed before the call. Callers who wait for a turn share one. */
    catchUp(): Promise<void> {
        this.nextCatchUp ??= this.exclusively(async () => {
            this.nextCatchUp = undefined;
            let mayBeMore = this.followers.length > 0;
            while (mayBeMore) {
                mayBeMore = await this.applyNext();
            }
        });
        return this.nextCatchUp;
    }

    /** True if more may be waiting. */
    private async applyNext(): Promise<boolean> {
        const [first, ...changes] = await this.database.read(db =>
            db.rows<StoredChange>(`SELECT * FROM changes WHERE id >= :id ORDER BY id LIMIT ${READ_AT_ONCE + 1}`, {
                // TypeORM would write a number into the text, and SQLite would compile it anew each time.
                id: String(this.lastApplied?.id ?? 0),
            }),
        );
        if (!isDeepStrictEqual(first, this.lastApplied) || changes.some(({kind}) => kind === 'everything')) {
            await this.skipToEnd();
            return false;
        }
        for (const {kind, listener} of this.followers) {
            const keys = new Set(changes.filter(change => change.kind === kind).map(change => change.key));
            if (keys.size > 0) {
                await listener([...keys]);
            }
        }
        this.lastApplied = changes.at(-1) ?? first;
        return changes.length === READ_AT_ONCE;
    }
}

import {Mutex} from 'async-mutex';
import {DAY_MS, timestampBefore} from '../clock';
import type {ChangeKind, Reader, Writer} from './access';
import {inBatches} from './batches';

export interface Change {
    kind: ChangeKind;
    key: string;
}

type Listener = (keys: string[]) => void | Promise<void>;
type KeyReader = (db: Reader) => Promise<string[]>;

const READ_AT_ONCE = 500;
const KEPT_MS = 2 * DAY_MS;
/** After so long without the database, some changes may have been pruned unseen. */
const LONG_OUTAGE_MS = KEPT_MS / 2;

export async function recordChanges(db: Writer, changes: Change[]): Promise<void> {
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

export async function pruneChanges(db: Writer): Promise<void> {
    await db.rows('DELETE FROM changes WHERE "createdAt" < :limit', {limit: timestampBefore(db.now, KEPT_MS)});
}

/** Tells what is held in memory of the writes of this process and of the others, in commit order. */
export class ChangeFeed {
    private readonly listeners: {kind: ChangeKind; listener: Listener; readEveryKey?: KeyReader}[] = [];
    private readonly turn = new Mutex();
    private lastId = 0;
    private lastReadMs = Infinity;
    private nextCatchUp: Promise<void> | undefined;

    constructor(private readonly database: {read<Result>(work: (db: Reader) => Promise<Result>): Promise<Result>}) {}

    /**
     * A listener may read, but not write. If it throws, it hears of the same keys again. One that remembers things for
     * longer than a day gives `readEveryKey`, and hears of them all after a long outage.
     */
    on(kind: ChangeKind, listener: Listener, readEveryKey?: KeyReader): void {
        this.listeners.push({kind, listener, readEveryKey});
    }

    async skipToEnd(): Promise<void> {
        const [last] = await this.database.read(db =>
            db.rows<{id: string | null}>('SELECT max(id) AS id FROM changes'),
        );
        this.lastId = Number(last?.id);
    }

    /** Runs a load that no listener may interleave with. */
    exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        return this.turn.runExclusive(work);
    }

    /** Applies all that was committed before the call. Callers who wait for a turn share one. */
    catchUp(): Promise<void> {
        this.nextCatchUp ??= this.exclusively(async () => {
            this.nextCatchUp = undefined;
            let mayBeMore = this.listeners.length > 0;
            while (mayBeMore) {
                mayBeMore = (await this.applyNext()) === READ_AT_ONCE;
            }
        });
        return this.nextCatchUp;
    }

    private async applyNext(): Promise<number> {
        const {changes, nowMs} = await this.database.read(async db => ({
            changes: await db.rows<Change & {id: string}>(
                `SELECT id, kind, key FROM changes WHERE id > :lastId ORDER BY id LIMIT ${READ_AT_ONCE}`,
                // TypeORM would write a number into the text, and SQLite would compile it anew each time.
                {lastId: String(this.lastId)},
            ),
            nowMs: db.now.getTime(),
        }));
        const mayHaveMissedSome = nowMs - this.lastReadMs > LONG_OUTAGE_MS;
        for (const {kind, listener, readEveryKey} of this.listeners) {
            const keys =
                mayHaveMissedSome && readEveryKey
                    ? await this.database.read(readEveryKey)
                    : [...new Set(changes.filter(change => change.kind === kind).map(change => change.key))];
            if (keys.length > 0) {
                await listener(keys);
            }
        }
        this.lastReadMs = nowMs;
        this.lastId = Number(changes.at(-1)?.id ?? this.lastId);
        return changes.length;
    }
}

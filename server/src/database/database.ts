import {parisDate} from '@dailymenu/core/parisTime';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {EntityManager, EntitySchema, QueryRunner} from 'typeorm';
import {MINUTE_MS, oncePer, type Clock} from '../clock';
import type {Reader} from './access';
import {ChangeFeed, recordChanges} from './changeFeed';
import {openConnections, type Connections} from './connections';
import {describeLocation, type DatabaseLocation} from './dataSource';
import {emptySqliteLog, postgres, sqlite, type Engine} from './engines';
import {DatabaseUnavailable, faultCode} from './faults';
import {Journal} from './journal';
import {countApplied, migrate} from './migrate';
import {migrations} from './migrations';
import {decodeRows} from './table';
import {runGroup} from './writeGroup';
import {WriteQueue, type CommittedGroup, type Write} from './writeQueue';

type Work<Access, Result> = (access: Access) => Promise<Result>;

export interface OpenOptions {
    whenAbsent?: 'create' | 'refuse';
    /** A command waits for as long as it takes; a server owes its callers an answer. */
    patient?: boolean;
    sqliteCacheMb?: number;
    /** A write that recorded changes also waits for this. */
    afterChanges?: () => Promise<unknown>;
}

const SERVER_PATIENCE_MS = 8000;
const ENDLESS = 0;
const LOCK_RETRY_MS = 1;

async function orRollBack<Result>(runner: QueryRunner, work: () => Promise<Result>): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        // After a lost connection or a full disk there is nothing left to roll back.
        await runner.query('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

function commitOrRollBack<Result>(runner: QueryRunner, work: () => Promise<Result>): Promise<Result> {
    return orRollBack(runner, async () => {
        const result = await work();
        await runner.query('COMMIT');
        return result;
    });
}

/**
 * The single way to reach the database. Routes and commands open a `read` or a `write`, and hand what they get to
 * the logic; opening one inside another would wait forever. Either throws `DatabaseUnavailable` during an outage.
 *
 * Writes take turns, across processes and on both databases. So what a write has checked still holds when it commits,
 * and changes are committed in the order of their ids.
 */
export class Database {
    readonly changes = new ChangeFeed(this);
    private readonly writes: WriteQueue;
    private journal: Journal | undefined;
    private mayRefuseWrites = false;
    private readonly dateAt = oncePer(MINUTE_MS, parisDate);

    private constructor(
        /** Each comes after those that it refers to. */
        readonly tables: EntitySchema[],
        private readonly connections: {reading: Connections; writing: Connections},
        private readonly engine: Engine,
        private readonly clock: Clock,
        private readonly patienceMs: number,
        private readonly afterChanges: OpenOptions['afterChanges'],
    ) {
        this.writes = new WriteQueue(writes => this.commitGroup(writes), engine === sqlite);
    }

    static async open(
        location: DatabaseLocation,
        tables: EntitySchema[],
        clock: Clock,
        options: OpenOptions = {},
    ): Promise<Database> {
        const applied = await countApplied(location);
        if (applied === 0 && options.whenAbsent === 'refuse') {
            const settings = 'url' in location ? 'DATABASE_URL' : '--data or DATA_DIR';
            throw new Error(
                `There is no database of dailymenu here (${describeLocation(location)}): check ${settings}`,
            );
        }
        const connections = await openConnections(location, tables, options.sqliteCacheMb);
        const patienceMs = options.patient ? ENDLESS : SERVER_PATIENCE_MS;
        const engine = 'url' in location ? postgres : sqlite;
        const database = new Database(tables, connections, engine, clock, patienceMs, options.afterChanges);
        try {
            if (applied < migrations.length) {
                await database.transact(ENDLESS, async runner => {
                    await migrate(runner);
                    await recordChanges(database.equip(runner), [{kind: 'everything', key: randomUUID()}]);
                });
            }
            await database.changes.skipToEnd();
            database.journal = 'file' in location ? await Journal.open(connections.writing.source) : undefined;
            return database;
        } catch (error) {
            await database.close();
            throw error;
        }
    }

    read<Result>(work: Work<Reader, Result>): Promise<Result> {
        return this.reading(runner => work(this.equip(runner)));
    }

    /** A read that sees a single moment, however long it lasts, while other processes go on writing. */
    snapshot<Result>(work: Work<Reader, Result>): Promise<Result> {
        return this.reading(runner =>
            commitOrRollBack(runner, async () => {
                await this.engine.beginSnapshot(runner);
                return work(this.equip(runner));
            }),
        );
    }

    /** So many writes are waiting that one more had better be turned away. */
    isOverloaded(maxWaiting: number): boolean {
        return this.writes.isFull(maxWaiting);
    }

    /** All or nothing. By the time that it resolves, it is on the disk and this process has applied its changes. */
    write<Result>(work: Write<Result>): Promise<Result> {
        return this.writes.add(work).catch((error: unknown) => {
            this.mayRefuseWrites ||= error instanceof DatabaseUnavailable;
            throw error;
        });
    }

    /** Since a write last failed, tries one. A full disk lets reads go on, so nothing else would tell. */
    async assertWritable(): Promise<void> {
        if (this.mayRefuseWrites) {
            await this.write(async db => db.changed('nothing', ''));
            this.mayRefuseWrites = false;
        }
    }

    /** SQLite's log keeps old copies of what was deleted, on a quiet server for days. */
    async eraseDeleted(): Promise<void> {
        if (this.journal) {
            this.journal.assertIntact();
            await this.connections.writing.use(emptySqliteLog);
        }
    }

    async close(): Promise<void> {
        await this.writes.emptied();
        await this.journal?.close();
        await this.connections.reading.close();
        await this.connections.writing.close();
    }

    private reading<Result>(work: Work<QueryRunner, Result>): Promise<Result> {
        return this.connections.reading.use(runner => this.watched(runner, this.patienceMs, work));
    }

    private async commitGroup(writes: AsyncIterable<Write>): Promise<CommittedGroup> {
        const {outcomes, hasChanges} = await this.transact(this.patienceMs, runner =>
            runGroup(writes, {
                open: () => this.equip(runner),
                run: (...statements) => this.engine.runAll(runner, statements),
            }),
        );
        const finish = async (): Promise<void> => {
            await this.journal?.flush();
            if (hasChanges) {
                // The writes stand whatever happens here; the feed's next poll retries, and reports its own failure.
                await Promise.allSettled([this.afterChanges?.(), this.changes.catchUp()]);
            }
        };
        return {outcomes, finished: finish()};
    }

    private async transact<Result>(patienceMs: number, work: Work<QueryRunner, Result>): Promise<Result> {
        const deadline = performance.now() + (patienceMs || Infinity);
        const attempt = async (runner: QueryRunner): Promise<{result: Result} | false> => {
            this.journal?.assertIntact();
            const hasBegun = await orRollBack(runner, () => this.engine.beginWrite(runner, patienceMs));
            return hasBegun && {result: await commitOrRollBack(runner, () => work(runner))};
        };
        do {
            const committed = await this.connections.writing.use(runner => this.watched(runner, patienceMs, attempt));
            if (committed) {
                return committed.result;
            }
            await sleep(LOCK_RETRY_MS);
        } while (performance.now() < deadline);
        throw new DatabaseUnavailable({code: 'SQLITE_BUSY', message: 'another process keeps it locked'});
    }

    private async watched<Result>(
        runner: QueryRunner,
        patienceMs: number,
        work: Work<QueryRunner, Result>,
    ): Promise<Result> {
        let stopWatching: (() => void) | undefined;
        try {
            stopWatching = await this.engine.watch(runner, patienceMs);
            return await work(runner);
        } catch (error) {
            // TypeORM releases a runner by itself when its connection breaks.
            if (!stopWatching || runner.isReleased || faultCode(error)) {
                throw new DatabaseUnavailable(error);
            }
            throw error;
        } finally {
            stopWatching?.();
        }
    }

    private equip(runner: QueryRunner): EntityManager & Reader {
        const now = this.clock();
        return Object.assign(runner.dataSource.createEntityManager(runner), {
            now,
            today: this.dateAt(now),
            rows: async <Row>(sql: string, parameters = {}, table?: EntitySchema<Row>): Promise<Row[]> => {
                const [text, values] = runner.dataSource.driver.escapeQueryWithParameters(sql, parameters);
                const records = await this.engine.query(runner, text, values);
                return table ? decodeRows(table, records) : (records as Row[]);
            },
        });
    }
}

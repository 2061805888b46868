import {parisDate} from '@dailymenu/core/parisTime';
import {Mutex} from 'async-mutex';
import type {DataSource, EntityManager, QueryRunner} from 'typeorm';
import type {Clock} from '../clock';
import type {Reader, Writer} from './access';
import {ChangeFeed, recordChanges, type Change} from './changeFeed';
import {createDataSource, type DatabaseLocation} from './dataSource';
import {migrate} from './migrate';

const WRITE_LOCK = 12_001_400;

/**
 * The single way to reach the database. Routes and commands open a `read` or a `write`, and hand what they get to
 * the logic; opening one inside another would wait forever.
 *
 * Writes take turns, across processes and on both databases. So what a write has checked still holds when it commits,
 * and changes are committed in the order of their ids.
 */
export class Database {
    readonly changes = new ChangeFeed(this);
    private readonly turn = new Mutex();
    private readonly isSqlite: boolean;

    private constructor(
        private readonly source: DataSource,
        private readonly clock: Clock,
    ) {
        this.isSqlite = source.options.type !== 'postgres';
    }

    static async open(location: DatabaseLocation, clock: Clock): Promise<Database> {
        const database = new Database(await createDataSource(location).initialize(), clock);
        try {
            await database.transact(migrate);
            await database.changes.skipToEnd();
            return database;
        } catch (error) {
            await database.close();
            throw error;
        }
    }

    read<Result>(work: (db: Reader) => Promise<Result>): Promise<Result> {
        const run = (): Promise<Result> => work(this.equip(this.source.createEntityManager()));
        // SQLite has one connection, where a read would see a write's uncommitted rows.
        return this.isSqlite ? this.turn.runExclusive(run) : run();
    }

    /** One transaction. This process has applied its changes by the time that it resolves. */
    async write<Result>(work: (db: Writer) => Promise<Result>): Promise<Result> {
        const changes: Change[] = [];
        const result = await this.transact(async runner => {
            const db = Object.assign(this.equip(this.source.createEntityManager(runner)), {
                changed: (kind: Change['kind'], key: string): void => void changes.push({kind, key}),
            });
            const outcome = await work(db);
            await recordChanges(db, changes);
            return outcome;
        });
        if (changes.length > 0) {
            // The write stands whatever happens here; the feed's next poll retries, and reports its own failure.
            await this.changes.catchUp().catch(() => undefined);
        }
        return result;
    }

    close(): Promise<void> {
        return this.turn.runExclusive(() => this.source.destroy());
    }

    private transact<Result>(work: (runner: QueryRunner) => Promise<Result>): Promise<Result> {
        return this.turn.runExclusive(async () => {
            const runner = this.source.createQueryRunner();
            try {
                await runner.query(
                    this.isSqlite ? 'BEGIN IMMEDIATE' : `BEGIN; SELECT pg_advisory_xact_lock(${WRITE_LOCK})`,
                );
                const result = await work(runner);
                await runner.query('COMMIT');
                return result;
            } catch (error) {
                // After a lost connection or a full disk there is nothing left to roll back.
                await runner.query('ROLLBACK').catch(() => undefined);
                throw error;
            } finally {
                await runner.release();
            }
        });
    }

    private equip(manager: EntityManager): EntityManager & Reader {
        const now = this.clock();
        return Object.assign(manager, {
            now,
            today: parisDate(now),
            rows: async <Row>(sql: string, parameters = {}): Promise<Row[]> => {
                const runner = manager.queryRunner ?? this.source.createQueryRunner();
                try {
                    const [text, values] = this.source.driver.escapeQueryWithParameters(sql, parameters);
                    return (await runner.query(text, values, true)).records;
                } finally {
                    if (runner !== manager.queryRunner) {
                        await runner.release();
                    }
                }
            },
        });
    }
}

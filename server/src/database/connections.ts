import {Mutex} from 'async-mutex';
import type {DataSource, EntitySchema, QueryRunner} from 'typeorm';
import {createDataSource, type DatabaseLocation} from './dataSource';

/** Each length of a list of ids makes a statement of its own. */
const READS_KEPT_PREPARED = 500;

/** PostgreSQL's pool, or one connection to SQLite, whose users take turns. */
export class Connections {
    private readonly turn = new Mutex();

    constructor(readonly source: DataSource) {}

    use<Result>(work: (runner: QueryRunner) => Promise<Result>): Promise<Result> {
        const run = (): Promise<Result> => {
            const runner = this.source.createQueryRunner();
            return work(runner).finally(() => runner.release());
        };
        return this.source.options.type === 'postgres' ? run() : this.turn.runExclusive(run);
    }

    async close(): Promise<void> {
        await this.turn.runExclusive(() => (this.source.isInitialized ? this.source.destroy() : undefined));
    }
}

/** An SQLite file is opened twice, so that reads neither see a transaction's rows nor wait for its end. */
export async function openConnections(
    location: DatabaseLocation,
    tables: EntitySchema[],
    sqliteCacheMb?: number,
): Promise<{reading: Connections; writing: Connections}> {
    const open = async (sizes: Parameters<typeof createDataSource>[2]): Promise<Connections> =>
        new Connections(await createDataSource(location, tables, sizes).initialize());
    const writing = await open({sqliteCacheMb});
    const isFile = 'file' in location && location.file !== ':memory:';
    return {writing, reading: isFile ? await open({statementCacheSize: READS_KEPT_PREPARED}) : writing};
}

import {MigrationExecutor, type QueryRunner} from 'typeorm';
import {migrations} from './migrations';

/** Brings the schema up to date, inside the caller's transaction. */
export async function migrate(runner: QueryRunner): Promise<void> {
    const executor = new MigrationExecutor(runner.dataSource, runner);
    executor.transaction = 'none';
    const known = new Set(migrations.map(Migration => new Migration().name));
    if ((await executor.getExecutedMigrations()).some(({name}) => !known.has(name))) {
        throw new Error('This database was written by a newer version of dailymenu: upgrade before opening it');
    }
    await executor.executePendingMigrations();
}

import {MigrationExecutor, type Migration, type QueryRunner} from 'typeorm';
import {createInspectionSource, describeLocation, type DatabaseLocation} from './dataSource';
import {migrations} from './migrations';

function assertKnown(applied: Migration[]): void {
    const known = new Set(migrations.map(Known => new Known().name));
    if (applied.some(({name}) => !known.has(name))) {
        throw new Error('This database was written by a newer version of dailymenu: upgrade before opening it');
    }
}

/** How many migrations a database has had, found without changing it. */
export async function countApplied(location: DatabaseLocation): Promise<number> {
    const source = createInspectionSource(location);
    let applied: Migration[] = [];
    try {
        applied = source ? await new MigrationExecutor(await source.initialize()).getExecutedMigrations() : [];
    } catch (error) {
        const {message, code} = error as NodeJS.ErrnoException;
        throw new Error(`Cannot open the database (${describeLocation(location)}): ${message || code}`);
    } finally {
        if (source?.isInitialized) {
            await source.destroy();
        }
    }
    assertKnown(applied);
    return applied.length;
}

/** Brings the schema up to date, inside the caller's transaction. */
export async function migrate(runner: QueryRunner): Promise<void> {
    const executor = new MigrationExecutor(runner.dataSource, runner);
    executor.transaction = 'none';
    // A newer server that started at the same moment may have had its turn first.
    assertKnown(await executor.getExecutedMigrations());
    await executor.executePendingMigrations();
}

import type {Command} from 'commander';
import {existsSync} from 'node:fs';
import {dirname} from 'node:path';
import {allTables} from '../assembly/tables';
import {formatCount} from '../inputFiles/rowReasons';
import type {CommandOptions} from '../settings';
import {countRows, restoreBackup} from '../workflows/backup/restoring';
import {writeBackup} from '../workflows/backup/writing';
import {databaseCommand, withDatabase} from './withDatabase';

/** A restore is one transaction. The index pages that do not fit are written out again at each change. */
const RESTORE_CACHE_MB = 128;

async function backup(path: string, options: CommandOptions): Promise<void> {
    if (existsSync(path)) {
        throw new Error(`${path} already exists, and a backup overwrites nothing: choose another name`);
    }
    if (!existsSync(dirname(path))) {
        throw new Error(`There is no folder ${dirname(path)}`);
    }
    await withDatabase(options, {whenAbsent: 'refuse'}, async database => {
        const interrupted = new AbortController();
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
            process.once(signal, () => interrupted.abort());
        }
        const count = await writeBackup(database, path, interrupted.signal).catch((error: Error) => {
            throw new Error(`No backup was written to ${path}: ${error.message}`);
        });
        console.log(`Saved ${formatCount(count)} rows to ${path}.`);
    });
}

async function restore(path: string, options: CommandOptions): Promise<void> {
    const count = await countRows(path, allTables);
    await withDatabase(options, {whenAbsent: 'create', sqliteCacheMb: RESTORE_CACHE_MB}, async database => {
        await database.write(db => restoreBackup(db, path, allTables));
        console.log(`Restored ${formatCount(count)} rows. A backup holds no address files: import those again.`);
    });
}

export function addBackupCommands(program: Command): void {
    databaseCommand(program, 'backup <file>').description('save the database to a new file').action(backup);
    databaseCommand(program, 'restore <file>').description('fill an empty database from a backup').action(restore);
}

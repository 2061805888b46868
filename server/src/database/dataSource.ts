import type {Database as SqliteConnection} from 'better-sqlite3';
import {closeSync, existsSync, mkdirSync, openSync} from 'node:fs';
import {dirname} from 'node:path';
import {DataSource, EntitySchema} from 'typeorm';
import {SQLITE_BUSY_TIMEOUT_MS} from './engines';
import {migrations} from './migrations';

export type DatabaseLocation = {file: string} | {url: string};

const CONNECT_TIMEOUT_MS = 5000;
/** The system caches the file too, and better-sqlite3 would hold 16 MB of it a second time. */
const SQLITE_CACHE_MB = 4;

/** Names a database for the operator, without its password. */
export function describeLocation(location: DatabaseLocation): string {
    if ('file' in location) {
        return location.file === ':memory:' ? 'SQLite, in memory' : `SQLite, ${location.file}`;
    }
    const {host, pathname} = new URL(location.url);
    return `PostgreSQL, ${host}${pathname}`;
}

/** The one column type that the two databases name differently. */
function withByteaForBlob({options}: EntitySchema): EntitySchema {
    const columns = Object.entries(options.columns).map(([name, column]) => [
        name,
        column?.type === 'blob' ? {...column, type: 'bytea'} : column,
    ]);
    return new EntitySchema({...options, columns: Object.fromEntries(columns)});
}

/** SQLite gives its journal the mode of the database file, so that one must be private from the start. */
function createPrivately(file: string): void {
    // Closing a file drops every lock that this process holds on it, SQLite's included.
    if (!existsSync(file)) {
        mkdirSync(dirname(file), {recursive: true, mode: 0o700});
        closeSync(openSync(file, 'a', 0o600));
    }
}

export function createDataSource(
    location: DatabaseLocation,
    tables: EntitySchema[],
    {sqliteCacheMb = SQLITE_CACHE_MB, statementCacheSize}: {sqliteCacheMb?: number; statementCacheSize?: number} = {},
): DataSource {
    if ('url' in location) {
        return new DataSource({
            type: 'postgres',
            url: location.url,
            connectTimeoutMS: CONNECT_TIMEOUT_MS,
            installExtensions: false,
            entities: tables.map(withByteaForBlob),
            migrations,
        });
    }
    if (location.file !== ':memory:') {
        createPrivately(location.file);
    }
    return new DataSource({
        type: 'better-sqlite3',
        database: location.file,
        timeout: SQLITE_BUSY_TIMEOUT_MS,
        statementCacheSize,
        prepareDatabase: (connection: SqliteConnection) => {
            connection.pragma('journal_mode = WAL');
            // Alone, this could lose the latest writes in a power cut: `Journal` flushes each before its answer.
            connection.pragma('synchronous = NORMAL');
            // Otherwise a deleted account stays readable in the file's free space.
            connection.pragma('secure_delete = ON');
            // Emptying the log into the file waits for the disk on this thread, so it is done every 16 MB, not every 4.
            connection.pragma('wal_autocheckpoint = 4000');
            // What a savepoint may have to undo would otherwise go to a temporary file.
            connection.pragma('temp_store = MEMORY');
            // A negative size is in KiB.
            connection.pragma(`cache_size = ${-1000 * sqliteCacheMb}`);
        },
        entities: tables,
        migrations,
    });
}

/** For a look at a database that must be left exactly as it is. Null where there is none. */
export function createInspectionSource(location: DatabaseLocation): DataSource | null {
    if ('url' in location) {
        return createDataSource(location, []);
    }
    if (!existsSync(location.file)) {
        return null;
    }
    // A writable connection folds a leftover journal into the file; a read-only one would leave a new journal behind.
    const readonly = existsSync(`${location.file}-wal`);
    return new DataSource({type: 'better-sqlite3', database: location.file, timeout: SQLITE_BUSY_TIMEOUT_MS, readonly});
}

import {open, type FileHandle} from 'node:fs/promises';
import type {DataSource} from 'typeorm';
import {DatabaseUnavailable} from './faults';

/**
 * The write-ahead log of an SQLite file. Flushing it after each commit is all that `synchronous = FULL` adds to
 * `NORMAL`, but SQLite would wait for the disk on the thread that answers requests.
 */
export class Journal {
    private constructor(private readonly file: FileHandle) {}

    /** Of a source that has been read: its log then stays until it closes. Undefined when it is in memory. */
    static async open(source: DataSource): Promise<Journal | undefined> {
        const [{file}] = await source.query<[{file: string}]>('PRAGMA database_list');
        return file ? new Journal(await open(`${file}-wal`, 'r+')) : undefined;
    }

    /** Once this resolves, all that was committed before the call survives a power cut. */
    flush(): Promise<void> {
        return this.file.datasync().catch((error: unknown) => {
            throw new DatabaseUnavailable(error);
        });
    }

    /** It lets the flushes in progress finish. SQLite locks other files, so it loses no lock by this. */
    close(): Promise<void> {
        return this.file.close();
    }
}

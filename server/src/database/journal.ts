import {Mutex} from 'async-mutex';
import {open, type FileHandle} from 'node:fs/promises';
import type {DataSource} from 'typeorm';
import {DatabaseUnavailable} from './faults';

/**
 * The write-ahead log of an SQLite file. Flushing it after each commit is all that `synchronous = FULL` adds to
 * `NORMAL`, but SQLite would wait for the disk on the thread that answers requests.
 */
export class Journal {
    private readonly turn = new Mutex();
    private nextFlush: Promise<void> | undefined;
    private failure: DatabaseUnavailable | undefined;

    private constructor(private readonly file: FileHandle) {}

    /** Of a source that has been read: its log then stays until it closes. Undefined when it is in memory. */
    static async open(source: DataSource): Promise<Journal | undefined> {
        const [{file}] = await source.query<[{file: string}]>('PRAGMA database_list');
        return file ? new Journal(await open(`${file}-wal`, 'r+')) : undefined;
    }

    /**
     * After a failed flush the system may drop the pages that it could not write, and report later flushes as done. What
     * follows them in the log would be lost with them, so no write is taken until a restart.
     */
    assertIntact(): void {
        if (this.failure) {
            throw this.failure;
        }
    }

    /** Once this resolves, all that was committed before the call survives a power cut. Those who wait share a flush. */
    flush(): Promise<void> {
        return (this.nextFlush ??= this.turn.runExclusive(async () => {
            this.nextFlush = undefined;
            await this.file.datasync().catch((error: unknown) => (this.failure = new DatabaseUnavailable(error)));
            this.assertIntact();
        }));
    }

    /** SQLite locks other files, so it loses no lock by this. */
    close(): Promise<void> {
        return this.turn.runExclusive(() => this.file.close());
    }
}

import {fstatSync, statSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {allTables} from '../src/assembly/tables';
import {Database} from '../src/database/database';
import {DatabaseUnavailable} from '../src/database/faults';
import {newStorage} from './support/storage';

/** A new SQLite file, on a disk whose flushes the test ends. */
async function openOnSlowDisk() {
    const {folder, remove} = await newStorage(false);
    onTestFinished(remove);
    const file = join(folder, 'dailymenu.sqlite');
    const database = await Database.open({file}, allTables, () => new Date());
    onTestFinished(() => database.close());

    const anyFile = await open(folder);
    await anyFile.close();
    const flushes: {inode: number; resolve; reject}[] = [];
    vi.spyOn(Object.getPrototypeOf(anyFile), 'datasync').mockImplementation(function (this: any) {
        return new Promise((resolve, reject) => flushes.push({inode: fstatSync(this.fd).ino, resolve, reject}));
    });
    const write = () => database.write(async db => db.changed('history', 'someone'));
    return {database, file, flushes, write};
}

test('a write is acknowledged once the log is on the disk, and meanwhile holds nothing up', async () => {
    const {database, file, flushes, write} = await openOnSlowDisk();
    const acknowledged = vi.fn();

    const writes = [write().then(acknowledged), write().then(acknowledged)];
    await vi.waitUntil(() => flushes.length === 2);
    expect(await database.read(db => db.rows('SELECT id FROM changes'))).toHaveLength(2);
    expect(acknowledged).not.toHaveBeenCalled();

    flushes.forEach(flush => flush.resolve());
    await Promise.all(writes);
    expect(flushes.map(flush => flush.inode)).toEqual(Array(2).fill(statSync(`${file}-wal`).ino));
});

test('a write that the disk cannot keep is not acknowledged', async () => {
    const {flushes, write} = await openOnSlowDisk();

    const written = write();
    await vi.waitUntil(() => flushes[0]);
    flushes[0].reject(Object.assign(new Error('i/o error'), {code: 'EIO'}));

    await expect(written).rejects.toThrow(DatabaseUnavailable);
});

import {fstatSync, statSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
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
    const committed = async () =>
        (await database.read(db => db.rows("SELECT id FROM changes WHERE kind = 'history'"))).length;
    /** Each in a transaction of its own. */
    async function commitInTurn(count) {
        const writes: Promise<void>[] = [];
        while (writes.length < count) {
            writes.push(write());
            await vi.waitUntil(async () => (await committed()) === writes.length);
        }
        return writes;
    }
    return {database, file, flushes, write, committed, commitInTurn};
}

test('a write is acknowledged once the log is on the disk, and meanwhile holds nothing up', async () => {
    const {file, flushes, commitInTurn} = await openOnSlowDisk();
    const acknowledged = vi.fn();

    const writes = (await commitInTurn(3)).map(write => write.then(acknowledged));
    await setImmediate();
    expect(acknowledged).not.toHaveBeenCalled();

    flushes[0].resolve();
    await vi.waitUntil(() => flushes[1] && acknowledged.mock.calls.length > 0);
    expect(acknowledged).toHaveBeenCalledOnce();
    flushes[1].resolve();
    await Promise.all(writes);
    expect(flushes.map(flush => flush.inode)).toEqual(Array(2).fill(statSync(`${file}-wal`).ino));
});

test('once a flush has failed, no write is acknowledged or taken, though the disk would say yes', async () => {
    const {database, flushes, write, committed, commitInTurn} = await openOnSlowDisk();

    const inHand = Promise.allSettled(await commitInTurn(2));
    flushes[0].reject(Object.assign(new Error('i/o error'), {code: 'EIO'}));
    (await vi.waitUntil(() => flushes[1])).resolve();

    expect(await inHand).toMatchObject(Array(2).fill({reason: {code: 'EIO'}}));
    await expect(write()).rejects.toThrow(DatabaseUnavailable);
    await expect(database.assertWritable()).rejects.toThrow(DatabaseUnavailable);
    expect(await committed()).toBe(2);
});

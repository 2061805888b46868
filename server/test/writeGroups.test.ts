import {expect, test, vi} from 'vitest';
import {findOrCreateUser} from '../src/accounts/users';
import {DatabaseUnavailable} from '../src/database/faults';
import {Visitor} from './support/cast';
import {inDatabase} from './support/contents';
import {planLunch} from './support/lunches';
import {onPostgres} from './support/storage';
import {useServer} from './support/useServer';

const server = useServer({env: {MAX_WAITING_WRITES: '400'}});

const column = async sql => (await server.database.read(db => db.rows<any>(sql))).map(row => Object.values(row)[0]);

/** Stores a user and a change under that name, then does the rest. */
const store = (name, rest = async _db => undefined) =>
    server.database.write(async db => {
        await findOrCreateUser(db, name);
        db.changed('history', name);
        return rest(db);
    });

/** The writes find the lock taken, so all of them are waiting when it is freed. */
async function behindLock(startWrites, meanwhile = async () => undefined) {
    let outcomes;
    await inDatabase(server.env, other =>
        other.write(() => {
            outcomes = Promise.allSettled(startWrites());
            return meanwhile();
        }),
    );
    return outcomes;
}

test('of writes that wait together, those that fail leave nothing, and the others stand', async () => {
    const refuse = () => Promise.reject(new Error('refused'));
    const breakConstraint = db => db.rows("UPDATE users SET email = 'same' WHERE email LIKE 'mixed-%'");
    const ends = [refuse, undefined, refuse, undefined, breakConstraint, breakConstraint, undefined, refuse];

    const outcomes = await behindLock(() => ends.map((end, index) => store(`mixed-${index}`, end)));

    expect(outcomes.map(({status}) => status)).toEqual(ends.map(end => (end ? 'rejected' : 'fulfilled')));
    const kept = ['mixed-1', 'mixed-3', 'mixed-6'];
    expect(await column("SELECT email FROM users WHERE email LIKE 'mixed-%' ORDER BY email")).toEqual(kept);
    expect(await column("SELECT key FROM changes WHERE key LIKE 'mixed-%' ORDER BY id")).toEqual(kept);
});

test.runIf(onPostgres)('writes that wait together share transactions', async () => {
    const transactionId = async db => (await db.rows('SELECT txid_current() AS id'))[0].id;

    const outcomes = await behindLock(() => Array.from({length: 50}, () => server.database.write(transactionId)));

    expect(new Set(outcomes.map((outcome: any) => outcome.value)).size).toBeLessThan(50);
});

test('when the disk fills in mid-group, exactly the writes that were acknowledged are kept', async () => {
    const [pages] = onPostgres ? [] : await column('PRAGMA page_count');
    const fillDisk = async db => {
        await db.rows(onPostgres ? "DO 'BEGIN RAISE disk_full; END'" : `PRAGMA max_page_count = ${Number(pages) + 50}`);
        await findOrCreateUser(db, 'x'.repeat(1e6)).finally(() => db.rows('PRAGMA max_page_count = 1000000'));
    };
    const names = ['full-0', 'full-1', 'full-2', 'full-3'];

    const outcomes = await behindLock(() => names.map(name => store(name, name === 'full-2' ? fillDisk : undefined)));

    expect(outcomes[2]).toMatchObject({reason: expect.any(DatabaseUnavailable)});
    expect(await column("SELECT email FROM users WHERE email LIKE 'full-%' ORDER BY email")).toEqual(
        names.filter((_, index) => outcomes[index].status === 'fulfilled'),
    );
    await store('after-full');
});

test('behind a long queue a write is told when to come back, while reads go on', async () => {
    const {token, host, manager, restaurant} = await planLunch(server);
    const menu = await manager.publish(restaurant);
    host.headers['idempotency-key'] = crypto.randomUUID();
    const like = () => host.put(`/menus/${menu.id}/like`);
    const guestReply = () => new Visitor(server).post(`/i/${token}`, new URLSearchParams({name: 'Zoé', answer: 'in'}));

    const fillQueue = () => Array.from({length: 400}, () => server.database.write(vi.fn()));

    const outcomes = await behindLock(fillQueue, async () => {
        const [refused, page] = [await like(), await guestReply()];
        expect([refused.status, refused.body.code, refused.headers.get('retry-after')]).toEqual([503, 'busy', '1']);
        expect([page.status, page.headers.get('retry-after')]).toEqual([503, '1']);
        expect(page.body).toMatch(/very busy[^]*value="Zoé"|value="Zoé"[^]*very busy/);
        expect(await host.ok('GET', '/me/like-ids')).toEqual({items: []});
    });

    expect(outcomes.filter(({status}) => status === 'rejected')).toEqual([]);
    expect((await like()).body).toEqual({likeCount: 1});
});

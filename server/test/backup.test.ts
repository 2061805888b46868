import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {writeBackup} from '../src/workflows/backup/writing';
import {Member, newDiner, newManager, TODAY, TOMORROW} from './support/cast';
import {dailymenu} from './support/commands';
import {contentsOf, emptyTablesOf, inDatabase, NOT_BACKED_UP} from './support/contents';
import {addFavouriters} from './support/favouriters';
import {hostsView, newPeople, SCENE_SETTINGS, useEverything} from './support/scene';
import {createdIn, newStorage, onPostgres} from './support/storage';
import {startTestServer} from './support/testServer';
import {fetched, settled, until} from './support/useNotifications';
import {useServer} from './support/useServer';

const server = useServer({env: SCENE_SETTINGS});
let people, scene, files, file, saved, original;

beforeAll(async () => {
    files = await newStorage(false);
    file = join(files.folder, 'city.backup');
    people = await newPeople(server);
    scene = await useEverything(people);
    // More than two pages of a table whose key has two columns.
    await addFavouriters(server.database, scene.restaurant.id, Array(1001).fill({}));
    await settled(server);
    original = await contentsOf(server.env);
    saved = await dailymenu(['backup', file], server.env);
});
afterAll(() => files.remove());

async function emptyStorage(postgres = onPostgres) {
    const storage = await newStorage(postgres);
    onTestFinished(storage.remove);
    return storage;
}

const refusal = cause => ({code: 1, stderr: expect.stringMatching(new RegExp(`^dailymenu: .*${cause}.*\n$`))});
const rewritten = edit => gzipSync(edit(gunzipSync(readFileSync(file)).toString()));

test('a backup names its database, is private, and overwrites nothing', async () => {
    const bytes = readFileSync(file);

    expect(saved).toMatchObject({code: 0, stdout: expect.stringMatching(/^Database: .+\nSaved 3,0\d\d rows/)});
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await dailymenu(['backup', file], server.env)).toMatchObject(refusal('already exists'));
    expect(readFileSync(file).equals(bytes)).toBe(true);
});

test('a far-off menu is still announced after a restore, unless its morning has come since the backup', async () => {
    const source = await startTestServer({time: '2027-02-20T09:00:00Z'});
    onTestFinished(source.stop);
    const [manager, fan] = [await newManager(source), await newDiner(source)];
    const restaurant = await manager.createRestaurant();
    await fan.ok('PUT', `/favourites/${restaurant.id}`);
    await manager.publish(restaurant, {date: TODAY, price: 11});
    await manager.publish(restaurant, {date: TOMORROW, price: 12});
    const storage = await emptyStorage();
    const backup = join(storage.folder, 'ahead.backup');

    await writeBackup(source.database, backup, new AbortController().signal);
    await dailymenu(['restore', backup], storage.env);

    const restored = (fan.backend = await startTestServer({storage}));
    onTestFinished(restored.stop);
    await settled(restored);
    expect(await fetched(fan)).toEqual([]);
    await restored.setTime(`${TOMORROW}T09:00:00+01:00`);
    await settled(restored);
    expect(await fetched(fan)).toMatchObject([{body: expect.stringContaining('€12.00')}]);
});

test('restored into the other kind of database, it gives the same rows and answers, and no old notification', async () => {
    const storage = await emptyStorage(Boolean(process.env.TEST_DATABASE_URL) && !onPostgres);
    const [old] = await fetched(people.host);

    expect((await dailymenu(['restore', file], storage.env)).code).toBe(0);

    expect(emptyTablesOf(original)).toEqual(['skipped_twins', 'streets', 'address_towns']);
    expect(await contentsOf(storage.env)).toEqual({...original, ...NOT_BACKED_UP});
    const moved = await startTestServer({storage, env: SCENE_SETTINGS, time: `${TODAY}T09:10:00Z`});
    onTestFinished(moved.stop);
    const [host, owner] = [people.host, people.owner].map(({headers}) => Object.assign(new Member(moved), {headers}));
    expect(await hostsView(host, scene)).toEqual(await hostsView(people.host, scene));
    expect(await fetched(host)).toEqual([]);

    await owner.publish(scene.restaurant, {date: TOMORROW});
    await until(async () => (await fetched(host, `after=${old.id}`)).length === 1);
});

test('a backup is one moment, and writes go on while it is taken', async () => {
    const countUsers = async db => (await db.rows('SELECT id FROM users')).length;

    await inDatabase(server.env, database =>
        database.snapshot(async db => {
            const before = await countUsers(db);
            await addFavouriters(server.database, scene.restaurant.id, [{}]);
            expect([await countUsers(db), await server.database.read(countUsers)]).toEqual([before, before + 1]);
        }),
    );
});

test('a backup that is interrupted, or whose name is taken meanwhile, leaves nothing behind', async () => {
    const {folder} = await emptyStorage(false);
    const path = join(folder, 'late.backup');

    await expect(writeBackup(server.database, path, AbortSignal.abort())).rejects.toThrow('aborted');
    expect(readdirSync(folder)).toEqual([]);

    writeFileSync(path, 'mine');
    await expect(writeBackup(server.database, path, new AbortController().signal)).rejects.toThrow('EEXIST');
    expect([readdirSync(folder), readFileSync(path, 'utf8')]).toEqual([['late.backup'], 'mine']);
});

test('backup creates no database, and restore refuses one that is not empty', async () => {
    const storage = await emptyStorage();

    expect(await dailymenu(['backup', join(storage.folder, 'x')], storage.env)).toMatchObject(refusal('no database'));
    expect([readdirSync(storage.folder), await createdIn(storage)]).toEqual([[], []]);
    expect(await dailymenu(['restore', file], server.env)).toMatchObject(refusal('not empty'));
});

test.skipIf(onPostgres).each([
    ['cut short', () => readFileSync(file).subarray(0, -5), 'damaged'],
    ['without its end', () => rewritten(text => text.replace('"end"\n', '')), 'cut short'],
    ['with an unknown column', () => rewritten(text => text.replace('"email"', '"e\\"mail"')), 'damaged'],
    ['of another program', () => 'nom;adresse\n', 'not a backup'],
    ['of a newer version', () => rewritten(text => text.replace('"schema":', '"schema":9')), 'newer version'],
])('a file %s is refused, and no database is created', async (_name, content, cause) => {
    const storage = await emptyStorage();
    const path = join(storage.folder, 'bad');
    writeFileSync(path, content());

    expect(await dailymenu(['restore', path], storage.env)).toMatchObject(refusal(cause));
    expect(await createdIn(storage)).toEqual([]);
});

test('a restore that fails at its last table keeps no row', async () => {
    const storage = await emptyStorage();
    const path = join(storage.folder, 'doubled');
    writeFileSync(
        path,
        rewritten(text => text.replace(/(.*\n)"end"\n$/, '$1$1"end"\n')),
    );

    expect(await dailymenu(['restore', path], storage.env)).toMatchObject(refusal('(UNIQUE|unique)'));
    expect(Object.values(await contentsOf(storage.env)).flat()).toEqual([]);
});

import Sqlite from 'better-sqlite3';
import {copyFileSync, mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {allTables} from '../src/assembly/tables';
import {readSettings} from '../src/settings';
import {dailymenu} from './support/commands';
import {contentsOf, inDatabase} from './support/contents';
import {newStorage, onPostgres} from './support/storage';
import {useServer} from './support/useServer';

const server = useServer();

const COLUMNS = onPostgres
    ? `SELECT c.table_name AS owner, c.column_name AS name, c.data_type AS type, coalesce(k.ordinal_position, 0) AS key
       FROM information_schema.columns c LEFT JOIN information_schema.key_column_usage k
       ON k.constraint_name = c.table_name || '_pkey' AND k.column_name = c.column_name WHERE c.table_schema = 'public'`
    : `SELECT t.name AS owner, c.name, lower(c.type) AS type, c.pk AS key
       FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%'`;
const STORED_AS = {'simple-json': 'text', blob: 'bytea'};
const FROM_THE_FUTURE = "INSERT INTO migrations (timestamp, name) VALUES (999, 'Future0000000000999')";

// A backup holds what the entities name, and pages through each table by its key, in the key's order.
test('the entities and the migrations agree on every table, column, type and key', async () => {
    const declared = allTables.flatMap(({options: {name: owner, columns}}) => {
        const key = Object.keys(columns).filter(name => columns[name]!.primary);
        return Object.entries<any>(columns).map(
            ([name, {type}]) => `${owner}.${name} ${STORED_AS[type] ?? type} ${key.indexOf(name) + 1}`,
        );
    });
    const migrated = (await server.database.read(db => db.rows<any>(COLUMNS)))
        .filter(({owner}) => !['changes', 'migrations', 'receipts'].includes(owner))
        .map(({owner, name, type, key}) => `${owner}.${name} ${type} ${key}`);

    expect(migrated.sort()).toEqual(declared.sort());
});

test('a database from a newer version is refused, and keeps its rows', async () => {
    const {env, remove} = await newStorage();
    onTestFinished(remove);
    const before = await contentsOf(env);

    await inDatabase(env, async database => {
        await database.write(db => db.rows(FROM_THE_FUTURE));
        for (const args of [['serve'], ['grant', 'moderator', 'maud@example.com']]) {
            expect(await dailymenu(args, env)).toMatchObject({code: 1, stderr: expect.stringContaining('newer')});
        }
        await database.write(db => db.rows('DELETE FROM migrations WHERE timestamp = 999'));
    });

    expect(await contentsOf(env)).toEqual(before);
});

test.skipIf(onPostgres).each([
    ['after a crash', 'WAL', ['', '-wal']],
    ['as a plain copy', 'DELETE', ['']],
])('a newer SQLite database %s is left byte for byte', async (_name, journalMode, suffixes) => {
    const {env, folder, remove} = await newStorage();
    onTestFinished(remove);
    await contentsOf(env);
    const newer = new Sqlite(join(env.DATA_DIR, 'dailymenu.sqlite'));
    newer.exec(`PRAGMA journal_mode = ${journalMode}; ${FROM_THE_FUTURE}`);
    const copy = join(folder, 'copy');
    mkdirSync(copy);
    suffixes.forEach(suffix => copyFileSync(newer.name + suffix, join(copy, `dailymenu.sqlite${suffix}`)));
    const bytes = () => suffixes.map(suffix => readFileSync(join(copy, `dailymenu.sqlite${suffix}`), 'base64'));
    const before = bytes();
    newer.close();

    await expect(contentsOf({DATA_DIR: copy})).rejects.toThrow('newer version');

    expect(bytes()).toEqual(before);
});

test.skipIf(onPostgres)('the data folder is private, and never inside node_modules', () => {
    const folder = server.env.DATA_DIR;
    const modes = ['', ...readdirSync(folder)].map(name => statSync(join(folder, name)).mode & 0o777);

    expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
    expect(() => readSettings({}, {data: 'node_modules/dailymenu/data'})).toThrow('outside node_modules');
});

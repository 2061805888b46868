import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

async function administer(sql: string) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(sql).finally(() => client.end());
}

/** An empty place for a database, as the settings that name it. */
export async function newStorage(postgres = onPostgres) {
    const folder = mkdtempSync(join(tmpdir(), 'dailymenu-'));
    const name = `dailymenu_${randomUUID().replaceAll('-', '')}`;
    const env: Record<string, string> = {DATA_DIR: join(folder, 'data')};
    if (postgres) {
        await administer(`CREATE DATABASE ${name}`);
        env.DATABASE_URL = new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
    }
    async function remove() {
        rmSync(folder, {recursive: true, force: true});
        if (postgres) {
            await administer(`DROP DATABASE ${name} WITH (FORCE)`);
        }
    }
    return {env, folder, remove};
}

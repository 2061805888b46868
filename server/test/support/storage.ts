import {randomUUID} from 'node:crypto';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

async function administer(sql: string, url = process.env.TEST_DATABASE_URL) {
    const client = new pg.Client(url);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
}

/** What has been created there: tables on PostgreSQL, files on SQLite. */
export async function createdIn({env}: {env: Record<string, string>}) {
    if (env.DATABASE_URL) {
        return administer("SELECT tablename FROM pg_tables WHERE schemaname = 'public'", env.DATABASE_URL);
    }
    return existsSync(env.DATA_DIR) ? readdirSync(env.DATA_DIR) : [];
}

/** An empty place for a database, as the settings that name it. */
export async function newStorage(postgres = onPostgres) {
    const folder = mkdtempSync(join(tmpdir(), 'dailymenu-'));
    const name = `dailymenu_${randomUUID().replaceAll('-', '')}`;
    const env: Record<string, string> = postgres
        ? {DATABASE_URL: new URL(`/${name}`, process.env.TEST_DATABASE_URL).href}
        : {DATA_DIR: join(folder, 'data')};
    if (postgres) {
        await administer(`CREATE DATABASE ${name}`);
    }
    async function remove() {
        rmSync(folder, {recursive: true, force: true});
        if (postgres) {
            await administer(`DROP DATABASE ${name} WITH (FORCE)`);
        }
    }
    return {env, folder, remove};
}

import {allTables} from '../../src/assembly/tables';
import {Database} from '../../src/database/database';
import {readSettings} from '../../src/settings';
import {backedUpTables} from '../../src/workflows/backup/format';

/** Opens the database that those settings name, for the time of some work. */
export async function inDatabase<Result>(env: Record<string, string>, work: (database: Database) => Promise<Result>) {
    const database = await Database.open(readSettings(env, {}).database, allTables, () => new Date());
    return work(database).finally(() => database.close());
}

/** Every row by table, as the entities read them, in an order that does not depend on the database. */
export function contentsOf(env: Record<string, string>) {
    return inDatabase(env, database =>
        database.read(async db => {
            const contents: Record<string, string[]> = {};
            for (const table of allTables) {
                contents[table.options.name] = (await db.find(table)).map(row => JSON.stringify(row)).sort();
            }
            return contents;
        }),
    );
}

export const emptyTablesOf = (contents: Record<string, string[]>) =>
    Object.keys(contents).filter(name => contents[name].length === 0);

export const NOT_BACKED_UP = {streets: [], address_towns: [], notices: [], notifications: []};

const EVERY_ROW = backedUpTables(allTables)
    .filter(({name}) => !(name in NOT_BACKED_UP))
    .map(({name, columns}) => `SELECT concat_ws('|', ${columns.map(each => `"${each.name}"`)}) AS line FROM ${name}`)
    .join(' UNION ALL ');

/** All that people have stored, in one query: quick enough to compare around every request. */
export async function stateOf({database}: {database: Database}) {
    const rows = await database.read(db => db.rows<{line: string}>(EVERY_ROW));
    return rows.map(row => row.line.replace(/\p{Cc}/gu, ' ')).sort();
}

export const rowCountsOf = (contents: Record<string, string[]>) =>
    Object.fromEntries(Object.entries(contents).map(([name, rows]) => [name, rows.length]));

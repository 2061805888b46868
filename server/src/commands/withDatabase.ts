import type {Command} from 'commander';
import {allTables} from '../assembly/tables';
import {systemClock} from '../clock';
import {Database, type OpenOptions} from '../database/database';
import {describeLocation} from '../database/dataSource';
import {readSettings, type CommandOptions} from '../settings';

/** A subcommand with the options that choose its database. */
export function databaseCommand(parent: Command, usage: string): Command {
    return parent
        .command(usage)
        .option('--data <dir>', 'the data folder (default: DATA_DIR, or ./dailymenu-data)')
        .option('--sample', "the sample's database, with invented restaurants");
}

export async function withDatabase(
    options: CommandOptions,
    opening: OpenOptions,
    work: (database: Database) => Promise<void>,
): Promise<void> {
    const {database: location} = readSettings(process.env, options);
    const database = await Database.open(location, allTables, systemClock, {...opening, patient: true});
    console.log(`Database: ${describeLocation(location)}`);
    try {
        await work(database);
    } finally {
        await database.close();
    }
}

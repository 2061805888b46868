import type {Command} from 'commander';
import {withProgress} from '../inputFiles/progress';
import {formatCount, RowReasons} from '../inputFiles/rowReasons';
import {unreadable, type OnProgress} from '../inputFiles/textFile';
import {readAddresses} from '../places/addressFile';
import {importAddresses} from '../places/addressImport';
import type {CommandOptions} from '../settings';
import {databaseCommand, withDatabase} from './withDatabase';

/** The import is many short writes, so a fault at the end of the file has to be found before the first. */
async function checkFile(path: string, onProgress: OnProgress): Promise<{usable: number; skipped: RowReasons}> {
    const skipped = new RowReasons();
    let usable = 0;
    for await (const addresses of readAddresses(path, onProgress, skipped)) {
        usable += addresses.length;
    }
    if (usable === 0) {
        throw unreadable(
            path,
            ['it holds no usable address', ...skipped.describe().map(line => line.trim())].join('; '),
        );
    }
    return {usable, skipped};
}

async function run(path: string, options: CommandOptions): Promise<void> {
    const {usable, skipped} = await withProgress('Checking', onProgress => checkFile(path, onProgress));
    await withDatabase(options, {whenAbsent: 'create'}, async database => {
        const {towns, added} = await withProgress('Importing', onProgress =>
            importAddresses(database, readAddresses(path, onProgress)),
        );
        console.log(`Addresses: ${formatCount(usable)} read, ${formatCount(added)} new. Towns: ${formatCount(towns)}.`);
        if (skipped.total > 0) {
            console.log([`Rows skipped: ${formatCount(skipped.total)}`, ...skipped.describe()].join('\n'));
        }
    });
}

export function addImportAddressesCommand(parent: Command): void {
    databaseCommand(parent, 'addresses <file>')
        .description('add streets and numbers from a BAN or BAL address file, plain or gzipped')
        .action(run);
}

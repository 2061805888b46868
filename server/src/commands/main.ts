#!/usr/bin/env node
import {Command} from 'commander';
import {version} from '../../../package.json';
import {addBackupCommands} from './backup';
import {addImportAddressesCommand} from './importAddresses';
import {addImportRestaurantsCommand} from './importRestaurants';
import {addPowerCommands} from './powers';
import {addServeCommand} from './serve';

function oneLine(error: unknown): string {
    return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' ');
}

const program = new Command('dailymenu').description("Today's lunch menus near you").version(version);
addServeCommand(program);
const imports = program.command('import').description('load restaurants or addresses from a file');
addImportRestaurantsCommand(imports);
addImportAddressesCommand(imports);
addPowerCommands(program);
addBackupCommands(program);

try {
    await program.parseAsync();
} catch (error) {
    console.error(`dailymenu: ${oneLine(error)}`);
    process.exitCode = 1;
}

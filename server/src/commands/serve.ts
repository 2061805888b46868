import {InvalidArgumentError, Option, type Command} from 'commander';
import {describeLocation} from '../database/dataSource';
import {startServer} from '../server';
import {readSettings, type CommandOptions} from '../settings';
import {databaseCommand} from './withDatabase';

function parsePort(typed: string): number {
    if (!/^\d{1,5}$/.test(typed) || Number(typed) > 65_535) {
        throw new InvalidArgumentError('Use a number from 0 to 65535.');
    }
    return Number(typed);
}

async function serve({host, port, ...options}: CommandOptions & {host: string; port: number}): Promise<void> {
    const settings = readSettings(process.env, options);
    const server = await startServer(settings, {host, port});
    for (const signal of ['SIGTERM', 'SIGINT']) {
        process.on(signal, () => void server.stop());
    }
    console.log(`Database: ${describeLocation(settings.database)}`);
    console.log(`Daily Menu is running: open ${server.url}/app/`);
    if (settings.mode === 'stand-in') {
        console.log('Sign in with any e-mail address and the code 000000.');
    } else if (!settings.SMTP_URL) {
        console.log('Sign in with any e-mail address: its code will appear here.');
    }
}

export function addServeCommand(program: Command): void {
    databaseCommand(program, 'serve')
        .description('run the API, the browser app and the link pages')
        .option('--port <number>', 'the port to listen on', parsePort, 8080)
        .option('--host <address>', 'the address to listen on', '127.0.0.1')
        .addOption(new Option('--stand-in', 'the samples in memory, with the code 000000').conflicts('sample'))
        .action(serve);
}

import {InvalidArgumentError, Option, type Command} from 'commander';
import cluster from 'node:cluster';
import {allTables} from '../assembly/tables';
import {systemClock} from '../clock';
import {Database} from '../database/database';
import {describeLocation} from '../database/dataSource';
import {assertSafeToServe} from '../exposure';
import {startServer} from '../server';
import {readSettings, type CommandOptions, type Settings} from '../settings';
import {Primary} from '../workers/primary';
import {runAsWorker} from '../workers/worker';
import {databaseCommand} from './withDatabase';

type ServeOptions = CommandOptions & {host: string; port: number; workers: number};

const MAX_WORKERS = 64;

function parseWorkers(typed: string): number {
    if (!/^[1-9]\d*$/.test(typed) || Number(typed) > MAX_WORKERS) {
        throw new InvalidArgumentError(`Use a number from 1 to ${MAX_WORKERS}.`);
    }
    return Number(typed);
}

function parsePort(typed: string): number {
    if (!/^\d{1,5}$/.test(typed) || Number(typed) > 65_535) {
        throw new InvalidArgumentError('Use a number from 0 to 65535.');
    }
    return Number(typed);
}

function onStopSignal(stop: () => unknown): void {
    for (const signal of ['SIGTERM', 'SIGINT']) {
        process.on(signal, () => void stop());
    }
}

async function serveAlone(settings: Settings, {host, port}: ServeOptions): Promise<string> {
    const {url, stop} = await startServer(settings, {host, port});
    onStopSignal(stop);
    return url;
}

async function serveByWorkers(settings: Settings, {host, workers}: ServeOptions): Promise<string | null> {
    if (settings.mode === 'stand-in') {
        throw new Error("--stand-in keeps its data in one process's memory: drop --workers");
    }
    assertSafeToServe(settings, host);
    // Created and migrated here, or the workers would race for it.
    await (await Database.open(settings.database, allTables, systemClock)).close();
    const primary = new Primary();
    onStopSignal(() => primary.stop());
    return primary.start(workers);
}

function announce(settings: Settings, url: string): void {
    console.log(`Database: ${describeLocation(settings.database)}`);
    console.log(`Daily Menu is running: open ${url}/app/`);
    if (settings.mode === 'stand-in') {
        console.log('Sign in with any e-mail address and the code 000000.');
    } else if (!settings.SMTP_URL) {
        console.log('Sign in with any e-mail address: its code will appear here.');
    }
}

async function serve(options: ServeOptions): Promise<void> {
    const {host, port, workers} = options;
    const settings = readSettings(process.env, options);
    // With one, this may be a worker of something else, such as a process manager.
    if (cluster.worker && workers > 1) {
        return onStopSignal(await runAsWorker(cluster.worker, peers => startServer(settings, {host, port}, {peers})));
    }
    const url = await (workers > 1 ? serveByWorkers : serveAlone)(settings, options);
    if (url) {
        announce(settings, url);
    }
}

export function addServeCommand(program: Command): void {
    databaseCommand(program, 'serve')
        .description('run the API, the browser app and the link pages')
        .option('--port <number>', 'the port to listen on', parsePort, 8080)
        .option('--host <address>', 'the address to listen on', '127.0.0.1')
        .option('--workers <number>', 'the processes that answer requests: at most one a core', parseWorkers, 1)
        .addOption(new Option('--stand-in', 'the samples in memory, with the code 000000').conflicts('sample'))
        .action(serve);
}

import {execFile, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {vi} from 'vitest';
import {packageFile} from '../../src/packageFile';
import {QUICK_COMMAND} from './buildOnce';
import {lastCodeIn, START} from './cast';

const COMMAND = ['--import', new URL('shiftClock.js', import.meta.url).href, QUICK_COMMAND];
const SHIFT_MS = Date.parse(START) - Date.now();
const BASE_ENV = {PATH: process.env.PATH, TZ: process.env.TZ, CLOCK_SHIFT_MS: String(SHIFT_MS)};

/** Commands share one clock, which runs on from START. This is what it will show after that delay. */
export const commandTime = (inMs = 0) => new Date(Date.now() + SHIFT_MS + inMs).toISOString();

/** A file of the real data that is kept beside the repository, or null where it is absent. */
export function realData(name: string) {
    const path = packageFile(`../shared/data/${name}`);
    return existsSync(path) ? path : null;
}

/** Runs the built command to its end. */
export function dailymenu(args: string[], env: Record<string, string>) {
    return new Promise<{code: number; stdout: string; stderr: string}>(resolve =>
        execFile(
            process.execPath,
            [...COMMAND, ...args],
            {env: {...BASE_ENV, ...env}, maxBuffer: 2 ** 26},
            (error, stdout, stderr) => resolve({code: error ? Number(error.code ?? 1) : 0, stdout, stderr}),
        ),
    );
}

function childrenOf(pid: number) {
    const listed = `/proc/${pid}/task/${pid}/children`;
    const pids = existsSync(listed) ? readFileSync(listed) : spawnSync('pgrep', ['-P', String(pid)]).stdout;
    return (String(pids).match(/\d+/g) ?? []).map(Number);
}

/** `dailymenu serve` as an operator runs it. */
export async function serve(env: Record<string, string>, args: string[] = []) {
    const child = spawn(process.execPath, [...COMMAND, 'serve', '--port', '0', ...args], {
        env: {...BASE_ENV, ...env},
    });
    const exited = once(child, 'exit');
    const printed: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
        for (const input of [child.stdout, child.stderr]) {
            createInterface({input}).on('line', line => {
                printed.push(line);
                const address = /open (http\S+)\/app\//.exec(line)?.[1];
                if (address) {
                    resolve(address);
                }
            });
        }
        child.on('close', () => reject(new Error(printed.join('\n'))));
    });
    return {
        url,
        printed,
        pid: child.pid!,
        workerPids: () => childrenOf(child.pid!),
        makeModerator: (email: string) => dailymenu(['grant', 'moderator', email], env),
        codeFor: (email: string) => vi.waitUntil(() => lastCodeIn(printed, email), {timeout: 60_000, interval: 5}),
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0] as number | null;
        },
    };
}

import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {vi} from 'vitest';
import {packageFile} from '../../src/packageFile';
import {lastCodeIn} from './cast';

const BIN = packageFile('dist/server/dailymenu.js');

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
            [BIN, ...args],
            {env: {PATH: process.env.PATH, ...env}, maxBuffer: 2 ** 26},
            (error, stdout, stderr) => resolve({code: error ? Number(error.code ?? 1) : 0, stdout, stderr}),
        ),
    );
}

/** `dailymenu serve` as an operator runs it, on the real clock. */
export async function serve(env: Record<string, string>, args: string[] = []) {
    const child = spawn(process.execPath, [BIN, 'serve', '--port', '0', ...args], {
        env: {PATH: process.env.PATH, ...env},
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
        makeModerator: (email: string) => dailymenu(['grant', 'moderator', email], env),
        codeFor: (email: string) => vi.waitUntil(() => lastCodeIn(printed, email), {timeout: 10_000, interval: 5}),
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0] as number | null;
        },
    };
}

import {fork} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import type {TestServerOptions} from './testServer';

// Jest and Playwright load this file as different kinds of module, with no common way to know its own path.
function findFromHere(path: string, folder = process.cwd()): string {
    return existsSync(join(folder, path)) || folder === dirname(folder)
        ? join(folder, path)
        : findFromHere(path, dirname(folder));
}

/** The real server on a new database in a process of its own, for test runners that cannot load it. */
export async function startChildServer(options: TestServerOptions = {}) {
    const child = fork(findFromHere('server/test/support/childMain.ts'), [JSON.stringify(options)], {
        execArgv: ['--import', 'tsx'],
    });
    const exited = once(child, 'exit');
    const waiting = new Map<number, (result: any) => void>();
    child.on('message', ({id, result}: any) => waiting.get(id)!(result));

    const answerTo = (id: number) =>
        new Promise<any>((resolve, reject) => {
            waiting.set(id, resolve);
            void exited.then(() => reject(new Error('The test server exited')));
        });
    const remote =
        (method: string) =>
        (...args: string[]) => {
            const id = waiting.size;
            child.send({id, method, args});
            return answerTo(id);
        };

    return {
        url: (await answerTo(0)) as string,
        codeFor: remote('codeFor'),
        setTime: remote('setTime'),
        makeModerator: remote('makeModerator'),
        async stop() {
            if (child.connected) {
                child.disconnect();
            }
            await exited;
        },
    };
}

import {fork} from 'node:child_process';
import {once} from 'node:events';
import type {TestServerOptions} from './testServer';

/** The real server on a new database in a process of its own, for runners that set up with bundleChild.cjs. */
export async function startChildServer(options: TestServerOptions = {}) {
    const child = fork(process.env.TEST_SERVER_BUNDLE!, [JSON.stringify(options)], {execArgv: []});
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

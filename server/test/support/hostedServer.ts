import {Visitor, type Backend} from './cast';
import type {TestServerOptions} from './testServer';

/** The real server on a new database, outside this process, for runners that set up with startHost.cjs. */
export async function startHostedServer(options: TestServerOptions = {}) {
    const host = new Visitor({url: process.env.TEST_SERVER_HOST} as Backend);
    const ask = async (path: string, body: object) => (await host.ok('POST', path, body)).result;
    const url: string = await ask('/start', options);
    const remote =
        (method: string) =>
        (...args: string[]) =>
            ask('/call', {url, method, args});

    return {
        url,
        codeFor: remote('codeFor'),
        setTime: remote('setTime'),
        makeModerator: remote('makeModerator'),
        stop: () => ask('/stop', {url}),
    };
}

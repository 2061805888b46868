import {startChildServer} from '../../../server/test/support/childServer';

/** The real server, on a new database, for the tests of one file. Its clock stays where a test leaves it. */
export function serverForFile(options?: Parameters<typeof startChildServer>[0]) {
    const server = {} as Awaited<ReturnType<typeof startChildServer>>;
    beforeAll(async () => void Object.assign(server, await startChildServer(options)));
    afterAll(() => server.stop());
    return server;
}

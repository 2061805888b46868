import {startHostedServer} from '../../../server/test/support/hostedServer';

/** The real server, on a new database, for the tests of one file. Its clock stays where a test leaves it. */
export function serverForFile(options?: Parameters<typeof startHostedServer>[0]) {
    const server = {} as Awaited<ReturnType<typeof startHostedServer>>;
    beforeAll(async () => void Object.assign(server, await startHostedServer(options)));
    afterAll(() => server.stop());
    return server;
}

import {afterAll, beforeAll, beforeEach} from 'vitest';
import {START} from './cast';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer';

/** One server for the enclosing file or suite. Its clock goes back to the start before each test. */
export function useServer(options: TestServerOptions = {}) {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(options)));
    beforeEach(() => server.setTime(options.time ?? START));
    afterAll(() => server.stop());
    return server;
}

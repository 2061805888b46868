// The process that holds a run's servers: the other end of hostedServer.ts.
import fastify from 'fastify';
import {startTestServer, type TestServer, type TestServerOptions} from './testServer';

const servers = new Map<string, TestServer>();
const host = fastify();

host.post('/start', async ({body}) => {
    const server = await startTestServer(body as TestServerOptions);
    servers.set(server.url, server);
    return {result: server.url};
});

host.post('/call', async ({body}) => {
    const {url, method, args} = body as any;
    return {result: await servers.get(url)![method](...args)};
});

host.post('/stop', async ({body}) => {
    const {url} = body as any;
    await servers.get(url)?.stop();
    servers.delete(url);
    return {};
});

process.on('disconnect', async () => {
    await Promise.allSettled([...servers.values()].map(server => server.stop()));
    process.exit();
});
process.send!(await host.listen({host: '127.0.0.1', port: 0}));

// The other end of childServer.ts.
import {startTestServer} from './testServer';

const server = await startTestServer(JSON.parse(process.argv[2]));
process.on('message', async ({id, method, args}: any) => process.send!({id, result: await server[method](...args)}));
process.on('disconnect', () => void server.stop().finally(() => process.exit()));
process.send!({id: 0, result: server.url});

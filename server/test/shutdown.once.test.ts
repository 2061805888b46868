import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {startTestServer} from './support/testServer';

test('stopping closes a connection that never sent anything, and lets a request in hand finish', async () => {
    const server = await startTestServer();
    const open = () => connect(Number(new URL(server.url).port), '127.0.0.1');
    const unused = open().resume();
    await once(server.app.server, 'connection');
    const busy = open();
    const body = '{"refreshToken":"unknown"}';
    busy.write(
        `POST /auth/refresh HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
    );
    await once(server.app.server, 'request');

    const stopping = server.stop();
    await once(unused, 'close');
    busy.write(body);

    expect(await text(busy)).toMatch(/^HTTP.1.1 401/);
    await stopping;
});

import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** A TCP relay on loopback in front of the tests' PostgreSQL, so that a test can take it away from its own servers. */
export async function startRelay(databaseUrl: string) {
    const url = new URL(databaseUrl);
    const target = {host: url.hostname, port: Number(url.port || 5432)};
    const sockets = new Set<Socket>();
    let state: 'up' | 'down' | 'silent' = 'up';
    let silenceAfter: string | undefined;

    function track(socket: Socket) {
        sockets.add(socket);
        return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    }

    function silence() {
        state = 'silent';
        sockets.forEach(socket => socket.unpipe().pause());
    }

    const relay = createServer({noDelay: true}, near => {
        track(near);
        if (state === 'down') {
            near.resetAndDestroy();
        } else if (state === 'up') {
            const far = track(connect({...target, noDelay: true}));
            near.pipe(far).pipe(near);
            near.on('data', bytes => {
                if (silenceAfter && bytes.includes(silenceAfter)) {
                    silenceAfter = undefined;
                    silence();
                }
            });
        }
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

    function cut() {
        state = 'down';
        sockets.forEach(socket => socket.destroy());
    }

    return {
        url: url.href,
        /** As when the database stops: connections end, and new ones fail. */
        cut,
        /** As when a cable is pulled, just after that text has reached the database: neither side hears any more. */
        silenceAfter: (text: string) => void (silenceAfter = text),
        /** New connections work again. Silenced ones stay dead. */
        mend: () => void (state = 'up'),
        async stop() {
            cut();
            await once(relay.close(), 'close');
        },
    };
}

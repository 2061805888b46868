import ece from 'http_ece';
import {createECDH, randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

/** The setting that lets a server post to this machine. */
export const ALLOW_LOCAL_PUSH = {PUSH_ALLOWED_HOSTS: '127.0.0.1'};

type Answer = 'hang' | {status: number; headers?: Record<string, string>};

/** A device's keys, and what it does with them. */
export function newSubscriptionKeys() {
    const privateKey = createECDH('prime256v1');
    const keys = {p256dh: privateKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url')};
    const decrypt = (body: Buffer) =>
        JSON.parse(ece.decrypt(body, {version: 'aes128gcm', privateKey, authSecret: keys.auth}).toString());
    return {keys, decrypt};
}

/** A push service on loopback, which decrypts what it gets as the subscribed browser would. */
export async function startPushService() {
    const devices = new Map<string, ReturnType<typeof newDevice>>();
    const server = createServer(async (request, response) => {
        const device = devices.get(request.url!)!;
        const body = await buffer(request);
        const message = body.length > 0 ? device.decrypt(body) : null;
        device.requests.push({headers: request.headers, bytes: body.length, message});
        const answer = device.answers.shift() ?? {status: 201};
        if (answer !== 'hang') {
            response.writeHead(answer.status, answer.headers).end();
        }
    });
    let connections = 0;
    server.on('connection', () => connections++);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const {port} = server.address() as AddressInfo;

    function newDevice(path: string, answers: Answer[]) {
        const {keys, decrypt} = newSubscriptionKeys();
        return {
            subscription: {endpoint: `http://127.0.0.1:${port}${path}`, keys},
            answers,
            requests: [] as {headers: IncomingHttpHeaders; bytes: number; message: any}[],
            decrypt,
        };
    }

    return {
        port,
        connections: () => connections,
        /** A new endpoint, which gives those answers in turn and then 201. */
        subscribe(...answers: Answer[]) {
            const path = `/${randomUUID()}`;
            const device = newDevice(path, answers);
            devices.set(path, device);
            return device;
        },
        async stop() {
            server.closeAllConnections();
            await once(server.close(), 'close');
        },
    };
}

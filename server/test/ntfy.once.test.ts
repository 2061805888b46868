import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {devNull} from 'node:os';
import {expect, onTestFinished, test} from 'vitest';
import {newDiner, newManager} from './support/cast';
import {ALLOW_LOCAL_PUSH, newSubscriptionKeys} from './support/pushService';
import {settled, until} from './support/useNotifications';
import {useServer} from './support/useServer';

const server = useServer({env: ALLOW_LOCAL_PUSH});
const hasNtfy = spawnSync('ntfy', ['--help']).status === 0;

async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const {port} = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}

/** With no configuration file and no NTFY_ variable, it has no upstream server, Firebase or mail to contact. */
async function startNtfy() {
    const address = `127.0.0.1:${await freePort()}`;
    const ntfy = spawn('ntfy', ['serve', '--config', devNull, '--listen-http', address], {
        env: {PATH: process.env.PATH},
        stdio: 'ignore',
    });
    const exited = once(ntfy, 'exit');
    onTestFinished(async () => void (ntfy.kill(), await exited));
    await until(() => fetch(`http://${address}/v1/health`).catch(() => undefined));
    return `http://${address}`;
}

test.skipIf(!hasNtfy)('a publish reaches a real ntfy, and decrypts to the right text', async () => {
    // As ntfy's Android app names an endpoint.
    const topic = `${await startNtfy()}/upAbCdEf123456`;
    const {keys, decrypt} = newSubscriptionKeys();
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const restaurant = await manager.createRestaurant();
    await diner.ok('PUT', `/favourites/${restaurant.id}`);
    await diner.ok('PUT', '/me/push-endpoint', {endpoint: `${topic}?up=1`, keys});

    await manager.publish(restaurant);
    await settled(server);

    const {message, encoding} = await (await fetch(`${topic}/json?poll=1`)).json();
    expect(decrypt(Buffer.from(message, encoding))).toMatchObject({
        kind: 'menu',
        title: 'Le Bouchon des Canuts',
        body: "Today's menu, €14.50: Bœuf bourguignon",
        link: `/r/${restaurant.id}`,
    });
});

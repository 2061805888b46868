import {SettingsService} from '@simplewebauthn/server';
import {expect, test, vi} from 'vitest';
import {newAuthenticator} from './support/authenticator';
import {newDiner, Visitor} from './support/cast';
import {useServer} from './support/useServer';

const CERTIFICATE = Buffer.alloc(32, 0xfb);
const server = useServer({
    env: {PUBLIC_URL: 'http://localhost:8080', ANDROID_CERT_SHA256: Array(32).fill('fb').join(':')},
});

async function addPasskey(origin) {
    const [diner, authenticator] = [await newDiner(server), newAuthenticator(origin)];
    const added = await diner.post(
        '/me/passkeys',
        authenticator.create(await diner.ok('POST', '/me/passkeys/options')),
    );
    const visitor = new Visitor(server);
    return {
        diner,
        added,
        assertion: async () => authenticator.get(await visitor.ok('POST', '/auth/passkey/options')),
        verify: assertion => visitor.post('/auth/passkey/verify', assertion),
    };
}

test.each(['http://localhost:8080', `android:apk-key-hash:${CERTIFICATE.toString('base64url')}`])(
    'a passkey made at %s signs its user in, once for each challenge',
    async origin => {
        const {diner, assertion, verify} = await addPasskey(origin);
        const signed = await assertion();

        expect((await verify(signed)).body.user).toEqual(diner.user);
        expect((await verify(signed)).status).toBe(401);
    },
);

test('the algorithms offered are the same on a Node that has ML-DSA', async () => {
    const newerNode = vi.spyOn(SettingsService, 'runtimeSupportsPQC').mockReturnValue(true);
    const {pubKeyCredParams} = await (await newDiner(server)).ok('POST', '/me/passkeys/options');
    newerNode.mockRestore();

    expect(pubKeyCredParams.map(({alg}) => alg)).toEqual([-8, -7, -257]);
});

test('a passkey from another origin is not added', async () => {
    const {diner, added} = await addPasskey('https://elsewhere.example');

    expect(added.status).toBe(422);
    expect((await diner.ok('GET', '/me/passkeys')).items).toEqual([]);
});

test('a removed passkey no longer signs in, and only its user can remove it', async () => {
    const {diner, added, assertion, verify} = await addPasskey('http://localhost:8080');

    await (await newDiner(server)).ok('DELETE', `/me/passkeys/${added.body.id}`);
    expect((await verify(await assertion())).status).toBe(200);
    await diner.ok('DELETE', `/me/passkeys/${added.body.id}`);
    expect((await verify(await assertion())).status).toBe(401);
});

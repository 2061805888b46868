import {isoCBOR} from '@simplewebauthn/server/helpers';
import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';

const sha256 = data => hash('sha256', data, 'buffer');
const text = bytes => Buffer.from(bytes).toString('base64url');
const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

/** A phone's passkey store in software: it answers WebAuthn ceremonies from that origin. */
export function newAuthenticator(origin: string) {
    const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const {x, y} = publicKey.export({format: 'jwk'});
    const id = randomBytes(16);
    const names = {id: text(id), rawId: text(id), type: 'public-key'};
    const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
    const clientData = (type, challenge) => Buffer.from(JSON.stringify({type, challenge, origin}));
    const bytes = encoded => new Uint8Array(Buffer.from(encoded, 'base64url'));

    return {
        create({challenge, rp}) {
            const key = isoCBOR.encode(
                new Map<number, any>([
                    [1, 2],
                    [3, -7],
                    [-1, 1],
                    [-2, bytes(x)],
                    [-3, bytes(y)],
                ]),
            );
            const authData = Buffer.concat([
                header(rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
                Buffer.alloc(16),
                Buffer.from([0, id.length]),
                id,
                key,
            ]);
            const attestation = new Map<string, any>([
                ['fmt', 'none'],
                ['attStmt', new Map()],
                ['authData', new Uint8Array(authData)],
            ]);
            return {
                ...names,
                response: {
                    clientDataJSON: text(clientData('webauthn.create', challenge)),
                    attestationObject: text(isoCBOR.encode(attestation)),
                },
            };
        },
        get({challenge, rpId}) {
            const [authData, client] = [header(rpId, PRESENT_AND_VERIFIED), clientData('webauthn.get', challenge)];
            const signature = sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey);
            return {
                ...names,
                response: {clientDataJSON: text(client), authenticatorData: text(authData), signature: text(signature)},
            };
        },
    };
}

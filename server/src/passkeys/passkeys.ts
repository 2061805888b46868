import type {Assertion, NewCredential, Passkey} from '@dailymenu/core/api/passkeys';
import type {WebAuthnCredential} from '@simplewebauthn/server';
import {randomUUID} from 'node:crypto';
import type {UserRow} from '../accounts/tables';
import type {Reader, Writer} from '../database/access';
import {Refusal} from '../refusal';
import {keepChallenge, spendChallenge} from './challenges';
import {Passkeys, type PasskeyRow} from './tables';

const MAX_PASSKEYS = 20;
/**
 * EdDSA, ES256 and RS256, by their COSE numbers. Left to itself, the library adds ML-DSA on a newer Node, and a passkey
 * made with that would not sign in through a server on an older one.
 */
const ALGORITHMS = [-8, -7, -257];
const CREDENTIAL = {type: 'public-key', clientExtensionResults: {}} as const;

export interface RelyingParty {
    expectedRPID: string;
    expectedOrigin: string[];
}

/** The site, as the browser and iOS name it, and the Android app, which is named by its signing certificate. */
export function relyingParty(publicUrl: string, androidFingerprints: string[]): RelyingParty {
    const androidOrigins = androidFingerprints.map(
        fingerprint =>
            `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
    );
    return {expectedRPID: new URL(publicUrl).hostname, expectedOrigin: [publicUrl, ...androidOrigins]};
}

export function listPasskeys(db: Reader, userId: string): Promise<PasskeyRow[]> {
    return db.find(Passkeys, {where: {userId}, order: {createdAt: 'ASC'}});
}

export async function removePasskey(db: Writer, userId: string, id: string): Promise<void> {
    await db.delete(Passkeys, {userId, id});
}

function assertRoomBeside(held: PasskeyRow[]): void {
    if (held.length >= MAX_PASSKEYS) {
        throw new Refusal(409, 'passkeyMessages.tooManyPasskeys', {values: {count: MAX_PASSKEYS}});
    }
}

export async function beginAdding(db: Writer, party: RelyingParty, user: UserRow): Promise<{challenge: string}> {
    const held = await listPasskeys(db, user.id);
    assertRoomBeside(held);
    const {generateRegistrationOptions} = await import('@simplewebauthn/server');
    const options = await generateRegistrationOptions({
        rpName: 'Daily Menu',
        supportedAlgorithmIDs: ALGORITHMS,
        rpID: party.expectedRPID,
        userID: new TextEncoder().encode(user.id),
        userName: user.email,
        userDisplayName: user.displayName,
        excludeCredentials: held.map(passkey => ({id: passkey.credentialId})),
        authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
    });
    await keepChallenge(db, options.challenge, `add-to:${user.id}`);
    return options;
}

async function verifyNew(
    db: Writer,
    party: RelyingParty,
    userId: string,
    answer: NewCredential,
): Promise<WebAuthnCredential | undefined> {
    const {verifyRegistrationResponse} = await import('@simplewebauthn/server');
    const {decodeAttestationObject} = await import('@simplewebauthn/server/helpers');
    // No attestation is asked for. Checking a certificate all the same would fetch the revocation list that it names.
    const attestation = decodeAttestationObject(
        new Uint8Array(Buffer.from(answer.response.attestationObject, 'base64url')),
    );
    if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c')) {
        return undefined;
    }
    const {registrationInfo} = await verifyRegistrationResponse({
        ...party,
        supportedAlgorithmIDs: ALGORITHMS,
        response: {...answer, ...CREDENTIAL},
        expectedChallenge: challenge => spendChallenge(db, challenge, `add-to:${userId}`),
    });
    return registrationInfo?.credential;
}

export async function finishAdding(
    db: Writer,
    party: RelyingParty,
    userId: string,
    answer: NewCredential,
): Promise<Passkey> {
    assertRoomBeside(await listPasskeys(db, userId));
    const credential = await verifyNew(db, party, userId, answer).catch(() => undefined);
    if (!credential || (await db.existsBy(Passkeys, {credentialId: credential.id}))) {
        throw new Refusal(422, 'passkeyMessages.passkeyNotAdded');
    }
    const passkey: PasskeyRow = {
        id: randomUUID(),
        userId,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        counter: credential.counter,
        createdAt: db.now.toISOString(),
        lastUsedAt: null,
    };
    await db.insert(Passkeys, passkey);
    return passkey;
}

export async function beginSignIn(db: Writer, party: RelyingParty): Promise<{challenge: string}> {
    const {generateAuthenticationOptions} = await import('@simplewebauthn/server');
    const options = await generateAuthenticationOptions({rpID: party.expectedRPID, userVerification: 'required'});
    await keepChallenge(db, options.challenge, 'sign-in');
    return options;
}

/** Gives the id of the user whose passkey signed the challenge. */
export async function finishSignIn(db: Writer, party: RelyingParty, answer: Assertion): Promise<string> {
    const {verifyAuthenticationResponse} = await import('@simplewebauthn/server');
    const passkey = await db.findOneBy(Passkeys, {credentialId: answer.id});
    const verdict =
        passkey &&
        (await verifyAuthenticationResponse({
            ...party,
            response: {...answer, ...CREDENTIAL},
            expectedChallenge: challenge => spendChallenge(db, challenge, 'sign-in'),
            credential: {
                id: passkey.credentialId,
                publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
                counter: passkey.counter,
            },
        }).catch(() => null));
    if (!passkey || !verdict?.verified) {
        throw new Refusal(401, 'passkeyMessages.passkeyRefused');
    }
    await db.update(
        Passkeys,
        {id: passkey.id},
        {counter: verdict.authenticationInfo.newCounter, lastUsedAt: db.now.toISOString()},
    );
    return passkey.userId;
}

import {MAX_CODE_TRIES} from '@dailymenu/core/api/accounts';
import {randomInt, randomUUID} from 'node:crypto';
import {LessThanOrEqual, MoreThan} from 'typeorm';
import {MINUTE_MS, timestampBefore} from '../clock';
import type {Reader, Writer} from '../database/access';
import {Refusal} from '../refusal';
import {digest} from '../tokens';
import {SignInCodes} from './tables';

export const CODE_LIFE_MINUTES = 10;

/** Unused codes alive at once. They are counted in the database, so the limits hold across servers. */
const MAX_LIVE = {addressAndClient: 5, address: 10, client: 200};

export interface Applicant {
    email: string;
    client: string;
}

function expiryLine(db: Reader): string {
    return timestampBefore(db.now, CODE_LIFE_MINUTES * MINUTE_MS);
}

/** A client's first request for an address passes whatever others have asked, so they cannot lock it out. */
export async function assertMayRequestCode(db: Reader, {email, client}: Applicant): Promise<void> {
    const createdAt = MoreThan(expiryLine(db));
    const own = await db.countBy(SignInCodes, {email, client: digest(client), createdAt});
    if (
        own >= MAX_LIVE.addressAndClient ||
        (own > 0 && (await db.countBy(SignInCodes, {email, createdAt})) >= MAX_LIVE.address)
    ) {
        throw new Refusal(429, 'refusals.tooManyCodes');
    }
    if ((await db.countBy(SignInCodes, {client: digest(client), createdAt})) >= MAX_LIVE.client) {
        throw new Refusal(429, 'refusals.tooManyRequests');
    }
}

export async function issueCode(db: Writer, {email, client}: Applicant): Promise<{id: string; code: string}> {
    const id = randomUUID();
    // From 1: all zeros belongs to the stand-in.
    const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
    await db.insert(SignInCodes, {
        id,
        email,
        client: digest(client),
        codeHash: digest(id + code),
        ownTries: 0,
        otherTries: 0,
        createdAt: db.now.toISOString(),
    });
    return {id, code};
}

export async function discardCode(db: Writer, id: string): Promise<void> {
    await db.delete(SignInCodes, {id});
}

/**
 * Spends the code, or a try of each live one. Tries from other networks are counted apart: a phone may change network
 * before the mail arrives, and a stranger's guesses must not use up the tries of the one who asked.
 */
export async function redeemCode(db: Writer, {email, client}: Applicant, code: string): Promise<boolean> {
    for (const live of await db.findBy(SignInCodes, {email, createdAt: MoreThan(expiryLine(db))})) {
        const tries = live.client === digest(client) ? 'ownTries' : 'otherTries';
        if (live.ownTries >= MAX_CODE_TRIES || live[tries] >= MAX_CODE_TRIES) {
            continue;
        }
        if (live.codeHash === digest(live.id + code)) {
            await db.delete(SignInCodes, {email});
            return true;
        }
        await db.increment(SignInCodes, {id: live.id}, tries, 1);
    }
    return false;
}

export async function pruneCodes(db: Writer): Promise<void> {
    await db.delete(SignInCodes, {createdAt: LessThanOrEqual(expiryLine(db))});
}

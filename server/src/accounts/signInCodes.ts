import {MAX_CODE_TRIES} from '@dailymenu/core/api/accounts';
import {randomInt, randomUUID} from 'node:crypto';
import {LessThan, LessThanOrEqual, MoreThan, Not} from 'typeorm';
import {MINUTE_MS, timestampBefore} from '../clock';
import type {Reader, Writer} from '../database/access';
import {Refusal} from '../refusal';
import type {Settings} from '../settings';
import {digest} from '../tokens';
import {mailboxOf} from './mailbox';
import {SignInCodes, Users, type SignInCodeRow} from './tables';

export const CODE_LIFE_MINUTES = 10;

/** Unused codes alive at once. They are counted in the database, so the limits hold across servers. */
const MAX_LIVE = {addressAndClient: 5, address: 10, client: 200, mailbox: 10};
/** Once its mailbox is at the limit, an address is sent a code this often at most. */
const MAIL_PAUSE_MS = (CODE_LIFE_MINUTES / 2) * MINUTE_MS;

export interface Applicant {
    email: string;
    client: string;
}

function expiryLine(db: Reader): string {
    return timestampBefore(db.now, CODE_LIFE_MINUTES * MINUTE_MS);
}

/** A client's first request for an address passes whatever others have asked, so they cannot lock it out. */
async function assertMayRequestCode(db: Reader, {email, client}: Applicant): Promise<void> {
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

function latestMailed(db: Reader, email: string): Promise<SignInCodeRow | null> {
    return db.findOne(SignInCodes, {
        where: {email, mailbox: mailboxOf(email), createdAt: MoreThan(timestampBefore(db.now, MAIL_PAUSE_MS))},
        order: {createdAt: 'DESC'},
    });
}

/** Aliases are endless, so past the limit only the mailbox's own address, and those with an account, still get mail. */
async function mayMail(db: Reader, email: string): Promise<boolean> {
    const mailbox = mailboxOf(email);
    if ((await db.countBy(SignInCodes, {mailbox, createdAt: MoreThan(expiryLine(db))})) < MAX_LIVE.mailbox) {
        return true;
    }
    return !(await latestMailed(db, email)) && (email === mailbox || (await db.existsBy(Users, {email})));
}

/**
 * Gives the code to mail, or null when the mailbox has had its share. The applicant then gets tries of their own at the
 * latest code in it, so that whoever floods a mailbox does not lock its owner out.
 */
export async function issueCode(
    db: Writer,
    {RATE_LIMITS}: Settings,
    applicant: Applicant,
): Promise<{id: string; code: string} | null> {
    const {email, client} = applicant;
    if (RATE_LIMITS === 'on') {
        await assertMayRequestCode(db, applicant);
    }
    const isMailed = RATE_LIMITS === 'off' || (await mayMail(db, email));
    const original = isMailed ? null : await latestMailed(db, email);
    const id = randomUUID();
    // From 1: all zeros belongs to the stand-in.
    const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
    await db.insert(SignInCodes, {
        id,
        email,
        client: digest(client),
        mailbox: isMailed ? mailboxOf(email) : null,
        copyOf: original?.id ?? null,
        codeHash: original?.codeHash ?? digest(id + code),
        ownTries: 0,
        otherTries: 0,
        createdAt: original?.createdAt ?? db.now.toISOString(),
    });
    return isMailed ? {id, code} : null;
}

export async function discardCode(db: Writer, id: string): Promise<void> {
    await db.delete(SignInCodes, {id});
}

/**
 * Spends the code, or a try of each live one. Tries from other networks are counted apart: a phone may change network
 * before the mail arrives, and a stranger's guesses must not use up the tries of the one who asked.
 */
export async function redeemCode(db: Writer, {email, client}: Applicant, code: string): Promise<boolean> {
    const live = {email, createdAt: MoreThan(expiryLine(db)), ownTries: LessThan(MAX_CODE_TRIES)};
    const own = {...live, client: digest(client)};
    const others = {...live, client: Not(digest(client)), otherTries: LessThan(MAX_CODE_TRIES)};
    const open = await db.findBy(SignInCodes, [own, others]);
    if (open.some(({id, copyOf, codeHash}) => codeHash === digest((copyOf ?? id) + code))) {
        await db.delete(SignInCodes, {email});
        return true;
    }
    await db.increment(SignInCodes, own, 'ownTries', 1);
    await db.increment(SignInCodes, others, 'otherTries', 1);
    return false;
}

export async function pruneCodes(db: Writer): Promise<void> {
    await db.delete(SignInCodes, {createdAt: LessThanOrEqual(expiryLine(db))});
}

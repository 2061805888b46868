import type {SignedIn} from '@dailymenu/core/api/accounts';
import type {Language} from '@dailymenu/core/vocabulary';
import {randomUUID} from 'node:crypto';
import {In, LessThan} from 'typeorm';
import {DAY_MS, timestampBefore} from '../clock';
import type {Reader, Writer} from '../database/access';
import {inBatches} from '../database/batches';
import {readById} from '../database/byId';
import {Refusal} from '../refusal';
import {digest, newToken} from '../tokens';
import {Sessions, TokenPairs, Users, type SessionRow} from './tables';
import {presentCaller} from './users';

const IDLE_LIFE_MS = 365 * DAY_MS;
/** Of one refresh token: far more than lost answers and racing tabs need. */
const MAX_SUCCESSORS = 50;
/** Of one account. Each gets its own copy of every notification. */
const MAX_SIGN_INS = 20;

async function issueTokens(db: Writer, session: SessionRow, parentHash: string | null): Promise<SignedIn> {
    const [accessToken, refreshToken] = [newToken(), newToken()];
    await db.insert(TokenPairs, {
        refreshHash: digest(refreshToken),
        accessHash: digest(accessToken),
        parentHash,
        sessionId: session.id,
        createdAt: db.now.toISOString(),
    });
    return {accessToken, refreshToken, user: await presentCaller(db, {userId: session.userId, sessionId: session.id})};
}

async function findSession(db: Reader, refreshHash: string): Promise<SessionRow | null> {
    const pair = await db.findOneBy(TokenPairs, {refreshHash});
    return pair && db.findOneBy(Sessions, {id: pair.sessionId});
}

/** Ends a user's sign-ins, but for so many of those that were used last. */
export async function endSessions(db: Writer, userId: string, kept = 0): Promise<void> {
    const sessions = await db.find(Sessions, {select: {id: true}, where: {userId}, order: {refreshedAt: 'DESC'}});
    for (const batch of inBatches(sessions.slice(kept))) {
        await db.delete(Sessions, {id: In(batch.map(({id}) => id))});
        db.changed('sign-ins', userId);
    }
}

export async function startSession(db: Writer, userId: string, language: Language): Promise<SignedIn> {
    if ((await readById(db, Users, userId))?.suspendedAt) {
        throw new Refusal(403, 'refusals.accountSuspended');
    }
    await endSessions(db, userId, MAX_SIGN_INS - 1);
    const createdAt = db.now.toISOString();
    const session: SessionRow = {
        id: randomUUID(),
        userId,
        language,
        pushEndpoint: null,
        pushKeys: null,
        createdAt,
        refreshedAt: createdAt,
    };
    await db.insert(Sessions, session);
    return issueTokens(db, session, null);
}

/** The token stays good until one of its successors is used, since the answer may be lost on the way. */
export async function refreshSession(db: Writer, refreshToken: string, userId?: string): Promise<SignedIn> {
    const hash = digest(refreshToken);
    const session = await findSession(db, hash);
    if (!session || session.refreshedAt < timestampBefore(db.now, IDLE_LIFE_MS)) {
        // Nothing is kept of a deleted account, so the device says whose it is.
        const isDeleted = userId && !(await db.findOneBy(Users, {id: userId}));
        throw new Refusal(401, isDeleted ? 'refusals.accountDeleted' : 'refusals.signInNeeded');
    }
    await db.rows(
        `DELETE FROM token_pairs
         WHERE "sessionId" = :id AND "refreshHash" <> :hash AND "refreshHash" NOT IN (
            SELECT "refreshHash" FROM token_pairs WHERE "sessionId" = :id AND "parentHash" = :hash
            ORDER BY "createdAt" DESC LIMIT ${MAX_SUCCESSORS - 1}
        )`,
        {id: session.id, hash},
    );
    db.changed('sign-ins', session.userId);
    await db.update(Sessions, {id: session.id}, {refreshedAt: db.now.toISOString()});
    return issueTokens(db, session, hash);
}

export async function endSession(db: Writer, refreshToken: string): Promise<void> {
    const session = await findSession(db, digest(refreshToken));
    if (session) {
        await db.delete(Sessions, {id: session.id});
        db.changed('sign-ins', session.userId);
    }
}

export async function forgetPushEndpoint(db: Writer, pushEndpoint: string): Promise<void> {
    await db.update(Sessions, {pushEndpoint}, {pushEndpoint: null, pushKeys: null});
}

export async function savePushEndpoint(
    db: Writer,
    sessionId: string,
    device: Pick<SessionRow, 'pushEndpoint' | 'pushKeys' | 'language'>,
): Promise<void> {
    // A browser keeps its endpoint when somebody else signs in on it.
    if (device.pushEndpoint) {
        await forgetPushEndpoint(db, device.pushEndpoint);
    }
    await db.update(Sessions, {id: sessionId}, device);
}

export async function pruneSessions(db: Writer): Promise<void> {
    await db.delete(Sessions, {refreshedAt: LessThan(timestampBefore(db.now, IDLE_LIFE_MS))});
}

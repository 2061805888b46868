import type {Reader, Writer} from '../database/access';
import {digest, newToken} from '../tokens';
import {SignedInBrowsers} from './tables';

/** A page runs no script, so it knows a sign-in by a cookie, which ends with it. Gives that cookie's secret. */
export async function registerBrowser(db: Writer, sessionId: string): Promise<string> {
    const key = newToken();
    await db.upsert(SignedInBrowsers, {sessionId, browser: digest(key)}, ['sessionId']);
    return key;
}

export async function userOfBrowser(
    db: Reader,
    key: string | undefined,
): Promise<{id: string; displayName: string} | undefined> {
    const sql = `SELECT u.id, u."displayName" FROM signed_in_browsers b
                 JOIN sessions s ON s.id = b."sessionId" JOIN users u ON u.id = s."userId" WHERE b.browser = :browser`;
    return key ? (await db.rows<{id: string; displayName: string}>(sql, {browser: digest(key)}))[0] : undefined;
}

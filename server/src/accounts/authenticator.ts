import {LRUCache} from 'lru-cache';
import {HOUR_MS, type Clock} from '../clock';
import type {Database} from '../database/database';
import type {Caller, TokenChecker} from '../http/caller';
import {digest} from '../tokens';

interface Access extends Caller {
    expiresAt: number;
}

const ACCESS_LIFE_MS = HOUR_MS;

/** Tells who holds an access token, from memory after the first time, and forgets as soon as it is withdrawn. */
export class Authenticator implements TokenChecker {
    // With `max`, it would take room for them all from the start.
    private readonly known = new LRUCache<string, Access>({
        maxSize: 100_000,
        sizeCalculation: () => 1,
        dispose: ({userId}, token) => this.unlist(userId, token),
    });
    private readonly tokensByUser = new Map<string, Set<string>>();
    private endings = 0;

    constructor(
        private readonly database: Database,
        private readonly clock: Clock,
    ) {
        database.changes.on(
            'sign-ins',
            userIds => this.forget(userIds),
            () => this.forget([...this.tokensByUser.keys()]),
        );
    }

    recall(accessToken: string): Caller | null | undefined {
        const access = this.known.get(accessToken);
        return access && this.unlessExpired(access);
    }

    async identify(accessToken: string): Promise<Caller | null> {
        const access = await this.lookUp(accessToken);
        return access && this.unlessExpired(access);
    }

    private unlessExpired(access: Access): Caller | null {
        return access.expiresAt > this.clock().getTime() ? access : null;
    }

    private async lookUp(accessToken: string): Promise<Access | null> {
        const endingsBefore = this.endings;
        const [found] = await this.database.read(db =>
            db.rows<Caller & {createdAt: string}>(
                `SELECT s."userId", t."sessionId", t."createdAt"
                 FROM token_pairs t JOIN sessions s ON s.id = t."sessionId" WHERE t."accessHash" = :hash`,
                {hash: digest(accessToken)},
            ),
        );
        if (!found) {
            return null;
        }
        const access = {
            userId: found.userId,
            sessionId: found.sessionId,
            expiresAt: Date.parse(found.createdAt) + ACCESS_LIFE_MS,
        };
        // A sign-in that ended during the query may be this one.
        if (this.endings === endingsBefore) {
            this.known.set(accessToken, access);
            this.tokensByUser.set(
                access.userId,
                (this.tokensByUser.get(access.userId) ?? new Set<string>()).add(accessToken),
            );
        }
        return access;
    }

    private forget(userIds: string[]): void {
        this.endings += 1;
        for (const userId of userIds) {
            this.tokensByUser.get(userId)?.forEach(token => this.known.delete(token));
        }
    }

    private unlist(userId: string, token: string): void {
        const tokens = this.tokensByUser.get(userId);
        if (tokens?.delete(token) && tokens.size === 0) {
            this.tokensByUser.delete(userId);
        }
    }
}

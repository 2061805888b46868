import {LRUCache} from 'lru-cache';
import {MINUTE_MS} from '../clock';
import type {Database} from '../database/database';
import {ruledOutOn, toHistory, type History, type Interactions} from './history';
import {readInteractions} from './reading';

const INTERACTIONS_HELD = 100_000;
/** What a user with no history costs, in interactions. */
const INTERACTIONS_PER_USER = 5;
/** A diner's own acts empty their entry at once. What their peers like is only read again after so long. */
const HELD_MS = 5 * MINUTE_MS;

interface Cached {
    interactions: Interactions;
    history: History;
}

function sizeOf({rulingOut, teachingTaste, shown = [], likedByPeers = []}: Interactions): number {
    const lists = [rulingOut, teachingTaste, likedByPeers, ...shown.map(day => day.restaurantIds)];
    return lists.reduce((size, list) => size + list.length, INTERACTIONS_PER_USER);
}

/** Diners' histories as they stand on one day, read when first asked for. Any other server would read the same. */
export class HistoryCache {
    private readonly cached = new LRUCache<string, Cached>({
        maxSize: INTERACTIONS_HELD,
        sizeCalculation: ({interactions}) => sizeOf(interactions),
        ttl: HELD_MS,
    });
    /** Requests that come while a history is being read share that read. */
    private readonly beingRead = new Map<string, Promise<Cached>>();

    constructor(
        private readonly database: Pick<Database, 'read'>,
        readonly today: string,
    ) {}

    forget(userIds: string[]): void {
        for (const userId of userIds) {
            this.cached.delete(userId);
            this.beingRead.delete(userId);
        }
    }

    async historyOf(userId: string, asOfMs = Infinity): Promise<History> {
        const {interactions, history} = await this.get(userId);
        return history.latestMs <= asOfMs ? history : toHistory(interactions, this.today, asOfMs);
    }

    async ruledOutToday(userId: string): Promise<string[]> {
        return ruledOutOn(this.today, (await this.get(userId)).interactions);
    }

    private get(userId: string): Cached | Promise<Cached> {
        return this.cached.get(userId) ?? this.beingRead.get(userId) ?? this.read(userId);
    }

    private async read(userId: string): Promise<Cached> {
        const reading = this.database
            .read(db => readInteractions(db, userId, this.today))
            .then(interactions => ({interactions, history: toHistory(interactions, this.today)}));
        this.beingRead.set(userId, reading);
        const isStillCurrent = (): boolean => this.beingRead.get(userId) === reading;
        try {
            const result = await reading;
            if (isStillCurrent()) {
                this.cached.set(userId, result);
            }
            return result;
        } finally {
            if (isStillCurrent()) {
                this.beingRead.delete(userId);
            }
        }
    }
}

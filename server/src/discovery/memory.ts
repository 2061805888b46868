import {LRUCache} from 'lru-cache';
import type {Database} from '../database/database';
import type {Day} from '../nearby/day';
import {recall, ruledOutOn, type Deed, type History} from './history';
import {readDeeds} from './reading';

const DEEDS_HELD = 100_000;
/** What a user with no deeds costs, in deeds. */
const DEEDS_PER_USER = 5;

interface Recalled {
    deeds: Deed[];
    history: History;
}

/** Diners' histories as they stand on one day, read when first asked for. Any other server would read the same. */
export class DayMemory {
    private readonly users = new LRUCache<string, Recalled>({
        maxSize: DEEDS_HELD,
        sizeCalculation: ({deeds}) => deeds.length + DEEDS_PER_USER,
    });
    private forgettings = 0;

    constructor(
        private readonly database: Database,
        readonly day: Day,
    ) {}

    forget(userIds: string[]): void {
        this.forgettings += 1;
        userIds.forEach(userId => this.users.delete(userId));
    }

    async historyOf(userId: string, asOfMs = Infinity): Promise<History> {
        const {deeds, history} = this.users.get(userId) ?? (await this.readUser(userId));
        return history.latestMs <= asOfMs ? history : recall(deeds, this.day, asOfMs);
    }

    async ruledOutToday(userId: string): Promise<string[]> {
        const {deeds} = this.users.get(userId) ?? (await this.readUser(userId));
        return ruledOutOn(this.day.date, deeds);
    }

    private async readUser(userId: string): Promise<Recalled> {
        const forgettingsBefore = this.forgettings;
        const deeds = await this.database.read(db => readDeeds(db, userId));
        const recalled = {deeds, history: recall(deeds, this.day)};
        // A history that changed during the query may be this one.
        if (this.forgettings === forgettingsBefore) {
            this.users.set(userId, recalled);
        }
        return recalled;
    }
}

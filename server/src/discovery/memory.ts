import {LRUCache} from 'lru-cache';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import type {Day} from '../nearby/day';
import type {Circle} from '../nearby/layer';
import {ticketOf, type Exposure, type Neighbour} from './exposure';
import {recall, type Deed, type History} from './history';
import {newSince} from './ranking';
import {readDeeds, readOpeningsBefore} from './reading';

/** About 30 MB. */
const DEEDS_HELD = 150_000;
/** What a user with no deeds costs, in deeds. */
const DEEDS_PER_USER = 5;

interface Recalled {
    deeds: Deed[];
    history: History;
}

/** What discovery has read from the database for one day. Any other server would read the same. */
export class DayMemory {
    readonly newSinceMs: number;
    private readonly exposures = new Map<string, Exposure>();
    private readonly users = new LRUCache<string, Recalled>({
        maxSize: DEEDS_HELD,
        sizeCalculation: ({deeds}) => deeds.length + DEEDS_PER_USER,
    });
    private forgettings = 0;

    constructor(
        private readonly database: Database,
        readonly day: Day,
    ) {
        this.newSinceMs = newSince(day.date);
    }

    forget(userIds: string[]): void {
        this.forgettings += 1;
        userIds.forEach(userId => this.users.delete(userId));
    }

    async historyOf(userId: string, asOfMs = Infinity): Promise<History> {
        const {deeds, history} = this.users.get(userId) ?? (await this.readUser(userId));
        return history.latestMs <= asOfMs ? history : recall(deeds, this.day.date, asOfMs);
    }

    async neighbours(circle: Circle): Promise<Neighbour[]> {
        const neighbours: Neighbour[] = [];
        const unread: string[] = [];
        this.day.restaurantsWithin(circle, (entry, distanceM) => {
            const exposure = this.exposures.get(entry.place.id);
            if (exposure) {
                neighbours.push({entry, distanceM, exposure});
            } else {
                unread.push(entry.place.id);
            }
        });
        if (unread.length === 0) {
            return neighbours;
        }
        for (const ids of inBatches(unread)) {
            for (const [id, openings] of await this.database.read(db => readOpeningsBefore(db, this.day.date, ids))) {
                this.exposures.set(id, {openings, ticket: ticketOf(id)});
            }
        }
        return this.neighbours(circle);
    }

    private async readUser(userId: string): Promise<Recalled> {
        const forgettingsBefore = this.forgettings;
        const deeds = await this.database.read(db => readDeeds(db, userId));
        const recalled = {deeds, history: recall(deeds, this.day.date)};
        // A history that changed during the query may be this one.
        if (this.forgettings === forgettingsBefore) {
            this.users.set(userId, recalled);
        }
        return recalled;
    }
}

import {LRUCache} from 'lru-cache';
import {setImmediate as letRequestsThrough} from 'node:timers/promises';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import type {Day} from '../nearby/day';
import type {Circle} from '../nearby/bands';
import type {Cell} from '../nearby/places';
import {Catalogue} from './catalogue';
import {recall, ruledOutOn, type Deed, type History} from './history';
import {readDeeds, readOpeningsBefore} from './reading';

const DEEDS_HELD = 100_000;
/** What a user with no deeds costs, in deeds. */
const DEEDS_PER_USER = 5;

interface Recalled {
    deeds: Deed[];
    history: History;
}

/** What discovery holds for one day, read when first asked for. Any other server would read the same. */
export class DayMemory {
    private readonly catalogue: Catalogue;
    private readonly filled = new Map<Cell, Promise<void>>();
    private readonly users = new LRUCache<string, Recalled>({
        maxSize: DEEDS_HELD,
        sizeCalculation: ({deeds}) => deeds.length + DEEDS_PER_USER,
    });
    private forgettings = 0;

    constructor(
        private readonly database: Database,
        readonly day: Day,
    ) {
        this.catalogue = new Catalogue(day.date);
    }

    forget(userIds: string[]): void {
        this.forgettings += 1;
        userIds.forEach(userId => this.users.delete(userId));
    }

    async historyOf(userId: string, asOfMs = Infinity): Promise<History> {
        const {deeds, history} = this.users.get(userId) ?? (await this.readUser(userId));
        return history.latestMs <= asOfMs ? history : recall(deeds, this.day.date, asOfMs);
    }

    async ruledOutToday(userId: string): Promise<string[]> {
        const {deeds} = this.users.get(userId) ?? (await this.readUser(userId));
        return ruledOutOn(this.day.date, deeds);
    }

    /** Brings these restaurants into step with the index. */
    async refresh(restaurantIds: string[]): Promise<void> {
        for (const ids of inBatches(restaurantIds)) {
            for (const [id, openings] of await this.database.read(db => readOpeningsBefore(db, this.day.date, ids))) {
                const entry = this.day.entry(id);
                this.catalogue.remove(id);
                if (entry) {
                    this.catalogue.add(entry, openings);
                }
            }
            await letRequestsThrough();
        }
    }

    /** The catalogue, once it holds every restaurant in the circle. */
    async covering(circle: Circle): Promise<Catalogue> {
        await Promise.all(this.day.places.cellsAround(circle).map(cell => this.fillOnce(cell)));
        return this.catalogue;
    }

    private fillOnce(cell: Cell): Promise<void> {
        let filled = this.filled.get(cell);
        if (!filled) {
            filled = this.fill(cell.map(place => place.id));
            this.filled.set(cell, filled);
            filled.catch(() => this.filled.delete(cell));
        }
        return filled;
    }

    private fill(restaurantIds: string[]): Promise<void> {
        return this.refresh([...new Set(restaurantIds.filter(id => !this.catalogue.get(id)))]);
    }

    private async readUser(userId: string): Promise<Recalled> {
        const forgettingsBefore = this.forgettings;
        const deeds = await this.database.read(db => readDeeds(db, userId));
        // The places that teach taste can be anywhere.
        await this.fill(deeds.map(deed => deed.restaurantId));
        const recalled = {deeds, history: recall(deeds, this.day.date)};
        // A history that changed during the query may be this one.
        if (this.forgettings === forgettingsBefore) {
            this.users.set(userId, recalled);
        }
        return recalled;
    }
}

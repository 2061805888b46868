import type {Circle} from '@dailymenu/core/distance';
import {addDays, parisDate} from '@dailymenu/core/parisTime';
import {SEARCH_DAYS_AHEAD} from '@dailymenu/core/searchChoices';
import {setImmediate as letRequestsThrough} from 'node:timers/promises';
import {MINUTE_MS, oncePer, type Clock} from '../clock';
import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import {Refusal} from '../refusal';
import type {RestaurantKey} from './band';
import type {Day} from './day';
import type {Listing, OpeningCount} from './listing';
import {ListingStore} from './listingStore';
import {UnreadRestaurants} from './unreadRestaurants';

/** Few enough restaurants to read in some milliseconds, during which no request is answered. */
const SLICE = 100;
const DAYS_SEARCHED = 1 + SEARCH_DAYS_AHEAD;
/** One more, so that midnight keeps nobody waiting. */
const DAYS_HELD = DAYS_SEARCHED + 1;

/** How the subjects feed the index. */
export interface IndexSource {
    /** Of every restaurant, visible or not. */
    readKeys(db: Reader): Promise<RestaurantKey[]>;
    /** By id, those of these restaurants that anyone may see. The dates run from today. */
    readListings(db: Reader, ids: string[], dates: string[]): Promise<Map<string, Listing>>;
    readOpenings(db: Reader, ids: string[]): Promise<Map<string, OpeningCount>>;
}

/** What a caller will look at. During a load, it is read ahead of the rest, and the caller waits for nothing more. */
interface Scope {
    circle?: Circle;
    /** Called only during a load. */
    restaurantIds?: () => string[] | Promise<string[]>;
}

/** The visible restaurants and their menus, in memory and in step with the database. */
export class SearchIndex {
    private readonly store = new ListingStore();
    private readonly dateAt = oncePer(MINUTE_MS, parisDate);
    /** The dates whose menus are all in the store. */
    private loadedDates: string[] = [];
    /** Absent between loads. */
    private unread: UnreadRestaurants | undefined;

    constructor(
        private readonly database: Database,
        private readonly clock: Clock,
        private readonly source: IndexSource,
    ) {
        database.changes.on(
            'restaurant',
            ids => this.refreshInSlices(ids),
            () => this.reload(),
        );
    }

    get today(): string {
        return this.dateAt(this.clock());
    }

    /** Today by default; refuses a date that cannot be searched. Use a day at once: one that has passed is not kept up. */
    async dayOn(date: string | undefined, scope: Scope): Promise<Day> {
        const dates = await this.searchedDates(scope);
        if (date && !dates.includes(date)) {
            throw new Refusal(422, 'validation.searchDate', {field: 'date', values: {count: SEARCH_DAYS_AHEAD}});
        }
        return this.store.day(date ?? (dates[0] as string));
    }

    /** Each that can be searched, from today. */
    async days(scope: Scope): Promise<Day[]> {
        return (await this.searchedDates(scope)).map(date => this.store.day(date));
    }

    /** Reads everything, unless that has been done today. After a failure, it goes on where it was. */
    async load(stop?: AbortSignal): Promise<void> {
        await this.startLoad();
        const [{dates}, {unread}] = [this.store, this];
        if (unread) {
            await this.readUnread(unread, unread.all(), stop);
            if (this.unread === unread && !stop?.aborted) {
                this.unread = undefined;
                this.loadedDates = dates;
            }
        }
    }

    private async searchedDates({circle, restaurantIds}: Scope): Promise<string[]> {
        for (;;) {
            const {today} = this;
            const first = this.loadedDates.indexOf(today);
            if (first >= 0 && first + DAYS_SEARCHED <= this.loadedDates.length) {
                return this.loadedDates.slice(first, first + DAYS_SEARCHED);
            }
            await this.startLoad();
            if (circle && this.unread) {
                await this.readUnread(this.unread, this.unread.within(circle));
            }
            const ids = (await restaurantIds?.()) ?? [];
            if (ids.length > 0) {
                await this.database.changes.exclusively(() => this.refreshInSlices(ids));
            }
            if (this.store.dates[0] === today) {
                return this.store.dates.slice(0, DAYS_SEARCHED);
            }
        }
    }

    /** Once a day, takes every restaurant for unread. */
    private async startLoad(): Promise<void> {
        const {store, database} = this;
        if (store.dates[0] === this.today) {
            return;
        }
        await database.changes.exclusively(async () => {
            const {today} = this;
            if (store.dates[0] !== today) {
                const dates = Array.from({length: DAYS_HELD}, (_, ahead) => addDays(today, ahead));
                // After a whole load, the change feed keeps the store's own list complete.
                const isComplete = store.dates.length > 0 && !this.unread;
                const keys = isComplete ? [...store.keys] : await database.read(this.source.readKeys);
                this.unread = new UnreadRestaurants(keys);
                this.loadedDates = this.loadedDates.filter(date => dates.includes(date));
                store.holdDates(dates);
            }
        });
    }

    private async readUnread(unread: UnreadRestaurants, wanted: RestaurantKey[], stop?: AbortSignal): Promise<void> {
        for (const slice of inBatches(wanted, SLICE)) {
            if (stop?.aborted) {
                return;
            }
            await this.database.changes.exclusively(async () => {
                await this.refreshInSlices(unread.among(slice).map(({id}) => id));
                unread.markAsRead(slice);
            });
        }
    }

    private async reload(): Promise<void> {
        const stored = await this.database.read(this.source.readKeys);
        await this.refreshInSlices([...new Set([...stored, ...this.store.keys].map(({id}) => id))]);
    }

    private async refreshInSlices(ids: string[]): Promise<void> {
        for (const slice of inBatches(ids, SLICE)) {
            await this.refresh(slice);
        }
    }

    private async refresh(ids: string[]): Promise<void> {
        const {store, source} = this;
        if (store.dates.length === 0) {
            // The first load is still to come, and will read them.
            return;
        }
        const {listings, openings} = await this.database.read(async db => ({
            listings: await source.readListings(db, ids, store.dates),
            openings: await source.readOpenings(db, ids),
        }));
        for (const id of ids) {
            const listing = listings.get(id);
            store.set(id, listing && {...listing, openings: openings.get(id)});
        }
        await letRequestsThrough();
    }
}

import {addDays, parisDate} from '@dailymenu/core/parisTime';
import {setImmediate as letRequestsThrough} from 'node:timers/promises';
import {MINUTE_MS, oncePer, type Clock} from '../clock';
import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import type {Day} from './day';
import type {Listing, OpeningCount} from './listing';
import {ListingStore} from './listingStore';

/** Few enough restaurants to read in some milliseconds, during which no request is answered. */
const SLICE = 100;
/** Tomorrow's menus are held beside today's, so that midnight keeps nobody waiting. */
const DAYS_HELD = 2;

/** How the subjects feed the index. */
export interface IndexSource {
    /** Of every restaurant, visible or not. */
    readIds(db: Reader): Promise<string[]>;
    /** By id, those of these restaurants that anyone may see. */
    readListings(db: Reader, ids: string[], dates: string[]): Promise<Map<string, Listing>>;
    readOpenings(db: Reader, ids: string[]): Promise<Map<string, OpeningCount>>;
}

/** The visible restaurants and their menus, in memory and in step with the database. */
export class SearchIndex {
    private readonly store = new ListingStore();
    private readonly dateAt = oncePer(MINUTE_MS, parisDate);
    /** The dates whose menus are all in the store. */
    private loadedDates: string[] = [];
    private lastLoadedOn = '';
    private loading: Promise<void> | undefined;

    constructor(
        private readonly database: Database,
        private readonly clock: Clock,
        private readonly source: IndexSource,
    ) {
        database.changes.on('restaurant', ids => this.refreshInSlices(ids), source.readIds);
    }

    /** Today's restaurants and menus. Use it at once: it is no longer kept up when its day has passed. */
    async today(): Promise<Day> {
        for (;;) {
            const date = this.dateAt(this.clock());
            if (this.loadedDates.includes(date)) {
                return this.store.day(date);
            }
            await this.keepUpWithDate();
        }
    }

    /** Reads everything, unless that has been done today. Callers share one load. */
    async keepUpWithDate(): Promise<void> {
        const today = this.dateAt(this.clock());
        if (this.lastLoadedOn !== today) {
            await (this.loading ??= this.load(today).finally(() => (this.loading = undefined)));
        }
    }

    private async load(today: string): Promise<void> {
        const dates = Array.from({length: DAYS_HELD}, (_, ahead) => addDays(today, ahead));
        const {changes} = this.database;
        await changes.exclusively(async () => {
            this.loadedDates = this.loadedDates.filter(date => dates.includes(date));
            this.lastLoadedOn = '';
            this.store.holdDates(dates);
        });
        for (const ids of inBatches(await this.database.read(this.source.readIds), SLICE)) {
            await changes.exclusively(() => this.refresh(ids));
        }
        this.loadedDates = dates;
        this.lastLoadedOn = today;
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

import {addDays, parisDate} from '@dailymenu/core/parisTime';
import {SEARCH_DAYS_AHEAD} from '@dailymenu/core/searchChoices';
import {setImmediate as letRequestsThrough} from 'node:timers/promises';
import {MINUTE_MS, oncePer, type Clock} from '../clock';
import type {Reader} from '../database/access';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import {Refusal} from '../refusal';
import type {Day} from './day';
import type {Listing, OpeningCount} from './listing';
import {ListingStore} from './listingStore';

/** Few enough restaurants to read in some milliseconds, during which no request is answered. */
const SLICE = 100;
const DAYS_SEARCHED = 1 + SEARCH_DAYS_AHEAD;
/** One more, so that midnight keeps nobody waiting. */
const DAYS_HELD = DAYS_SEARCHED + 1;

/** How the subjects feed the index. */
export interface IndexSource {
    /** Of every restaurant, visible or not. */
    readIds(db: Reader): Promise<string[]>;
    /** By id, those of these restaurants that anyone may see. The dates run from today. */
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
        database.changes.on(
            'restaurant',
            ids => this.refreshInSlices(ids),
            () => this.reload(),
        );
    }

    /** Today's restaurants and menus. Use a day at once: it is no longer kept up when it has passed. */
    today(): Promise<Day> {
        return this.dayOn(undefined);
    }

    /** Refuses a date that cannot be searched. */
    async dayOn(date: string | undefined): Promise<Day> {
        const dates = await this.searchedDates();
        if (date && !dates.includes(date)) {
            throw new Refusal(422, 'validation.searchDate', {field: 'date', values: {count: SEARCH_DAYS_AHEAD}});
        }
        return this.store.day(date ?? (dates[0] as string));
    }

    /** Each that can be searched, from today. */
    async days(): Promise<Day[]> {
        return (await this.searchedDates()).map(date => this.store.day(date));
    }

    /** Reads everything, unless that has been done today. Callers share one load. */
    async keepUpWithDate(): Promise<void> {
        const today = this.dateAt(this.clock());
        if (this.lastLoadedOn !== today) {
            await (this.loading ??= this.load(today).finally(() => (this.loading = undefined)));
        }
    }

    private async searchedDates(): Promise<string[]> {
        for (;;) {
            const first = this.loadedDates.indexOf(this.dateAt(this.clock()));
            if (first >= 0 && first + DAYS_SEARCHED <= this.loadedDates.length) {
                return this.loadedDates.slice(first, first + DAYS_SEARCHED);
            }
            await this.keepUpWithDate();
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

    private async reload(): Promise<void> {
        const stored = await this.database.read(this.source.readIds);
        await this.refreshInSlices([...new Set([...stored, ...this.store.ids])]);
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

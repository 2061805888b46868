import {addDays, parisDate} from '@dailymenu/core/parisTime';
import {setImmediate as letRequestsThrough} from 'node:timers/promises';
import type {Clock} from '../clock';
import {inBatches} from '../database/batches';
import type {Database} from '../database/database';
import {Day} from './day';
import {Places} from './places';
import {readIdsBySquare, readIdsWithMenu, readListings} from './reading';

/** Few enough restaurants to read in some milliseconds, during which no request is answered. */
const SLICE = 100;

/**
 * The visible restaurants and their menus, in memory and in step with the database. Tomorrow's menus are held beside
 * today's, so that midnight costs nothing.
 */
export class NearbyIndex {
    private readonly places = new Places();
    private readonly days = new Map<string, {day: Day; loaded: Promise<void>}>();
    private current: Day | undefined;

    constructor(
        private readonly database: Database,
        private readonly clock: Clock,
    ) {
        database.changes.on('restaurant', ids => this.refreshInSlices(ids), readIdsBySquare);
    }

    /** Today's restaurants and menus. Use it at once: it is no longer kept up when its day has passed. */
    async today(): Promise<Day> {
        while (!this.current?.includes(this.clock())) {
            const day = await this.hold(parisDate(this.clock()));
            this.current = this.days.get(day.date)?.day === day ? day : undefined;
        }
        return this.current;
    }

    /** Loads today and tomorrow if need be, and lets the other days go. */
    async lookAhead(): Promise<void> {
        const {date} = await this.today();
        const tomorrow = addDays(date, 1);
        for (const held of this.days.keys()) {
            if (held !== date && held !== tomorrow) {
                this.days.delete(held);
            }
        }
        await this.hold(tomorrow);
    }

    private async hold(date: string): Promise<Day> {
        let held = this.days.get(date);
        if (!held) {
            // The first day to be held brings every restaurant with it; later ones need only those with a menu.
            const loaded = (this.days.size > 0 ? this.loadMenus(date) : this.loadAll()).catch((error: unknown) => {
                this.days.delete(date);
                throw error;
            });
            held = {day: new Day(date, this.places), loaded};
            this.days.set(date, held);
        }
        await held.loaded;
        return held.day;
    }

    private async loadAll(): Promise<void> {
        for (const ids of inBatches(await this.database.read(readIdsBySquare), SLICE)) {
            await this.database.changes.exclusively(() => this.refresh(ids));
        }
    }

    private async loadMenus(date: string): Promise<void> {
        let after = '';
        for (;;) {
            const ids = await this.database.read(db => readIdsWithMenu(db, date, after, SLICE));
            if (ids.length === 0) {
                return;
            }
            await this.database.changes.exclusively(() => this.refresh(ids));
            after = ids.at(-1) as string;
        }
    }

    private async refreshInSlices(ids: string[]): Promise<void> {
        for (const slice of inBatches(ids, SLICE)) {
            await this.refresh(slice);
        }
    }

    private async refresh(ids: string[]): Promise<void> {
        const days = [...this.days.values()].map(held => held.day);
        const dates = days.map(day => day.date);
        const listings = await this.database.read(db => readListings(db, ids, dates));
        ids.forEach(id => this.places.set(id, listings.get(id), days));
        await letRequestsThrough();
    }
}

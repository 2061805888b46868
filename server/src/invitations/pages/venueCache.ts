import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/database';
import {readVenue, type Venue} from '../venue';

const RESTAURANTS_KEPT = 1000;

/** A link in a chat is opened by everyone at once, so its restaurant is read once, until it changes. */
export class VenueCache {
    private readonly byRestaurant = new LRUCache<string, Map<string, Promise<Venue | null>>>({max: RESTAURANTS_KEPT});

    constructor(private readonly database: Database) {
        database.changes.on('restaurant', ids => ids.forEach(id => this.byRestaurant.delete(id)));
    }

    get(restaurantId: string, date: string): Promise<Venue | null> {
        const byDate = this.byRestaurant.get(restaurantId) ?? new Map<string, Promise<Venue | null>>();
        let venue = byDate.get(date);
        if (!venue) {
            // Kept from before the read, so that a change made during it drops it too.
            venue = this.database.read(db => readVenue(db, restaurantId, date));
            venue.catch(() => byDate.delete(date));
            this.byRestaurant.set(restaurantId, byDate.set(date, venue));
        }
        return venue;
    }
}

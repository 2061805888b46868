import type {Scan} from './band';
import {Bands, type Circle} from './bands';
import type {Entry} from './entries';

/** At most one entry per restaurant, found by id or by position. */
export class Layer {
    private readonly byId = new Map<string, Entry>();
    private readonly bands = new Bands<Entry>();

    get(restaurantId: string): Entry | undefined {
        return this.byId.get(restaurantId);
    }

    /** Adds, replaces or, with no entry, removes. */
    set(restaurantId: string, entry: Entry | undefined): void {
        const before = this.byId.get(restaurantId);
        if (before) {
            this.bands.remove(before, before.place);
        }
        if (entry) {
            this.byId.set(entry.place.id, entry);
            this.bands.add(entry, entry.place, entry);
        } else {
            this.byId.delete(restaurantId);
        }
    }

    within(circle: Circle): Scan<Entry> {
        return this.bands.within(circle);
    }
}

import type {Day} from './day';
import {toEntry} from './entries';
import {Layer} from './layer';
import type {Listing} from './reading';
import {Slots} from './slots';

/** Every visible restaurant, without its menu. Its slot is the same in every layer. */
export class Places {
    readonly slots = new Slots();
    readonly layer = new Layer(this.slots);

    /** Adds, replaces or, with no listing, removes a restaurant, and its menus of these days. */
    set(restaurantId: string, listing: Listing | undefined, days: Day[]): void {
        const slot = this.slots.findOrAdd(restaurantId);
        this.layer.set(slot, listing && toEntry(listing));
        for (const day of days) {
            const menu = listing?.menus.find(({date}) => date === day.date);
            day.menus.set(slot, listing && menu && toEntry(listing, menu));
        }
    }
}

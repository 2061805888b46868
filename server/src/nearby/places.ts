import type {Day} from './day';
import {toEntry} from './entries';
import {Layer} from './layer';
import type {Listing} from './reading';

/** Every visible restaurant, without its menu. Each has a slot, a small number that stands for it in every layer. */
export class Places {
    /** By slot. */
    readonly ids: string[] = [];
    readonly layer = new Layer(this.ids);
    private readonly slots = new Map<string, number>();

    slotOf(restaurantId: string): number | undefined {
        return this.slots.get(restaurantId);
    }

    /** Adds, replaces or, with no listing, removes a restaurant, and its menus of these days. */
    set(restaurantId: string, listing: Listing | undefined, days: Day[]): void {
        const slot = this.slots.get(restaurantId) ?? this.ids.push(restaurantId) - 1;
        this.slots.set(restaurantId, slot);
        this.layer.set(slot, listing && toEntry(listing));
        for (const day of days) {
            const menu = listing?.menus.find(({date}) => date === day.date);
            day.menus.set(slot, listing && menu && toEntry(listing, menu));
        }
    }
}

import type {Search} from '@dailymenu/core/api/nearby';
import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {failingGroups, prepareFilter} from '@dailymenu/core/matching';
import {addDays, nextParisMidnight, parisInstant} from '@dailymenu/core/parisTime';
import {readCard} from './cards';
import {dayNumber} from './entries';
import {Layer} from './layer';
import type {Places} from './places';
import type {Scan} from './scan';

const NEW_FOR_DAYS = 7;

/** What any diner may see on one date. */
export class Day {
    /** The restaurants that have a menu, with it. */
    readonly menus: Layer;
    readonly number: number;
    /** A restaurant that opened since then is new. */
    readonly newSinceMs: number;
    private readonly start: number;
    private readonly end: number;

    constructor(
        readonly date: string,
        readonly places: Places,
    ) {
        const midnight = parisInstant(date, '00:00');
        this.menus = new Layer(places.slots);
        this.number = dayNumber(date);
        this.newSinceMs = parisInstant(addDays(date, 1 - NEW_FOR_DAYS), '00:00').getTime();
        this.start = midnight.getTime();
        this.end = nextParisMidnight(midnight).getTime();
    }

    /** When the latest of its restaurants was added, or of its menus published. */
    get latestMs(): number {
        return Math.max(this.places.layer.latestMs, this.menus.latestMs);
    }

    includes(instant: Date): boolean {
        return this.start <= instant.getTime() && instant.getTime() < this.end;
    }

    card(restaurantId: string): RestaurantWithMenu | undefined {
        const slot = this.places.slots.find(restaurantId);
        return slot !== undefined && this.places.layer.has(slot) ? readCard(this, slot) : undefined;
    }

    matchingMenus(search: Search, visit: (match: Scan) => void): void {
        const filter = prepareFilter(search.filters);
        for (const menu = this.menus.within(search); menu.next();) {
            if (failingGroups(menu, menu.distanceM, filter) === 0) {
                visit(menu);
            }
        }
    }
}

import type {Search} from '@dailymenu/core/api/nearby';
import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {failingGroups, prepareFilter} from '@dailymenu/core/matching';
import {nextParisMidnight, parisInstant} from '@dailymenu/core/parisTime';
import type {Scan} from './band';
import {cardOf, toEntry, type Entry} from './entries';
import {Layer} from './layer';
import type {Places} from './places';

/** What any diner may see on one date. */
export class Day {
    /** The restaurants that have a menu, with it. */
    readonly menus = new Layer();
    private readonly start: number;
    private readonly end: number;

    constructor(
        readonly date: string,
        readonly places: Places,
    ) {
        const midnight = parisInstant(date, '00:00');
        this.start = midnight.getTime();
        this.end = nextParisMidnight(midnight).getTime();
    }

    includes(instant: Date): boolean {
        return this.start <= instant.getTime() && instant.getTime() < this.end;
    }

    card(restaurantId: string): RestaurantWithMenu | undefined {
        const place = this.places.get(restaurantId);
        return place && cardOf(place, this.menus.get(restaurantId)?.menuJson);
    }

    /** That of a restaurant without a menu is made anew at each call. */
    entry(restaurantId: string): Entry | undefined {
        const place = this.places.get(restaurantId);
        return this.menus.get(restaurantId) ?? (place && toEntry(place, cardOf(place).restaurant));
    }

    matchingMenus(search: Search, visit: (match: Scan<Entry>) => void): void {
        const filter = prepareFilter(search.filters);
        for (const menu = this.menus.within(search); menu.next();) {
            if (failingGroups(menu, menu.distanceM, filter) === 0) {
                visit(menu);
            }
        }
    }
}

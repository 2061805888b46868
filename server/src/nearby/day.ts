import type {Search} from '@dailymenu/core/api/nearby';
import {failingGroups, prepareFilter} from '@dailymenu/core/matching';
import {nextParisMidnight, parisInstant} from '@dailymenu/core/parisTime';
import type {Scan} from './band';
import type {Circle} from './bands';
import type {Entry} from './entries';
import {Layer} from './layer';

/** What any diner may see on one date. */
export class Day {
    /** The restaurants that have a menu, with it. */
    readonly menus = new Layer();
    private readonly start: number;
    private readonly end: number;

    constructor(
        readonly date: string,
        private readonly restaurants: Layer,
    ) {
        const midnight = parisInstant(date, '00:00');
        this.start = midnight.getTime();
        this.end = nextParisMidnight(midnight).getTime();
    }

    includes(instant: Date): boolean {
        return this.start <= instant.getTime() && instant.getTime() < this.end;
    }

    entry(restaurantId: string): Entry | undefined {
        return this.menus.get(restaurantId) ?? this.restaurants.get(restaurantId);
    }

    matchingMenus(search: Search, visit: (match: Scan<Entry>) => void): void {
        const filter = prepareFilter(search.filters);
        for (const menu = this.menus.within(search); menu.next();) {
            if (failingGroups(menu, menu.distanceM, filter) === 0) {
                visit(menu);
            }
        }
    }

    /** With a menu or without. */
    restaurantIdsWithin(circle: Circle): string[] {
        const ids: string[] = [];
        for (const restaurant = this.restaurants.within(circle); restaurant.next();) {
            ids.push(restaurant.item.place.id);
        }
        return ids;
    }
}

import type {Search} from '@dailymenu/core/api/nearby';
import {failingGroups, prepareFilter} from '@dailymenu/core/matching';
import {nextParisMidnight, parisInstant} from '@dailymenu/core/parisTime';
import type {Visit} from './bands';
import type {Entry} from './entries';
import {Layer, type Circle} from './layer';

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

    matchingMenus(search: Search, visit: Visit<Entry>): void {
        const filter = prepareFilter(search.filters);
        this.menus.within(search, (entry, distanceM) => {
            if (failingGroups(entry, distanceM, filter) === 0) {
                visit(entry, distanceM);
            }
        });
    }

    /** Visits each restaurant once: first those with a menu, then the others. */
    restaurantsWithin(circle: Circle, visit: Visit<Entry>): void {
        this.menus.within(circle, visit);
        this.restaurants.within(circle, (entry, distanceM) => {
            if (!this.menus.get(entry.place.id)) {
                visit(entry, distanceM);
            }
        });
    }
}

import type {Search} from '@dailymenu/core/api/nearby';
import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {failingGroups, prepareFilter} from '@dailymenu/core/matching';
import {nextParisMidnight, parisInstant} from '@dailymenu/core/parisTime';
import {readCard} from './cards';
import {dayNumber} from './entries';
import {Layer} from './layer';
import type {Places} from './places';
import type {Row} from './row';
import type {Scan} from './scan';

/** What any diner may see on one date. */
export class Day {
    /** The restaurants that have a menu, with it. */
    readonly menus: Layer;
    readonly number: number;
    private readonly start: number;
    private readonly end: number;

    constructor(
        readonly date: string,
        readonly places: Places,
    ) {
        const midnight = parisInstant(date, '00:00');
        this.menus = new Layer(places.ids);
        this.number = dayNumber(date);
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

    /** With its menu, if it has one. */
    row(restaurantId: string): Row | undefined {
        const slot = this.places.slotOf(restaurantId);
        return slot === undefined ? undefined : (this.menus.get(slot) ?? this.places.layer.get(slot));
    }

    card(restaurantId: string): RestaurantWithMenu | undefined {
        const row = this.row(restaurantId);
        return row && readCard(this, row.slot);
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

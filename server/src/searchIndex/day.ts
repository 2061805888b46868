import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Circle} from '@dailymenu/core/distance';
import type {Filters} from '@dailymenu/core/filters';
import {Matcher} from '@dailymenu/core/matching';
import type {Visit} from './band';
import {openCards, type Found, type IndexedRestaurant} from './entries';
import type {Layer} from './layer';

type ReadOnlyLayer = Readonly<Pick<Layer, 'forEach' | 'find' | 'latestMs'>>;

/** What any diner may see on one date: the index's face, through which nothing can be changed. */
export class Day {
    constructor(
        readonly date: string,
        /** The restaurants that have a menu, with it. */
        readonly menus: ReadOnlyLayer,
        /** Every restaurant, as if none had a menu. */
        private readonly restaurants: ReadOnlyLayer,
        readonly restaurantsById: ReadonlyMap<string, IndexedRestaurant>,
    ) {}

    /** When the latest of its restaurants was added, or of its menus published. */
    get latestMs(): number {
        return Math.max(this.restaurants.latestMs, this.menus.latestMs);
    }

    card(restaurantId: string): RestaurantWithMenu | undefined {
        const restaurant = this.restaurantsById.get(restaurantId);
        return restaurant && openCards(restaurant, restaurant.menuOn(this.date));
    }

    /** Visits each restaurant within the circle once, with its menu if it has one. */
    forEachRestaurant(circle: Circle, visit: Visit): void {
        this.menus.forEach(circle, visit);
        this.restaurants.forEach(circle, (row, distanceM) => {
            if (!row.restaurant.menuOn(this.date)) {
                visit(row, distanceM);
            }
        });
    }

    matchingMenus(search: Circle & {filters: Filters}): Found[] {
        const matcher = new Matcher(search.filters);
        return this.menus.find(search, (record, distanceM) => matcher.matches(record, distanceM));
    }
}

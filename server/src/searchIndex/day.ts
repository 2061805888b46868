import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Circle} from '@dailymenu/core/distance';
import type {Filters} from '@dailymenu/core/filters';
import {Matcher, withCorrectedWish} from '@dailymenu/core/matching';
import type {RestaurantKey} from './band';
import {dateBit, FACT} from './facts';
import type {Layer} from './layer';
import type {Row} from './row';

type ReadOnlyLayer = Readonly<Pick<Layer, 'around' | 'forEach' | 'rowOf' | 'latestMs'>>;
type Search = Circle & {filters: Filters};

function findMatching(layer: ReadOnlyLayer, search: Search, isWanted: (row: Row) => boolean): Row[] {
    const matcher = new Matcher(search.filters);
    const rows: Row[] = [];
    for (const records of layer.around(search)) {
        matcher.matches(records).forEach(index => {
            const row = records.rowAt(index);
            if (isWanted(row)) {
                rows.push(row);
            }
        });
    }
    return rows;
}

function* searchableTextsIn(layer: ReadOnlyLayer, circle: Circle, isWanted: (row: Row) => boolean): Generator<string> {
    for (const records of layer.around(circle)) {
        for (let index = 0; index < records.length; index++) {
            const row = records.rowAt(index);
            if (row.distanceM <= records.radiusM && isWanted(row)) {
                yield row.searchableText;
            }
        }
    }
}

/** What any diner may see on one date: the index's face, through which nothing can be changed. */
export class Day {
    constructor(
        readonly date: string,
        /** The restaurants that have a menu, with it. */
        readonly menus: ReadOnlyLayer,
        /** Every restaurant, as if none had a menu. */
        readonly restaurants: ReadOnlyLayer,
        private readonly restaurantsById: ReadonlyMap<string, RestaurantKey>,
    ) {}

    /** When the latest of its restaurants was added, or of its menus published. */
    get latestMs(): number {
        return Math.max(this.restaurants.latestMs, this.menus.latestMs);
    }

    /** Without its menu. */
    restaurantRow(restaurantId: string): Row | undefined {
        const restaurant = this.restaurantsById.get(restaurantId);
        return restaurant && this.restaurants.rowOf(restaurant);
    }

    card(restaurantId: string): RestaurantWithMenu | undefined {
        const restaurant = this.restaurantsById.get(restaurantId);
        return restaurant && (this.menus.rowOf(restaurant) ?? this.restaurants.rowOf(restaurant))?.cards();
    }

    /** Cheaper than `card` on a day without one. */
    menu(restaurantId: string): RestaurantWithMenu['menu'] | undefined {
        const restaurant = this.restaurantsById.get(restaurantId);
        return restaurant && this.menus.rowOf(restaurant)?.cards().menu;
    }

    /** The search to make for what was typed, and the corrected wish if it differs. */
    correct<Typed extends Search>(typed: Typed): {search: Typed; correctedText?: string} {
        return withCorrectedWish(typed, this.searchableTexts(typed));
    }

    matchingMenus(search: Search): Row[] {
        return findMatching(this.menus, search, () => true);
    }

    /** Of the restaurants that have no menu on this day. */
    matchingWithoutMenu(search: Search): Row[] {
        return findMatching(this.restaurants, search, this.lacksMenu());
    }

    private lacksMenu(): (restaurant: Row) => boolean {
        const bit = dateBit(this.date);
        return restaurant => (restaurant.get(FACT.menuDates) & bit) === 0;
    }

    /** Of each restaurant within the circle, with its menu if it has one. */
    private *searchableTexts(circle: Circle): Generator<string> {
        yield* searchableTextsIn(this.menus, circle, () => true);
        yield* searchableTextsIn(this.restaurants, circle, this.lacksMenu());
    }
}

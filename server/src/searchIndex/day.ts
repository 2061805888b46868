import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Circle} from '@dailymenu/core/distance';
import type {Filters} from '@dailymenu/core/filters';
import {Matcher, withCorrectedWish} from '@dailymenu/core/matching';
import type {RestaurantEntry} from './band';
import type {BandRecords} from './bandRecords';
import {dateBit, FACT} from './facts';
import type {Layer} from './layer';
import type {Row} from './row';

type ReadOnlyLayer = Readonly<Pick<Layer, 'within' | 'find' | 'rowOf' | 'latestMs'>>;
type Search = Circle & {filters: Filters};

/** What any diner may see on one date: the index's face, through which nothing can be changed. */
export class Day {
    constructor(
        readonly date: string,
        /** The restaurants that have a menu, with it. */
        readonly menus: ReadOnlyLayer,
        /** Every restaurant, as if none had a menu. */
        private readonly restaurants: ReadOnlyLayer,
        private readonly restaurantsById: ReadonlyMap<string, RestaurantEntry>,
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
        const matcher = new Matcher(search.filters);
        return this.menus.find(search, records => matcher.matches(records));
    }

    /** Each restaurant within the radius once, with its menu if it has one; and those of them that match. */
    restaurantsAround(search: Search): {all: Row[]; matching: Row[]} {
        const matcher = new Matcher(search.filters);
        const all: Row[] = [];
        const matching: Row[] = [];
        for (const {records, passedOver} of this.bandsAround(search)) {
            const failing = matcher.failing(records);
            for (let index = 0; index < records.length; index++) {
                const row = records.rowAt(index);
                if ((row.get(FACT.menuDates) & passedOver) === 0) {
                    all.push(row);
                    if (failing[index] === 0) {
                        matching.push(row);
                    }
                }
            }
        }
        return {all, matching};
    }

    private *searchableTexts(circle: Circle): Generator<string> {
        for (const {records, passedOver} of this.bandsAround(circle)) {
            for (let index = 0; index < records.length; index++) {
                const row = records.rowAt(index);
                if ((row.get(FACT.menuDates) & passedOver) === 0) {
                    yield row.searchableText;
                }
            }
        }
    }

    /** A restaurant with a menu is in both layers. In the second, its `menuDates` has the bit that is passed over. */
    private *bandsAround(circle: Circle): Generator<{records: BandRecords; passedOver: number}> {
        yield* this.menus.within(circle).map(records => ({records, passedOver: 0}));
        const passedOver = dateBit(this.date);
        yield* this.restaurants.within(circle).map(records => ({records, passedOver}));
    }
}

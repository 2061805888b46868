import {onSphere, type Position} from '@dailymenu/core/distance';
import {COLUMN_COUNT} from '@dailymenu/core/filters';
import {bisect} from '../bisect';
import type {CardStore, StoredCard} from './cardStore';
import {FACT_COUNT} from './facts';
import {NumberRows} from './numberRows';

export interface RestaurantEntry extends Position, StoredCard {
    readonly id: string;
    readonly createdAtMs: number;
}

export interface MenuEntry extends StoredCard {
    readonly publishedAtMs: number;
}

export interface NewRow {
    restaurant: RestaurantEntry;
    menu: MenuEntry | null;
    /** For the filters. */
    columns: number[];
    facts: number[];
}

/**
 * The rows of one band of latitude, from west to east. The numbers that a search reads of every row lie side by side.
 * Entries lie all over the heap, and reading one means waiting for memory: that is for the rows that a search keeps.
 */
export class Band {
    readonly longitudes: number[] = [];
    readonly latitudes: number[] = [];
    readonly points = new NumberRows(Float64Array, 3);
    readonly columns = new NumberRows(Int32Array, COLUMN_COUNT);
    readonly facts = new NumberRows(Int32Array, FACT_COUNT);
    readonly restaurants: RestaurantEntry[] = [];
    readonly menus: (MenuEntry | null)[] = [];
    /** Each is made when a wish first reaches it: making them all would double the time of start-up. */
    readonly searchableTexts: (string | undefined)[] = [];

    constructor(readonly cards: CardStore) {}

    add({restaurant, menu, columns, facts}: NewRow): void {
        const index = this.firstFrom(restaurant.lon);
        const {x, y, z} = onSphere(restaurant);
        this.longitudes.splice(index, 0, restaurant.lon);
        this.latitudes.splice(index, 0, restaurant.lat);
        this.points.insert(index, [x, y, z]);
        this.columns.insert(index, columns);
        this.facts.insert(index, facts);
        this.restaurants.splice(index, 0, restaurant);
        this.menus.splice(index, 0, menu);
        this.searchableTexts.splice(index, 0, undefined);
    }

    remove(index: number): void {
        for (const list of [this.longitudes, this.latitudes, this.restaurants, this.menus, this.searchableTexts]) {
            list.splice(index, 1);
        }
        for (const rows of [this.points, this.columns, this.facts]) {
            rows.remove(index);
        }
    }

    indexOf(restaurant: RestaurantEntry): number | undefined {
        for (let index = this.firstFrom(restaurant.lon); this.longitudes[index] === restaurant.lon; index++) {
            if (this.restaurants[index] === restaurant) {
                return index;
            }
        }
        return undefined;
    }

    /** The index of the first row at that longitude or east of it. */
    firstFrom(lon: number): number {
        return bisect(this.longitudes, other => other < lon);
    }
}

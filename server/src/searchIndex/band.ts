import {onSphere, type Position} from '@dailymenu/core/distance';
import {COLUMN_COUNT} from '@dailymenu/core/filters';
import {bisect} from '../bisect';
import type {CardStore, StoredCard} from './cardStore';
import {FACT_COUNT} from './facts';
import {NumberTable, positionsOf} from './numberTable';

/** Enough to find a restaurant's rows. */
export interface RestaurantKey extends Position {
    readonly id: string;
}

export interface NewRow {
    restaurant: RestaurantKey;
    restaurantCard: StoredCard;
    menuCard: StoredCard | null;
    createdAtMs: number;
    /** 0 without a menu. */
    publishedAtMs: number;
    /** For the filters. */
    columns: number[];
    facts: number[];
}

export const NO_CARD = -1;

/** The numbers of a row that 32 bits cannot hold. */
const REALS = {
    x: ({restaurant}) => onSphere(restaurant).x,
    y: ({restaurant}) => onSphere(restaurant).y,
    z: ({restaurant}) => onSphere(restaurant).z,
    lat: ({restaurant}) => restaurant.lat,
    lon: ({restaurant}) => restaurant.lon,
    createdAtMs: row => row.createdAtMs,
    publishedAtMs: row => row.publishedAtMs,
    restaurantCard: row => row.restaurantCard,
    menuCard: row => row.menuCard ?? NO_CARD,
} satisfies Record<string, (row: NewRow) => number>;
export const REAL = positionsOf(REALS);
const REAL_READERS = Object.values(REALS);

/** The rows of one band of latitude, from west to east. Objects would lie all over memory, and a search wait for each. */
export class Band {
    readonly reals = new NumberTable(Float64Array, REAL_READERS.length);
    readonly columns = new NumberTable(Int32Array, COLUMN_COUNT);
    readonly facts = new NumberTable(Int32Array, FACT_COUNT);
    readonly restaurants: RestaurantKey[] = [];
    /** Each is made when a wish first reaches it: making them all would add seconds to start-up. */
    readonly searchableTexts: (string | undefined)[] = [];

    constructor(readonly cards: CardStore) {}

    add(row: NewRow): void {
        const index = this.indexAfter(row.restaurant.lon);
        this.reals.insert(
            index,
            REAL_READERS.map(read => read(row)),
        );
        this.columns.insert(index, row.columns);
        this.facts.insert(index, row.facts);
        this.restaurants.splice(index, 0, row.restaurant);
        this.searchableTexts.splice(index, 0, undefined);
    }

    /** A row with a menu owns that menu's card, and a row without one its restaurant's. */
    remove(index: number): void {
        const menuCard = this.reals.at(index, REAL.menuCard);
        this.cards.delete(menuCard === NO_CARD ? this.reals.at(index, REAL.restaurantCard) : menuCard);
        [this.reals, this.columns, this.facts].forEach(table => table.remove(index));
        this.restaurants.splice(index, 1);
        this.searchableTexts.splice(index, 1);
    }

    indexOf(restaurant: RestaurantKey): number | undefined {
        const index = this.restaurants.indexOf(restaurant, this.indexFrom(restaurant.lon));
        return index < 0 ? undefined : index;
    }

    /** The index of the first row at that longitude or east of it. */
    indexFrom(lon: number): number {
        return bisect(this.reals.column(REAL.lon), other => other < lon);
    }

    /** The index of the first row east of that longitude. */
    indexAfter(lon: number): number {
        return bisect(this.reals.column(REAL.lon), other => other <= lon);
    }
}

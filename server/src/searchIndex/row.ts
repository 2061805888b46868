import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import type {Filters} from '@dailymenu/core/filters';
import {REGULAR_POSTING} from '@dailymenu/core/searchChoices';
import {searchableTextOf} from '@dailymenu/core/wishes/searchableText';
import type {Band, MenuEntry, RestaurantEntry} from './band';
import {FACT, hashOf} from './facts';

/** A restaurant that was found, with its menu of that day if it has one. Finish with it before any `await`. */
export class Row implements Position {
    constructor(
        private readonly band: Band,
        private readonly index: number,
        /** From the centre of the search that found it. */
        readonly distanceM: number,
    ) {}

    /** One of `FACT`. */
    get(fact: number): number {
        return this.band.facts.at(this.index, fact);
    }

    get lat(): number {
        return this.band.latitudes[this.index] as number;
    }

    get lon(): number {
        return this.band.longitudes[this.index] as number;
    }

    get restaurant(): RestaurantEntry {
        return this.band.restaurants[this.index] as RestaurantEntry;
    }

    get menu(): MenuEntry | null {
        return this.band.menus[this.index] ?? null;
    }

    get searchableText(): string {
        return (this.band.searchableTexts[this.index] ??= searchableTextOf(this.cards()));
    }

    cards(): RestaurantWithMenu {
        const {cards} = this.band;
        return {restaurant: cards.parse<Restaurant>(this.restaurant), menu: this.menu && cards.parse<Menu>(this.menu)};
    }

    restaurantJson(): Uint8Array[] {
        return this.band.cards.json(this.restaurant);
    }

    menuJson(): Uint8Array[] | null {
        return this.menu && this.band.cards.json(this.menu);
    }
}

/** Its `comparedPrice`. */
export function comparedPriceCents(row: Row, {anyPrice}: Filters): number {
    return row.get(anyPrice ? FACT.lowestPriceCents : FACT.priceCents);
}

export function postsRegularly(row: Row): boolean {
    return row.get(FACT.recentMenus) >= REGULAR_POSTING.menus;
}

/** Tells the restaurants that have one of these ids. */
export function amongIds(ids: string[]): (row: Row) => boolean {
    const [known, hashes] = [new Set(ids), new Set(ids.map(hashOf))];
    return row => hashes.has(row.get(FACT.idHash)) && known.has(row.restaurant.id);
}

/** Tells the restaurants of that user. The hash spares opening the cards of nearly all the others. */
export function ownedBy(userId: string): (row: Row) => boolean {
    const hash = hashOf(userId);
    return row => row.get(FACT.ownerIdHash) === hash && row.cards().restaurant.ownerId === userId;
}

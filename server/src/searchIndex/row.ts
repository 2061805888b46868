import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import type {Filters} from '@dailymenu/core/filters';
import {REGULAR_POSTING} from '@dailymenu/core/searchChoices';
import {searchableTextOf} from '@dailymenu/core/wishes/searchableText';
import {NO_CARD, REAL, type Band, type RestaurantKey} from './band';
import {FACT, hashOf} from './facts';

const NULL_JSON = [Buffer.from('null')];

function parse<Card>(json: Uint8Array[]): Card {
    return JSON.parse(Buffer.concat(json).toString());
}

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
        return this.band.reals.at(this.index, REAL.lat);
    }

    get lon(): number {
        return this.band.reals.at(this.index, REAL.lon);
    }

    get createdAtMs(): number {
        return this.band.reals.at(this.index, REAL.createdAtMs);
    }

    get publishedAtMs(): number {
        return this.band.reals.at(this.index, REAL.publishedAtMs);
    }

    get restaurant(): RestaurantKey {
        return this.band.restaurants[this.index] as RestaurantKey;
    }

    get hasMenu(): boolean {
        return this.band.reals.at(this.index, REAL.menuCard) !== NO_CARD;
    }

    get searchableText(): string {
        return (this.band.searchableTexts[this.index] ??= searchableTextOf(this.cards()));
    }

    /** In pieces, to be joined at once. */
    restaurantJson(): Uint8Array[] {
        return this.band.cards.json(this.band.reals.at(this.index, REAL.restaurantCard));
    }

    menuJson(): Uint8Array[] {
        return this.hasMenu ? this.band.cards.json(this.band.reals.at(this.index, REAL.menuCard)) : NULL_JSON;
    }

    restaurantCard(): RestaurantWithMenu['restaurant'] {
        return parse(this.restaurantJson());
    }

    menuCard(): RestaurantWithMenu['menu'] {
        return parse(this.menuJson());
    }

    cards(): RestaurantWithMenu {
        return {restaurant: this.restaurantCard(), menu: this.menuCard()};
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

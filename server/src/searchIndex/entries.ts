// What the index keeps of a restaurant and of a menu: its card, and the few facts that are read without opening it.
import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant, RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import {wordsOf} from '@dailymenu/core/filterKinds';
import {mainDishTagsOf} from '@dailymenu/core/filters';
import {maskOf} from '@dailymenu/core/masks';
import {toCents} from '@dailymenu/core/money';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import {crc32} from 'node:zlib';
import {parseJsonBytes, toJsonBytes, type JsonBytes} from './jsonBytes';

/** How many diners have opened a restaurant. */
export interface OpeningCount {
    total: number;
    /** The day of the latest opening. */
    lastDate: string;
    /** The total when that day began. */
    beforeLastDate: number;
}

/** What a subject tells the index of a restaurant that anyone may see. */
export interface Listing {
    restaurant: Restaurant;
    /** Those that anyone may see, of the dates that the index asked for. */
    menus: Menu[];
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    /** Absent until somebody opens it. */
    openings?: OpeningCount;
}

export function hashOf(text: string): number {
    return crc32(text) | 0;
}

export class IndexedMenu {
    readonly date: string;
    readonly card: JsonBytes;
    /** Its own and its restaurant's. */
    readonly words: string;
    readonly priceCents: number;
    /** A mask. */
    readonly mainDishTags: number;
    readonly likeCount: number;
    readonly publishedAtMs: number;

    constructor(restaurant: Restaurant, menu: Menu, date: string) {
        this.date = date;
        this.card = toJsonBytes(menu);
        this.words = wordsOf(restaurant, menu);
        this.priceCents = toCents(menu.price ?? 0);
        this.mainDishTags = maskOf(DISH_TAGS, mainDishTagsOf(menu.courses));
        this.likeCount = menu.likeCount;
        this.publishedAtMs = menu.publishedAt ? Date.parse(menu.publishedAt) : 0;
    }
}

export class IndexedRestaurant implements Position {
    readonly id: string;
    readonly idHash: number;
    readonly ownerIdHash: number;
    readonly menus: readonly IndexedMenu[];
    readonly card: JsonBytes;
    readonly words: string;
    readonly lat: number;
    readonly lon: number;
    /** A mask. */
    readonly cuisines: number;
    /** A mask. */
    readonly atmospheres: number;
    /** Null where an import only guessed it. */
    readonly priceBand: number | null;
    readonly imported: boolean;
    readonly createdAtMs: number;
    private readonly openings: OpeningCount | undefined;

    constructor({restaurant, imported, openings}: Listing, menus: IndexedMenu[]) {
        this.id = restaurant.id;
        this.idHash = hashOf(restaurant.id);
        this.ownerIdHash = hashOf(restaurant.ownerId ?? '');
        this.menus = menus;
        this.card = toJsonBytes(restaurant);
        this.words = wordsOf(restaurant, null);
        this.lat = restaurant.lat;
        this.lon = restaurant.lon;
        this.cuisines = maskOf(CUISINES, restaurant.cuisines);
        this.atmospheres = maskOf(ATMOSPHERES, restaurant.atmospheres);
        this.priceBand = restaurant.defaulted.includes('priceBand') ? null : restaurant.priceBand;
        this.imported = imported;
        this.createdAtMs = Date.parse(restaurant.createdAt);
        this.openings = openings;
    }

    menuOn(date: string): IndexedMenu | null {
        return this.menus.find(menu => menu.date === date) ?? null;
    }

    /** How many diners had opened it when today began. */
    openingsBefore(today: string): number {
        const {openings} = this;
        if (!openings) {
            return 0;
        }
        return openings.lastDate < today ? openings.total : openings.beforeLastDate;
    }
}

/** A restaurant that a search found, with its menu of that day. */
export class Found {
    constructor(
        readonly restaurant: IndexedRestaurant,
        readonly menu: IndexedMenu | null,
        readonly distanceM: number,
    ) {}
}

export function openCards(restaurant: IndexedRestaurant, menu: IndexedMenu | null): RestaurantWithMenu {
    return {restaurant: parseJsonBytes(restaurant.card), menu: menu && parseJsonBytes(menu.card)};
}

/** Tells the restaurants of that user. The hash spares opening the cards of nearly all the others. */
export function ownedBy(userId: string): (restaurant: IndexedRestaurant) => boolean {
    const hash = hashOf(userId);
    return restaurant => restaurant.ownerIdHash === hash && openCards(restaurant, null).restaurant.ownerId === userId;
}

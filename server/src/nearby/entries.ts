import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {walkMinutes, type Position} from '@dailymenu/core/distance';
import {toMatchRecord, type MatchRecord} from '@dailymenu/core/matching';
import {presentMenu} from '../menus/present';
import type {MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import type {RestaurantRow} from '../restaurants/tables';
import {expand, toShorthand, type Shorthand} from './shorthand';

export interface Place extends Position {
    id: string;
    ownerId: string | null;
    /** 0 where an import only guessed it. */
    priceBand: number;
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    createdAtMs: number;
    json: Shorthand;
}

/** A restaurant with one day's menu, or with none. */
export interface Entry extends MatchRecord {
    place: Place;
    likeCount: number;
    /** 0 without a menu. */
    publishedAtMs: number;
    menuJson: Shorthand | null;
}

export interface Found {
    entry: Entry;
    distanceM: number;
    /** Further fields of the item. */
    extra?: object;
}

export function toPlace(row: RestaurantRow): Place {
    return {
        id: row.id,
        lat: row.lat,
        lon: row.lon,
        ownerId: row.ownerId,
        priceBand: row.defaulted.includes('priceBand') ? 0 : row.priceBand,
        imported: row.sourceKey !== null || !row.claimed,
        createdAtMs: Date.parse(row.createdAt),
        json: toShorthand(presentRestaurant(row)),
    };
}

export function toEntry(place: Place, restaurant: RestaurantRow, menuRow?: MenuRow): Entry {
    const menu = menuRow ? presentMenu(menuRow) : null;
    const record = toMatchRecord(restaurant, menu);
    // Listed, not spread: V8 then keeps every field inside the object, where a scan finds it in one read.
    return {
        cuisines: record.cuisines,
        atmospheres: record.atmospheres,
        dishTags: record.dishTags,
        mainDishTags: record.mainDishTags,
        priceCents: record.priceCents,
        lunchMinutes: record.lunchMinutes,
        // A copy is flat, and takes a byte per letter even if the names needed two.
        words: Buffer.from(record.words).toString(),
        place,
        likeCount: menu?.likeCount ?? 0,
        publishedAtMs: menu?.publishedAt ? Date.parse(menu.publishedAt) : 0,
        menuJson: menu && toShorthand(menu),
    };
}

export function cardOf({place, menuJson}: Entry): RestaurantWithMenu {
    return JSON.parse(expand(`{"restaurant":${place.json},"menu":${menuJson}}`).toString());
}

function itemJson({entry: {place, menuJson}, distanceM, extra}: Found): Shorthand {
    const end = extra ? `,${toShorthand(extra).slice(1)}` : '}';
    return `{"restaurant":${place.json},"menu":${menuJson},"distanceM":${distanceM},"walkMinutes":${walkMinutes(distanceM)}${end}`;
}

/** The JSON of `{...head, items}`, each item being `{restaurant, menu, distanceM, walkMinutes, ...extra}`. */
export function listAnswer<Head extends {date: string}>(head: Head, items: Found[]): Buffer {
    let json = `${toShorthand(head).slice(0, -1)},"items":[`;
    items.forEach((item, index) => {
        json += (index > 0 ? ',' : '') + itemJson(item);
    });
    return expand(`${json}]}`);
}

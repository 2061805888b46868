import {walkMinutes, type Position} from '@dailymenu/core/distance';
import {toMatchRecord, type MatchRecord} from '@dailymenu/core/matching';
import {presentMenu} from '../menus/present';
import type {MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import type {RestaurantRow} from '../restaurants/tables';

/** JSON as UTF-8, a character per byte: the smallest form that V8 stores, and joined into an answer by plain copies. */
type JsonBytes = string;

export interface Place extends Position {
    id: string;
    ownerId: string | null;
    /** 0 where an import only guessed it. */
    priceBand: number;
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    createdAtMs: number;
    json: JsonBytes;
}

/** A restaurant with one day's menu, or with none. */
export interface Entry extends MatchRecord {
    place: Place;
    likeCount: number;
    /** 0 without a menu. */
    publishedAtMs: number;
    menuJson: JsonBytes | null;
}

export interface Found {
    entry: Entry;
    distanceM: number;
    /** Further fields of the item. */
    extra?: object;
}

function toJsonBytes(value: unknown): JsonBytes {
    return Buffer.from(JSON.stringify(value)).toString('latin1');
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
        json: toJsonBytes(presentRestaurant(row)),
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
        menuJson: menu && toJsonBytes(menu),
    };
}

function itemJson({entry: {place, menuJson}, distanceM, extra}: Found): JsonBytes {
    const end = extra ? `,${toJsonBytes(extra).slice(1)}` : '}';
    return `{"restaurant":${place.json},"menu":${menuJson},"distanceM":${distanceM},"walkMinutes":${walkMinutes(distanceM)}${end}`;
}

/** The JSON of `{...head, items}`, each item being `{restaurant, menu, distanceM, walkMinutes, ...extra}`. */
export function listAnswer<Head extends {date: string}>(head: Head, items: Found[]): Buffer {
    let json = `${toJsonBytes(head).slice(0, -1)},"items":[`;
    items.forEach((item, index) => {
        json += (index > 0 ? ',' : '') + itemJson(item);
    });
    return Buffer.from(`${json}]}`, 'latin1');
}

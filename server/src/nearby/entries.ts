import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {walkMinutes, type Position} from '@dailymenu/core/distance';
import {toMatchRecord, type MatchRecord} from '@dailymenu/core/matching';
import {ticketOf} from './ticket';
import {presentMenu} from '../menus/present';
import type {MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import type {RestaurantRow} from '../restaurants/tables';
import {expand, toShorthand, type Shorthand} from './shorthand';

export interface Place extends Position {
    id: string;
    /** A hash, in place of an id that the JSON holds already. */
    ownerTicket: number;
    /** 0 where an import only guessed it. */
    priceBand: number;
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    createdAtMs: number;
    /** Its JSON, from after the id. */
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

/** An object's JSON, to follow other fields. */
function fieldsOf(value: object): string {
    return `,${JSON.stringify(value).slice(1)}`;
}

export function toPlace(row: RestaurantRow): Place {
    const {id, ...rest} = presentRestaurant(row);
    return {
        id,
        lat: row.lat,
        lon: row.lon,
        ownerTicket: ticketOf(row.ownerId ?? ''),
        priceBand: row.defaulted.includes('priceBand') ? 0 : row.priceBand,
        imported: row.sourceKey !== null || !row.claimed,
        createdAtMs: Date.parse(row.createdAt),
        json: toShorthand(`"${fieldsOf(rest)}`),
    };
}

export function toEntry(place: Place, restaurant: Parameters<typeof toMatchRecord>[0], menuRow?: MenuRow): Entry {
    const menu = menuRow ? presentMenu(menuRow) : null;
    const record = toMatchRecord(restaurant, menu);
    // Listed, not spread: V8 then keeps every field inside the object, which takes less memory.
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
        menuJson: menu && toShorthand(JSON.stringify(menu)),
    };
}

/** An object's JSON, left open for more fields. Ids are UUIDs, which need no escaping. */
function cardJson({id, json}: Place, menuJson: Shorthand | null): Shorthand {
    return `{"restaurant":{"id":"${id}${json},"menu":${menuJson}`;
}

export function cardOf(place: Place, menuJson: Shorthand | null = null): RestaurantWithMenu {
    return JSON.parse(expand(`${cardJson(place, menuJson)}}`).toString());
}

function itemJson({entry: {place, menuJson}, distanceM, extra}: Found): Shorthand {
    const end = extra ? toShorthand(fieldsOf(extra)) : '}';
    return `${cardJson(place, menuJson)},"distanceM":${distanceM},"walkMinutes":${walkMinutes(distanceM)}${end}`;
}

/** The JSON of `{...head, items}`, each item being `{restaurant, menu, distanceM, walkMinutes, ...extra}`. */
export function listAnswer<Head extends {date: string}>(head: Head, items: Found[]): Buffer {
    let json = `${toShorthand(JSON.stringify(head).slice(0, -1))},"items":[`;
    items.forEach((item, index) => {
        json += (index > 0 ? ',' : '') + itemJson(item);
    });
    return expand(`${json}]}`);
}

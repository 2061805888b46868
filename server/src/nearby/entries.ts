import type {Position} from '@dailymenu/core/distance';
import {toMatchRecord, type MatchRecord} from '@dailymenu/core/matching';
import {DAY_MS} from '../clock';
import {presentMenu} from '../menus/present';
import type {MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import type {Listing} from './reading';
import {toShorthand, type Shorthand} from './shorthand';
import {ticketOf} from './ticket';

/** All that the index keeps of a restaurant, alone or with one day's menu. */
export interface Entry extends Position {
    /** Of the menu if there is one, and otherwise of the restaurant. */
    json: Shorthand;
    record: MatchRecord;
    /** Of its id. Also its number in discovery's daily draw. */
    ticket: number;
    /** A hash, in place of an id that the JSON holds already. */
    ownerTicket: number;
    /** 0 where an import only guessed it. */
    priceBand: number;
    /** From a file, or left without a manager: its creation date is not that of an opening. */
    imported: boolean;
    createdAtMs: number;
    /** 0 without a menu. */
    publishedAtMs: number;
    likeCount: number;
    /** How many diners have opened it. */
    openings: number;
    /** The `dayNumber` of the latest opening. */
    lastOpeningDay: number;
    openingsBeforeThatDay: number;
}

export function dayNumber(date: string): number {
    return Date.parse(date) / DAY_MS;
}

export function toEntry({restaurant, tally}: Omit<Listing, 'menus'>, menuRow?: MenuRow): Entry {
    const menu = menuRow ? presentMenu(menuRow) : null;
    return {
        json: toShorthand(JSON.stringify(menu ?? presentRestaurant(restaurant))),
        record: toMatchRecord(restaurant, menu),
        lat: restaurant.lat,
        lon: restaurant.lon,
        ticket: ticketOf(restaurant.id),
        ownerTicket: ticketOf(restaurant.ownerId ?? ''),
        priceBand: restaurant.defaulted.includes('priceBand') ? 0 : restaurant.priceBand,
        imported: restaurant.sourceKey !== null || !restaurant.claimed,
        createdAtMs: Date.parse(restaurant.createdAt),
        publishedAtMs: menu?.publishedAt ? Date.parse(menu.publishedAt) : 0,
        likeCount: menu?.likeCount ?? 0,
        openings: tally?.total ?? 0,
        lastOpeningDay: tally ? dayNumber(tally.lastDate) : 0,
        openingsBeforeThatDay: tally?.beforeLastDate ?? 0,
    };
}

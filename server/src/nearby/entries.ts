import type {Position} from '@dailymenu/core/distance';
import {toMatchRecord, type MatchRecord} from '@dailymenu/core/matching';
import {DAY_MS} from '../clock';
import type {ViewTally} from '../discovery/tables';
import {presentMenu} from '../menus/present';
import type {MenuRow} from '../menus/tables';
import {presentRestaurant} from '../restaurants/present';
import type {RestaurantRow} from '../restaurants/tables';
import {toShorthand, type Shorthand} from './shorthand';
import {ticketOf} from './ticket';

/** All that the index keeps of a restaurant, alone or with one day's menu. */
export interface Entry extends Position, MatchRecord {
    /** Of the menu if there is one, and otherwise of the restaurant. */
    json: Shorthand;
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

function matchRecordOf(...given: Parameters<typeof toMatchRecord>): MatchRecord {
    const record = toMatchRecord(...given);
    // A copy is flat, and takes a byte per letter even if the names needed two.
    record.words = Buffer.from(record.words).toString();
    return record;
}

export function toEntry(row: RestaurantRow, tally?: ViewTally): Entry {
    return {
        json: toShorthand(JSON.stringify(presentRestaurant(row))),
        lat: row.lat,
        lon: row.lon,
        ticket: ticketOf(row.id),
        ownerTicket: ticketOf(row.ownerId ?? ''),
        priceBand: row.defaulted.includes('priceBand') ? 0 : row.priceBand,
        imported: row.sourceKey !== null || !row.claimed,
        createdAtMs: Date.parse(row.createdAt),
        publishedAtMs: 0,
        likeCount: 0,
        openings: tally?.total ?? 0,
        lastOpeningDay: tally ? dayNumber(tally.lastDate) : 0,
        openingsBeforeThatDay: tally?.beforeLastDate ?? 0,
        ...matchRecordOf(row, null),
    };
}

export function withMenu(entry: Entry, row: RestaurantRow, menuRow: MenuRow): Entry {
    const menu = presentMenu(menuRow);
    return Object.assign({...entry}, matchRecordOf(row, menu), {
        json: toShorthand(JSON.stringify(menu)),
        publishedAtMs: menu.publishedAt ? Date.parse(menu.publishedAt) : 0,
        likeCount: menu.likeCount,
    });
}

import type {Menu} from '@dailymenu/core/api/menus';
import {dishKind} from '@dailymenu/core/dishKind';
import {mainDishTagsOf, mainsOf} from '@dailymenu/core/filters';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {maskOf} from '@dailymenu/core/masks';
import {toCents} from '@dailymenu/core/money';
import {comparedPrice} from '@dailymenu/core/prices';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import {crc32} from 'node:zlib';
import {DAY_MS, MINUTE_MS} from '../clock';
import type {Listing} from './listing';
import {positionsOf} from './numberTable';

export function hashOf(text: string): number {
    return crc32(text) | 0;
}

/** 0 for no dish, or one whose name tells nothing. */
export function dishKindHash(name: string | undefined): number {
    return name ? hashOf(dishKind(name)) : 0;
}

export function dayNumber(date: string): number {
    return Date.parse(date) / DAY_MS;
}

/** A bit that no other date within a month shares. */
export function dateBit(date: string): number {
    return 1 << (dayNumber(date) % 31);
}

function dateBits(dates: string[]): number {
    return dates.reduce((mask, date) => mask | dateBit(date), 0);
}

/** What ordering and ranking read of a row without opening its cards. Each is a 32-bit integer. */
const FACTS = {
    idHash: ({restaurant}) => hashOf(restaurant.id),
    ownerIdHash: ({restaurant}) => hashOf(restaurant.ownerId ?? ''),
    cuisines: ({restaurant}) => maskOf(CUISINES, restaurant.cuisines),
    atmospheres: ({restaurant}) => maskOf(ATMOSPHERES, restaurant.atmospheres),
    /** 0 where an import only guessed it. */
    priceBand: ({restaurant}) => (restaurant.defaulted.includes('priceBand') ? 0 : restaurant.priceBand),
    /** When its manager added it, in minutes since 1970; 0 for an import. */
    addedAtMinute: ({restaurant, imported}) => (imported ? 0 : Date.parse(restaurant.createdAt) / MINUTE_MS),
    /** The `dateBit` of each of its menus. */
    menuDates: ({menus}) => dateBits(menus.map(({date}) => date)),
    /** The `dateBit` of each held date on which it serves no lunch, unless it has a menu. */
    closedDates: ({restaurant}, _, dates) => dateBits(dates.filter(date => !servesLunchOn(restaurant, date, false))),
    recentMenus: ({recentMenus}) => recentMenus,
    openings: ({openings}) => openings?.total ?? 0,
    /** A `dayNumber`. */
    lastOpeningDay: ({openings}) => (openings ? dayNumber(openings.lastDate) : 0),
    openingsBeforeThatDay: ({openings}) => openings?.beforeLastDate ?? 0,
    mainDishTags: (_, menu) => maskOf(DISH_TAGS, mainDishTagsOf(menu?.courses)),
    firstDishKind: (_, menu) => dishKindHash(mainsOf(menu?.courses)[0]?.name),
    secondDishKind: (_, menu) => dishKindHash(mainsOf(menu?.courses)[1]?.name),
    priceCents: (_, menu) => toCents(menu?.price ?? 0),
    lowestPriceCents: (_, menu) => toCents((menu && comparedPrice(menu, {anyPrice: true})) ?? 0),
    likeCount: (_, menu) => menu?.likeCount ?? 0,
} satisfies Record<string, (listing: Listing, menu: Menu | null, dates: string[]) => number>;

/** Each fact's column, for `Row.get`. */
export const FACT = positionsOf(FACTS);

const READERS = Object.values(FACTS);
export const FACT_COUNT = READERS.length;

export function factsOf(listing: Listing, menu: Menu | null, dates: string[]): number[] {
    return READERS.map(read => read(listing, menu, dates));
}

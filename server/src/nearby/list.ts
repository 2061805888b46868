import type {Alternatives, Search} from '@dailymenu/core/api/nearby';
import {radiusInMetres} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {AlternativesTally, CountsTally} from '@dailymenu/core/tally';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {Refusal} from '../refusal';
import type {Day} from './day';
import {listAnswer, type Entry, type Found} from './entries';

const cursorSchema = z.tuple([z.iso.date(), z.number().int(), z.string()]);

function comesBefore(entry: Entry, distanceM: number, other: Found): boolean {
    return distanceM < other.distanceM || (distanceM === other.distanceM && entry.place.id < other.entry.place.id);
}

/** Keeps `nearest` in order and no longer than `size`, which is far cheaper than sorting every match. */
function keepIfNear(nearest: Found[], size: number, entry: Entry, distanceM: number): void {
    let at = nearest.length;
    if (at === size) {
        if (!comesBefore(entry, distanceM, nearest[--at] as Found)) {
            return;
        }
    }
    for (; at > 0 && comesBefore(entry, distanceM, nearest[at - 1] as Found); at--) {
        nearest[at] = nearest[at - 1] as Found;
    }
    nearest[at] = {entry, distanceM};
}

export function listNearby(day: Day, {limit, cursor, ...search}: Search & PageRequest): Buffer {
    const [date, afterM, afterId] = cursor ? decodeCursor(cursor, cursorSchema) : [day.date, -1, ''];
    if (date !== day.date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    const tally = new CountsTally(search.filters);
    const nearest: Found[] = [];
    let farthestM = radiusInMetres(search.radiusKm);
    for (const menu = day.menus.within(search); menu.next();) {
        const {distanceM} = menu;
        const matches = tally.add(menu, distanceM);
        if (
            distanceM <= farthestM &&
            matches &&
            (distanceM > afterM || (distanceM === afterM && menu.item.place.id > afterId))
        ) {
            keepIfNear(nearest, limit + 1, menu.item, distanceM);
            farthestM = nearest[limit]?.distanceM ?? farthestM;
        }
    }
    const last = nearest.length > limit ? nearest[limit - 1] : undefined;
    const nextCursor = last && encodeCursor([date, last.distanceM, last.entry.place.id]);
    return listAnswer({date, total: tally.total, counts: tally.counts(), nextCursor}, nearest.slice(0, limit));
}

export function listAlternatives(day: Day, {lat, lon, radiusKm, filters}: Search): Alternatives {
    const tally = new AlternativesTally(filters, radiusKm);
    for (const menu = day.menus.within({lat, lon, radiusKm: RADIUS_KM.max}); menu.next();) {
        tally.add(menu, menu.distanceM);
    }
    return {date: day.date, ...tally.alternatives()};
}

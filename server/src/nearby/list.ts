import type {Alternatives, Search} from '@dailymenu/core/api/nearby';
import {radiusInMetres} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {AlternativesTally, CountsTally} from '@dailymenu/core/tally';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {Refusal} from '../refusal';
import {listAnswer} from './cards';
import type {Day} from './day';
import {Nearest} from './nearest';

const cursorSchema = z.tuple([z.iso.date(), z.number().int(), z.string()]);

export function listNearby(day: Day, {limit, cursor, ...search}: Search & PageRequest): Buffer {
    const [date, afterM, afterId] = cursor ? decodeCursor(cursor, cursorSchema) : [day.date, -1, ''];
    if (date !== day.date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    const tally = new CountsTally(search.filters);
    const picker = new Nearest(limit + 1, radiusInMetres(search.radiusKm));
    for (const menu = day.menus.within(search); menu.next();) {
        const {distanceM} = menu;
        const matches = tally.add(menu, distanceM);
        if (
            distanceM < picker.boundM &&
            matches &&
            (distanceM > afterM || (distanceM === afterM && menu.id > afterId))
        ) {
            picker.add(menu.keep());
        }
    }
    const nearest = picker.inOrder();
    const last = nearest.length > limit ? nearest[limit - 1] : undefined;
    const nextCursor = last && encodeCursor([date, last.distanceM, last.id]);
    return listAnswer(day, {date, total: tally.total, nextCursor}, nearest.slice(0, limit), tally.options());
}

export function listAlternatives(day: Day, {lat, lon, radiusKm, filters}: Search): Alternatives {
    const tally = new AlternativesTally(filters, radiusKm);
    for (const menu = day.menus.within({lat, lon, radiusKm: RADIUS_KM.max}); menu.next();) {
        tally.add(menu, menu.distanceM);
    }
    return {date: day.date, ...tally.alternatives()};
}

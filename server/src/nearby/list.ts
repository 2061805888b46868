import type {Alternatives, NearbyPage, Search} from '@dailymenu/core/api/nearby';
import {AlternativesCounter, ListCounter} from '@dailymenu/core/counting';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {type ListPosition} from '@dailymenu/core/listOrder';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {Refusal} from '../refusal';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {PagePicker} from './pagePicker';

const cursorSchema = z.tuple([z.iso.date(), z.number().int(), z.string()]);

function readCursor(cursor: string, day: Day): ListPosition {
    const [date, distanceM, id] = decodeCursor(cursor, cursorSchema);
    if (date !== day.date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    return {distanceM, restaurant: {id}};
}

export function listNearby(day: Day, query: Search & PageRequest): Buffer {
    const {date} = day;
    const {limit, cursor} = query;
    const counter = new ListCounter(query.filters);
    const picker = new PagePicker(limit + 1, cursor ? readCursor(cursor, day) : undefined);
    day.menus.within(query).forEach(records => picker.add(records, counter.add(records)));
    const rows = picker.inOrder();
    const items = rows.slice(0, limit);
    const last = rows.length > limit ? items.at(-1) : undefined;
    const nextCursor = last && encodeCursor([date, last.distanceM, last.restaurant.id]);
    return listAnswer<Omit<NearbyPage, 'items'>>(
        {date, total: counter.total, nextCursor, counts: counter.counts()},
        items,
    );
}

export function listAlternatives(day: Day, {lat, lon, radiusKm, filters}: Search): Alternatives {
    const counter = new AlternativesCounter(filters, radiusKm);
    day.menus.within({lat, lon, radiusKm: RADIUS_KM.max}).forEach(records => counter.add(records));
    return {date: day.date, ...counter.alternatives()};
}

import type {Alternatives, NearbyPage, Search} from '@dailymenu/core/api/nearby';
import {AlternativesCounter, ListCounter} from '@dailymenu/core/counting';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {byDistanceThenId, type ListPosition} from '@dailymenu/core/listOrder';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {firstInOrder} from '../firstInOrder';
import {Refusal} from '../refusal';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';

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
    const after = cursor && readCursor(cursor, day);
    const counter = new ListCounter(query.filters);
    const matches = day.menus.find(query, (record, distanceM) => counter.add(record, distanceM));
    const remaining = after ? matches.filter(match => byDistanceThenId(match, after) > 0) : matches;
    const items = firstInOrder(remaining, limit, byDistanceThenId);
    const last = remaining.length > limit ? items.at(-1) : undefined;
    const nextCursor = last && encodeCursor([date, last.distanceM, last.restaurant.id]);
    return listAnswer<Omit<NearbyPage, 'items'>>(
        {date, total: counter.total, nextCursor, counts: counter.counts()},
        items,
    );
}

export function listAlternatives(day: Day, {lat, lon, radiusKm, filters}: Search): Alternatives {
    const counter = new AlternativesCounter(filters, radiusKm);
    day.menus.forEach({lat, lon, radiusKm: RADIUS_KM.max}, (record, distanceM) => counter.add(record, distanceM));
    return {date: day.date, ...counter.alternatives()};
}

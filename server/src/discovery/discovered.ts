import type {DiscoveredPage} from '@dailymenu/core/api/discovery';
import type {InputOf} from '@dailymenu/core/api/endpoints';
import {z} from 'zod';
import {decodeCursor, encodeCursor} from '../database/paging';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {ownedBy, type Row} from '../searchIndex/row';
import {ruledOutAt, type History} from './history';

const positionSchema = z.object({atMs: z.number(), id: z.string()});
type Position = z.infer<typeof positionSchema>;

function latestFirst(one: Position, other: Position): number {
    return other.atMs - one.atMs || Number(one.id > other.id) - Number(one.id < other.id);
}

/** The places that the progress counts as discovered. */
export function listDiscovered(
    day: Day,
    history: History,
    userId: string,
    {limit, cursor, ...circle}: InputOf<'GET /discovered'>['query'],
): Buffer {
    const after = cursor && decodeCursor(cursor, positionSchema);
    const search = {...circle, filters: {}};
    const isOwn = ownedBy(userId);
    const positionOf = (place: Row): Position => ({
        atMs: ruledOutAt(place, history)?.discoveredAtMs ?? 0,
        id: place.restaurant.id,
    });
    const places = [...day.matchingMenus(search), ...day.matchingWithoutMenu(search)]
        .filter(place => ruledOutAt(place, history)?.isDiscovered && !isOwn(place))
        .filter(place => !after || latestFirst(positionOf(place), after) > 0)
        .sort((one, other) => latestFirst(positionOf(one), positionOf(other)));
    const nextCursor = places.length > limit ? encodeCursor(positionOf(places[limit - 1] as Row)) : undefined;
    return listAnswer<Omit<DiscoveredPage, 'items'>>({date: day.date, nextCursor}, places.slice(0, limit));
}

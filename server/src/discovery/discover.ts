import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import {idField} from '@dailymenu/core/api/fields';
import type {Search} from '@dailymenu/core/api/nearby';
import {radiusInMetres} from '@dailymenu/core/distance';
import {prepareFilter} from '@dailymenu/core/matching';
import {RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import type {Day} from '../nearby/day';
import {listAnswer} from '../nearby/entries';
import {Refusal} from '../refusal';
import type {DayMemory} from './memory';
import {isSuggestible, PODIUM_SIZE, suggest, type Seeker} from './suggest';

const cursorSchema = z.object({
    date: z.string(),
    offset: z.number().int().min(0),
    asOfMs: z.number(),
    podium: z.array(idField).max(PODIUM_SIZE),
});

function widerRadiusKm(day: Day, search: Search, seeker: Seeker): number | null {
    const hasMore = (radiusKm: number): boolean => {
        let found = false;
        day.restaurantsWithin({...search, radiusKm}, (entry, distanceM) => {
            found ||= isSuggestible(entry, distanceM, seeker);
        });
        return found;
    };
    return RADIUS_CHOICES_KM.find(radiusKm => radiusKm > search.radiusKm && hasMore(radiusKm)) ?? null;
}

export async function discover(memory: DayMemory, userId: string, query: Search & PageRequest): Promise<Buffer> {
    const {day, newSinceMs} = memory;
    const {date} = day;
    const after = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    if (after && after.date !== date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    const history = await memory.historyOf(userId, after?.asOfMs);
    const filter = prepareFilter(query.filters);
    const {cards, total, progress, next} = suggest({
        userId,
        history,
        filter,
        day,
        newSinceMs,
        radiusM: radiusInMetres(query.radiusKm),
        neighbours: await memory.neighbours(query),
        limit: query.limit,
        after,
    });
    return listAnswer<Omit<DiscoveryPage, 'items'>>(
        {
            date,
            total,
            progress,
            widerRadiusKm: total === 0 ? widerRadiusKm(day, query, {userId, history, filter}) : null,
            nextCursor: next && encodeCursor({date, ...next}),
        },
        cards,
    );
}

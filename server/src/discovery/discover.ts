import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {prepareFilter} from '@dailymenu/core/matching';
import {RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {listAnswer} from '../nearby/cards';
import type {Day} from '../nearby/day';
import {Refusal} from '../refusal';
import type {DayMemory} from './memory';
import {suggest} from './suggest';
import {PODIUM_SIZE, survey, type Seeker} from './survey';

const cursorSchema = z.object({
    date: z.string(),
    offset: z.number().int().min(0),
    asOfMs: z.number(),
    podium: z.array(z.number()).max(PODIUM_SIZE),
});

function widerRadiusKm(day: Day, seeker: Seeker): number | null {
    for (const radiusKm of RADIUS_CHOICES_KM.filter(choice => choice > seeker.circle.radiusKm)) {
        const circle = {...seeker.circle, radiusKm};
        if (survey(day, {...seeker, circle}, {haveMenus: true}).total > 0) {
            return radiusKm;
        }
    }
    return null;
}

export async function discover(memory: DayMemory, userId: string, query: Search & PageRequest): Promise<Buffer> {
    const {day} = memory;
    const {date} = day;
    const after = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    if (after && after.date !== date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    const history = await memory.historyOf(userId, after?.asOfMs);
    const seeker = {userId, history, circle: query, filter: prepareFilter(query.filters)};
    const {cards, total, progress, next} = suggest(day, seeker, query.limit, after);
    return listAnswer<Omit<DiscoveryPage, 'items'>>(
        day,
        {
            date,
            total,
            progress,
            widerRadiusKm: total === 0 ? widerRadiusKm(day, seeker) : null,
            nextCursor: next && encodeCursor({date, ...next}),
        },
        cards.map(({place: {slot, distanceM}, reason}) => ({slot, distanceM, extra: {reason}})),
    );
}

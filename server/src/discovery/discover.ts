import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {prepareFilter} from '@dailymenu/core/matching';
import {RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {z} from 'zod';
import {decodeCursor, encodeCursor, type PageRequest} from '../database/paging';
import {listAnswer} from '../nearby/entries';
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

async function widerRadiusKm(memory: DayMemory, seeker: Seeker): Promise<number | null> {
    for (const radiusKm of RADIUS_CHOICES_KM.filter(choice => choice > seeker.circle.radiusKm)) {
        const circle = {...seeker.circle, radiusKm};
        if (survey(await memory.covering(circle), {...seeker, circle}).total > 0) {
            return radiusKm;
        }
    }
    return null;
}

export async function discover(memory: DayMemory, userId: string, query: Search & PageRequest): Promise<Buffer> {
    const {date} = memory.day;
    const after = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    if (after && after.date !== date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    const history = await memory.historyOf(userId, after?.asOfMs);
    const seeker = {userId, history, circle: query, filter: prepareFilter(query.filters)};
    const {cards, total, progress, next} = suggest(await memory.covering(query), seeker, query.limit, after);
    return listAnswer<Omit<DiscoveryPage, 'items'>>(
        {
            date,
            total,
            progress,
            widerRadiusKm: total === 0 ? await widerRadiusKm(memory, seeker) : null,
            nextCursor: next && encodeCursor({date, ...next}),
        },
        cards,
    );
}

import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {InputOf} from '@dailymenu/core/api/endpoints';
import {RADIUS_CHOICES_KM} from '@dailymenu/core/searchChoices';
import {z} from 'zod';
import {decodeCursor, encodeCursor} from '../database/paging';
import {Refusal} from '../refusal';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import type {SuggestionRequest} from './candidates';
import type {HistoryCache} from './historyCache';
import {standoutsSchema} from './standouts';
import {suggest, type PageStart} from './suggest';
import {survey} from './survey';

const cursorSchema = z.object({
    date: z.string(),
    offset: z.number().int().min(0),
    asOfMs: z.number(),
    nearM: z.number().int().min(1),
    standouts: standoutsSchema,
});

function readCursor(cursor: string, day: Day): PageStart {
    const {date, ...start} = decodeCursor(cursor, cursorSchema);
    if (date !== day.date) {
        throw new Refusal(409, 'refusals.dayChanged');
    }
    return start;
}

function widerRadiusKm(day: Day, request: SuggestionRequest): number | null {
    const hasSuggestions = (radiusKm: number): boolean =>
        survey(day, {...request, search: {...request.search, radiusKm}}).total > 0;
    return RADIUS_CHOICES_KM.find(choice => choice > request.search.radiusKm && hasSuggestions(choice)) ?? null;
}

export async function discover(
    day: Day,
    histories: HistoryCache,
    userId: string,
    {limit, cursor, only, ...typed}: InputOf<'GET /discover'>['query'],
): Promise<Buffer> {
    const {date} = day;
    const start = cursor && !only ? readCursor(cursor, day) : undefined;
    const history = await histories.historyOf(userId, start?.asOfMs);
    const {search, correctedText} = day.correct(typed);
    const request = {userId, search, history};
    const {cards, reasonOf, total, progress, next} = suggest(day, request, only ? {only} : {limit, start});
    return listAnswer<Omit<DiscoveryPage, 'items'>>(
        {
            date,
            correctedText,
            total,
            progress,
            askTastes: history.named === undefined,
            widerRadiusKm: total === 0 ? widerRadiusKm(day, request) : null,
            nextCursor: next && encodeCursor({date, ...next}),
        },
        cards,
        card => ({reason: reasonOf(card)}),
    );
}

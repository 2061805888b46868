import type {DiscoveryPage, Reason} from '@dailymenu/core/api/discovery';
import {radiusInMetres} from '@dailymenu/core/distance';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import {LRUCache} from 'lru-cache';
import type {Day} from '../searchIndex/day';
import {dayNumber, hashOf} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';
import {candidatesAmong, suggestionsAmong, type SuggestionRequest} from './candidates';
import {ruledOutAt, type History} from './history';
import {inOrder} from './order';
import type {RankingInputs} from './ranking';
import {reasonFor} from './reasons';
import {findStandouts, type Standouts} from './standouts';
import {survey} from './survey';
import {learnTaste} from './taste';

const NEW_FOR_DAYS = 7;

/** Where a page starts, and what the first page's order rested on that can change during the day. */
export interface PageStart {
    offset: number;
    asOfMs: number;
    nearM: number;
    standouts: Standouts;
}

/** A page, or those of some restaurants that are still suggestions. */
type Wanted = {limit: number; start?: PageStart} | {only: string[]};

interface Suggestions extends Pick<DiscoveryPage, 'total' | 'progress'> {
    cards: Row[];
    reasonOf: (card: Row) => Reason;
    next?: PageStart;
}

/** By date. Working one out takes as long as a small search. */
const newSinceMs = new LRUCache<string, number>({
    max: 10,
    memoMethod: today => parisInstant(addDays(today, 1 - NEW_FOR_DAYS), '00:00').getTime(),
});

function takePage(
    ordered: Iterable<Row>,
    history: History,
    start: PageStart,
    limit: number,
): Pick<Suggestions, 'cards' | 'next'> {
    const cards: Row[] = [];
    let position = 0;
    for (const place of ordered) {
        // One that was ruled out too lately to leave the ranking keeps its position, unseen.
        if (position >= start.offset && !ruledOutAt(place, history)) {
            if (cards.length === limit) {
                return {cards, next: {...start, offset: position}};
            }
            cards.push(place);
        }
        position++;
    }
    return {cards};
}

/** "New for you". It reads nothing but its arguments. */
export function suggest(day: Day, request: SuggestionRequest, wanted: Wanted): Suggestions {
    const {userId, history, search} = request;
    const given = 'only' in wanted ? undefined : wanted.start;
    const found = survey(day, request);
    const radiusM = radiusInMetres(search.radiusKm);
    const nearM = Math.min(radiusM, given?.nearM ?? found.nearM);
    const listed = day.matchingMenus({...search, radiusKm: nearM / 1000});
    const near = candidatesAmong(listed, day, request);
    // What comes after the first page waits for the next first page.
    const start = given ?? {
        offset: 0,
        asOfMs: Math.max(day.latestMs, history.latestMs),
        nearM,
        standouts: findStandouts(listed, near, request),
    };
    const inputs: RankingInputs = {
        today: dayNumber(history.today),
        newSinceMs: newSinceMs.memo(history.today),
        taste: learnTaste(userId, history, day),
        radiusM,
        standouts: start.standouts,
        shown: history.shown,
        seed: hashOf(`${userId} ${day.date}`),
    };
    const reasonInputs = {
        ...inputs,
        neighbours: found.neighbours,
        likedByPeers: history.likedByPeers,
        filters: search.filters,
    };
    return {
        ...('only' in wanted
            ? {cards: suggestionsAmong(wanted.only, day, request)}
            : takePage(
                  inOrder(day, request, inputs, {near, nearM, asOfMs: start.asOfMs}),
                  history,
                  start,
                  wanted.limit,
              )),
        total: found.total,
        progress: found.progress,
        reasonOf: card => reasonFor(card, reasonInputs),
    };
}

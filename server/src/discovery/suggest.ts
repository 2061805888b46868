import type {DiscoveryPage, Reason} from '@dailymenu/core/api/discovery';
import {radiusInMetres} from '@dailymenu/core/distance';
import {addDays, parisInstant} from '@dailymenu/core/parisTime';
import {LRUCache} from 'lru-cache';
import type {Day} from '../searchIndex/day';
import {Found, hashOf} from '../searchIndex/entries';
import {
    candidatesAmong,
    countSuggestions,
    placesAround,
    progressAmong,
    type Place,
    type SuggestionRequest,
} from './candidates';
import {bestLiked, mostLiked} from './likes';
import {rank, type RankingInputs} from './ranking';
import {reasonFor} from './reasons';
import {learnTaste} from './taste';

export const BEST_LIKED_COUNT = 3;
const NEW_FOR_DAYS = 7;

/** Where a page starts, and what the first page's order rested on that can change during the day. */
export interface PageStart {
    offset: number;
    asOfMs: number;
    bestLiked: number[];
}

/** A page, or those of some restaurants that are still suggestions. */
type Wanted = {limit: number; start?: PageStart} | {only: string[]};

interface Suggestions extends Pick<DiscoveryPage, 'total' | 'progress'> {
    cards: Found[];
    reasonOf: (card: Found) => Reason;
    next?: PageStart;
}

/** By date. Working one out takes as long as a small search. */
const newSinceMs = new LRUCache<string, number>({
    max: 10,
    memoMethod: today => parisInstant(addDays(today, 1 - NEW_FOR_DAYS), '00:00').getTime(),
});

/** Those with a menu first. A menu published after `asOfMs` is ranked as if it were not there yet. */
function* inOrder(candidates: Place[], inputs: RankingInputs, asOfMs: number): Generator<Place> {
    const hadMenu = ({menu}: Place): boolean => menu !== null && menu.publishedAtMs <= asOfMs;
    const withMenu = candidates.filter(hadMenu);
    for (const index of rank(withMenu, inputs)) {
        yield withMenu[index] as Place;
    }
    const others = candidates.filter(place => !hadMenu(place));
    for (const index of rank(
        others.map(({restaurant, distanceM}) => new Found(restaurant, null, distanceM)),
        inputs,
    )) {
        yield others[index] as Place;
    }
}

function takePage(ordered: Iterable<Place>, start: PageStart, limit: number): Pick<Suggestions, 'cards' | 'next'> {
    const cards: Place[] = [];
    let position = 0;
    for (const place of ordered) {
        // One that was ruled out too lately to leave the ranking keeps its position, unseen.
        if (position >= start.offset && !place.ruledOut) {
            if (cards.length === limit) {
                return {cards, next: {...start, offset: position}};
            }
            cards.push(place);
        }
        position++;
    }
    return {cards};
}

function pickNamed(day: Day, candidates: Place[], ids: string[]): Place[] {
    const named = new Set(ids.map(id => day.restaurantsById.get(id)));
    return candidates.filter(({restaurant, ruledOut}) => !ruledOut && named.has(restaurant));
}

/** "New for you". It reads nothing but its arguments. */
export function suggest(day: Day, request: SuggestionRequest, wanted: Wanted): Suggestions {
    const {userId, history, search} = request;
    const given = 'only' in wanted ? undefined : wanted.start;
    const places = placesAround(day, request);
    const candidates = candidatesAmong(places, given?.asOfMs);
    const start = given ?? {
        offset: 0,
        asOfMs: Math.max(day.latestMs, history.latestMs),
        bestLiked: bestLiked(candidates, BEST_LIKED_COUNT).map(({restaurant}) => restaurant.idHash),
    };
    const inputs: RankingInputs = {
        today: day.date,
        newSinceMs: newSinceMs.memo(day.date),
        taste: learnTaste(userId, history.teachingTaste, day),
        radiusM: radiusInMetres(search.radiusKm),
        bestLiked: start.bestLiked,
        seed: hashOf(`${userId} ${day.date}`),
    };
    const mostLikedPlace = mostLiked(places);
    return {
        ...('only' in wanted
            ? {cards: pickNamed(day, candidates, wanted.only)}
            : takePage(inOrder(candidates, inputs, start.asOfMs), start, wanted.limit)),
        total: countSuggestions(candidates),
        progress: progressAmong(places),
        reasonOf: card => reasonFor(card, inputs, mostLikedPlace),
    };
}

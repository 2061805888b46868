import type {DiscoveryPage, Reason} from '@dailymenu/core/api/discovery';
import {failingGroups, type PreparedFilter} from '@dailymenu/core/matching';
import type {Day} from '../nearby/day';
import type {Entry, Found} from '../nearby/entries';
import {ticketOf, type Neighbour} from './exposure';
import {STANDING, type History} from './history';
import {rank, type Outlook} from './ranking';
import {reasonFor} from './reasons';
import {learnTaste} from './taste';

export const PODIUM_SIZE = 3;

export interface Seeker {
    userId: string;
    history: History;
    filter: PreparedFilter;
}

/** Where a page ended, and what the first page's order rested on that can change during the day. */
export interface Bookmark {
    offset: number;
    asOfMs: number;
    podium: string[];
}

interface SuggestionRequest extends Seeker {
    day: Day;
    newSinceMs: number;
    radiusM: number;
    neighbours: Neighbour[];
    limit: number;
    after?: Bookmark;
}

type Counted = Pick<DiscoveryPage, 'total' | 'progress'>;

interface Suggestions extends Counted {
    cards: (Found & {extra: {reason: Reason}})[];
    next?: Bookmark;
}

function isWanted(entry: Entry, distanceM: number, {userId, filter}: Seeker): boolean {
    return failingGroups(entry, distanceM, filter) === 0 && entry.place.ownerId !== userId;
}

export function isSuggestible(entry: Entry, distanceM: number, seeker: Seeker): boolean {
    return isWanted(entry, distanceM, seeker) && !seeker.history.standings.has(entry.place.id);
}

/** The few menus with the most likes, first to last. */
function byLikes(neighbours: Neighbour[], size: number): Entry[] {
    const ahead = (a: Entry, b: Entry): number => b.likeCount - a.likeCount || (a.place.id < b.place.id ? -1 : 1);
    let leaders: Entry[] = [];
    for (const {entry} of neighbours) {
        const last = leaders[size - 1];
        if (entry.likeCount > 0 && (!last || ahead(entry, last) < 0)) {
            leaders = [...leaders, entry].sort(ahead).slice(0, size);
        }
    }
    return leaders;
}

/** Sorts out who is ranked, and counts, in one pass. */
function survey(request: SuggestionRequest): Counted & {candidates: Neighbour[]; openings: number; latestMs: number} {
    const {neighbours, history, userId} = request;
    const asOfMs = request.after?.asOfMs ?? Infinity;
    const candidates: Neighbour[] = [];
    const progress = {places: 0, discovered: 0};
    let total = 0;
    let openings = 0;
    let {latestMs} = history;
    for (const neighbour of neighbours) {
        const {entry, distanceM, exposure} = neighbour;
        const {place} = entry;
        const standing = history.standings.get(place.id) ?? 0;
        if ((standing === 0 || standing & STANDING.discovered) && place.ownerId !== userId) {
            progress.places += 1;
            progress.discovered += Number(standing !== 0);
        }
        if (!(standing & STANDING.unranked) && place.createdAtMs <= asOfMs && isWanted(entry, distanceM, request)) {
            candidates.push(neighbour);
            total += Number(standing === 0);
            openings += exposure.openings;
            latestMs = Math.max(latestMs, place.createdAtMs, entry.publishedAtMs);
        }
    }
    return {candidates, progress, total, openings, latestMs};
}

/** One page of "New for you". It reads nothing but its request. */
export function suggest(request: SuggestionRequest): Suggestions {
    const {userId, history, day, neighbours, limit, after} = request;
    const {candidates, progress, total, openings, latestMs} = survey(request);
    const {offset, asOfMs, podium} = after ?? {
        offset: 0,
        asOfMs: latestMs,
        podium: byLikes(candidates, PODIUM_SIZE).map(entry => entry.place.id),
    };
    const outlook: Outlook = {
        taste: learnTaste(userId, history.lessons, day),
        radiusM: request.radiusM,
        newSinceMs: request.newSinceMs,
        usualOpenings: openings / Math.max(1, candidates.length),
        seed: ticketOf(`${userId} ${day.date}`),
        asOfMs,
        podium,
    };
    const [first, second] = byLikes(neighbours, 2);
    const mostLiked = first?.likeCount === second?.likeCount ? undefined : first;

    const cards: Suggestions['cards'] = [];
    let position = 0;
    for (const card of rank(candidates, outlook)) {
        if (position >= offset && !history.standings.has(card.entry.place.id)) {
            if (cards.length === limit) {
                return {cards, total, progress, next: {offset: position, asOfMs, podium}};
            }
            cards.push({...card, extra: {reason: reasonFor(card, outlook, mostLiked)}});
        }
        position += 1;
    }
    return {cards, total, progress};
}

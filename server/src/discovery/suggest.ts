import type {DiscoveryPage, Reason} from '@dailymenu/core/api/discovery';
import {radiusInMetres} from '@dailymenu/core/distance';
import type {Found} from '../nearby/entries';
import type {Catalogue} from './catalogue';
import {rank} from './ranking';
import {reasonFor} from './reasons';
import {survey, type Seeker} from './survey';
import {learnTaste} from './taste';
import {ticketOf} from '../nearby/ticket';

/** Where a page ended, and what the first page's order rested on that can change during the day. */
interface Bookmark {
    offset: number;
    asOfMs: number;
    podium: number[];
}

interface Suggestions extends Pick<DiscoveryPage, 'total' | 'progress'> {
    cards: (Found & {extra: {reason: Reason}})[];
    next?: Bookmark;
}

/** One page of "New for you". It reads nothing but its arguments. */
export function suggest(catalogue: Catalogue, seeker: Seeker, limit: number, after?: Bookmark): Suggestions {
    const {userId, history, circle} = seeker;
    const found = survey(catalogue, seeker, after?.asOfMs);
    const {total, progress} = found;
    const {offset, asOfMs, podium} = after ?? {
        offset: 0,
        asOfMs: Math.max(catalogue.latestMs, history.latestMs),
        podium: found.podium.map(spot => spot.ticket),
    };
    const taste = learnTaste(userId, history.lessons, catalogue);
    const ranked = rank(found, {
        taste,
        radiusM: radiusInMetres(circle.radiusKm),
        podium,
        usualOpenings: found.usualOpenings,
        seed: ticketOf(`${userId} ${catalogue.date}`),
    });

    const cards: Suggestions['cards'] = [];
    let position = 0;
    for (const candidate of ranked) {
        if (position >= offset && !candidate.spent) {
            if (cards.length === limit) {
                return {cards, total, progress, next: {offset: position, asOfMs, podium}};
            }
            const reason = reasonFor(candidate, taste, found.mostLiked);
            cards.push({entry: candidate.spot.entry, distanceM: candidate.distanceM, extra: {reason}});
        }
        position += 1;
    }
    return {cards, total, progress};
}

import type {DiscoveryPage, Reason} from '@dailymenu/core/api/discovery';
import {radiusInMetres} from '@dailymenu/core/distance';
import type {Day} from '../nearby/day';
import type {Row} from '../nearby/row';
import {ticketOf} from '../nearby/ticket';
import {standingOf} from './history';
import {rank} from './ranking';
import {reasonFor} from './reasons';
import {survey, type Seeker, type Tier} from './survey';
import {learnTaste} from './taste';

/** Where a page ended, and what the first page's order rested on that can change during the day. */
interface Bookmark {
    offset: number;
    asOfMs: number;
    podium: number[];
}

interface Suggestions extends Pick<DiscoveryPage, 'total' | 'progress'> {
    cards: {place: Row; reason: Reason}[];
    next?: Bookmark;
}

/** One page of "New for you". It reads nothing but its arguments. */
export function suggest(day: Day, seeker: Seeker, limit: number, after?: Bookmark): Suggestions {
    const {userId, history, circle} = seeker;
    const found = survey(day, seeker, {haveMenus: true}, after?.asOfMs);
    const {total, progress} = found;
    const {offset, asOfMs, podium} = after ?? {
        offset: 0,
        asOfMs: Math.max(day.latestMs, history.latestMs),
        podium: found.podium.map(place => place.ticket),
    };
    const outlook = {
        today: day.number,
        newSinceMs: day.newSinceMs,
        taste: learnTaste(userId, history.lessons, day),
        radiusM: radiusInMetres(circle.radiusKm),
        podium,
        seed: ticketOf(`${userId} ${day.date}`),
    };

    const withoutMenu = (): Tier => survey(day, seeker, {haveMenus: false}, after?.asOfMs);

    const cards: Suggestions['cards'] = [];
    let position = 0;
    for (const place of rank(found, withoutMenu, outlook)) {
        // One opened, dismissed or favourited too lately to leave the ranking keeps its position, unseen.
        if (position >= offset && standingOf(place, history) === 0) {
            if (cards.length === limit) {
                return {cards, total, progress, next: {offset: position, asOfMs, podium}};
            }
            cards.push({place, reason: reasonFor(place, outlook, found.mostLiked)});
        }
        position += 1;
    }
    return {cards, total, progress};
}

import {parisInstant} from '@dailymenu/core/parisTime';
import type {Day} from '../nearby/day';
import type {Row} from '../nearby/row';
import {Sieve} from './sieve';

/** Something that a diner did about a restaurant. */
export type Deed = {
    restaurantId: string;
    /** Of the main courses on the menu that it concerned, as a mask. */
    dishTags: number;
} & ({kind: 'opening' | 'dismissal'; date: string} | {kind: 'favourite' | 'like' | 'booking'; atMs: number});

/** What a diner's deeds make of a restaurant, one bit each. */
export const STANDING = {
    discovered: 1,
    dismissed: 2,
    /** Left out before ranking. The rest are left out after it, so that their going moves nothing. */
    unranked: 4,
} as const;

/** A deed that teaches taste, and its restaurant's slot. */
export interface Lesson {
    deed: Deed;
    slot: number;
}

export interface History {
    /** By slot. */
    standings: Map<number, number>;
    /** Of the restaurants that have a standing: a quick first check. */
    sieve: Sieve;
    lessons: Lesson[];
    /** When the latest favourite, like or booking among them was made. */
    latestMs: number;
}

const STANDING_AFTER: Record<Deed['kind'], number> = {
    opening: STANDING.discovered,
    favourite: STANDING.discovered,
    dismissal: STANDING.dismissed,
    like: 0,
    booking: 0,
};

/** Openings and dismissals bear on the order from the next day; the other deeds do unless they came after `asOfMs`. */
export function recall(deeds: Deed[], {date: today, places}: Day, asOfMs = Infinity): History {
    const history: Omit<History, 'sieve'> = {standings: new Map(), lessons: [], latestMs: 0};
    for (const deed of deeds) {
        const counts = 'date' in deed ? deed.date < today : deed.atMs <= asOfMs;
        const slot = places.slots.findOrAdd(deed.restaurantId);
        const standing = STANDING_AFTER[deed.kind];
        if (standing !== 0) {
            const earlier = history.standings.get(slot) ?? 0;
            history.standings.set(slot, earlier | standing | (counts ? STANDING.unranked : 0));
        }
        if (counts) {
            history.lessons.push({deed, slot});
            history.latestMs = Math.max(history.latestMs, 'atMs' in deed ? deed.atMs : 0);
        }
    }
    return {...history, sieve: new Sieve([...history.standings.keys()])};
}

export function standingOf({slot}: Row, {sieve, standings}: History): number {
    return sieve.mayHold(slot) ? (standings.get(slot) ?? 0) : 0;
}

/** The restaurants that may have left the suggestions since a device asked for today's. */
export function ruledOutOn(today: string, deeds: Deed[]): string[] {
    const midnightMs = parisInstant(today, '00:00').getTime();
    const todays = deeds.filter(deed => ('date' in deed ? deed.date >= today : deed.atMs >= midnightMs));
    return [...new Set(todays.filter(deed => STANDING_AFTER[deed.kind] !== 0).map(deed => deed.restaurantId))];
}

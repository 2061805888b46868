import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Day} from '../nearby/day';
import type {Deed, Lesson} from './history';
import {ownedBy, priceBandMask} from './traits';

const LESSON_WEIGHT: Record<Deed['kind'], number> = {favourite: 3, booking: 3, like: 2, opening: 0.5, dismissal: -1};

/** Evidence that every value starts against, so that one opening is not taken for a passion. */
const DOUBT = 2;

const PRICE_BANDS = 4;

/** For each value of a vocabulary, by its position, a liking between -1 and 1. */
type Likings = number[];

export interface Taste {
    cuisines: Likings;
    atmospheres: Likings;
    dishTags: Likings;
    priceBands: Likings;
    /** The cuisines of places that the diner has favourited, liked or booked, as a mask. */
    habits: number;
}

function lowestBit(mask: number): number {
    return 31 - Math.clz32(mask & -mask);
}

function credit(evidence: number[], mask: number, weight: number): void {
    for (let rest = mask; rest !== 0; rest &= rest - 1) {
        const value = lowestBit(rest);
        evidence[value] = (evidence[value] ?? 0) + weight;
    }
}

function likingsFrom(evidence: number[]): Likings {
    const strongest = Math.max(...evidence.map(Math.abs));
    return evidence.map(weight => weight / (strongest + DOUBT));
}

export function learnTaste(userId: string, lessons: Lesson[], day: Day): Taste {
    const noEvidence = (values: number): number[] => new Array<number>(values).fill(0);
    const cuisines = noEvidence(CUISINES.length);
    const atmospheres = noEvidence(ATMOSPHERES.length);
    const dishTags = noEvidence(DISH_TAGS.length);
    const priceBands = noEvidence(PRICE_BANDS);
    const isOwn = ownedBy(userId, day);
    let habits = 0;
    for (const {slot, deed} of lessons) {
        const place = day.places.layer.get(slot);
        if (place && !isOwn(place)) {
            const weight = LESSON_WEIGHT[deed.kind];
            credit(cuisines, place.cuisines, weight);
            credit(atmospheres, place.atmospheres, weight);
            credit(dishTags, deed.dishTags, weight);
            credit(priceBands, priceBandMask(place), weight);
            habits |= 'atMs' in deed ? place.cuisines : 0;
        }
    }
    return {
        cuisines: likingsFrom(cuisines),
        atmospheres: likingsFrom(atmospheres),
        dishTags: likingsFrom(dishTags),
        priceBands: likingsFrom(priceBands),
        habits,
    };
}

/** The position of the best-liked value in the mask, or -1 when it is empty. */
export function bestLiked(likings: Likings, mask: number): number {
    let best = lowestBit(mask);
    for (let rest = mask & (mask - 1); rest !== 0; rest &= rest - 1) {
        const value = lowestBit(rest);
        best = (likings[value] ?? 0) > (likings[best] ?? 0) ? value : best;
    }
    return best;
}

export function likingFor(likings: Likings, mask: number): number {
    return mask === 0 ? 0 : (likings[bestLiked(likings, mask)] ?? 0);
}

import {firstPosition, withoutFirst} from '@dailymenu/core/masks';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import {ownedBy, type Row} from '../searchIndex/row';
import type {Interaction} from './history';

const EVIDENCE: Record<Interaction['kind'], number> = {favourite: 3, booking: 3, like: 2, opening: 0.5, dismissal: -1};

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

/** Empty when an import only guessed the band. */
export function priceBandMask(place: Row): number {
    return (1 << place.get(FACT.priceBand)) >> 1;
}

function addEvidence(evidence: number[], mask: number, weight: number): void {
    for (let rest = mask; rest !== 0; rest = withoutFirst(rest)) {
        (evidence[firstPosition(rest)] as number) += weight;
    }
}

function likingsFrom(evidence: number[]): Likings {
    const strongest = Math.max(...evidence.map(Math.abs));
    return evidence.map(weight => weight / (strongest + DOUBT));
}

export function learnTaste(userId: string, interactions: Interaction[], day: Day): Taste {
    const noEvidence = (values: number): number[] => new Array<number>(values).fill(0);
    const cuisines = noEvidence(CUISINES.length);
    const atmospheres = noEvidence(ATMOSPHERES.length);
    const dishTags = noEvidence(DISH_TAGS.length);
    const priceBands = noEvidence(PRICE_BANDS);
    const isOwn = ownedBy(userId);
    let habits = 0;
    for (const interaction of interactions) {
        const place = day.restaurantRow(interaction.restaurantId);
        if (place && !isOwn(place)) {
            const weight = EVIDENCE[interaction.kind];
            addEvidence(cuisines, place.get(FACT.cuisines), weight);
            addEvidence(atmospheres, place.get(FACT.atmospheres), weight);
            addEvidence(dishTags, interaction.dishTags, weight);
            addEvidence(priceBands, priceBandMask(place), weight);
            habits |= 'atMs' in interaction ? place.get(FACT.cuisines) : 0;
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
export function preferredIn(likings: Likings, mask: number): number {
    let best = firstPosition(mask);
    for (let rest = withoutFirst(mask); rest !== 0; rest = withoutFirst(rest)) {
        const value = firstPosition(rest);
        best = (likings[value] ?? 0) > (likings[best] ?? 0) ? value : best;
    }
    return best;
}

export function likingFor(likings: Likings, mask: number): number {
    return mask === 0 ? 0 : (likings[preferredIn(likings, mask)] ?? 0);
}

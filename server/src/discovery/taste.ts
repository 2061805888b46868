import {firstPosition, maskOf, withoutFirst} from '@dailymenu/core/masks';
import {ATMOSPHERES, CUISINES, DISH_TAGS} from '@dailymenu/core/vocabulary';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import {ownedBy, type Row} from '../searchIndex/row';
import type {History, Interaction} from './history';

const EVIDENCE: Record<Interaction['kind'], number> = {favourite: 3, booking: 3, like: 2, opening: 1, dismissal: -1};

/** Evidence that every value starts against, so that one opening is not taken for a passion. */
const DOUBT = 2;

/** By how much a cuisine that has just been named outweighs the diner's strongest habit. */
const NAMED_EVIDENCE = 6;

const PRICE_BANDS = 4;

/** For each value of a vocabulary, by its position, a liking between -1 and 1. */
type Likings = number[];

export interface Taste {
    cuisines: Likings;
    atmospheres: Likings;
    dishTags: Likings;
    priceBands: Likings;
    /** The cuisines that the diner named and has not turned from, or has favourited, liked or booked, as a mask. */
    habits: number;
    /** The latest main course of each kind on a menu that they liked, by its `dishKindHash`. */
    likedDishes: Map<number, {name: string; place: Row; atMs: number}>;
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

function addDishes(liked: Taste['likedDishes'], {dishes = [], atMs}: Interaction & {atMs: number}, place: Row): void {
    for (const {name, kindHash} of dishes) {
        if (kindHash !== 0 && atMs > (liked.get(kindHash)?.atMs ?? 0)) {
            liked.set(kindHash, {name, place, atMs});
        }
    }
}

export function learnTaste(userId: string, {teachingTaste, named}: History, day: Day): Taste {
    const noEvidence = (values: number): number[] => new Array<number>(values).fill(0);
    const cuisines = noEvidence(CUISINES.length);
    const atmospheres = noEvidence(ATMOSPHERES.length);
    const dishTags = noEvidence(DISH_TAGS.length);
    const priceBands = noEvidence(PRICE_BANDS);
    const isOwn = ownedBy(userId);
    const likedDishes: Taste['likedDishes'] = new Map();
    const [namedAtMs, namedOn] = named ? [Date.parse(named.answeredAt), named.answeredAt.slice(0, 10)] : [0, ''];
    const cuisinesWhenNamed = noEvidence(CUISINES.length);
    let [habits, evidenceSinceNamed] = [0, 0];
    for (const interaction of teachingTaste) {
        const place = day.restaurantRow(interaction.restaurantId);
        if (place && !isOwn(place)) {
            const weight = EVIDENCE[interaction.kind];
            addEvidence(cuisines, place.get(FACT.cuisines), weight);
            addEvidence(atmospheres, place.get(FACT.atmospheres), weight);
            addEvidence(dishTags, interaction.dishTags, weight);
            addEvidence(priceBands, priceBandMask(place), weight);
            if ('atMs' in interaction ? interaction.atMs > namedAtMs : interaction.date >= namedOn) {
                evidenceSinceNamed += Math.abs(weight);
            } else {
                addEvidence(cuisinesWhenNamed, place.get(FACT.cuisines), weight);
            }
            if ('atMs' in interaction) {
                habits |= place.get(FACT.cuisines);
                addDishes(likedDishes, interaction, place);
            }
        }
    }
    const namedCuisines = named?.cuisines ?? [];
    const atFirst = NAMED_EVIDENCE + Math.max(0, ...cuisinesWhenNamed);
    // It has halved once the diner's later acts amount to as much.
    addEvidence(cuisines, maskOf(CUISINES, namedCuisines), atFirst / (1 + evidenceSinceNamed / atFirst));
    const stillLiked = namedCuisines.filter(cuisine => (cuisines[CUISINES.indexOf(cuisine)] as number) > 0);
    return {
        cuisines: likingsFrom(cuisines),
        atmospheres: likingsFrom(atmospheres),
        dishTags: likingsFrom(dishTags),
        priceBands: likingsFrom(priceBands),
        habits: habits | maskOf(CUISINES, stillLiked),
        likedDishes,
    };
}

/** The position of the best-liked value in the mask, or -1 when it is empty. */
function preferredIn(likings: Likings, mask: number): number {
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

/** The cuisine that a restaurant stands for in this diner's eyes, by position; -1 when it names none. */
export function leadCuisine(place: Row, taste: Taste): number {
    const cuisines = place.get(FACT.cuisines);
    return preferredIn(taste.cuisines, cuisines & taste.habits || cuisines);
}

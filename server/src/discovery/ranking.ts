// A restaurant's score for a diner.
import {MINUTE_MS} from '../clock';
import {FACT} from '../searchIndex/facts';
import {type Row} from '../searchIndex/row';
import type {Shown} from './history';
import type {Standouts} from './standouts';
import {likingFor, priceBandMask, type Taste} from './taste';

/** What each signal adds to a score at its strongest. */
const WEIGHT = {
    cuisine: 4,
    atmosphere: 0.4,
    dish: 1,
    likedDish: 0.8,
    price: 0.7,
    value: 1,
    walk: 1,
    likes: 0.4,
    peers: 1,
    arrival: 0.4,
    littleSeen: 0.7,
    ignored: -0.9,
    luck: 0.8,
};

/** All that the order depends on, besides the restaurants. */
export interface RankingInputs {
    /** A `dayNumber`. */
    today: number;
    /** A restaurant that opened since then is new. */
    newSinceMs: number;
    taste: Taste;
    radiusM: number;
    standouts: Standouts;
    shown: Map<number, Shown>;
    /** Differs by diner and by day. */
    seed: number;
}

export function isNew(place: Row, {newSinceMs}: Pick<RankingInputs, 'newSinceMs'>): boolean {
    return place.get(FACT.addedAtMinute) * MINUTE_MS >= newSinceMs;
}

/** How many diners had opened it when today began. */
function openingsBefore(place: Row, today: number): number {
    return place.get(place.get(FACT.lastOpeningDay) < today ? FACT.openings : FACT.openingsBeforeThatDay);
}

/** From 0 to 1, evenly, and always the same for a restaurant and a seed. */
function luck(idHash: number, seed: number): number {
    const mixed = Math.imul(idHash ^ seed, 0x9e3779b1);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** What holds for all the candidates that are ranked together. */
interface Group {
    haveMenus: boolean;
    meanOpenings: number;
    meanPriceCents: number;
}

export function describeGroup(candidates: Row[], haveMenus: boolean, today: number): Group {
    const openings = candidates.reduce((sum, place) => sum + openingsBefore(place, today), 0);
    const prices = candidates.reduce((sum, place) => sum + place.get(FACT.priceCents), 0);
    return {haveMenus, meanOpenings: openings / candidates.length, meanPriceCents: prices / candidates.length};
}

/** Among its first two main courses. */
function hasLikedDish(place: Row, {likedDishes}: Taste): boolean {
    return (
        likedDishes.size > 0 &&
        (likedDishes.has(place.get(FACT.firstDishKind)) || likedDishes.has(place.get(FACT.secondDishKind)))
    );
}

/** 0 up to the mean price, and -1 from half as much again. */
function value(place: Row, meanPriceCents: number): number {
    const excess = place.get(FACT.priceCents) - meanPriceCents;
    return excess > 0 ? Math.max(-1, (-2 * excess) / meanPriceCents) : 0;
}

export function score(place: Row, {haveMenus, meanOpenings, meanPriceCents}: Group, inputs: RankingInputs): number {
    const {today, taste, radiusM, standouts, shown, seed} = inputs;
    const idHash = place.get(FACT.idHash);
    const likesRank = standouts.bestLiked.indexOf(idHash);
    return (
        WEIGHT.cuisine * likingFor(taste.cuisines, place.get(FACT.cuisines)) +
        WEIGHT.atmosphere * likingFor(taste.atmospheres, place.get(FACT.atmospheres)) +
        WEIGHT.dish * likingFor(taste.dishTags, haveMenus ? place.get(FACT.mainDishTags) : 0) +
        WEIGHT.likedDish * Number(haveMenus && hasLikedDish(place, taste)) +
        WEIGHT.price * likingFor(taste.priceBands, priceBandMask(place)) +
        WEIGHT.value * (haveMenus ? value(place, meanPriceCents) : 0) +
        WEIGHT.walk * (1 - place.distanceM / radiusM) +
        WEIGHT.likes * (likesRank < 0 ? 0 : 1 / (1 + likesRank)) +
        WEIGHT.peers * Number(standouts.likedByPeers.includes(idHash)) +
        WEIGHT.arrival * Number(isNew(place, inputs)) +
        WEIGHT.littleSeen / (1 + openingsBefore(place, today) / (1 + meanOpenings)) +
        WEIGHT.ignored * (shown.get(idHash)?.times ?? 0) +
        WEIGHT.luck * luck(idHash, seed)
    );
}

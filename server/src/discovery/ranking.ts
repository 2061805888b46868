import {CUISINES} from '@dailymenu/core/vocabulary';
import FlatQueue from 'flatqueue';
import type {Found, IndexedRestaurant} from '../searchIndex/entries';
import {likingFor, preferredIn, priceBandMask, type Taste} from './taste';

/** What each signal adds to a score at its strongest. */
const WEIGHT = {
    cuisine: 3,
    atmosphere: 0.4,
    dish: 0.5,
    price: 0.7,
    walk: 1,
    likes: 0.4,
    arrival: 0.4,
    littleSeen: 1,
    luck: 1.5,
};

/** A cuisine that has just had a card loses this much, and wins some of it back with each card that follows. */
const REPEAT_PENALTY = 1.3;
const PENALTY_KEPT = 0.65;

/** The fourth card of every five is kept for a cuisine outside the diner's habits. */
const UNUSUAL_CARD = {every: 5, position: 3};

/** All that the order depends on, besides the restaurants. */
export interface RankingInputs {
    today: string;
    /** A restaurant that opened since then is new. */
    newSinceMs: number;
    taste: Taste;
    radiusM: number;
    /** The id hashes of the best-liked menus' restaurants, first to last. */
    bestLiked: number[];
    /** Differs by diner and by day. */
    seed: number;
}

export function isNew({imported, createdAtMs}: IndexedRestaurant, {newSinceMs}: RankingInputs): boolean {
    return !imported && createdAtMs >= newSinceMs;
}

/** From 0 to 1, evenly, and always the same for a restaurant and a seed. */
function luck({idHash}: IndexedRestaurant, seed: number): number {
    const mixed = Math.imul(idHash ^ seed, 0x9e3779b1);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

function score({restaurant, menu, distanceM}: Found, meanOpenings: number, inputs: RankingInputs): number {
    const {today, taste, radiusM, bestLiked, seed} = inputs;
    const likesRank = bestLiked.indexOf(restaurant.idHash);
    return (
        WEIGHT.cuisine * likingFor(taste.cuisines, restaurant.cuisines) +
        WEIGHT.atmosphere * likingFor(taste.atmospheres, restaurant.atmospheres) +
        WEIGHT.dish * likingFor(taste.dishTags, menu?.mainDishTags ?? 0) +
        WEIGHT.price * likingFor(taste.priceBands, priceBandMask(restaurant)) +
        WEIGHT.walk * (1 - distanceM / radiusM) +
        WEIGHT.likes * (likesRank < 0 ? 0 : 1 / (1 + likesRank)) +
        WEIGHT.arrival * Number(isNew(restaurant, inputs)) +
        WEIGHT.littleSeen / (1 + restaurant.openingsBefore(today) / (1 + meanOpenings)) +
        WEIGHT.luck * luck(restaurant, seed)
    );
}

/** The cuisine that a restaurant stands for in this diner's eyes, by position; -1 when it names none. */
export function leadCuisine({cuisines}: IndexedRestaurant, taste: Taste): number {
    return preferredIn(taste.cuisines, cuisines & taste.habits || cuisines);
}

/** The candidates of one cuisine, by their index, best first. */
interface CuisineQueue {
    /** It gives its lowest priority first, so it holds negated scores. */
    queue: FlatQueue<number>;
    outsideHabits: boolean;
    penalty: number;
}

function bestOf(queues: CuisineQueue[]): CuisineQueue | undefined {
    let best: CuisineQueue | undefined;
    let bestScore = -Infinity;
    for (const each of queues) {
        const nextScore = -(each.queue.peekValue() ?? Infinity) - each.penalty;
        if (nextScore > bestScore) {
            best = each;
            bestScore = nextScore;
        }
    }
    return best;
}

function queueByCuisine(candidates: Found[], inputs: RankingInputs): CuisineQueue[] {
    const {taste, today} = inputs;
    const openings = candidates.reduce((sum, {restaurant}) => sum + restaurant.openingsBefore(today), 0);
    const meanOpenings = openings / candidates.length;
    // The first is for restaurants that name no cuisine.
    const queues = Array.from({length: 1 + CUISINES.length}, () => new FlatQueue<number>());
    candidates.forEach((candidate, index) => {
        queues[1 + leadCuisine(candidate.restaurant, taste)]?.push(index, -score(candidate, meanOpenings, inputs));
    });
    return queues.map((queue, index) => ({
        queue,
        outsideHabits: taste.habits !== 0 && index > 0 && (taste.habits & (1 << (index - 1))) === 0,
        penalty: 0,
    }));
}

/** The index of every candidate once, best first, with cuisines mixed. It works out only as many as are taken. */
export function* rank(candidates: Found[], inputs: RankingInputs): Generator<number> {
    const queues = queueByCuisine(candidates, inputs);
    const unusual = queues.filter(({outsideHabits}) => outsideHabits);
    for (let position = 0; position < candidates.length; position++) {
        const isUnusualCard = position % UNUSUAL_CARD.every === UNUSUAL_CARD.position;
        const chosen = ((isUnusualCard && bestOf(unusual)) || bestOf(queues)) as CuisineQueue;
        for (const each of queues) {
            each.penalty *= PENALTY_KEPT;
        }
        chosen.penalty += REPEAT_PENALTY;
        yield chosen.queue.pop() as number;
    }
}

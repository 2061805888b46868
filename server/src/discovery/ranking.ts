import {CUISINES} from '@dailymenu/core/vocabulary';
import FlatQueue from 'flatqueue';
import {MINUTE_MS} from '../clock';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';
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
    /** A `dayNumber`. */
    today: number;
    /** A restaurant that opened since then is new. */
    newSinceMs: number;
    taste: Taste;
    radiusM: number;
    /** The id hashes of the best-liked menus' restaurants, first to last. */
    bestLiked: number[];
    /** Differs by diner and by day. */
    seed: number;
}

export function isNew(place: Row, {newSinceMs}: RankingInputs): boolean {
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
}

function score(place: Row, {haveMenus, meanOpenings}: Group, inputs: RankingInputs): number {
    const {today, taste, radiusM, bestLiked, seed} = inputs;
    const idHash = place.get(FACT.idHash);
    const likesRank = bestLiked.indexOf(idHash);
    return (
        WEIGHT.cuisine * likingFor(taste.cuisines, place.get(FACT.cuisines)) +
        WEIGHT.atmosphere * likingFor(taste.atmospheres, place.get(FACT.atmospheres)) +
        WEIGHT.dish * likingFor(taste.dishTags, haveMenus ? place.get(FACT.mainDishTags) : 0) +
        WEIGHT.price * likingFor(taste.priceBands, priceBandMask(place)) +
        WEIGHT.walk * (1 - place.distanceM / radiusM) +
        WEIGHT.likes * (likesRank < 0 ? 0 : 1 / (1 + likesRank)) +
        WEIGHT.arrival * Number(isNew(place, inputs)) +
        WEIGHT.littleSeen / (1 + openingsBefore(place, today) / (1 + meanOpenings)) +
        WEIGHT.luck * luck(idHash, seed)
    );
}

/** The cuisine that a restaurant stands for in this diner's eyes, by position; -1 when it names none. */
export function leadCuisine(place: Row, taste: Taste): number {
    const cuisines = place.get(FACT.cuisines);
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

function queueByCuisine(candidates: Row[], haveMenus: boolean, inputs: RankingInputs): CuisineQueue[] {
    const {taste, today} = inputs;
    const openings = candidates.reduce((sum, place) => sum + openingsBefore(place, today), 0);
    const group = {haveMenus, meanOpenings: openings / candidates.length};
    // The first is for restaurants that name no cuisine.
    const queues = Array.from({length: 1 + CUISINES.length}, () => new FlatQueue<number>());
    candidates.forEach((candidate, index) => {
        queues[1 + leadCuisine(candidate, taste)]?.push(index, -score(candidate, group, inputs));
    });
    return queues.map((queue, index) => ({
        queue,
        outsideHabits: taste.habits !== 0 && index > 0 && (taste.habits & (1 << (index - 1))) === 0,
        penalty: 0,
    }));
}

/** Every candidate once, best first, with cuisines mixed. It works out only as many as are taken. */
export function* rank(candidates: Row[], {haveMenus}: Pick<Group, 'haveMenus'>, inputs: RankingInputs): Generator<Row> {
    const queues = queueByCuisine(candidates, haveMenus, inputs);
    const unusual = queues.filter(({outsideHabits}) => outsideHabits);
    for (let position = 0; position < candidates.length; position++) {
        const isUnusualCard = position % UNUSUAL_CARD.every === UNUSUAL_CARD.position;
        const chosen = ((isUnusualCard && bestOf(unusual)) || bestOf(queues)) as CuisineQueue;
        for (const each of queues) {
            each.penalty *= PENALTY_KEPT;
        }
        chosen.penalty += REPEAT_PENALTY;
        yield candidates[chosen.queue.pop() as number] as Row;
    }
}

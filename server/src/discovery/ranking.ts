import {CUISINES} from '@dailymenu/core/vocabulary';
import FlatQueue from 'flatqueue';
import type {Row} from '../nearby/row';
import type {Tier} from './survey';
import {bestLiked, likingFor, type Taste} from './taste';
import {isNew, priceBandMask} from './traits';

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
const WILD_CARD = {every: 5, position: 3};

/** All that the order depends on, besides the restaurants. */
export interface Outlook {
    /** The day's number. */
    today: number;
    newSinceMs: number;
    taste: Taste;
    radiusM: number;
    /** The tickets of the best-liked menus' restaurants, first to last. */
    podium: number[];
    /** Differs by diner and by day. */
    seed: number;
}

/** From 0 to 1, evenly, and always the same for a ticket and a seed. */
function luck(ticket: number, seed: number): number {
    const stirred = Math.imul(ticket ^ seed, 0x9e3779b1);
    return (Math.imul(stirred ^ (stirred >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

function score(place: Row, {haveMenus, usualOpenings}: Tier, outlook: Outlook): number {
    const {today, newSinceMs, taste, radiusM, podium, seed} = outlook;
    const step = podium.indexOf(place.ticket);
    return (
        WEIGHT.cuisine * likingFor(taste.cuisines, place.cuisines) +
        WEIGHT.atmosphere * likingFor(taste.atmospheres, place.atmospheres) +
        WEIGHT.dish * likingFor(taste.dishTags, haveMenus ? place.mainDishTags : 0) +
        WEIGHT.price * likingFor(taste.priceBands, priceBandMask(place)) +
        WEIGHT.walk * (1 - place.distanceM / radiusM) +
        WEIGHT.likes * (step < 0 ? 0 : 1 / (1 + step)) +
        WEIGHT.arrival * Number(isNew(place, newSinceMs)) +
        WEIGHT.littleSeen / (1 + place.openingsBefore(today) / (1 + usualOpenings)) +
        WEIGHT.luck * luck(place.ticket, seed)
    );
}

/** The cuisine that a restaurant stands for in this diner's eyes, by position; -1 when it names none. */
export function leadCuisine({cuisines}: Row, taste: Taste): number {
    return bestLiked(taste.cuisines, cuisines & taste.habits || cuisines);
}

/** The restaurants of one cuisine, by their index among the candidates, best on top. */
interface Pile {
    queue: FlatQueue<number>;
    /** Of the queue's first, which every card that is dealt compares. */
    topScore: number;
    outsideHabits: boolean;
    penalty: number;
}

function bestPile(piles: Pile[]): Pile | undefined {
    let best: Pile | undefined;
    let bestScore = -Infinity;
    for (const pile of piles) {
        if (pile.topScore - pile.penalty > bestScore) {
            best = pile;
            bestScore = pile.topScore - pile.penalty;
        }
    }
    return best;
}

/** The queue gives its lowest priority first, so it holds negated scores. */
function topScoreOf(queue: FlatQueue<number>): number {
    return -(queue.peekValue() ?? Infinity);
}

function pileUp(tier: Tier, outlook: Outlook): Pile[] {
    const {candidates} = tier;
    const {habits} = outlook.taste;
    const queues = Array.from({length: 1 + CUISINES.length}, () => new FlatQueue<number>());
    for (let index = 0; index < candidates.length; index++) {
        const candidate = candidates.at(index);
        queues[1 + leadCuisine(candidate, outlook.taste)]?.push(index, -score(candidate, tier, outlook));
    }
    return queues.map((queue, index) => ({
        queue,
        topScore: topScoreOf(queue),
        outsideHabits: habits !== 0 && index > 0 && (habits & (1 << (index - 1))) === 0,
        penalty: 0,
    }));
}

function* deal(tier: Tier, outlook: Outlook): Generator<Row> {
    const piles = pileUp(tier, outlook);
    const unusual = piles.filter(pile => pile.outsideHabits);
    for (let position = 0; ; position++) {
        const pile = (position % WILD_CARD.every === WILD_CARD.position && bestPile(unusual)) || bestPile(piles);
        const card = pile?.queue.pop();
        if (!pile || card === undefined) {
            return;
        }
        for (const each of piles) {
            each.penalty *= PENALTY_KEPT;
        }
        pile.penalty += REPEAT_PENALTY;
        pile.topScore = topScoreOf(pile.queue);
        yield tier.candidates.at(card);
    }
}

/** Every candidate once, those with a menu first. It works out no more of the order than is asked for. */
export function* rank(withMenu: Tier, findOthers: () => Tier, outlook: Outlook): Generator<Row> {
    yield* deal(withMenu, outlook);
    yield* deal(findOthers(), outlook);
}

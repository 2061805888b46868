// Turns scores into an order that varies its cuisines, and does not start as Nearby's list does.
import {CUISINES} from '@dailymenu/core/vocabulary';
import FlatQueue from 'flatqueue';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';
import {describeGroup, score, type RankingInputs} from './ranking';
import {leadCuisine, type Taste} from './taste';

/** A cuisine that has just had a card loses this much, and wins some of it back with each card that follows. */
const REPEAT_PENALTY = 0.9;
const PENALTY_KEPT = 0.85;

/** The fourth card of every five is kept for a cuisine outside the diner's habits. */
const UNUSUAL_CARD = {every: 5, position: 3};

/** So many first cards are not at the top of Nearby's list, while there are others. */
const CARDS_UNLIKE_LIST = 3;

/** The candidates of one cuisine, best first. */
interface CuisineQueue {
    /** It gives its lowest priority first, so it holds negated scores. */
    queue: FlatQueue<Row>;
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

/** The first is for restaurants that name no cuisine. */
function emptyQueues({habits}: Taste): CuisineQueue[] {
    return Array.from({length: 1 + CUISINES.length}, (_, index) => ({
        queue: new FlatQueue<Row>(),
        outsideHabits: habits !== 0 && index > 0 && (habits & (1 << (index - 1))) === 0,
        penalty: 0,
    }));
}

/** Every candidate once, best first. It works out only as many as are taken. */
export function* mixed(candidates: Row[], haveMenus: boolean, inputs: RankingInputs): Generator<Row> {
    const {taste, today, standouts} = inputs;
    const group = describeGroup(candidates, haveMenus, today);
    const queues = emptyQueues(taste);
    const enqueue = (place: Row): void =>
        queues[1 + leadCuisine(place, taste)]?.queue.push(place, -score(place, group, inputs));
    const heldBack: Row[] = [];
    for (const place of candidates) {
        if (standouts.topOfList.includes(place.get(FACT.idHash))) {
            heldBack.push(place);
        } else {
            enqueue(place);
        }
    }
    const unusual = queues.filter(({outsideHabits}) => outsideHabits);
    for (let position = 0; position < candidates.length; position++) {
        if (position === Math.min(CARDS_UNLIKE_LIST, candidates.length - heldBack.length)) {
            heldBack.forEach(enqueue);
        }
        const isUnusualCard = position % UNUSUAL_CARD.every === UNUSUAL_CARD.position;
        const chosen = ((isUnusualCard && bestOf(unusual)) || bestOf(queues)) as CuisineQueue;
        for (const each of queues) {
            each.penalty *= PENALTY_KEPT;
        }
        chosen.penalty += REPEAT_PENALTY;
        yield chosen.queue.pop() as Row;
    }
}

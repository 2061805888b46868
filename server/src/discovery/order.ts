// Which candidates come before which, whatever their scores.
import {FACT} from '../searchIndex/facts';
import {postsRegularly, type Row} from '../searchIndex/row';
import {mixed} from './mixing';
import type {RankingInputs} from './ranking';

/** Calendar days, so that Friday's cards still rest on Monday. */
const REST_DAYS = 3;

/** Splits places into numbered groups, and gives those that have any, in order. */
function groupsOf(places: Row[], numberOf: (place: Row) => number): Row[][] {
    const groups: Row[][] = [];
    places.forEach(place => (groups[numberOf(place)] ??= []).push(place));
    return groups.filter(Boolean);
}

/**
 * Menus, then regular posters, then the silent. Within each, the cards that rest come last, and yesterday's last of all.
 * A menu published after `asOfMs` is ranked as if it were not there yet.
 */
export function* inOrder(candidates: Row[], inputs: RankingInputs, asOfMs: number): Generator<Row> {
    const hadMenu = (place: Row): boolean => place.hasMenu && place.publishedAtMs <= asOfMs;
    const groupOf = (place: Row): number => {
        const daysAgo = inputs.shown.get(place.get(FACT.idHash))?.daysAgo ?? Infinity;
        const posting = hadMenu(place) ? 0 : postsRegularly(place) ? 1 : 2;
        return posting * (REST_DAYS + 1) + Math.max(0, REST_DAYS + 1 - daysAgo);
    };
    for (const group of groupsOf(candidates, groupOf)) {
        yield* mixed(group, hadMenu(group[0] as Row), inputs);
    }
}

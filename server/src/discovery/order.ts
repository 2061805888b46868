// Which candidates come before which, whatever their scores.
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import {postsRegularly, type Row} from '../searchIndex/row';
import {candidatesAmong, type SuggestionRequest} from './candidates';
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

/** The cards that rest come last, and yesterday's last of all. */
function* restedFirst(places: Row[], haveMenus: boolean, inputs: RankingInputs): Generator<Row> {
    const restLeft = (place: Row): number => {
        const shown = inputs.shown.get(place.get(FACT.idHash));
        return shown ? Math.max(0, REST_DAYS + 1 - shown.daysAgo) : 0;
    };
    for (const group of groupsOf(places, restLeft)) {
        yield* mixed(group, haveMenus, inputs);
    }
}

/**
 * The `near` menus, the other menus, regular posters, then the silent, each looked for only when its turn comes.
 * A menu published after `asOfMs` is ranked as if it were not there yet.
 */
export function* inOrder(
    day: Day,
    request: SuggestionRequest,
    inputs: RankingInputs,
    {near, nearM, asOfMs}: {near: Row[]; nearM: number; asOfMs: number},
): Generator<Row> {
    const existed = (place: Row): boolean => place.createdAtMs <= asOfMs;
    const hadMenu = (place: Row): boolean => place.publishedAtMs <= asOfMs && existed(place);
    yield* restedFirst(near.filter(hadMenu), true, inputs);
    const withMenu = candidatesAmong(day.matchingMenus(request.search), day, request);
    yield* restedFirst(
        withMenu.filter(place => place.distanceM > nearM && hadMenu(place)),
        true,
        inputs,
    );
    const withoutMenu = candidatesAmong(day.matchingWithoutMenu(request.search), day, request);
    const others = withoutMenu.concat(withMenu.filter(place => !hadMenu(place))).filter(existed);
    for (const group of groupsOf(others, place => (postsRegularly(place) ? 0 : 1))) {
        yield* restedFirst(group, false, inputs);
    }
}

// Who is in "New for you".
import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import type {ListOrder} from '@dailymenu/core/searchChoices';
import type {Day} from '../searchIndex/day';
import {dateBit, FACT} from '../searchIndex/facts';
import {ownedBy, type Row} from '../searchIndex/row';
import {ruledOutAt, type History} from './history';

/** Who asks, where, and for what. */
export interface SuggestionRequest {
    userId: string;
    history: History;
    search: Search & {sort?: ListOrder};
}

/** The places to rank. `listed` are the menus that match, for a caller that has found them already. */
export function findCandidates(
    day: Day,
    {userId, history, search}: SuggestionRequest,
    listed: Row[] = day.matchingMenus(search),
): Row[] {
    const isOwn = ownedBy(userId);
    const bit = dateBit(day.date);
    const openWithoutMenu = day.matchingWithoutMenu(search).filter(place => (place.get(FACT.closedDates) & bit) === 0);
    return listed
        .concat(openWithoutMenu)
        .filter(place => !isOwn(place) && (ruledOutAt(place, history)?.isStillRanked ?? true));
}

export function countSuggestions(candidates: Row[], history: History): number {
    return candidates.reduce((count, place) => (ruledOutAt(place, history) ? count : count + 1), 0);
}

export function countProgress(day: Day, {userId, history, search}: SuggestionRequest): DiscoveryPage['progress'] {
    const isOwn = ownedBy(userId);
    const progress = {places: 0, discovered: 0};
    day.restaurants.forEach(search, place => {
        const ruledOut = ruledOutAt(place, history);
        if (!isOwn(place) && (!ruledOut || ruledOut.isDiscovered)) {
            progress.places++;
            progress.discovered += ruledOut ? 1 : 0;
        }
    });
    return progress;
}

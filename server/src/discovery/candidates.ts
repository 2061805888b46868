// Who is in "New for you".
import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import type {Day} from '../searchIndex/day';
import {dateBit, FACT} from '../searchIndex/facts';
import {ownedBy, type Row} from '../searchIndex/row';
import {ruledOutAt, type History} from './history';

/** Who asks, where, and for what. */
export interface SuggestionRequest {
    userId: string;
    history: History;
    search: Search;
}

/** Of the places that match, those to rank. */
export function candidatesAmong(matching: Row[], {date}: Day, {userId, history}: SuggestionRequest): Row[] {
    const isOwn = ownedBy(userId);
    const bit = dateBit(date);
    const isClosed = (place: Row): boolean => (place.get(FACT.closedDates) & bit) !== 0 && !place.menu;
    return matching.filter(
        place => !isOwn(place) && !isClosed(place) && (ruledOutAt(place, history)?.isStillRanked ?? true),
    );
}

export function countSuggestions(candidates: Row[], history: History): number {
    return candidates.reduce((count, place) => (ruledOutAt(place, history) ? count : count + 1), 0);
}

export function progressAmong(places: Row[], {userId, history}: SuggestionRequest): DiscoveryPage['progress'] {
    const isOwn = ownedBy(userId);
    const progress = {places: 0, discovered: 0};
    for (const place of places) {
        const ruledOut = ruledOutAt(place, history);
        if (!isOwn(place) && (!ruledOut || ruledOut.isDiscovered)) {
            progress.places++;
            progress.discovered += ruledOut ? 1 : 0;
        }
    }
    return progress;
}

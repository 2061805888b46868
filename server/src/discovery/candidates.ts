// Who is in "New for you".
import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {ownedBy, type Row} from '../searchIndex/row';
import {ruledOutAt, type History} from './history';

/** Who asks, where, and for what. */
export interface SuggestionRequest {
    userId: string;
    history: History;
    search: Search;
}

/** Of the places that match, those to rank. */
export function candidatesAmong(matching: Row[], {userId, history}: SuggestionRequest): Row[] {
    const isOwn = ownedBy(userId);
    return matching.filter(place => !isOwn(place) && (ruledOutAt(place, history)?.isStillRanked ?? true));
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

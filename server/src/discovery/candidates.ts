// Who is in "New for you".
import type {Search} from '@dailymenu/core/api/nearby';
import type {ListOrder} from '@dailymenu/core/searchChoices';
import type {Day} from '../searchIndex/day';
import {dateBit, FACT} from '../searchIndex/facts';
import {amongIds, ownedBy, type Row} from '../searchIndex/row';
import {ruledOutAt, type History} from './history';

/** Who asks, where, and for what. */
export interface SuggestionRequest {
    userId: string;
    history: History;
    search: Search & {sort?: ListOrder};
}

/** Of the places that match, those to rank. */
export function candidatesAmong(matching: Row[], {date}: Day, {userId, history}: SuggestionRequest): Row[] {
    const isOwn = ownedBy(userId);
    const bit = dateBit(date);
    const isOpen = (place: Row): boolean => (place.get(FACT.closedDates) & bit) === 0 || place.hasMenu;
    return matching.filter(
        place => !isOwn(place) && isOpen(place) && (ruledOutAt(place, history)?.isStillRanked ?? true),
    );
}

/** Those of these restaurants that are suggestions. */
export function suggestionsAmong(ids: string[], day: Day, request: SuggestionRequest): Row[] {
    const {search, history} = request;
    const named = day.matchingMenus(search).concat(day.matchingWithoutMenu(search)).filter(amongIds(ids));
    return candidatesAmong(named, day, request).filter(place => !ruledOutAt(place, history));
}

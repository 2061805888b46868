// Who is in "New for you".
import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import type {Search} from '@dailymenu/core/api/nearby';
import {Matcher} from '@dailymenu/core/matching';
import type {Day} from '../searchIndex/day';
import {Found, ownedBy, type IndexedMenu, type IndexedRestaurant} from '../searchIndex/entries';
import type {History, RuledOut} from './history';

/** Who asks, where, and for what. */
export interface SuggestionRequest {
    userId: string;
    history: History;
    search: Search;
}

/** A restaurant within the radius, and how it stands with one request. */
export class Place extends Found {
    constructor(
        restaurant: IndexedRestaurant,
        menu: IndexedMenu | null,
        distanceM: number,
        readonly matches: boolean,
        readonly isOwn: boolean,
        readonly ruledOut: RuledOut | undefined,
    ) {
        super(restaurant, menu, distanceM);
    }
}

/** Every restaurant within the radius, once. */
export function placesAround(day: Day, {userId, history, search}: SuggestionRequest): Place[] {
    const matcher = new Matcher(search.filters);
    const isOwn = ownedBy(userId);
    const places: Place[] = [];
    day.forEachRestaurant(search, (row, distanceM) => {
        const {restaurant, menu} = row;
        const matches = matcher.matches(row, distanceM);
        places.push(
            new Place(restaurant, menu, distanceM, matches, isOwn(restaurant), history.ruledOut.get(restaurant.id)),
        );
    });
    return places;
}

/** The places to rank. Restaurants that came after `asOfMs` wait for the next first page. */
export function candidatesAmong(places: Place[], asOfMs = Infinity): Place[] {
    return places.filter(
        ({matches, isOwn, ruledOut, restaurant}) =>
            matches && !isOwn && (!ruledOut || ruledOut.isStillRanked) && restaurant.createdAtMs <= asOfMs,
    );
}

export function countSuggestions(candidates: Place[]): number {
    return candidates.reduce((count, {ruledOut}) => count + Number(!ruledOut), 0);
}

export function progressAmong(places: Place[]): DiscoveryPage['progress'] {
    const progress = {places: 0, discovered: 0};
    for (const {isOwn, ruledOut} of places) {
        if (!isOwn && (!ruledOut || ruledOut.isDiscovered)) {
            progress.places++;
            progress.discovered += Number(ruledOut !== undefined);
        }
    }
    return progress;
}

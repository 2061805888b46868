import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {bookingSlots} from '@dailymenu/core/bookings';
import type {Place} from '../../../components/sharing/shortlist';

const SUGGESTED = 3;

/** Fills `gathered` up to three with the nearest places that still serve that day, of different cuisines if it can. */
export function suggestPlaces(gathered: Place[], nearestFirst: Restaurant[], date: string, now: Date): Place[] {
    const places = gathered.filter(({isSuggested}) => !isSuggested);
    const isTaken = ({id}: Restaurant): boolean => places.some(place => place.id === id);
    while (places.length < SUGGESTED) {
        const cuisines = nearestFirst.filter(isTaken).flatMap(each => each.cuisines);
        const left = nearestFirst.filter(each => !isTaken(each));
        const serving = left.filter(each => bookingSlots(each, date, now).length > 0);
        const different = serving.find(each => !each.cuisines.some(cuisine => cuisines.includes(cuisine)));
        const next = different ?? serving[0] ?? left[0];
        if (!next) {
            break;
        }
        places.push({...next, isSuggested: true});
    }
    return places;
}

import type {Reason} from '@dailymenu/core/api/discovery';
import {walkMinutes} from '@dailymenu/core/distance';
import {CUISINES} from '@dailymenu/core/vocabulary';
import type {Row} from '../nearby/row';
import {leadCuisine, type Outlook} from './ranking';
import {isNew} from './traits';

const CLOSE_BY_MINUTES = 5;

/** The rarest thing that is true of a card. */
export function reasonFor(place: Row, {taste, newSinceMs}: Outlook, mostLiked: Row | undefined): Reason {
    const cuisine = CUISINES[leadCuisine(place, taste)];
    if (place.slot === mostLiked?.slot) {
        return {kind: 'mostLiked'};
    }
    if (isNew(place, newSinceMs)) {
        return {kind: 'new'};
    }
    if (cuisine && taste.habits !== 0) {
        return place.cuisines & taste.habits ? {kind: 'cuisine', cuisine} : {kind: 'different'};
    }
    return {kind: walkMinutes(place.distanceM) <= CLOSE_BY_MINUTES ? 'closeBy' : 'unopened'};
}

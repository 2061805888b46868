import type {Reason} from '@dailymenu/core/api/discovery';
import {walkMinutes} from '@dailymenu/core/distance';
import {CUISINES} from '@dailymenu/core/vocabulary';
import type {Spot} from './catalogue';
import {leadCuisine} from './ranking';
import type {Candidate} from './survey';
import type {Taste} from './taste';

const CLOSE_BY_MINUTES = 5;

/** The rarest thing that is true of a card. */
export function reasonFor({spot, distanceM}: Candidate, taste: Taste, mostLiked: Spot | undefined): Reason {
    const cuisine = CUISINES[leadCuisine(spot, taste)];
    if (spot === mostLiked) {
        return {kind: 'mostLiked'};
    }
    if (spot.isNew) {
        return {kind: 'new'};
    }
    if (cuisine && taste.habits !== 0) {
        return spot.cuisines & taste.habits ? {kind: 'cuisine', cuisine} : {kind: 'different'};
    }
    return {kind: walkMinutes(distanceM) <= CLOSE_BY_MINUTES ? 'closeBy' : 'unopened'};
}

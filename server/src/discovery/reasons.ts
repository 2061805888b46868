import type {Reason} from '@dailymenu/core/api/discovery';
import {walkMinutes} from '@dailymenu/core/distance';
import {CUISINES} from '@dailymenu/core/vocabulary';
import type {Found} from '../searchIndex/entries';
import {isNew, leadCuisine, type RankingInputs} from './ranking';

const CLOSE_BY_MINUTES = 5;

/** The rarest thing that is true of a card. */
export function reasonFor({restaurant, distanceM}: Found, inputs: RankingInputs, mostLiked: Found | undefined): Reason {
    const {taste} = inputs;
    const cuisine = CUISINES[leadCuisine(restaurant, taste)];
    if (restaurant === mostLiked?.restaurant) {
        return {kind: 'mostLiked'};
    }
    if (isNew(restaurant, inputs)) {
        return {kind: 'new'};
    }
    if (cuisine && taste.habits !== 0) {
        return restaurant.cuisines & taste.habits ? {kind: 'cuisine', cuisine} : {kind: 'different'};
    }
    return {kind: walkMinutes(distanceM) <= CLOSE_BY_MINUTES ? 'closeBy' : 'unopened'};
}

import type {Reason} from '@dailymenu/core/api/discovery';
import {walkMinutes} from '@dailymenu/core/distance';
import {CUISINES} from '@dailymenu/core/vocabulary';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';
import {isNew, leadCuisine, type RankingInputs} from './ranking';

const CLOSE_BY_MINUTES = 5;

/** The rarest thing that is true of a card. */
export function reasonFor(place: Row, inputs: RankingInputs, mostLiked: Row | undefined): Reason {
    const {taste} = inputs;
    const cuisine = CUISINES[leadCuisine(place, taste)];
    if (place.restaurant === mostLiked?.restaurant) {
        return {kind: 'mostLiked'};
    }
    if (isNew(place, inputs)) {
        return {kind: 'new'};
    }
    if (cuisine && taste.habits !== 0) {
        return place.get(FACT.cuisines) & taste.habits ? {kind: 'cuisine', cuisine} : {kind: 'different'};
    }
    return {kind: walkMinutes(place.distanceM) <= CLOSE_BY_MINUTES ? 'closeBy' : 'unopened'};
}

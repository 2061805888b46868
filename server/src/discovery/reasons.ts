import type {Reason} from '@dailymenu/core/api/discovery';
import {walkMinutes} from '@dailymenu/core/distance';
import {CUISINES} from '@dailymenu/core/vocabulary';
import type {Entry, Found} from '../nearby/entries';
import {isNew, leadCuisine, type Outlook} from './ranking';

const CLOSE_BY_MINUTES = 5;

/** The rarest thing that is true of a card. */
export function reasonFor({entry, distanceM}: Found, outlook: Outlook, mostLiked: Entry | undefined): Reason {
    const {taste} = outlook;
    const cuisine = CUISINES[leadCuisine(entry, taste)];
    if (entry === mostLiked) {
        return {kind: 'mostLiked'};
    }
    if (isNew(entry.place, outlook)) {
        return {kind: 'new'};
    }
    if (cuisine && taste.habits !== 0) {
        return entry.cuisines & taste.habits ? {kind: 'cuisine', cuisine} : {kind: 'different'};
    }
    return {kind: walkMinutes(distanceM) <= CLOSE_BY_MINUTES ? 'closeBy' : 'unopened'};
}

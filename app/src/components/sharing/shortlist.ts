import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import * as v from 'valibot';
import {useClock, useToday} from '../../services/clock';
import {translator} from '../../services/language';
import {accountStore} from '../../services/stores';
import {showToast} from '../../services/toast';

export interface Place extends Pick<Restaurant, 'id' | 'name'> {
    /** The app chose it, so the next suggestion replaces it. */
    isSuggested?: boolean;
}

/** The places that a host is gathering for a vote, and the day that they are looking at. */
interface Shortlist {
    places: Place[];
    date: string;
}

const EMPTY: Shortlist = {places: [], date: ''};

const useSaved = accountStore<Shortlist>(
    'shortlist',
    v.object({
        places: v.array(v.object({id: v.string(), name: v.string(), isSuggested: v.optional(v.boolean())})),
        date: v.string(),
    }),
    EMPTY,
);

const unlessPast = (shortlist: Shortlist, today: string): Shortlist => (shortlist.date < today ? EMPTY : shortlist);
const current = (): Shortlist => unlessPast(useSaved.getState(), useClock.getState().today);

export function useShortlist(): Shortlist {
    return unlessPast(useSaved(), useToday());
}

export function setShortlist({places, date}: Shortlist): void {
    useSaved.setState({places: places.map(({id, name, isSuggested}) => ({id, name, isSuggested})), date});
}

export function clearShortlist(): void {
    setShortlist(EMPTY);
}

/** Without a `date`, the day stays what it was, or is today. */
export function addToShortlist(place: Place, date = current().date || useClock.getState().today): void {
    const others = current().places.filter(({id}) => id !== place.id);
    if (others.length < VOTE_OPTIONS.max) {
        setShortlist({places: [...others, place], date});
    } else {
        showToast(translator.t('vote.shortlist.full', VOTE_OPTIONS));
    }
}

export function removeFromShortlist(id: string): void {
    useSaved.setState(({places}) => ({places: places.filter(place => place.id !== id)}));
}

// What this device has had on screen, until the server has heard of it.
import {MAX_PAGE_SIZE} from '@dailymenu/core/limits';
import {focusManager} from '@tanstack/react-query';
import * as v from 'valibot';
import {api} from '../services/api';
import {useClock, useToday} from '../services/clock';
import {accountStore} from '../services/stores';
import {historyWrites} from './discoveryHistory';

const BATCH_MS = 15_000;

/** Stands for the card that asks for cuisines, among restaurant ids. */
export const TASTE_QUESTION = '?';

const ids = v.array(v.string());
const NOTHING = {date: '', seen: [], unsent: [], askedOn: ''};
const useShown = accountStore(
    'shownCards',
    v.object({date: v.string(), seen: ids, unsent: ids, askedOn: v.string()}),
    NOTHING,
);

export function noteShown(shownIds: string[]): void {
    const {today} = useClock.getState();
    const state = useShown.getState();
    const {seen, unsent}: typeof state = state.date === today ? state : NOTHING;
    const fresh = shownIds.filter(id => id !== TASTE_QUESTION && !seen.includes(id));
    const askedOn = state.askedOn || (shownIds.includes(TASTE_QUESTION) ? today : '');
    useShown.setState({date: today, seen: [...seen, ...fresh], unsent: [...unsent, ...fresh], askedOn});
}

/** A question that was seen and left alone is not asked on another day. */
export function useIsQuestionOpen(): boolean {
    const today = useToday();
    return useShown(({askedOn}) => askedOn === '' || askedOn === today);
}

export function forgetShown(): void {
    useShown.setState(NOTHING);
}

async function sendBatch(): Promise<void> {
    const {date, unsent} = useShown.getState();
    const restaurantIds = unsent.slice(0, MAX_PAGE_SIZE);
    // The server would take another day's for today's.
    if (restaurantIds.length > 0 && date === useClock.getState().today) {
        await api('POST /discover/shown', {body: {restaurantIds}});
        useShown.setState(state => ({unsent: state.unsent.filter(id => !restaurantIds.includes(id))}));
    }
}

/** Sends a batch from time to time, and on leaving the app. One that fails goes with the next. */
export function keepSendingShown(): () => void {
    const send = (): void => void historyWrites.runExclusive(sendBatch).catch(() => undefined);
    const timer = setInterval(send, BATCH_MS);
    const stopWatching = focusManager.subscribe(send);
    return () => {
        clearInterval(timer);
        stopWatching();
    };
}

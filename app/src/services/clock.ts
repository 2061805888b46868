import {parisDate} from '@dailymenu/core/parisTime';
import {focusManager} from '@tanstack/react-query';
import * as v from 'valibot';
import {create} from 'zustand';
import {deviceStore} from './stores';

const MINUTE_MS = 60_000;
/** A `Date` header counts whole seconds and takes time to arrive, so a smaller gap is noise. */
const TOLERANCE_MS = 5000;

const offset = deviceStore('clock', v.object({ms: v.number()}), {ms: 0});

/** The server's time, whatever the device's clock says. */
export function serverNow(): Date {
    return new Date(Date.now() + offset.getState().ms);
}

function readClock(): {now: Date; today: string} {
    const now = serverNow();
    return {now, today: parisDate(now)};
}

export const useClock = create(readClock);
let timer: ReturnType<typeof setTimeout> | undefined;

function tick(): void {
    useClock.setState(readClock());
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (serverNow().getTime() % MINUTE_MS));
}

export function startClock(): void {
    tick();
    offset.subscribe(tick);
    focusManager.subscribe(tick);
}

/** The header was stamped at some point since `sentAtMs`, so only a time outside that span shows the clock wrong. */
export function noteServerTime(dateHeader: string | null, sentAtMs = Date.now()): void {
    const stamped = Date.parse(dateHeader ?? '');
    const {ms} = offset.getState();
    if (stamped < sentAtMs + ms - TOLERANCE_MS || stamped > Date.now() + ms + TOLERANCE_MS) {
        offset.setState({ms: stamped - Date.now()});
    }
}

/** The server's time, renewed every minute. */
export function useNow(): Date {
    return useClock(clock => clock.now);
}

/** The day in Paris, as YYYY-MM-DD. In a query's key, it makes the query start afresh at midnight. */
export function useToday(): string {
    return useClock(clock => clock.today);
}

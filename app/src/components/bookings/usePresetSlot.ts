import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {useState} from 'react';
import {serverNow} from '../../services/clock';
import {sharedHours} from './sharedHours';
import {suggestedSlot} from './suggestedSlot';
import {useLunchDates} from './useLunchDates';

/** The day and time that a form starts with: the day of the menu that led to it, if there is still time then. */
export function usePresetSlot(restaurants: Restaurant[], menuDate?: string): {date: string; time: string} {
    const dates = useLunchDates(restaurants);
    // A published menu opens its day, which `dates` may not know yet.
    const wanted = menuDate ? [menuDate, ...dates] : dates;
    return useState(() => suggestedSlot(sharedHours(restaurants), serverNow(), wanted))[0];
}

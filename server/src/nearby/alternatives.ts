import type {Alternatives, Search} from '@dailymenu/core/api/nearby';
import {AlternativesCounter} from '@dailymenu/core/counting';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {Matcher} from '@dailymenu/core/matching';
import type {Day} from '../searchIndex/day';

/** What that day's list would give. */
function totalOn(day: Day, typed: Search): number {
    let matcher: Matcher | undefined;
    let total = 0;
    for (const records of day.menus.around(typed)) {
        // Many days have no menu around, and need no look for a correction.
        matcher ??= new Matcher(day.correct(typed).search.filters);
        total += matcher.matches(records).length;
    }
    return total;
}

export function listAlternatives(day: Day, days: Day[], typed: Search): Alternatives {
    const widest = {...typed, radiusKm: RADIUS_KM.max};
    const inRadius = day.correct(typed);
    // A slip that nothing in the radius can correct must not hide what a wider radius would find.
    const {search, correctedText} = inRadius.correctedText ? inRadius : day.correct(widest);
    const counter = new AlternativesCounter(search.filters);
    for (const records of day.menus.around(typed)) {
        counter.addWithinRadius(records);
    }
    for (const records of day.menus.around(widest)) {
        counter.addWithinWidestRadius(records);
    }
    return {
        date: day.date,
        correctedText,
        days: Object.fromEntries(days.map(each => [each.date, totalOn(each, typed)])),
        ...counter.alternatives(),
    };
}

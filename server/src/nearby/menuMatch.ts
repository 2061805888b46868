import type {Search} from '@dailymenu/core/api/nearby';
import {MENU_MATCH_CARDS} from '@dailymenu/core/searchChoices';
import {randomInt} from 'node:crypto';
import type {Day} from './day';
import {listAnswer, type Found} from './entries';

function takeAtRandom(pool: Found[], wanted: number): Found[] {
    return Array.from({length: Math.min(wanted, pool.length)}).flatMap(() => pool.splice(randomInt(pool.length), 1));
}

/** Draws from the whole matching set, and from the previous draw only to make up the number. */
export function drawMenus(day: Day, {exclude, ...search}: Search & {exclude: string[]}): Buffer {
    const previous = new Set(exclude.map(id => day.menus.get(id)));
    const fresh: Found[] = [];
    const repeats: Found[] = [];
    day.matchingMenus(search, ({item: entry, distanceM}) =>
        (previous.has(entry) ? repeats : fresh).push({entry, distanceM}),
    );
    const total = fresh.length + repeats.length;
    const drawn = takeAtRandom(fresh, MENU_MATCH_CARDS);
    return listAnswer({date: day.date, total}, [...drawn, ...takeAtRandom(repeats, MENU_MATCH_CARDS - drawn.length)]);
}

import type {Search} from '@dailymenu/core/api/nearby';
import {MENU_MATCH_CARDS} from '@dailymenu/core/searchChoices';
import {randomInt} from 'node:crypto';
import {listAnswer} from './cards';
import type {Day} from './day';
import type {Row} from './row';

function takeAtRandom(pool: Row[], wanted: number): Row[] {
    return Array.from({length: Math.min(wanted, pool.length)}).flatMap(() => pool.splice(randomInt(pool.length), 1));
}

/** Draws from the whole matching set, and from the previous draw only to make up the number. */
export function drawMenus(day: Day, {exclude, ...search}: Search & {exclude: string[]}): Buffer {
    const previous = new Set(exclude.map(id => day.places.slots.find(id)));
    const fresh: Row[] = [];
    const repeats: Row[] = [];
    day.matchingMenus(search, menu => (previous.has(menu.slot) ? repeats : fresh).push(menu.keep()));
    const total = fresh.length + repeats.length;
    const drawn = takeAtRandom(fresh, MENU_MATCH_CARDS);
    return listAnswer(day, {date: day.date, total}, [
        ...drawn,
        ...takeAtRandom(repeats, MENU_MATCH_CARDS - drawn.length),
    ]);
}

import type {InputOf} from '@dailymenu/core/api/endpoints';
import {MENU_MATCH_CARDS} from '@dailymenu/core/searchChoices';
import {randomInt} from 'node:crypto';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {amongIds, type Row} from '../searchIndex/row';

function takeAtRandom(pool: Row[], wanted: number): Row[] {
    return Array.from({length: Math.min(wanted, pool.length)}).flatMap(() => pool.splice(randomInt(pool.length), 1));
}

/** Draws from the whole matching set, and from the previous draw only to make up the number. */
export function drawMenus(day: Day, query: InputOf<'GET /restaurants/nearby/match'>['query']): Buffer {
    const {search, correctedText} = day.correct(query);
    const matches = day.matchingMenus(search);
    const head = {date: day.date, correctedText, total: matches.length};
    const isNamed = amongIds(query.only ?? query.exclude);
    if (query.only) {
        return listAnswer(head, matches.filter(isNamed));
    }
    const drawn = takeAtRandom(
        matches.filter(row => !isNamed(row)),
        MENU_MATCH_CARDS,
    );
    const missing = MENU_MATCH_CARDS - drawn.length;
    return listAnswer(head, missing === 0 ? drawn : [...drawn, ...takeAtRandom(matches.filter(isNamed), missing)]);
}

import type {InputOf} from '@dailymenu/core/api/endpoints';
import {MENU_MATCH_CARDS} from '@dailymenu/core/searchChoices';
import {randomInt} from 'node:crypto';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {type Row} from '../searchIndex/row';

function takeAtRandom(pool: Row[], wanted: number): Row[] {
    return Array.from({length: Math.min(wanted, pool.length)}).flatMap(() => pool.splice(randomInt(pool.length), 1));
}

/** Draws from the whole matching set, and from the previous draw only to make up the number. */
export function drawMenus(day: Day, query: InputOf<'GET /restaurants/nearby/match'>['query']): Buffer {
    const matches = day.matchingMenus(query);
    const head = {date: day.date, total: matches.length};
    const named = (query.only ?? query.exclude).map(id => day.restaurantsById.get(id));
    const namedMatches = matches.filter(({restaurant}) => named.includes(restaurant));
    if (query.only) {
        return listAnswer(head, namedMatches);
    }
    const drawn = takeAtRandom(
        matches.filter(({restaurant}) => !named.includes(restaurant)),
        MENU_MATCH_CARDS,
    );
    return listAnswer(head, [...drawn, ...takeAtRandom(namedMatches, MENU_MATCH_CARDS - drawn.length)]);
}

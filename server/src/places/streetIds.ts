import {spelledOut, wordsOf} from './words';

const CODE_LENGTH = 5;

/** Ends a street's name in its id. */
export const BAR = '|';

const searchable = (text: string): string => wordsOf(text).map(spelledOut).join(' ');

/** "54395 avenue foch |", then the former commune if there is one. Ids sort by town. */
export function streetId(townCode: string, name: string, locality: string | null): string {
    return `${townCode} ${searchable(name)} ${BAR}${locality ? ` ${searchable(locality)}` : ''}`;
}

export const townCodeOf = (id: string): string => id.slice(0, CODE_LENGTH);

/** Whether typed words, with a space on each side, name the former commune that a street lies in. */
export function namesLocality(typed: string, id: string): boolean {
    return !id.endsWith(BAR) && typed.includes(`${id.slice(id.indexOf(BAR) + 1)} `);
}

/** The bounds between which a town's ids lie. */
export const idRangeOf = (townCode: string): {from: string; to: string} => ({from: `${townCode} `, to: `${townCode}!`});

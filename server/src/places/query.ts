import {groupBy} from './grouping';
import {wordsOf} from './words';

/** One way to understand a query. */
export interface Reading {
    words: string[];
    /** A département's number, a postcode, or the start of one. */
    area?: string;
}

export const isPostcode = (word = ''): boolean => /^\d{5}$/.test(word);

function withoutPostalWords(text: string): string[] {
    return wordsOf(text)
        .join(' ')
        .replace(/ cedex( \d{1,2}\b)?/, '')
        .split(' ')
        .filter(Boolean);
}

/**
 * Gives the function that lists a query's readings. What ends a query may narrow it or belong to the name
 * ("Les Déserts Savoie", "Saint-Martin-du-Var"), so both are tried.
 */
export function queryReader(departments: Record<string, string>): (text: string) => Reading[] {
    const endings = Object.entries(departments).flatMap(([area, name]) =>
        [name, area].map(ending => ({area, words: wordsOf(ending)})),
    );
    const endingsByLastWord = groupBy(endings, ({words}) => words.slice(-1));

    function narrowings({words, area}: Reading): Reading[] {
        const last = words.at(-1) ?? '';
        const known = endingsByLastWord.get(last) ?? (/^\d{3,4}$/.test(last) ? [{area: last, words: [last]}] : []);
        return known
            .filter(ending => words.slice(-ending.words.length).join() === ending.words.join())
            .map(ending => ({words: words.slice(0, -ending.words.length), area: area ?? ending.area}))
            .filter(reading => reading.words.length > 0);
    }

    return text => {
        const typed = withoutPostalWords(text);
        const postcodeAt = typed.findLastIndex(word => isPostcode(word));
        const whole = {words: typed.filter((_, index) => index !== postcodeAt), area: typed[postcodeAt]};
        const readings = [whole];
        if (typed.length > 1 && typed.at(-1) === 'france') {
            readings.push({...whole, words: whole.words.slice(0, -1)});
        }
        return readings.flatMap(reading => [reading, ...narrowings(reading)]);
    };
}

import {fold} from '@dailymenu/core/folding';
import {distance} from 'fastest-levenshtein';

const setOf = (words: string): ReadonlySet<string> => new Set(words.split(' '));

/** Words that people leave out or get wrong. */
export const LINKING_WORDS = setOf('le la les l de du des d sur s sous en et a au aux lez');

export const STREET_TYPES = setOf(
    'rue avenue boulevard place impasse allee allees chemin route quai cours square passage ruelle residence lotissement',
);

/** A telling word is one that sets a name apart. */
export type WordKind = 'linking' | 'type' | 'telling';

export function kindOf(word: string): WordKind {
    return LINKING_WORDS.has(word) ? 'linking' : STREET_TYPES.has(word) ? 'type' : 'telling';
}

const ABBREVIATIONS = new Map(
    Object.entries({
        allee: 'all',
        avenue: 'av ave',
        boulevard: 'bd bld blvd boul bvd',
        chemin: 'ch che chem',
        commandant: 'cdt',
        cours: 'crs',
        docteur: 'dr',
        faubourg: 'fg fbg',
        general: 'gal gen',
        grande: 'gde',
        impasse: 'imp',
        lotissement: 'lot',
        marechal: 'mal',
        passage: 'pass',
        place: 'pl',
        president: 'pdt',
        quai: 'qu',
        residence: 'res',
        route: 'rte',
        rue: 'r',
        saint: 'st',
        sainte: 'ste',
        square: 'sq',
    }).flatMap(([word, short]) => short.split(' ').map(each => [each, word])),
);

/** Folded words, with digits apart from letters: "12bis" gives "12" and "bis". */
export function wordsOf(text: string): string[] {
    return fold(text).match(/\d+|[^\d ]+/g) ?? [];
}

export function spelledOut(word: string): string {
    return ABBREVIATIONS.get(word) ?? word;
}

export const LONG_WORD = 9;

const digitsOf = (word: string): string => word.replace(/\D/g, '');
const lettersOf = (word: string): string => [...word].sort().join('');

/** Whether `typed` is `meant` with a letter wrong, missing, added or swapped; or with two, in a long word. */
export function isTypoOf(typed: string, meant: string): boolean {
    if (meant.length < 4 || Math.abs(typed.length - meant.length) > 1) {
        return false;
    }
    const edits = distance(typed, meant);
    const isClose =
        edits === 1 || (edits === 2 && (meant.length >= LONG_WORD || lettersOf(typed) === lettersOf(meant)));
    return isClose && digitsOf(typed) === digitsOf(meant);
}

import {foldedWords} from '../folding';
import {labelsAtStart} from './labels';
import {labelMark} from './searchableText';
import {baseForms, inFull, marked, singularOf, SMALL_WORDS} from './words';

/** A word of a wish, or a few that go together, with every way in which a searchable text can answer it. */
export interface Term {
    words: string[];
    pattern: RegExp;
}

/** The terms on each side of an "or". A text answers the wish when it has all the terms of one side. */
export type Wish = Term[][];

const OR = / (?:ou|or) /;
const NEGATIONS = new Set(['sans', 'no', 'without']);
/** "Pot au feu" may be written in one word. */
const MAX_JOINED_WORDS = 3;
const WORD_END = '[sx]?(?![a-z])';

/** These whole words, in the singular or the plural. Folded words hold nothing that a pattern would read as syntax. */
function wholeWords(words: string[]): string {
    return words.map(word => `(?:${baseForms(word).map(marked).join('|')})${WORD_END}`).join('');
}

/** Several whole words that spell this one: "bobun" for "Bo bun", "choufleur" for "Choux-fleurs". */
function splitAnywhere(word: string): string {
    const [first = '', ...others] = [...singularOf(word)];
    const letters = others.map(letter => (/[a-z]/.test(letter) ? `(?:${letter}|[sx]?${marked(letter)})` : letter));
    return marked(first) + letters.join('') + WORD_END;
}

function waysToFind(words: string[], at: number): string[] {
    const word = words[at] as string;
    const ways = [
        marked(word),
        ...(baseForms(word).length > 1 ? [wholeWords([word])] : []),
        ...(word.length > 4 ? [splitAnywhere(word)] : []),
    ];
    // The words before it are found as the start of a joined word, so it is enough to look back.
    for (let from = Math.max(0, at + 1 - MAX_JOINED_WORDS); from < at; from++) {
        ways.push(marked(singularOf(words.slice(from, at + 1).join(''))));
    }
    return ways;
}

function termsOf(typed: string[]): Term[] {
    const words = typed.flatMap(inFull);
    const terms: Term[] = [];
    for (let at = 0, length = 1; at < words.length; at += length) {
        const rest = words.slice(at);
        const labels = labelsAtStart(rest);
        // "Sans fromage" must not find cheese.
        length = Math.max(labels.length, NEGATIONS.has(rest[0] as string) ? Math.min(2, rest.length) : 1);
        const own = rest.slice(0, length);
        const ways = length > 1 ? [wholeWords(own.slice(0, -1)) + marked(own.at(-1) as string)] : waysToFind(words, at);
        // "St" may be the start of "steak".
        const unfinished =
            at + length === words.length && !words.includes(typed.at(-1) as string) ? typed.slice(-1) : [];
        terms.push({
            words: own,
            pattern: new RegExp([...ways, ...unfinished.map(marked), ...labels.keys.map(labelMark)].join('|')),
        });
    }
    const telling = terms.filter(term => term.words.some(word => !SMALL_WORDS.has(word)));
    return telling.length > 0 ? telling : terms;
}

/** A text with no word, such as "???", gives a wish that nothing answers. */
export function readWish(text: string): Wish {
    return foldedWords(text)
        .join(' ')
        .split(OR)
        .filter(Boolean)
        .map(side => termsOf(side.split(' ')));
}

export function answersWish(searchableText: string, wish: Wish): boolean {
    return wish.some(terms => terms.every(({pattern}) => pattern.test(searchableText)));
}

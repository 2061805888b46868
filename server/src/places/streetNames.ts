import {isTypoOf, LINKING_WORDS, spelledOut, STREET_TYPES, wordsOf} from './words';

export interface StreetMatch {
    id: string;
    /** 0 for the very name. */
    cost: number;
    /** Whether it takes no guess: no word completed, corrected or ignored, and the name's last word typed. */
    sure: boolean;
}

const COST = {
    linkingWord: 0.05,
    typeLeftOut: 0.1,
    wordLeftOut: 0.3,
    unfinished: 0.5,
    typo: 1,
    nameless: 1.2,
    otherType: 1.5,
};
const MAX_MATCHES_A_TOWN = 24;
const CODE_LENGTH = 5;

const searchable = (text: string): string => wordsOf(text).map(spelledOut).join(' ');

/** "54395 avenue foch |", then the former commune if there is one. Ids sort by town. */
export function streetId(townCode: string, name: string, locality: string | null): string {
    return `${townCode} ${searchable(name)} |${locality ? ` ${searchable(locality)}` : ''}`;
}

export const townCodeOf = (id: string): string => id.slice(0, CODE_LENGTH);

/** Whether typed words, with a space on each side, name the former commune that a street lies in. */
export function namesLocality(typed: string, id: string): boolean {
    return !id.endsWith('|') && typed.includes(`${id.slice(id.indexOf('|') + 1)} `);
}

/** The bounds between which a town's ids lie. */
export const idRangeOf = (townCode: string): {from: string; to: string} => ({from: `${townCode} `, to: `${townCode}!`});

const capitalised = (text: string): string => text.replace(/\b[a-z]/g, letter => letter.toUpperCase());

/**
 * A town's streets as one text, which is small to keep: a line each, the shortest first. Capitals let `indexOf` leap
 * from one word with the right initial to the next.
 */
export function streetList(ids: string[]): string {
    const lines = ids.map(id => id.slice(CODE_LENGTH)).sort((a, b) => a.length - b.length);
    return capitalised(['', ...lines, ''].join('\n'));
}

const isTelling = (word: string): boolean => !LINKING_WORDS.has(word) && !STREET_TYPES.has(word);

function costOfLeavingOut(word: string): number {
    return isTelling(word) ? COST.wordLeftOut : STREET_TYPES.has(word) ? COST.typeLeftOut : COST.linkingWord;
}

/** A line that holds none of these cannot match. They come from one word: the last long one, usually the rarest. */
function cluesOf(typed: string[], typos: boolean): string[] {
    const telling = typed.filter(word => isTelling(spelledOut(word)));
    const raw = telling.findLast(word => word.length > 3) ?? telling.at(-1) ?? typed.at(-1) ?? '';
    const word = spelledOut(raw);
    if (typos && word.length > 2) {
        // One slip leaves one half of a word whole.
        const half = word.length >> 1;
        return [capitalised(word.slice(0, half)), `${word.slice(half + 1)} `];
    }
    return (word !== raw && raw === typed.at(-1) ? [word, raw] : [word]).map(capitalised);
}

/** The words typed for a street, ready to be held against street lists. */
export class StreetName {
    private readonly words: string[];
    /** The last word as typed: "mal" may be the start of Malakoff as well as "maréchal". */
    private readonly unfinished: string;
    /** A bare "boulevard" is more likely the start of "boulevard Saint-Denis" than any boulevard in that town. */
    private readonly isNameless: boolean;
    private readonly clues: string[];

    constructor(
        typed: string[],
        private readonly typos: boolean,
    ) {
        this.words = typed.map(spelledOut);
        this.unfinished = typed.at(-1) ?? '';
        this.isNameless = !this.words.some(isTelling);
        this.clues = cluesOf(typed, typos);
    }

    matchesIn(townCode: string, list: string): StreetMatch[] {
        const matches: StreetMatch[] = [];
        for (const clue of this.clues) {
            const enough = matches.length + MAX_MATCHES_A_TOWN;
            for (let at = list.indexOf(clue); at >= 0 && matches.length < enough;) {
                const end = list.indexOf('\n', at);
                const match = this.compare(townCode, list.slice(list.lastIndexOf('\n', at) + 1, end).toLowerCase());
                if (match) {
                    matches.push(match);
                }
                at = list.indexOf(clue, end);
            }
        }
        return matches;
    }

    private compare(townCode: string, line: string): StreetMatch | undefined {
        const bar = line.indexOf(' |');
        const left = line.slice(1, bar).split(' ');
        const keyWord = left.findLast(isTelling);
        const take = (test: (word: string) => boolean): boolean => {
            const index = left.findIndex(test);
            return index >= 0 && left.splice(index, 1).length > 0;
        };
        let cost = 0;
        let guesses = 0;
        for (const [index, typed] of this.words.entries()) {
            if (take(word => word === typed)) {
                continue;
            }
            if (index === this.words.length - 1 && take(word => word.startsWith(this.unfinished))) {
                guesses += COST.unfinished;
            } else if (LINKING_WORDS.has(typed)) {
                cost += COST.linkingWord;
            } else if (this.typos && take(word => isTypoOf(typed, word))) {
                guesses += COST.typo;
            } else if (index === 0 && STREET_TYPES.has(typed) && this.words.length > 1) {
                guesses += COST.otherType;
            } else if (!`${line.slice(bar)} `.includes(` ${typed} `)) {
                return undefined;
            }
        }
        if (this.isNameless && left.length > 0) {
            guesses += COST.nameless;
        }
        return {
            id: townCode + line,
            cost: left.reduce((sum, word) => sum + costOfLeavingOut(word), cost + guesses),
            sure: guesses === 0 && !left.some(word => word === keyWord),
        };
    }
}

import {isTypoOf, LINKING_WORDS, spelledOut, STREET_TYPES, wordsOf} from './words';

export interface StreetMatch {
    id: string;
    /** 0 for the very name. */
    cost: number;
    /** Whether it takes no guess: no word completed, corrected or ignored. */
    sure: boolean;
}

const COST = {linkingWord: 0.05, typeLeftOut: 0.1, wordLeftOut: 0.3, unfinished: 0.5, typo: 1, otherType: 1.5};
const MAX_MATCHES_A_TOWN = 24;
const CODE_LENGTH = 5;

const searchable = (text: string): string => wordsOf(text).map(spelledOut).join(' ');

/** "54395 avenue foch |", then the former commune if there is one. Ids sort by town. */
export function streetId(townCode: string, name: string, locality: string | null): string {
    return `${townCode} ${searchable(name)} |${locality ? ` ${searchable(locality)}` : ''}`;
}

export const townCodeOf = (id: string): string => id.slice(0, CODE_LENGTH);

/** The bounds between which a town's ids lie. */
export const idRangeOf = (townCode: string): {from: string; to: string} => ({from: `${townCode} `, to: `${townCode}!`});

/** A town's streets as one text, which is small to keep and quick to scan: a line each, the shortest first. */
export function streetList(ids: string[]): string {
    const lines = ids.map(id => id.slice(CODE_LENGTH)).sort((a, b) => a.length - b.length);
    return ['', ...lines, ''].join('\n');
}

const isTelling = (word: string): boolean => !LINKING_WORDS.has(word) && !STREET_TYPES.has(word);

function costOfLeavingOut(word: string): number {
    return isTelling(word) ? COST.wordLeftOut : STREET_TYPES.has(word) ? COST.typeLeftOut : COST.linkingWord;
}

/** The words typed for a street, ready to be held against street lists. */
export class StreetName {
    private readonly words: string[];
    /** The last word as typed: "mal" may be the start of Malakoff as well as "maréchal". */
    private readonly unfinished: string;
    /** A line that holds none of these cannot match. */
    private readonly clues: string[];

    constructor(
        typed: string[],
        private readonly typos: boolean,
    ) {
        this.words = typed.map(spelledOut);
        this.unfinished = typed.at(-1) ?? '';
        const telling = this.words.filter(isTelling);
        const longest = (telling.length > 0 ? telling : this.words).reduce(
            (a, b) => (b.length >= a.length ? b : a),
            '',
        );
        const half = longest.length >> 1;
        if (typos && longest.length > 3) {
            // One slip leaves one half of a word whole.
            this.clues = [` ${longest.slice(0, half)}`, `${longest.slice(half + 1)} `];
        } else {
            this.clues = [
                ` ${longest}`,
                ...(longest === this.words.at(-1) && longest !== this.unfinished ? [` ${this.unfinished}`] : []),
            ];
        }
    }

    matchesIn(townCode: string, list: string): StreetMatch[] {
        const matches: StreetMatch[] = [];
        for (const clue of this.clues) {
            const enough = matches.length + MAX_MATCHES_A_TOWN;
            for (let at = list.indexOf(clue); at >= 0 && matches.length < enough;) {
                const end = list.indexOf('\n', at);
                const match = this.compare(townCode, list.slice(list.lastIndexOf('\n', at) + 1, end));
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
        const take = (test: (word: string) => boolean): boolean => {
            const index = left.findIndex(test);
            return index >= 0 && left.splice(index, 1).length > 0;
        };
        let cost = 0;
        let guesses = 0;
        let named = false;
        for (const [index, typed] of this.words.entries()) {
            if (take(word => word === typed)) {
                named ||= isTelling(typed);
            } else if (index === this.words.length - 1 && take(word => word.startsWith(this.unfinished))) {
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
        return {
            id: townCode + line,
            cost: left.reduce((sum, word) => sum + costOfLeavingOut(word), cost + guesses),
            sure: guesses === 0 && (named || left.length === 0),
        };
    }
}

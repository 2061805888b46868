import type {Span} from './lexicon';
import type {StreetList} from './streetList';
import {kindOf, LONG_WORD, spelledOut, type WordKind} from './words';

export interface StreetMatch {
    /** Its place in the town's list. */
    street: number;
    /** 0 for the very name. */
    cost: number;
    /** Whether it takes no guess: no word completed, corrected or ignored, and the name's last word typed. */
    sure: boolean;
}

interface TypedWord {
    word: string;
    kind: WordKind;
    /** The last word as typed: "mal" may be the start of Malakoff as well as "maréchal". */
    start?: string;
    /** A linking word may be wrong, and so may the type that starts a name. */
    isNeeded: boolean;
}

/** What a typed word may stand for in one town's lexicon. */
interface Meaning {
    typed: TypedWord;
    same: Span;
    completed: Span;
    misspelt: Span[];
    all: Span[];
    uses: number;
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
const NO_WORD: Span = {from: 0, to: 0};

function costOfLeavingOut(kind: WordKind): number {
    return kind === 'telling' ? COST.wordLeftOut : kind === 'type' ? COST.typeLeftOut : COST.linkingWord;
}

function meaningIn(list: StreetList, typed: TypedWord, typos: boolean): Meaning {
    const {word, start, kind} = typed;
    const found = list.lexicon.startingWith(word);
    const {from, to} = start === word ? found : start ? list.lexicon.startingWith(start) : NO_WORD;
    const resembling =
        typos && kind !== 'linking' ? list.lexicon.resembling(word, word.length >= LONG_WORD - 1 ? 2 : 1) : [];
    const same = {from: found.from, to: found.longer};
    const completed = {from, to};
    const misspelt = resembling.map(index => ({from: index, to: index + 1}));
    const all = [same, completed, ...misspelt];
    return {typed, same, completed, misspelt, all, uses: list.usesOf(all)};
}

/** The words typed for a street, ready to be held against street lists. */
export class StreetName {
    private readonly words: TypedWord[];
    /** A bare "boulevard" is more likely the start of "boulevard Saint-Denis" than any boulevard in that town. */
    private readonly isNameless: boolean;
    /** The words of the street being compared that no typed word has taken yet: the first `leftCount`. */
    private readonly left: number[] = [];
    private leftCount = 0;

    constructor(
        typed: string[],
        private readonly typos: boolean,
    ) {
        this.words = typed.map(spelledOut).map((word, index) => {
            const kind = kindOf(word);
            const isLast = index === typed.length - 1;
            const isNeeded = kind === 'telling' || (kind === 'type' && (index > 0 || isLast));
            return {word, kind, start: isLast ? typed[index] : undefined, isNeeded};
        });
        this.isNameless = !this.words.some(({kind}) => kind === 'telling');
    }

    matchesIn(list: StreetList): StreetMatch[] {
        const meanings: Meaning[] = [];
        let rarest: Meaning | undefined;
        for (const typed of this.words) {
            const meaning = meaningIn(list, typed, this.typos);
            meanings.push(meaning);
            if (typed.isNeeded && meaning.uses <= (rarest?.uses ?? Infinity)) {
                rarest = meaning;
            }
            if (rarest?.uses === 0) {
                return [];
            }
        }
        const candidates = list.holding((rarest ?? (meanings.at(-1) as Meaning)).all);
        const matches: StreetMatch[] = [];
        let street = -1;
        while (matches.length < MAX_MATCHES_A_TOWN && (street = candidates.indexOf(1, street + 1)) >= 0) {
            const match = this.compare(list, street, meanings);
            if (match) {
                matches.push(match);
            }
        }
        return matches;
    }

    /** Takes the first of those words that is left. */
    private take({from, to}: Span): boolean {
        const {left} = this;
        let found = false;
        for (let index = 0; index < this.leftCount; index++) {
            const word = left[index] as number;
            if (found) {
                left[index - 1] = word;
            } else {
                found = word >= from && word < to;
            }
        }
        this.leftCount -= Number(found);
        return found;
    }

    private compare(list: StreetList, street: number, meanings: Meaning[]): StreetMatch | undefined {
        const {words, starts, kinds, bar} = list;
        const {left} = this;
        let keyWord = -1;
        this.leftCount = 0;
        for (let at = starts[street] as number; words[at] !== bar; at++) {
            const word = (left[this.leftCount++] = words[at] as number);
            keyWord = kinds[word] === 'telling' ? word : keyWord;
        }
        let cost = 0;
        let guesses = 0;
        for (const {typed, same, completed, misspelt} of meanings) {
            if (this.take(same)) {
                continue;
            }
            if (this.take(completed)) {
                guesses += COST.unfinished;
            } else if (typed.kind === 'linking') {
                cost += COST.linkingWord;
            } else if (misspelt.some(this.take, this)) {
                guesses += COST.typo;
            } else if (!typed.isNeeded) {
                guesses += COST.otherType;
            } else if (same.from === same.to || !list.localityHolds(street, same.from)) {
                return undefined;
            }
        }
        if (this.isNameless && this.leftCount > 0) {
            guesses += COST.nameless;
        }
        cost += guesses;
        let sure = guesses === 0;
        for (let index = 0; index < this.leftCount; index++) {
            cost += costOfLeavingOut(kinds[left[index] as number] as WordKind);
            sure &&= left[index] !== keyWord;
        }
        return {street, cost, sure};
    }
}

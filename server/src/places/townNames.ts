import {Lexicon} from './lexicon';
import type {Town} from './towns';
import type {TownIndex} from './townTable';
import {LINKING_WORDS, spelledOut, wordsOf} from './words';

/** How much of a name was typed: all of it, its first words, its first letters, or all of it with a slip. */
export type Fit = 'whole' | 'words' | 'letters' | 'typo';

interface Spelling {
    /** Folded, with no space, so that spaces and hyphens do not matter. */
    letters: string;
    /** A bit for each length at which a word ends; none for a mere part of the name, such as "Étienne". */
    wordEnds: number;
    town: TownIndex;
    /** 0 for the name itself, and more for what is further from it. */
    spellingCost: number;
}

const SPELLING_COST = {shortened: 0.6, wordsIgnored: 1.2, former: 2};
const MAX_WORD_END = 30;
const ORDINAL = /(\d) (er|ere|e|em|eme|ieme)\b| arr(ondissement|t)?$/g;

const withoutOrdinal = (words: string[]): string[] =>
    words
        .join(' ')
        .replace(ORDINAL, '$1')
        .replace(/ 0(\d)$/, ' $1')
        .split(' ');
const significant = (words: string[]): string[] => words.filter(word => !LINKING_WORDS.has(word));

function spellingsOf(town: TownIndex, {partOf}: Town, name: string, spellingCost: number): Spelling[] {
    const words = withoutOrdinal(wordsOf(name));
    const short = significant(words);
    const withoutSaint = /^sainte?$/.test(short[0] ?? '') ? short.slice(1) : [];
    const forms: [string[], number][] = [
        [words, 0],
        [LINKING_WORDS.has(words[0] ?? '') ? words.slice(1) : [], SPELLING_COST.shortened],
        [short, SPELLING_COST.shortened],
        [withoutSaint, SPELLING_COST.shortened],
        [partOf ? words.slice(1) : [], SPELLING_COST.shortened],
    ];
    const spellings: Spelling[] = [];
    for (const [form, further] of forms) {
        const letters = form.join('');
        if (letters && !spellings.some(other => other.letters === letters)) {
            let length = 0;
            const wordEnds = form.reduce(
                (ends, word) => ends | (1 << Math.min((length += word.length), MAX_WORD_END)),
                0,
            );
            spellings.push({
                letters,
                wordEnds: form === withoutSaint ? 0 : wordEnds,
                town,
                spellingCost: spellingCost + further,
            });
        }
    }
    return spellings;
}

export type SpellingColumns = {[Field in keyof Spelling]: Spelling[Field][]};

export function spellingColumns(towns: Town[]): SpellingColumns {
    const sorted = towns
        .flatMap((town, index) => [
            ...spellingsOf(index, town, town.name, 0),
            ...(town.former?.names ?? []).flatMap(name => spellingsOf(index, town, name, SPELLING_COST.former)),
        ])
        .sort((a, b) => (a.letters < b.letters ? -1 : 1));
    return {
        letters: sorted.map(({letters}) => letters),
        wordEnds: sorted.map(({wordEnds}) => wordEnds),
        town: sorted.map(({town}) => town),
        spellingCost: sorted.map(({spellingCost}) => spellingCost),
    };
}

/** The letters to look up for typed words. The last may be unfinished: "st" for Strasbourg, "de" for Denis. */
function typedForms(typed: string[]): string[] {
    const words = withoutOrdinal(typed).map(word => (/^ste?$/.test(word) ? spelledOut(word) : word));
    const forms = [words, [...significant(words.slice(0, -1)), ...words.slice(-1)], typed].map(form => form.join(''));
    return [...new Set(forms)].filter(Boolean);
}

type Visitor = (town: TownIndex, fit: Fit, spellingCost: number) => void;

/** Every way to write each town's name, in columns: two letters can start ten thousand of them. */
export class TownNames {
    private readonly lexicon: Lexicon;
    private readonly towns: Uint32Array;
    private readonly wordEnds: Int32Array;
    private readonly spellingCosts: Float64Array;

    constructor({letters, town, wordEnds, spellingCost}: SpellingColumns) {
        this.lexicon = new Lexicon(letters);
        this.towns = new Uint32Array(town);
        this.wordEnds = new Int32Array(wordEnds);
        this.spellingCosts = new Float64Array(spellingCost);
    }

    /** Visits the names that start with the words. */
    startingWith(words: string[], visit: Visitor): void {
        const {towns, wordEnds, spellingCosts} = this;
        let further = 0;
        for (const typed of typedForms(words)) {
            const {from, longer, to} = this.lexicon.startingWith(typed);
            const wordEnd = typed.length < MAX_WORD_END ? 1 << typed.length : 0;
            for (let at = from; at < to; at++) {
                const ends = wordEnds[at] as number;
                const fit = ends !== 0 && at < longer ? 'whole' : ends & wordEnd ? 'words' : 'letters';
                visit(towns[at] as number, fit, (spellingCosts[at] as number) + further);
            }
            further = SPELLING_COST.wordsIgnored;
        }
    }

    /** Visits the names that the words misspell. */
    resembling(words: string[], visit: Visitor): void {
        for (const at of typedForms(words).flatMap(typed => this.lexicon.resembling(typed, 1))) {
            if (this.wordEnds[at] !== 0) {
                visit(this.towns[at] as number, 'typo', this.spellingCosts[at] as number);
            }
        }
    }
}

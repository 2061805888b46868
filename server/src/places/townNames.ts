import {bisect} from './bisect';
import {groupBy} from './grouping';
import type {Town} from './towns';
import {isTypoOf, LINKING_WORDS, spelledOut, wordsOf} from './words';

/** How much of a name was typed: all of it, its first words, its first letters, or all of it with a slip. */
export type Fit = 'whole' | 'words' | 'letters' | 'typo';

export interface Spelling {
    /** Folded, with no space, so that spaces and hyphens do not matter. */
    letters: string;
    /** A bit for each length at which a word ends. */
    wordEnds: number;
    town: Town;
    /** 0 for the name itself, and more for what is further from it. */
    remove: number;
    /** Only a part of the name, such as "Étienne", however much of it is typed. */
    isPart: boolean;
}

const REMOVE = {shortened: 0.6, wordsIgnored: 1.2, former: 2};
const MAX_WORD_END = 30;
const ORDINAL = /(\d) (er|ere|e|em|eme|ieme)\b| arr(ondissement|t)?$/g;

/** A bit for each letter that a word holds. */
function letterSet(letters: string): number {
    let set = 0;
    for (let index = 0; index < letters.length; index++) {
        set |= 1 << letters.charCodeAt(index);
    }
    return set;
}

function differByAtMostTwo(a: number, b: number): boolean {
    const difference = a ^ b;
    const lessOne = difference & (difference - 1);
    return (lessOne & (lessOne - 1)) === 0;
}

const withoutOrdinal = (words: string[]): string[] =>
    words
        .join(' ')
        .replace(ORDINAL, '$1')
        .replace(/ 0(\d)$/, ' $1')
        .split(' ');
const significant = (words: string[]): string[] => words.filter(word => !LINKING_WORDS.has(word));

function spellingsOf(town: Town, name: string, remove: number): Spelling[] {
    const words = withoutOrdinal(wordsOf(name));
    const short = significant(words);
    const withoutSaint = /^sainte?$/.test(short[0] ?? '') ? short.slice(1) : [];
    const forms: [string[], number][] = [
        [words, 0],
        [LINKING_WORDS.has(words[0] ?? '') ? words.slice(1) : [], REMOVE.shortened],
        [short, REMOVE.shortened],
        [withoutSaint, REMOVE.shortened],
        [town.partOf ? words.slice(1) : [], REMOVE.shortened],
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
            spellings.push({letters, wordEnds, town, remove: remove + further, isPart: form === withoutSaint});
        }
    }
    return spellings;
}

/** The letters to look up for typed words. The last may be unfinished: "st" for Strasbourg, "de" for Denis. */
function typedForms(typed: string[]): string[] {
    const words = withoutOrdinal(typed).map(word => (/^ste?$/.test(word) ? spelledOut(word) : word));
    const forms = [words, [...significant(words.slice(0, -1)), ...words.slice(-1)], typed].map(form => form.join(''));
    return [...new Set(forms)].filter(Boolean);
}

type Visitor = (spelling: Spelling, fit: Fit, remove: number) => void;

/** Every way to write each town's name, sorted for look-up. */
export class TownNames {
    private readonly sorted: Spelling[];
    private readonly byLength = new Map<number, {spellings: Spelling[]; letterSets: Int32Array}>();

    constructor(towns: Town[]) {
        this.sorted = towns
            .flatMap(town => [
                ...spellingsOf(town, town.name, 0),
                ...(town.former?.names ?? []).flatMap(name => spellingsOf(town, name, REMOVE.former)),
            ])
            .sort((a, b) => (a.letters < b.letters ? -1 : 1));
        for (const [length, spellings] of groupBy(this.sorted, ({letters}) => [letters.length])) {
            const letterSets = Int32Array.from(spellings, ({letters}) => letterSet(letters));
            this.byLength.set(length, {spellings, letterSets});
        }
    }

    /** Visits the names that start with the words. */
    startingWith(words: string[], visit: Visitor): void {
        for (const [rank, typed] of typedForms(words).entries()) {
            const start = bisect(this.sorted, ({letters}) => letters < typed);
            const end = bisect(this.sorted, ({letters}) => letters < typed || letters.startsWith(typed));
            const wordEnd = typed.length < MAX_WORD_END ? 1 << typed.length : 0;
            for (const spelling of this.sorted.slice(start, end)) {
                const isWhole = spelling.letters.length === typed.length;
                const fit = spelling.isPart
                    ? 'letters'
                    : isWhole
                      ? 'whole'
                      : spelling.wordEnds & wordEnd
                        ? 'words'
                        : 'letters';
                visit(spelling, fit, spelling.remove + (rank > 0 ? REMOVE.wordsIgnored : 0));
            }
        }
    }

    /** Visits the names that the words misspell. */
    resembling(words: string[], visit: Visitor): void {
        for (const typed of typedForms(words)) {
            const typedSet = letterSet(typed);
            for (const length of [typed.length - 1, typed.length, typed.length + 1]) {
                const {spellings = [], letterSets = new Int32Array()} = this.byLength.get(length) ?? {};
                for (let index = 0; index < letterSets.length; index++) {
                    const spelling = differByAtMostTwo(typedSet, letterSets[index] as number) && spellings[index];
                    if (spelling && !spelling.isPart && isTypoOf(typed, spelling.letters)) {
                        visit(spelling, 'typo', spelling.remove);
                    }
                }
            }
        }
    }
}

import {groupBy} from './grouping';
import {Lexicon, type Span} from './lexicon';
import {BAR} from './streetIds';
import {kindOf, type WordKind} from './words';

/** The lists in one array, and where each starts. One more start ends the last. */
function endToEnd(lists: number[][]): [items: Uint32Array, starts: Uint32Array] {
    let end = 0;
    const starts = new Uint32Array([0, ...lists.map(list => (end += list.length))]);
    const items = new Uint32Array(end);
    lists.forEach((list, index) => items.set(list, starts[index]));
    return [items, starts];
}

/** A town's streets, the shortest first. Words are kept as numbers, which are small, and quick to compare. */
export class StreetList {
    readonly lexicon: Lexicon;
    /** Of each word of the lexicon. */
    readonly kinds: WordKind[];
    /** The words of each id, without the town's code. */
    readonly words: Uint32Array;
    readonly starts: Uint32Array;
    readonly bar: number;
    /** The streets that hold each word of the lexicon. */
    private readonly holders: Uint32Array;
    private readonly holderStarts: Uint32Array;

    constructor(
        private readonly townCode: string,
        ids: string[],
    ) {
        const streets = ids.toSorted((a, b) => a.length - b.length).map(id => id.split(' ').slice(1));
        const byWord = groupBy(streets.keys(), street => streets[street] as string[]);
        const distinct = [...byWord.keys()].sort();
        const numbers = new Map(distinct.map((word, index) => [word, index]));
        this.lexicon = new Lexicon(distinct);
        this.kinds = distinct.map(kindOf);
        this.bar = distinct.indexOf(BAR);
        [this.words, this.starts] = endToEnd(streets.map(words => words.map(word => numbers.get(word) as number)));
        [this.holders, this.holderStarts] = endToEnd(distinct.map(word => byWord.get(word) as number[]));
    }

    /** An estimate, for the cache. */
    get bytes(): number {
        return 2000 + 60 * this.kinds.length + 2 * this.words.byteLength + this.starts.byteLength;
    }

    /** How many times the words are used. */
    usesOf(spans: Span[]): number {
        const {holderStarts} = this;
        return spans.reduce(
            (sum, {from, to}) => sum + (holderStarts[to] as number) - (holderStarts[from] as number),
            0,
        );
    }

    /** A flag for each street, set where it holds one of the words. */
    holding(spans: Span[]): Uint8Array {
        const {holders, holderStarts} = this;
        const flags = new Uint8Array(this.starts.length - 1);
        for (const {from, to} of spans) {
            for (let at = holderStarts[from] as number; at < (holderStarts[to] as number); at++) {
                flags[holders[at] as number] = 1;
            }
        }
        return flags;
    }

    hasLocality(street: number): boolean {
        return this.words[(this.starts[street + 1] as number) - 1] !== this.bar;
    }

    localityHolds(street: number, word: number): boolean {
        let at = (this.starts[street + 1] as number) - 1;
        while (this.words[at] !== this.bar && this.words[at] !== word) {
            at--;
        }
        return this.words[at] === word;
    }

    idOf(street: number): string {
        let id = this.townCode;
        for (let at = this.starts[street] as number; at < (this.starts[street + 1] as number); at++) {
            id += ` ${this.lexicon.words[this.words[at] as number]}`;
        }
        return id;
    }
}

import {bisect} from './bisect';
import {isTypoOf} from './words';

/** The words from the index `from` up to `to`. */
export interface Span {
    from: number;
    to: number;
}

/** A bit for each letter that a word holds. */
function letterSet(letters: string): number {
    let set = 0;
    for (let index = 0; index < letters.length; index++) {
        set |= 1 << letters.charCodeAt(index);
    }
    return set;
}

function withoutTwoBits(set: number): number {
    const lessOne = set & (set - 1);
    return lessOne & (lessOne - 1);
}

/** Sorted words, known by their index, and found by their start or by a misspelling. */
export class Lexicon {
    private byLength: {indexes: Uint32Array; letterSets: Int32Array} | undefined;

    constructor(readonly words: readonly string[]) {}

    /** Those before `longer` are `start` itself. */
    startingWith(start: string): Span & {longer: number} {
        const {words} = this;
        const from = bisect(words, word => word < start);
        let longer = from;
        while (words[longer] === start) {
            longer++;
        }
        const hasLonger = words[longer]?.startsWith(start);
        return {from, longer, to: hasLonger ? bisect(words, word => word < start || word.startsWith(start)) : longer};
    }

    /** The words that `typed` misspells, the shortest first. Looking for two wrong letters lets many more be compared. */
    resembling(typed: string, wrongLetters: 1 | 2): number[] {
        const {words} = this;
        const {indexes, letterSets} = (this.byLength ??= this.sortByLength());
        const firstOfLength = (length: number): number =>
            bisect(indexes, index => (words[index] as string).length < length);
        const typedSet = letterSet(typed);
        const found: number[] = [];
        for (let at = firstOfLength(typed.length - 1), end = firstOfLength(typed.length + 2); at < end; at++) {
            // A wrong letter puts one letter in the set, and takes one out.
            const unexplained = withoutTwoBits(typedSet ^ (letterSets[at] as number));
            if (unexplained === 0 || (wrongLetters === 2 && withoutTwoBits(unexplained) === 0)) {
                const index = indexes[at] as number;
                if (isTypoOf(typed, words[index] as string)) {
                    found.push(index);
                }
            }
        }
        return found;
    }

    private sortByLength(): NonNullable<Lexicon['byLength']> {
        const lengths = this.words.map(word => word.length);
        const order = [...lengths.keys()].sort((a, b) => (lengths[a] as number) - (lengths[b] as number));
        return {
            indexes: new Uint32Array(order),
            letterSets: new Int32Array(order.map(index => letterSet(this.words[index] as string))),
        };
    }
}

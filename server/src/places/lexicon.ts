import {bisect} from '../bisect';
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

/** A misspelling is within 1 of its word on this scale, since no slip adds or removes a digit. */
const shapeOf = (word: string): number => (/\d/.test(word) ? word.length + 1000 : word.length);

/** Sorted words, known by their index, and found by their start or by a misspelling. */
export class Lexicon {
    private byShape: {shapes: Uint16Array; indexes: Uint32Array; letterSets: Int32Array} | undefined;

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

    /** The words that `typed` misspells. Looking for two wrong letters lets many more be compared. */
    resembling(typed: string, wrongLetters: 1 | 2): number[] {
        const {words} = this;
        const {shapes, indexes, letterSets} = (this.byShape ??= this.sortByShape());
        const firstOfShape = (shape: number): number => bisect(shapes, other => other < shape);
        const shape = shapeOf(typed);
        const typedSet = letterSet(typed);
        const found: number[] = [];
        for (let at = firstOfShape(shape - 1), end = firstOfShape(shape + 2); at < end; at++) {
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

    private sortByShape(): NonNullable<Lexicon['byShape']> {
        const shapes = this.words.map(shapeOf);
        const order = [...shapes.keys()].sort((a, b) => (shapes[a] as number) - (shapes[b] as number));
        return {
            shapes: new Uint16Array(shapes).sort(),
            indexes: new Uint32Array(order),
            letterSets: new Int32Array(order.map(index => letterSet(this.words[index] as string))),
        };
    }
}

import {distance} from 'fastest-levenshtein';
import {foldedWords} from '../folding';
import {LABELS} from './labels';
import {answersWish, readWish} from './wish';
import {marked, singularOf} from './words';

/** In a shorter word, one wrong letter makes another dish. */
const MIN_LETTERS = 4;
const LONG_WORD = 8;

const LABEL_WORDS = LABELS.map(({words}) => words.map(marked).join('')).join('|');

const sortedLetters = (word: string): string => [...word].sort().join('');

/** Two letters that changed places count as one slip, and a plural as none. */
function slipsBetween(typed: string, meant: string): number {
    const [one, other] = [typed, meant].map(singularOf) as [string, string];
    const edits = Math.min(distance(typed, meant), distance(one, other));
    return edits === 2 && sortedLetters(one) === sortedLetters(other) ? 1 : edits;
}

/** Of the words that start like the typed one, the closest, then the commonest. */
function likelyWord(typed: string, texts: readonly string[]): string | undefined {
    // Four letters are only taken for a longer word: "piza", but not "porc" for "port".
    const [least, most] = [Math.max(MIN_LETTERS + 1, typed.length - 2), typed.length + 2];
    const alike = new RegExp(`${marked(typed.charAt(0))}[a-z]{${least - 1},${most - 1}}(?![a-z])`, 'g');
    const uses = new Map<string, number>();
    for (const word of texts.concat(LABEL_WORDS).join('|').match(alike) ?? []) {
        uses.set(word, (uses.get(word) ?? 0) + 1);
    }
    return [...uses]
        .map(([word, count]) => ({word: word.toLowerCase(), count, slips: slipsBetween(typed, word.toLowerCase())}))
        .filter(({slips}) => slips <= (typed.length >= LONG_WORD ? 2 : 1))
        .sort((a, b) => a.slips - b.slips || b.count - a.count || (a.word < b.word ? -1 : 1))[0]?.word;
}

/** For a wish that none of these searchable texts answers: the same without its slips, if one then does. */
export function correctWish(typed: string, texts: readonly string[]): string | undefined {
    const isAnswered = (text: string): boolean => {
        const wish = readWish(text);
        return texts.some(each => answersWish(each, wish));
    };
    const words = foldedWords(typed);
    const mayBeSlip = (word: string): boolean =>
        /^[a-z]+$/.test(word) && word.length >= MIN_LETTERS && (words.length === 1 || !isAnswered(word));
    const corrected = words.map(word => (mayBeSlip(word) && likelyWord(word, texts)) || word).join(' ');
    return corrected !== words.join(' ') && isAnswered(corrected) ? corrected : undefined;
}

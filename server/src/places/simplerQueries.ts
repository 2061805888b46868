import {isPostcode} from './query';
import {LINKING_WORDS, spelledOut, STREET_TYPES, wordsOf} from './words';

const INSIDE_A_BUILDING =
    / (bat|batiment|esc|escalier|etage|appt|bp|cs) (\d+|[a-z]( \d{1,2}(?= (?!(er|e|eme) etage)))?)(?= |$)| \d{1,2} (er|e|eme) etage/g;
const HOUSE_NUMBER_END = /(\b\d{1,4}( (bis|ter|[a-z]))?)?$/;
const MAX_TOWN_WORDS = 9;

const isStreetType = (word: string): boolean => STREET_TYPES.has(spelledOut(word));

/** The text from each street that it may name, with its number: what stands before is a zone, a building or a name. */
export function withoutExtraLines(text: string): string[] {
    const words = wordsOf(text);
    const fromStreets = words.flatMap((word, at) => {
        const number = HOUSE_NUMBER_END.exec(words.slice(0, at).join(' '))?.[0];
        return isStreetType(word)
            ? ` ${number} ${words.slice(at).join(' ')}`.replace(INSIDE_A_BUILDING, '').trim()
            : [];
    });
    return fromStreets.filter(each => each !== words.join(' ')).slice(0, 2);
}

/** What to try for an address that names nothing as it stands. People often give the next town's postcode. */
export function simplerAddresses(text: string): string[] {
    const shorter = withoutExtraLines(text);
    const withoutPostcodes = [text, ...shorter].map(wordsOf).flatMap(words => {
        const at = words.findIndex(word => isPostcode(word));
        // Only a town's name can stand in for it.
        return at > 0 && at < words.length - 1 ? words.toSpliced(at, 1).join(' ') : [];
    });
    return [...shorter, ...withoutPostcodes];
}

/** The ends of an address that may be its town, longest first. In "rue de Nancy", Nancy is not. */
export function townsEndingAddress(text: string): string[] {
    const words = wordsOf(text);
    const typeAt = words.findIndex(isStreetType);
    const first = Math.max(typeAt + 2, words.length - MAX_TOWN_WORDS);
    const ends = words.flatMap((_, at) =>
        at >= first && !LINKING_WORDS.has(words[at - 1] ?? '') ? words.slice(at).join(' ') : [],
    );
    return typeAt < 0 && !/^\d{1,4}$/.test(words[0] ?? '') ? [] : [...ends, ...words.filter(word => isPostcode(word))];
}

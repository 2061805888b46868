import {foldedWords} from '../folding';

/** How cooks and diners shorten or respell a word. Both a dish's name and a wish are read through this. */
const FULL_FORMS = new Map(
    Object.entries({
        barbecue: 'bbq',
        bolognaise: 'bolo bolognese',
        carbonara: 'carbo',
        chipolata: 'chipo',
        chocolat: 'choc choco',
        choux: 'chx',
        fromage: 'fge',
        mayonnaise: 'mayo',
        mozzarella: 'mozza',
        'pomme de terre': 'pdt',
        saint: 'st',
        sainte: 'ste',
        sauce: 'sce',
        tajine: 'tagine',
        vinaigrette: 'vgte',
    }).flatMap(([full, shorts]) =>
        shorts.split(' ').flatMap(short => [short, `${short}s`].map(form => [form, full.split(' ')] as const)),
    ),
);

/** They add nothing to a wish. "The" is not among them, since it is also tea. */
export const SMALL_WORDS: ReadonlySet<string> = new Set(
    [
        'a au aux avec d de des du en et l la le les un une',
        'je j veux voudrais envie manger cuisine restaurant resto',
        'an and of some with i want food',
    ].flatMap(words => words.split(' ')),
);

/** Without its last letter, each of these is another word: "pâtes" is not "pâté". */
const NOT_PLURALS = new Set(['pates', 'mais', 'cassis', 'gras', 'frais', 'pois', 'sans', 'sous']);

export function inFull(word: string): string[] {
    // "Stjacques": no word starts with these letters.
    return FULL_FORMS.get(word) ?? (/^st[^aeiouyr]../.test(word) ? ['saint', word.slice(2)] : [word]);
}

export function fullWords(text: string): string[] {
    return foldedWords(text).flatMap(inFull);
}

export function singularOf(word: string): string {
    return word.length < 4 || NOT_PLURALS.has(word) ? word : word.replace(/([^s])[sx]$/, '$1');
}

/** The word with and without the marks of a plural or a feminine, in French or in English. */
export function baseForms(word: string): string[] {
    const singular = singularOf(word);
    return [
        ...new Set([word, singular, singular.replace(/(..(?:e|o|ch|sh))e$/, '$1'), word.replace(/(..)ies$/, '$1y')]),
    ];
}

/**
 * Marks where a word starts, so that "Riz" is not found in "Chorizo": by a capital, which lets words follow one another
 * with no space, or by a space where the word starts with no Latin letter.
 */
export function marked(word: string): string {
    const initial = word.charAt(0);
    return initial >= 'a' && initial <= 'z' ? initial.toUpperCase() + word.slice(1) : ` ${word}`;
}

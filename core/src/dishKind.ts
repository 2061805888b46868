import {fullWords, singularOf, SMALL_WORDS} from './wishes/words';

/** Cuts, servings and praise. They say nothing of what the dish is. */
const VAGUE_WORDS: ReadonlySet<string> = new Set(
    [
        'aiguillette aile blanc carre coeur cote cuisse darne dos emince epaule escalope filet hache jarret joue noix',
        'pave piece roti saute supreme tranche',
        'assiette assortiment bol cassolette duo formule menu plat poelee specialite suggestion trio',
        'bio chef choix demi frais grand grande jour maison marche moment notre petit petite selon veritable',
        'daily day dish special the today s',
    ].flatMap(words => words.split(' ').map(singularOf)),
);

/** "Pad thaï", "bò bún" and "Saint-Jacques" are named by two words. */
const FIRST_HALVES: ReadonlySet<string> = new Set(['bo', 'faux', 'fruit', 'pad', 'pomme', 'pot', 'saint']);

/**
 * What a dish is, by the first telling word of its name: "Tajine de poulet" is `tajine`, and both "Dos de cabillaud" and
 * "Cabillaud rôti" are `cabillaud`. Empty for a name that tells nothing, such as "Plat du jour".
 */
export function dishKind(name: string): string {
    const [first = '', second = ''] = fullWords(name)
        .filter(word => !SMALL_WORDS.has(word) && !/\d/.test(word))
        .map(singularOf)
        .filter(word => !VAGUE_WORDS.has(word));
    return FIRST_HALVES.has(first) ? `${first} ${second}` : first;
}

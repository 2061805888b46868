import {en, fr} from '../texts/vocabulary';
import {baseForms, fullWords} from './words';

const GROUPS = ['cuisine', 'atmosphere', 'dishTag', 'diet', 'service'] as const;

/** A cuisine, an atmosphere, a dish type, a diet or a service. */
export type LabelKey = {[Group in (typeof GROUPS)[number]]: keyof (typeof en)[Group]}[(typeof GROUPS)[number]];

/** What people say besides the labels. */
const OTHER_NAMES: Partial<Record<LabelKey, string[]>> = {
    asian: ['asiat'],
    creperie: ['crêpe'],
    family: ['famille', 'familial'],
    greek: ['grecque'],
    japanese: ['jap'],
    maghrebi: ['marocain', 'algérien', 'tunisien', 'moroccan'],
    pizza: ['pizzeria'],
    thai: ['thaïlandais'],
    turkish: ['turque'],
    vietnamese: ['viet'],
    vegetarian: ['végé', 'veggie', 'sans viande', 'no meat'],
    vegan: ['végane', 'végétalien'],
    noPork: ['pork free'],
    noGluten: ['gluten free'],
    noMilk: ['sans lactose', 'no dairy', 'dairy free', 'lactose free'],
    noNuts: ['sans noix', 'nut free'],
    mealVouchers: ['ticket restaurant', 'ticket resto'],
    takeaway: ['emporter', 'take away'],
    wheelchair: ['fauteuil roulant', 'accessible', 'pmr', 'wheelchair'],
};

/** With fewer, "pois" would be the start of "poisson". */
const MIN_UNFINISHED_LETTERS = 5;

export const LABELS: {key: LabelKey; words: string[]}[] = [
    ...[en, fr].flatMap(texts => GROUPS.flatMap(group => Object.entries(texts[group]))),
    ...Object.entries(OTHER_NAMES).flatMap(([key, names]) => names.map(name => [key, name] as const)),
].map(([key, name]) => ({key: key as LabelKey, words: fullWords(name)}));

function isFormOf(typed: string, word: string): boolean {
    const bases = baseForms(word);
    // "Italienne", "japonaise".
    return baseForms(typed).some(form =>
        [form, form.replace(/e$/, ''), form.replace(/ne$/, '')].some(each => bases.includes(each)),
    );
}

/** The longest label that these words start with. The last word of a wish may be unfinished. */
export function labelsAtStart(typed: string[]): {keys: LabelKey[]; length: number} {
    const start = typed[0]?.slice(0, 3) ?? '';
    const found = LABELS.filter(
        ({words}) =>
            words[0]?.startsWith(start) &&
            words.every((word, index) => {
                const own = typed[index];
                const mayBeUnfinished = index === typed.length - 1 && typed.join('').length >= MIN_UNFINISHED_LETTERS;
                return own !== undefined && (isFormOf(own, word) || (mayBeUnfinished && word.startsWith(own)));
            }),
    );
    const length = Math.max(0, ...found.map(({words}) => words.length));
    return {keys: [...new Set(found.filter(({words}) => words.length === length).map(({key}) => key))], length};
}

import {fold} from '@dailymenu/core/folding';
import {en, fr} from '@dailymenu/core/texts/vocabulary';
import {ATMOSPHERES, CUISINES, type Atmosphere, type Cuisine} from '@dailymenu/core/vocabulary';
import {LRUCache} from 'lru-cache';

/** OpenStreetMap's values and everyday words, besides the app's own keys and labels. */
const CUISINE_SYNONYMS: Partial<Record<Cuisine, string>> = {
    french: 'brasserie, bistro, bistrot, traditional, traditionnel, traditionnelle, gastronomique',
    regional:
        'local, terroir, breton, bretonne, alsatian, alsacien, alsacienne, basque, corsican, corse, savoy, savoyard, ' +
        'lyonnais, bouchon, provençal, auvergnat, fondue, raclette',
    creperie: 'crepe, pancake, savory_pancakes, galette',
    seafood: 'fish, poisson, shellfish, oyster, huître, mussel, moule, fish_and_chips',
    grill: 'steak_house, steakhouse, steak, barbecue, bbq, rôtisserie',
    burger: 'hamburger',
    salad: 'saladerie, poke',
    italian: 'italienne, pasta, pâtes',
    pizza: 'pizzeria, italian_pizza',
    spanish: 'tapas, paella',
    greek: 'grecque',
    turkish: 'turque, kebab, kurdish',
    maghrebi:
        'moroccan, marocain, algerian, algérien, algérienne, tunisian, tunisien, tunisienne, berber, berbère, couscous',
    african: 'senegalese, sénégalais, ethiopian, éthiopien, éthiopienne, ivorian, cameroonian',
    indian: 'indienne, pakistani, pakistanais',
    japanese: 'sushi, ramen',
    korean: 'coréenne',
    thai: 'thaïlandais',
    vietnamese: 'vietnamienne',
    asian: 'noodle, wok, cambodian, cambodgien, laotian, tibetan, nepalese, indonesian',
    mexican: 'tex-mex',
    world:
        'international, fusion, american, américain, caribbean, creole, antillais, brazilian, peruvian, argentinian, ' +
        'latin_american, german, russian, middle_eastern, oriental, arab, persian, mediterranean, méditerranéen',
};

const ATMOSPHERE_SYNONYMS: Partial<Record<Atmosphere, string>> = {
    afterwork: 'after-work',
    trendy: 'tendance',
    cosy: 'cozy, chaleureux, chaleureuse',
    family: 'famille, familial',
    business: "déjeuner d'affaires",
};

/** "Cuisine française" and "Français" are one word, as are "crêpe" and "crêpes". */
function stem(label: string): string {
    return fold(label)
        .replace(/^(cuisine|restaurant) | (cuisine|food)$/, '')
        .replace(/s?e?s?$/, '');
}

/** Gives the values that a cell names, such as "pizza;italian" or "Pizza, Italien". */
function labelReader<Value extends string>(
    values: readonly Value[],
    ...labels: Partial<Record<Value, string>>[]
): (cell: string) => Value[] {
    const byStem = new Map(
        values.flatMap(value =>
            [value, ...labels.flatMap(each => each[value]?.split(', ') ?? [])].map(label => [stem(label), value]),
        ),
    );
    const known = new LRUCache<string, Value[]>({
        max: 1000,
        memoMethod: cell => [...new Set(cell.split(/[;,/|+&\n]| et /).flatMap(label => byStem.get(stem(label)) ?? []))],
    });
    return cell => known.memo(cell);
}

export const cuisinesIn = labelReader(CUISINES, en.cuisine, fr.cuisine, CUISINE_SYNONYMS);
export const atmospheresIn = labelReader(ATMOSPHERES, en.atmosphere, fr.atmosphere, ATMOSPHERE_SYNONYMS);

const YES = /^(yes|y|oui|o|true|vrai|1|x|only|designated)\b/;
const NO = /^(no|n|non|false|faux|0)$/;
const OUTDOOR_PLACE = /^(terrace|terrasse|sidewalk|pedestrian zone|street|garden|patio|roof|balcony|parklet|beach)\b/;

export const isYes = (cell: string): boolean => cell !== '' && YES.test(fold(cell));
export const isNo = (cell: string): boolean => cell !== '' && NO.test(fold(cell));

/** OpenStreetMap's `outdoor_seating` may say where the tables are, in place of "yes". */
export function hasTerrace(cell: string): boolean | undefined {
    return isNo(cell) ? false : isYes(cell) || OUTDOOR_PLACE.test(fold(cell)) || undefined;
}

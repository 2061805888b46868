// The menus were written for this test, in the shapes of messages, posts and slates.
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {realData} from '../../server/test/support/commands';
import {fold} from '../src/folding';
import {readPastedMenu} from '../src/pasting/menu';

const dishesIn = text =>
    readPastedMenu(text).dishes.map(
        ({type, name, supplement}) => `${type ?? '?'}: ${name}${supplement ? ` +${supplement}` : ''}`,
    );

test.each([
    [
        'a post with emoji, a greeting and prices',
        `Le Petit Zinc
🍽️ MENU DU JOUR – Mardi 9 mars 🍽️
Bonjour à tous !

🥗 𝗘𝗻𝘁𝗿𝗲́𝗲𝘀 :
👉🏼 Velouté de potimarron
ou
👉🏼 Œuf mayo

*Nos plats au choix*
• Blanquette de veau, riz pilaf
• OU Entrecôte frites (suppl. 4,50€)

~ Desserts ~
1️⃣ Tarte Tatin
2️⃣ Dessert du jour

Entrée + plat ou plat + dessert : 15€50
Menu complet 19 €
Plat seul : 12,50€
Réservations au 04 65 71 12 34 📞
#faitmaison #lyon`,
        [
            'starter: Velouté de potimarron',
            'starter: Œuf mayo',
            'main: Blanquette de veau, riz pilaf',
            'main: Entrecôte frites +4.5',
            'dessert: Tarte Tatin',
            'dessert: Dessert du jour',
        ],
        {price: 19, formulaPrice: 15.5, formulaKind: 'either', mainPrice: 12.5},
    ],
    [
        'a message with a heading on each line',
        'Entrée : poireaux vinaigrette\r\nPlat du jour - Quenelle ou Andouillette +2€\r\nDessert: glace vanille ou café\r\nBoisson : 1/4 de vin\r\n14,50 €\r\nBon appétit !',
        [
            'starter: Poireaux vinaigrette',
            'main: Quenelle',
            'main: Andouillette +2',
            'dessert: Glace vanille ou café',
            'drink: 1/4 de vin',
        ],
        {price: 14.5},
    ],
    [
        'an English slate with a price for each dish',
        "Today's specials\nSTARTERS\n1. Leek soup ........ 6.50\nMain courses\n- Fish and chips – €14\nserved with mushy peas\n- Steak pie (16.50€)\nTo finish\nApple crumble\n€6\n2 courses €18 / 3 courses €22",
        [
            'starter: Leek soup',
            'main: Fish and chips served with mushy peas',
            'main: Steak pie +2.5',
            'dessert: Apple crumble',
        ],
        {price: 22, formulaPrice: 18, formulaKind: null, mainPrice: 14},
    ],
    [
        'headings in both languages, one with a price',
        'Entrées / Starters\n6 huîtres\nPLAT DU JOUR 11€\nPLAT DE CÔTES OU JARRET\nFromages et desserts\nFromage\nEntrée/Plat 14€ - Plat/Dessert 14€ - Entrée/Plat/Dessert 17€',
        ['starter: 6 huîtres', 'main: PLAT DE CÔTES OU JARRET', 'dessert: Fromage'],
        {price: 17, formulaPrice: 14, formulaKind: 'either', mainPrice: 11},
    ],
    [
        'three blocks',
        'Formule du midi à 16 euros\nSalade lyonnaise\n***\nTablier de sapeur ou\nGâteau de foie\n\n\nÎle flottante',
        ['starter: Salade lyonnaise', 'main: Tablier de sapeur', 'main: Gâteau de foie', 'dessert: Île flottante'],
        {price: 16},
    ],
    [
        'initials, and prices under what they buy',
        'En entrée\nTerrine\nEn plat\nBavette sup 2€\nCabillaud\nE+P ou P+D 15,90€\nEntrée + Plat + Dessert\n18,90€',
        ['starter: Terrine', 'main: Bavette +2', 'main: Cabillaud'],
        {price: 18.9, formulaPrice: 15.9, formulaKind: 'either'},
    ],
    [
        'rows of a spreadsheet',
        'Entrée\tRadis\t4€\nPlat\tAligot\t12€',
        ['starter: Radis', 'main: Aligot'],
        {mainPrice: 12},
    ],
    [
        'a last dish that reads like a heading',
        'Velouté\n—\nSauté de porc\n—\nFromage ou dessert\nOnly €15!',
        ['starter: Velouté', 'main: Sauté de porc', 'dessert: Fromage ou dessert'],
        {price: 15},
    ],
    ['bare lines', 'Pizza 4 fromages\nBò bún\nCafé', ['?: Pizza 4 fromages', '?: Bò bún', '?: Café'], {}],
    ['dishes above the only heading', 'Aligot\nDesserts\nFlan', ['?: Aligot', 'dessert: Flan'], {}],
])('%s', (_name, text, dishes, prices) => {
    expect(dishesIn(text)).toEqual(dishes);
    expect(readPastedMenu(text).prices).toEqual(prices);
});

test('what is no dish is handed back', () => {
    expect(readPastedMenu('Chez Odile\nMardi 9 mars\nEntrées\nRadis\n04.65.71.12.34').leftOut).toEqual([
        'Chez Odile',
        'Mardi 9 mars',
        '04.65.71.12.34',
    ]);
});

test('any text gives names of one line, with no control character', () => {
    const piece = fc.oneof(
        fc.string({unit: 'grapheme'}),
        fc.constantFrom('\n', ' ou ', 'Plat : ', '12€', '+', '(', '\t', '\0'),
    );
    const text = fc.array(piece, {maxLength: 30}).map(pieces => pieces.join(''));
    fc.assert(
        fc.property(text, pasted => readPastedMenu(pasted).dishes.every(({name}) => /^\P{Cc}+$/u.test(name))),
        {seed: 1, numRuns: 300},
    );
});

const REAL_DISHES = realData('dishes-nantes.csv');

test.skipIf(!REAL_DISHES)(
    '99 real dish names in 100 come through a bullet, an emoji and a price with every word',
    () => {
        const rows = Papa.parse<any>(readFileSync(REAL_DISHES!, 'utf8'), {header: true, skipEmptyLines: true}).data;
        const names = [...new Set<string>(rows.map(row => row.Plat))];
        const changed = names.filter(name => {
            const {dishes} = readPastedMenu(`Plats\nAligot\n- 🍲 ${name} ... 12,50 €`);
            return dishes.length !== 2 || fold(dishes[1].name) !== fold(name);
        });

        expect(changed.length).toBeLessThan(names.length / 100);
    },
);

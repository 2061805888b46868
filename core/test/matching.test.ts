import {expect, test} from 'vitest';
import {countCards, toRecords} from '../src/cardSearch';
import {anyOf} from '../src/filterKinds';
import {FILTER_NAMES} from '../src/filters';
import {fold} from '../src/folding';
import {Matcher} from '../src/matching';
import {priceThatFits} from '../src/prices';

const restaurant: any = {
    name: 'Chez Léon',
    cuisines: ['french', 'world'],
    services: [],
    atmospheres: ['terrace'],
    avgLunchMinutes: 20,
};
const menu: any = {
    price: 19.9,
    formulaPrice: null,
    mainPrice: null,
    courses: [
        {type: 'main', name: 'Bœuf au chorizo', dishTags: ['meat']},
        {type: 'dessert', name: 'Crème brûlée', dishTags: ['vegetarian']},
    ],
};
const CENTRE = {lat: 0, lon: 0, radiusKm: 2};
const cardAt = (metres, someMenu = menu) => ({
    restaurant: {...restaurant, lat: metres / 111_195, lon: 0},
    menu: someMenu,
});

function failedBy(card, filters) {
    const [failing] = new Matcher(filters).failing(toRecords([card], CENTRE));
    return FILTER_NAMES.filter((_, position) => failing & (1 << position));
}

test.each([
    ['Bœuf  à l’ÉTOUFFÉE !', 'boeuf a l etouffee'],
    ['ŒUFS, Lætitia', 'oeufs laetitia'],
    ['Cre\u0300me', 'creme'],
    ['Phở 寿司 №5', 'pho 寿司 no5'],
    ['…', ''],
])('"%s" folds to "%s"', (text, folded) => {
    expect(fold(text)).toBe(folded);
});

test.each<[any, string[]]>([
    [{}, []],
    [{cuisines: [], maxPrice: null, readyWithin: null, text: ' '}, []],
    [{cuisines: ['thai', 'world']}, []],
    [{cuisines: ['thai'], atmospheres: ['quiet']}, ['cuisines', 'atmospheres']],
    [{dishTags: ['vegetarian']}, []],
    [{dishTags: ['vegetarian'], mainOnly: true}, ['dishTags']],
    [{maxPrice: 19.9, readyWithin: 30}, []],
    [{maxPrice: 19.89, readyWithin: 29}, ['maxPrice', 'readyWithin']],
    [{maxPrice: 0}, ['maxPrice']],
    [{text: 'boeuf'}, []],
    [{text: 'LEON creme brul'}, []],
    [{text: 'riz'}, ['text']],
    [{text: 'boeuf carottes'}, ['text']],
])('at 800 m, %j fails %j', (filters, failing) => {
    expect(failedBy(cardAt(800), filters)).toEqual(failing);
});

test('without a menu, a restaurant can meet every filter but a dish or a price', () => {
    const failing = filters => failedBy(cardAt(0, null), filters);

    expect(failing({cuisines: ['french'], atmospheres: ['terrace'], readyWithin: 30})).toEqual([]);
    expect(failing({dishTags: ['meat'], maxPrice: 500})).toEqual(['dishTags', 'maxPrice']);
});

test('a menu that fails one filter counts in that filter alone', () => {
    const {total, cuisines, atmospheres, dishTags, readyWithin} = countCards([cardAt(800)], {
        ...CENTRE,
        filters: {cuisines: ['thai']},
    });

    expect([total, cuisines]).toEqual([0, {french: 1, world: 1}]);
    expect([atmospheres, dishTags, readyWithin]).toEqual([{}, {}, {}]);
});

test('the ways out of an empty list are a wider radius, a larger budget or one filter less', () => {
    const cards = [cardAt(2000), cardAt(3001, {...menu, price: 15})];

    const {radiusKm, maxPrice, without, unfiltered} = countCards(cards, {
        ...CENTRE,
        filters: {maxPrice: 15, atmospheres: ['terrace']},
    });

    expect({radiusKm, maxPrice, without, unfiltered}).toEqual({
        radiusKm: {5: 1, 10: 1},
        maxPrice: {20: 1, 25: 1, 30: 1},
        without: {maxPrice: 1},
        unfiltered: 1,
    });
});

test('a vocabulary that outgrows its mask is refused where it is declared', () => {
    const declare = size =>
        anyOf(
            Array.from({length: size}, (_, number) => `v${number}`),
            {read: () => []},
        );

    expect(declare(31).options).toHaveLength(31);
    expect(() => declare(32)).toThrow('A mask holds 31 values');
});

test.each<[any, any]>([
    [{maxPrice: 20}, {field: 'price', euros: 19.9}],
    [{maxPrice: 15}, undefined],
    [
        {maxPrice: 15, anyPrice: true},
        {field: 'formulaPrice', euros: 15},
    ],
    [
        {maxPrice: 12, anyPrice: true},
        {field: 'mainPrice', euros: 11},
    ],
])('under %j, a card names %j', (budget, named) => {
    expect(priceThatFits({price: 19.9, formulaPrice: 15, mainPrice: 11}, budget)).toEqual(named);
});

import {expect, test} from 'vitest';
import {fold} from '../src/folding';
import {failingGroups, GROUP, prepareFilter, toMatchRecord} from '../src/matching';
import {AlternativesTally, CountsTally} from '../src/tally';

const restaurant: any = {
    name: 'Chez Léon',
    cuisines: ['french', 'world'],
    atmospheres: ['terrace'],
    avgLunchMinutes: 20,
};
const menu: any = {
    price: 19.9,
    courses: [
        {type: 'main', name: 'Bœuf au chorizo', dishTags: ['meat']},
        {type: 'dessert', name: 'Crème brûlée', dishTags: ['vegetarian']},
    ],
};
const record = toMatchRecord(restaurant, menu);

test.each([
    ['Bœuf  à l’ÉTOUFFÉE !', 'boeuf a l etouffee'],
    ['ŒUFS, Lætitia', 'oeufs laetitia'],
    ['Cre\u0300me', 'creme'],
    ['Phở 寿司 №5', 'pho 寿司 no5'],
    ['…', ''],
])('"%s" folds to "%s"', (text, folded) => {
    expect(fold(text)).toBe(folded);
});

test.each<[any, number]>([
    [{}, 0],
    [{cuisines: [], maxPrice: null, readyWithin: null, text: ' ? '}, 0],
    [{cuisines: ['thai', 'world']}, 0],
    [{cuisines: ['thai'], atmospheres: ['quiet']}, GROUP.cuisines | GROUP.atmospheres],
    [{dishTags: ['vegetarian']}, 0],
    [{dishTags: ['vegetarian'], mainOnly: true}, GROUP.dishTags],
    [{maxPrice: 19.9, readyWithin: 30}, 0],
    [{maxPrice: 19.89, readyWithin: 29}, GROUP.maxPrice | GROUP.readyWithin],
    [{maxPrice: 0}, GROUP.maxPrice],
    [{text: 'boeuf'}, 0],
    [{text: 'LEON creme brul'}, 0],
    [{text: 'riz'}, GROUP.text],
    [{text: 'boeuf carottes'}, GROUP.text],
])('at 800 m, %j fails the groups %i', (filters, failing) => {
    expect(failingGroups(record, 800, prepareFilter(filters))).toBe(failing);
});

test('without a menu, a restaurant can meet every filter but a dish or a price', () => {
    const failing = filters => failingGroups(toMatchRecord(restaurant, null), 0, prepareFilter(filters));

    expect(failing({cuisines: ['french'], atmospheres: ['terrace'], readyWithin: 30})).toBe(0);
    expect(failing({dishTags: ['meat'], maxPrice: 500})).toBe(GROUP.dishTags | GROUP.maxPrice);
});

test('a menu that fails one group counts in that group alone', () => {
    const tally = new CountsTally({cuisines: ['thai']});

    expect([tally.add(record, 800), tally.total]).toEqual([false, 0]);
    expect(tally.counts()).toEqual({cuisines: {french: 1, world: 1}, atmospheres: {}, dishTags: {}, readyWithin: {}});
});

test('the ways out of an empty list are a wider radius, a larger budget or one filter less', () => {
    const tally = new AlternativesTally({maxPrice: 15, atmospheres: ['terrace']}, 2);
    tally.add(record, 2000);
    tally.add(toMatchRecord(restaurant, {...menu, price: 15}), 3001);

    expect(tally.alternatives()).toEqual({
        radiusKm: {5: 1, 10: 1},
        maxPrice: {20: 1, 25: 1, 30: 1},
        without: {maxPrice: 1},
        unfiltered: 1,
    });
});

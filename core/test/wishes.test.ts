import fc from 'fast-check';
import {existsSync, readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {foldedWords} from '../src/folding';
import {correctWish} from '../src/wishes/correction';
import {courseAnswersWish, highlightWish} from '../src/wishes/highlighting';
import {searchableName, searchableText} from '../src/wishes/searchableText';
import {answersWish, readWish} from '../src/wishes/wish';

const main = (name, more = {}) => ({type: 'main', name, dishTags: [], ...more}) as any;
const place = (fields = {}, courses = [main('Margherita')]) =>
    searchableText({name: 'Chez Odile', cuisines: [], atmospheres: [], services: [], ...fields}, courses);
const finds = (wish, text) => answersWish(text, readWish(wish));

describe("a dish's name", () => {
    test.each([
        ['lasagnes', 'Lasagne'],
        ['lasagne', 'Lasagnes'],
        ['crepes', 'Crêpe au fromage'],
        ['du poulet', 'Poulet rôti'],
        ['je veux des frites', 'Steak frites'],
        ['st jacques', 'Noix de Saint-Jacques'],
        ['saint-jacques', 'Noix de St Jacques'],
        ['stjacques', 'Noix de Saint-Jacques'],
        ['st', 'Steak'],
        ['bobun', 'Bo bun au bœuf'],
        ['bo bun', 'Bobun'],
        ['cheese cakes', 'Cheesecake'],
        ['pot au feu', 'Potaufeu'],
        ['choufleur', 'Gratin de choux-fleurs'],
        ['pommes de terre', 'Écrasé de pdt'],
        ['pdt', 'Pommes de terre sautées'],
        ['mousse au chocolat', 'Mousse choco'],
        ['carottes râpées', 'Carotte rapé'],
        ['sandwiches', 'Club sandwich'],
        ['tagine', 'Tajine'],
        ['blanq', 'Blanquette'],
        ['pizza ou burger', 'Burger du chef'],
        ['thé', 'Thé vert'],
        ['sans gluten', 'Cake sans gluten'],
        ['寿司', '寿司 du jour'],
    ])('"%s" finds %s', (wish, dish) => expect(finds(wish, searchableName(dish))).toBe(true));

    test.each([
        ['riz', 'Chorizo'],
        ['???', 'Lasagne'],
        ['pâtes', 'Pâté de campagne'],
        ['petits pois', 'Petite poire'],
        ['deveau', 'Blanquette de veautier'],
        ['poulet curry', 'Poulet rôti'],
        ['sans fromage', 'Gratin au fromage sans œuf'],
        ['sans porc', 'Sauté de porc'],
        ['couscouss', 'Couscous'],
    ])('"%s" does not find %s', (wish, dish) => expect(finds(wish, searchableName(dish))).toBe(false));
});

describe('a label', () => {
    test.each([
        ['japonais', {cuisines: ['japanese']}],
        ['cuisine japonaise', {cuisines: ['japanese']}],
        ['italian', {cuisines: ['italian']}],
        ['un resto italien en terrasse', {cuisines: ['italian'], atmospheres: ['terrace']}],
        ['terra', {atmospheres: ['terrace']}],
        ['pizzas', {cuisines: ['pizza']}],
        ['fruits de mer', {cuisines: ['seafood']}],
        ['tickets resto', {services: ['mealVouchers']}],
    ])('"%s" finds %j alone', (wish, fields) => {
        expect([finds(wish, place(fields)), finds(wish, place())]).toEqual([true, false]);
    });

    test('a dish type is any course, and a diet a main course', () => {
        const starter = fields => [main('Soupe', {...fields, type: 'starter'})];
        expect(finds('poisson', place({}, starter({dishTags: ['fish']})))).toBe(true);
        expect(finds('pois', place({}, starter({dishTags: ['fish']})))).toBe(false);
        expect(finds('végé', place({}, starter({dishTags: ['vegetarian']})))).toBe(false);
        expect(finds('vegetarian', place({}, [main('Dal', {diets: ['vegan']})]))).toBe(true);
        expect(finds('gluten-free', place({}, [main('Dal', {diets: ['noGluten']})]))).toBe(true);
        expect(finds('sans gluten', place({}, [main('Dal')]))).toBe(false);
    });
});

describe('a slip', () => {
    const texts = ['Couscous royal', 'Poulet rôti', 'Pizza reine', 'Filet de porc'].map(name =>
        place({}, [main(name)]),
    );

    test.each([
        ['couscouss', 'couscous'],
        ['poulte roti', 'poulet roti'],
        ['piza', 'pizza'],
        ['port', undefined],
        ['choucroute', undefined],
        ['poulet reine', undefined],
        ['???', undefined],
    ])('"%s" is taken for %s', (typed, meant) => expect(correctWish(typed, texts)).toBe(meant));

    test('in a label is corrected too', () => {
        expect(correctWish('japonnais', [place({cuisines: ['japanese']})])).toBe('japonais');
    });
});

test.each([
    ["Souris d'agneau", 'Daurade et agneau', ['agneau']],
    ['bobun', 'Bo bun au bœuf', ['Bo', 'bun']],
    ['saint jacques', 'Noix de St-Jacques', ['St', 'Jacques']],
    ['riz', 'Chorizo', []],
])('"%s" highlights, in %s, %j', (wish, name, words) => {
    const parts = highlightWish(name, readWish(wish));
    expect(parts.filter(part => part.isAnswer).map(part => part.text)).toEqual(words);
    expect(parts.map(part => part.text).join('')).toBe(name);
});

test('a course answers by its tags too', () => {
    expect(courseAnswersWish(main('Daurade', {dishTags: ['fish']}), readWish('poisson'))).toBe(true);
    expect(courseAnswersWish(main('Daurade'), readWish('poisson'))).toBe(false);
});

test('any name with a word is found by itself', () => {
    fc.assert(
        fc.property(fc.string({unit: 'grapheme', maxLength: 40}), name => {
            expect(finds(name, searchableName(name))).toBe(foldedWords(name).length > 0);
        }),
        {seed: 1, numRuns: 500},
    );
});

const REAL_DISHES = new URL('../../../shared/data/dishes-nantes.csv', import.meta.url);

test.skipIf(!existsSync(REAL_DISHES))('real dishes are found however they are asked for (needs the real data)', () => {
    const lines = readFileSync(REAL_DISHES, 'utf8').split('\n').slice(1);
    const names = [...new Set(lines.map(line => foldedWords(line.slice(11)).join(' ')))].filter(name =>
        /^[a-z ]{5,}$/.test(name),
    );
    const ways = {
        asWritten: name => name,
        withAnArticle: name => `des ${name}`,
        inThePlural: name => name.replace(/([a-z]{3,}[^sx ])( |$)/, '$1s$2'),
        joined: name => name.replace(/^([a-z]{4,}) ([a-z]{4,})$/, '$1$2'),
    };
    const missed = Object.values(ways).flatMap(way =>
        names.filter(name => !finds(way(name), searchableName(name))).map(way),
    );
    // What is left is no fault, such as "pâtes" for a pâté.
    expect(missed.length, missed.join(', ')).toBeLessThan(names.length / 50);
});

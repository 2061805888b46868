import {distanceM} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {closestTownFinder} from '../src/places/closestTown';
import {isOverseas, locatedTowns, readGazetteer} from '../src/places/towns';
import {realData} from './support/commands';
import {useServer} from './support/useServer';

const server = useServer();
const suggest = (text, near?) => server.context.geocoder.suggest(text, near);
const first = async (text, near?) => (await suggest(text, near))[0];

describe('town search', () => {
    test.each([
        ['NIMES', 'Nîmes'],
        ['stras', 'Strasbourg'],
        ['aix', 'Aix-en-Provence'],
        ['st etienne', 'Saint-Étienne'],
        ['ste-maxime', 'Sainte-Maxime'],
        ['saint-de', 'Saint-Denis (93)'],
        ['saint-denis 974', 'Saint-Denis (974)'],
        ['fort de france', 'Fort-de-France'],
        ['havre', 'Le Havre'],
        ['villeneuve d’ascq', "Villeneuve-d'Ascq"],
        ['clermontferrand', 'Clermont-Ferrand'],
        ['boulogne s/ mer', 'Boulogne-sur-Mer'],
        ['renes', 'Rennes'],
        ['bordaeux', 'Bordeaux'],
        ['marseile 8e', 'Marseille 8e'],
        ['paris', 'Paris'],
        ['paris 17e', 'Paris 17e'],
        ['Paris 17ème arrondissement', 'Paris 17e'],
        ['17eme', 'Paris 17e'],
        ['75017', 'Paris 17e'],
        ['75017 Paris', 'Paris 17e'],
        ['75000 Paris', 'Paris'],
        ['Lyon 2', 'Lyon 2e'],
        ['lyon 02', 'Lyon 2e'],
        ['marseille 1er', 'Marseille 1er'],
        ['54000', 'Nancy'],
        ['54035 Nancy cedex 1', 'Nancy'],
        ['torcy', 'Torcy (77)'],
        ['Torcy (71)', 'Torcy (71)'],
        ['torcy, saône-et-loire, France', 'Torcy (71)'],
        ['ajaccio 2A', 'Ajaccio'],
        ['tremblay en france', 'Tremblay-en-France'],
        ['annecy-le-vieux', 'Annecy'],
    ])('%s is %s', async (text, label) => {
        expect((await first(text))?.label).toBe(label);
    });

    test('an arrondissement belongs to its commune', async () => {
        expect(await first('lyon 2')).toMatchObject({kind: 'town', city: 'Lyon', postcode: '69002'});
    });

    test('of namesakes, the nearer comes first', async () => {
        expect((await first('torcy', {lat: 46.8, lon: 4.43}))?.label).toBe('Torcy (71)');
        expect((await first('st denis', {lat: 48.86, lon: 2.35}))?.label).toBe('Saint-Denis (93)');
    });

    test('a village with no position borrows that of a town of its postcode', async () => {
        const {lat, lon} = (await first('fruges'))!;
        expect(await first('azincourt')).toMatchObject({label: 'Azincourt', locatedThrough: 'Fruges', lat, lon});
    });

    test.each(['zzzzqqq', '!!', 'nancy 33'])('%s is nowhere', async text => {
        expect(await suggest(text)).toEqual([]);
    });

    test('every town of 5,000 people is first by its name and postcode, and offered despite a typo', async () => {
        const towns = readGazetteer().towns.filter(({population, partOf}) => population >= 5000 && !partOf);
        const missed: string[] = [];
        for (const {name, postcodes, code} of towns) {
            const letters = fold(name).replaceAll(' ', '');
            const typo = `${letters.slice(0, 3)}w${letters.slice(3)}`;
            // Overseas, a town comes first for those who are there.
            const near = isOverseas(code) ? await first(`${name} ${postcodes[0]}`) : undefined;
            const found = [await first(name, near), await first(`${name} ${postcodes[0]}`)];
            if (found.some(place => place?.city !== name)) {
                missed.push(name);
            }
            if (letters.length > 3 && !(await suggest(typo, near)).some(({city}) => city === name)) {
                missed.push(typo);
            }
        }
        expect(missed).toEqual([]);
    });

    const cases = realData('geocoder-towns.csv');
    test.skipIf(!cases)("geocoder-tester's towns are found (needs the real data)", async () => {
        const notTowns = /^(gard|occitanie|indre|indre et loire|france|pas de calais|serre chevalier)$/i;
        const rows = Papa.parse<any>(readFileSync(cases!, 'utf8'), {header: true, skipEmptyLines: true}).data;
        for (const row of rows.filter(({query}) => !notTowns.test(query))) {
            const place = (await first(row.query))!;
            expect(place.label.replace(/ \(\d+\)$/, '')).toBe(row.expected_name.replace(' Arrondissement', ''));
            if (row.expected_postcode) {
                expect(place.postcode, row.query).toBe(row.expected_postcode);
            } else {
                const [lat, lon, tolerance] = row.expected_coordinate.split(',').map(Number);
                expect(distanceM(place, {lat, lon}), row.query).toBeLessThan(tolerance);
            }
        }
    });
});

describe('stations and districts', () => {
    test.each([
        ['La Défense', 'La Défense', 48.892, 2.238],
        ['defense', 'La Défense', 48.892, 2.238],
        ['Part-Dieu', 'Lyon Part-Dieu', 45.76, 4.86],
        ['Gare de Lyon', 'Paris Gare de Lyon', 48.844, 2.374],
        ['Bastille', 'Paris Bastille', 48.853, 2.369],
        ['métro Bastille, Paris', 'Paris Bastille', 48.853, 2.369],
        ['gare st lazare', 'Paris St-Lazare', 48.876, 2.325],
        ['châtelet', 'Châtelet', 48.858, 2.347],
        ['gare de nantes', 'Nantes', 47.217, -1.542],
        ['matab', 'Toulouse Matabiau', 43.611, 1.454],
        ['la joliette', 'La Joliette', 43.305, 5.367],
        ['sophia antipolis', 'Sophia Antipolis', 43.62, 7.05],
    ])('%s is %s', async (text, label, lat, lon) => {
        const place = (await first(text))!;
        expect(place).toMatchObject({label, kind: expect.stringMatching(/station|district/)});
        expect(distanceM(place, {lat, lon})).toBeLessThan(1200);
    });

    test("a city's name alone offers none of its stations", async () => {
        expect((await suggest('lyon')).filter(({kind, city}) => kind === 'station' && city === 'Lyon')).toEqual([]);
    });

    test('of namesakes, the nearer comes first', async () => {
        expect(await first('opéra', {lat: 43.3, lon: 5.37})).toMatchObject({kind: 'district', city: 'Marseille'});
        expect(await first('opéra')).toMatchObject({kind: 'district', city: 'Paris'});
    });
});

test('the closest town is the one that measuring them all gives', () => {
    const towns = locatedTowns();
    const closestTown = closestTownFinder(towns);
    const within = (min, max) => fc.double({min, max, noNaN: true});
    fc.assert(
        fc.property(fc.record({lat: within(43.5, 49), lon: within(-1, 6)}), position => {
            const least = Math.min(...towns.map(town => distanceM(position, town)));
            expect(distanceM(position, closestTown(position))).toBeLessThanOrEqual(least * 1.01);
        }),
        {seed: 1, numRuns: 50},
    );
});

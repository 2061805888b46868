import {formatAddress} from '@dailymenu/core/texts/address';
import {describe, expect, test} from 'vitest';
import {locatedTowns} from '../../src/places/towns';
import {planImport} from '../../src/workflows/importRestaurants/plan';
import {collection, point, useScratchFiles} from './scratch';

const file = useScratchFiles();
const defaults = {lunchHours: {lunchOpen: '12:05', lunchClose: '13:55'}, avgLunchMinutes: 40, priceBand: 2};
const towns = locatedTowns();
const plan = content => planImport(file(content), {defaults, towns, listsAllRows: false}, () => undefined);

async function rowWith(cells: Record<string, string>) {
    const all = Object.entries({nom: 'Chez Paul', lat: '45,7675', lon: '4,8335', ...cells});
    const {candidates} = await plan([0, 1].map(side => all.map(pair => `"${pair[side]}"`).join(';')).join('\n'));
    const {details, ...candidate} = candidates[0]!;
    return {...candidate, ...details, ...details.fields};
}

const hours = (lunchOpen, lunchClose) => ({lunchOpen, lunchClose, defaulted: ['priceBand', 'avgLunchMinutes']});
const NO_HOURS = {...defaults.lunchHours, defaulted: ['priceBand', 'avgLunchMinutes', 'lunchHours']};

test.each<[Record<string, string>, object]>([
    [{Téléphone: '04.65.71.12.34'}, {phone: '+33465711234'}],
    [{Téléphone: '465711234'}, {phone: '+33465711234'}],
    [{Téléphone: '465711234,00'}, {phone: '+33465711234'}],
    [{Téléphone: '33465711234'}, {phone: '+33465711234'}],
    [{phone: '', 'contact:phone': '+33 4 65 71 12 34;+33 4 65 71 00 00'}, {phone: '+33465711234'}],
    [{Téléphone: '4,66E+08'}, {phone: undefined, dropped: ['phone']}],
    [{cuisine: 'crepe;sushi;coffee_shop;pancake'}, {cuisines: ['creperie', 'japanese']}],
    [{cuisine: 'Cuisine française, Fruits de mer / North African'}, {cuisines: ['french', 'seafood', 'maghrebi']}],
    [{cuisine: 'martienne'}, {cuisines: [], dropped: ['cuisine']}],
    [{Ambiance: 'Calme', Terrasse: 'OUI'}, {atmospheres: ['quiet', 'terrace']}],
    [{outdoor_seating: 'no'}, {atmospheres: [], dropped: []}],
    [
        {'Gamme de prix': '€€€', Durée: '1h15'},
        {priceBand: 3, avgLunchMinutes: 75, defaulted: ['lunchHours']},
    ],
    [
        {'Gamme de prix': '14,50', Durée: '-5'},
        {priceBand: 2, dropped: ['price band', 'lunch duration']},
    ],
    [{Ouverture: '11h45', Fermeture: '2:30 PM'}, hours('11:45', '14:30')],
    [
        {Ouverture: '14:00', Fermeture: '12:00'},
        {...NO_HOURS, dropped: ['lunch hours']},
    ],
    [{Horaires: 'du mardi au samedi 12h-14h30 et 19h-22h'}, hours('12:00', '14:30')],
    [{opening_hours: 'Mo-Fr 12:00-14:30,19:00-21:30, Sa,Su 12:30-15:00'}, hours('12:00', '14:30')],
    [{opening_hours: 'Mo-Th 12:00-14:00; Fr 12:00-15:00'}, NO_HOURS],
    [{opening_hours: 'Jul-Aug: Mo-Su 12:00-14:30'}, NO_HOURS],
    [{opening_hours: 'Mo-Sa 11:00-01:00'}, NO_HOURS],
    [{opening_hours: 'Tu-Sa 19:00-22:00; Su 12:00-14:00'}, NO_HOURS],
    [{Adresse: '5 rue Droite', CP: '6300', Ville: 'Nice'}, {address: '5 rue Droite, 06300 Nice'}],
    [{Adresse: '5 rue Droite\n06300 Nice', CP: '06300', Ville: 'Nice'}, {address: '5 rue Droite, 06300 Nice'}],
    [{'contact:housenumber': '5', 'contact:street': 'Rue Terme', 'addr:city': 'Lyon'}, {address: '5 Rue Terme, Lyon'}],
    [{'addr:housenumber': '5', 'addr:city': 'Lyon'}, {address: 'Lyon'}],
    [{Adresse: 'x'.repeat(201)}, {address: undefined, dropped: ['address']}],
    [{lat: '', lon: '', 'Coordonnées GPS': '45.7675,4.8335'}, {position: {lat: 45.7675, lon: 4.8335}}],
    [{lat: '-20.8789', lon: '55.4481'}, {position: {lat: -20.8789, lon: 55.4481}}],
])('%j gives %j', async (cells, expected) => {
    expect(await rowWith(cells)).toMatchObject(expected);
});

test.each([
    [{lat: '4,8335', lon: '45,7675'}, 'latitude and longitude are swapped'],
    [{lat: '6520345', lon: '842567'}, 'not in degrees'],
    [{lat: '0', lon: '0'}, 'outside France'],
    [{lon: ''}, 'not two decimal numbers'],
    [{lat: '', lon: ''}, 'no position or address'],
    [{nom: 'Q'}, 'the name is not 2 to 80'],
    [{amenity: 'pharmacy'}, 'not a place to eat'],
])('%j is not imported: %s', async (cells, reason) => {
    await expect(rowWith(cells)).rejects.toThrow(reason);
});

test('a row shifted by a stray separator is skipped', async () => {
    await expect(plan('name,lat,lon\nChez Paul,48,5,7,7')).rejects.toThrow('more values than the header');
});

describe('GeoJSON', () => {
    const ring = [
        [4.83, 45.76],
        [4.832, 45.76],
        [4.832, 45.762],
        [4.83, 45.762],
        [4.83, 45.76],
    ];
    const geometry = point(4.831, 45.761);
    const tags = {name: 'Uno', cuisine: 'pizza'};

    test.each([
        [
            'Overpass Turbo',
            {
                id: 'way/123456',
                properties: {'@id': 'way/123456', ...tags},
                geometry: {type: 'Polygon', coordinates: [ring]},
            },
        ],
        ['osmtogeojson', {properties: {type: 'way', id: 123456, tags}, geometry}],
        [
            'QuickOSM',
            {
                id: 7,
                properties: {full_id: 'w123456', osm_id: '123456', ...tags},
                geometry: {type: 'MultiPoint', coordinates: [geometry.coordinates]},
            },
        ],
        ['osmium', {id: 'a246912', properties: tags, geometry: {type: 'MultiPolygon', coordinates: [[ring]]}}],
        ['GDAL', {properties: {osm_way_id: '123456', name: 'Uno', other_tags: '"cuisine"=>"pizza"'}, geometry}],
    ])('from %s gives the same restaurant', async (_, feature) => {
        expect((await plan(collection(feature))).candidates).toMatchObject([
            {
                name: 'Uno',
                position: {lat: 45.761, lon: 4.831},
                details: {fields: {cuisines: ['pizza']}},
                sourceKey: 'osm:w123456',
            },
        ]);
    });

    test('may give coordinates as text, but a null is not zero', async () => {
        const features = [point(null, 47.99), point('-4.1', '47.99')].map(each => ({properties: tags, geometry: each}));
        const {candidates} = await plan(collection(...features));
        expect(candidates).toMatchObject([{line: 2, position: {lat: 47.99, lon: -4.1}}]);
    });

    test('with broken features loses only those', async () => {
        const broken = [null, {type: 'Point'}, {type: 'Polygon', coordinates: []}].map(each => ({
            properties: tags,
            geometry: each,
        }));
        const {candidates, report} = await plan(
            collection(...broken, {properties: null, geometry}, {properties: tags, geometry}),
        );
        expect(candidates).toMatchObject([{line: 5}]);
        expect(report.skipped.total).toBe(4);
    });
});

test('two files that both number their rows from 1 share no key', async () => {
    const [one, other] = [await rowWith({id: 'r1'}), await rowWith({id: 'r1', nom: 'Uno'})];
    expect(one.sourceKey).not.toBe(other.sourceKey);
});

test.each([
    ['Near Lanester', 'Près de Lanester'],
    ['Near Auray', 'Près d’Auray'],
    ['Near Le Mans', 'Près du Mans'],
    ['Near Les Andelys', 'Près des Andelys'],
    ['12 rue Terme', '12 rue Terme'],
])('"%s" reads "%s" in French', (stored, french) => {
    expect([formatAddress(stored, 'en'), formatAddress(stored, 'fr')]).toEqual([stored, french]);
});

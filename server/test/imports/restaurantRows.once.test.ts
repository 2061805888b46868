import {formatAddress} from '@dailymenu/core/texts/address';
import {describe, expect, test} from 'vitest';
import {locatedTowns} from '../../src/places/towns';
import {planImport} from '../../src/workflows/importRestaurants/plan';
import {collection, point, useScratchFiles} from './scratch';

const file = useScratchFiles();
const defaults = {lunchHours: {lunchOpen: '12:05', lunchClose: '13:55'}, avgLunchMinutes: 40, priceBand: 2};
const towns = locatedTowns();

async function plan(content) {
    const {staging, report} = await planImport(file(content), {defaults, towns, listsAllRows: false}, () => undefined);
    return {
        candidates: [...[...staging.placedBatches()].flat().map(({candidate}) => candidate), ...staging.unplaced()],
        report,
    };
}

async function rowWith(cells: Record<string, string>) {
    const all = Object.entries({nom: 'Chez Paul', lat: '45,7675', lon: '4,8335', ...cells});
    const {candidates} = await plan(
        [0, 1].map(side => all.map(pair => `"${pair[side]!.replaceAll('"', '""')}"`).join(';')).join('\n'),
    );
    const {details, ...candidate} = candidates[0]!;
    return {phone: undefined, address: undefined, ...candidate, ...details, ...details.fields};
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
    [{opening_hours: 'Tu-Sa 19:00-22:00; Su 12:00-14:00'}, {...NO_HOURS, lunchDays: [7]}],
    [
        {'payment:meal_voucher': 'yes', takeaway: 'only', wheelchair: 'limited'},
        {services: ['mealVouchers', 'takeaway']},
    ],
    [{'Titres-restaurant': 'non', 'Accès PMR': 'Oui'}, {services: ['wheelchair']}],
    [{amenity: 'restaurant', 'disused:amenity': 'bank', access: 'customers'}, {name: 'Chez Paul'}],
    [{nom: 'SÃO JOÃO & MAÇÃ À L’ÂTRE, Quoi ?'}, {name: 'SÃO JOÃO & MAÇÃ À L’ÂTRE, Quoi ?'}],
    [{Adresse: '5 allÃ©e Verte'}, {address: undefined, dropped: ['address, which is garbled']}],
    [{Numéro: '5.0', Rue: 'rue Terme', CP: '69 001', Ville: 'Lyon'}, {address: '5 rue Terme, 69001 Lyon'}],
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
    [{osm_id: 'node/123456', type: 'pharmacy'}, 'not a place to eat'],
    [{opening_hours: 'Tu-Su 19:00-23:00; PH off'}, 'serves no lunch'],
    [{opening_hours: 'Mo-Fr 07:00-12:00,18:00+'}, 'serves no lunch'],
    [{lunch: 'no'}, 'serves no lunch'],
    [{opening_hours: 'closed'}, 'closed for good'],
    [{opening_hours: 'Mo-Su off'}, 'closed for good'],
    [{'was:amenity': 'restaurant'}, 'closed for good'],
    [{amenity: 'restaurant', disused: 'yes'}, 'closed for good'],
    [{nom: 'Chez Paul (définitivement fermé)'}, 'closed for good'],
    [{nom: 'Paul &amp; Fils'}, 'the name holds HTML'],
    [{lat: '', lon: '', adresse: '5 allÃ©e Verte'}, 'the address is garbled'],
    [{access: 'private'}, 'not open to the public'],
    ...['CrÃªperie', 'Le BÅ“uf', 'Lâ€™Atelier', 'Et voilÃ', 'Caf\uFFFD', 'Cr?perie', 'Cr√™perie', 'Cr‚perie'].map(
        nom => [{nom}, 'the name is garbled'],
    ),
])('%j is not imported: %s', async (cells, reason) => {
    await expect(rowWith(cells)).rejects.toThrow(reason);
});

test.each([
    ['Tu-Fr 12:00-14:00', [2, 3, 4, 5]],
    ['Mo-Fr 12:00-14:30,19:00-22:00; We off; Sa 19:00-23:00; PH off', [1, 2, 4, 5]],
    ['Sa,Su,PH 10:00-02:00', [6, 7]],
    ['Mo-We 11:30-14:00; SH off', [1, 2, 3]],
    ['Mo-Tu 12:00-14:00; Aug off', [1, 2]],
    ['Jul-Aug: Fr-Su 12:00-14:30', [5, 6, 7]],
    ['24/7', [1, 2, 3, 4, 5, 6, 7]],
    ['Su,Mo off', [2, 3, 4, 5, 6]],
    ['du mardi au samedi de 12h à 14h30 et 19h-22h', [2, 3, 4, 5, 6]],
    ['Mo-Fr 12:00-14:00; Th-Sa 19:00-22:00', [1, 2, 3, 4, 5]],
    ['Th-Sa 12:00-14:00,19:00-22:00; Sa 19:00-23:00', [4, 5]],
    ['"sur réservation"', null],
    ['selon la marée', null],
    ['PH off', null],
    ['', null],
])('the opening hours %j give lunch on %j', async (opening_hours, lunchDays) => {
    expect(await rowWith({opening_hours})).toMatchObject({lunchDays});
});

test.each([
    '[45.7675, 4.8335]',
    '(4.8335, 45.7675)',
    'POINT (4.8335 45.7675)',
    '{"type": "Point", "coordinates": [4.8335, 45.7675]}',
    '45°46′03″N 4°50′00.6″E',
    'https://maps.example.com/?z=3&q=45.7675%2C4.8335',
    'https://maps.example.com/place/Paul/@45.7000,4.8000,17z/data=!3d45.7675!4d4.8335',
    'https://maps.example.com/?mlat=45.7675&mlon=4.8335#map=12/45.700/4.800',
])('the position %s is found under any title, even beside a projected one', async where => {
    const position = {lat: expect.closeTo(45.7675, 5), lon: expect.closeTo(4.8335, 5)};
    expect(await rowWith({lat: '', lon: '', 'Où ça ?': where})).toMatchObject({position});
    expect(await rowWith({lat: '6520345', lon: '842567', plan: where})).toMatchObject({position});
});

test("a publisher's own titles are understood, under a title that is one of them", async () => {
    const {candidates} = await plan(
        "Restaurant\n,Nom_de_l'offre,GmapLatitude,GmapLongitude,CodePostal,Lieu\n0,Uno,47.2,-1.5,44400,Rezé",
    );
    expect(candidates).toMatchObject([
        {name: 'Uno', position: {lat: 47.2, lon: -1.5}, details: {address: '44400 Rezé'}},
    ]);
});

test('of a file in two encodings, the garbled rows are reported with that cause', async () => {
    const start = Buffer.from('nom;lat;lon\nUno;48;-1\nCrêperie;48,1;-1\n');
    const {candidates, report} = await plan(Buffer.concat([start, Buffer.from('Café;48,2;-1\n', 'latin1')]));

    expect(candidates.map(({name}) => name)).toEqual(['Café', 'Uno']);
    expect(report.describe()).toMatch(/mixes two encodings.*line 3/);
});

describe('JSON', () => {
    const [lat, lon] = [45.761, 4.831];
    const tags = {name: 'Uno', cuisine: 'pizza'};
    const way = {type: 'way', id: 123456, tags};
    const row = {...tags, osm_id: 'way/123456', type: 'restaurant'};
    const feature = JSON.stringify({type: 'Feature', properties: row, geometry: point(lon, lat)});
    const corners = [-0.001, 0.001].map((step, id) => ({type: 'node', id, lat: lat + step, lon: lon + step}));

    test.each([
        ["a portal's list", [{...row, cuisine: ['pizza'], phone: null, geo_point_2d: {lon, lat}}]],
        ["a portal's records", {nhits: 1, records: [{recordid: 'a1', fields: {...row, ou: [lat, lon]}}]}],
        ["a portal's page of results", {total_count: 1, results: [{...row, meta_geo_point: {lon, lat}}]}],
        ['Overpass, with centres', {version: 0.6, elements: [{...way, center: {lat, lon}}]}],
        [
            'Overpass, with bounds',
            {elements: [{...way, bounds: {minlat: 45.76, minlon: 4.83, maxlat: 45.762, maxlon: 4.832}}]},
        ],
        ['Overpass, with bare nodes', {elements: [{...way, nodes: [0, 1, 0]}, ...corners]}],
        ['a lone feature', feature],
        ['a sequence of features', `\u001E${feature}\n`],
    ])('as %s gives the same restaurant', async (_, json) => {
        const {candidates, report} = await plan(typeof json === 'string' ? json : JSON.stringify(json));
        expect(candidates).toMatchObject([
            {name: 'Uno', position: {lat, lon}, details: {fields: {cuisines: ['pizza']}}, sourceKey: 'osm:w123456'},
        ]);
        expect(report.skipped.total).toBe(0);
    });

    test.each([
        [
            'Overpass did not finish',
            JSON.stringify({elements: [{...way, lat, lon}], remark: 'runtime error: Query timed out'}),
        ],
        ['not valid JSON after item 1', `{"features": [${feature}, {"type"`],
        ['it has no rows', '{"features": []}'],
        ['it has no list of rows under', '{"lieux": [{"name": "Uno"}]}'],
        ['it is XML', '<?xml version="1.0"?><osm/>'],
    ])('a refusal says: %s', async (cause, content) => {
        await expect(plan(content)).rejects.toThrow(cause);
    });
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

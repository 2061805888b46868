import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {beforeAll, describe, expect, test, vi} from 'vitest';
import {packageFile} from '../src/packageFile';
import {newManager, restaurantInput, type Member} from './support/cast';
import {dailymenu, realData} from './support/commands';
import {useServer} from './support/useServer';

const server = useServer();
let manager: Member;

const geocode = async (q, near = {}) =>
    (await manager.ok('GET', `/geocode?${new URLSearchParams({q, ...near})}`)).items;
const first = async (q, near?) => (await geocode(q, near))[0];

async function importFile(path) {
    const {code, stdout} = await dailymenu(['import', 'addresses', path], server.env);
    expect(code).toBe(0);
    await server.database.changes.catchUp();
    return stdout;
}

beforeAll(async () => {
    manager = await newManager(server);
    expect(await first('azincourt')).toHaveProperty('locatedThrough');
    expect(await geocode('12 avenue foch nancy')).toMatchObject([{kind: 'town', label: 'Nancy'}]);
    await dailymenu(['import', 'addresses', packageFile('server/test/fixtures/addresses-ban.csv')], server.env);
    await vi.waitUntil(async () => (await first('12 avenue foch nancy')).kind === 'address', {timeout: 20_000});
});

describe('address search', () => {
    test.each([
        ['12 bis av. foch nancy', '12 bis Avenue Foch, 54000 Nancy'],
        ['12bis Avenue Foch, 54000 Nancy, France', '12 bis Avenue Foch, 54000 Nancy'],
        ['12 B av foch 54000', '12 bis Avenue Foch, 54000 Nancy'],
        ['nancy 12 avenue foch', '12 Avenue Foch, 54000 Nancy'],
        ['avenue foch 14 nancy', '14 Avenue Foch, 54000 Nancy'],
        ['12-14 avenue foch nancy (54)', '12 Avenue Foch, 54000 Nancy'],
        ['12 ter avenue foch nancy', '12 Avenue Foch, 54000 Nancy'],
        ['12 rue foch nancy', '12 Avenue Foch, 54000 Nancy'],
        ['99 avenue foch nancy', 'Avenue Foch, 54000 Nancy'],
        ['12 av foch nan', '12 Avenue Foch, 54000 Nancy'],
        ['12 av foch nansy', '12 Avenue Foch, 54000 Nancy'],
        ['12 avneue foch nancy', '12 Avenue Foch, 54000 Nancy'],
        ['12 av foch metz', '12 Avenue du Maréchal Foch, 57000 Metz'],
        ['12 av du mal foch metz', '12 Avenue du Maréchal Foch, 57000 Metz'],
        ['3a r st dizier nancy', '3A Rue Saint-Dizier, 54000 Nancy'],
        ['3 r st dizeir nancy', '3 Rue Saint-Dizier, 54000 Nancy'],
        ['nancy, 2 place stan', '2 Place Stanislas, 54000 Nancy'],
        ['2 place stenislaz nancy', '2 Place Stanislas, 54000 Nancy'],
        ['2 stanislas nancy', '2 Place Stanislas, 54000 Nancy'],
        ['rue du 8 mai 1945 nancy', 'Rue du 8 Mai 1945, 54100 Nancy'],
        ['4 rue de nancy metz', '4 Rue de Nancy, 57000 Metz'],
        ['4 rue de nancy', '4 Rue de Nancy, 57000 Metz'],
        ['200 rue de rivoli paris', '200 Rue de Rivoli, 75001 Paris'],
        ['rue de rivoli paris 4e', 'Rue de Rivoli, 75004 Paris'],
        ['1 rue de l’eglise seynod', "1 Rue de l'Église, Seynod, 74600 Annecy"],
        ["1 Rue de l'Église, Annecy-le-Vieux, 74940 Annecy", "1 Rue de l'Église, Annecy-le-Vieux, 74940 Annecy"],
        ["1 rue de l'église 74600 annecy", "1 Rue de l'Église, Seynod, 74600 Annecy"],
        ['ZAC des Coquetiers, 12 avenue Foch, 54000 Nancy', '12 Avenue Foch, 54000 Nancy'],
        ['Bât. B 12 av Foch Nancy', '12 Avenue Foch, 54000 Nancy'],
        ['Résidence les Tilleuls, 12 bis av Foch, bât. C, 2e étage, Nancy', '12 bis Avenue Foch, 54000 Nancy'],
        ['12 avenue Foch 54520 Nancy', '12 Avenue Foch, 54000 Nancy'],
        ['bois d amont azincourt', "Le Bois d'Amont, 62310 Azincourt"],
    ])('%s', async (q, label) => {
        expect((await first(q))?.label).toBe(label);
    });

    test('an address has its own position', async () => {
        expect(await first('12 bis av. foch nancy')).toEqual({
            label: '12 bis Avenue Foch, 54000 Nancy',
            kind: 'address',
            city: 'Nancy',
            postcode: '54000',
            lat: 48.688002,
            lon: 6.172002,
        });
    });

    test('a street alone is looked for near the position', async () => {
        expect(await first('avenue fo', {lat: 49.11, lon: 6.17})).toMatchObject({kind: 'street', city: 'Metz'});
        expect(await first('avenue fo', {lat: 48.69, lon: 6.18})).toMatchObject({kind: 'street', city: 'Nancy'});
    });

    test('a street named after a town is not taken for the town', async () => {
        expect((await first('rue de metz', {lat: 48.69, lon: 6.18})).label).toBe('Rue de Metz, 54000 Nancy');
        expect((await first('place nancy', {lat: 49.11, lon: 6.17})).label).toBe('Place de Nancy, 57000 Metz');
    });

    test.each([
        ['12 avenue foch toulouse', 'Toulouse'],
        ['3 rue des Inconnus, 54000 Nancy', 'Nancy'],
        ['rue des Inconnus Saint-Étienne', 'Saint-Étienne'],
    ])('for %s, which was never imported, the town is offered as a town', async (q, label) => {
        expect(await geocode(q)).toMatchObject([{kind: 'town', label}]);
    });

    test('a known restaurant is a landmark, the nearest first, unless it is closed', async () => {
        const create = (name, lat) => manager.createRestaurant({name, lat, lon: 6.18});
        await create('Le Grand Bouillon', 48.69);
        await create('Grand Bouillon de Metz', 49.11);
        await manager.ok('PATCH', `/restaurants/${(await create('Grand Bouillon fermé', 49.1)).id}`, {closed: true});
        const {items} = await manager.ok('GET', '/geocode/restaurants?q=grand+bou&lat=49.1&lon=6.18');
        expect(items.map(({name}) => name)).toEqual(['Grand Bouillon de Metz', 'Le Grand Bouillon']);
    });

    test('a village gets its own position from its addresses', async () => {
        const village = await first('azincourt');
        expect(village).toMatchObject({kind: 'town', lat: 50.463, lon: 2.128});
        expect(village).not.toHaveProperty('locatedThrough');
    });

    test('any query gets an answer or a refusal', async () => {
        const word = fc.oneof(
            fc.constantFrom('12', 'bis', 'rue', 'foch', 'nancy', '54000', 'paris', 'france', 'cedex', 'e', ':ids', "'"),
            fc.string({unit: 'binary', maxLength: 30}),
        );
        const coordinate = fc.oneof(fc.double().map(String), fc.constantFrom('48.7', '6.2', ''));
        const near = fc.oneof(fc.constant({}), fc.record({lat: coordinate, lon: coordinate}));
        await fc.assert(
            fc.asyncProperty(fc.array(word, {maxLength: 9}), near, async (words, position) => {
                const {status} = await manager.get(
                    `/geocode?${new URLSearchParams({q: words.join(' '), ...position})}`,
                );
                expect([200, 422]).toContain(status);
            }),
            {seed: 1, numRuns: 300},
        );
    });
});

describe('a restaurant given no coordinates', () => {
    const create = address => manager.post('/restaurants', restaurantInput({address, lat: undefined, lon: undefined}));

    test.each([
        ['12 bis av. Foch, Nancy', 48.688002],
        ['12 avenue Foch, Metz', 49.112],
        ['10 rue de Rivoli, Paris', 48.8555],
        ['Rue Stanislas, 54000', 48.692],
        ['ZAC du Centre, 14 avenue Foch, Nancy', 48.688003],
        ["6 L'Orée du Bois, Metz", 49.1],
        ["1 rue de l'Église, 74600 Annecy", 45.885],
    ])('stands at %s', async (address, lat) => {
        expect((await create(address)).body).toMatchObject({address, lat});
    });

    test.each([
        'Nancy',
        '54000 Nancy',
        'rue, Nancy',
        '12 avenue Foch',
        '99 avenue Foch, Nancy',
        '12 ter avenue Foch, Nancy',
        '12 rue Foch, Nancy',
        '1 Stanislas, Nancy',
        "1 rue de l'Église, Annecy",
        '12 rue Terme, 69001 Lyon',
    ])('is refused at %s', async address => {
        expect(await create(address)).toMatchObject({status: 422, body: {code: 'addressUnknown'}});
    });

    test('moves with its address', async () => {
        const {id} = (await create('12 avenue Foch, Nancy')).body;
        const moved = await manager.ok('PATCH', `/restaurants/${id}`, {address: '2 place Stanislas, Nancy'});
        expect(moved).toMatchObject({lat: 48.6936, lon: 6.1831});
    });
});

test.for([
    ['addresses-bal-54084.csv', 'Mont-Bonvillers'],
    ['addresses-ban-93010.csv', 'Bondy'],
])('every address of %s is found first', async ([name, town], {skip}) => {
    const path = realData(name!) ?? skip('the real data is absent');
    const rows = Papa.parse<any>(readFileSync(path, 'utf8'), {header: true, skipEmptyLines: true}).data;
    expect(await importFile(path)).toContain(`${rows.length} read, ${rows.length} new`);
    for (const row of rows) {
        const q = `${row.numero} ${row.rep ?? row.suffixe} ${row.nom_voie ?? row.voie_nom} ${town}`;
        expect(await first(q), q).toMatchObject({
            kind: 'address',
            lat: Number(row.lat),
            lon: Number(row.lon ?? row.long),
        });
    }
});

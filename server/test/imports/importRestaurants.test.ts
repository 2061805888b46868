import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {locatedTowns} from '../../src/places/towns';
import {Restaurants} from '../../src/restaurants/tables';
import {planImport} from '../../src/workflows/importRestaurants/plan';
import {storePlan} from '../../src/workflows/importRestaurants/storing';
import {CENTRE, newManager, northOf, signIn} from '../support/cast';
import {dailymenu} from '../support/commands';
import {useServer} from '../support/useServer';
import {collection, point, useScratchFiles} from './scratch';

const server = useServer();
const file = useScratchFiles();

const run = (path, owner, ...flags) =>
    dailymenu(['import', 'restaurants', path, '--owner', owner, ...flags], server.env);
const row = (name, metres, rest = '') => `${name};${northOf(CENTRE, metres).lat};${CENTRE.lon};${rest}\n`;
const owned = async manager => (await manager.ok('GET', '/me/restaurants')).items.map(item => item.restaurant);
const countRestaurants = () => server.database.read(db => db.count(Restaurants));

test('a running server gets unclaimed restaurants, and the report tells what became of each row', async () => {
    await (await newManager(server)).createRestaurant({name: 'Déjà Là', ...northOf(CENTRE, 3000)});
    const rows = [
        row('Café Terreaux', 0, 'pas de téléphone'),
        row('CAFE TERREAUX', 100),
        row('Café Terreaux', 101, '04 65 71 12 34'),
        row('', 500),
        row('deja la', 3090),
    ];
    const path = file(`Restaurants de Lyon\n\nNom;Latitude;Longitude;Téléphone\n${rows.join('')}`);
    const {code, stdout} = await run(path, ' Ville@Example.com', '--lunch-hours', '11h30-14h', '--price-band', '3');

    expect(code).toBe(0);
    for (const line of [
        'Added 2, skipped 3.',
        'same name within 100 m): 1 (line 5)',
        'no name: 1 (line 7)',
        'already stands within 100 m: 1 (line 8)',
        'lunch hours 11:30-14:00: 2 (lines 4, 6)',
        'phone: 1 (line 4)',
    ]) {
        expect(stdout).toContain(line);
    }
    const owner = await signIn(server, 'ville@example.com');
    expect(owner.user.roles).toEqual(['diner', 'manager']);
    const restaurants = await owned(owner);
    expect(restaurants).toContainEqual(
        expect.objectContaining({
            name: 'Café Terreaux',
            address: 'Near Lyon 1er',
            phone: null,
            priceBand: 3,
            lunchOpen: '11:30',
            claimed: false,
            defaulted: ['priceBand', 'avgLunchMinutes', 'lunchHours'],
        }),
    );
    await vi.waitUntil(async () => (await server.context.searchIndex.dayOn(undefined, {})).card(restaurants[0].id), {
        timeout: 20_000,
    });
});

test("the report names the file's first lines, though restaurants are stored by name", async () => {
    const rows = Array.from({length: 40}, (_, index) => row(`Cantine ${99 - index}`, 20_000));
    const {stdout} = await run(file(`name;lat;lon\n${rows.join('')}`), 'order@example.com');

    expect(stdout).toContain('price band 2: 40 (lines 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, …)');
});

test('a second run adds nothing, and undoes no edit, transfer or Hide', async () => {
    const path = file(`name;lat;lon\n${row('Uno', 5000)}${row('Uno', 5020)}${row('Due', 5500)}`);
    await run(path, 'twice@example.com');
    const owner = await signIn(server, 'twice@example.com');
    const heir = await newManager(server);
    const [due, uno] = await owned(owner);
    await owner.ok('PATCH', `/restaurants/${uno.id}`, {name: 'Primo', ...northOf(CENTRE, 7000)});
    await server.database.write(db => db.update(Restaurants, {id: due.id}, {ownerId: heir.user.id, hidden: true}));
    const everything = () => server.database.read(db => db.find(Restaurants, {order: {id: 'ASC'}}));
    const before = await everything();

    const {stdout} = await run(path, 'twice@example.com', '--price-band', '4');
    expect(stdout).toContain('Added 0, skipped 3.');
    expect(stdout).toContain('already imported: 2 (lines 2, 4)');
    expect(await everything()).toEqual(before);
});

test("a row skipped as a manager's twin stays skipped once that restaurant is renamed", async () => {
    const manager = await newManager(server);
    const {id} = await manager.createRestaurant({name: 'Tre', ...northOf(CENTRE, 8000)});
    const path = file(`name;lat;lon\n${row('Tre', 8010)}`);
    await run(path, 'twin@example.com');
    await manager.ok('PATCH', `/restaurants/${id}`, {name: 'Terzo'});

    expect((await run(path, 'twin@example.com')).stdout).toContain('Added 0, skipped 1.');
});

test('a published menu claims a restaurant; a draft, which diners cannot see, does not', async () => {
    await run(file(`name;lat;lon\n${row('Quattro', 8500)}`), 'draft@example.com');
    const owner = await signIn(server, 'draft@example.com');
    const [restaurant] = await owned(owner);

    await owner.publish(restaurant, {status: 'draft'});
    expect(await owned(owner)).toMatchObject([{claimed: false}]);
    await owner.publish(restaurant);
    expect(await owned(owner)).toMatchObject([{claimed: true}]);
});

test("OpenStreetMap's lunch days and services are stored, and what serves no lunch is not", async () => {
    const elements = [
        {name: 'Le Midi', opening_hours: 'Tu-Fr 12:00-14:30; PH off', takeaway: 'yes'},
        {name: 'Le Soir', opening_hours: 'Tu-Su 19:00-23:00'},
    ].map((tags, index) => ({type: 'node', id: 700_000 + index, ...northOf(CENTRE, 30_000), tags}));

    const {stdout} = await run(file(JSON.stringify({elements}), 'json'), 'osm@example.com');

    expect(stdout).toContain('serves no lunch: 1 (item 2)');
    expect(await owned(await signIn(server, 'osm@example.com'))).toMatchObject([
        {name: 'Le Midi', lunchDays: [2, 3, 4, 5], lunchClose: '14:30', services: ['takeaway']},
    ]);
});

test('two imports of one file at once add each row once', async () => {
    const path = file(`name;lat;lon\n${Array.from({length: 1200}, (_, n) => row(`Table ${n}`, 9000 + n)).join('')}`);
    const before = await countRestaurants();
    const runs = await Promise.all([run(path, 'race@example.com'), run(path, 'race@example.com')]);
    expect(runs.map(({code}) => code)).toEqual([0, 0]);
    expect(await countRestaurants()).toBe(before + 1200);
});

test("a row without a position is placed by its address, and never at a town's centre", async () => {
    const addresses = 'numero;nom_voie;code_postal;code_insee;lon;lat\n3;Rue Kéréon;29000;29232;-4.1041;47.9956\n';
    expect((await dailymenu(['import', 'addresses', file(addresses)], server.env)).code).toBe(0);
    const rows = [
        'Ar Billig;3 rue Kéréon;29000;Quimper',
        'Ty Coz;;29000;Quimper',
        'Le Stéir;8 rue Absente;29000;Quimper',
    ];
    const {stdout} = await run(file(`Nom;Adresse;CP;Ville\n${rows.join('\n')}`), 'quimper@example.com');

    expect(stdout).toContain('not among the imported addresses: 2 (lines 3, 4)');
    expect(await owned(await signIn(server, 'quimper@example.com'))).toMatchObject([
        {name: 'Ar Billig', lat: 47.9956, lon: -4.1041},
    ]);
    const nowhere = await run(file(`Nom;Adresse;CP;Ville\n${rows[2]}`), 'quimper@example.com');
    expect(nowhere).toMatchObject({code: 1, stderr: expect.stringContaining('no row has a position')});
});

test('a damaged file is refused with its cause, or every row that is reported added is stored', async () => {
    const options = {
        defaults: {lunchHours: {lunchOpen: '12:00', lunchClose: '14:00'}, avgLunchMinutes: 45, priceBand: 2},
        towns: locatedTowns(),
        listsAllRows: false,
    };
    const destination = {
        database: server.database,
        ownerEmail: 'fuzz@example.com',
        closestTown: () => ({name: 'Brest'}),
    };
    const damage = fc.array(
        fc.tuple(fc.nat(400), fc.nat(3), fc.oneof(fc.constantFrom(...'";,\n\r\0{['), fc.uint8Array({maxLength: 4}))),
        {minLength: 1, maxLength: 3},
    );
    const feature = fc.record({
        id: fc.jsonValue(),
        properties: fc.dictionary(fc.constantFrom('name', 'tags', 'phone', 'addr:street', '__proto__'), fc.jsonValue()),
        geometry: fc.oneof(
            fc.jsonValue(),
            fc.record({type: fc.constantFrom('Point', 'Polygon'), coordinates: fc.jsonValue()}),
        ),
    });
    const outcomes = {refused: 0, added: 0};
    let serial = 0;
    await fc.assert(
        fc.asyncProperty(fc.boolean(), feature, damage, async (isCsv, odd, cuts) => {
            const name = `Crêperie ${++serial}`;
            let bytes = Buffer.from(
                isCsv
                    ? `nom;lat;lon;adresse;tél;horaires\n${name};48,39;-4,48;"2 rue de Siam";0261911234;12h-14h\n`.padEnd(
                          400,
                      )
                    : collection({properties: {name}, geometry: point(-4.48, 48.39)}, odd),
            );
            for (const [at, length, insert] of cuts.slice(serial % 3 ? 0 : 3)) {
                bytes = Buffer.concat([bytes.subarray(0, at), Buffer.from(insert as any), bytes.subarray(at + length)]);
            }
            const plan = await planImport(file(bytes), options, () => undefined).catch(error => error as Error);
            if (plan instanceof Error) {
                outcomes.refused++;
                expect(plan.message).toMatch(/^Cannot read .*$/);
                return;
            }
            const before = await countRestaurants();
            await storePlan(plan, destination, () => undefined);
            expect(await countRestaurants()).toBe(before + plan.report.added);
            outcomes.added += plan.report.added;
        }),
        {seed: 2027, numRuns: 120},
    );
    expect(Math.min(outcomes.refused, outcomes.added)).toBeGreaterThan(10);
});

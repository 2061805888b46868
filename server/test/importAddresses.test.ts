import fc from 'fast-check';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {afterAll, expect, test} from 'vitest';
import {RowReasons} from '../src/inputFiles/rowReasons';
import {packageFile} from '../src/packageFile';
import {readAddresses} from '../src/places/addressFile';
import {importAddresses} from '../src/places/addressImport';
import {dailymenu} from './support/commands';
import {useServer} from './support/useServer';

const NATIONAL = readFileSync(packageFile('server/test/fixtures/addresses-ban.csv'), 'utf8');
const LOCAL_HEADER = 'commune_insee,voie_nom,numero,suffixe,long,lat\n';

const server = useServer();
const folder = mkdtempSync(join(tmpdir(), 'dailymenu-'));
afterAll(() => rmSync(folder, {recursive: true}));

function saved(content, name = 'addresses.csv') {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
}

const run = (content, name?) => dailymenu(['import', 'addresses', saved(content, name)], server.env);

const stored = () =>
    server.database.read(async db => [
        await db.rows('SELECT * FROM streets ORDER BY id'),
        await db.rows('SELECT * FROM address_towns ORDER BY id'),
        await db.rows('SELECT count(*) FROM changes'),
    ]);

async function first(text) {
    await server.database.changes.catchUp();
    return (await server.context.geocoder.suggest(text))[0];
}

test('a second run changes nothing, and a later file moves and adds addresses', async () => {
    expect((await run(gzipSync(NATIONAL), 'addresses.csv.gz')).stdout).toContain('21 read, 21 new');
    const before = await stored();
    expect((await run(NATIONAL)).stdout).toContain('21 read, 0 new');
    expect(await stored()).toEqual(before);
    expect(await first('1 rue neuve nancy')).toMatchObject({kind: 'town'});

    const later = await run(`${LOCAL_HEADER}54395,Av. Foch,12,,6.17,48.68\n54395,Rue Neuve,1,,"6,18","48,69"`);
    expect(later.stdout).toContain('2 read, 1 new');
    expect(await first('12 avenue foch nancy')).toMatchObject({lat: 48.68, lon: 6.17, postcode: '54000'});
    expect(await first('14 avenue foch nancy')).toMatchObject({kind: 'address', lat: 48.688003});
    expect(await first('1 rue neuve nancy')).toMatchObject({kind: 'address', lat: 48.69});
});

test('bad rows are skipped, and reported by line and reason', async () => {
    const rows = [
        '6088,Rue Droite,1,,7.277,43.697',
        '00000,Rue Droite,2,,7.277,43.697',
        '06088,,3,,7.277,43.697',
        '06088,Rue Droite,?,,7.277,43.697',
        '06088,Rue Droite,5,,,',
        '06088,Rue Droite,6,,43.697,7.277',
        '06088,Rue Droite,7,,7,277,43,697',
        '06088,AllÃ©e Droite,8,,7.277,43.697',
    ];
    const {code, stdout} = await run(LOCAL_HEADER + rows.join('\n'));
    expect(code).toBe(0);
    expect(stdout.split('\n').slice(1, -1)).toEqual([
        'Addresses: 1 read, 1 new. Towns: 1.',
        'Rows skipped: 7',
        '  unknown commune code: 1 (line 3)',
        '  no street name: 1 (line 4)',
        '  unreadable number: 1 (line 5)',
        '  no position: 1 (line 6)',
        '  position far from its commune: 1 (line 7)',
        '  more values than columns: 1 (line 8)',
        '  garbled name (the file mixes two encodings, or was once saved in the wrong one): 1 (line 9)',
    ]);
    expect(await first('1 rue droite nice')).toMatchObject({kind: 'address'});
});

test('codes and numbers that a spreadsheet formatted keep their values', async () => {
    const rows = ['59350.0;59 000;Rue Longue;7.0;3,06;50,63', '59 350;59.000;Rue Longue;1.000;3,07;50,64'];
    await run(['code_insee;code_postal;nom_voie;numero;lon;lat', ...rows].join('\r\n'));
    expect(await first('7 rue longue lille')).toMatchObject({label: '7 Rue Longue, 59000 Lille', lat: 50.63});
    expect(await first('1000 rue longue lille')).toMatchObject({label: '1000 Rue Longue, 59000 Lille', lat: 50.64});
});

const longFile =
    LOCAL_HEADER + Array.from({length: 25_000}, (_, n) => `31555,Rue ${n % 700},${n},,1.44,43.6\n`).join('');

test.each([
    ['has other columns', 'name,lat,lon\nA,1,2', 'a.csv', 'no header'],
    ['has no usable row', `${LOCAL_HEADER}31555,Rue A,1,,,`, 'a.csv', 'no position: 1 (line 2)'],
    ['ends in an open quotation', `${longFile}31555,"Rue`, 'a.csv', 'line 25002'],
    ['was cut short', gzipSync(longFile).subarray(0, -20), 'a.csv.gz', 'gzip data is damaged'],
])('a file that %s changes nothing', async (_, content, name, cause) => {
    const before = await stored();
    expect(await run(content, name)).toMatchObject({code: 1, stderr: expect.stringContaining(cause)});
    expect(await stored()).toEqual(before);
});

test('a street scattered over a long file keeps all its numbers', async () => {
    expect((await run(longFile)).stdout).toContain('25,000 read, 25,000 new');
    expect(await first('3 rue 3 toulouse')).toMatchObject({label: '3 Rue 3, Toulouse'});
});

test('whatever the cells hold, each row is stored or reported, and a second run changes nothing', async () => {
    const cell = usual =>
        fc.oneof(
            {weight: 4, arbitrary: fc.constant(usual)},
            {weight: 1, arbitrary: fc.string({unit: 'binary'})},
            {weight: 1, arbitrary: fc.constantFrom('\0', ';,|', '1e999', '-0', ':ids', '99999')},
        );
    const row = fc.tuple(...['33063', 'Rue Judaïque', '4', 'bis', '-0.58', '44.84'].map(cell));
    await fc.assert(
        fc.asyncProperty(fc.array(row, {minLength: 200, maxLength: 200}), async rows => {
            const quoted = rows.map(cells => cells.map(each => `"${each.replaceAll('"', '""')}"`).join());
            const path = saved(Buffer.from(`\uFEFF${LOCAL_HEADER}${quoted.join('\n')}`));
            const skipped = new RowReasons();
            let usable = 0;
            for await (const addresses of readAddresses(path, () => undefined, skipped)) {
                usable += addresses.length;
            }
            expect(usable + skipped.total).toBe(rows.length);
            await importAddresses(
                server.database,
                readAddresses(path, () => undefined),
            );
            const once = await stored();
            await importAddresses(
                server.database,
                readAddresses(path, () => undefined),
            );
            expect(await stored()).toEqual(once);
        }),
        {seed: 1, numRuns: 5, endOnFailure: true},
    );
});

import iconv from 'iconv-lite';
import {gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';
import {readCsv} from '../../src/inputFiles/csvFile';
import {useScratchFiles} from './scratch';

const file = useScratchFiles();
const LAYOUT = {columns: {name: ['name', 'libellé'], lat: ['latitude']}, needs: [['name', 'lat']]} as const;
const CLEAN = 'Libellé;Latitude\nL’Œuf à 5 €;48,5\nCafé;47\n';

async function read(content, extension?) {
    const records: any[] = [];
    for await (const batch of readCsv(file(content, extension), LAYOUT)) {
        records.push(...batch.map(({line, cells}) => ({line, ...cells})));
    }
    return records;
}

describe('a file gives the same rows when saved with', () => {
    test.each([
        ['Windows-1252', iconv.encode(CLEAN, 'cp1252')],
        ['a byte-order mark', `\uFEFF${CLEAN}`],
        ['UTF-16 and tabs', iconv.encode(CLEAN.replaceAll(';', '\t'), 'utf16le', {addBOM: true})],
        ['big-endian UTF-16', iconv.encode(CLEAN, 'utf16be', {addBOM: true})],
        ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
        ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
        ['commas', 'name,latitude\nL’Œuf à 5 €,"48,5"\nCafé,47'],
        ['other spellings in its header', CLEAN.replace('Libellé;Latitude', ' LIBELLE ;latitude (°)')],
        ['a title, empty rows and a second header', `Liste, 2027\n;\n${CLEAN}\n ; \nLibellé;Latitude\n`],
        ['gzip', gzipSync(CLEAN), 'csv.gz'],
    ])('%s', async (_, content, extension?) => {
        expect(await read(content, extension)).toMatchObject([
            {name: 'L’Œuf à 5 €', lat: '48,5'},
            {name: 'Café', lat: '47'},
        ]);
    });
});

test('rows that straddle the pieces of a long file keep their line numbers', async () => {
    const records = await read(`name;latitude\r\n${'"Chez\r\nPaul";"48.123456"\r\n'.repeat(100_000)}Café;47`);
    expect(records).toHaveLength(100_001);
    expect(records.at(-1)).toEqual({line: 200_002, name: 'Café', lat: '47'});
});

test('French in Windows-1252 is not taken for another alphabet', async () => {
    const records = await read(iconv.encode(`name;latitude\n${'Créée à l’été;47\n'.repeat(2000)}`, 'cp1252'));
    expect(records.at(-1).name).toBe('Créée à l’été');
});

test.each([
    ['it is empty', ' \n'],
    ['has the columns name + latitude; row 1 has only name', 'name;altitude\nCafé;12'],
    ['line 3 has a quotation mark', 'name;latitude\nCafé;47\n"Chez Paul;48\nUno;49'],
    ['line 2 runs over a million characters', `name;latitude\n"${'x'.repeat(1_200_000)}`],
    ['it is not a text file', gzipSync(CLEAN.repeat(50))],
    ['the gzip data is damaged', gzipSync(CLEAN).subarray(0, 30), 'gz'],
])('a refusal says: %s', async (cause, content, extension?) => {
    await expect(read(content, extension)).rejects.toThrow(cause);
});

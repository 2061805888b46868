import {existsSync, truncateSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {dailymenu} from '../support/commands';
import {useScratchFiles} from './scratch';

const file = useScratchFiles();

function hugeFile() {
    const path = file('name;lat;lon\n');
    truncateSync(path, 201_000_000);
    return path;
}

test.each([
    ['no such file or directory', () => `${file('')}.missing`],
    ['line 3 has a quotation mark', () => file(`name;lat;lon\nUno;45;4\n"Due;45;4`)],
    ['not valid JSON', () => file('{"features": [\n{"type"')],
    ['no row is usable: latitude and longitude are swapped', () => file('name;lat;lon\nUno;4.83;45.76')],
    ['no row has a position', () => file('nom;adresse\nUno;12 rue Terme, 69001 Lyon')],
    ['more than 500,000 rows', () => file(`name;lat;lon\n${'a;1;2\n'.repeat(500_001)}`)],
    ['larger than 200 MB', hugeFile],
    ['larger than 200 MB', () => file(Buffer.concat(Array(201).fill(gzipSync('a'.repeat(1e6)))), 'csv.gz')],
])('a refused file creates no database: %s', async (cause, write) => {
    const path = write();
    const data = `${path}.data`;
    const {code, stdout, stderr} = await dailymenu(['import', 'restaurants', path, '--owner', 'a@example.com'], {
        DATA_DIR: data,
    });
    expect({code, stdout}).toEqual({code: 1, stdout: ''});
    expect(stderr).toMatch(/^dailymenu: Cannot read .*\n$/);
    expect(stderr).toContain(cause);
    expect(existsSync(data)).toBe(false);
});

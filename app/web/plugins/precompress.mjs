import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

const ENCODERS = Object.entries({br: promisify(brotliCompress), gz: promisify(gzip)});

/** Writes a .br and a .gz beside each text file, for the server to send as they are. */
export function precompress() {
    return {
        name: 'precompress',
        async writeBundle({dir}, bundle) {
            const files = Object.keys(bundle).filter(name => /\.(js|css|html|svg)$/.test(name));
            await Promise.all(
                files.flatMap(name =>
                    ENCODERS.map(async ([extension, encode]) =>
                        writeFile(join(dir, `${name}.${extension}`), await encode(await readFile(join(dir, name)))),
                    ),
                ),
            );
        },
    };
}

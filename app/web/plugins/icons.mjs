import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';

const ID = 'virtual:icons';
const require = createRequire(import.meta.url);
const packaged = path => readFileSync(require.resolve(`@react-native-vector-icons/fontawesome6/${path}`));

function quotedWords(directory) {
    const files = readdirSync(directory, {recursive: true}).filter(file => /\.tsx?$/.test(file));
    return new Set(
        files.flatMap(file => readFileSync(join(directory, file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g)),
    );
}

/** Cuts Font Awesome down to the icons whose names are quoted somewhere in the source. */
export function icons(sourceDirectory) {
    return {
        name: 'icons',
        resolveId: id => (id === ID ? `\0${ID}` : null),
        async load(id) {
            if (id !== `\0${ID}`) {
                return null;
            }
            const words = quotedWords(sourceDirectory);
            const exports = Object.entries({solid: 'Solid', regular: 'Regular'}).map(async ([style, file]) => {
                const glyphs = Object.fromEntries(
                    Object.entries(JSON.parse(packaged(`glyphmaps/FontAwesome6_${style}.json`)))
                        .filter(([name]) => words.has(name))
                        .map(([name, code]) => [name, String.fromCodePoint(code)]),
                );
                const font = packaged(`fonts/FontAwesome6_${file}.ttf`);
                const source = await subsetFont(font, Object.values(glyphs).join(''), {targetFormat: 'woff2'});
                const asset = this.emitFile({type: 'asset', name: `icons-${style}.woff2`, source});
                return `export const ${style} = {
                    family: 'icons-${style}',
                    url: import.meta.ROLLUP_FILE_URL_${asset},
                    glyphs: ${JSON.stringify(glyphs)},
                };`;
            });
            return (await Promise.all(exports)).join('\n');
        },
    };
}

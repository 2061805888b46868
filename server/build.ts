import {build} from 'esbuild';
import {chmodSync, mkdirSync, writeFileSync} from 'node:fs';
import manifest from '../package.json';
import {writeGazetteer} from './gazetteer/write';

const FOLDER = '../dist/server';
// V8's default of 16 MB makes a busy server larger, and no running program can change it.
const SHEBANG = '#!/usr/bin/env -S node --max-semi-space-size=8';
const IMPORT = /^import (?:[\w\s{},*]+ from )?"[^"]+";\n/gm;

/**
 * esbuild makes a top-level `var` of every constant, and V8 reads those again at each use. Inside a function it folds
 * them into the code, which takes a fifth off a search.
 */
function insideFunction(bundle: string): string {
    return `${bundle.match(IMPORT)?.join('')}await (async () => {\n${bundle.replace(IMPORT, '')}})();\n`;
}

const {outputFiles} = await build({
    entryPoints: {dailymenu: 'src/commands/main.ts'},
    outdir: FOLDER,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    write: false,
});
mkdirSync(FOLDER, {recursive: true});
for (const {path, text} of outputFiles) {
    writeFileSync(path, `${SHEBANG}\n${insideFunction(text)}`);
    chmodSync(path, 0o755);
}
writeGazetteer();

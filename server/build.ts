import {build} from 'esbuild';
import manifest from '../package.json';
import {buildTowns} from './buildTowns';

await build({
    entryPoints: {dailymenu: 'src/commands/main.ts'},
    outdir: '../dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: {js: '#!/usr/bin/env node'},
});
buildTowns();

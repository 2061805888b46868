import {build} from 'esbuild';
import manifest from '../package.json';
import {writeGazetteer} from './gazetteer/write';
await build({
    entryPoints: {dailymenu: 'src/commands/main.ts'},
    outdir: '../dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    sourcesContent: false,
});
writeGazetteer();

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
    // A patched library is bundled, and asks for its own packages with `require`.
    banner: {js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);"},
    sourcemap: true,
    sourcesContent: false,
});
writeGazetteer();

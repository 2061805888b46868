import {fileURLToPath} from 'node:url';
import {defineConfig, normalizePath} from 'vite';
import {icons} from './web/plugins/icons.mjs';
import {installable} from './web/plugins/installable.mjs';
import {precompress} from './web/plugins/precompress.mjs';
import {worklets} from './web/plugins/worklets.mjs';

const source = normalizePath(fileURLToPath(new URL('src', import.meta.url)));
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
    root: 'web',
    base: '/app/',
    plugins: [worklets(source), icons(source), installable(), precompress()],
    define: {__DEV__: 'false', global: 'globalThis', 'process.env': '{}'},
    resolve: {
        alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
        extensions: [...extensions.map(extension => `.web${extension}`), ...extensions],
    },
    build: {
        outDir: '../../dist/app',
        emptyOutDir: true,
        sourcemap: true,
        // The content security policy allows no data: URL.
        assetsInlineLimit: 0,
        reportCompressedSize: false,
        rolldownOptions: {
            // On a slow network, each file before the first menu costs a round trip, and compresses less well alone.
            output: {codeSplitting: {groups: [{name: 'start', tags: ['$initial']}]}},
            // @rneui's own Icon, which is not used, would have whole fonts copied into the build.
            external: [/^@react-native-vector-icons/],
            // 'use client' means nothing without server components.
            onLog: (level, log, report) => log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
            // @rneui does not declare that its unused modules can be dropped.
            treeshake: {moduleSideEffects: [{test: /@rneui|react-native-size-matters/, sideEffects: false}]},
        },
    },
});

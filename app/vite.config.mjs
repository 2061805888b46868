import {fileURLToPath} from 'node:url';
import {defineConfig, normalizePath} from 'vite';
import {firstFiles} from './web/plugins/firstFiles.mjs';
import {icons} from './web/plugins/icons.mjs';
import {installable} from './web/plugins/installable.mjs';
import {precompress} from './web/plugins/precompress.mjs';
import {worklets} from './web/plugins/worklets.mjs';

const pathOf = name => normalizePath(fileURLToPath(new URL(name, import.meta.url)));
const source = pathOf('src');
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
    root: 'web',
    base: '/app/',
    plugins: [worklets(source), icons(source), firstFiles(pathOf('web/startApp.ts')), installable(), precompress()],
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
            // @rneui's own Icon, which is not used, would have whole fonts copied into the build.
            external: [/^@react-native-vector-icons/],
            // 'use client' means nothing without server components.
            onLog: (level, log, report) => log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
            // @rneui does not declare that its unused modules can be dropped.
            treeshake: {moduleSideEffects: [{test: /@rneui|react-native-size-matters/, sideEffects: false}]},
        },
    },
});

import {build} from 'esbuild';
import {execSync} from 'node:child_process';
import {packageFile} from '../../src/packageFile';

/** The built command with its packages in the same file, which halves a start. It is as deep, for packageFile. */
export const QUICK_COMMAND = packageFile('node_modules/.cache/dailymenu.mjs');

/** Tests of commands run the built file, so it must not be stale. Under `npm test`, other runners are reading it. */
export default async function setup() {
    if (!process.env.ALREADY_BUILT) {
        execSync('npm run build -w server', {stdio: ['ignore', 'ignore', 'inherit']});
    }
    await build({
        entryPoints: [packageFile('dist/server/dailymenu.js')],
        outfile: QUICK_COMMAND,
        bundle: true,
        platform: 'node',
        format: 'esm',
        // These find native code or data beside their own files, or are loaded only when needed.
        external: ['better-sqlite3', 'sharp', 'satori', '@simplewebauthn/server'],
        banner: {js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);"},
    });
}

// The global set-up of Jest and Playwright. Compiling the server at each start would cost more than most tests do.
const {buildSync} = require('esbuild');
const {rmSync} = require('node:fs');
const {join} = require('node:path');

module.exports = function bundleChild() {
    // Two folders below the root, as packageFile expects. Both runners may be at work.
    const outfile = join(__dirname, `../../../node_modules/.cache/dailymenu-test-server-${process.pid}.mjs`);
    buildSync({
        entryPoints: [join(__dirname, 'childMain.ts')],
        outfile,
        bundle: true,
        platform: 'node',
        format: 'esm',
        // These find native code or data beside their own files.
        external: ['better-sqlite3', 'sharp', 'satori', 'jschardet'],
        banner: {js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);"},
    });
    process.env.TEST_SERVER_BUNDLE = outfile;
    process.on('exit', () => rmSync(outfile, {force: true}));
};

const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {PACKAGES, reactNative, run} = require('./tools');

const MAX_BYTECODE_MB = 5.5;
const HERMESC = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

/** Bundles and compiles with the options of a release build. */
function checkBundle(platform, scratch) {
    const bundle = path.join(scratch, 'index.bundle');
    const bytecode = path.join(scratch, 'index.hbc');
    reactNative('cli.js', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        // Each further worker would load and warm up Babel again, beside tests that need the cores.
        '--max-workers=1',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
        `--assets-dest=${scratch}`,
    ]);
    const hermesc = path.join(PACKAGES, 'hermes-compiler/hermesc', HERMESC[process.platform]);
    run(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, bundle]);

    const megabytes = fs.statSync(bytecode).size / 1e6;
    const size = `${megabytes.toFixed(2)} MB of bytecode`;
    assert(megabytes <= MAX_BYTECODE_MB, `${size}, over the limit of ${MAX_BYTECODE_MB} MB`);
    return size;
}

module.exports = {checkBundle};

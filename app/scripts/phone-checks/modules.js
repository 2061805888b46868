const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {PACKAGES, assertExists, filesUnder, reactNative, read} = require('./tools');

const SCHEMA_READER = '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js';
const CODE_GENERATOR = 'react-native/scripts/codegen/generate-specs-cli-executor.js';

const folderOf = name =>
    require.resolve
        .paths(name)
        .map(modules => path.join(modules, name))
        .find(fs.existsSync);
const manifestOf = name => JSON.parse(read(path.join(folderOf(name), 'package.json')));
const isNative = name =>
    name !== 'react-native' &&
    fs.readdirSync(folderOf(name)).some(file => file === 'android' || file.endsWith('.podspec'));
const nativeDependencies = () => Object.keys(dependencies).filter(isNative);

function checkAutolinking() {
    const linked = JSON.parse(reactNative('cli.js', ['config'])).dependencies;
    const native = nativeDependencies();
    for (const name of native) {
        const {android, ios} = linked[name]?.platforms ?? {};
        assert(android, `${name} is not linked on Android`);
        assert(ios, `${name} is not linked on iOS`);
        assertExists(android.sourceDir, name);
        assertExists(ios.podspecPath, name);
    }
    // npm installs a peer by itself, but autolinking sees only what package.json lists.
    for (const name of Object.keys(dependencies)) {
        const {peerDependencies = {}, peerDependenciesMeta = {}} = manifestOf(name);
        const required = Object.keys(peerDependencies).filter(peer => !peerDependenciesMeta[peer]?.optional);
        for (const peer of required.filter(isNative)) {
            assert(peer in linked, `${name} needs the native module ${peer}: add it to package.json`);
        }
    }
    return `${native.length} native modules on both platforms`;
}

/** Library by library, as Gradle does: the whole-app script also writes into node_modules. */
function checkCodegen(platform, scratch) {
    const {combineSchemasInFileList} = require(path.join(PACKAGES, SCHEMA_READER));
    const {generateSpecFromInMemorySchema} = require(path.join(PACKAGES, CODE_GENERATOR));
    const libraries = nativeDependencies().filter(library => manifestOf(library).codegenConfig);
    for (const library of libraries) {
        const {name, type = 'all', jsSrcsDir} = manifestOf(library).codegenConfig;
        const schema = combineSchemasInFileList([path.join(folderOf(library), jsSrcsDir)], platform);
        const output = path.join(scratch, name);
        assert(Object.keys(schema.modules).length > 0, `${library} has no specification in ${jsSrcsDir}`);
        generateSpecFromInMemorySchema(platform, schema, output, name, 'com.facebook.fbreact.specs', type);
        assert(
            filesUnder(output).some(file => file.endsWith('.h')),
            `nothing was generated for ${library}`,
        );
    }
    return `${libraries.length} libraries`;
}

module.exports = {checkAutolinking, checkCodegen};

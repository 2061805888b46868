const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {XMLParser, XMLValidator} = require('fast-xml-parser');

const APP = path.resolve(__dirname, '../..');
const PACKAGES = path.resolve(APP, '../node_modules');

const read = file => fs.readFileSync(file, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const filesUnder = folder => fs.readdirSync(folder, {recursive: true}).map(file => path.join(folder, file));

function assertExists(file, namedBy) {
    assert(fs.existsSync(file), `${namedBy} names ${path.relative(APP, file)}, which does not exist`);
}

function readXml(file) {
    const text = read(file);
    const {err} = XMLValidator.validate(text);
    assert(!err, `${path.relative(APP, file)}, line ${err?.line}: ${err?.msg}`);
    return new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''}).parse(text);
}

function run(program, args) {
    const {status, error, stdout, stderr} = spawnSync(program, args, {cwd: APP, encoding: 'utf8', maxBuffer: Infinity});
    assert(status === 0, error ?? `${stdout}${stderr}`.slice(-4000));
    return stdout;
}

const reactNative = (script, args) => run(process.execPath, [path.join(PACKAGES, 'react-native', script), ...args]);

module.exports = {APP, PACKAGES, assertExists, captures, filesUnder, reactNative, read, readXml, run};

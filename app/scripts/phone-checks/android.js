const assert = require('node:assert/strict');
const path = require('node:path');
const {APP, PACKAGES, assertExists, captures, filesUnder, read, readXml} = require('./tools');

const MAIN = path.join(APP, 'android/app/src/main');
const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const gradle = file => read(path.join(APP, 'android', file));

function checkGradlePaths() {
    const paths = GRADLE_FILES.flatMap(file =>
        captures(gradle(file), /["'](?:\$rootDir\/)?(\.\.\/[^"']+)["']/g).map(named => [file, named]),
    );
    for (const [file, named] of paths) {
        assertExists(path.resolve(APP, 'android', named.replace('%OS-BIN%', 'osx-bin')), file);
    }
    return paths.length;
}

function checkFirebasePlugins() {
    const wanted = require(path.join(PACKAGES, '@react-native-firebase/app/package.json')).sdkVersions.android;
    for (const plugin of [
        `google-services:${wanted.gmsGoogleServicesGradle}`,
        `firebase-crashlytics-gradle:${wanted.firebaseCrashlyticsGradle}`,
    ]) {
        assert(gradle('build.gradle').includes(plugin), `build.gradle should use ${plugin}`);
    }
}

/** The `type/name` of each resource that a file under res/ gives on every phone. */
function resourcesOf(file) {
    const folder = path.basename(path.dirname(file));
    if (folder === 'values') {
        return [...read(file).matchAll(/<(string|color|style) name="(\w+)"/g)].map(
            ([, type, name]) => `${type}/${name}`,
        );
    }
    return [`${folder.split('-')[0]}/${path.parse(file).name}`];
}

function checkResources() {
    const files = filesUnder(MAIN);
    const xml = files.filter(file => file.endsWith('.xml'));
    xml.forEach(readXml);
    const defined = new Set([
        ...files.filter(file => /\.(xml|png)$/.test(file)).flatMap(resourcesOf),
        ...captures(gradle('app/build.gradle'), /resValue "string", "(\w+)"/g).map(name => `string/${name}`),
    ]);
    const used = [
        ...xml.flatMap(file => captures(read(file), /[">]@(\w+\/\w+)/g)),
        ...files.filter(file => file.endsWith('.kt')).flatMap(file => captures(read(file), /\bR\.(\w+\.\w+)/g)),
    ].map(name => name.replace('.', '/'));
    // Resources named abc_ are AppCompat's.
    const missing = used.filter(name => !defined.has(name) && !name.includes('/abc_'));
    assert(missing.length === 0, `no resource is named ${missing.join(', ')}`);
    return used.length;
}

function checkManifest() {
    const file = path.join(MAIN, 'AndroidManifest.xml');
    const build = gradle('app/build.gradle');
    const {application} = readXml(file).manifest;
    const [namespace] = captures(build, /namespace "(.+)"/g);
    for (const component of [application, application.activity]) {
        const source = `${(namespace + component['android:name']).replaceAll('.', '/')}.kt`;
        assertExists(path.join(MAIN, 'java', source), 'AndroidManifest.xml');
    }
    const placeholders = ['usesCleartextTraffic', ...captures(build, /manifestPlaceholders\["(\w+)"\]/g)];
    for (const name of captures(read(file), /\$\{(\w+)\}/g)) {
        assert(placeholders.includes(name), `app/build.gradle gives the manifest no ${name}`);
    }
}

/** Kotlin and JavaScript name the tasks, the module and its methods apart, and no compiler compares them. */
function checkUnifiedPush() {
    const folder = path.join(MAIN, '../withUnifiedPush/java/app/dailymenu');
    const [service, module] = ['Service', 'Module'].map(part => read(path.join(folder, `UnifiedPush${part}.kt`)));
    const script = read(path.join(APP, 'src/services/push/unifiedPush.ts'));
    const namesIn = (text, pattern) => [...new Set(captures(text, pattern))].sort();
    assert.deepEqual(namesIn(service, /runTask\("(\w+)"/g), namesIn(script, /registerTask\('(\w+)'/g));
    assert.deepEqual(namesIn(module, /NAME = "(\w+)"/g), namesIn(script, /NativeModules\.(\w+)/g));
    assert.deepEqual(namesIn(module, /@ReactMethod\s+fun (\w+)/g), namesIn(script, /connector\??\.(\w+)\(/g));
    for (const source of captures(gradle('app/build.gradle'), /"(src\/\w+\/java)"/g)) {
        assertExists(path.join(APP, 'android/app', source, 'app/dailymenu/UnifiedPushPackages.kt'), 'app/build.gradle');
    }
}

function checkAndroidProject() {
    checkManifest();
    checkUnifiedPush();
    checkFirebasePlugins();
    return `${checkGradlePaths()} Gradle paths, ${checkResources()} resource references`;
}

module.exports = {checkAndroidProject};

const assert = require('node:assert/strict');
const path = require('node:path');
const {parse: parseProject} = require('@bacons/xcode/json');
const plist = require('plist');
const {APP, PACKAGES, assertExists, captures, filesUnder, read, readXml} = require('./tools');

const IOS = path.join(APP, 'ios');
const SOURCES = path.join(IOS, 'DailyMenu');
const PROJECT = path.join(IOS, 'DailyMenu.xcodeproj/project.pbxproj');
const SCHEME = path.join(IOS, 'DailyMenu.xcodeproj/xcshareddata/xcschemes/DailyMenu.xcscheme');

function checkXcodeProject() {
    const {objects} = parseProject(read(PROJECT));
    for (const id of captures(read(PROJECT) + read(SCHEME), /\b([0-9A-F]{24})\b/g)) {
        assert(id in objects, `the Xcode project has no object ${id}`);
    }
    const all = Object.values(objects);
    const files = [
        // CocoaPods writes its support files when it installs.
        ...all
            .filter(({isa, sourceTree}) => isa === 'PBXFileReference' && sourceTree === '<group>')
            .map(reference => reference.path)
            .filter(file => !file.startsWith('Target Support Files/')),
        ...all.flatMap(({buildSettings}) => [buildSettings?.INFOPLIST_FILE, buildSettings?.CODE_SIGN_ENTITLEMENTS]),
        ...all.flatMap(({shellScript = ''}) => captures(shellScript, /\$SRCROOT\/([\w./-]+)/g)),
    ].filter(Boolean);
    files.forEach(file => assertExists(path.join(IOS, file), 'project.pbxproj'));
    for (const script of captures(read(PROJECT), /\$REACT_NATIVE_PATH\/([\w./-]+)/g)) {
        assertExists(path.join(PACKAGES, 'react-native', script), 'project.pbxproj');
    }

    const {version} = require('../../package.json');
    for (const marketed of captures(read(PROJECT), /MARKETING_VERSION = (.+);/g)) {
        assert(marketed === version, `MARKETING_VERSION is ${marketed}, and package.json says ${version}`);
    }
    return files.length;
}

function checkSources() {
    for (const file of filesUnder(SOURCES)) {
        if (/\.(plist|entitlements|xcprivacy|storyboard)$/.test(file)) {
            readXml(file);
        }
        if (/\.(plist|entitlements|xcprivacy)$/.test(file)) {
            plist.parse(read(file));
        }
        if (file.endsWith('Contents.json')) {
            const {images = []} = JSON.parse(read(file));
            images.forEach(({filename}) => assertExists(path.join(file, '..', filename), 'An asset catalogue'));
        }
    }
}

function checkInfo() {
    const info = plist.parse(read(path.join(SOURCES, 'Info.plist')));
    assertExists(path.join(SOURCES, `${info.UILaunchStoryboardName}.storyboard`), 'Info.plist');
    for (const font of info.UIAppFonts) {
        assertExists(path.join(PACKAGES, '@react-native-vector-icons/fontawesome6/fonts', font), 'Info.plist');
    }
    const shown = ['CFBundleDisplayName', ...Object.keys(info).filter(key => key.endsWith('UsageDescription'))];
    for (const language of info.CFBundleLocalizations) {
        const file = `${language}.lproj/InfoPlist.strings`;
        assert(read(PROJECT).includes(file), `the Xcode project leaves out ${file}`);
        const translated = captures(read(path.join(SOURCES, file)), /^"(\w+)" = "[^"]+";$/gm);
        shown.forEach(key => assert(translated.includes(key), `${file} lacks ${key}`));
    }
    return shown.length;
}

function checkIosProject() {
    checkSources();
    return `${checkXcodeProject()} file references, ${checkInfo()} translated texts`;
}

module.exports = {checkIosProject};

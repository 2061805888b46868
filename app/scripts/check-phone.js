// Checks the phone builds by everything short of compiling them. Usage: check-phone.js [NAME...]
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {checkAndroidProject} = require('./phone-checks/android');
const {checkBundle} = require('./phone-checks/bundle');
const {checkIosProject} = require('./phone-checks/ios');
const {checkAutolinking, checkCodegen} = require('./phone-checks/modules');

const CHECKS = {
    'android-project': checkAndroidProject,
    'ios-project': checkIosProject,
    autolinking: checkAutolinking,
    'android-codegen': scratch => checkCodegen('android', scratch),
    'ios-codegen': scratch => checkCodegen('ios', scratch),
    'android-bundle': scratch => checkBundle('android', scratch),
    'ios-bundle': scratch => checkBundle('ios', scratch),
};

const chosen = process.argv.slice(2);
const unknown = chosen.filter(name => !Object.hasOwn(CHECKS, name));
if (unknown.length > 0) {
    console.error(`No check is named ${unknown.join(', ')}. Choose from: ${Object.keys(CHECKS).join(', ')}.`);
    process.exit(2);
}

for (const name of chosen.length > 0 ? chosen : Object.keys(CHECKS)) {
    const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'dailymenu-phone-'));
    try {
        console.log(`ok    ${name}: ${CHECKS[name](scratch)}`);
    } catch (error) {
        console.error(`FAIL  ${name}: ${error.message}`);
        process.exitCode = 1;
    } finally {
        fs.rmSync(scratch, {recursive: true});
    }
}

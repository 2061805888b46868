const fs = require('node:fs');
const path = require('node:path');

const hasFirebase = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
    // Crashlytics' symbol upload fails the iOS build when there is no Firebase project to upload to.
    dependencies: hasFirebase ? {} : {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};

const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const workspace = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    watchFolders: [path.join(workspace, 'core'), path.join(workspace, 'node_modules')],
});

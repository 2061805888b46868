const {transform} = require('@react-native/jest-preset');

/** The packages that ship code which Node cannot run as it is. */
const TRANSFORMED = ['@?react-native', '@rneui', '@notifee', '@shopify', 'react-error-boundary'];

// A zone far from Paris shows up any use of the device's.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Named, so that it also applies to core and to the server's test support.
    transform: {...transform, '^.+\\.(js|ts|tsx)$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED.join('|')})`],
    globalSetup: '../server/test/support/bundleChild.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // A worker keeps some of each file's memory.
    workerIdleMemoryLimit: '2GB',
    maxWorkers: 2,
    // A file's first test also compiles the app, which takes minutes with a cold cache on a busy machine.
    testTimeout: 300_000,
};

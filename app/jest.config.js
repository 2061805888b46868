const {transform} = require('@react-native/jest-preset');

// The packages that ship code which Node cannot run as it is.
const WITH_FLOW = 'react-native/|@react-native/';
const WITHOUT_FLOW = '@?react-native-|@rneui|@notifee|@shopify|react-error-boundary';

// A zone far from Paris shows up any use of the device's.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
        [`node_modules/(${WITHOUT_FLOW}).*\\.(js|ts|tsx)$`]: '<rootDir>/test/support/jest/esbuildTransformer.js',
        ...transform,
        // Named, so that it also applies to core and to the server's test support.
        '^.+\\.(js|ts|tsx)$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}],
    },
    transformIgnorePatterns: [`node_modules/(?!${WITH_FLOW}|${WITHOUT_FLOW})`],
    globalSetup: '../server/test/support/startHost.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // A second worker would compile the same files at the same time.
    maxWorkers: 1,
    // A file's first test also compiles the app, which takes minutes with a cold cache on a busy machine.
    testTimeout: 300_000,
};

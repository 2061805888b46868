/** What holds the state of a running app. Loading every other package again would take most of a start's time. */
const DIES_WITH_THE_APP = /^(?!.*node_modules)|node_modules.(react-native-navigation|@tanstack|react-i18next)\b/;

const kept = new Set<string>();

/** Like `jest.resetModules()`, for what a killed app loses. Each other module stands as its own mock from then on. */
export function forgetAppModules() {
    for (const path of Object.keys(require.cache)) {
        if (!kept.has(path) && !DIES_WITH_THE_APP.test(path)) {
            kept.add(path);
            jest.setMock(path, require(path));
        }
    }
    jest.resetModules();
}

// Each use of an export of React Native, such as View, requires its file again, which is slow in Jest.
const reactNativeParts = {};
jest.setMock(
    'react-native',
    new Proxy(require('react-native'), {get: (all, name) => (reactNativeParts[name] ??= all[name])}),
);

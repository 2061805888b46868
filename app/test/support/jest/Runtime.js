const {default: JestRuntime} = require('jest-runtime');

const REACT_NATIVE = require.resolve('react-native');

/** What holds the state of a running app. Loading every other package again would take most of a start's time. */
const DIES_WITH_THE_APP = /^(?!.*node_modules)|node_modules.(react-native-navigation|@tanstack|react-i18next)\b/;

/** Jest's own, except that `jest.resetModules()` forgets only what a killed app loses. */
module.exports = class Runtime extends JestRuntime {
    #reactNativeParts = {};

    /** Each use of an export of React Native, such as View, requires its file again, which is slow in Jest. */
    requireModuleOrMock(from, name) {
        return from === REACT_NATIVE
            ? (this.#reactNativeParts[name] ??= super.requireModuleOrMock(from, name))
            : super.requireModuleOrMock(from, name);
    }

    resetModules() {
        for (const path of this._moduleRegistry.keys()) {
            if (DIES_WITH_THE_APP.test(path)) {
                this._moduleRegistry.delete(path);
            }
        }
    }

    teardown() {
        super.resetModules();
        super.teardown();
    }
};

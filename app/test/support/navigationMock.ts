// react-native-navigation's own mock, brought closer to a phone. It is loaded anew with each start of the app.
import {dirname, join} from 'node:path';
import {memo} from 'react';

const part = (path: string) => require(join(dirname(require.resolve('react-native-navigation/Mock')), path));

/** It remembers a requested tab and returns to it at every later change of options. */
function mendTabSwitching() {
    const {prototype} = part('Layouts/BottomTabsNode').default;
    const {mergeOptions} = prototype;
    prototype.mergeOptions = function (options) {
        mergeOptions.call(this, options);
        delete this.data.options.bottomTabs?.currentTabId;
    };
}

/** At each of its changes it renders every screen again, and a tab bar under each. */
function spareRenders() {
    const {store} = require('react-native-navigation').Navigation.mock;
    const getWrappedComponent = store.getWrappedComponent.bind(store);
    const screens = {};
    store.getWrappedComponent = name => (screens[name] ??= memo(getWrappedComponent(name)));

    const {prototype} = part('Components/ComponentScreen').ComponentScreen;
    const {renderTabBar} = prototype;
    prototype.renderTabBar = function () {
        return this.isVisible() ? renderTabBar.call(this) : null;
    };
}

export function mockNavigation() {
    const {ApplicationMock, mockNativeComponents} = require('react-native-navigation/Mock');
    mockNativeComponents();
    mendTabSwitching();
    spareRenders();
    return ApplicationMock;
}

// The app's own Kotlin module, with the connector and a distributor behind it.
import {act} from '@testing-library/react-native';
import {controls, provide, whenKilled} from './device';
import {asHeadlessTask} from './timers';

const tasks = new Map<string, () => (data: object) => Promise<void>>();
whenKilled(() => tasks.clear());

const runTask = (name: string, content: object | null) =>
    asHeadlessTask(() => tasks.get(name)!()({json: content && JSON.stringify(content)}));

export const unifiedPush = controls(() => ({
    isBuiltIn: true,
    /** The installed distributor's name, and its answer to a registration: null refuses it. */
    distributor: null as string | null,
    subscription: null as object | null,
    /** The VAPID key of the registration that stands. */
    registeredWith: null as string | null,
    changeEndpoint: (subscription: object | null) => act(() => runTask('UnifiedPushEndpoint', subscription)),
    /** Null is a push that the connector could not decrypt. */
    deliver: (message: object | null) => act(() => runTask('UnifiedPushMessage', message)),
}));

const connector = {
    chooseDistributor: async () => unifiedPush.distributor,
    async register(vapidKey: string) {
        if (!/^[\w-]{87}$/.test(vapidKey)) {
            throw new Error('VapidNotValidException');
        }
        unifiedPush.registeredWith = vapidKey;
        setTimeout(() => runTask('UnifiedPushEndpoint', unifiedPush.subscription));
    },
    unregister: async () => void (unifiedPush.registeredWith = null),
};

provide('react-native/Libraries/ReactNative/AppRegistry', {
    AppRegistry: {registerHeadlessTask: (name, task) => tasks.set(name, task)},
});

const reactNative = require('react-native');
Object.defineProperty(reactNative.NativeModules, 'UnifiedPush', {
    get: () => (reactNative.Platform.OS === 'android' && unifiedPush.isBuiltIn ? connector : null),
});

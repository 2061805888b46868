import {controls, listeners, provide} from './device';

const links = listeners<{url: string}>();

export const linking = controls(() => ({
    /** The link that starts the app. */
    initialUrl: null as string | null,
    /** A link that arrives while it runs. */
    receive: (url: string) => links.emit({url}),
    /** The URLs that the app has opened, its Android intents, and 'settings'. */
    opened: [] as string[],
}));

provide('react-native/Libraries/Linking/Linking', {
    default: {
        getInitialURL: async () => linking.initialUrl,
        addEventListener: (_type, listener) => ({remove: links.add(listener)}),
        canOpenURL: async () => true,
        openURL: async url => void linking.opened.push(url),
        openSettings: async () => void linking.opened.push('settings'),
        sendIntent: async action => void linking.opened.push(action),
    },
});

import {controls, provide} from './device';

export const share = controls(() => ({
    sent: [] as {message?: string; url?: string; title?: string}[],
    /** The user closes the sheet without sending, which iOS alone reports. */
    dismisses: false,
}));

provide('react-native/Libraries/Share/Share', {
    default: {
        sharedAction: 'sharedAction',
        dismissedAction: 'dismissedAction',
        async share(content) {
            if (share.dismisses) {
                return {action: require('react-native').Platform.OS === 'ios' ? 'dismissedAction' : 'sharedAction'};
            }
            share.sent.push(content);
            return {action: 'sharedAction'};
        },
    },
});

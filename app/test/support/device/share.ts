import {controls, provide} from './device';

export const share = controls(() => ({sent: [] as {message?: string; url?: string; title?: string}[]}));

provide('react-native/Libraries/Share/Share', {
    default: {
        sharedAction: 'sharedAction',
        dismissedAction: 'dismissedAction',
        async share(content) {
            share.sent.push(content);
            return {action: 'sharedAction'};
        },
    },
});

import Config from 'react-native-config';
import {pause, scheduleFetches} from './backgroundFetch';
import {pollMessages} from './inbox';
import {notifier} from './notifier';
import {scriptedGateway} from './scriptedGateway';
import type {PushGateway} from './types';

/** With no push vendor, a phone has no endpoint: it fetches. */
const fetchingGateway: PushGateway = {
    async register() {
        // It is refused when the user has turned background refresh off. Messages then wait for the app to open.
        await scheduleFetches().catch(() => undefined);
        return null;
    },
    onMessage: callback => pollMessages(callback, {pause}),
    onOpen: notifier.onTap,
};

export const gateway = Config.PUSH_GATEWAY === 'scripted' ? scriptedGateway : fetchingGateway;

import {Platform} from 'react-native';
import Config from 'react-native-config';
import {pause, scheduleFetches} from './backgroundFetch';
import {useIsPushed} from './endpoint';
import {pollMessages} from './inbox';
import {notifier} from './notifier';
import {usePermission} from './permission';
import {scriptedGateway} from './scriptedGateway';
import type {Delivery, PushGateway} from './types';
import {hasUnifiedPush, subscribe, unsubscribe, useDistributor} from './unifiedPush';

/** A phone always fetches. With a UnifiedPush distributor it also has an endpoint, which reaches it when closed. */
const phoneGateway: PushGateway = {
    async register() {
        // It is refused when the user has turned background refresh off. Messages then wait for the app to open.
        await scheduleFetches().catch(() => undefined);
        return usePermission.getState() === 'granted' ? subscribe() : null;
    },
    unregister: unsubscribe,
    onMessage: callback => pollMessages(callback, {pause}),
    onOpen: notifier.onTap,
};

export const gateway = Config.PUSH_GATEWAY === 'scripted' ? scriptedGateway : phoneGateway;

/** Undefined until it is known. */
export function useDelivery(): Delivery | undefined {
    const [isPushed, distributor] = [useIsPushed(), useDistributor()];
    if (!hasUnifiedPush) {
        return {kind: Platform.OS === 'ios' ? 'fetchedOnIphone' : 'fetched'};
    }
    if (isPushed === undefined) {
        return undefined;
    }
    return distributor ? {kind: isPushed ? 'distributor' : 'distributorFailed', distributor} : {kind: 'noDistributor'};
}

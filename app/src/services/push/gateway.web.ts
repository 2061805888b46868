import {api} from '../api';
import {useIsPushed} from './endpoint';
import {pollMessages} from './inbox';
import {notifier} from './notifier';
import {usePermission} from './permission';
import type {Delivery, PushGateway} from './types';

async function subscribe(applicationServerKey: string): Promise<string | null> {
    const {pushManager} = await navigator.serviceWorker.ready;
    try {
        return JSON.stringify(await pushManager.subscribe({userVisibleOnly: true, applicationServerKey}));
    } catch {
        // One cause is a subscription made with another key. Without it, the next try succeeds.
        await (await pushManager.getSubscription())?.unsubscribe();
        return null;
    }
}

export const gateway: PushGateway = {
    async register() {
        if (usePermission.getState() !== 'granted' || !('PushManager' in window)) {
            return null;
        }
        // A server that is only being tried out has nothing to do with a browser maker's push service.
        const isPublic = (await api('GET /auth/config')).publicUrl.startsWith('https:');
        return isPublic ? subscribe((await api('GET /push-key')).publicKey) : null;
    },
    async unregister() {
        const registration = await navigator.serviceWorker?.getRegistration();
        await (await registration?.pushManager?.getSubscription())?.unsubscribe();
    },
    // Over HTTP/1.1 a browser keeps six connections to a host, so hidden tabs share one.
    onMessage: callback =>
        pollMessages(callback, {
            inTurn: async request =>
                document.hidden && isSecureContext ? await navigator.locks.request('inbox', request) : request(),
        }),
    onOpen: notifier.onTap,
};

/** Undefined until it is known. */
export function useDelivery(): Delivery | undefined {
    const isPushed = useIsPushed();
    return isPushed === undefined ? undefined : {kind: isPushed ? 'browser' : 'browserWithoutPush'};
}

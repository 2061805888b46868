import {api} from '../api';
import {pollMessages} from './inbox';
import {notifier} from './notifier';
import {usePermission} from './permission';
import type {PushGateway} from './types';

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
    // Over HTTP/1.1 a browser keeps six connections to a host, so hidden tabs share one.
    onMessage: callback =>
        pollMessages(callback, {
            inTurn: async request =>
                document.hidden && isSecureContext ? await navigator.locks.request('inbox', request) : request(),
        }),
    onOpen: notifier.onTap,
};

// The service worker (web/serviceWorker.js) shows notifications and hears their clicks.
import type {Notifier} from './types';

const PERMISSIONS = {granted: 'granted', default: 'undecided', denied: 'refusedInBrowser'} as const;

/** Plain HTTP has neither, and Safari on an iPhone has notifications only in an app on the Home Screen. */
const workers = 'Notification' in window ? (navigator.serviceWorker as ServiceWorkerContainer | undefined) : undefined;

export const notifier: Notifier = {
    permission: async () => (workers ? PERMISSIONS[Notification.permission] : 'unavailable'),
    ask: async () => workers && Notification.requestPermission(),

    async show(message) {
        const worker = workers && Notification.permission === 'granted' && (await workers.getRegistration())?.active;
        if (worker) {
            worker.postMessage(message);
        }
        return Boolean(worker);
    },

    onTap: callback => workers?.addEventListener('message', ({data}) => callback(data.link)),

    async clear() {
        const registration = await workers?.getRegistration();
        (await registration?.getNotifications())?.forEach(notification => notification.close());
    },
};

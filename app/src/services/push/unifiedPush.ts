// Push on Android through a distributor, an app that the user installs. The Kotlin side is in android/app/src.
import {AppRegistry, NativeModules} from 'react-native';
import {create} from 'zustand';
import {api} from '../api';
import {ApiError} from '../apiError';
import {reportCrash} from '../crashReports';
import {currentSession} from '../session';
import {startServices} from '../startServices';
import {saveEndpoint} from './endpoint';
import {fetchMessages, receivePushed} from './inbox';
import {showMessage} from './showMessage';

const ANSWER_TIMEOUT_MS = 10_000;

interface Connector {
    /** The distributor's name, or null if none is installed. */
    chooseDistributor(): Promise<string | null>;
    register(vapidKey: string): Promise<null>;
    unregister(): Promise<null>;
}

/** iOS has none, and an Android build can leave it out. */
const connector: Connector | null = NativeModules.UnifiedPush ?? null;
export const hasUnifiedPush = connector !== null;

/** The name of the distributor in use. */
export const useDistributor = create<string | null>(() => null);

let awaited: ((subscription: string | null) => void) | undefined;

async function askDistributor(): Promise<string | null> {
    const distributor = (await connector?.chooseDistributor()) ?? null;
    useDistributor.setState(distributor);
    if (!connector || !distributor) {
        return null;
    }
    const {publicKey} = await api('GET /push-key');
    return new Promise<string | null>((resolve, reject) => {
        awaited = resolve;
        setTimeout(() => resolve(null), ANSWER_TIMEOUT_MS);
        connector.register(publicKey).catch(reject);
    }).finally(() => (awaited = undefined));
}

let asking: Promise<string | null> | undefined;

/** The JSON of a subscription, or null if no distributor gives one. A late one is saved when it comes. */
export function subscribe(): Promise<string | null> {
    return (asking ??= askDistributor().finally(() => (asking = undefined)));
}

export async function unsubscribe(): Promise<void> {
    await connector?.unregister();
}

/** A distributor also changes or ends a subscription unasked, even while the app is closed. */
async function onEndpoint(subscription: string | null): Promise<void> {
    const wasAsked = awaited !== undefined;
    awaited?.(subscription);
    if (!wasAsked || subscription === null) {
        await saveEndpoint(subscription);
    }
}

/** A push that could not be decrypted still says that there is something to fetch. */
function onMessage(json: string | null): Promise<unknown> {
    return json === null ? fetchMessages(showMessage) : receivePushed(JSON.parse(json), showMessage);
}

function registerTask(name: string, handle: (json: string | null) => Promise<unknown>): void {
    AppRegistry.registerHeadlessTask(name, () => async ({json}: {json: string | null}) => {
        await startServices();
        if (currentSession()) {
            // What fails here is made good by the next fetch, or the next start.
            await handle(json).catch(error => error instanceof ApiError || reportCrash(error));
        }
    });
}

/** Android wakes a closed app with no screen, so this must be called as the bundle loads. */
export function registerPushTasks(): void {
    registerTask('UnifiedPushEndpoint', onEndpoint);
    registerTask('UnifiedPushMessage', onMessage);
}

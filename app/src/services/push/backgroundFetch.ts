import BackgroundFetch from 'react-native-background-fetch';
import {currentSession} from '../session';
import {startServices} from '../startServices';
import {fetchMessages} from './inbox';
import {showMessage} from './showMessage';

/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

async function wake({taskId, timeout}: {taskId: string; timeout?: boolean}): Promise<void> {
    await startServices();
    if (!timeout && currentSession()) {
        // What could not be fetched waits on the server for the next wake.
        await fetchMessages(showMessage).catch(() => undefined);
    }
    BackgroundFetch.finish(taskId);
}

/** Asks the system to wake the app now and then. */
export async function scheduleFetches(): Promise<void> {
    await BackgroundFetch.configure(
        {
            minimumFetchInterval: INTERVAL_MINUTES,
            requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
            stopOnTerminate: false,
            startOnBoot: true,
            enableHeadless: true,
        },
        taskId => wake({taskId}),
        taskId => wake({taskId, timeout: true}),
    );
}

/** Android wakes a closed app with no screen, so this must be called as the bundle loads. */
export function registerHeadlessFetch(): void {
    BackgroundFetch.registerHeadlessTask(wake);
}

import {focusManager} from '@tanstack/react-query';
import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {reportCrash} from '../crashReports';
import {currentSession} from '../session';
import {startServices} from '../startServices';
import {fetchMessages} from './inbox';
import {showMessage} from './showMessage';

/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

let endPause: (() => void) | undefined;

/** Android runs no timer while the app is in the background, so there the system is asked for a wake. */
export function pause(ms: number): Promise<void> {
    return new Promise(resume => {
        endPause = resume;
        setTimeout(resume, ms);
        if (Platform.OS === 'android' && !focusManager.isFocused()) {
            BackgroundFetch.scheduleTask({taskId: 'pause', delay: ms, periodic: false}).catch(reportCrash);
        }
    });
}

async function wake({taskId, timeout}: {taskId: string; timeout?: boolean}): Promise<void> {
    endPause?.();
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

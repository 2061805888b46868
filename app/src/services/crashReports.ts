import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

/** Sends an error to Crashlytics, in a build that has a Firebase configuration. */
export function reportCrash(error: unknown): void {
    try {
        if (getApps().length > 0) {
            recordError(getCrashlytics(), error instanceof Error ? error : new Error(String(error)));
        }
    } catch {
        // A failure to report must not become a second crash.
    }
}

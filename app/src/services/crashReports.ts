import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

/** Null in a build with no Firebase configuration. Made at start, which installs its handlers of uncaught errors. */
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export function reportCrash(error: unknown): void {
    try {
        if (crashlytics) {
            recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
        }
    } catch {
        // A failure to report must not become a second crash.
    }
}

import {controls, provide} from './device';

/** A test fails if it ends with a crash left in `recorded`. */
export const crashlytics = controls(() => ({configured: true, started: false, recorded: [] as Error[]}));

provide('@react-native-firebase/app', {getApps: () => (crashlytics.configured ? [{}] : [])});
provide('@react-native-firebase/crashlytics', {
    getCrashlytics() {
        if (!crashlytics.configured) {
            throw new Error("No Firebase App '[DEFAULT]' has been created");
        }
        crashlytics.started = true;
        return {};
    },
    recordError: (_crashlytics, error) => crashlytics.recorded.push(error),
});

/** Crashlytics has no browser version. */
export function reportCrash(error: unknown): void {
    console.error(error);
}

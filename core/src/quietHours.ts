export interface QuietHours {
    quietStart: string | null;
    quietEnd: string | null;
}

/** Whether a Paris time, as HH:MM, is quiet: start included, end excluded, over midnight if need be. */
export function isQuietAt({quietStart, quietEnd}: QuietHours, time: string): boolean {
    if (!quietStart || !quietEnd) {
        return false;
    }
    return quietStart <= quietEnd ? quietStart <= time && time < quietEnd : quietStart <= time || time < quietEnd;
}

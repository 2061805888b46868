/** The one source of time. Nothing reads the system's or the database's clock directly. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The timestamp, as the database stores it, of so many milliseconds ago. */
export function timestampBefore(now: Date, milliseconds: number): string {
    return new Date(now.getTime() - milliseconds).toISOString();
}

/** Spares each request the writing of a time that can only change when a second or a minute does. */
export function oncePer(stepMs: number, format: (instant: Date) => string): (instant: Date) => string {
    let latest = {step: NaN, text: ''};
    return instant => {
        const step = Math.floor(instant.getTime() / stepMs);
        if (step !== latest.step) {
            latest = {step, text: format(instant)};
        }
        return latest.text;
    };
}

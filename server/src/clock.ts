/** The one source of time. Nothing reads the system's or the database's clock directly. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The timestamp, as the database stores it, of so many milliseconds ago. */
export function timestampBefore(now: Date, milliseconds: number): string {
    return new Date(now.getTime() - milliseconds).toISOString();
}

const ID_DIGITS = 16;

/** Ids have a fixed width, so that they sort as text. */
export function asId(digits: number | string): string {
    return String(digits).padStart(ID_DIGITS, '0');
}

/**
 * Devices ask for what came after the last id that they saw. Ids never fall behind the clock, so that they go on
 * growing after the table has been pruned empty, or left out of a restored backup.
 */
export function nextIdNumber(lastId: string | null, now: Date): number {
    return Math.max(Number(lastId) + 1, now.getTime() * 1000);
}

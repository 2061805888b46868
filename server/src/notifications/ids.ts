import type {Writer} from '../database/access';

const ID_DIGITS = 16;

/** Ids have a fixed width, so that they sort as text. */
export function asId(digits: number | string): string {
    return String(digits).padStart(ID_DIGITS, '0');
}

/**
 * Devices ask for what came after the last id that they saw. Ids never fall behind the clock, so that they go on
 * growing after the table has been pruned empty, or left out of a restored backup.
 */
export async function nextIdNumber(db: Writer): Promise<number> {
    const [last] = await db.rows<{id: string | null}>('SELECT max(id) AS id FROM notifications');
    return Math.max(Number(last?.id) + 1, db.now.getTime() * 1000);
}

import {statfsSync} from 'node:fs';
import type {Settings} from '../settings';
import type {Reader} from './access';

interface Space {
    total: number;
    free: number;
}

const GB = 1e9;
/** PostgreSQL tells no client about its disk, so a small one is assumed. */
const POSTGRES_MAX_GB = 10;

const isLow = ({total, free}: Space): boolean => free < Math.min(GB, total / 10);
const within = (maxGb: number, used: number): Space => ({total: maxGb * GB, free: maxGb * GB - used});

/** Whether all that is left is the room kept for sign-ins, menus and bookings: a tenth of the whole, or 1 GB. */
export async function isDownToReserve(db: Reader, {database, DATABASE_MAX_GB}: Settings): Promise<boolean> {
    if ('url' in database) {
        const [size] = await db.rows<{used: string}>('SELECT pg_database_size(current_database()) AS used');
        return isLow(within(DATABASE_MAX_GB ?? POSTGRES_MAX_GB, Number(size?.used)));
    }
    const [{used = 0, reusable = 0} = {}] = await db.rows<{used: number; reusable: number}>(
        `SELECT (page_count - freelist_count) * page_size AS used, freelist_count * page_size AS reusable
         FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    );
    const disk = database.file === ':memory:' ? undefined : statfsSync(database.file);
    return (
        isLow(within(DATABASE_MAX_GB ?? Infinity, used)) ||
        (disk !== undefined && isLow({total: disk.blocks * disk.bsize, free: disk.bavail * disk.bsize + reusable}))
    );
}

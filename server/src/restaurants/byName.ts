import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {isPublic} from '@dailymenu/core/visibility';
import type {Reader} from '../database/access';
import {Restaurants, type RestaurantRow} from './tables';

const MIN_LETTERS = 4;
const SUGGESTIONS = 3;
/** Bounds the work for a start such as "restaurant". */
const READ_PER_START = 300;
const LEFT_OUT_STARTS = ['', 'le ', 'la ', 'les ', 'l ', 'chez ', 'au '];

/** The few public restaurants whose name starts with the text, with or without an article. */
export async function findByName(db: Reader, text: string, near?: Position): Promise<RestaurantRow[]> {
    const typed = fold(text);
    const found: RestaurantRow[] = [];
    for (const start of typed.length < MIN_LETTERS ? [] : LEFT_OUT_STARTS.map(article => article + typed)) {
        // A range uses the index on both databases, which LIKE does not.
        const rows = await db.rows(
            `SELECT * FROM restaurants WHERE "foldedName" BETWEEN :start AND :end LIMIT ${READ_PER_START}`,
            {start, end: `${start}zzzz`},
            Restaurants,
        );
        found.push(...rows.filter(row => row.foldedName.startsWith(start) && isPublic(row)));
    }
    const remoteness = (row: RestaurantRow): number => (near ? distanceM(near, row) : row.foldedName.length);
    return found.sort((a, b) => remoteness(a) - remoteness(b)).slice(0, SUGGESTIONS);
}

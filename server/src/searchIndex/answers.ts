import {walkMinutes} from '@dailymenu/core/distance';
import type {Row} from './row';

const BEFORE_RESTAURANT = Buffer.from('{"restaurant":');
const BEFORE_MENU = Buffer.from(',"menu":');
const END = Buffer.from(']}');

/** An object's JSON without its braces. It must have a field. */
function fieldsOf(value: object): string {
    return JSON.stringify(value).slice(1, -1);
}

/**
 * The JSON of `{...head, items}`, put together from the stored cards. An item is `{restaurant, menu, distanceM,
 * walkMinutes}`, and the fields that `moreOf` gives.
 */
export function listAnswer<Head extends {date: string}>(
    head: Head,
    rows: Row[],
    moreOf?: (row: Row) => object,
): Buffer {
    const pieces: Uint8Array[] = [Buffer.from(`{${fieldsOf(head)},"items":[`)];
    rows.forEach((row, index) => {
        const distance = `,"distanceM":${row.distanceM},"walkMinutes":${walkMinutes(row.distanceM)}`;
        const end = `${distance}${moreOf ? `,${fieldsOf(moreOf(row))}` : ''}}${index < rows.length - 1 ? ',' : ''}`;
        pieces.push(BEFORE_RESTAURANT, ...row.restaurantJson(), BEFORE_MENU, ...row.menuJson(), Buffer.from(end));
    });
    pieces.push(END);
    return Buffer.concat(pieces);
}

import {walkMinutes} from '@dailymenu/core/distance';
import type {Found} from './entries';
import {toBuffer, toJsonBytes, type JsonBytes} from './jsonBytes';

/** An object's JSON without its braces. It must have a field. */
function fieldsOf(value: object): JsonBytes {
    return toJsonBytes(value).slice(1, -1);
}

/**
 * The JSON of `{...head, items}`, put together from the stored cards. An item is `{restaurant, menu, distanceM,
 * walkMinutes}`, and the fields that `moreOf` gives.
 */
export function listAnswer<Head extends {date: string}>(
    head: Head,
    items: Found[],
    moreOf?: (item: Found) => object,
): Buffer {
    let json = '';
    for (const item of items) {
        const {restaurant, menu, distanceM} = item;
        json +=
            `${json && ','}{"restaurant":${restaurant.card},"menu":${menu?.card ?? 'null'},` +
            `"distanceM":${distanceM},"walkMinutes":${walkMinutes(distanceM)}` +
            `${moreOf ? `,${fieldsOf(moreOf(item))}` : ''}}`;
    }
    return toBuffer(`{${fieldsOf(head)},"items":[${json}]}`);
}

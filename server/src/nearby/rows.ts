import {onSphere} from '@dailymenu/core/distance';
import type {Entry} from './entries';
import {Packed} from './packed';

// Where each number lies in its row, which holds reals and then integers. The build turns these names into literals,
// and so keeps a getter small enough for V8 to inline it anywhere.
export const enum Point {
    x,
    y,
    z,
    width = 7,
}
export const enum Searched {
    cuisines = 6,
    atmospheres,
    dishTags,
    mainDishTags,
    priceCents,
    lunchMinutes,
    slot,
    width = 14,
}
export const enum DetailReal {
    lat,
    lon,
    createdAtMs,
    publishedAtMs,
    width = 8,
}
export const enum Detail {
    ticket = 8,
    ownerTicket,
    priceBand,
    likeCount,
    imported,
    openings,
    lastOpeningDay,
    openingsBeforeThatDay,
    width = 16,
}

const SEARCHED_BYTES = Searched.width * Int32Array.BYTES_PER_ELEMENT;
const DETAIL_BYTES = Detail.width * Int32Array.BYTES_PER_ELEMENT;

/** The same memory, read two ways. */
function numbersOf({buffer}: Uint8Array): {reals: Float64Array; integers: Int32Array} {
    return {reals: new Float64Array(buffer), integers: new Int32Array(buffer)};
}

const draft = new Uint8Array(DETAIL_BYTES);
const draftNumbers = numbersOf(draft);

function pack(bytes: number, reals: number[], integers: number[]): Uint8Array {
    draftNumbers.reals.set(reals);
    draftNumbers.integers.set(integers, 2 * reals.length);
    return draft.subarray(0, bytes);
}

/** What is not a number, by slot. */
interface Texts {
    ids: readonly string[];
    words: readonly (string | undefined)[];
}

/** The numbers of some entries. Objects would lie all over the heap, and a scan would wait for memory at each. */
export class Rows {
    /** What every search reads. */
    readonly searched = new Packed(numbersOf);
    /** What only the map and discovery read. */
    readonly details = new Packed(numbersOf);

    constructor(readonly texts: Texts) {}

    insert(index: number, slot: number, entry: Entry): void {
        const {x, y, z} = onSphere(entry);
        const {cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes} = entry.record;
        const matched = [cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes, slot];
        this.searched.splice(index * SEARCHED_BYTES, 0, pack(SEARCHED_BYTES, [x, y, z], matched));

        const {ticket, ownerTicket, priceBand, likeCount, imported, openings, lastOpeningDay} = entry;
        const reals = [entry.lat, entry.lon, entry.createdAtMs, entry.publishedAtMs];
        const integers = [
            ticket,
            ownerTicket,
            priceBand,
            likeCount,
            Number(imported),
            openings,
            lastOpeningDay,
            entry.openingsBeforeThatDay,
        ];
        this.details.splice(index * DETAIL_BYTES, 0, pack(DETAIL_BYTES, reals, integers));
    }

    delete(index: number): void {
        this.searched.splice(index * SEARCHED_BYTES, SEARCHED_BYTES);
        this.details.splice(index * DETAIL_BYTES, DETAIL_BYTES);
    }
}

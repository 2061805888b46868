import {onSphere} from '@dailymenu/core/distance';
import type {Entry} from './entries';
import {Packed} from './packed';
import type {Slots} from './slots';

// Where each number lies in its row, which holds reals and then integers. The build turns these names into literals,
// and so keeps a getter small enough for V8 to inline it anywhere.
export const enum Point {
    x,
    y,
    z,
    width = 8,
}
export const enum Searched {
    cuisines = 6,
    atmospheres,
    dishTags,
    mainDishTags,
    priceCents,
    lunchMinutes,
    slot,
    ticket,
    ownerTicket,
    likeCount,
    width = 16,
}
export const enum DetailReal {
    lat,
    lon,
    createdAtMs,
    publishedAtMs,
    width = 7,
}
export const enum Detail {
    priceBand = 8,
    imported,
    openings,
    lastOpeningDay,
    openingsBeforeThatDay,
    width = 14,
}

const SEARCHED_BYTES = Searched.width * Int32Array.BYTES_PER_ELEMENT;
const DETAIL_BYTES = Detail.width * Int32Array.BYTES_PER_ELEMENT;

/** The same memory, read two ways. */
function numbersOf({buffer}: Uint8Array): {reals: Float64Array; integers: Int32Array} {
    return {reals: new Float64Array(buffer), integers: new Int32Array(buffer)};
}

const draft = new Uint8Array(Math.max(SEARCHED_BYTES, DETAIL_BYTES));
const draftNumbers = numbersOf(draft);

function pack(bytes: number, reals: number[], integers: number[]): Uint8Array {
    draftNumbers.reals.set(reals);
    draftNumbers.integers.set(integers, 2 * reals.length);
    return draft.subarray(0, bytes);
}

/** What is not a number, by slot. */
interface Texts {
    slots: Pick<Slots, 'idOf'>;
    words: readonly string[];
}

/** The numbers of some entries. Objects would lie all over the heap, and a scan would wait for memory at each. */
export class Rows {
    /** What a search reads of every row in range. */
    readonly searched = new Packed(numbersOf);
    /** What the map and discovery read of those that match. */
    readonly details = new Packed(numbersOf);

    constructor(readonly texts: Texts) {}

    /** In place of so many rows. */
    write(index: number, replaced: 0 | 1, slot: number, entry: Entry): void {
        const {x, y, z} = onSphere(entry);
        const {cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes} = entry.record;
        const matched = [cuisines, atmospheres, dishTags, mainDishTags, priceCents, lunchMinutes];
        const searched = [...matched, slot, entry.ticket, entry.ownerTicket, entry.likeCount];
        this.searched.splice(
            index * SEARCHED_BYTES,
            replaced * SEARCHED_BYTES,
            pack(SEARCHED_BYTES, [x, y, z], searched),
        );

        const {priceBand, imported, openings, lastOpeningDay, openingsBeforeThatDay} = entry;
        const reals = [entry.lat, entry.lon, entry.createdAtMs, entry.publishedAtMs];
        const integers = [priceBand, Number(imported), openings, lastOpeningDay, openingsBeforeThatDay];
        this.details.splice(index * DETAIL_BYTES, replaced * DETAIL_BYTES, pack(DETAIL_BYTES, reals, integers));
    }

    delete(index: number): void {
        this.searched.splice(index * SEARCHED_BYTES, SEARCHED_BYTES);
        this.details.splice(index * DETAIL_BYTES, DETAIL_BYTES);
    }
}

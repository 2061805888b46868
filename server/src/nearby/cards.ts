import type {Counts} from '@dailymenu/core/api/nearby';
import type {RestaurantWithMenu} from '@dailymenu/core/api/restaurants';
import {walkMinutes} from '@dailymenu/core/distance';
import type {CountedOptions} from '@dailymenu/core/tally';
import type {Day} from './day';
import {JsonWriter} from './jsonWriter';

interface Item {
    slot: number;
    distanceM: number;
    /** Further fields. */
    extra?: object;
}

const writer = new JsonWriter();

/** Leaves the object open for more fields. */
function writeCard({places, menus}: Day, slot: number): void {
    writer.writeAscii('{"restaurant":');
    places.layer.json.copy(slot, writer);
    writer.writeAscii(',"menu":');
    menus.json.copy(slot, writer);
}

function writeItem(day: Day, {slot, distanceM, extra}: Item): void {
    writeCard(day, slot);
    writer.writeAscii(',"distanceM":').writeCount(distanceM);
    writer.writeAscii(',"walkMinutes":').writeCount(walkMinutes(distanceM));
    if (extra) {
        writer.write(`,${JSON.stringify(extra).slice(1, -1)}`);
    }
    writer.writeAscii('}');
}

function writeCounts(counts: Record<string, CountedOptions>): void {
    let beforeGroup = ',"counts":{"';
    for (const group in counts) {
        writer.writeAscii(beforeGroup).writeAscii(group).writeAscii('":{');
        let beforeOption = '"';
        for (const counted of counts[group] as CountedOptions) {
            writer.writeAscii(beforeOption).writeAscii(String(counted[0])).writeAscii('":').writeCount(counted[1]);
            beforeOption = ',"';
        }
        beforeGroup = '},"';
    }
    writer.writeAscii('}}');
}

export function readCard(day: Day, slot: number): RestaurantWithMenu {
    const json = writer.compose(() => {
        writeCard(day, slot);
        writer.writeAscii('}');
    });
    return JSON.parse(json.toString());
}

/** The JSON of `{...head, counts, items}`, each item being `{restaurant, menu, distanceM, walkMinutes, ...extra}`. */
export function listAnswer<Head extends {date: string}>(
    day: Day,
    head: Head,
    items: Item[],
    counts?: Record<keyof Counts, CountedOptions>,
): Buffer {
    return writer.compose(() => {
        writer.write(JSON.stringify(head).slice(0, -1));
        if (counts) {
            writeCounts(counts);
        }
        writer.writeAscii(',"items":[');
        items.forEach((item, index) => {
            writer.writeAscii(index > 0 ? ',' : '');
            writeItem(day, item);
        });
        writer.writeAscii(']}');
    });
}

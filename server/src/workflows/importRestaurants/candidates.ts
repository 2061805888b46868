import {restaurantFields} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import type {CsvRecord} from '../../inputFiles/csvFile';
import {GARBLED_CAUSE, isGarbled} from '../../inputFiles/garbled';
import {isBlank, MAX_CELL_LENGTH, type Cells, type Column} from './columns';
import {oneLine, readDetails, type Defaults, type Details} from './details';
import {isNo, isYes} from './labels';
import type {LunchDays} from './lunchDays';
import type {positionReader} from './position';
import {osmKey, sourceKeyOf} from './sourceKey';

/** A row that makes a restaurant. It has a position, an address, or both. */
export interface Candidate {
    details: Details;
    line: number;
    name: string;
    position: Position | undefined;
    sourceKey: string;
}

interface Readers {
    readPosition: ReturnType<typeof positionReader>;
    readLunchDays: (openingHours: string) => LunchDays;
    defaults: Defaults;
}

const SERVES_FOOD = /^$|restaurant|fast_food|food_court|cafe|bar\b|pub\b|biergarten|canteen/i;
const NOT_PUBLIC = /^(private|no|permit|members|employees|students|military)$/i;
const SAID_CLOSED = /ferm(é|e|eture) d[ée]finiti|d[ée]finitivement ferm|permanently closed|\((fermé|closed)\)/i;
const HTML = /<\/[a-z]+>|<br\b|&(#\d+|amp|nbsp|quot|apos|[lr]squo|[a-z](acute|grave|circ|cedil));/i;
const CLOSED = 'closed for good';

/** Portals that republish OpenStreetMap call its `amenity` a `type`. */
function amenityOf(cells: Cells): string {
    const isKindOfPlace = /^(?!node$|way$|relation$|multipolygon$)[a-z_]+$/.test(cells.osmType) && osmKey(cells);
    return cells.amenity || (isKindOfPlace ? cells.osmType : '');
}

/** Why nobody could come for lunch, whatever its hours. */
function whyNotOpenToDiners(cells: Cells): string | undefined {
    const amenity = amenityOf(cells);
    if (!SERVES_FOOD.test(amenity)) {
        return 'not a place to eat';
    }
    const isFormer = !amenity && !isBlank(cells.formerAmenity);
    if (isFormer || isYes(cells.disused) || SAID_CLOSED.test(`${cells.name} ${cells.openingHours}`)) {
        return CLOSED;
    }
    return NOT_PUBLIC.test(cells.access) ? 'not open to the public' : undefined;
}

/** The row's restaurant, or the reason to skip it. */
export function toCandidate(record: CsvRecord<Column>, readers: Readers): Candidate | string {
    const {line, cells, overflows} = record;
    for (const column of Object.keys(cells) as Column[]) {
        if (cells[column].length > MAX_CELL_LENGTH) {
            cells[column] = cells[column].slice(0, MAX_CELL_LENGTH);
        }
    }
    if (overflows) {
        return 'more values than the header has columns (put quotation marks around a value with a separator in it)';
    }
    const unfit = whyNotOpenToDiners(cells);
    if (unfit) {
        return unfit;
    }
    if (isBlank(cells.name)) {
        return 'no name';
    }
    if (isGarbled(cells.name)) {
        return `the name is garbled (${GARBLED_CAUSE})`;
    }
    if (HTML.test(cells.name)) {
        return 'the name holds HTML';
    }
    const name = restaurantFields.shape.name.safeParse(oneLine(cells.name)).data;
    if (!name) {
        return `the name is not 2 to ${MAX_LENGTH.restaurantName} readable characters`;
    }
    const position = readers.readPosition(record);
    if (typeof position === 'string') {
        return position;
    }
    const lunchDays = isBlank(cells.openingHours) ? undefined : readers.readLunchDays(cells.openingHours);
    if (lunchDays === 'closed') {
        return CLOSED;
    }
    const details = readDetails(cells, lunchDays, readers.defaults);
    // Lunch hours that the row gives elsewhere count for more than its opening hours.
    if (
        isNo(cells.lunch) ||
        (lunchDays?.length === 0 && details.defaulted.includes('lunchHours') && !isYes(cells.lunch))
    ) {
        return 'serves no lunch';
    }
    const place = position ?? details.address;
    if (!place) {
        return Object.values(cells).some(isGarbled)
            ? `no position, and the address is garbled (${GARBLED_CAUSE})`
            : 'no position or address';
    }
    return {details, line, name, position, sourceKey: sourceKeyOf(cells, place)};
}

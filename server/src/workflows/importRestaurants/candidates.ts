import {restaurantFields} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import type {CsvRecord} from '../../inputFiles/csvFile';
import {isBlank, type Column} from './columns';
import {oneLine, readDetails, type Defaults, type Details} from './details';
import type {positionReader} from './position';
import {sourceKeyOf} from './sourceKey';

/** A row that makes a restaurant. It has a position, an address, or both. */
export interface Candidate {
    details: Details;
    line: number;
    name: string;
    position: Position | undefined;
    sourceKey: string;
}

const SERVES_FOOD = /^$|restaurant|fast_food|food_court|cafe|bar\b|pub\b|biergarten|canteen/i;

/** Far beyond any valid value. It bounds the time that a cell takes to match. */
const MAX_CELL_LENGTH = 1000;

/** The row's restaurant, or the reason to skip it. */
export function toCandidate(
    {line, cells, overflows}: CsvRecord<Column>,
    readPosition: ReturnType<typeof positionReader>,
    defaults: Defaults,
): Candidate | string {
    for (const column of Object.keys(cells) as Column[]) {
        cells[column] = cells[column].slice(0, MAX_CELL_LENGTH);
    }
    if (overflows) {
        return 'more values than the header has columns (put quotation marks around a value with a separator in it)';
    }
    if (!SERVES_FOOD.test(cells.amenity)) {
        return 'not a place to eat';
    }
    if (isBlank(cells.name)) {
        return 'no name';
    }
    const name = restaurantFields.shape.name.safeParse(oneLine(cells.name)).data;
    if (!name || name.includes('\uFFFD')) {
        return `the name is not 2 to ${MAX_LENGTH.restaurantName} readable characters`;
    }
    const position = readPosition(cells);
    if (typeof position === 'string') {
        return position;
    }
    const details = readDetails(cells, defaults);
    const place = position ?? details.address;
    return place ? {details, line, name, position, sourceKey: sourceKeyOf(cells, place)} : 'no position or address';
}

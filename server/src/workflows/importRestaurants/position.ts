import {latField, lonField} from '@dailymenu/core/api/fields';
import {parseCoordinates} from '@dailymenu/core/coordinates';
import type {Position} from '@dailymenu/core/distance';
import type {CsvRecord} from '../../inputFiles/csvFile';
import {parseDecimal} from '../../inputFiles/decimal';
import {isBlank, MAX_CELL_LENGTH, type Cells, type Column} from './columns';

/** With its neighbours, a cell reaches some 20 to 50 km beyond a town. */
const CELL_DEGREES = 0.25;

const LONGITUDE_FIRST = /(?:\bpoint ?\(|"coordinates": ?\[) ?(-?[\d.]+)[, ]+(-?[\d.]+) ?[)\]]/i;

const cellOf = ({lat, lon}: Position, north = 0, east = 0): number =>
    (Math.floor(lat / CELL_DEGREES) + north) * 10_000 + Math.floor(lon / CELL_DEGREES) + east;

function coordinatesIn({lat, lon, position}: Cells): string[] {
    return lat || lon ? [lat, lon] : position.split(/\s*;\s*|,?\s+|(?<=\.\d+),/).filter(Boolean);
}

/** A cell that is a position as a whole: a pair, bare or in brackets, a map link, or a point in WKT or GeoJSON. */
function positionInText(text: string): Position | undefined {
    if (!/\d[.,]\d{3}|°/.test(text) || text.length > MAX_CELL_LENGTH) {
        return undefined;
    }
    const [, lon, lat] = LONGITUDE_FIRST.exec(text) ?? [];
    return parseCoordinates(lat ? `${lat}, ${lon}` : text.replace(/^\s*\[|\]\s*$/g, ''));
}

/** Gives a row's position, or why it cannot be trusted, or undefined where the row has none. */
export function positionReader(towns: Position[]): (record: CsvRecord<Column>) => Position | string | undefined {
    const france = new Set<number>();
    for (const town of towns) {
        [-1, 0, 1].forEach(north => [-1, 0, 1].forEach(east => france.add(cellOf(town, north, east))));
    }

    function checked({lat, lon}: Position): Position | string {
        if (!latField.safeParse(lat).success || !lonField.safeParse(lon).success) {
            return 'the position is not in degrees (export it as WGS 84, not Lambert 93 or Web Mercator)';
        }
        if (france.has(cellOf({lat, lon}))) {
            return {lat, lon};
        }
        return france.has(cellOf({lat: lon, lon: lat}))
            ? 'latitude and longitude are swapped'
            : 'the position is outside France';
    }

    function inOwnColumns(cells: Cells): Position | string | undefined {
        const coordinates = coordinatesIn(cells);
        if (coordinates.every(isBlank)) {
            return undefined;
        }
        const [lat, lon, extra] = coordinates.map(text => parseDecimal(text.replace(/°$/, '')));
        return lat === undefined || lon === undefined || extra !== undefined
            ? 'the position is not two decimal numbers'
            : checked({lat, lon});
    }

    return ({cells, values}) => {
        const own = inOwnColumns(cells);
        if (typeof own === 'object') {
            return own;
        }
        const elsewhere = values.flatMap(value => positionInText(value) ?? []).map(checked);
        return elsewhere.find(found => typeof found === 'object') ?? own ?? elsewhere[0];
    };
}

import {latField, lonField} from '@dailymenu/core/api/fields';
import type {Position} from '@dailymenu/core/distance';
import {parseDecimal} from '../../inputFiles/decimal';
import {isBlank, type Cells} from './columns';

/** With its neighbours, a cell reaches some 20 to 50 km beyond a town. */
const CELL_DEGREES = 0.25;

const cellOf = ({lat, lon}: Position, north = 0, east = 0): number =>
    (Math.floor(lat / CELL_DEGREES) + north) * 10_000 + Math.floor(lon / CELL_DEGREES) + east;

function coordinatesIn({lat, lon, position}: Cells): string[] {
    return lat || lon ? [lat, lon] : position.split(/\s*;\s*|,?\s+|(?<=\.\d+),/).filter(Boolean);
}

/** Gives a row's position, or why it cannot be trusted, or undefined where the row has none. */
export function positionReader(towns: Position[]): (cells: Cells) => Position | string | undefined {
    const france = new Set<number>();
    for (const town of towns) {
        [-1, 0, 1].forEach(north => [-1, 0, 1].forEach(east => france.add(cellOf(town, north, east))));
    }
    return cells => {
        const coordinates = coordinatesIn(cells);
        if (coordinates.every(isBlank)) {
            return undefined;
        }
        const [lat, lon, extra] = coordinates.map(text => parseDecimal(text.replace(/°$/, '')));
        if (lat === undefined || lon === undefined || extra !== undefined) {
            return 'the position is not two decimal numbers';
        }
        if (!latField.safeParse(lat).success || !lonField.safeParse(lon).success) {
            return 'the position is not in degrees (export it as WGS 84, not Lambert 93 or Web Mercator)';
        }
        if (france.has(cellOf({lat, lon}))) {
            return {lat, lon};
        }
        return france.has(cellOf({lat: lon, lon: lat}))
            ? 'latitude and longitude are swapped'
            : 'the position is outside France';
    };
}

import {centroid} from '@turf/centroid';
import type {Geometry} from 'geojson';
import {inBatches} from '../../database/batches';
import type {CsvRecord} from '../../inputFiles/csvFile';
import {cellsOf, columnPlacer} from '../../inputFiles/csvHeader';
import {parseDecimal} from '../../inputFiles/decimal';
import {isObject, type JsonObject} from '../../inputFiles/jsonFile';
import {CSV_LAYOUT, type Cells, type Column} from './columns';
import {OverpassGeometries} from './overpass';

/** The objects in which GeoJSON, Overpass and portals keep a row's values. */
const GROUPS = /^(properties|tags|fields|attributes|address|adresse)$/;

/** GDAL packs the tags that have no column into one text: `"cuisine"=>"pizza","phone"=>"…"`. */
function unpackTags(packed: unknown): [string, unknown][] {
    const pairs = typeof packed === 'string' ? packed.matchAll(/"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g) : [];
    return [...pairs].map(([, key = '', value]) => [key, value]);
}

function asText(value: unknown): string {
    if (isObject(value)) {
        const [lat, lon] = [value.lat ?? value.latitude, value.lon ?? value.lng ?? value.longitude];
        return typeof lat === 'object' || typeof lon === 'object' ? '' : asText([lat, lon]);
    }
    const scalars = [value].flat().filter(each => each !== undefined && typeof each !== 'object');
    return scalars.join(';').trim();
}

/** Left as it is, a null would count as 0, and the Greenwich meridian crosses France. */
function asNumbers(coordinates: unknown): unknown {
    return Array.isArray(coordinates) ? coordinates.map(asNumbers) : (parseDecimal(String(coordinates)) ?? NaN);
}

function withNumbers(geometry: Geometry): Geometry {
    return geometry.type === 'GeometryCollection'
        ? {...geometry, geometries: geometry.geometries.map(withNumbers)}
        : ({...geometry, coordinates: asNumbers(geometry.coordinates)} as Geometry);
}

function centreOf(geometry: unknown): Partial<Cells> {
    try {
        const centre = centroid(withNumbers(geometry as Geometry));
        const [lon, lat] = centre.geometry.coordinates.map(value => value.toFixed(7));
        return {lat, lon};
    } catch {
        // No geometry, or a broken one: the properties may still place it.
        return {};
    }
}

/** An item's values by name, with those of its groups, which come later and so count for more. */
function flatten(item: JsonObject, values = new Map<string, string>(), depth = 0): Map<string, string> {
    for (const [key, value] of [...Object.entries(item), ...unpackTags(item.other_tags)]) {
        // An item's own id gives way only to one that says more, such as "node/123" over 123.
        const isSettled =
            key === 'id'
                ? /^[a-z]+\/?\d+$/.test(values.get(key) ?? '')
                : key === 'type' && values.get(key) === 'relation';
        if (!isSettled) {
            values.set(key, asText(value));
        }
    }
    for (const [key, value] of Object.entries(item)) {
        if (depth < 2 && isObject(value) && GROUPS.test(key)) {
            flatten(value, values, depth + 1);
        }
    }
    return values;
}

/** Each item of a JSON file as the row that a spreadsheet would hold, numbered from 1. */
export async function* recordsOf(batches: AsyncIterable<unknown[]>): AsyncGenerator<CsvRecord<Column>[]> {
    const overpass = new OverpassGeometries();
    const placeColumns = columnPlacer(CSV_LAYOUT);

    function toRecord(item: JsonObject, line: number): CsvRecord<Column> {
        const byKey = flatten(item);
        const values = [...byKey.values()];
        const cells = cellsOf(values, placeColumns([...byKey.keys()]));
        return {line, cells: {...cells, ...centreOf(overpass.of(item) ?? item.geometry)}, values, overflows: false};
    }

    const drawnByNodes: [JsonObject, number][] = [];
    let line = 0;
    for await (const items of batches) {
        const records: CsvRecord<Column>[] = [];
        for (const value of items) {
            const item = isObject(value) ? value : {};
            line++;
            if (overpass.keepIfBare(item)) {
                continue;
            }
            if (item.nodes && !item.center && !item.bounds) {
                drawnByNodes.push([item, line]);
            } else {
                records.push(toRecord(item, line));
            }
        }
        yield records;
    }
    for (const outlines of inBatches(drawnByNodes)) {
        yield outlines.map(outline => toRecord(...outline));
    }
}

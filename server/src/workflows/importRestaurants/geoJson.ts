import {fold} from '@dailymenu/core/folding';
import {centroid} from '@turf/centroid';
import type {Geometry} from 'geojson';
import {z} from 'zod';
import type {CsvRecord} from '../../inputFiles/csvFile';
import {parseDecimal} from '../../inputFiles/decimal';
import {unreadable} from '../../inputFiles/textFile';
import {COLUMNS, type Cells, type Column} from './columns';

const collectionSchema = z.union([
    z.object({features: z.array(z.unknown())}).transform(({features}) => features),
    z.looseObject({type: z.literal('Feature')}).transform(feature => [feature]),
]);

const FOLDED_COLUMNS = Object.entries(COLUMNS).map(([column, names]) => [column, names.map(fold)] as const);

function entriesOf(value: unknown): [string, unknown][] {
    return typeof value === 'object' && value !== null ? Object.entries(value) : [];
}

/** GDAL packs the tags that have no column into one text: `"cuisine"=>"pizza","phone"=>"…"`. */
function unpackTags(packed: unknown): [string, unknown][] {
    const pairs = typeof packed === 'string' ? packed.matchAll(/"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g) : [];
    return [...pairs].map(([, key = '', value]) => [key, value]);
}

function asText(value: unknown): string {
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

export function parseFeatures(path: string, text: string): unknown[] {
    let json: unknown;
    try {
        json = JSON.parse(text);
    } catch (error) {
        throw unreadable(path, `it is not valid JSON (${(error as Error).message.replace(/\p{Cc}/gu, ' ')})`);
    }
    const features = collectionSchema.safeParse(json).data;
    if (!features) {
        throw unreadable(path, 'it is JSON, but not a GeoJSON FeatureCollection');
    }
    return features;
}

/** Each feature as the row that a spreadsheet would hold, numbered from 1. */
export function* recordsOf(features: unknown[]): Generator<CsvRecord<Column>> {
    const foldedKeys = new Map<string, string>();
    for (const [index, feature] of features.entries()) {
        const {id, geometry, properties} = Object.fromEntries(entriesOf(feature));
        const {tags, other_tags: packed} = Object.fromEntries(entriesOf(properties));
        const values = new Map([['id', asText(id)]]);
        for (const [key, value] of [...entriesOf(properties), ...entriesOf(tags), ...unpackTags(packed)]) {
            const folded = foldedKeys.get(key) ?? fold(key);
            foldedKeys.set(key, folded);
            // A feature's own id gives way only to one that says more, such as "node/123" over 123.
            if (folded !== 'id' || !/^[a-z]+\/?\d+$/.test(values.get('id') ?? '')) {
                values.set(folded, asText(value));
            }
        }
        const cells = FOLDED_COLUMNS.map(([column, names]) => [
            column,
            names.map(name => values.get(name)).find(Boolean) ?? '',
        ]);
        yield {line: index + 1, cells: {...Object.fromEntries(cells), ...centreOf(geometry)}, overflows: false};
    }
}

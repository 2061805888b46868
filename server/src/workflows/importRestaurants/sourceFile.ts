import {stat} from 'node:fs/promises';
import {readCsv, type CsvRecord} from '../../inputFiles/csvFile';
import {formatCount} from '../../inputFiles/rowReasons';
import {readText, unreadable} from '../../inputFiles/textFile';
import {CSV_LAYOUT, type Column} from './columns';
import {parseFeatures, recordsOf} from './geoJson';

const MAX_ROWS = 500_000;
const MAX_MEGABYTES = 200;

type Batch = Iterable<CsvRecord<Column>>;

interface SourceFile {
    /** What the report calls a row. */
    unit: 'line' | 'feature';
    count: number;
    batches: Batch[] | AsyncIterable<Batch>;
}

function checkSize(path: string, bytes: number): void {
    if (bytes > MAX_MEGABYTES * 1_000_000) {
        throw unreadable(path, `it is larger than ${MAX_MEGABYTES} MB: split it`);
    }
}

function checkCount(path: string, rows: number): void {
    if (rows > MAX_ROWS) {
        throw unreadable(path, `it has more than ${formatCount(MAX_ROWS)} rows: split it`);
    }
}

/** The whole text if it starts as JSON does. Any file is read through, since it may unpack to more than the limit. */
async function readJsonText(path: string): Promise<string> {
    checkSize(path, (await stat(path).catch(() => undefined))?.size ?? 0);
    let isJson: boolean | undefined;
    let length = 0;
    let text = '';
    for await (const piece of readText(path)) {
        isJson ??= /^\s*(\{|\[\s*[{\]])/.test(piece);
        checkSize(path, (length += piece.length));
        text += isJson ? piece : '';
    }
    return text;
}

/** A GeoJSON or CSV file, told apart by its content. Its limits and syntax are checked before any row is given. */
export async function openSourceFile(path: string): Promise<SourceFile> {
    const json = await readJsonText(path);
    if (json) {
        const features = parseFeatures(path, json);
        checkCount(path, features.length);
        return {unit: 'feature', count: features.length, batches: [recordsOf(features)]};
    }
    let count = 0;
    for await (const batch of readCsv(path, CSV_LAYOUT)) {
        checkCount(path, (count += batch.length));
    }
    return {unit: 'line', count, batches: readCsv(path, CSV_LAYOUT)};
}

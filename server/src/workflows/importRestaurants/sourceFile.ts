import {stat} from 'node:fs/promises';
import {readCsv, type CsvRecord} from '../../inputFiles/csvFile';
import {isJson, readJsonItems} from '../../inputFiles/jsonFile';
import {formatCount} from '../../inputFiles/rowReasons';
import {readText, unreadable, type OnProgress} from '../../inputFiles/textFile';
import {CSV_LAYOUT, type Column} from './columns';
import {recordsOf} from './jsonRecords';

const MAX_ROWS = 500_000;
const MAX_MEGABYTES = 200;

type Batches = AsyncIterable<CsvRecord<Column>[]>;

interface SourceFile {
    /** What the report calls a row. */
    unit: 'line' | 'item';
    batches: Batches;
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

/** Reads the file through, since it may unpack to more than the limit, and gives its first piece. */
async function survey(path: string): Promise<{start: string; lines: number}> {
    checkSize(path, (await stat(path).catch(() => undefined))?.size ?? 0);
    let [start, length, lines] = ['', 0, 0];
    for await (const piece of readText(path)) {
        start ||= piece;
        lines += piece.split('\n').length - 1;
        checkSize(path, (length += piece.length));
    }
    return {start, lines};
}

async function* withinRowLimit(path: string, batches: Batches): Batches {
    let count = 0;
    for await (const batch of batches) {
        checkCount(path, (count += batch.length));
        yield batch;
    }
}

/** A JSON or CSV file, told apart by its content. */
export async function openSourceFile(path: string, onProgress: OnProgress): Promise<SourceFile> {
    const {start, lines} = await survey(path);
    if (/^\s*<(\?xml|osm|kml|!doctype|html)/i.test(start)) {
        throw unreadable(path, 'it is XML or a web page: export it as GeoJSON, JSON or CSV');
    }
    if (!isJson(start)) {
        // Counting rows takes a fraction of the time that checking them does.
        let count = 0;
        for await (const batch of lines > MAX_ROWS ? readCsv(path, CSV_LAYOUT) : []) {
            checkCount(path, (count += batch.length));
        }
        return {unit: 'line', batches: withinRowLimit(path, readCsv(path, CSV_LAYOUT, onProgress))};
    }
    const items = readJsonItems(path, readText(path, onProgress), /^\s*\[/.test(start));
    return {unit: 'item', batches: withinRowLimit(path, recordsOf(items))};
}

import {stat} from 'node:fs/promises';
import {readCsv, type CsvRecord} from '../../imports/csvFile';
import {formatCount} from '../../imports/tally';
import {readText, unreadable} from '../../imports/textFile';
import {CSV_LAYOUT, type Column} from './columns';
import {readFeatures} from './geoJson';

const MAX_ROWS = 500_000;
const MAX_MEGABYTES = 200;

export interface SourceFile {
    /** What the report calls a row. */
    unit: 'line' | 'feature';
    records: CsvRecord<Column>[];
}

function checkSize(path: string, bytes: number): void {
    if (bytes > MAX_MEGABYTES * 1_000_000) {
        throw unreadable(path, `it is larger than ${MAX_MEGABYTES} MB: split it`);
    }
}

/** The whole text, if it starts as JSON does. */
async function readJsonText(path: string): Promise<string | undefined> {
    checkSize(path, (await stat(path).catch(() => undefined))?.size ?? 0);
    let text = '';
    for await (const piece of readText(path)) {
        if (text === '' && !/^\s*(\{|\[\s*[{\]])/.test(piece)) {
            return undefined;
        }
        text += piece;
        checkSize(path, text.length);
    }
    return text || undefined;
}

/** Every row of a GeoJSON or CSV file, told apart by their content. */
export async function readSourceFile(path: string): Promise<SourceFile> {
    const json = await readJsonText(path);
    const records: CsvRecord<Column>[] = [];
    for await (const batch of json ? [readFeatures(path, json)] : readCsv(path, CSV_LAYOUT)) {
        for (const record of batch) {
            if (records.push(record) > MAX_ROWS) {
                throw unreadable(path, `it has more than ${formatCount(MAX_ROWS)} rows: split it`);
            }
        }
    }
    return {unit: json ? 'feature' : 'line', records};
}

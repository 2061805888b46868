import {stat} from 'node:fs/promises';
import {readCsv, type CsvRecord} from '../../imports/csvFile';
import {formatCount} from '../../imports/tally';
import {readText, unreadable} from '../../imports/textFile';
import {CSV_LAYOUT, type Column} from './columns';
import {readFeatures} from './geoJson';

const MAX_ROWS = 500_000;
const MAX_MEGABYTES = 200;
/** Far beyond any valid value. It bounds the time that a cell takes to match. */
const MAX_CELL_LENGTH = 1000;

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

function clip({cells}: CsvRecord<Column>): void {
    for (const column of Object.keys(cells) as Column[]) {
        cells[column] = cells[column].slice(0, MAX_CELL_LENGTH);
    }
}

/** Every row of a GeoJSON or CSV file, told apart by their content. */
export async function readSourceFile(path: string): Promise<SourceFile> {
    const json = await readJsonText(path);
    const records: CsvRecord<Column>[] = [];
    for await (const batch of json ? [readFeatures(path, json)] : readCsv(path, CSV_LAYOUT)) {
        for (const record of batch) {
            clip(record);
            if (records.push(record) > MAX_ROWS) {
                throw unreadable(path, `it has more than ${formatCount(MAX_ROWS)} rows: split it`);
            }
        }
    }
    return {unit: json ? 'feature' : 'line', records};
}

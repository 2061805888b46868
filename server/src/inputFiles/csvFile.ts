import Papa from 'papaparse';
import {cellsOf, findHeader, type CsvHeader, type CsvLayout} from './csvHeader';
import {readText, unreadable, type OnProgress} from './textFile';

export interface CsvRecord<Column extends string> {
    /** The line of the file on which it starts, from 1. */
    line: number;
    /** Trimmed; empty where the file lacks the column. */
    cells: Record<Column, string>;
    /** The whole row, under known titles or not. */
    values: string[];
    /** It has values beyond the header's last column, so a stray separator has probably shifted them. */
    overflows: boolean;
}

const TOP_LENGTH = 32 * 1024;
const MAX_ROW_LENGTH = 1_000_000;

const hasValue = (cell: string): boolean => cell.trim() !== '';

function linesIn(row: string[]): number {
    return row.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);
}

function toRecord<Column extends string>(row: string[], line: number, header: CsvHeader<Column>): CsvRecord<Column> {
    const width = header.titles.length;
    return {
        line,
        cells: cellsOf(row, header.places),
        values: row,
        overflows: row.length > width && row.slice(width).some(hasValue),
    };
}

/** The whole rows of a piece of text, each with the place where it ends. The last may go on in the next piece. */
function parseRows(
    text: string,
    delimiter: string,
    isLast: boolean,
): {row: string[]; isBroken: boolean; end: number}[] {
    const rows: ReturnType<typeof parseRows> = [];
    Papa.parse<string[]>(isLast ? text.trimEnd() : text, {
        delimiter,
        newline: '\n',
        step: ({data, errors, meta}) => rows.push({row: data, isBroken: errors.length > 0, end: meta.cursor}),
    });
    return isLast ? rows : rows.slice(0, -1);
}

/** The records under a CSV file's header, a few hundred at a time, without its empty rows and repeated headers. */
export async function* readCsv<Column extends string>(
    path: string,
    layout: CsvLayout<Column>,
    onProgress?: OnProgress,
): AsyncGenerator<CsvRecord<Column>[]> {
    let header: CsvHeader<Column> | undefined;
    let pending = '';
    let line = 1;
    let rowsRead = 0;

    function takeRecords(isLast: boolean): CsvRecord<Column>[] {
        // A final carriage return waits for the line feed that may follow it.
        const text = pending.replace(/\r\n|\r(?!$)/g, '\n').replaceAll('\uFEFF', '');
        const found = header ?? findHeader(text.slice(0, TOP_LENGTH), layout);
        if (typeof found === 'string') {
            throw unreadable(path, found);
        }
        header = found;
        const rows = parseRows(text, found.delimiter, isLast);
        pending = text.slice(rows.at(-1)?.end);
        const records: CsvRecord<Column>[] = [];
        for (const {row, isBroken} of rows) {
            if (isBroken) {
                throw unreadable(path, `line ${line} has a quotation mark that is not closed, or text after one`);
            }
            if (
                rowsRead++ > found.rowsAbove &&
                row.some(hasValue) &&
                row.some((cell, at) => cell !== found.titles[at])
            ) {
                records.push(toRecord(row, line, found));
            }
            line += linesIn(row);
        }
        if (pending.length > MAX_ROW_LENGTH) {
            throw unreadable(path, `line ${line} runs over a million characters: is a quotation mark left open?`);
        }
        return records;
    }

    for await (const piece of readText(path, onProgress)) {
        pending += piece;
        if (header || pending.length >= TOP_LENGTH) {
            yield takeRecords(false);
        }
    }
    yield takeRecords(true);
}

import Papa from 'papaparse';
import {findHeader, type CsvHeader, type CsvLayout} from './csvHeader';
import {readText, unreadable, type OnProgress} from './textFile';

export interface CsvRecord<Column extends string> {
    /** The line of the file on which it starts, from 1. */
    line: number;
    /** Trimmed; empty where the file lacks the column. */
    cells: Record<Column, string>;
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
    const cells = {} as Record<Column, string>;
    for (const [column, places] of header.places) {
        let value = '';
        for (const place of places) {
            value ||= row[place]?.trim() ?? '';
        }
        cells[column] = value;
    }
    const width = header.titles.length;
    return {line, cells, overflows: row.length > width && row.slice(width).some(hasValue)};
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
        const text = pending.replace(/\r\n|\r(?!$)/g, '\n');
        const found = header ?? findHeader(text, layout);
        if (typeof found === 'string') {
            throw unreadable(path, found);
        }
        header = found;
        const parser = new Papa.Parser({delimiter: found.delimiter, newline: '\n'});
        const {data, errors, meta}: Papa.ParseResult<string[]> = parser.parse(
            isLast ? text.trimEnd() : text,
            0,
            !isLast,
        );
        pending = text.slice(meta.cursor);
        const records: CsvRecord<Column>[] = [];
        for (const [index, row] of data.entries()) {
            if (errors[0]?.row === index) {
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

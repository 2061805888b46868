import {fold} from '@dailymenu/core/folding';
import {LRUCache} from 'lru-cache';
import Papa from 'papaparse';

export interface CsvLayout<Column extends string> {
    /**
     * The titles that each column goes by, in any case, accents or spacing. A pattern is held against a title's bare
     * lower-case letters and digits. Of several titles, the first that has a value counts.
     */
    columns: Record<Column, readonly (string | RegExp)[]>;
    /** A header has every column of one of these sets. */
    needs: readonly (readonly NoInfer<Column>[])[];
}

/** Where each column stands in a row: nowhere, once or several times. */
type Places<Column extends string> = [Column, number[]][];

export interface CsvHeader<Column extends string> {
    delimiter: string;
    titles: string[];
    /** Title rows above it. */
    rowsAbove: number;
    places: Places<Column>;
}

const DELIMITERS = [';', ',', '\t', '|'];
const ROWS_SEARCHED = 50;

const bare = (title: string): string => fold(title).replaceAll(' ', '');

/** Gives the function that finds a layout's columns among some titles. */
export function columnPlacer<Column extends string>({
    columns,
}: CsvLayout<Column>): (titles: string[]) => Places<Column> {
    const all = Object.keys(columns) as Column[];
    const names = all.map(column => columns[column].map(name => (typeof name === 'string' ? bare(name) : name)));
    // Each item of a JSON file brings its own titles, which are much the same as the others'.
    const matches = new LRUCache<string, {column: number; rank: number}[]>({
        max: 10_000,
        memoMethod(title) {
            // "Latitude (WGS 84)" is the latitude.
            const text = bare(title.replace(/\([^()]*\)/g, ''));
            const ranks = names.map(known =>
                known.findIndex(name => (typeof name === 'string' ? name === text : name.test(text))),
            );
            return ranks.flatMap((rank, column) => (rank < 0 ? [] : {column, rank}));
        },
    });
    return titles => {
        const places: Places<Column> = all.map(column => [column, []]);
        const found = titles.flatMap((title, place) => matches.memo(title).map(match => ({...match, place})));
        found.sort((a, b) => a.rank - b.rank).forEach(({column, place}) => places[column]?.[1].push(place));
        return places;
    };
}

export function cellsOf<Column extends string>(row: string[], places: Places<Column>): Record<Column, string> {
    const cells = {} as Record<Column, string>;
    for (const [column, found] of places) {
        let value = '';
        for (const place of found) {
            value ||= row[place]?.trim() ?? '';
        }
        cells[column] = value;
    }
    return cells;
}

function columnsFound<Column extends string>({places}: CsvHeader<Column>): Column[] {
    return places.filter(([, found]) => found.length > 0).map(([column]) => column);
}

/** The row near the top, and the separator, that give the most known columns; or else what is wrong. */
export function findHeader<Column extends string>(top: string, layout: CsvLayout<Column>): CsvHeader<Column> | string {
    const placeColumns = columnPlacer(layout);
    const candidates = DELIMITERS.flatMap(delimiter =>
        Papa.parse<string[]>(top, {delimiter, newline: '\n', preview: ROWS_SEARCHED}).data.map((titles, rowsAbove) => ({
            delimiter,
            titles,
            rowsAbove,
            places: placeColumns(titles),
        })),
    );
    // A title above the table may happen to be a column's name.
    const width = ({titles}: CsvHeader<Column>): number => titles.filter(Boolean).length;
    const [best] = candidates.sort((a, b) => columnsFound(b).length - columnsFound(a).length || width(b) - width(a));
    if (!best || top.trim() === '') {
        return 'it is empty';
    }
    const found = columnsFound(best);
    if (layout.needs.some(set => set.every(column => found.includes(column)))) {
        return best;
    }
    if (/[^\P{Cc}\s]/u.test(top.slice(0, 100))) {
        return 'it is not a text file (unpack an archive, and save a workbook as CSV)';
    }
    const name = (columns: readonly Column[]): string => columns.map(column => layout.columns[column][0]).join(' + ');
    const seen = found.length > 0 ? `; row ${best.rowsAbove + 1} has only ${name(found)}` : '';
    return `no header in its first ${ROWS_SEARCHED} rows has the columns ${layout.needs.map(name).join(', or ')}${seen}`;
}

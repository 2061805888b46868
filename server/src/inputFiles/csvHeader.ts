import {fold} from '@dailymenu/core/folding';
import Papa from 'papaparse';

export interface CsvLayout<Column extends string> {
    /** The titles that each column goes by, in any case or accents. Of several, the first that has a value counts. */
    columns: Record<Column, readonly string[]>;
    /** A header has every column of one of these sets. */
    needs: readonly (readonly NoInfer<Column>[])[];
}

export interface CsvHeader<Column extends string> {
    delimiter: string;
    titles: string[];
    /** Title rows above it. */
    rowsAbove: number;
    /** Where each column stands in a row: nowhere, once or several times. */
    places: [Column, number[]][];
}

const DELIMITERS = [';', ',', '\t', '|'];
const ROWS_SEARCHED = 50;

function placeColumns<Column extends string>(titles: string[], {columns}: CsvLayout<Column>): [Column, number[]][] {
    // "Latitude (WGS 84)" is the latitude.
    const folded = titles.map(title => fold(title.replace(/\([^()]*\)/g, '')));
    return (Object.keys(columns) as Column[]).map(column => [
        column,
        columns[column].map(fold).flatMap(name => folded.flatMap((title, place) => (title === name ? [place] : []))),
    ]);
}

function columnsFound<Column extends string>({places}: CsvHeader<Column>): Column[] {
    return places.filter(([, found]) => found.length > 0).map(([column]) => column);
}

/** The row near the top, and the separator, that give the most known columns; or else what is wrong. */
export function findHeader<Column extends string>(top: string, layout: CsvLayout<Column>): CsvHeader<Column> | string {
    const candidates = DELIMITERS.flatMap(delimiter =>
        Papa.parse<string[]>(top, {delimiter, newline: '\n', preview: ROWS_SEARCHED}).data.map((titles, rowsAbove) => ({
            delimiter,
            titles,
            rowsAbove,
            places: placeColumns(titles, layout),
        })),
    );
    const [best] = candidates.sort((a, b) => columnsFound(b).length - columnsFound(a).length);
    if (!best || top.trim() === '') {
        return 'it is empty';
    }
    const found = columnsFound(best);
    if (layout.needs.some(set => set.every(column => found.includes(column)))) {
        return best;
    }
    const name = (columns: readonly Column[]): string => columns.map(column => layout.columns[column][0]).join(' + ');
    const seen = found.length > 0 ? `; row ${best.rowsAbove + 1} has only ${name(found)}` : '';
    return `no header in its first ${ROWS_SEARCHED} rows has the columns ${layout.needs.map(name).join(', or ')}${seen}`;
}

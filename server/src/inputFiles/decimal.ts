const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A number with a decimal point or comma, or undefined: an empty cell is not zero. */
export function parseDecimal(cell: string): number | undefined {
    const text = cell.replace(',', '.').replace('−', '-');
    return DECIMAL.test(text) ? Number(text) : undefined;
}

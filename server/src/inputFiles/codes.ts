/** Spreadsheets take codes for quantities: "93140.0", "93 140". */
export function unformatted(cell: string): string {
    return /[\s.,]/.test(cell) ? cell.replace(/[.,]00?$|[\s.,](?=\d{3}\b)/g, '') : cell;
}

/** They also drop the zero of 06000. */
export function asCode(cell: string): string {
    const code = unformatted(cell);
    return code.length === 4 ? `0${code}` : code;
}

/** Keeps a short phrase on one line. */
export function unbroken(phrase: string): string {
    return phrase.replaceAll(' ', '\u00a0');
}

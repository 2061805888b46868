/** The form in which texts are compared: lower case, no accent or ligature, one space for any punctuation. */
export function fold(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/\p{M}/gu, '')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
}

export function foldedWords(text: string): string[] {
    return fold(text).split(' ').filter(Boolean);
}
